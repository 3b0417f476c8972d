from tests.factories import PASSWORD, UserFactory
from tests.helpers import build_authorization, get_error, log_in


def test_login_returns_a_token_for_the_account(anonymous_client, owner):
    token = log_in(anonymous_client, owner.email, PASSWORD).json["token"]

    response = anonymous_client.get("/profile", headers=build_authorization(token))
    assert response.json["id"] == str(owner.id)


def test_wrong_password_is_refused(anonymous_client, owner):
    assert get_error(log_in(anonymous_client, owner.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_address_gets_the_same_answer_as_a_wrong_password(anonymous_client, owner):
    expected = log_in(anonymous_client, owner.email, "wrong").json

    assert log_in(anonymous_client, "unknown@example.com", "wrong").json == expected


def test_account_without_a_password_refuses_an_empty_one(anonymous_client):
    user = UserFactory(password_hash=None)

    assert get_error(log_in(anonymous_client, user.email, "")) == (401, "invalid_credentials")


def test_logout_revokes_the_token(member_client):
    member_client.post("/auth/logout")

    assert get_error(member_client.get("/profile")) == (401, "unauthenticated")


def test_logout_keeps_the_sessions_on_other_phones(create_client, member, member_client):
    create_client(member).post("/auth/logout")

    assert member_client.get("/profile").status_code == 200
