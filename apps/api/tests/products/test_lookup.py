from datetime import UTC, datetime

import pytest

from crisper.modules.categories.models import SeedKey
from crisper.modules.items.models import ItemStatus
from tests.factories import (
    HouseholdFactory,
    ItemFactory,
    ProductFactory,
    get_category_id,
    get_current_time,
)
from tests.helpers import get_error, get_invalid_fields

BARCODE = ProductFactory.barcode


@pytest.fixture
def look_up_barcode(member_client):
    return lambda code=BARCODE: member_client.get(f"/lookup/barcode/{code}")


def test_catalogue_product_has_the_category_of_the_callers_household(look_up_barcode, household):
    HouseholdFactory()
    ProductFactory(brand="Acme", image_url="https://example.com/1.jpg", seed_key=SeedKey.CANNED)

    assert look_up_barcode().json == {
        "name": "Chopped Tomatoes",
        "brand": "Acme",
        "image_url": "https://example.com/1.jpg",
        "category_id": str(get_category_id(household.id, SeedKey.CANNED)),
        "source": "catalogue",
    }


def test_product_without_a_seed_key_has_no_category(look_up_barcode):
    ProductFactory()

    assert look_up_barcode().json["category_id"] is None


def test_deleted_category_is_not_suggested(look_up_barcode, owner_client, household):
    ProductFactory(seed_key=SeedKey.CANNED)
    owner_client.delete(f"/categories/{get_category_id(household.id, SeedKey.CANNED)}")

    assert look_up_barcode().json["category_id"] is None


@pytest.mark.parametrize(
    ("stored_code", "scanned_code"),
    [
        (BARCODE, "036000291452"),
        (BARCODE, "00036000291452"),
        ("95012346", "00000095012346"),
        ("03523322", "00035200002332"),
        ("0035200002332", "03523322"),
    ],
)
def test_catalogue_matches_any_form_of_a_code(look_up_barcode, stored_code, scanned_code):
    ProductFactory(barcode=stored_code)

    assert look_up_barcode(scanned_code).json["name"] == "Chopped Tomatoes"


@pytest.mark.parametrize(
    ("gtin", "expected_name"), [("00012345000065", "UPC-E"), ("00000001234565", "EAN-8")]
)
def test_upc_e_differs_from_the_ean_8_with_its_digits(look_up_barcode, gtin, expected_name):
    ProductFactory(barcode="01234565", name="EAN-8")
    ProductFactory(barcode="0012345000065", name="UPC-E")

    assert look_up_barcode(gtin).json["name"] == expected_name


def test_upc_e_does_not_match_the_households_ean_8(look_up_barcode, household):
    ItemFactory(household_id=household.id, barcode="00000001234565")

    assert look_up_barcode("00012345000065").status_code == 404


@pytest.mark.parametrize("status", ItemStatus)
def test_household_item_takes_precedence(look_up_barcode, household, status):
    ProductFactory(brand="Acme")
    item = ItemFactory(household_id=household.id, barcode=f"0{BARCODE}", name="Toms", status=status)

    assert look_up_barcode().json == {
        "name": "Toms",
        "brand": None,
        "image_url": None,
        "category_id": str(item.category_id),
        "source": "household",
    }


def test_newest_household_item_is_returned(look_up_barcode, household):
    for year in (2024, 2026, 2025):
        created_at = datetime(year, 1, 1, tzinfo=UTC)
        ItemFactory(
            household_id=household.id, barcode=BARCODE, name=str(year), created_at=created_at
        )

    assert look_up_barcode().json["name"] == "2026"


@pytest.mark.parametrize("code", [BARCODE, "02112345004501"])
def test_item_of_another_household_is_not_found(look_up_barcode, code):
    ItemFactory(barcode=code)

    response = look_up_barcode(code)

    assert get_error(response) == (404, "product_not_found")


@pytest.mark.parametrize(
    ("saved_code", "scanned_code"),
    [("02112345004501", "2112345007250"), ("212345004508", "00212345107251")],
)
def test_in_store_code_matches_by_item_number(look_up_barcode, household, saved_code, scanned_code):
    ItemFactory(household_id=household.id, barcode=saved_code, name="Mince")

    assert look_up_barcode(scanned_code).json["name"] == "Mince"


def test_in_store_code_with_another_item_number_is_not_found(look_up_barcode, household):
    ItemFactory(household_id=household.id, barcode="02112345004501")

    assert look_up_barcode("2112346004500").status_code == 404


def test_in_store_code_never_matches_the_catalogue(look_up_barcode):
    ProductFactory(barcode="2112345007250")

    assert look_up_barcode("2112345007250").status_code == 404


@pytest.mark.parametrize("code", ["123", "1" * 41, "12ab5678", "1234%00", "1234%0A", "١٢٣٤"])
def test_malformed_code_is_refused(look_up_barcode, code):
    response = look_up_barcode(code)

    assert get_invalid_fields(response) == ["code"]


def test_lookups_are_rate_limited(look_up_barcode, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    status_codes = [look_up_barcode().status_code for _ in range(121)]

    assert status_codes == [404] * 120 + [429]
