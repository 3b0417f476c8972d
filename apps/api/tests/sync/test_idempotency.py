from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import HouseholdFactory, get_current_time
from tests.helpers import (
    build_item_payload,
    create_entry,
    get_error,
    get_names,
    join_household,
    merge_item,
    split_item,
)

KEY_HEADER = {"Idempotency-Key": str(uuid4())}


def describe_response(response):
    return response.status_code, response.text, response.headers["Household-Revision"]


def test_replayed_delete_repeats_its_response(member_client, item):
    expected = member_client.delete(f"/items/{item.id}", headers=KEY_HEADER)

    response = member_client.delete(f"/items/{item.id}", headers=KEY_HEADER)

    assert describe_response(response) == describe_response(expected) == (204, "", "1")


def test_replayed_merge_repeats_its_response(member_client, item):
    _, part = split_item(member_client, item.id, 2, status="used").json
    expected = merge_item(member_client, item.id, part["id"], headers=KEY_HEADER)

    response = merge_item(member_client, item.id, part["id"], headers=KEY_HEADER)

    assert describe_response(response) == describe_response(expected)


@pytest.mark.parametrize("delay_days", [0, 14])
def test_replayed_create_does_not_restore_a_deleted_item(
    member_client, owner_client, household, time_machine, delay_days
):
    payload = build_item_payload(household)
    member_client.post("/items", json=payload, headers=KEY_HEADER)
    owner_client.delete(f"/items/{payload['id']}")
    time_machine.move_to(get_current_time() + timedelta(days=delay_days))

    member_client.post("/items", json=payload, headers=KEY_HEADER)

    assert member_client.get("/items").json == []


def test_replay_keeps_the_household_revision(member_client):
    create_entry(member_client, KEY_HEADER)

    create_entry(member_client, KEY_HEADER)

    assert member_client.get("/items").headers["Household-Revision"] == "1"


def test_keys_of_different_users_are_independent(member_client, owner_client):
    create_entry(owner_client, KEY_HEADER, name="Tea")

    create_entry(member_client, KEY_HEADER, name="Bread")

    assert get_names(member_client.get("/shopping-entries")) == ["Tea", "Bread"]


def test_key_reused_on_another_route_skips_no_write(member_client, item):
    member_client.delete(f"/items/{item.id}", headers=KEY_HEADER)

    assert create_entry(member_client, KEY_HEADER).status_code == 201


def test_refusal_does_not_use_up_the_key(member_client, household):
    payload = build_item_payload(household)
    member_client.post("/items", json=payload | {"category_id": uuid4()}, headers=KEY_HEADER)

    assert member_client.post("/items", json=payload, headers=KEY_HEADER).status_code == 201


def test_removed_member_cannot_read_a_stored_response(member, member_client, owner_client):
    create_entry(member_client, KEY_HEADER)
    owner_client.delete(f"/household/members/{member.id}")

    assert get_error(create_entry(member_client, KEY_HEADER)) == (403, "household_required")


def test_write_for_the_current_household_is_accepted(member_client, household):
    assert create_entry(member_client, {"Household-Id": str(household.id)}).status_code == 201


def test_write_queued_for_a_previous_household_is_refused(member_client, household):
    member_client.post("/household/leave")
    join_household(member_client, HouseholdFactory().invite_code)

    response = create_entry(member_client, {"Household-Id": str(household.id)})

    assert get_error(response) == (403, "household_mismatch")


@pytest.mark.parametrize("headers", [{"Idempotency-Key": "x" * 101}, {"Household-Id": "1"}])
def test_invalid_header_is_refused(member_client, headers):
    assert get_error(create_entry(member_client, headers)) == (422, "validation_failed")
