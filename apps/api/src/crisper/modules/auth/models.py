from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base


class EmailLink(Base):
    """A single-use sign-in link. With display_name and timezone it can create the account."""

    __tablename__ = "email_links"
    __table_args__ = (
        CheckConstraint("display_name IS NULL OR timezone IS NOT NULL", name="sign_up_complete"),
    )

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    display_name: Mapped[str | None]
    timezone: Mapped[str | None]
    reset_password: Mapped[bool]
    expires_at: Mapped[datetime]
