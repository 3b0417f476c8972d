import json

from pydantic import JsonValue
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect
from websockets.typing import Origin

RECEIVE_TIMEOUT_SECONDS = 30


class EventSocket:
    """A client of /events. Like an Android phone, it offers compression."""

    def __init__(self, address: str, first_message: str, origin: Origin | None = None) -> None:
        self.connection = connect(
            f"ws://{address}/events",
            origin=origin,
            proxy=None,
            open_timeout=RECEIVE_TIMEOUT_SECONDS,
            ping_interval=None,
            max_queue=None,
            legacy=True,  # Returns a connection in place of a context manager.
        )
        self.connection.send(first_message)

    def receive_event(self) -> dict[str, JsonValue]:
        event: dict[str, JsonValue] = json.loads(self.connection.recv(RECEIVE_TIMEOUT_SECONDS))
        return event

    def receive_close_code(self) -> int | None:
        """Return the code of the server's close frame, failing if an event arrives first."""
        try:
            event = self.receive_event()
        except ConnectionClosed as error:
            return error.rcvd.code if error.rcvd else None
        raise AssertionError(f"Expected a close frame, received event={event}")

    def close(self) -> None:
        self.connection.close()
