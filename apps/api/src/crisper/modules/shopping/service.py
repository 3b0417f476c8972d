from uuid import UUID

from sqlalchemy import func, select

from crisper.changes import ChangeType
from crisper.database import db
from crisper.errors import ConflictError, NotFoundError
from crisper.modules.shopping.models import ShoppingEntry
from crisper.modules.shopping.schemas import (
    ShoppingEntryCreate,
    ShoppingEntryResponse,
    ShoppingEntryUpdate,
)
from crisper.modules.sync.queries import build_json_list_query
from crisper.modules.sync.rows import (
    apply_latest_changes,
    build_creation_values,
    insert_missing_rows,
)
from crisper.modules.sync.service import HouseholdWrite

MAX_ENTRIES = 1000

SELECT_ENTRIES_JSON = build_json_list_query(
    ShoppingEntry, ShoppingEntryResponse, order_by=ShoppingEntry.created_at
)


def get_entry(household_id: UUID, entry_id: UUID) -> ShoppingEntry:
    statement = select(ShoppingEntry).filter_by(household_id=household_id, id=entry_id)
    entry = db.session.scalar(statement)
    if entry is None:
        raise NotFoundError("shopping_entry_not_found", f"entry_id={entry_id} does not exist")
    return entry


def create_entry(write: HouseholdWrite, details: ShoppingEntryCreate) -> ShoppingEntry:
    """Create the entry. An id that the household has returns the stored entry."""
    values = details.model_dump() | build_creation_values(write, details.updated_at)
    (entry,) = insert_missing_rows(write, ShoppingEntry, [values])
    count_entries = select(func.count()).where(ShoppingEntry.household_id == write.household_id)
    if db.session.scalars(count_entries).one() > MAX_ENTRIES:
        raise ConflictError("shopping_limit_reached", f"The limit is {MAX_ENTRIES} entries")
    return entry


def update_entry(
    write: HouseholdWrite, entry_id: UUID, update: ShoppingEntryUpdate
) -> ShoppingEntry:
    entry = get_entry(write.household_id, entry_id)
    changes = update.model_dump(exclude={"updated_at"})
    apply_latest_changes(write, entry, changes, write.clamp_timestamp(update.updated_at))
    return entry


def delete_entry(write: HouseholdWrite, entry_id: UUID) -> None:
    db.session.delete(get_entry(write.household_id, entry_id))
    write.publish_change(ChangeType.SHOPPING, deleted_id=entry_id)
