"""Runs the production entry point under gunicorn on loopback, for tests and benchmarks."""

import json
import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import httpx
import psutil

from crisper.settings import Settings
from dev.event_socket import EventSocket

API_DIRECTORY = Path(__file__).parents[1]
GUNICORN_COMMAND = (sys.executable, "-m", "gunicorn", "--graceful-timeout=1")
LOOPBACK_HOST = "127.0.0.1"
WORKER_COUNT = 2
REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class LiveServer:
    process: psutil.Process
    port: int

    @property
    def address(self) -> str:
        return f"{LOOPBACK_HOST}:{self.port}"

    def send_request(
        self, method: str, path: str, json: object = None, headers: Mapping[str, str] | None = None
    ) -> httpx.Response:
        """Send one request on a new connection, which any worker may accept."""
        url = f"http://{self.address}{path}"
        with httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client:
            return client.request(method, url, json=json, headers=headers)

    def open_ready_socket(self, token: str) -> EventSocket:
        event_socket = EventSocket(self.address, json.dumps({"token": token}))
        event = event_socket.receive_event()
        assert event == {"type": "connection.ready"}, f"Unexpected first event={event}"
        return event_socket

    @contextmanager
    def route_to_worker(self, worker_index: int) -> Iterator[None]:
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

    def wait_for_workers(self, worker_count: int) -> None:
        while len(self.process.children()) < worker_count:
            self.send_request("GET", "/health").raise_for_status()
        for worker_index in range(worker_count):
            with self.route_to_worker(worker_index):
                self.send_request("GET", "/health").raise_for_status()


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return os.environ with a variable for each field that was passed to settings."""
    fields = settings.model_dump(exclude_unset=True)
    variables = {
        name.upper(): "" if value is None else str(value) for name, value in fields.items()
    }
    return {**os.environ, **variables, "SECRET_KEY": settings.secret_key.get_secret_value()}


@contextmanager
def run_live_server(
    settings: Settings, worker_count: int = WORKER_COUNT, log_file: IO[str] | None = None
) -> Iterator[LiveServer]:
    """Serve until the context exits. log_file receives all output, with the access log."""
    # gunicorn inherits a listening socket, so the first request waits in its backlog.
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}"]
        options.append("--access-logfile=-" if log_file else "--log-level=warning")
        process = subprocess.Popen(
            [*GUNICORN_COMMAND, *options, "crisper.wsgi:app"],
            cwd=API_DIRECTORY,
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        port = listener.getsockname()[1]
    try:
        server = LiveServer(psutil.Process(process.pid), port)
        server.wait_for_workers(worker_count)
        yield server
    finally:
        process.terminate()
        process.wait()
