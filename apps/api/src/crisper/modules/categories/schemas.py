from typing import Annotated
from uuid import UUID

from pydantic import MISSING, BaseModel, Field

from crisper.modules.categories.models import (
    MAX_CATEGORY_NAME_LENGTH,
    MAX_REMINDER_DAYS,
    MAX_SHELF_DAYS,
    SeedKey,
)
from crisper.modules.categories.seeds import OTHER_SEED
from crisper.schemas import ResponseSchema, constrain_text

CategoryName = Annotated[str, constrain_text(MAX_CATEGORY_NAME_LENGTH)]
ReminderDays = Annotated[int, Field(strict=True, ge=0, le=MAX_REMINDER_DAYS)]
ShelfDays = Annotated[int, Field(strict=True, ge=1, le=MAX_SHELF_DAYS)]


class CategoryCreate(BaseModel):
    name: CategoryName
    reminder_days: ReminderDays = OTHER_SEED.reminder_days
    default_shelf_days: ShelfDays = OTHER_SEED.default_shelf_days


class CategoryUpdate(BaseModel):
    name: CategoryName | MISSING = MISSING
    reminder_days: ReminderDays | MISSING = MISSING
    default_shelf_days: ShelfDays | MISSING = MISSING


class CategoryResponse(ResponseSchema):
    id: UUID
    household_id: UUID
    name: str
    reminder_days: int
    default_shelf_days: int
    sort_order: int
    seed_key: SeedKey | None
