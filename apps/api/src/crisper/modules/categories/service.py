from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update

from crisper.changes import ChangeType
from crisper.database import db
from crisper.errors import ConflictError, NotFoundError
from crisper.modules.categories.models import Category, SeedKey
from crisper.modules.categories.schemas import CategoryCreate, CategoryResponse, CategoryUpdate
from crisper.modules.items.models import IS_ACTIVE, Item
from crisper.modules.sync.queries import build_json_list_query
from crisper.modules.sync.service import HouseholdWrite

MAX_CATEGORIES = 50

SELECT_CATEGORIES_JSON = build_json_list_query(
    Category, CategoryResponse, Category.deleted_at.is_(None), order_by=Category.sort_order
)
SELECT_CATEGORY_STATES = select(
    Category.id, Category.reminder_days, Category.seed_key, Category.deleted_at
).where(Category.household_id == bindparam("household_id"))


class CategoryNotFoundError(NotFoundError):
    def __init__(self, category_id: UUID) -> None:
        super().__init__("category_not_found", f"category_id={category_id} does not exist")


class ResolvedCategory(NamedTuple):
    id: UUID
    reminder_days: int


def select_categories(household_id: UUID) -> Select[Category]:
    return select(Category).filter_by(household_id=household_id, deleted_at=None)


def get_category(household_id: UUID, category_id: UUID) -> Category:
    category = db.session.scalar(select_categories(household_id).filter_by(id=category_id))
    if category is None:
        raise CategoryNotFoundError(category_id)
    return category


def resolve_categories(
    household_id: UUID, category_ids: Collection[UUID]
) -> dict[UUID, ResolvedCategory]:
    """Map each of category_ids to its category, or to Other if that category was deleted."""
    parameters = {"household_id": household_id}
    rows = db.session.connection().execute(SELECT_CATEGORY_STATES, parameters).all()
    other_row = next(row for row in rows if row.seed_key is SeedKey.OTHER)
    target_rows = {row.id: other_row if row.deleted_at else row for row in rows}
    categories = {}
    for category_id in category_ids:
        row = target_rows.get(category_id)
        if row is None:
            raise CategoryNotFoundError(category_id)
        categories[category_id] = ResolvedCategory(row.id, row.reminder_days)
    return categories


def create_category(write: HouseholdWrite, details: CategoryCreate) -> Category:
    categories = db.session.scalars(select_categories(write.household_id)).all()
    if len(categories) >= MAX_CATEGORIES:
        raise ConflictError("category_limit_reached", f"The limit is {MAX_CATEGORIES} categories")
    require_unused_name(write.household_id, details.name)
    sort_order = max(category.sort_order for category in categories) + 1
    category = Category(
        **details.model_dump(), household_id=write.household_id, sort_order=sort_order
    )
    db.session.add(category)
    db.session.flush()
    return category


def update_category(write: HouseholdWrite, category_id: UUID, changes: CategoryUpdate) -> Category:
    category = get_category(write.household_id, category_id)
    previous_reminder_days = category.reminder_days
    values = changes.model_dump()
    if "name" in values:
        require_unused_name(write.household_id, values["name"], ignored_id=category_id)
    for field, value in values.items():
        setattr(category, field, value)
    if category.reminder_days != previous_reminder_days:
        reschedule_first_alerts(category, category.reminder_days)
    return category


def delete_category(write: HouseholdWrite, category_id: UUID) -> None:
    """Mark the category as deleted and move its items to Other."""
    category = get_category(write.household_id, category_id)
    if category.seed_key is SeedKey.OTHER:
        raise ConflictError("category_protected", "The category with seed_key=other is permanent")
    category.deleted_at = write.now
    db.session.flush()
    other = resolve_categories(write.household_id, [category_id])[category_id]
    if other.reminder_days != category.reminder_days:
        reschedule_first_alerts(category, other.reminder_days)
    update_items = update(Item).filter_by(household_id=write.household_id, category_id=category_id)
    # Closed items keep their revision, so that no event is sent for each row of the history.
    db.session.execute(update_items.where(IS_ACTIVE).values(revision=write.revision))
    db.session.execute(update_items.values(category_id=other.id))
    write.publish_change(ChangeType.ITEMS)


def require_unused_name(household_id: UUID, name: str, ignored_id: UUID | None = None) -> None:
    statement = select_categories(household_id).where(func.lower(Category.name) == func.lower(name))
    category = db.session.scalar(statement)
    if category is not None and category.id != ignored_id:
        raise ConflictError("category_name_taken", f"name={name!r} is used by another category")


def reschedule_first_alerts(category: Category, reminder_days: int) -> None:
    """Move each item's first alert to the start of its new window, even if that has passed."""
    db.session.execute(
        update(Item)
        .filter_by(household_id=category.household_id, category_id=category.id)
        .values(first_alert_date=Item.expiry_date - reminder_days)
    )
