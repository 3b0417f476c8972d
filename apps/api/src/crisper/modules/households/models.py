from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CHAR, BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crisper.database import Base, build_length_check
from crisper.modules.accounts.models import User

MAX_HOUSEHOLD_NAME_LENGTH = 40
INVITE_CODE_LENGTH = 8
# Omits 0, O, 1 and I, which are easy to confuse.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
# Matches "GBP".
CURRENCY_PATTERN = "^[A-Z]{3}$"


class Household(Base):
    __tablename__ = "households"
    __table_args__ = (
        build_length_check("name", MAX_HOUSEHOLD_NAME_LENGTH),
        CheckConstraint(
            f"invite_code ~ '^[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}$'",
            name="invite_code_format",
        ),
        CheckConstraint(f"currency ~ '{CURRENCY_PATTERN}'", name="currency_format"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    # No cascade: deleting an owner must never delete the other members' data.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    invite_code: Mapped[str] = mapped_column(CHAR(INVITE_CODE_LENGTH), unique=True)
    currency: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]

    members: Mapped[list[User]] = relationship(
        foreign_keys=User.household_id, order_by=(User.joined_at, User.id), viewonly=True
    )
