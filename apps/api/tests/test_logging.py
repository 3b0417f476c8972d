import json
from contextlib import closing

import pytest
from sqlalchemy import text

from dev.event_socket import EventSocket
from dev.live_server import run_live_server
from dev.smtp_inbox import extract_link_token, receive_mail
from tests.factories import PASSWORD, Session
from tests.helpers import build_authorization

LOCK_ACCOUNT_TABLES = text("LOCK TABLE users, email_links")


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def logging_server(app, settings, inbox, log_path):
    short_timeout = settings.model_copy(update={"database_lock_timeout_seconds": 0.05})
    with (
        log_path.open("w") as log_file,
        receive_mail(short_timeout, inbox) as mail_settings,
        run_live_server(mail_settings, worker_count=1, log_file=log_file) as server,
    ):
        yield server


def send_secrets(server, email, session_token, link_token):
    """Send each kind of secret where the API accepts it, and return the statuses."""
    body = {"email": email, "password": PASSWORD, "display_name": "Sam", "timezone": "UTC"}
    with closing(EventSocket(server.address, json.dumps({"token": session_token}))) as socket:
        socket.receive_close_code()
    responses = [
        server.send_request("POST", "/auth/signup", body),
        server.send_request("POST", "/auth/login", body),
        server.send_request("GET", f"/auth/email-link?token={link_token}"),
        server.send_request("POST", "/auth/email-link/verify", {"token": link_token}),
        server.send_request("GET", "/profile", headers=build_authorization(session_token)),
    ]
    return [response.status_code for response in responses]


def test_logs_hold_no_secret(logging_server, inbox, log_path, owner, create_token):
    logging_server.send_request("POST", "/auth/email-link", {"email": owner.email})
    tokens = (create_token(owner), extract_link_token(inbox.messages[0].as_string()))

    with Session() as session:
        session.execute(LOCK_ACCOUNT_TABLES)
        assert set(send_secrets(logging_server, owner.email, *tokens)) == {503}
    assert send_secrets(logging_server, owner.email, *tokens) == [409, 200, 200, 200, 200]

    log = log_path.read_text()
    assert '"GET /auth/email-link" 200' in log
    assert "Database request failed" in log
    assert [secret for secret in (*tokens, PASSWORD, "$argon2", owner.email) if secret in log] == []
