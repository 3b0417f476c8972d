import json
from datetime import datetime

from sqlalchemy import func, select

from crisper.database import db
from crisper.modules.accounts.schemas import ProfileResponse
from crisper.modules.accounts.service import get_user
from crisper.modules.categories.models import Category
from crisper.modules.categories.service import SELECT_CATEGORIES_JSON
from crisper.modules.exports.inventory_csv import format_inventory_csv
from crisper.modules.exports.schemas import ExportedHousehold
from crisper.modules.households.service import get_household
from crisper.modules.items.models import IS_ACTIVE, Item
from crisper.modules.items.schemas import ItemResponse
from crisper.modules.sessions.caller import Caller, Member
from crisper.modules.shopping.service import SELECT_ENTRIES_JSON
from crisper.modules.sync.queries import build_json_list_query
from crisper.schemas import format_timestamp

JSON_LIST_QUERIES = {
    "categories": SELECT_CATEGORIES_JSON,
    "items": build_json_list_query(Item, ItemResponse, order_by=Item.created_at),
    "shopping_entries": SELECT_ENTRIES_JSON,
}


def export_inventory(member: Member) -> bytes:
    """Return the active items as CSV, soonest expiry first."""
    statement = (
        select(Item, Category.name)
        .join_from(Item, Category)
        .where(Item.household_id == member.household_id, IS_ACTIVE)
        .order_by(Item.expiry_date, func.lower(Item.name))
    )
    return format_inventory_csv(db.session.execute(statement), member.timezone)


def export_account(caller: Caller, now: datetime) -> str:
    """Return an AccountExportResponse as JSON.

    PostgreSQL serializes the lists: a history of several years would block the worker for seconds.
    """
    household = ExportedHousehold.model_validate(get_household(caller)) if caller.member else None
    json_by_field = {
        "exported_at": json.dumps(format_timestamp(now)),
        "profile": ProfileResponse.model_validate(get_user(caller.user_id)).model_dump_json(),
        "household": household.model_dump_json() if household else "null",
    }
    parameters = {"household_id": household.id if household else None}
    for field, query in JSON_LIST_QUERIES.items():
        json_by_field[field] = db.session.scalars(query, parameters).one()
    return "{" + ",\n".join(f'"{field}": {value}' for field, value in json_by_field.items()) + "}"
