from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_

from crisper.database import db
from crisper.modules.items.models import Item
from crisper.modules.items.schemas import HistoryQuery
from crisper.schemas import UNIX_EPOCH

MICROSECOND = timedelta(microseconds=1)


class HistoryPage(NamedTuple):
    items: Sequence[Item]
    next_cursor: str | None


def list_closed_items(household_id: UUID, query: HistoryQuery) -> HistoryPage:
    """Return one page of used and discarded items, newest first."""
    statement = (
        select(Item)
        .where(Item.household_id == household_id, Item.closed_at.is_not(None))
        .order_by(Item.closed_at.desc(), Item.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        statement = statement.where(tuple_(Item.closed_at, Item.id) <= decode_cursor(query.cursor))
    items = db.session.scalars(statement).all()
    next_cursor = encode_cursor(items[-1]) if len(items) > query.limit else None
    return HistoryPage(items[: query.limit], next_cursor)


def encode_cursor(first_item: Item) -> str:
    """Return the cursor of the page that starts with first_item."""
    microseconds = ((first_item.closed_at or UNIX_EPOCH) - UNIX_EPOCH) // MICROSECOND
    return f"{microseconds}_{first_item.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, item_id = cursor.split("_")
    return UNIX_EPOCH + int(microseconds) * MICROSECOND, UUID(item_id)
