from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, build_length_check

MAX_CATEGORY_NAME_LENGTH = 40
MAX_REMINDER_DAYS = 30
MAX_SHELF_DAYS = 3650


class SeedKey(StrEnum):
    DAIRY = auto()
    MEAT = auto()
    FISH = auto()
    PRODUCE = auto()
    BAKERY = auto()
    FROZEN = auto()
    CANNED = auto()
    DRY_GOODS = auto()
    DRINKS = auto()
    OTHER = auto()


class Category(Base):
    __tablename__ = "categories"
    __table_args__ = (
        # The target of the foreign key that keeps an item's category in the item's household.
        UniqueConstraint("household_id", "id"),
        UniqueConstraint("household_id", "seed_key"),
        Index(
            "uq_categories_name",
            "household_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        build_length_check("name", MAX_CATEGORY_NAME_LENGTH),
        CheckConstraint(f"reminder_days BETWEEN 0 AND {MAX_REMINDER_DAYS}", name="reminder_range"),
        CheckConstraint(f"default_shelf_days BETWEEN 1 AND {MAX_SHELF_DAYS}", name="shelf_range"),
        CheckConstraint("seed_key <> 'other' OR deleted_at IS NULL", name="other_not_deleted"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id", ondelete="CASCADE"))
    name: Mapped[str]
    reminder_days: Mapped[int]
    default_shelf_days: Mapped[int]
    sort_order: Mapped[int]
    seed_key: Mapped[SeedKey | None]
    # The row is kept so that a queued write that names it can be redirected to Other.
    deleted_at: Mapped[datetime | None]
