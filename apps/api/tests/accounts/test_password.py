from datetime import timedelta

import pytest

from tests.factories import PASSWORD, UserFactory, get_current_time
from tests.helpers import NEW_PASSWORD, build_authorization, change_password, get_error, log_in


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_the_new_password_signs_in(member, member_client, password, expected_status):
    change_password(member_client, PASSWORD)

    assert log_in(member_client, member.email, password).status_code == expected_status


def test_change_keeps_the_callers_session(member_client):
    change_password(member_client, PASSWORD)

    assert member_client.get("/profile").status_code == 200


def test_change_revokes_the_other_sessions(create_client, member, member_client):
    change_password(create_client(member), PASSWORD)

    assert member_client.get("/profile").status_code == 401


@pytest.mark.parametrize("current_password", [None, "", "wrong password"])
def test_change_needs_the_current_password(member_client, current_password):
    response = change_password(member_client, current_password)

    assert get_error(response) == (403, "current_password_incorrect")


def test_first_password_needs_no_current_one(create_client):
    client = create_client(UserFactory(password_hash=None))

    change_password(client, None)

    assert client.get("/profile").json["has_password"]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 204), (16, 403)])
def test_email_link_replaces_the_current_password_for_15_minutes(
    anonymous_client,
    owner,
    request_link_token,
    redeem_token,
    time_machine,
    age_minutes,
    expected_status,
):
    token = redeem_token(request_link_token(owner.email)).json["token"]
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    response = change_password(anonymous_client, None, headers=build_authorization(token))

    assert response.status_code == expected_status
