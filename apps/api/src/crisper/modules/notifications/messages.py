"""Builds the notifications that a day's items cause."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from crisper.modules.items.models import StorageLocation
from crisper.modules.notifications.models import NotificationKind
from crisper.text import split_words

NAMED_ITEM_COUNT = 3
DEADLINES_BY_DAYS_LEFT = {0: "today", 1: "tomorrow"}


class UrgentItem(NamedTuple):
    """An active item that has expired or is inside its reminder window."""

    id: UUID
    name: str
    location: StorageLocation
    expiry_date: date
    first_alert_date: date | None


@dataclass(frozen=True)
class Notification:
    kind: NotificationKind
    item_id: UUID | None
    title: str
    body: str
    url: str


def sort_by_urgency(items: Iterable[UrgentItem], today: date) -> list[UrgentItem]:
    """Put upcoming items before expired ones, each by date and then by name without accents."""
    return sorted(
        items, key=lambda item: (item.expiry_date < today, item.expiry_date, split_words(item.name))
    )


def build_digest(items: Sequence[UrgentItem], today: date) -> Notification:
    """Summarize one or more items. The app's buildDigest previews the same text."""
    expired_count = sum(item.expiry_date < today for item in items)
    names = [item.name for item in items[:NAMED_ITEM_COUNT]]
    if len(items) > NAMED_ITEM_COUNT:
        names.append(f"{len(items) - NAMED_ITEM_COUNT} more")
    *leading_names, last_name = names
    return Notification(
        kind=NotificationKind.DIGEST,
        item_id=None,
        title=f"{len(items) - expired_count} expiring soon, {expired_count} expired",
        body=f"{', '.join(leading_names)} and {last_name}" if leading_names else last_name,
        url="/expiring",
    )


def build_alerts(items: Sequence[UrgentItem], today: date) -> list[Notification]:
    due_items = [item for item in items if today in (item.first_alert_date, item.expiry_date)]
    return [build_alert(item, (item.expiry_date - today).days) for item in due_items]


def build_alert(item: UrgentItem, days_left: int) -> Notification:
    deadline = DEADLINES_BY_DAYS_LEFT.get(days_left, f"in {days_left} days")
    return Notification(
        kind=NotificationKind.EXPIRY,
        item_id=item.id,
        title=item.name,
        body=f"Expires {deadline}. Have a look in the {item.location}.",
        url=f"/items/{item.id}",
    )
