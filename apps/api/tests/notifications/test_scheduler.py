import subprocess
import sys
from datetime import datetime, timedelta

import pytest

from crisper.modules.notifications.models import NotificationLog, PushToken
from crisper.modules.notifications.scheduler import purge_expired_rows
from dev.live_server import API_DIRECTORY, build_environment
from tests.factories import get_current_time, load_rows
from tests.helpers import TIMEOUT_SECONDS, wait_until

GORUSH_SENDER = "crisper.modules.notifications.gorush:create_sender"


@pytest.fixture
def scheduler_process(settings, gorush, owner_client, expired_item):
    """The production command with the gorush sender, once it has sent the owner's digest."""
    owner_client.patch("/profile", json={"digest_time": "00:00"})
    environment = build_environment(settings) | {"PUSH_SENDER": GORUSH_SENDER}
    command = [sys.executable, "-m", "flask", "--app", "crisper.wsgi", "run-scheduler"]
    with subprocess.Popen(command, cwd=API_DIRECTORY, env=environment) as process:
        try:
            wait_until(lambda: load_rows(NotificationLog))
            yield process
        finally:
            process.kill()


def test_command_sends_through_the_configured_sender(scheduler_process, gorush):
    assert gorush.notifications[0]["title"] == "0 expiring soon, 1 expired"


def test_command_exits_cleanly_on_sigterm(scheduler_process):
    scheduler_process.terminate()

    assert scheduler_process.wait(TIMEOUT_SECONDS) == 0


@pytest.mark.parametrize(
    ("import_path", "expected_message"),
    [
        (None, "PUSH_SENDER is not set"),
        ("missing_module:create_sender", "No module named 'missing_module'"),
        ("crisper.app:create_sender", "has no attribute 'create_sender'"),
        ("not a path", "PUSH_SENDER=not a path cannot be imported"),
        ("math:pi", "must be a callable that returns a PushSender"),
        ("builtins:object", "must be a callable that returns a PushSender"),
    ],
)
def test_command_refuses_to_start_without_a_sender(
    create_configured_client, import_path, expected_message
):
    app = create_configured_client(push_sender=import_path).application

    result = app.test_cli_runner().invoke(args=["run-scheduler"])

    assert result.exit_code == 1
    assert expected_message in result.output


def test_purge_keeps_a_week_of_log_rows(app, expired_item, run_at):
    run_at("2027-01-10T08:00Z", "2027-01-11T08:00Z")

    purge_expired_rows(app, datetime.fromisoformat("2027-01-18T12:00Z"))

    assert [row.sent_on.day for row in load_rows(NotificationLog)] == [11]


def test_purge_deletes_the_token_of_an_expired_session(app, owner_client):
    purge_expired_rows(app, get_current_time() + timedelta(days=91))

    assert load_rows(PushToken) == []
