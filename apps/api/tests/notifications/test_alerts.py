import pytest

from tests.helpers import patch_item
from tests.notifications.helpers import REQUEST_TIME, get_titles, get_user_ids, register_device

pytestmark = pytest.mark.time_machine(REQUEST_TIME)


@pytest.fixture(autouse=True)
def disable_digest(owner_client):
    owner_client.patch("/profile", json={"digest_enabled": False})


@pytest.fixture
def find_alert_days(run_at):
    """Return a function that runs from 10 to 22 January and returns the day of each alert."""
    return lambda: [day for day in range(10, 23) for _ in run_at(f"2027-01-{day}T08:00Z")]


def set_reminder_days(client, item, reminder_days):
    client.patch(f"/categories/{item['category_id']}", json={"reminder_days": reminder_days})


def test_item_alerts_at_both_ends_of_its_window(add_item, find_alert_days):
    add_item("Milk", "2027-01-20")

    assert find_alert_days() == [17, 20]


def test_item_added_inside_its_window_first_alerts_tomorrow(add_item, find_alert_days):
    add_item("Milk", "2027-01-13")

    assert find_alert_days() == [11, 13]


def test_item_redated_into_its_window_first_alerts_tomorrow(
    owner_client, add_item, find_alert_days
):
    patch_item(owner_client, add_item("Milk", "2027-01-20")["id"], expiry_date="2027-01-12")

    assert find_alert_days() == [11, 12]


def test_two_alerts_on_one_day_are_one(add_item, find_alert_days):
    add_item("Milk", "2027-01-11")

    assert find_alert_days() == [11]


@pytest.mark.parametrize("expiry_date", [None, "2027-01-09"])
def test_undated_or_expired_item_never_alerts(add_item, find_alert_days, expiry_date):
    add_item("Milk", expiry_date)

    assert find_alert_days() == []


def test_closed_item_never_alerts(owner_client, add_item, find_alert_days):
    patch_item(owner_client, add_item("Milk", "2027-01-20")["id"], status="used")

    assert find_alert_days() == []


@pytest.mark.parametrize(
    ("reminder_days", "expected_days"), [(0, [20]), (1, [19, 20]), (7, [13, 20])]
)
def test_future_alerts_follow_new_reminder_days(
    owner_client, add_item, find_alert_days, reminder_days, expected_days
):
    set_reminder_days(owner_client, add_item("Milk", "2027-01-20"), reminder_days)

    assert find_alert_days() == expected_days


def test_wider_window_sends_no_retroactive_alert(owner_client, add_item, find_alert_days):
    set_reminder_days(owner_client, add_item("Milk", "2027-01-20"), 14)

    assert find_alert_days() == [20]


def test_alerts_wait_for_the_digest_time(add_item, run_at):
    add_item("Milk", "2027-01-11")

    assert run_at("2027-01-11T00:00Z", "2027-01-11T07:59Z") == []


def test_each_item_has_its_own_push(add_item, run_at):
    add_item("Eggs", "2027-01-14")
    add_item("Milk", "2027-01-11")

    assert get_titles(run_at("2027-01-11T08:00Z")) == ["Milk", "Eggs"]


def test_each_member_has_their_own_push(owner, member, member_client, add_item, run_at):
    member_client.patch("/profile", json={"digest_enabled": False})
    register_device(member_client, "member-phone")
    add_item("Milk", "2027-01-11")

    assert sorted(get_user_ids(run_at("2027-01-11T08:00Z"))) == sorted([owner.id, member.id])


@pytest.mark.parametrize(
    ("expiry_date", "expected_body"),
    [
        ("2027-01-11", "Expires today. Have a look in the fridge."),
        ("2027-01-12", "Expires tomorrow. Have a look in the fridge."),
        ("2027-01-14", "Expires in 3 days. Have a look in the fridge."),
    ],
)
def test_alert_says_when_the_item_expires(add_item, run_at, expiry_date, expected_body):
    add_item("Milk", expiry_date)

    assert run_at("2027-01-11T08:00Z")[0].body == expected_body


def test_alert_opens_its_item(add_item, run_at):
    milk = add_item("Milk", "2027-01-11")

    assert run_at("2027-01-11T08:00Z")[0].url == f"/items/{milk['id']}"
