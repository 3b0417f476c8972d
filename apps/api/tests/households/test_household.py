import re

import pytest

from crisper.modules.households.models import Household
from crisper.modules.households.service import generate_invite_code
from tests.factories import load_rows
from tests.helpers import get_error, get_invalid_fields


def test_creator_is_the_owner(invitee_client):
    household = invitee_client.post("/household", json={"name": "Flat 3"}).json

    assert household["owner_id"] == invitee_client.get("/profile").json["id"]


def test_new_household_has_the_ten_seeded_categories(invitee_client):
    invitee_client.post("/household", json={"name": "Flat 3"})

    categories = invitee_client.get("/categories").json
    assert ", ".join(
        "{name} {reminder_days}/{default_shelf_days}".format(**row) for row in categories
    ) == (
        "Dairy 3/7, Meat 2/3, Fish 3/2, Produce 2/5, Bakery 1/4, Frozen 7/90, Canned 14/365, "
        "Dry goods 14/180, Drinks 5/30, Other 3/7"
    )


def test_new_household_uses_the_given_currency(invitee_client):
    response = invitee_client.post("/household", json={"name": "Flat 3", "currency": "NZD"})

    assert response.json["currency"] == "NZD"


@pytest.mark.parametrize("fields", [{"name": " "}, {"name": "x" * 41}, {"currency": "pounds"}])
def test_invalid_household_is_refused(invitee_client, fields):
    response = invitee_client.post("/household", json={"name": "Flat 3", **fields})

    assert get_invalid_fields(response) == list(fields)


def test_member_cannot_create_a_second_household(member_client):
    response = member_client.post("/household", json={"name": "Flat 4"})

    assert get_error(response) == (409, "already_in_household")


def test_refused_household_is_not_stored(member_client):
    member_client.post("/household", json={"name": "Flat 4"})

    assert load_rows(Household, name="Flat 4") == []


def test_missing_household_is_not_found(invitee_client):
    assert get_error(invitee_client.get("/household")) == (404, "household_required")


@pytest.mark.parametrize(
    "path", ["/items", "/items/export.csv", "/insights", "/lookup/barcode/95012346"]
)
def test_route_needs_a_household(invitee_client, path):
    assert get_error(invitee_client.get(path)) == (403, "household_required")


def test_members_are_listed_in_joining_order(owner_client, member):
    owner_client.patch("/profile", json={"display_name": "Zoe"})

    members = owner_client.get("/household").json["members"]

    assert [user["display_name"] for user in members] == ["Zoe", "Sam"]


@pytest.mark.parametrize("changes", [{"name": "The Loft"}, {"currency": "EUR"}])
def test_owner_updates_one_field(owner_client, changes):
    household = owner_client.get("/household").json

    owner_client.patch("/household", json=changes)

    assert owner_client.get("/household").json == household | changes


def test_invite_codes_have_no_confusable_characters():
    assert all(re.fullmatch("[2-9A-HJ-NP-Z]{8}", generate_invite_code()) for _ in range(200))


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/household"),
        ("POST", "/household/regenerate-code"),
        ("POST", "/household/transfer-ownership"),
        ("DELETE", "/household/members/{id}"),
        ("POST", "/categories"),
        ("PATCH", "/categories/{id}"),
        ("DELETE", "/categories/{id}"),
    ],
)
def test_owner_route_refuses_a_member(member, member_client, method, path):
    payload = {"name": "Renamed", "member_id": member.id}

    response = member_client.open(path.format(id=member.id), method=method, json=payload)

    assert get_error(response) == (403, "owner_required")
