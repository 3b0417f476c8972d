"""A model of the app's sync client: a write queue, a row cache and an event socket."""

from collections import deque
from dataclasses import dataclass, field
from uuid import uuid4


@dataclass(frozen=True)
class QueuedWrite:
    item_id: str
    method: str
    path: str
    body: dict | None = None
    key: str = field(default_factory=lambda: str(uuid4()))


class SimulatedPhone:
    def __init__(self, client, open_socket):
        self.client = client
        self.open_socket = open_socket
        self.socket = None
        self.queue = deque()
        self.acknowledged_writes = []
        # Item id to (revision, row). The row is None once the item is closed or deleted.
        self.cache = {}
        self.list_revision = 0

    def get_items(self):
        return {item_id: row for item_id, (_, row) in self.cache.items() if row}

    def connect_socket(self):
        if self.socket is None:
            self.socket = self.open_socket(self.client.token)
            response = self.client.get("/items")
            self.cache = {row["id"]: (row["revision"], row) for row in response.json}
            self.list_revision = int(response.headers["Household-Revision"])

    def disconnect_socket(self):
        if self.socket is not None:
            self.socket.close()
            self.socket = None

    def send_next_write(self, is_response_lost=False):
        if self.socket is None or not self.queue:
            return
        write = self.queue[0]
        response = self.client.open(
            write.path, method=write.method, json=write.body, headers={"Idempotency-Key": write.key}
        )
        assert response.status_code in (200, 201, 204, 404), response.text
        if is_response_lost:
            return
        self.queue.popleft()
        if response.status_code != 404:
            self.acknowledged_writes.append(write)
            self.apply_response(write, response)

    def lose_response(self):
        self.send_next_write(is_response_lost=True)

    def restart_app(self):
        """Terminate with a write in flight. Only the queue and the cache are persistent."""
        self.lose_response()
        self.disconnect_socket()
        self.connect_socket()

    def flush_queue(self):
        self.connect_socket()
        while self.queue:
            self.send_next_write()

    def apply_response(self, write, response):
        if write.method == "DELETE":
            self.store_row(write.item_id, int(response.headers["Household-Revision"]), None)
            return
        for item in response.json if isinstance(response.json, list) else [response.json]:
            self.store_item(item)

    def apply_events_until(self, final_event_type):
        while (event := self.socket.receive_event())["type"] != final_event_type:
            if event["type"] == "item.deleted":
                self.store_row(event["id"], event["revision"], None)
            else:
                self.store_item(event["item"])

    def store_item(self, item):
        self.store_row(item["id"], item["revision"], item if item["status"] == "active" else None)

    def store_row(self, item_id, revision, row):
        # A replay returns its original row, which a newer list may already have dropped.
        if revision > self.cache.get(item_id, (self.list_revision, None))[0]:
            self.cache[item_id] = (revision, row)
