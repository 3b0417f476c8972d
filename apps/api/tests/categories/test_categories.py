import pytest

from tests.factories import ItemFactory, get_category_id
from tests.helpers import build_item_payload, get_error, get_invalid_fields, get_names, patch_item


@pytest.fixture
def dairy_path(household):
    return f"/categories/{get_category_id(household.id, 'dairy')}"


@pytest.fixture
def other_id(household):
    return str(get_category_id(household.id, "other"))


def test_new_category_is_listed_last(owner_client, member_client):
    owner_client.post("/categories", json={"name": "Leftovers"})

    assert get_names(member_client.get("/categories"))[-1] == "Leftovers"


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Milk products"},
        {"name": "DAIRY"},
        {"reminder_days": 0},
        {"reminder_days": 30},
        {"default_shelf_days": 10},
    ],
)
def test_update_changes_only_the_given_field(owner_client, dairy_path, changes):
    dairy = owner_client.get("/categories").json[0]

    owner_client.patch(dairy_path, json=changes)

    assert owner_client.get("/categories").json[0] == dairy | changes


@pytest.mark.parametrize(
    "changes",
    [{"name": ""}, {"reminder_days": -1}, {"reminder_days": 31}, {"default_shelf_days": 0}],
)
def test_invalid_change_is_refused(owner_client, dairy_path, changes):
    assert get_invalid_fields(owner_client.patch(dairy_path, json=changes)) == list(changes)


def test_new_name_must_be_unique_ignoring_case(owner_client):
    response = owner_client.post("/categories", json={"name": "dairy "})

    assert get_error(response) == (409, "category_name_taken")


def test_rename_to_a_used_name_is_refused(owner_client, dairy_path):
    response = owner_client.patch(dairy_path, json={"name": "Meat"})

    assert get_error(response) == (409, "category_name_taken")


def test_household_holds_at_most_50_categories(owner_client):
    responses = [
        owner_client.post("/categories", json={"name": f"C{index}"}) for index in range(41)
    ]

    refusals = [get_error(response) for response in responses if response.status_code != 201]
    assert refusals == [(409, "category_limit_reached")]


def test_deleted_category_leaves_the_list(owner_client, dairy_path):
    owner_client.delete(dairy_path)

    assert "Dairy" not in get_names(owner_client.get("/categories"))


def test_name_of_a_deleted_category_can_be_reused(owner_client, dairy_path):
    owner_client.delete(dairy_path)

    assert owner_client.post("/categories", json={"name": "Dairy"}).status_code == 201


@pytest.mark.parametrize(
    ("status", "list_path"), [("active", "/items"), ("used", "/items/history")]
)
def test_deletion_moves_items_to_other(
    owner_client, household, dairy_path, other_id, status, list_path
):
    ItemFactory(household_id=household.id, status=status)

    owner_client.delete(dairy_path)

    assert owner_client.get(list_path).json[0]["category_id"] == other_id


def test_create_in_a_deleted_category_goes_to_other(owner_client, household, dairy_path, other_id):
    owner_client.delete(dairy_path)

    response = owner_client.post("/items", json=build_item_payload(household))

    assert response.json["category_id"] == other_id


def test_move_to_a_deleted_category_goes_to_other(owner_client, household, item, other_id):
    meat_id = get_category_id(household.id, "meat")
    owner_client.delete(f"/categories/{meat_id}")

    assert patch_item(owner_client, item.id, category_id=meat_id).json["category_id"] == other_id


def test_other_cannot_be_deleted(owner_client, other_id):
    assert get_error(owner_client.delete(f"/categories/{other_id}")) == (409, "category_protected")
