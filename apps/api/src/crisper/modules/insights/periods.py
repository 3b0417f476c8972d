from dataclasses import dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK_DAYS = 7
# The most bars that fit a phone. A longer period is charted in intervals of four weeks.
MAX_WEEKLY_INTERVALS = 13
LONG_INTERVAL_DAYS = 4 * WEEK_DAYS


@dataclass(frozen=True)
class Period:
    """Whole local days that end with today. Each datetime is a local midnight."""

    previous_start: datetime
    day_starts: list[datetime]
    interval_days: int

    @property
    def interval_starts(self) -> list[datetime]:
        return self.day_starts[:: self.interval_days]


def calculate_period(day_count: int, now: datetime, timezone: ZoneInfo) -> Period:
    is_weekly = day_count <= MAX_WEEKLY_INTERVALS * WEEK_DAYS
    interval_days = WEEK_DAYS if is_weekly else LONG_INTERVAL_DAYS
    # Adding days to a datetime in a ZoneInfo keeps its wall time across a clock change.
    today = datetime.combine(now.astimezone(timezone).date(), time.min, timezone)
    start = today - timedelta(days=day_count - 1)
    return Period(
        previous_start=start - timedelta(days=day_count),
        day_starts=[start + timedelta(days=day) for day in range(day_count)],
        interval_days=interval_days,
    )
