from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Integer, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from crisper.database import db
from crisper.modules.categories.models import Category
from crisper.modules.insights.periods import Period
from crisper.modules.insights.schemas import DiscardedFood
from crisper.modules.items.models import Item, ItemStatus

MOST_DISCARDED_COUNT = 5
PREVIOUS_PERIOD_INDEX = -1


class ItemGroup(NamedTuple):
    """The sums over the closed items that share the first three fields."""

    # An index of Period.interval_starts, or PREVIOUS_PERIOD_INDEX.
    interval_index: int
    status: ItemStatus
    # Undefined for the previous period.
    is_in_reminder_window: bool
    item_count: Decimal
    priced_item_count: Decimal
    value: Decimal | None


def build_closing_index(starts: list[datetime]) -> ColumnElement[int]:
    """Return the index of the last of starts that is not after closed_at, or -1."""
    thresholds = literal(starts, ARRAY(DateTime(timezone=True)))
    return func.width_bucket(Item.closed_at, thresholds, type_=Integer) - 1


def list_closed_item_groups(household_id: UUID, period: Period) -> list[ItemGroup]:
    """Sum the items of period and of the one before it."""
    # AT TIME ZONE is slower, and fails where PostgreSQL lacks a legacy name like Asia/Calcutta.
    expiry_index = Item.expiry_date - period.day_starts[0].date()
    days_left = expiry_index - build_closing_index(period.day_starts)
    group_keys = (
        build_closing_index(period.interval_starts).label("interval_index"),
        Item.status,
        days_left.between(0, Category.reminder_days).is_(True).label("is_in_reminder_window"),
    )
    statement = (
        select(
            *group_keys,
            func.sum(Item.fraction),
            func.coalesce(func.sum(Item.fraction).filter(Item.price.is_not(None)), 0),
            func.sum(Item.price * Item.fraction),
        )
        .join_from(Item, Category)
        .where(Item.household_id == household_id, Item.closed_at >= period.previous_start)
        .group_by(*group_keys)
    )
    return [ItemGroup(*row) for row in db.session.execute(statement)]


def list_most_discarded_foods(household_id: UUID, start: datetime) -> list[DiscardedFood]:
    name = func.min(Item.name).label("name")
    discard_count = func.count().label("discard_count")
    statement = (
        select(name, discard_count)
        .where(
            Item.household_id == household_id,
            Item.closed_at >= start,
            Item.status == ItemStatus.DISCARDED,
        )
        .group_by(func.lower(Item.name))
        .order_by(discard_count.desc(), func.sum(Item.fraction).desc(), name)
        .limit(MOST_DISCARDED_COUNT)
    )
    return [DiscardedFood.model_validate(row) for row in db.session.execute(statement)]
