from datetime import date

from pydantic import BaseModel, Field

from crisper.schemas import ResponseSchema

DEFAULT_PERIOD_DAYS = 28
MAX_PERIOD_DAYS = 366


class InsightsQuery(BaseModel):
    days: int = Field(default=DEFAULT_PERIOD_DAYS, ge=1, le=MAX_PERIOD_DAYS)


class InsightsTotal(ResponseSchema):
    """A part of an item counts by its fraction. `value` is null when no item had a price."""

    item_count: float
    priced_item_count: float
    value: float | None


class InsightsInterval(ResponseSchema):
    start_date: date
    used_count: float
    discarded_count: float


class DiscardedFood(ResponseSchema):
    """`discard_count` is the number of times that the food, or a part of it, was discarded."""

    name: str
    discard_count: int


class InsightsResponse(ResponseSchema):
    """A share is from 0 to 1, or null when no item was closed in its period."""

    currency: str
    eaten_share: float | None
    previous_eaten_share: float | None
    used: InsightsTotal
    used_just_in_time: InsightsTotal
    discarded: InsightsTotal
    interval_days: int
    intervals: list[InsightsInterval]
    most_discarded: list[DiscardedFood]
