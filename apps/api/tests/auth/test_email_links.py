import hashlib
from datetime import timedelta

import pytest

from crisper.modules.accounts.models import User
from crisper.modules.auth.models import EmailLink
from tests.factories import PASSWORD, HouseholdFactory, UserFactory, get_current_time, load_rows
from tests.helpers import build_authorization, get_error, log_in

SIGN_UP_FIELDS = {"display_name": "Robin", "timezone": "Pacific/Auckland"}


@pytest.fixture
def unverified_user(app):
    return UserFactory(email_verified_at=None)


def test_link_signs_in_to_the_account(anonymous_client, owner, request_link_token, redeem_token):
    token = redeem_token(request_link_token(owner.email)).json["token"]

    profile = anonymous_client.get("/profile", headers=build_authorization(token)).json
    assert profile["email"] == owner.email


def test_link_ignores_the_host_header(anonymous_client, owner, mailer):
    anonymous_client.post(
        "/auth/email-link", json={"email": owner.email}, headers={"Host": "other"}
    )

    assert "https://crisper.example.com/auth/email-link?token=" in mailer.messages[0].text


def test_token_is_stored_hashed(owner, request_link_token):
    token = request_link_token(owner.email)

    assert load_rows(EmailLink)[0].token_hash == hashlib.sha256(token.encode()).digest()


def test_link_works_only_once(owner, request_link_token, redeem_token):
    token = request_link_token(owner.email)
    redeem_token(token)

    assert get_error(redeem_token(token)) == (400, "email_link_invalid")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_link_expires_after_15_minutes(
    owner, request_link_token, redeem_token, time_machine, age_minutes, expected_status
):
    token = request_link_token(owner.email)
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert redeem_token(token).status_code == expected_status


@pytest.mark.parametrize("method", ["HEAD", "GET"])
def test_mail_scanner_does_not_consume_the_link(
    anonymous_client, owner, request_link_token, redeem_token, method
):
    token = request_link_token(owner.email)

    anonymous_client.open(f"/auth/email-link?token={token}", method=method)

    assert redeem_token(token).status_code == 200


def test_page_hands_the_token_to_the_app(anonymous_client, owner, request_link_token):
    token = request_link_token(owner.email)

    page = anonymous_client.get(f"/auth/email-link?token={token}")

    assert f'href="crisper://email-link?token={token}"' in page.text


def test_page_explains_an_invalid_link(anonymous_client):
    assert "Ask for a fresh one" in anonymous_client.get("/auth/email-link?token=unknown").text


def test_page_does_not_reflect_an_invalid_token(anonymous_client):
    page = anonymous_client.get("/auth/email-link", query_string={"token": '"><script>'})

    assert "script" not in page.text


def test_page_assets_need_no_token(anonymous_client):
    with anonymous_client.get("/static/theme.css") as response:
        assert response.status_code == 200


def test_unknown_address_gets_the_same_answer(anonymous_client, owner):
    expected = anonymous_client.post("/auth/email-link", json={"email": owner.email})

    response = anonymous_client.post("/auth/email-link", json={"email": "unknown@example.com"})

    assert (response.status_code, response.data) == (expected.status_code, expected.data)


def test_sign_in_request_for_an_unknown_address_mails_no_link(anonymous_client, mailer):
    anonymous_client.post("/auth/email-link", json={"email": "unknown@example.com"})

    assert "token=" not in mailer.messages[0].text


def test_sign_up_link_creates_no_account_before_it_is_redeemed(request_link_token):
    request_link_token("robin@example.com", **SIGN_UP_FIELDS)

    assert load_rows(User) == []


def test_sign_up_link_creates_an_account_without_a_password(request_link_token, redeem_token):
    redeem_token(request_link_token("Robin@example.com", **SIGN_UP_FIELDS))

    assert load_rows(User, email="robin@example.com", password_hash=None, **SIGN_UP_FIELDS)


def test_sign_up_link_keeps_an_existing_profile(owner, request_link_token, redeem_token):
    redeem_token(request_link_token(owner.email, **SIGN_UP_FIELDS))

    assert [user.display_name for user in load_rows(User)] == ["Alex"]


def test_sign_up_link_needs_a_timezone(anonymous_client):
    payload = {"email": "robin@example.com", "display_name": "Robin"}

    assert anonymous_client.post("/auth/email-link", json=payload).status_code == 422


@pytest.mark.parametrize("reset_password", [True, False])
def test_verified_account_needs_a_new_password_only_on_request(
    owner, request_link_token, redeem_token, reset_password
):
    response = redeem_token(request_link_token(owner.email, reset_password=reset_password))

    assert response.json["requires_new_password"] is reset_password


def test_verified_account_keeps_its_sessions(owner, owner_client, request_link_token, redeem_token):
    redeem_token(request_link_token(owner.email))

    assert owner_client.get("/profile").status_code == 200


def test_first_verification_requires_a_new_password(
    unverified_user, request_link_token, redeem_token
):
    assert redeem_token(request_link_token(unverified_user.email)).json["requires_new_password"]


def test_first_verification_ends_the_other_sessions(
    create_client, unverified_user, request_link_token, redeem_token
):
    registrant_client = create_client(unverified_user)

    redeem_token(request_link_token(unverified_user.email))

    assert registrant_client.get("/profile").status_code == 401


def test_first_verification_revokes_the_password(
    anonymous_client, unverified_user, request_link_token, redeem_token
):
    redeem_token(request_link_token(unverified_user.email))

    assert log_in(anonymous_client, unverified_user.email, PASSWORD).status_code == 401


def test_first_verification_revokes_the_owners_invite_code(
    invitee_client, unverified_user, request_link_token, redeem_token
):
    payload = {"invite_code": HouseholdFactory(owner=unverified_user).invite_code}

    redeem_token(request_link_token(unverified_user.email))

    assert invitee_client.post("/household/join", json=payload).status_code == 404
