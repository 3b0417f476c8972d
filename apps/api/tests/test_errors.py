from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from crisper.database import db
from crisper.modules.households.models import Household
from dev.databases import replace_database_name
from tests.factories import (
    HouseholdFactory,
    ItemFactory,
    Session,
    ShoppingEntryFactory,
    UserFactory,
)
from tests.helpers import TIMEOUT_SECONDS, build_authorization, get_error


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 5000],
    ids=["empty", "truncated", "array", "not Unicode", "deeply nested", "huge integer"],
)
def test_unusable_body_is_a_validation_error(member_client, body):
    response = member_client.post("/items", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_body_over_1_mb_is_refused(member_client):
    response = member_client.post("/items", json={"note": "x" * 1024 * 1024})

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/items", "application/json"), ("/media", "multipart/form-data; boundary=x")],
)
def test_oversized_body_is_refused_before_it_is_sent(
    live_server, member_client, path, content_type
):
    headers = {"Content-Type": content_type, "Content-Length": 11 * 1024 * 1024}

    with closing(HTTPConnection(live_server.address, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, headers=headers | build_authorization(member_client.token))

        assert connection.getresponse().status == 413


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/missing", (404, "not_found")),
        ("DELETE", "/items/not-a-uuid", (404, "not_found")),
        ("PUT", "/items", (405, "method_not_allowed")),
        ("GET", "/events", (400, "bad_request")),
    ],
)
def test_routing_failure_uses_the_error_format(member_client, method, path, expected):
    assert get_error(member_client.open(path, method=method)) == expected


def test_unexpected_exception_uses_the_error_format(app, anonymous_client, monkeypatch):
    monkeypatch.setitem(app.before_request_funcs, "health", [lambda: 1 / 0])

    assert get_error(anonymous_client.get("/health")) == (500, "internal_server_error")


def test_health_is_ok_while_the_database_answers(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_unreachable_database_is_503(create_configured_client, settings):
    client = create_configured_client(
        database_url=replace_database_name(settings.database_url, f"crisper_missing_{uuid4().hex}")
    )

    assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_server_recovers_after_its_connection_is_cut(create_configured_client):
    client = create_configured_client(database_pool_size=1)
    with client.application.app_context(), Session() as session:
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        db.session.close()
        session.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert [client.get("/health").status_code for _ in range(2)] == [503, 200]


def test_write_to_a_locked_household_times_out(create_configured_client, member_client, item):
    client = create_configured_client(database_lock_timeout_seconds=0.01)

    with Session() as session:
        session.execute(select(Household).with_for_update())
        headers = build_authorization(member_client.token)
        response = client.delete(f"/items/{item.id}", headers=headers)

    assert get_error(response) == (503, "database_unavailable")


def test_database_error_does_not_quote_its_parameters(owner):
    with pytest.raises(IntegrityError) as error:
        UserFactory(email=owner.email)

    assert owner.password_hash not in str(error.value)


def test_production_sends_no_cors_header(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://app.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_household_data_is_not_cacheable(member_client):
    assert member_client.get("/items").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("factory", "values", "constraint"),
    [
        (UserFactory, {"email": "Sam@example.com"}, "ck_users_email_lower_case"),
        (HouseholdFactory, {"invite_code": "AAAA0000"}, "ck_households_invite_code_format"),
        (ItemFactory, {"name": ""}, "ck_items_name_length"),
        (ItemFactory, {"quantity": 0}, "ck_items_quantity_range"),
        (ItemFactory, {"status": "used", "closed_at": None}, "ck_items_closed_at_status"),
        (ShoppingEntryFactory, {"quantity": "x" * 21}, "ck_shopping_entries_quantity_length"),
    ],
)
def test_database_backs_the_validation_rule(app, factory, values, constraint):
    with pytest.raises(IntegrityError, match=f'"{constraint}"'):
        factory(**values)
