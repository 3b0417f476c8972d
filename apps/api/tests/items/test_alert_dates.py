from datetime import UTC, date, datetime

import pytest

from crisper.modules.items.alert_dates import calculate_first_alert_date
from crisper.modules.items.models import Item
from tests.factories import ItemFactory, get_category_id, load_rows
from tests.helpers import build_item_payload, patch_item, split_item

TODAY = date(2027, 1, 10)

pytestmark = pytest.mark.time_machine(datetime(2027, 1, 10, 12, tzinfo=UTC))


@pytest.fixture
def milk(household):
    """A dairy item (3 reminder days) that entered its window today."""
    return ItemFactory(
        household_id=household.id, quantity=2, expiry_date=date(2027, 1, 13), first_alert_date=TODAY
    )


def load_alert_days():
    return [item.first_alert_date.day for item in load_rows(Item)]


@pytest.mark.parametrize(
    ("expiry_date", "expected"),
    [
        (date(2027, 1, 20), date(2027, 1, 17)),
        (date(2027, 1, 14), date(2027, 1, 11)),
        (date(2027, 1, 13), date(2027, 1, 11)),
        (date(2027, 1, 11), date(2027, 1, 11)),
        (TODAY, None),
        (date(2027, 1, 9), None),
        (None, None),
    ],
)
def test_first_alert_is_the_window_start_but_never_before_tomorrow(expiry_date, expected):
    assert calculate_first_alert_date(expiry_date, 3, TODAY) == expected


@pytest.mark.parametrize(
    ("timezone", "expected_day"), [("Europe/London", 11), ("Pacific/Auckland", 12)]
)
def test_tomorrow_is_in_the_writers_timezone(member_client, household, timezone, expected_day):
    member_client.patch("/profile", json={"timezone": timezone})

    member_client.post("/items", json=build_item_payload(household, expiry_date="2027-01-13"))

    assert load_alert_days() == [expected_day]


def test_new_expiry_date_moves_the_alert(member_client, milk):
    patch_item(member_client, milk.id, expiry_date="2027-01-25")

    assert load_alert_days() == [22]


def test_saving_the_same_expiry_date_keeps_the_alert(member_client, milk):
    patch_item(member_client, milk.id, expiry_date="2027-01-13")

    assert load_alert_days() == [10]


def test_new_category_moves_the_alert(member_client, household, milk):
    patch_item(member_client, milk.id, category_id=get_category_id(household.id, "bakery"))

    assert load_alert_days() == [12]


def test_split_copies_the_alert(member_client, milk):
    split_item(member_client, milk.id, 1, opened=True)

    assert load_alert_days() == [10, 10]


@pytest.mark.parametrize(("reminder_days", "expected_day"), [(1, 12), (7, 6)])
def test_new_reminder_days_move_the_alert_even_into_the_past(
    owner_client, milk, reminder_days, expected_day
):
    owner_client.patch(f"/categories/{milk.category_id}", json={"reminder_days": reminder_days})

    assert load_alert_days() == [expected_day]


def test_deleting_the_category_applies_the_reminder_days_of_other(owner_client, household):
    bread = ItemFactory(household_id=household.id, seed_key="bakery", expiry_date=date(2027, 1, 20))

    owner_client.delete(f"/categories/{bread.category_id}")

    assert load_alert_days() == [17]
