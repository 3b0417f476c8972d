from datetime import datetime
from decimal import Decimal

from crisper.database import db
from crisper.modules.households.models import Household
from crisper.modules.insights.periods import calculate_period
from crisper.modules.insights.queries import (
    PREVIOUS_PERIOD_INDEX,
    ItemGroup,
    list_closed_item_groups,
    list_most_discarded_foods,
)
from crisper.modules.insights.schemas import InsightsInterval, InsightsResponse, InsightsTotal
from crisper.modules.items.models import PRICE_SCALE, ItemStatus
from crisper.modules.sessions.caller import HouseholdRequiredError, Member


def calculate_insights(member: Member, day_count: int, now: datetime) -> InsightsResponse:
    """Summarize the items closed in the member's last day_count local days, today included."""
    household = db.session.get(Household, member.household_id)
    if household is None:
        raise HouseholdRequiredError
    period = calculate_period(day_count, now, member.timezone)
    groups = list_closed_item_groups(household.id, period)
    current = [group for group in groups if group.interval_index != PREVIOUS_PERIOD_INDEX]
    used = filter_by_status(current, ItemStatus.USED)
    discarded = filter_by_status(current, ItemStatus.DISCARDED)
    return InsightsResponse(
        currency=household.currency,
        eaten_share=calculate_eaten_share(current),
        previous_eaten_share=calculate_eaten_share(
            filter_by_interval(groups, PREVIOUS_PERIOD_INDEX)
        ),
        used=calculate_total(used),
        used_just_in_time=calculate_total([group for group in used if group.is_in_reminder_window]),
        discarded=calculate_total(discarded),
        interval_days=period.interval_days,
        intervals=[
            InsightsInterval(
                start_date=start.date(),
                used_count=count_items(filter_by_interval(used, index)),
                discarded_count=count_items(filter_by_interval(discarded, index)),
            )
            for index, start in enumerate(period.interval_starts)
        ],
        most_discarded=list_most_discarded_foods(household.id, period.interval_starts[0]),
    )


def filter_by_status(groups: list[ItemGroup], status: ItemStatus) -> list[ItemGroup]:
    return [group for group in groups if group.status == status]


def filter_by_interval(groups: list[ItemGroup], interval_index: int) -> list[ItemGroup]:
    return [group for group in groups if group.interval_index == interval_index]


def count_items(groups: list[ItemGroup]) -> float:
    return float(sum(group.item_count for group in groups))


def calculate_eaten_share(groups: list[ItemGroup]) -> float | None:
    closed_count = count_items(groups)
    if closed_count == 0:
        return None
    return count_items(filter_by_status(groups, ItemStatus.USED)) / closed_count


def calculate_total(groups: list[ItemGroup]) -> InsightsTotal:
    values = [group.value for group in groups if group.value is not None]
    return InsightsTotal(
        item_count=count_items(groups),
        priced_item_count=float(sum(group.priced_item_count for group in groups)),
        value=float(round(sum(values, Decimal()), PRICE_SCALE)) if values else None,
    )
