"""Sends each user's digest and expiry alerts once a day, from their local digest_time."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID

from flask import Flask

from crisper.database import db
from crisper.modules.notifications import messages, queries
from crisper.modules.notifications.messages import Notification
from crisper.modules.notifications.queries import Recipient
from crisper.modules.notifications.senders import PushSender
from crisper.settings import get_settings

logger = logging.getLogger(__name__)


def send_due_reminders(app: Flask, sender: PushSender, now: datetime) -> None:
    """Process every user who is due at now. Calls may overlap, in any number of processes."""
    with app.app_context():
        user_ids = queries.list_due_user_ids(now)
        # Each thread holds a connection while it sends.
        thread_count = get_settings().database_pool_size
    with ThreadPoolExecutor(thread_count) as executor:
        for user_id in user_ids:
            executor.submit(process_user, app, sender, user_id, now)


def process_user(app: Flask, sender: PushSender, user_id: UUID, now: datetime) -> None:
    try:
        with app.app_context():
            recipient = queries.lock_recipient(user_id, now)
            # The user may have chosen a later time since the run began.
            if recipient is not None and recipient.digest_time <= recipient.local_now.time():
                send_reminders(sender, recipient)
                db.session.commit()
    except Exception:
        logger.exception("Processing user_id=%s failed", user_id)


def send_reminders(sender: PushSender, recipient: Recipient) -> None:
    """Send and log what is unsent. A failure leaves the rest for the next run."""
    notifications = list_unsent_notifications(recipient)
    sent_count = send_until_failure(sender, recipient, notifications)
    queries.log_notifications(recipient, notifications[:sent_count])
    if sent_count == len(notifications):
        queries.record_run(recipient)


def send_until_failure(
    sender: PushSender, recipient: Recipient, notifications: list[Notification]
) -> int:
    """Return the number of notifications that were accepted."""
    for index, notification in enumerate(notifications):
        try:
            sender.send(
                recipient.user_id,
                notification.title,
                notification.body,
                url=notification.url,
                group=f"reminders-{recipient.today}",
                is_silent=index > 0,
            )
        except Exception as error:  # An operator's sender can raise anything.
            logger.warning("Sending to user_id=%s failed: %r", recipient.user_id, error)
            return index
    return len(notifications)


def list_unsent_notifications(recipient: Recipient) -> list[Notification]:
    items = messages.sort_by_urgency(queries.list_urgent_items(recipient), recipient.today)
    if not items:
        return []
    notifications = []
    if recipient.digest_enabled:
        notifications.append(messages.build_digest(items, recipient.today))
    if recipient.alerts_enabled:
        notifications.extend(messages.build_alerts(items, recipient.today))
    logged_item_ids = queries.get_logged_item_ids(recipient)
    return [
        notification
        for notification in notifications
        if notification.item_id not in logged_item_ids
    ]
