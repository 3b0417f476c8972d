from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy.exc import IntegrityError

from crisper.modules.notifications.models import NotificationKind, NotificationLog
from dev.fake_push_sender import SendDelay
from tests.factories import load_rows, save_rows
from tests.helpers import TIMEOUT_SECONDS, wait_until
from tests.notifications.helpers import REQUEST_TIME, get_titles, get_user_ids, register_device

FIRST_RUN = "2027-01-10T08:00Z"
SECOND_RUN = "2027-01-10T08:01Z"
DIGEST_TITLE = "2 expiring soon, 0 expired"

pytestmark = pytest.mark.time_machine(REQUEST_TIME)


@pytest.fixture
def due_items(add_item):
    return [add_item(name, "2027-01-10") for name in ("Eggs", "Milk")]


@pytest.fixture
def block_run(sender, run_at, owner):
    """Return a context manager during which a run is blocked in its first send to the owner."""

    @contextmanager
    def block_run_in_send():
        delay = sender.delays_by_user_id[owner.id] = SendDelay()
        with ThreadPoolExecutor() as executor:
            executor.submit(run_at, FIRST_RUN)
            try:
                assert delay.started.wait(TIMEOUT_SECONDS)
                del sender.delays_by_user_id[owner.id]
                yield
            finally:
                delay.released.set()

    return block_run_in_send


@pytest.mark.parametrize(
    ("digest_enabled", "alerts_enabled", "expected_titles"),
    [
        (True, True, [DIGEST_TITLE, "Eggs", "Milk"]),
        (True, False, [DIGEST_TITLE]),
        (False, True, ["Eggs", "Milk"]),
        (False, False, []),
    ],
)
def test_only_the_enabled_kinds_are_sent(
    owner_client, due_items, run_at, digest_enabled, alerts_enabled, expected_titles
):
    preferences = {"digest_enabled": digest_enabled, "alerts_enabled": alerts_enabled}
    owner_client.patch("/profile", json=preferences)

    assert get_titles(run_at(FIRST_RUN)) == expected_titles


def test_only_the_first_push_of_a_run_has_a_sound(due_items, run_at):
    assert [message.is_silent for message in run_at(FIRST_RUN)] == [False, True, True]


def test_pushes_of_a_run_share_one_group(due_items, run_at):
    assert {message.group for message in run_at(FIRST_RUN)} == {"reminders-2027-01-10"}


def test_user_without_a_token_is_skipped(owner, member, expired_item, run_at):
    assert get_user_ids(run_at(FIRST_RUN)) == [owner.id]


def test_former_member_is_skipped(owner, member_client, expired_item, run_at):
    register_device(member_client, "member-phone")

    member_client.post("/household/leave")

    assert get_user_ids(run_at(FIRST_RUN)) == [owner.id]


def test_failed_send_is_not_logged(owner, due_items, sender, run_at):
    sender.failing_user_ids.add(owner.id)

    run_at(FIRST_RUN)

    assert load_rows(NotificationLog) == []


@pytest.mark.parametrize("failing_title", [DIGEST_TITLE, "Eggs", "Milk"])
def test_next_run_sends_exactly_what_a_failure_left(due_items, sender, run_at, failing_title):
    sender.failing_titles.add(failing_title)
    run_at(FIRST_RUN)
    sender.failing_titles.clear()

    run_at(SECOND_RUN)

    assert get_titles(sender.messages) == [DIGEST_TITLE, "Eggs", "Milk"]


def test_one_users_failure_does_not_affect_another(
    owner, member, member_client, expired_item, sender, run_at
):
    register_device(member_client, "member-phone")
    sender.failing_user_ids.add(owner.id)

    assert get_user_ids(run_at(FIRST_RUN)) == [member.id]


def test_one_users_delay_does_not_block_another(
    member, member_client, expired_item, sender, block_run
):
    register_device(member_client, "member-phone")

    with block_run():
        wait_until(lambda: load_rows(NotificationLog))

        assert get_user_ids(sender.messages) == [member.id]


def test_one_users_delay_does_not_block_the_next_run(
    member, member_client, expired_item, run_at, block_run
):
    register_device(member_client, "member-phone")
    member_client.patch("/profile", json={"digest_time": "08:01"})

    with block_run():
        assert get_user_ids(run_at(SECOND_RUN)) == [member.id]


def test_two_schedulers_in_one_minute_send_one_digest(expired_item, sender, run_at, block_run):
    with block_run():
        run_at(FIRST_RUN)

    assert len(sender.messages) == 1


def test_deleting_an_item_during_its_run_repeats_nothing(
    owner_client, due_items, run_at, block_run
):
    with block_run():
        owner_client.delete(f"/items/{due_items[0]['id']}")

    assert run_at(SECOND_RUN) == []


def test_log_refuses_a_second_digest_on_one_day(owner):
    values = {"user_id": owner.id, "kind": NotificationKind.DIGEST, "sent_on": REQUEST_TIME.date()}

    with pytest.raises(IntegrityError):
        save_rows([NotificationLog(**values), NotificationLog(**values)])
