"""The scheduler's statements. Those that run for every user skip the ORM, which is slower."""

from collections.abc import Sequence
from datetime import date, datetime, time
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    Date,
    Text,
    Time,
    bindparam,
    cast,
    column,
    exists,
    func,
    select,
    values,
)
from sqlalchemy.dialects.postgresql import insert

from crisper.database import db
from crisper.modules.accounts.models import User
from crisper.modules.categories.models import Category
from crisper.modules.items.models import IS_ACTIVE, Item
from crisper.modules.notifications.messages import Notification, UrgentItem
from crisper.modules.notifications.models import NotificationLog, PushToken, ReminderRun

LOCK_USER = select(
    # An advisory lock, because a row lock would block the user's requests during a slow send.
    func.pg_try_advisory_xact_lock(func.hashtextextended(cast(User.id, Text), 0)),
    User.household_id,
    User.timezone,
    User.digest_time,
    User.digest_enabled,
    User.alerts_enabled,
).where(User.id == bindparam("user_id"))
SELECT_URGENT_ITEMS = (
    select(Item.id, Item.name, Item.location, Item.expiry_date, Item.first_alert_date)
    .join_from(Item, Category)
    .where(
        Item.household_id == bindparam("household_id"),
        IS_ACTIVE,
        Item.expiry_date - Category.reminder_days <= bindparam("today", type_=Date),
    )
)
SELECT_LOGGED_ITEM_IDS = select(NotificationLog.item_id).where(
    NotificationLog.user_id == bindparam("user_id"), NotificationLog.sent_on == bindparam("today")
)
INSERT_LOG = insert(NotificationLog)
INSERT_RUN = insert(ReminderRun)
UPSERT_RUN = INSERT_RUN.on_conflict_do_update(
    index_elements=[ReminderRun.user_id],
    set_={name: INSERT_RUN.excluded[name] for name in ("local_date", "digest_time")},
)


class Recipient(NamedTuple):
    user_id: UUID
    household_id: UUID | None
    local_now: datetime
    digest_time: time
    digest_enabled: bool
    alerts_enabled: bool

    @property
    def today(self) -> date:
        return self.local_now.date()


def list_due_user_ids(now: datetime) -> Sequence[UUID]:
    """Return the users whose digest_time has passed today without a successful run."""
    timezones = db.session.scalars(select(User.timezone).distinct()).all()
    if not timezones:
        return []
    # Converted here: one name that PostgreSQL's time zone data lacks would fail the whole query.
    local_times = {name: now.astimezone(ZoneInfo(name)) for name in timezones}
    clocks = values(
        column("timezone", Text), column("date", Date), column("time", Time), name="clocks"
    ).data([(name, local.date(), local.time()) for name, local in local_times.items()])
    has_run_today = exists().where(
        ReminderRun.user_id == User.id,
        ReminderRun.local_date == clocks.c.date,
        ReminderRun.digest_time == User.digest_time,
    )
    statement = (
        select(User.id)
        .join(clocks, clocks.c.timezone == User.timezone)
        .where(
            User.digest_time <= clocks.c.time,
            User.household_id.is_not(None),
            User.digest_enabled | User.alerts_enabled,
            exists().where(PushToken.user_id == User.id),
            ~has_run_today,
        )
        # Users who have just become due go before those whose sends keep failing.
        .order_by(clocks.c.time - User.digest_time)
    )
    return db.session.scalars(statement).all()


def lock_recipient(user_id: UUID, now: datetime) -> Recipient | None:
    """Lock user_id for this transaction. Return None if it is deleted or another run has it."""
    row = db.session.connection().execute(LOCK_USER, {"user_id": user_id}).one_or_none()
    if row is None:
        return None
    is_locked, household_id, timezone, digest_time, digest_enabled, alerts_enabled = row
    if not is_locked:
        return None
    local_now = now.astimezone(ZoneInfo(timezone))
    return Recipient(user_id, household_id, local_now, digest_time, digest_enabled, alerts_enabled)


def list_urgent_items(recipient: Recipient) -> list[UrgentItem]:
    parameters = {"household_id": recipient.household_id, "today": recipient.today}
    rows = db.session.connection().execute(SELECT_URGENT_ITEMS, parameters)
    return [UrgentItem._make(row) for row in rows]


def get_logged_item_ids(recipient: Recipient) -> set[UUID | None]:
    """Return the item_id of each notification sent today; None stands for the digest."""
    parameters = {"user_id": recipient.user_id, "today": recipient.today}
    return set(db.session.connection().scalars(SELECT_LOGGED_ITEM_IDS, parameters))


def log_notifications(recipient: Recipient, notifications: Sequence[Notification]) -> None:
    shared_values = {"user_id": recipient.user_id, "sent_on": recipient.today}
    rows = [
        {**shared_values, "kind": notification.kind, "item_id": notification.item_id}
        for notification in notifications
    ]
    if rows:
        db.session.connection().execute(INSERT_LOG, rows)


def record_run(recipient: Recipient) -> None:
    parameters = {
        "user_id": recipient.user_id,
        "local_date": recipient.today,
        "digest_time": recipient.digest_time,
    }
    db.session.connection().execute(UPSERT_RUN, parameters)
