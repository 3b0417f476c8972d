import pytest

from tests.factories import ItemFactory, get_category_id
from tests.helpers import get_error, get_invalid_fields, patch_item


def test_null_clears_an_optional_field(member_client, household):
    item = ItemFactory(household_id=household.id, note="Door shelf")

    assert patch_item(member_client, item.id, note=None).json["note"] is None


@pytest.mark.parametrize("field", ["name", "quantity", "category_id", "status", "updated_at"])
def test_null_is_refused_for_a_required_field(member_client, item, field):
    assert get_invalid_fields(patch_item(member_client, item.id, **{field: None})) == [field]


@pytest.mark.parametrize("status", ["used", "discarded"])
def test_closed_item_leaves_the_list(member_client, item, status):
    patch_item(member_client, item.id, status=status)

    assert member_client.get("/items").json == []


def test_closing_records_the_member(member, member_client, item):
    assert patch_item(member_client, item.id, status="used").json["closed_by"] == str(member.id)


def test_item_closed_offline_keeps_the_time_of_the_action(member_client, item):
    response = patch_item(
        member_client, item.id, status="used", updated_at="2026-03-01T19:30:00+01:00"
    )

    assert response.json["closed_at"] == "2026-03-01T18:30:00+00:00"


def test_undo_restores_every_field(member_client, owner_client, household, item):
    (original,) = member_client.get("/items").json
    changes = {
        "status": "used",
        "location": "freezer",
        "expiry_date": "2027-04-01",
        "category_id": get_category_id(household.id, "frozen"),
    }
    patch_item(member_client, item.id, **changes)

    patch_item(member_client, item.id, **{field: original[field] for field in changes})

    (restored,) = owner_client.get("/items").json
    assert restored == original | {"revision": 2, "updated_at": restored["updated_at"]}


def test_deleted_item_leaves_the_list(member_client, item):
    member_client.delete(f"/items/{item.id}")

    assert member_client.get("/items").json == []


def test_edit_of_a_deleted_item_is_not_found(member_client, owner_client, item):
    owner_client.delete(f"/items/{item.id}")

    response = patch_item(member_client, item.id, name="Duck eggs")

    assert get_error(response) == (404, "item_not_found")
