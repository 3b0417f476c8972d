import pytest

from tests.factories import ItemFactory, get_category_id, save_rows
from tests.helpers import (
    build_item_payload,
    get_error,
    get_invalid_fields,
    get_names,
    patch_item,
    split_item,
)


@pytest.fixture
def create_item(member_client, household):
    return lambda **fields: member_client.post(
        "/items", json=build_item_payload(household, **fields)
    )


@pytest.fixture
def create_batch(member_client, household):
    def post_batch(*item_fields):
        category_id = get_category_id(household.id)
        items = [
            build_item_payload(household, category_id=category_id, **row) for row in item_fields
        ]
        return member_client.post("/items/batch", json={"items": items})

    return post_batch


def fill_inventory(household, item_count):
    category_id = get_category_id(household.id)
    save_rows(
        ItemFactory.build_batch(item_count, household_id=household.id, category_id=category_id)
    )


def test_minimal_item_gets_defaults(create_item, member):
    expected = {
        "quantity": 1,
        "unit": "pcs",
        "fraction": 1,
        "opened": False,
        "status": "active",
        "added_via": "manual",
        "added_by": str(member.id),
    }

    assert create_item().json.items() >= expected.items()


def test_every_field_is_stored(create_item):
    fields = {
        "name": "Crème fraîche 🥛",
        "brand": "Acme",
        "barcode": "05000112637922",
        "image_url": "https://example.com/cream.jpg",
        "receipt_image_url": "/media/0f8fad5b-d9cb-469f-a165-70867728950e",
        "location": "freezer",
        "quantity": 1.125,
        "unit": "l",
        "price": 1.45,
        "expiry_date": "2027-01-12",
        "opened": True,
        "note": 'Door shelf\n"left"',
        "added_via": "receipt",
    }

    assert create_item(**fields).json.items() >= fields.items()


@pytest.mark.parametrize(
    "updated_at", [None, "2026-01-10T10:00:00Z", "2026-01-10T10:00:00.120+13:00"]
)
def test_listed_row_equals_the_created_row(create_item, owner_client, updated_at):
    created_item = create_item(updated_at=updated_at, price=2.5, expiry_date="2027-01-12").json

    assert owner_client.get("/items").json == [created_item]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  Milk ", "Milk"),
        ("name", "x" * 60, "x" * 60),
        ("note", "  ", None),
        ("quantity", 0.1 + 0.2, 0.3),
        ("quantity", 0.001, 0.001),
        ("quantity", 9999, 9999),
        ("price", 1.1 + 2.2, 3.3),
        ("expiry_date", "2001-01-01", "2001-01-01"),
    ],
)
def test_value_is_normalized(create_item, field, value, expected):
    assert create_item(**{field: value}).json[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("name", " "),
        ("name", "x" * 61),
        ("name", "Mi\x00lk"),
        ("name", "Mi\ud800lk"),
        ("brand", "x" * 61),
        ("note", "x" * 501),
        ("barcode", "123"),
        ("image_url", "javascript:alert(1)"),
        ("image_url", "https://example.com/" + "x" * 500),
        ("receipt_image_url", "https://example.com/media/1"),
        ("location", "garage"),
        ("quantity", 0),
        ("quantity", 0.0004),
        ("quantity", 9999.5),
        ("quantity", float("nan")),
        ("quantity", float("inf")),
        ("price", -1),
        ("expiry_date", 0),
        ("expiry_date", "0"),
        ("expiry_date", "2027-02-30"),
        ("expiry_date", "9999-12-31"),
        ("updated_at", 0),
        ("updated_at", "2027-01-01T00:00:00"),
        ("updated_at", "0001-01-01T00:00:00+14:00"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_invalid_field_is_named(create_item, field, value):
    assert get_invalid_fields(create_item(**{field: value})) == [field]


def test_existing_id_returns_the_stored_item(create_item, item):
    assert create_item(id=item.id, name="Replayed").json["name"] == "Eggs"


def test_batch_returns_rows_in_request_order(create_batch, item):
    response = create_batch({"name": "Pears"}, {"id": item.id}, {"name": "Apples", "note": "Red"})

    assert get_names(response) == ["Pears", "Eggs", "Apples"]


def test_batch_names_its_invalid_item(create_batch):
    assert get_invalid_fields(create_batch({}, {"name": ""})) == ["items.1.name"]


@pytest.mark.parametrize(("item_count", "expected_status"), [(0, 422), (200, 201), (201, 422)])
def test_batch_holds_1_to_200_items(create_batch, item_count, expected_status):
    assert create_batch(*[{}] * item_count).status_code == expected_status


def test_item_2500_is_accepted(create_item, household):
    fill_inventory(household, 2499)

    assert create_item().status_code == 201


def test_item_2501_is_refused(create_item, household):
    fill_inventory(household, 2500)

    assert get_error(create_item()) == (409, "item_limit_reached")


def test_batch_past_the_limit_stores_nothing(create_batch, household, member_client):
    fill_inventory(household, 2499)

    create_batch({}, {})

    assert len(member_client.get("/items").json) == 2499


def test_restoring_past_the_limit_is_refused(member_client, household):
    used_item = ItemFactory(household_id=household.id, status="used")
    fill_inventory(household, 2500)

    response = patch_item(member_client, used_item.id, status="active")

    assert get_error(response) == (409, "item_limit_reached")


@pytest.mark.parametrize(("status", "expected_status"), [("used", 200), ("active", 409)])
def test_split_at_the_limit_must_close_its_part(
    member_client, household, item, status, expected_status
):
    fill_inventory(household, 2499)

    assert split_item(member_client, item.id, 2, status=status).status_code == expected_status
