from uuid import uuid4

import pytest

from tests.factories import ItemFactory
from tests.helpers import build_timestamp, get_invalid_fields, merge_item, patch_item, split_item


def get_quantities(response):
    return sorted(item["quantity"] for item in response.json)


@pytest.fixture
def split_payload():
    changes = {"status": "used"}
    return {
        "id": uuid4(),
        "quantity": 2,
        "changes": changes,
        "updated_at": build_timestamp(hours=-1),
    }


def test_split_applies_changes_to_the_part_only(member_client, item):
    rows = split_item(member_client, item.id, 2, location="freezer").json

    assert [(row["quantity"], row["location"]) for row in rows] == [(4, "fridge"), (2, "freezer")]


def test_parts_share_the_price_by_fraction(member_client, household):
    item = ItemFactory(household_id=household.id, quantity=4, price=3)

    rows = split_item(member_client, item.id, 1, status="used").json

    assert [(row["price"], row["fraction"]) for row in rows] == [(3, 0.75), (3, 0.25)]


def test_offline_use_by_two_members_adds_up(member_client, owner_client, item, split_payload):
    split_item(owner_client, item.id, 2, status="used")

    member_client.post(f"/items/{item.id}/split", json=split_payload)

    assert get_quantities(member_client.get("/items")) == [2]


def test_split_dated_before_the_item_still_applies(member_client, item, split_payload):
    payload = split_payload | {"updated_at": "2001-01-01T00:00:00Z"}

    member_client.post(f"/items/{item.id}/split", json=payload)

    assert get_quantities(member_client.get("/items")) == [4]


def test_decimal_parts_use_up_the_item_exactly(member_client, household):
    item = ItemFactory(household_id=household.id, quantity=1, unit="l")
    split_item(member_client, item.id, 0.7, status="used")

    split_item(member_client, item.id, 0.3, status="used")

    assert member_client.get("/items").json == []


@pytest.mark.parametrize("quantity", [6, 7])
def test_split_of_everything_changes_the_item_itself(member_client, item, quantity):
    (row,) = split_item(member_client, item.id, quantity, status="discarded").json

    assert (row["id"], row["quantity"], row["status"]) == (str(item.id), 6, "discarded")


def test_replayed_split_applies_once(member_client, item, split_payload):
    member_client.post(f"/items/{item.id}/split", json=split_payload)

    member_client.post(f"/items/{item.id}/split", json=split_payload)

    assert get_quantities(member_client.get("/items")) == [4]


def test_split_does_not_reopen_a_closed_item(member_client, owner_client, item):
    patch_item(owner_client, item.id, status="used")

    rows = split_item(member_client, item.id, 2, location="freezer").json

    assert [row["status"] for row in rows] == ["used", "used"]


@pytest.mark.parametrize("part_quantity", [3, 100])
def test_new_quantity_of_the_part_does_not_affect_the_remainder(
    member_client, item, split_payload, part_quantity
):
    payload = split_payload | {"changes": {"quantity": part_quantity}}

    rows = member_client.post(f"/items/{item.id}/split", json=payload).json

    assert [row["quantity"] for row in rows] == [4, part_quantity]


def test_part_needs_its_own_id(member_client, item, split_payload):
    response = member_client.post(f"/items/{item.id}/split", json=split_payload | {"id": item.id})

    assert get_invalid_fields(response) == ["id"]


def test_merge_restores_the_whole_purchase(member_client, item):
    _, part = split_item(member_client, item.id, 2, status="used").json

    (row,) = merge_item(member_client, item.id, part["id"]).json

    assert (row["quantity"], row["fraction"]) == (6, 1)


def test_merge_removes_the_part_from_the_history(member_client, item):
    _, part = split_item(member_client, item.id, 2, status="used").json

    merge_item(member_client, item.id, part["id"])

    assert member_client.get("/items/history").json == []


def test_merge_keeps_another_members_use(member_client, owner_client, item):
    _, part = split_item(member_client, item.id, 2, status="used").json
    split_item(owner_client, item.id, 1, status="used")

    assert get_quantities(merge_item(member_client, item.id, part["id"])) == [5]


@pytest.mark.parametrize("changes", [{"status": "used"}, {"location": "freezer"}])
def test_merge_after_the_remainder_was_closed_restores_the_part(
    member_client, owner_client, item, changes
):
    _, part = split_item(member_client, item.id, 2, **changes).json
    patch_item(owner_client, item.id, status="discarded")

    merge_item(member_client, item.id, part["id"])

    rows = member_client.get("/items").json
    assert [(row["quantity"], row["location"]) for row in rows] == [(2, "fridge")]


def test_merge_leaves_a_closed_remainder_unchanged(member_client, owner_client, item):
    _, part = split_item(member_client, item.id, 2, status="used").json
    remainder = patch_item(owner_client, item.id, status="discarded").json

    merge_item(member_client, item.id, part["id"])

    assert member_client.get("/items/history").json == [remainder]


def test_merge_does_not_reopen_an_item_that_was_closed_before_the_split(member_client, item):
    patch_item(member_client, item.id, status="used")
    _, part = split_item(member_client, item.id, 2, status="discarded").json

    (row,) = merge_item(member_client, item.id, part["id"]).json

    assert (row["quantity"], row["status"]) == (6, "used")


def test_item_cannot_be_merged_into_itself(member_client, item):
    assert get_invalid_fields(merge_item(member_client, item.id, item.id)) == ["part_id"]


@pytest.mark.parametrize("part_fields", [{"unit": "kg"}, {"quantity": 9999}])
def test_incompatible_part_is_refused(member_client, household, item, part_fields):
    part = ItemFactory(household_id=household.id, **part_fields)

    assert get_invalid_fields(merge_item(member_client, item.id, part.id)) == ["part_id"]
