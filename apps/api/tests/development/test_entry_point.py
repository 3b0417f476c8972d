import os
import socket
import subprocess
import sys

import httpx
import pytest

from crisper.database import db
from crisper.modules.households.models import Household
from dev.live_server import API_DIRECTORY, find_free_port
from dev.seeding import DEMO_PASSWORD, seed_database_once
from tests.factories import load_rows
from tests.helpers import TIMEOUT_SECONDS, build_authorization, log_in

COMMAND = [sys.executable, "-m", "dev", "--host=127.0.0.1"]


@pytest.fixture(scope="module")
def development_client():
    port = find_free_port()
    command = [*COMMAND, f"--port={port}", "--temporary-database"]
    with (
        subprocess.Popen(command, cwd=API_DIRECTORY, stderr=subprocess.PIPE, text=True) as server,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        assert any("Listening at" in line for line in server.stderr)
        yield client
        server.terminate()
        server.communicate()


def test_demo_login_sees_the_demo_inventory(development_client):
    token = log_in(development_client, "sam@example.com", DEMO_PASSWORD).json()["token"]

    assert len(development_client.get("/items", headers=build_authorization(token)).json()) == 30


def test_mail_is_listed_for_its_recipient(development_client):
    for email in ("alex@example.com", "sam@example.com"):
        development_client.post("/auth/email-link", json={"email": email})

    messages = development_client.get("/dev/mail?recipient=alex@example.com").json()

    assert [message["recipient"] for message in messages] == ["alex@example.com"]


def test_browser_can_read_the_revision_header(development_client):
    response = development_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Household-Revision" in response.headers["Access-Control-Expose-Headers"]


def test_seeding_twice_creates_one_household(app):
    for _ in range(2):
        with app.app_context():
            seed_database_once()
            db.session.commit()

    assert [household.name for household in load_rows(Household)] == ["Flat 3"]


def test_unreachable_database_gives_one_line_of_advice():
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/crisper"
        environment = os.environ | {"DATABASE_URL": database_url}

        result = subprocess.run(
            COMMAND, cwd=API_DIRECTORY, env=environment, capture_output=True, text=True
        )

    (line,) = result.stderr.splitlines()
    assert line.startswith("Error: Start PostgreSQL, or set DATABASE_URL")
