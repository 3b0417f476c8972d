from datetime import datetime, time
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, build_length_check

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 40
DEFAULT_DIGEST_TIME = time(8, 0)


class User(Base):
    """An account with its profile."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        build_length_check("email", MAX_EMAIL_LENGTH),
        build_length_check("display_name", MAX_DISPLAY_NAME_LENGTH),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    # use_alter breaks the cycle with households.owner_id when the tables are created.
    household_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("households.id", ondelete="SET NULL", use_alter=True), index=True
    )
    joined_at: Mapped[datetime | None]
    digest_enabled: Mapped[bool] = mapped_column(default=True)
    digest_time: Mapped[time] = mapped_column(default=DEFAULT_DIGEST_TIME)
    timezone: Mapped[str]
    alerts_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
