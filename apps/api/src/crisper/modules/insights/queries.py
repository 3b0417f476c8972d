from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, DateTime, cast, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from crisper.database import db
from crisper.modules.categories.models import Category
from crisper.modules.insights.periods import Period
from crisper.modules.insights.schemas import DiscardedFood
from crisper.modules.items.models import Item, ItemStatus
from crisper.modules.sessions.caller import Member

MOST_DISCARDED_COUNT = 5
PREVIOUS_PERIOD_INDEX = -1


class ItemGroup(NamedTuple):
    """The sums over the closed items that share the first three fields."""

    # An index of Period.interval_starts, or PREVIOUS_PERIOD_INDEX.
    interval_index: int
    status: ItemStatus
    is_in_reminder_window: bool
    item_count: Decimal
    priced_item_count: Decimal
    value: Decimal | None


def list_closed_item_groups(member: Member, period: Period) -> list[ItemGroup]:
    """Sum the items of period and of the one before it. Sets the transaction's time zone."""
    # AT TIME ZONE would look the zone up by name for each row.
    db.session.execute(select(func.set_config("timezone", member.timezone.key, true())))
    interval_starts = literal(period.interval_starts, ARRAY(DateTime(timezone=True)))
    interval_index = func.width_bucket(Item.closed_at, interval_starts) - 1
    days_left = Item.expiry_date - cast(Item.closed_at, Date)
    group_keys = (
        interval_index.label("interval_index"),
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
        .where(Item.household_id == member.household_id, Item.closed_at >= period.previous_start)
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
