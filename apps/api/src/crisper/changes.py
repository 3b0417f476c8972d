"""Announces committed changes to every server process, through PostgreSQL's NOTIFY."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select

from crisper.database import db

CHANGE_CHANNEL = "household_changes"
NOTIFY_CHANGE = select(func.pg_notify(CHANGE_CHANNEL, bindparam("payload")))


class ChangeType(StrEnum):
    ITEMS = auto()
    SHOPPING = auto()
    HOUSEHOLD = auto()
    SESSIONS = auto()


class Change(BaseModel):
    """Names the changed rows by revision, because a NOTIFY payload holds only 8,000 bytes."""

    type: ChangeType
    household_id: UUID
    revision: int = 0
    # When set, this change announces only that row's deletion.
    deleted_id: UUID | None = None


def publish_change(change: Change) -> None:
    """Queue change in the current transaction; listeners receive it in commit order."""
    db.session.execute(NOTIFY_CHANGE, {"payload": change.model_dump_json()})
