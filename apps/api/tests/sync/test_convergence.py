"""Three phones make seeded random edits through disconnections, lost responses and restarts."""

from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

import pytest

from tests.factories import UserFactory
from tests.helpers import build_item_payload, create_entry
from tests.sync.simulation import QueuedWrite, SimulatedPhone

STEP_COUNT = 120
INITIAL_FIELDS = {"name": "Rice", "note": None, "quantity": 1000}
START_TIME = datetime(2026, 1, 1, tzinfo=UTC)
NETWORK_ACTIONS = (
    SimulatedPhone.connect_socket,
    SimulatedPhone.disconnect_socket,
    SimulatedPhone.send_next_write,
    SimulatedPhone.lose_response,
    SimulatedPhone.restart_app,
    SimulatedPhone.flush_queue,
)


def generate_write(random, phone, household, step):
    updated_at = (START_TIME + timedelta(seconds=step)).isoformat()
    item_ids = sorted(phone.get_items())
    (kind,) = random.choices(["create", "edit", "use", "delete"], weights=[3, 8, 6, 1])
    if kind == "create" or not item_ids:
        item_id = str(UUID(int=random.getrandbits(128)))
        body = build_item_payload(household, id=item_id, updated_at=updated_at, **INITIAL_FIELDS)
        return QueuedWrite(item_id, "POST", "/items", body)
    item_id = random.choice(item_ids)
    if kind == "edit":
        body = {random.choice(["name", "note"]): f"Step {step}", "updated_at": updated_at}
        return QueuedWrite(item_id, "PATCH", f"/items/{item_id}", body)
    if kind == "use":
        body = {
            "id": uuid4(),
            "quantity": 1,
            "changes": {"status": "used"},
            "updated_at": updated_at,
        }
        return QueuedWrite(item_id, "POST", f"/items/{item_id}/split", body)
    return QueuedWrite(item_id, "DELETE", f"/items/{item_id}")


def calculate_expected_items(writes):
    """Apply each of writes exactly once, in the order in which the users made them."""
    deleted_ids = {write.item_id for write in writes if write.method == "DELETE"}
    remaining_writes = [write for write in writes if write.item_id not in deleted_ids]
    items = {}
    for write in sorted(remaining_writes, key=lambda write: write.body["updated_at"]):
        item = items.setdefault(write.item_id, {})
        if write.path.endswith("/split"):
            item["quantity"] -= write.body["quantity"]
        else:
            item.update(select_compared_fields(write.body))
    return items


def select_compared_fields(row):
    return {field: value for field, value in row.items() if field in INITIAL_FIELDS}


@pytest.fixture(params=[1, 2, 3], ids="seed={}".format)
def synchronized_phones(request, household, owner_client, create_client, open_socket):
    random = Random(request.param)
    users = UserFactory.create_batch(3, household_id=household.id)
    phones = [SimulatedPhone(create_client(user), open_socket) for user in users]
    for step in range(STEP_COUNT):
        phone = random.choice(phones)
        phone.queue.append(generate_write(random, phone, household, step))
        random.choice(NETWORK_ACTIONS)(phone)
    for phone in phones:
        phone.flush_queue()
    # Events arrive in commit order, so this write's event is the last one.
    create_entry(owner_client)
    for phone in phones:
        phone.apply_events_until("shopping.changed")
    return phones


def test_every_phone_converges_on_the_servers_rows(synchronized_phones, owner_client):
    server_items = {item["id"]: item for item in owner_client.get("/items").json}

    assert [phone.get_items() for phone in synchronized_phones] == [server_items] * 3


def test_every_acknowledged_write_is_applied_exactly_once(synchronized_phones, owner_client):
    writes = [write for phone in synchronized_phones for write in phone.acknowledged_writes]

    items = {item["id"]: select_compared_fields(item) for item in owner_client.get("/items").json}

    assert len(writes) > STEP_COUNT / 2
    assert items == calculate_expected_items(writes)
