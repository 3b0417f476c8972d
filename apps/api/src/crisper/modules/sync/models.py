from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, build_length_check

IDEMPOTENCY_RETENTION = timedelta(days=90)
MAX_IDEMPOTENCY_KEY_LENGTH = 100


class SyncedRow(Base):
    """A household's row that clients create and edit offline."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), sort_order=-1
    )
    added_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)
    # Field name to the ISO timestamp of its last write. An absent field dates from created_at.
    field_timestamps: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")


class IdempotencyRecord(Base):
    """The response to a committed write, from which a replay is answered."""

    __tablename__ = "idempotency_records"
    __table_args__ = (build_length_check("key", MAX_IDEMPOTENCY_KEY_LENGTH),)

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    status_code: Mapped[int]
    body: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(index=True)
