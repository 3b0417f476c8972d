"""Split and merge move relative quantities, so concurrent use of one item adds up."""

from decimal import Decimal
from uuid import UUID, uuid4

from crisper.changes import ChangeType
from crisper.database import db
from crisper.errors import ValidationFailedError
from crisper.modules.items.models import FRACTION_SCALE, MAX_QUANTITY, Item, ItemStatus
from crisper.modules.items.schemas import ItemChanges, ItemSplit
from crisper.modules.items.service import (
    apply_item_changes,
    enforce_item_limit,
    find_item,
    get_item,
)
from crisper.modules.sync.rows import apply_latest_changes, get_field_timestamp, insert_missing_rows
from crisper.modules.sync.service import HouseholdWrite


def split_item(write: HouseholdWrite, item_id: UUID, split: ItemSplit) -> list[Item]:
    """Move split.quantity into a new row that has split.changes, and return the changed rows.

    If split.quantity is all that remains, or more, the changes apply to the item itself.
    """
    item = get_item(write.household_id, item_id)
    if split.id == item_id:
        raise ValidationFailedError({"id": ["id must differ from item_id"]})
    if existing_part := find_item(write.household_id, split.id):
        return [item, existing_part]

    timestamp = write.clamp_timestamp(split.updated_at)
    if split.quantity >= item.quantity:
        apply_item_changes(write, item, split.changes, timestamp)
        return [item]

    fraction = round(item.fraction * split.quantity / item.quantity, FRACTION_SCALE)
    part = insert_copy(write, item, id=split.id, quantity=split.quantity, fraction=fraction)
    # A relative change never loses a conflict, so it is dated no earlier than what it changes.
    apply_item_changes(write, part, split.changes, max(timestamp, part.created_at))
    remainder = {"quantity": item.quantity - split.quantity}
    apply_latest_changes(
        write, item, remainder, max(timestamp, get_field_timestamp(item, "quantity"))
    )
    item.fraction -= part.fraction
    enforce_item_limit(write.household_id)
    return [item, part]


def insert_copy(write: HouseholdWrite, item: Item, **overrides: object) -> Item:
    values = {column.name: getattr(item, column.name) for column in Item.__table__.columns}
    values.update(overrides, field_timestamps={})
    return insert_missing_rows(write, Item, [values])[0]


def merge_item(write: HouseholdWrite, item_id: UUID, part_id: UUID) -> Item:
    """Delete part_id, and return the row that now holds its quantity.

    That row is item_id, or a new active copy of it if item_id has been closed since the split.
    """
    item = get_item(write.household_id, item_id)
    part = get_item(write.household_id, part_id)
    if part is item or part.unit is not item.unit:
        raise ValidationFailedError({"part_id": ["part_id must be another item in the same unit"]})
    db.session.delete(part)
    write.publish_change(ChangeType.ITEMS, deleted_id=part_id)
    # A split gives both rows one revision, so with equal revisions the item was already closed.
    if item.status is not ItemStatus.ACTIVE and item.revision != part.revision:
        return restore_part(write, item, part)
    if item.quantity + part.quantity > MAX_QUANTITY:
        raise ValidationFailedError({"part_id": [f"The total quantity exceeds {MAX_QUANTITY}"]})
    item.quantity += part.quantity
    item.fraction = min(item.fraction + part.fraction, Decimal(1))
    item.revision = write.revision
    return item


def restore_part(write: HouseholdWrite, item: Item, part: Item) -> Item:
    copy = insert_copy(write, item, id=uuid4(), quantity=part.quantity, fraction=part.fraction)
    apply_item_changes(write, copy, ItemChanges(status=ItemStatus.ACTIVE), write.now)
    return copy
