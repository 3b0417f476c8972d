"""Puts values that JSON can carry, but PostgreSQL or Python may not, in every request field."""

from uuid import uuid4

import pytest

from tests.access.rows import build_valid_body, create_rows
from tests.access.url_map import ROUTES
from tests.helpers import reset_rate_limits

UNUSUAL_VALUES = {
    "NUL byte": "contains \x00 NUL",
    "lone surrogate": "contains \ud800 surrogate",
    "URL with a lone surrogate": "https://example.com/\ud800",
    "NaN": float("nan"),
    "NaN as text": "NaN",
    "infinity": float("inf"),
    "huge integer": 10**400,
    "year 9999 date": "9999-12-31",
    "year 9999 timestamp": "9999-12-31T23:59:59-14:00",
    "year 1 timestamp": "0001-01-01T00:00:00+14:00",
    "unknown time zone": "Mars/Olympus",
}
BODY_FIELDS = [(route, field) for route in ROUTES for field in route.list_body_fields()]
READ_PATHS = ("/account/export", "/items/history", "/items/export.csv", "/insights")


@pytest.mark.parametrize(("route", "field"), BODY_FIELDS, ids=str)
def test_unusual_body_value_causes_no_server_error(owner_client, household, route, field):
    ids = create_rows(household, "Milk")
    responses = {}

    for label, value in UNUSUAL_VALUES.items():
        reset_rate_limits()
        body = build_valid_body(ids | {"id": uuid4()}) | {field: value}
        responses[label] = owner_client.open(route.build_path(ids), method=route.method, json=body)

    # An accepted value can fail later, when it is read.
    responses |= {path: owner_client.get(path) for path in READ_PATHS}
    assert [label for label, response in responses.items() if response.status_code >= 500] == []


@pytest.mark.parametrize("value", ["%00", "%ED%A0%80", "NaN", "9" * 17 + "_" + "f" * 32])
@pytest.mark.parametrize(
    "url_prefix",
    [
        "/auth/email-link?token=",
        "/insights?days=",
        "/items/history?cursor=",
        "/items/history?limit=",
        "/lookup/barcode/",
        "/recipes/",
        "/recipes?q=",
        "/static/",
    ],
)
def test_unusual_url_value_causes_no_server_error(owner_client, url_prefix, value):
    assert owner_client.get(url_prefix + value).status_code < 500
