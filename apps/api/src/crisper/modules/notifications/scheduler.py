import signal
import threading
from datetime import UTC, datetime

import click
from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info, with_appcontext

from crisper.database import db
from crisper.modules.notifications.reminders import send_due_reminders
from crisper.modules.notifications.senders import PushSender, load_push_sender
from crisper.modules.retention.service import delete_expired_rows
from crisper.settings import get_settings

# A run that waits for one slow send must not delay the users of the following minutes.
MAX_OVERLAPPING_RUNS = 10


def purge_expired_rows(app: Flask, now: datetime) -> None:
    with app.app_context():
        delete_expired_rows(now)
        db.session.commit()


def start_scheduler(app: Flask, sender: PushSender) -> BackgroundScheduler:
    """Send reminders every minute and purge every hour, both starting now, in other threads."""
    scheduler = BackgroundScheduler(
        timezone=UTC,
        executors={"default": ThreadPoolExecutor(MAX_OVERLAPPING_RUNS + 1)},
        # By default a run that starts over a second late is skipped.
        job_defaults={"misfire_grace_time": None, "coalesce": True},
    )
    scheduler.add_job(
        lambda: send_due_reminders(app, sender, datetime.now(UTC)),
        name="send_due_reminders",
        trigger="cron",
        minute="*",
        next_run_time=datetime.now(UTC),
        max_instances=MAX_OVERLAPPING_RUNS,
    )
    scheduler.add_job(
        lambda: purge_expired_rows(app, datetime.now(UTC)),
        name="purge_expired_rows",
        trigger="interval",
        hours=1,
        next_run_time=datetime.now(UTC),
    )
    scheduler.start()
    return scheduler


@click.command("run-scheduler")
@with_appcontext
@pass_script_info
def run_scheduler(script_info: ScriptInfo) -> None:
    """Send digests and expiry alerts, and purge expired rows, until SIGINT or SIGTERM."""
    app = script_info.load_app()
    sender = app.extensions["push_sender"] or load_push_sender(get_settings().push_sender)
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    scheduler = start_scheduler(app, sender)
    click.echo(f"The scheduler is running with sender={type(sender).__name__}")
    stop_event.wait()
    # Waits for the current run, so that every notification that was sent is also logged.
    scheduler.shutdown()
