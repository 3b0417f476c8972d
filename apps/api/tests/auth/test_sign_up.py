import jwt
import pytest

from crisper.modules.accounts.models import User
from tests.factories import PASSWORD, load_rows
from tests.helpers import build_authorization, get_error, get_invalid_fields, log_in


def sign_up(client, **overrides):
    details = {"email": "sam@example.com", "display_name": "Sam", "timezone": "Europe/London"}
    return client.post("/auth/signup", json={**details, "password": PASSWORD, **overrides})


def test_sign_up_creates_a_profile_with_default_reminders(anonymous_client):
    token = sign_up(anonymous_client).json["token"]

    profile = anonymous_client.get("/profile", headers=build_authorization(token)).json

    expected = {"digest_enabled": True, "digest_time": "08:00", "alerts_enabled": True}
    assert profile.items() >= expected.items()


def test_token_subject_is_the_user_id(anonymous_client):
    token = sign_up(anonymous_client).json["token"]

    claims = jwt.decode(token, options={"verify_signature": False})
    assert claims["sub"] == str(load_rows(User)[0].id)


def test_password_is_stored_as_an_argon2id_hash(anonymous_client):
    sign_up(anonymous_client)

    assert load_rows(User)[0].password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_address_in_another_case_is_taken(anonymous_client):
    sign_up(anonymous_client, email="Sam@Example.com")

    assert get_error(sign_up(anonymous_client, email="sam@example.com")) == (409, "email_taken")


def test_address_signs_in_however_it_is_typed(anonymous_client):
    sign_up(anonymous_client, email="Sam@Example.com")

    assert log_in(anonymous_client, "sam@example.com ", PASSWORD).status_code == 200


def test_password_matches_in_either_unicode_form(anonymous_client):
    sign_up(anonymous_client, password="cr\u00e8me caramel")

    assert log_in(anonymous_client, "sam@example.com", "cre\u0300me caramel").status_code == 200


@pytest.mark.parametrize("password", ["x" * 8, "x" * 128, "null\x00inside"])
def test_password_within_the_limits_is_accepted(anonymous_client, password):
    assert sign_up(anonymous_client, password=password).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "sam"),
        ("email", "sam\x00@example.com"),
        ("email", "sam\ud800@example.com"),
        ("email", "sam@example.com\r\nBcc: alex@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("password", "lone surrogate \ud800"),
        ("display_name", "  "),
        ("display_name", "x" * 41),
        ("timezone", "Mars/Olympus"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(anonymous_client, field, value):
    assert get_invalid_fields(sign_up(anonymous_client, **{field: value})) == [field]
