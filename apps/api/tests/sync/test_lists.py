import gzip
import json
from contextlib import contextmanager

import pytest
from sqlalchemy import Engine, event

from tests.factories import HouseholdFactory, ItemFactory, ShoppingEntryFactory
from tests.helpers import join_household, patch_item

CONDITIONAL_PATHS = ["/items", "/shopping-entries", "/categories"]


@contextmanager
def record_statements():
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


def build_condition(response):
    return {"If-None-Match": response.headers["ETag"]}


@pytest.mark.parametrize("path", CONDITIONAL_PATHS)
def test_unchanged_list_is_304(member_client, path):
    condition = build_condition(member_client.get(path))

    assert member_client.get(path, headers=condition).status_code == 304


def test_another_members_write_changes_the_etag(member_client, owner_client, item):
    condition = build_condition(member_client.get("/items"))

    patch_item(owner_client, item.id, note="Boiled")

    assert member_client.get("/items", headers=condition).status_code == 200


def test_etag_of_a_previous_household_does_not_match(member_client):
    condition = build_condition(member_client.get("/items"))
    member_client.post("/household/leave")

    join_household(member_client, HouseholdFactory().invite_code)

    assert member_client.get("/items", headers=condition).status_code == 200


def test_list_is_compressed(member_client):
    response = member_client.get("/categories", headers={"Accept-Encoding": "gzip, br"})

    assert json.loads(gzip.decompress(response.data)) == member_client.get("/categories").json


@pytest.mark.parametrize("accepted_encodings", ["", "br", "gzip;q=0"])
def test_list_is_plain_unless_the_client_accepts_gzip(member_client, accepted_encodings):
    response = member_client.get("/categories", headers={"Accept-Encoding": accepted_encodings})

    assert len(response.json) == 10


def test_compression_keeps_the_etag(member_client):
    response = member_client.get("/categories", headers={"Accept-Encoding": "gzip"})

    assert response.headers["ETag"] == member_client.get("/categories").headers["ETag"]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        *((path, 2) for path in CONDITIONAL_PATHS),
        ("/items/history", 2),
        ("/household", 3),
        ("/items/export.csv", 2),
        ("/recipes?q=milk", 2),
        ("/insights", 4),
        ("/account/export", 7),
    ],
)
def test_query_count_of_a_list_is_fixed(member_client, household, path, expected_count):
    ItemFactory.create_batch(3, household_id=household.id)
    ItemFactory.create_batch(3, household_id=household.id, status="used")
    ShoppingEntryFactory.create_batch(3, household_id=household.id)

    with record_statements() as statements:
        member_client.get(path)

    assert len(statements) == expected_count


@pytest.mark.parametrize("path", CONDITIONAL_PATHS)
def test_unchanged_list_takes_one_query(member_client, path):
    condition = build_condition(member_client.get(path))

    with record_statements() as statements:
        member_client.get(path, headers=condition)

    assert len(statements) == 1
