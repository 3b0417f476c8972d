import pytest

from dev.live_server import WORKER_COUNT
from tests.factories import HouseholdFactory, ItemFactory, ShoppingEntryFactory, UserFactory
from tests.helpers import (
    build_authorization,
    build_item_payload,
    create_entry,
    join_household,
    merge_item,
    patch_item,
    split_item,
)


@pytest.fixture
def member_socket(open_socket, member_client):
    return open_socket(member_client.token)


def test_write_reaches_the_sockets_of_every_worker(
    live_server, open_socket, member_client, household
):
    sockets = []
    for worker_index in range(WORKER_COUNT):
        with live_server.route_to_worker(worker_index):
            sockets.append(open_socket(member_client.token))
    request = {
        "json": build_item_payload(household),
        "headers": build_authorization(member_client.token),
    }

    item = live_server.send_request("POST", "/items", **request).json()

    expected = [{"type": "item.changed", "item": item}] * WORKER_COUNT
    assert [socket.receive_event() for socket in sockets] == expected


def test_closing_sends_item_closed(member_socket, owner_client, item):
    row = patch_item(owner_client, item.id, status="used").json

    assert member_socket.receive_event() == {"type": "item.closed", "item": row}


def test_deleting_sends_item_deleted(member_socket, owner_client, item):
    owner_client.delete(f"/items/{item.id}")

    assert member_socket.receive_event() == {
        "type": "item.deleted",
        "id": str(item.id),
        "revision": 1,
    }


def test_largest_batch_sends_every_item(member_socket, owner_client, household, item):
    payloads = [build_item_payload(household, category_id=item.category_id) for _ in range(200)]

    owner_client.post("/items/batch", json={"items": payloads})

    received_ids = {member_socket.receive_event()["item"]["id"] for _ in payloads}
    assert received_ids == {payload["id"] for payload in payloads}


def test_split_sends_both_rows(member_socket, owner_client, item):
    rows = split_item(owner_client, item.id, 2, status="used").json

    assert [member_socket.receive_event()["item"] for _ in rows] == rows


def test_merge_announces_the_deleted_part(member_socket, owner_client, household, item):
    part = ItemFactory(household_id=household.id)

    merge_item(owner_client, item.id, part.id)

    assert [member_socket.receive_event()["type"] for _ in range(2)] == [
        "item.changed",
        "item.deleted",
    ]


def test_deleting_a_category_sends_its_moved_items(member_socket, owner_client, item):
    owner_client.delete(f"/categories/{item.category_id}")

    events = [member_socket.receive_event() for _ in range(2)]
    assert {"type": "item.changed", "item": owner_client.get("/items").json[0]} in events


def test_new_entry_sends_shopping_changed(member_socket, owner_client):
    entry = create_entry(owner_client).json

    expected = {"type": "shopping.changed", "id": entry["id"], "revision": 1, "entry": entry}
    assert member_socket.receive_event() == expected


def test_deleted_entry_is_sent_as_null(member_socket, owner_client, household):
    entry_id = str(ShoppingEntryFactory(household_id=household.id).id)

    owner_client.delete(f"/shopping-entries/{entry_id}")

    expected = {"type": "shopping.changed", "id": entry_id, "revision": 1, "entry": None}
    assert member_socket.receive_event() == expected


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/household"),
        ("POST", "/household/regenerate-code"),
        ("POST", "/household/transfer-ownership"),
        ("POST", "/categories"),
        ("PATCH", "/categories/{item.category_id}"),
        ("PATCH", "/profile"),
        ("DELETE", "/account"),
    ],
)
def test_route_sends_household_changed(member_socket, member, owner_client, item, method, path):
    payload = {"name": "Renamed", "display_name": "Renamed", "member_id": member.id}

    owner_client.open(path.format(item=item), method=method, json=payload)

    assert member_socket.receive_event() == {"type": "household.changed"}


def test_joining_sends_household_changed(member_socket, invitee_client, household):
    join_household(invitee_client, household.invite_code)

    assert member_socket.receive_event() == {"type": "household.changed"}


def test_socket_gets_no_event_of_another_household(member_socket, owner_client, create_client):
    outsider_client = create_client(UserFactory(household_id=HouseholdFactory().id))
    create_entry(outsider_client, name="Theirs")

    create_entry(owner_client, name="Ours")

    assert member_socket.receive_event()["entry"]["name"] == "Ours"
