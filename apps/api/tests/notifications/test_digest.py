import pytest

from tests.factories import ItemFactory, get_category_id
from tests.helpers import patch_item
from tests.notifications.helpers import DIGEST_TIME, REQUEST_TIME, get_titles

pytestmark = pytest.mark.time_machine(REQUEST_TIME)


@pytest.fixture(autouse=True)
def disable_alerts(owner_client):
    owner_client.patch("/profile", json={"alerts_enabled": False})


def test_one_expired_item_gives_the_exact_text(add_item, run_at):
    add_item("Spinach", "2027-01-09")

    (digest,) = run_at(DIGEST_TIME)

    assert (digest.title, digest.body) == ("0 expiring soon, 1 expired", "Spinach")


@pytest.mark.parametrize(
    ("expiry_date", "expected_titles"),
    [
        ("2027-01-10", ["1 expiring soon, 0 expired"]),
        ("2027-01-13", ["1 expiring soon, 0 expired"]),
        ("2027-01-14", []),
        (None, []),
    ],
)
def test_expiring_soon_runs_from_today_to_the_end_of_the_window(
    add_item, run_at, expiry_date, expected_titles
):
    add_item("Milk", expiry_date)

    assert get_titles(run_at(DIGEST_TIME)) == expected_titles


def test_each_category_has_its_own_window(add_item, household, run_at):
    add_item("Milk", "2027-01-20")
    add_item("Beans", "2027-01-20", category_id=get_category_id(household.id, "canned"))

    assert run_at(DIGEST_TIME)[0].body == "Beans"


def test_empty_household_gets_no_digest(run_at):
    assert run_at(DIGEST_TIME) == []


@pytest.mark.parametrize(
    ("item_count", "expected_body"),
    [(2, "Milk and Eggs"), (3, "Milk, Eggs and Ham"), (5, "Milk, Eggs, Ham and 2 more")],
)
def test_digest_names_the_first_three_items(add_item, run_at, item_count, expected_body):
    for day, name in enumerate(["Milk", "Eggs", "Ham", "Brie", "Cream"][:item_count], start=1):
        add_item(name, f"2027-01-0{day}")

    assert run_at(DIGEST_TIME)[0].body == expected_body


def test_upcoming_items_are_named_before_expired_ones(add_item, run_at):
    add_item("Brie", "2027-01-09")
    add_item("Eggs", "2027-01-12")
    add_item("Milk", "2027-01-10")

    assert run_at(DIGEST_TIME)[0].body == "Milk, Eggs and Brie"


def test_items_with_one_date_are_named_alphabetically(add_item, run_at):
    for name in ("Zucchini", "éclair", "Äpfel", "banana"):
        add_item(name, "2027-01-11")

    assert run_at(DIGEST_TIME)[0].body == "Äpfel, banana, éclair and 1 more"


@pytest.mark.parametrize("status", ["used", "discarded"])
def test_closed_item_is_not_counted(owner_client, expired_item, run_at, status):
    patch_item(owner_client, expired_item["id"], status=status)

    assert run_at(DIGEST_TIME) == []


def test_item_of_another_household_is_not_counted(run_at):
    ItemFactory(expiry_date=REQUEST_TIME.date())

    assert run_at(DIGEST_TIME) == []


def test_digest_opens_expiring_soon(expired_item, run_at):
    assert run_at(DIGEST_TIME)[0].url == "/expiring"
