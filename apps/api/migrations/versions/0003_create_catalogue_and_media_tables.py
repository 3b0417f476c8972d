"""Create the product, recipe and media tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text()),
        sa.Column("image_url", sa.Text()),
        sa.Column("seed_key", postgresql.ENUM(name="seedkey", create_type=False)),
        sa.CheckConstraint("barcode ~ '^[0-9]+$'", name="barcode_format"),
        sa.CheckConstraint("char_length(barcode) BETWEEN 1 AND 40", name="barcode_length"),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),
        sa.CheckConstraint("char_length(brand) BETWEEN 1 AND 60", name="brand_length"),
        sa.CheckConstraint("char_length(image_url) BETWEEN 1 AND 500", name="image_url_length"),
        sa.PrimaryKeyConstraint("barcode"),
    )
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image", sa.Text()),
        sa.Column("ingredients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("total_minutes", sa.Integer()),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.CheckConstraint("char_length(title) BETWEEN 1 AND 150", name="title_length"),
        sa.CheckConstraint("source_url ~* '^(https?://|/recipes/)'", name="source_url_format"),
        sa.CheckConstraint("image ~* '^https?://'", name="image_format"),
        sa.CheckConstraint("cardinality(ingredients) > 0", name="ingredients_not_empty"),
        sa.CheckConstraint("total_minutes > 0", name="total_minutes_range"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("source_url", "title"),
    )
    op.create_index(
        "ix_recipes_search_vector",
        "recipes",
        ["search_vector"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg_data", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["household_id"], ["households.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_media_household_id", "media", ["household_id"])


def downgrade() -> None:
    op.drop_table("media")
    op.drop_table("recipes")
    op.drop_table("products")
