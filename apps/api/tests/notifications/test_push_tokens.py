import pytest

from crisper.modules.notifications.models import NotificationLog, PushToken, ReminderRun
from tests.factories import PASSWORD, load_rows
from tests.helpers import change_password, get_invalid_fields
from tests.notifications.helpers import DIGEST_TIME, get_user_ids, register_device


def load_tokens():
    return sorted(row.token for row in load_rows(PushToken))


def test_registering_again_stores_one_token(owner_client):
    response = register_device(owner_client, "owner-phone")

    assert (response.status_code, load_tokens()) == (204, ["owner-phone"])


def test_changed_token_replaces_the_sessions_token(owner_client):
    register_device(owner_client, "rotated-token")

    assert load_tokens() == ["rotated-token"]


def test_each_session_has_its_own_token(owner, owner_client, create_client):
    register_device(create_client(owner), "owner-tablet", "android")

    assert load_tokens() == ["owner-phone", "owner-tablet"]


def test_signing_out_deletes_only_that_sessions_token(owner, owner_client, create_client):
    register_device(create_client(owner), "owner-tablet")

    owner_client.post("/auth/logout")

    assert load_tokens() == ["owner-tablet"]


def test_password_change_deletes_the_tokens_of_other_sessions(owner, owner_client, create_client):
    register_device(create_client(owner), "lost-phone")

    change_password(owner_client, PASSWORD)

    assert load_tokens() == ["owner-phone"]


def test_shared_phone_gets_only_the_notifications_of_its_new_user(
    owner_client, member, member_client, expired_item, run_at
):
    owner_client.post("/auth/logout")

    register_device(member_client, "owner-phone")

    assert get_user_ids(run_at(DIGEST_TIME)) == [member.id]


def test_token_moves_to_its_new_user_when_the_sign_out_never_arrived(
    member, member_client, expired_item, run_at
):
    register_device(member_client, "owner-phone")

    assert get_user_ids(run_at(DIGEST_TIME)) == [member.id]


@pytest.mark.parametrize("model", [PushToken, NotificationLog, ReminderRun])
def test_deleting_the_account_deletes_its_rows(owner_client, expired_item, run_at, model):
    run_at(DIGEST_TIME)

    owner_client.delete("/account")

    assert load_rows(model) == []


@pytest.mark.parametrize(
    ("token", "platform", "expected_field"),
    [
        (" ", "ios", "token"),
        ("a" * 513, "ios", "token"),
        ("a\x00b", "ios", "token"),
        ("token", "web", "platform"),
    ],
)
def test_invalid_registration_names_its_field(owner_client, token, platform, expected_field):
    assert get_invalid_fields(register_device(owner_client, token, platform)) == [expected_field]
