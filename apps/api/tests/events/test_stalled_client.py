"""A client that stops reading from a real TCP connection, as a suspended phone does."""

import json
import socket

import psutil
import pytest
from websockets.sync.client import connect

from dev.live_server import LOOPBACK_HOST
from tests.factories import get_category_id
from tests.helpers import TIMEOUT_SECONDS, build_item_payload, wait_until

BATCH_SIZE = 100
# About 6 MB of events, which exceeds Linux's largest default send buffer of 4 MB.
ITEM_COUNT = 2400
LARGEST_NOTE = "\N{GLASS OF MILK}" * 500


@pytest.fixture
def worker(live_server):
    with live_server.route_to_worker(0):
        yield live_server.process.children()[0]


@pytest.fixture
def stalled_address(live_server, worker, member_client):
    """The local address of a client that stops reading after its first event."""
    tcp_socket = socket.socket()
    tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 4096)
    tcp_socket.connect((LOOPBACK_HOST, live_server.port))
    options = {"compression": None, "max_queue": 1, "ping_interval": None, "close_timeout": 0}
    with connect(f"ws://{live_server.address}/events", sock=tcp_socket, **options) as connection:
        connection.send(json.dumps({"token": member_client.token}))
        connection.recv(TIMEOUT_SECONDS)
        yield connection.local_address


def create_large_items(client, household):
    fields = {"category_id": get_category_id(household.id), "note": LARGEST_NOTE}
    for _ in range(ITEM_COUNT // BATCH_SIZE):
        items = [build_item_payload(household, **fields) for _ in range(BATCH_SIZE)]
        assert client.post("/items/batch", json={"items": items}).status_code == 201


def is_connected(worker, client_address):
    return any(
        (connection.raddr, connection.status) == (client_address, psutil.CONN_ESTABLISHED)
        for connection in worker.net_connections()
    )


def test_stalled_client_costs_another_member_no_event(
    stalled_address, open_socket, owner_client, household
):
    owner_socket = open_socket(owner_client.token)

    create_large_items(owner_client, household)

    item_ids = {owner_socket.receive_event()["item"]["id"] for _ in range(ITEM_COUNT)}
    assert len(item_ids) == ITEM_COUNT


def test_stalled_client_is_disconnected(worker, stalled_address, owner_client, household):
    assert is_connected(worker, stalled_address)

    create_large_items(owner_client, household)

    wait_until(lambda: not is_connected(worker, stalled_address))
