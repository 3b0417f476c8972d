from datetime import datetime, timedelta

import pytest

from tests.helpers import build_item_payload, build_timestamp, patch_item


def test_edits_of_different_fields_both_survive(member_client, owner_client, item):
    patch_item(owner_client, item.id, quantity=3)

    row = patch_item(
        member_client, item.id, note="Boiled", updated_at=build_timestamp(hours=-1)
    ).json

    assert (row["note"], row["quantity"]) == ("Boiled", 3)


@pytest.mark.parametrize("field", ["name", "updated_at"])
def test_older_edit_of_the_same_field_changes_nothing(member_client, owner_client, item, field):
    expected = patch_item(owner_client, item.id, name="Newer").json

    row = patch_item(
        member_client, item.id, name="Older", updated_at=build_timestamp(hours=-1)
    ).json

    assert row[field] == expected[field]


def test_slow_clock_wins_by_dating_its_edit_after_the_row(member_client, owner_client, item):
    seen_row = patch_item(owner_client, item.id, name="First").json
    updated_at = datetime.fromisoformat(seen_row["updated_at"]) + timedelta(milliseconds=1)

    row = patch_item(member_client, item.id, name="Second", updated_at=updated_at.isoformat()).json

    assert row["name"] == "Second"


@pytest.mark.parametrize("future_timestamp", ["2190-01-01T00:00:00Z", "9999-12-31T23:59:59-14:00"])
def test_fast_clock_does_not_block_later_edits(member_client, owner_client, item, future_timestamp):
    patch_item(owner_client, item.id, name="First", note="Kept", updated_at=future_timestamp)

    row = patch_item(member_client, item.id, name="Second").json

    assert (row["name"], row["note"]) == ("Second", "Kept")


def test_offline_edit_applies_to_an_item_created_offline(member_client, household):
    payload = build_item_payload(household, updated_at=build_timestamp(days=-14))
    member_client.post("/items", json=payload)

    response = patch_item(
        member_client, payload["id"], name="Oat milk", updated_at=build_timestamp(days=-13)
    )

    assert response.json["name"] == "Oat milk"
