import pytest

from crisper.modules.exports.schemas import AccountExportResponse
from crisper.modules.items.models import ItemStatus
from tests.factories import ItemFactory, ShoppingEntryFactory


def test_export_has_the_callers_profile(member_client):
    export = member_client.get("/account/export").json

    assert export["profile"] == member_client.get("/profile").json


def test_export_has_the_household(member_client):
    export = AccountExportResponse.model_validate(member_client.get("/account/export").json)

    assert export.household.name == "Flat 3"


def test_export_has_items_of_every_status(member_client, household):
    for status in ItemStatus:
        ItemFactory(household_id=household.id, status=status)

    export = member_client.get("/account/export").json

    assert {item["status"] for item in export["items"]} == set(ItemStatus)


@pytest.mark.parametrize(
    ("field", "path"), [("categories", "/categories"), ("shopping_entries", "/shopping-entries")]
)
def test_export_has_the_households_list(member_client, household, field, path):
    ShoppingEntryFactory(household_id=household.id, name='Crème "fraîche"')

    export = member_client.get("/account/export").json

    assert export[field] == member_client.get(path).json


def test_export_omits_other_households(member_client):
    ItemFactory()
    ShoppingEntryFactory()

    export = member_client.get("/account/export").json

    assert (export["items"], export["shopping_entries"], len(export["categories"])) == ([], [], 10)


def test_export_omits_secrets(member_client, member, owner, household):
    text = member_client.get("/account/export").text

    for secret in (member.password_hash, owner.email, household.invite_code):
        assert secret not in text


def test_user_without_a_household_can_export(invitee_client):
    ItemFactory()

    export = AccountExportResponse.model_validate(invitee_client.get("/account/export").json)

    assert (export.household, export.categories, export.items) == (None, [], [])
