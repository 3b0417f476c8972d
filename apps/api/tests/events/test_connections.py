import json
from contextlib import closing

import pytest
from sqlalchemy import text

from dev.event_socket import EventSocket
from tests.factories import PASSWORD, Session
from tests.helpers import LIVE_SERVER_POOL_SIZE, change_password, patch_item

TERMINATE_LISTENERS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
)


def terminate_listeners():
    with Session() as session:
        session.execute(TERMINATE_LISTENERS)


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "[]", "not JSON"])
def test_invalid_first_message_closes_with_4401(live_server, message):
    with closing(EventSocket(live_server.address, message)) as socket:
        assert socket.receive_close_code() == 4401


def test_oversized_message_closes_the_socket(live_server):
    with closing(EventSocket(live_server.address, "x" * 5000)) as socket:
        assert socket.receive_close_code() == 1009


def test_message_after_authentication_closes_the_socket(open_socket, member_client):
    socket = open_socket(member_client.token)

    socket.connection.send("")

    assert socket.receive_close_code() == 1009


def test_user_without_a_household_is_closed_with_4403(live_server, invitee_client):
    message = json.dumps({"token": invitee_client.token})

    with closing(EventSocket(live_server.address, message)) as socket:
        assert socket.receive_close_code() == 4403


def test_any_origin_can_connect(live_server, member_client):
    message = json.dumps({"token": member_client.token})

    with closing(
        EventSocket(live_server.address, message, origin="https://app.example.com")
    ) as socket:
        assert socket.receive_event() == {"type": "connection.ready"}


def test_removed_member_is_closed_before_any_later_event(
    open_socket, member, member_client, owner_client, item
):
    socket = open_socket(member_client.token)

    owner_client.delete(f"/household/members/{member.id}")
    patch_item(owner_client, item.id, name="Private")

    assert socket.receive_close_code() == 4403


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [
        ("POST", "/auth/logout", 4401),
        ("DELETE", "/account", 4401),
        ("POST", "/household/leave", 4403),
    ],
)
def test_loss_of_access_closes_the_socket(open_socket, owner_client, method, path, expected_code):
    socket = open_socket(owner_client.token)

    owner_client.open(path, method=method)

    assert socket.receive_close_code() == expected_code


def test_password_change_closes_the_sockets_of_other_sessions(
    open_socket, create_token, member, member_client
):
    socket = open_socket(create_token(member))

    change_password(member_client, PASSWORD)

    assert socket.receive_close_code() == 4401


def test_logout_on_another_phone_keeps_the_socket(
    open_socket, create_client, member, member_client, item
):
    socket = open_socket(member_client.token)
    create_client(member).post("/auth/logout")

    patch_item(member_client, item.id, opened=True)

    assert socket.receive_event()["type"] == "item.changed"


def test_idle_sockets_hold_no_pooled_connection(live_server, open_socket, member_client):
    with live_server.route_to_worker(0):
        for _ in range(LIVE_SERVER_POOL_SIZE + 1):
            open_socket(member_client.token)

        assert live_server.send_request("GET", "/health").status_code == 200


def test_lost_listener_closes_its_sockets(open_socket, member_client):
    socket = open_socket(member_client.token)

    terminate_listeners()

    assert socket.receive_close_code() == 1013


def test_events_resume_after_a_lost_listener(live_server, open_socket, member_client, item):
    with live_server.route_to_worker(0):
        first_socket = open_socket(member_client.token)
        terminate_listeners()
        first_socket.receive_close_code()
        second_socket = open_socket(member_client.token)

    patch_item(member_client, item.id, opened=True)

    assert second_socket.receive_event()["type"] == "item.changed"
