"""Create the category, item and shopping tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("reminder_days", sa.Integer(), nullable=False),
        sa.Column("default_shelf_days", sa.Integer(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column(
            "seed_key",
            sa.Enum(
                "dairy",
                "meat",
                "fish",
                "produce",
                "bakery",
                "frozen",
                "canned",
                "dry_goods",
                "drinks",
                "other",
                name="seedkey",
            ),
            nullable=True,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("seed_key <> 'other' OR deleted_at IS NULL", name="other_not_deleted"),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 40", name="name_length"),
        sa.CheckConstraint("default_shelf_days BETWEEN 1 AND 3650", name="shelf_range"),
        sa.CheckConstraint("reminder_days BETWEEN 0 AND 30", name="reminder_range"),
        sa.ForeignKeyConstraint(["household_id"], ["households.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("household_id", "id"),
        sa.UniqueConstraint("household_id", "seed_key"),
    )
    op.create_index(
        "uq_categories_name",
        "categories",
        ["household_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(key) BETWEEN 1 AND 100", name="key_length"),
        sa.ForeignKeyConstraint(["household_id"], ["households.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("household_id", "user_id", "key"),
    )
    op.create_index("ix_idempotency_records_created_at", "idempotency_records", ["created_at"])
    op.create_index("ix_idempotency_records_user_id", "idempotency_records", ["user_id"])
    op.create_table(
        "shopping_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Text()),
        sa.Column("bought", sa.Boolean(), nullable=False),
        sa.Column("added_by", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),
        sa.CheckConstraint("char_length(quantity) BETWEEN 1 AND 20", name="quantity_length"),
        sa.ForeignKeyConstraint(["added_by"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["household_id"], ["households.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_shopping_entries_added_by", "shopping_entries", ["added_by"])
    op.create_index(
        "ix_shopping_entries_household_id_revision",
        "shopping_entries",
        ["household_id", "revision"],
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text()),
        sa.Column("barcode", sa.Text()),
        sa.Column("image_url", sa.Text()),
        sa.Column("receipt_image_url", sa.Text()),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column(
            "location",
            sa.Enum("fridge", "freezer", "pantry", name="storagelocation"),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("unit", sa.Enum("pcs", "g", "kg", "ml", "l", name="unit"), nullable=False),
        sa.Column("price", sa.Numeric(precision=10, scale=2)),
        sa.Column("fraction", sa.Numeric(precision=7, scale=6), server_default="1", nullable=False),
        sa.Column("expiry_date", sa.Date()),
        sa.Column("first_alert_date", sa.Date()),
        sa.Column("opened", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column(
            "status",
            sa.Enum("active", "used", "discarded", name="itemstatus"),
            server_default="active",
            nullable=False,
        ),
        sa.Column(
            "added_via",
            sa.Enum("manual", "barcode", "receipt", "shopping", name="addedvia"),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.Column("closed_by", sa.Uuid()),
        sa.Column("added_by", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.CheckConstraint("(status = 'active') = (closed_at IS NULL)", name="closed_at_status"),
        sa.CheckConstraint("barcode ~ '^[0-9]{4,40}$'", name="barcode_format"),
        sa.CheckConstraint(
            "expiry_date BETWEEN '1970-01-01' AND '2199-12-31'", name="expiry_range"
        ),
        sa.CheckConstraint("char_length(brand) BETWEEN 1 AND 60", name="brand_length"),
        sa.CheckConstraint("char_length(image_url) BETWEEN 1 AND 500", name="image_url_length"),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),
        sa.CheckConstraint("char_length(note) BETWEEN 1 AND 500", name="note_length"),
        sa.CheckConstraint(
            "char_length(receipt_image_url) BETWEEN 1 AND 500", name="receipt_image_url_length"
        ),
        sa.CheckConstraint("fraction BETWEEN 0 AND 1", name="fraction_range"),
        sa.CheckConstraint("price BETWEEN 0 AND 99999999", name="price_range"),
        sa.CheckConstraint("quantity > 0 AND quantity <= 9999", name="quantity_range"),
        sa.ForeignKeyConstraint(["added_by"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["closed_by"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["household_id", "category_id"],
            ["categories.household_id", "categories.id"],
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["household_id"], ["households.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_items_active",
        "items",
        ["household_id", "expiry_date"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index("ix_items_added_by", "items", ["added_by"])
    op.create_index(
        "ix_items_closed_by",
        "items",
        ["closed_by"],
        postgresql_where=sa.text("closed_by IS NOT NULL"),
    )
    op.create_index(
        "ix_items_history",
        "items",
        ["household_id", "closed_at", "id"],
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index("ix_items_household_id_revision", "items", ["household_id", "revision"])


def downgrade() -> None:
    for table_name in ("items", "shopping_entries", "idempotency_records", "categories"):
        op.drop_table(table_name)
    op.execute("DROP TYPE addedvia, itemstatus, unit, storagelocation, seedkey")
