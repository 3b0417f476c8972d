from datetime import UTC, date, datetime, timedelta

import pytest

from crisper.modules.items.models import ItemStatus
from tests.factories import ItemFactory
from tests.helpers import get_invalid_fields

# London's clocks went forward on 28 March, inside the four weeks that start on 13 March.
NOW = datetime(2027, 4, 9, 12, tzinfo=UTC)
USED, DISCARDED = ItemStatus.USED, ItemStatus.DISCARDED
EMPTY_TOTAL = {"item_count": 0, "priced_item_count": 0, "value": None}

pytestmark = pytest.mark.time_machine(NOW, tick=False)


@pytest.fixture
def close_item(household):
    def close_item_as(status, days_ago=0, **values):
        values.setdefault("closed_at", NOW - timedelta(days=days_ago))
        return ItemFactory(household_id=household.id, status=status, **values)

    return close_item_as


@pytest.fixture
def get_insights(member_client):
    return lambda days=28: member_client.get(f"/insights?days={days}").json


def test_household_without_history_has_no_figures(get_insights, household):
    ItemFactory(household_id=household.id, price=2)

    assert get_insights() == {
        "currency": "GBP",
        "eaten_share": None,
        "previous_eaten_share": None,
        "used": EMPTY_TOTAL,
        "used_just_in_time": EMPTY_TOTAL,
        "discarded": EMPTY_TOTAL,
        "interval_days": 7,
        "intervals": [
            {"start_date": start_date, "used_count": 0, "discarded_count": 0}
            for start_date in ("2027-03-13", "2027-03-20", "2027-03-27", "2027-04-03")
        ],
        "most_discarded": [],
    }


def test_another_households_items_change_nothing(get_insights):
    expected = get_insights()

    ItemFactory(status=DISCARDED, price=2)

    assert get_insights() == expected


def test_eaten_share_counts_a_part_by_its_fraction(get_insights, close_item):
    close_item(USED)
    close_item(USED, fraction=0.75)
    close_item(DISCARDED, fraction=0.25)

    assert get_insights()["eaten_share"] == 0.875


@pytest.mark.parametrize(
    ("days_ago", "expected"),
    [(27, (1, None)), (28, (None, 1)), (55, (None, 1)), (56, (None, None))],
)
def test_previous_period_precedes_the_current_one(get_insights, close_item, days_ago, expected):
    close_item(USED, days_ago)

    insights = get_insights()

    assert (insights["eaten_share"], insights["previous_eaten_share"]) == expected


def test_value_sums_only_the_priced_parts(get_insights, close_item):
    close_item(DISCARDED, price=3, fraction=0.5)
    close_item(DISCARDED, days_ago=10, price=1.45)
    close_item(DISCARDED)
    close_item(USED, price=9)

    assert get_insights()["discarded"] == {
        "item_count": 2.5,
        "priced_item_count": 1.5,
        "value": 2.95,
    }


def test_value_is_null_when_no_item_had_a_price(get_insights, close_item):
    close_item(USED)

    assert get_insights()["used"] == {"item_count": 1, "priced_item_count": 0, "value": None}


@pytest.mark.parametrize(
    ("status", "expiry_date", "expected_count"),
    [
        (USED, date(2027, 4, 3), 0),
        (USED, date(2027, 4, 4), 1),
        (USED, date(2027, 4, 7), 1),
        (USED, date(2027, 4, 8), 0),
        (USED, None, 0),
        (DISCARDED, date(2027, 4, 4), 0),
    ],
)
def test_just_in_time_means_used_inside_the_reminder_window(
    get_insights, close_item, status, expiry_date, expected_count
):
    close_item(status, closed_at=datetime(2027, 4, 3, 23, 30, tzinfo=UTC), expiry_date=expiry_date)

    assert get_insights()["used_just_in_time"]["item_count"] == expected_count


def test_intervals_count_by_status(get_insights, close_item):
    close_item(USED, days_ago=0)
    close_item(USED, days_ago=6)
    close_item(DISCARDED, days_ago=7)
    close_item(USED, days_ago=27)

    intervals = get_insights()["intervals"]

    counts = [(interval["used_count"], interval["discarded_count"]) for interval in intervals]
    assert counts == [(1, 0), (0, 0), (0, 1), (2, 0)]


@pytest.mark.parametrize(
    ("timezone", "closed_at", "expected_start_date"),
    [
        ("Europe/London", "2027-03-26T23:30Z", "2027-03-20"),
        ("Europe/London", "2027-04-02T23:30Z", "2027-04-03"),
        ("America/Los_Angeles", "2027-04-03T06:30Z", "2027-03-27"),
        ("Pacific/Auckland", "2027-04-03T11:30Z", "2027-04-04"),
    ],
)
def test_intervals_start_at_the_members_midnight(
    get_insights, close_item, member_client, timezone, closed_at, expected_start_date
):
    member_client.patch("/profile", json={"timezone": timezone})
    close_item(USED, closed_at=datetime.fromisoformat(closed_at))

    intervals = get_insights()["intervals"]

    start_dates = [interval["start_date"] for interval in intervals if interval["used_count"]]
    assert start_dates == [expected_start_date]


@pytest.mark.parametrize(("days", "expected"), [(28, (4, 7)), (91, (13, 7)), (364, (13, 28))])
def test_chart_has_at_most_13_bars(get_insights, days, expected):
    insights = get_insights(days)

    assert (len(insights["intervals"]), insights["interval_days"]) == expected


def test_most_discarded_ranks_the_periods_names_ignoring_case(get_insights, close_item):
    for name in ("Bread", "Spinach", "SPINACH"):
        close_item(DISCARDED, name=name)
    close_item(DISCARDED, days_ago=28, name="Bread")
    close_item(USED, name="Bread")

    foods = get_insights()["most_discarded"]

    ranking = [(food["name"].lower(), food["discard_count"]) for food in foods]
    assert ranking == [("spinach", 2), ("bread", 1)]


def test_most_discarded_has_five_foods_at_most(get_insights, close_item):
    for index in range(6):
        close_item(DISCARDED, name=f"Food {index}")

    assert len(get_insights()["most_discarded"]) == 5


@pytest.mark.parametrize("days", [0, 367, "month"])
def test_invalid_period_is_refused(member_client, days):
    assert get_invalid_fields(member_client.get(f"/insights?days={days}")) == ["days"]
