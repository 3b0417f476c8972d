from uuid import uuid4

import pytest

from tests.access.rows import build_valid_body, create_rows
from tests.access.url_map import ROUTES
from tests.factories import HouseholdFactory, ItemFactory, ShoppingEntryFactory
from tests.helpers import get_error

PRIVATE_NAME = "Private"
ID_CASES = [(route, name) for route in ROUTES for name in route.find_id_names()]
# "id" is the client-generated id of a new row; every other name refers to an existing row.
REFERENCE_CASES = [(route, name) for route, name in ID_CASES if name != "id"]
CREATE_ROUTES = [route for route, name in ID_CASES if name == "id"]
READ_ROUTES = [route for route in ROUTES if route.method == "GET" and not route.is_public]


def send_request(client, route, ids):
    return client.open(route.build_path(ids), method=route.method, json=build_valid_body(ids))


@pytest.fixture
def own_ids(household):
    return create_rows(household, "Own")


@pytest.fixture
def foreign_ids(app):
    return create_rows(HouseholdFactory(name=PRIVATE_NAME), PRIVATE_NAME)


@pytest.mark.parametrize("route", [route for route in ROUTES if route.find_id_names()], ids=str)
def test_own_ids_are_accepted(owner_client, own_ids, route):
    assert send_request(owner_client, route, own_ids).status_code in (200, 201, 204)


@pytest.mark.parametrize(("route", "name"), REFERENCE_CASES, ids=str)
def test_foreign_id_is_answered_like_a_missing_one(owner_client, own_ids, foreign_ids, route, name):
    _, expected_code = get_error(send_request(owner_client, route, own_ids | {name: uuid4()}))

    response = send_request(owner_client, route, own_ids | {name: foreign_ids[name]})

    assert get_error(response) == (404, expected_code)


@pytest.mark.parametrize("route", CREATE_ROUTES, ids=str)
def test_new_row_cannot_take_a_foreign_id(owner_client, own_ids, route):
    ItemFactory(id=own_ids["id"])
    ShoppingEntryFactory(id=own_ids["id"])

    assert get_error(send_request(owner_client, route, own_ids)) == (409, "id_taken")


@pytest.mark.parametrize("route", READ_ROUTES, ids=str)
def test_read_returns_nothing_of_another_household(owner_client, foreign_ids, route):
    assert PRIVATE_NAME not in send_request(owner_client, route, foreign_ids).text
