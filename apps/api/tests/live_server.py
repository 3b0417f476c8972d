"""Runs the production entry point under gunicorn, for tests that need real sockets or workers."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil
import websocket

from tests.helpers import TIMEOUT_SECONDS

API_DIRECTORY = Path(__file__).parents[1]
WORKER_COUNT = 2
DATABASE_POOL_SIZE = 3


class EventSocket(websocket.WebSocket):
    def receive_event(self):
        return json.loads(self.recv())

    def receive_close_code(self):
        """Return the close code, failing if an event arrives first."""
        opcode, data = self.recv_data()
        assert opcode == websocket.ABNF.OPCODE_CLOSE, f"expected a close frame, received {data}"
        return int.from_bytes(data[:2])


@dataclass
class LiveServer:
    process: psutil.Process
    address: str

    def send_request(self, method, path, **options):
        """Send one request on a new connection, which any worker may accept."""
        url = f"http://{self.address}{path}"
        return httpx.request(method, url, timeout=TIMEOUT_SECONDS, trust_env=False, **options)

    def open_socket(self, first_message, **options):
        url = f"ws://{self.address}/events"
        connection = websocket.create_connection(url, TIMEOUT_SECONDS, EventSocket, **options)
        connection.send(first_message)
        return connection

    def open_ready_socket(self, token, **options):
        connection = self.open_socket(json.dumps({"token": token}), **options)
        assert connection.receive_event() == {"type": "connection.ready"}
        return connection

    @contextmanager
    def route_to_worker(self, worker_index):
        """Suspend the other workers, so that worker_index accepts every new connection."""
        other_workers = self.process.children()
        del other_workers[worker_index]
        for worker in other_workers:
            worker.suspend()
        try:
            yield
        finally:
            for worker in other_workers:
                worker.resume()


@contextmanager
def run_live_server(settings):
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATABASE_POOL_SIZE": str(DATABASE_POOL_SIZE),
        "WEB_CONCURRENCY": str(WORKER_COUNT),
    }
    # gunicorn inherits a listening socket, so the first request waits in its backlog.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--graceful-timeout=1"]
        command = [sys.executable, "-m", "gunicorn", *options, "crisper.wsgi:app"]
        process = subprocess.Popen(
            command, cwd=API_DIRECTORY, env=environment, pass_fds=[listener.fileno()]
        )
        server = LiveServer(psutil.Process(process.pid), f"127.0.0.1:{listener.getsockname()[1]}")
    try:
        server.send_request("GET", "/health").raise_for_status()
        yield server
    finally:
        process.terminate()
        process.wait()
