from typing import Annotated
from uuid import UUID

from pydantic import MISSING, BaseModel

from crisper.modules.items.schemas import ItemName
from crisper.modules.shopping.models import MAX_QUANTITY_TEXT_LENGTH
from crisper.modules.sync.schemas import SyncedRowResponse
from crisper.schemas import BlankAsNull, TimestampInput, constrain_text

QuantityText = Annotated[str, constrain_text(MAX_QUANTITY_TEXT_LENGTH, min_length=0), BlankAsNull]


class ShoppingEntryCreate(BaseModel):
    id: UUID
    name: ItemName
    quantity: QuantityText | None = None
    bought: bool = False
    updated_at: TimestampInput | None = None


class ShoppingEntryUpdate(BaseModel):
    name: ItemName | MISSING = MISSING
    quantity: QuantityText | MISSING | None = MISSING
    bought: bool | MISSING = MISSING
    updated_at: TimestampInput


class ShoppingEntryResponse(SyncedRowResponse):
    name: str
    quantity: str | None
    bought: bool
