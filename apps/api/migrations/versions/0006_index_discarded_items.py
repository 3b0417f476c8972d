"""Index the discarded items, which Insights ranks."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_items_discarded",
        "items",
        ["household_id", "closed_at"],
        postgresql_where=sa.text("status = 'discarded'"),
    )


def downgrade() -> None:
    op.drop_index("ix_items_discarded")
