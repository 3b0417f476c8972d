from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    Date,
    DateTime,
    Integer,
    bindparam,
    case,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from crisper.database import db
from crisper.modules.categories.models import Category
from crisper.modules.insights.periods import Period
from crisper.modules.insights.schemas import DiscardedFood
from crisper.modules.items.models import IS_DISCARDED, Item, ItemStatus

MOST_DISCARDED_COUNT = 5
PREVIOUS_PERIOD_INDEX = -1

# AT TIME ZONE is slower, and fails where PostgreSQL lacks a legacy name like Asia/Calcutta.
DAY_STARTS = bindparam("day_starts", type_=ARRAY(DateTime(timezone=True)))
# Days are counted from the first of the period. closing_day is -1 for the whole previous period.
CLOSED_ITEMS = (
    select(
        (func.width_bucket(Item.closed_at, DAY_STARTS, type_=Integer) - 1).label("closing_day"),
        (Item.expiry_date - bindparam("first_date", type_=Date)).label("expiry_day"),
        Category.reminder_days,
        Item.status,
        Item.fraction,
        Item.price,
    )
    .join_from(Item, Category)
    .where(
        Item.household_id == bindparam("household_id"),
        Item.closed_at >= bindparam("previous_start"),
    )
    # Keeps PostgreSQL from inlining the subquery, which would compute closing_day at each use.
    .offset(0)
    .subquery()
).columns
DAYS_LEFT = CLOSED_ITEMS.expiry_day - CLOSED_ITEMS.closing_day
GROUP_KEYS = (
    case(
        (CLOSED_ITEMS.closing_day < 0, PREVIOUS_PERIOD_INDEX),
        else_=CLOSED_ITEMS.closing_day // bindparam("interval_days", type_=Integer),
    ).label("interval_index"),
    CLOSED_ITEMS.status,
    DAYS_LEFT.between(0, CLOSED_ITEMS.reminder_days).is_(True).label("is_in_reminder_window"),
)
SELECT_ITEM_GROUPS = select(
    *GROUP_KEYS,
    func.sum(CLOSED_ITEMS.fraction),
    func.coalesce(func.sum(CLOSED_ITEMS.fraction).filter(CLOSED_ITEMS.price.is_not(None)), 0),
    func.sum(CLOSED_ITEMS.price * CLOSED_ITEMS.fraction),
).group_by(*GROUP_KEYS)

SELECT_MOST_DISCARDED = (
    select(func.min(Item.name).label("name"), func.count().label("discard_count"))
    .where(
        Item.household_id == bindparam("household_id"),
        Item.closed_at >= bindparam("start"),
        IS_DISCARDED,
    )
    .group_by(func.lower(Item.name))
    .order_by(func.count().desc(), func.sum(Item.fraction).desc(), func.min(Item.name))
    .limit(MOST_DISCARDED_COUNT)
)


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


def list_closed_item_groups(household_id: UUID, period: Period) -> list[ItemGroup]:
    """Sum the items of period and of the one before it."""
    parameters = {
        "household_id": household_id,
        "previous_start": period.previous_start,
        "day_starts": period.day_starts,
        "first_date": period.day_starts[0].date(),
        "interval_days": period.interval_days,
    }
    rows = db.session.connection().execute(SELECT_ITEM_GROUPS, parameters)
    return [ItemGroup(*row) for row in rows]


def list_most_discarded_foods(household_id: UUID, start: datetime) -> list[DiscardedFood]:
    parameters = {"household_id": household_id, "start": start}
    rows = db.session.connection().execute(SELECT_MOST_DISCARDED, parameters)
    return [DiscardedFood.model_validate(row) for row in rows]
