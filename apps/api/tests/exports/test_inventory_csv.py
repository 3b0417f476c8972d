import codecs
import csv
import io
from datetime import UTC, date, datetime

import pytest

from crisper.modules.items.models import ItemStatus, Unit
from tests.factories import ItemFactory


@pytest.fixture
def export_rows(member_client):
    def parse_export():
        text = member_client.get("/items/export.csv").data.decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(text)))

    return parse_export


def test_row_describes_the_item(export_rows, household):
    ItemFactory(
        household_id=household.id,
        name="Crème fraîche",
        brand="Süß",
        quantity=150,
        unit=Unit.MILLILITRES,
        expiry_date=date(2027, 7, 12),
        opened=True,
        price=3,
        fraction=0.5,
        note='For the "big" pie,\non Sunday',
        created_at=datetime(2026, 7, 1, 23, 30, tzinfo=UTC),
    )

    assert export_rows() == [
        {
            "Name": "Crème fraîche",
            "Brand": "Süß",
            "Category": "Dairy",
            "Location": "Fridge",
            "Quantity": "150",
            "Unit": "ml",
            "Expiry date": "2027-07-12",
            "Opened": "Yes",
            "Price": "1.50",
            "Note": 'For the "big" pie,\non Sunday',
            "Added on": "2026-07-02",
        }
    ]


def test_file_starts_with_a_byte_order_mark(member_client):
    assert member_client.get("/items/export.csv").data.startswith(codecs.BOM_UTF8 + b"Name,")


def test_response_is_a_csv_download(member_client):
    headers = member_client.get("/items/export.csv").headers

    assert headers["Content-Type"] == "text/csv; charset=utf-8"
    assert headers["Content-Disposition"] == "attachment; filename=crisper-inventory.csv"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("Milk;=1+1", "Milk;'=1+1"),
        ("Semi-skimmed", "Semi-skimmed"),
    ],
)
def test_formula_stays_text(export_rows, owner_client, household, text, expected):
    category_id = owner_client.post("/categories", json={"name": text}).json["id"]
    ItemFactory(
        household_id=household.id, name=text, brand=text, note=text, category_id=category_id
    )

    (row,) = export_rows()

    assert {row["Name"], row["Brand"], row["Note"], row["Category"]} == {expected}


def test_rows_are_ordered_by_expiry(export_rows, household):
    ItemFactory(household_id=household.id, name="Undated")
    ItemFactory(household_id=household.id, name="Later", expiry_date=date(2027, 2, 1))
    ItemFactory(household_id=household.id, name="Sooner", expiry_date=date(2027, 1, 1))

    assert [row["Name"] for row in export_rows()] == ["Sooner", "Later", "Undated"]


def test_closed_item_is_omitted(export_rows, household):
    ItemFactory(household_id=household.id, status=ItemStatus.USED)

    assert export_rows() == []


def test_item_of_another_household_is_omitted(export_rows):
    ItemFactory()

    assert export_rows() == []
