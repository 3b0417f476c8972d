from base64 import urlsafe_b64encode
from datetime import timedelta

import jwt
import pytest

from tests.factories import get_current_time
from tests.helpers import build_authorization, get_error

DEEPLY_NESTED_SEGMENT = urlsafe_b64encode(b"[" * 3000).decode()


@pytest.mark.parametrize(
    "header",
    [
        "",
        "Bearer",
        "Bearer malformed",
        "Bearer a.b.c",
        "Bearer é",
        "Bearer one two",
        "Basic c2FtOnNlY3JldA==",
        pytest.param(f"Bearer {DEEPLY_NESTED_SEGMENT}.e30.AA", id="nested header"),
        pytest.param(f"Bearer e30.{DEEPLY_NESTED_SEGMENT}.AA", id="nested claims"),
    ],
)
def test_malformed_authorization_is_401(anonymous_client, header):
    response = anonymous_client.get("/profile", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [(jwt.Key.load("the-previous-secret-key-of-this-server", "HS256"), "HS256"), (None, "none")],
)
def test_token_without_the_current_signature_is_401(member_client, key, algorithm):
    claims = jwt.decode(member_client.token, options={"verify_signature": False})
    headers = build_authorization(jwt.encode(claims, key, algorithm))

    assert get_error(member_client.get("/profile", headers=headers)) == (401, "unauthenticated")


@pytest.mark.parametrize(("idle_days", "expected_status"), [(14, 200), (89, 200), (91, 401)])
def test_session_ends_after_90_unused_days(member_client, time_machine, idle_days, expected_status):
    time_machine.move_to(get_current_time() + timedelta(days=idle_days))

    assert member_client.get("/profile").status_code == expected_status


def test_use_extends_the_session(member_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=80))
    member_client.get("/profile")

    time_machine.shift(timedelta(days=80))

    assert member_client.get("/profile").status_code == 200
