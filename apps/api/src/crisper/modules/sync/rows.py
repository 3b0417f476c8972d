"""The create and update rules that items and shopping entries share."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import cache
from typing import TypeVar

from pydantic_core import to_json
from sqlalchemy import Executable, select

from crisper.database import build_json_insert, db
from crisper.errors import ConflictError
from crisper.modules.sync.models import SyncedRow
from crisper.modules.sync.service import HouseholdWrite

Row = TypeVar("Row", bound=SyncedRow)


def build_creation_values(write: HouseholdWrite, updated_at: datetime | None) -> dict[str, object]:
    timestamp = write.clamp_timestamp(updated_at)
    return {
        "household_id": write.household_id,
        "added_by": write.user_id,
        "created_at": timestamp,
        "updated_at": timestamp,
        "revision": write.revision,
    }


@cache
def build_insert_statement(model: type[SyncedRow], column_names: tuple[str, ...]) -> Executable:
    statement = build_json_insert(model, column_names).on_conflict_do_nothing()
    return select(model).from_statement(statement.returning(model))


def insert_missing_rows(
    write: HouseholdWrite, model: type[Row], row_values: Sequence[Mapping[str, object]]
) -> list[Row]:
    """Return a row for each of row_values: the stored one if its id exists, else a new one."""
    row_ids = [values["id"] for values in row_values]
    statement = build_insert_statement(model, tuple(row_values[0]))
    inserted_rows = db.session.scalars(statement, {"rows": to_json(row_values).decode()})
    rows_by_id: dict[object, Row] = {row.id: row for row in inserted_rows}
    if len(rows_by_id) < len(row_ids):
        query = select(model).where(model.household_id == write.household_id, model.id.in_(row_ids))
        rows_by_id = {row.id: row for row in db.session.scalars(query)}
    for row_id in row_ids:
        if row_id not in rows_by_id:
            raise ConflictError("id_taken", f"id={row_id} is not available")
    return [rows_by_id[row_id] for row_id in row_ids]


def apply_latest_changes(
    write: HouseholdWrite, row: SyncedRow, changes: Mapping[str, object], timestamp: datetime
) -> set[str]:
    """Set each field in changes that has no write later than timestamp.

    Return the names of the fields whose value changed.
    """
    accepted_changes = {
        field: value
        for field, value in changes.items()
        if get_field_timestamp(row, field) <= timestamp
    }
    changed_fields = {
        field for field, value in accepted_changes.items() if getattr(row, field) != value
    }
    for field in changed_fields:
        setattr(row, field, accepted_changes[field])
    new_timestamps = dict.fromkeys(accepted_changes, timestamp.isoformat())
    row.field_timestamps = row.field_timestamps | new_timestamps
    row.updated_at = max(row.updated_at, timestamp)
    row.revision = write.revision
    return changed_fields


def get_field_timestamp(row: SyncedRow, field: str) -> datetime:
    timestamp = row.field_timestamps.get(field)
    return datetime.fromisoformat(timestamp) if timestamp else row.created_at
