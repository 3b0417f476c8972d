from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, select

from crisper.database import Base
from tests.factories import PASSWORD, ItemFactory, Session, UserFactory
from tests.helpers import build_item_payload, create_entry, log_in, split_item

OWNERSHIP_COLUMNS = [
    column
    for table in Base.metadata.sorted_tables
    for column in table.columns
    if column.name in ("user_id", "household_id") and table.name != "users"
]


def dump_rows():
    with Session() as session:
        return [
            f"{table.name} {row}"
            for table in Base.metadata.sorted_tables
            for row in session.scalars(select(cast(table.table_valued(), Text)))
        ]


def test_no_table_keeps_anything_of_a_sole_member(
    owner, owner_client, household, request_link_token
):
    payload = build_item_payload(household, name="Private item", quantity=2)
    owner_client.post("/items", json=payload, headers={"Idempotency-Key": "create"})
    split_item(owner_client, payload["id"], 1, status="used")
    create_entry(owner_client, name="Private entry")
    owner_client.post("/categories", json={"name": "Private category"})
    log_in(owner_client, owner.email, "wrong password")
    request_link_token(owner.email)

    owner_client.delete("/account")

    identifiers = [str(owner.id), owner.email, str(household.id), household.name, "Private"]
    assert [row for row in dump_rows() if any(value in row for value in identifiers)] == []


@pytest.mark.parametrize("column", OWNERSHIP_COLUMNS, ids=str)
def test_every_owned_row_is_deleted_with_its_owner(column):
    assert "CASCADE" in {foreign_key.ondelete for foreign_key in column.foreign_keys}


def test_deletion_revokes_the_token(owner_client):
    owner_client.delete("/account")

    assert owner_client.get("/profile").status_code == 401


def test_deleted_account_cannot_sign_in(anonymous_client, owner, owner_client):
    owner_client.delete("/account")

    assert log_in(anonymous_client, owner.email, PASSWORD).status_code == 401


def test_account_without_a_household_can_be_deleted(invitee_client):
    assert invitee_client.delete("/account").status_code == 204


def test_longest_standing_member_succeeds_the_owner(household, owner_client, member, member_client):
    earlier_member = UserFactory(
        household_id=household.id, joined_at=member.joined_at - timedelta(days=1)
    )

    owner_client.delete("/account")

    assert member_client.get("/household").json["owner_id"] == str(earlier_member.id)


def test_items_stay_without_their_deleted_author(household, owner, owner_client, member_client):
    ItemFactory(household_id=household.id, added_by=owner.id)

    owner_client.delete("/account")

    assert [item["added_by"] for item in member_client.get("/items").json] == [None]


def test_history_stays_without_the_deleted_member(household, member, member_client, owner_client):
    ItemFactory(household_id=household.id, status="used", closed_by=member.id)

    member_client.delete("/account")

    assert [item["closed_by"] for item in owner_client.get("/items/history").json] == [None]
