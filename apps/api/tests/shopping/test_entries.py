import pytest

from tests.factories import ShoppingEntryFactory, save_rows
from tests.helpers import (
    build_timestamp,
    create_entry,
    get_error,
    get_invalid_fields,
    get_names,
)


@pytest.fixture
def entry_path(household):
    return f"/shopping-entries/{ShoppingEntryFactory(household_id=household.id).id}"


def test_entry_is_shared_with_the_household(member_client, owner_client):
    entry = create_entry(member_client, quantity="2 kg").json

    assert owner_client.get("/shopping-entries").json == [entry]


def test_entries_are_listed_in_creation_order(member_client):
    create_entry(member_client, name="Tea")
    create_entry(member_client, name="Bread")

    assert get_names(member_client.get("/shopping-entries")) == ["Tea", "Bread"]


def test_existing_id_returns_the_stored_entry(member_client):
    entry = create_entry(member_client).json

    assert create_entry(member_client, id=entry["id"], name="Replayed").json == entry


def test_cleared_entry_can_be_recreated_as_bought(member_client):
    entry_id = create_entry(member_client).json["id"]
    member_client.delete(f"/shopping-entries/{entry_id}")

    assert create_entry(member_client, id=entry_id, bought=True).json["bought"]


@pytest.mark.parametrize("fields", [{"name": ""}, {"name": "x" * 61}, {"quantity": "x" * 21}])
def test_invalid_entry_is_refused(member_client, fields):
    assert get_invalid_fields(create_entry(member_client, **fields)) == list(fields)


def test_older_edit_loses_only_its_conflicting_field(member_client, owner_client, entry_path):
    owner_client.patch(entry_path, json={"bought": True, "updated_at": build_timestamp()})
    older_edit = {"bought": False, "quantity": "2", "updated_at": build_timestamp(minutes=-5)}

    entry = member_client.patch(entry_path, json=older_edit).json

    assert (entry["bought"], entry["quantity"]) == (True, "2")


def test_offline_edit_of_a_cleared_entry_is_not_found(member_client, owner_client, entry_path):
    owner_client.delete(entry_path)

    response = member_client.patch(
        entry_path, json={"name": "Oats", "updated_at": build_timestamp()}
    )

    assert get_error(response) == (404, "shopping_entry_not_found")


def test_entry_1000_is_accepted(member_client, household):
    save_rows(ShoppingEntryFactory.build_batch(999, household_id=household.id))

    assert create_entry(member_client).status_code == 201


def test_entry_1001_is_refused(member_client, household):
    save_rows(ShoppingEntryFactory.build_batch(1000, household_id=household.id))

    assert get_error(create_entry(member_client)) == (409, "shopping_limit_reached")
