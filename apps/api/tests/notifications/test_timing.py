import pytest

from tests.notifications.helpers import REQUEST_TIME, get_titles

pytestmark = pytest.mark.time_machine(REQUEST_TIME)


@pytest.fixture
def find_send_times(run_at):
    """Return a function that runs at each timestamp and returns the timestamp of each message."""
    return lambda timestamps: [timestamp for timestamp in timestamps for _ in run_at(timestamp)]


def list_half_hours(*dates):
    times = [f"{hour:02}:{minute}" for hour in range(24) for minute in ("00", "30")]
    return [f"{date}T{time}Z" for date in dates for time in times]


def test_digest_is_sent_in_its_minute_only(expired_item, find_send_times):
    timestamps = ["2027-01-10T07:59Z", "2027-01-10T08:00Z", "2027-01-10T08:01Z"]

    assert find_send_times(timestamps) == ["2027-01-10T08:00Z"]


@pytest.mark.parametrize(
    ("timezone", "early_time", "expected_time"),
    [
        ("America/Los_Angeles", "2027-01-10T15:59Z", "2027-01-10T16:00Z"),
        ("Asia/Kathmandu", "2027-01-11T02:14Z", "2027-01-11T02:15Z"),
        ("Pacific/Auckland", "2027-01-10T18:59Z", "2027-01-10T19:00Z"),
    ],
)
def test_digest_time_is_local(
    owner_client, expired_item, find_send_times, timezone, early_time, expected_time
):
    owner_client.patch("/profile", json={"timezone": timezone})

    assert find_send_times([early_time, expected_time]) == [expected_time]


def test_days_left_are_counted_from_the_local_date(owner_client, add_item, run_at):
    add_item("Milk", "2027-01-10")
    owner_client.patch("/profile", json={"timezone": "Pacific/Auckland"})

    assert get_titles(run_at("2027-01-10T19:00Z")) == ["0 expiring soon, 1 expired"]


def test_digest_follows_the_change_to_summer_time(expired_item, find_send_times):
    send_times = find_send_times(list_half_hours("2027-03-27", "2027-03-28"))

    assert send_times == ["2027-03-27T08:00Z", "2027-03-28T07:00Z"]


@pytest.mark.parametrize(
    ("date", "expected_time"),
    [("2027-03-28", "2027-03-28T01:00Z"), ("2027-10-31", "2027-10-31T00:30Z")],
)
def test_skipped_or_repeated_time_gives_one_digest(
    owner_client, expired_item, find_send_times, date, expected_time
):
    owner_client.patch("/profile", json={"digest_time": "01:30"})

    assert find_send_times(list_half_hours(date)) == [expected_time]


@pytest.mark.parametrize("digest_time", ["00:00", "23:59"])
def test_time_next_to_midnight_gives_one_digest_a_day(
    owner_client, expired_item, find_send_times, digest_time
):
    owner_client.patch("/profile", json={"digest_time": digest_time})
    timestamps = [f"2027-01-{day}T{time}Z" for day in (11, 12) for time in ("00:00", "23:59")]

    assert find_send_times(timestamps) == [f"2027-01-{day}T{digest_time}Z" for day in (11, 12)]


def test_first_run_after_an_outage_catches_up(expired_item, find_send_times):
    timestamps = ["2027-01-10T07:59Z", "2027-01-10T08:07Z", "2027-01-10T08:08Z"]

    assert find_send_times(timestamps) == ["2027-01-10T08:07Z"]


@pytest.mark.parametrize(
    ("timestamp", "expected_count"), [("2027-01-10T23:59Z", 1), ("2027-01-11T00:00Z", 0)]
)
def test_catching_up_ends_at_local_midnight(expired_item, run_at, timestamp, expected_count):
    assert len(run_at(timestamp)) == expected_count


def test_run_with_nothing_to_send_completes_the_day(add_item, run_at):
    run_at("2027-01-10T08:00Z")
    add_item("Milk", "2027-01-10")

    assert run_at("2027-01-10T15:00Z") == []


def test_new_digest_time_makes_the_user_due_again(owner_client, add_item, run_at, find_send_times):
    run_at("2027-01-10T08:00Z")
    add_item("Spinach", "2027-01-09")

    owner_client.patch("/profile", json={"digest_time": "15:01"})

    assert find_send_times(["2027-01-10T15:00Z", "2027-01-10T15:01Z"]) == ["2027-01-10T15:01Z"]


def test_new_digest_time_repeats_nothing_from_that_day(owner_client, add_item, run_at):
    add_item("Milk", "2027-01-10")
    run_at("2027-01-10T08:00Z")
    add_item("Eggs", "2027-01-10")

    owner_client.patch("/profile", json={"digest_time": "15:00"})

    assert get_titles(run_at("2027-01-10T15:00Z")) == ["Eggs"]


def test_travelling_back_over_the_date_line_repeats_no_digest(owner_client, expired_item, run_at):
    owner_client.patch("/profile", json={"timezone": "Pacific/Auckland"})
    run_at("2027-01-10T19:00Z", "2027-01-11T19:00Z")

    owner_client.patch("/profile", json={"timezone": "Pacific/Honolulu"})

    assert run_at("2027-01-12T06:00Z", "2027-01-12T18:00Z") == []
