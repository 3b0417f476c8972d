"""Turns a change notification into the events that clients receive."""

from collections.abc import Collection, Iterator
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, select

from crisper.changes import Change, ChangeType
from crisper.database import connect_with_autocommit
from crisper.modules.accounts.models import User
from crisper.modules.events.schemas import (
    Event,
    HouseholdChangedEvent,
    ItemChangedEvent,
    ItemClosedEvent,
    ItemDeletedEvent,
    ShoppingChangedEvent,
)
from crisper.modules.items.models import Item, ItemStatus
from crisper.modules.items.schemas import ItemResponse
from crisper.modules.sessions.models import UserSession
from crisper.modules.shopping.models import ShoppingEntry
from crisper.modules.shopping.schemas import ShoppingEntryResponse
from crisper.modules.sync.queries import build_json_list_query

ITEM_LIST = TypeAdapter(list[ItemResponse])
ENTRY_LIST = TypeAdapter(list[ShoppingEntryResponse])
SELECT_CHANGED_ITEMS = build_json_list_query(
    Item, ItemResponse, Item.revision == bindparam("revision"), order_by=Item.status
)
SELECT_CHANGED_ENTRIES = build_json_list_query(
    ShoppingEntry,
    ShoppingEntryResponse,
    ShoppingEntry.revision == bindparam("revision"),
    order_by=ShoppingEntry.created_at,
)


def load_events(change: Change) -> list[Event]:
    """Return the events of change. A row that has changed again is left to its later change."""
    match change.type:
        case ChangeType.ITEMS:
            return list(load_item_events(change))
        case ChangeType.SHOPPING:
            return list(load_shopping_events(change))
        case ChangeType.HOUSEHOLD:
            return [HouseholdChangedEvent()]
        case ChangeType.SESSIONS:
            return []


def load_item_events(change: Change) -> Iterator[Event]:
    if change.deleted_id is not None:
        yield ItemDeletedEvent(id=change.deleted_id, revision=change.revision)
        return
    for item in ITEM_LIST.validate_json(load_changed_rows(SELECT_CHANGED_ITEMS, change)):
        is_active = item.status is ItemStatus.ACTIVE
        yield ItemChangedEvent(item=item) if is_active else ItemClosedEvent(item=item)


def load_shopping_events(change: Change) -> Iterator[Event]:
    if change.deleted_id is not None:
        yield ShoppingChangedEvent(id=change.deleted_id, revision=change.revision, entry=None)
        return
    for entry in ENTRY_LIST.validate_json(load_changed_rows(SELECT_CHANGED_ENTRIES, change)):
        yield ShoppingChangedEvent(id=entry.id, revision=entry.revision, entry=entry)


def load_changed_rows(json_list_query: Select[str], change: Change) -> str:
    parameters = {"household_id": change.household_id, "revision": change.revision}
    with connect_with_autocommit() as connection:
        return connection.scalars(json_list_query, parameters).one()


def load_session_households(session_ids: Collection[UUID]) -> dict[UUID, UUID | None]:
    """Map each of session_ids that still exists to its user's household_id."""
    statement = (
        select(UserSession.id, User.household_id)
        .join_from(UserSession, User)
        .where(UserSession.id.in_(session_ids))
    )
    with connect_with_autocommit() as connection:
        return {row.id: row.household_id for row in connection.execute(statement)}
