from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, BaseModel, Field, WithJsonSchema

from crisper.modules.items import models
from crisper.modules.items.models import AddedVia, ItemStatus, StorageLocation, Unit
from crisper.modules.media.models import MEDIA_PATH
from crisper.modules.sync.schemas import SyncedRowResponse
from crisper.schemas import BlankAsNull, DateInput, Timestamp, TimestampInput, constrain_text

MAX_BATCH_SIZE = 200
DEFAULT_HISTORY_PAGE_SIZE = 50
MAX_HISTORY_PAGE_SIZE = 200
MIN_QUANTITY = Decimal("0.001")
NEXT_CURSOR_HEADER = "Next-Cursor"
# Matches "https://example.com/milk.jpg".
IMAGE_URL_PATTERN = r"^https?://[^\s\x00]+$"
# Matches "/media/<uuid>". The app loads it with its bearer token, so no other host is allowed.
MEDIA_URL_PATTERN = f"^{MEDIA_PATH}/[0-9a-f-]{{36}}$"
# Matches closed_at in Unix microseconds, "_" and the item's id: "1799441730000000_0f8f...950e".
CURSOR_PATTERN = "^[0-9]{1,17}_[0-9a-f]{32}$"

ItemName = Annotated[str, constrain_text(models.MAX_NAME_LENGTH)]
Brand = Annotated[str, constrain_text(models.MAX_BRAND_LENGTH, min_length=0), BlankAsNull]
Note = Annotated[str, constrain_text(models.MAX_NOTE_LENGTH, min_length=0), BlankAsNull]
Barcode = Annotated[str, Field(pattern=models.BARCODE_PATTERN)]
ImageUrl = Annotated[str, Field(max_length=models.MAX_URL_LENGTH, pattern=IMAGE_URL_PATTERN)]
MediaUrl = Annotated[str, Field(pattern=MEDIA_URL_PATTERN)]
# Amounts are rounded, not refused: a client's floating-point 0.30000000000000004 means 0.3.
Quantity = Annotated[
    Decimal,
    Field(ge=MIN_QUANTITY, le=models.MAX_QUANTITY),
    AfterValidator(lambda value: round(value, models.QUANTITY_SCALE)),
    WithJsonSchema(
        {"type": "number", "minimum": float(MIN_QUANTITY), "maximum": models.MAX_QUANTITY}
    ),
]
Price = Annotated[
    Decimal,
    Field(ge=0, le=models.MAX_PRICE),
    AfterValidator(lambda value: round(value, models.PRICE_SCALE)),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": models.MAX_PRICE}),
]


class ItemCreate(BaseModel):
    id: UUID
    name: ItemName
    category_id: UUID
    location: StorageLocation
    brand: Brand | None = None
    barcode: Barcode | None = None
    image_url: ImageUrl | None = None
    receipt_image_url: MediaUrl | None = None
    quantity: Quantity = Field(default=1, validate_default=True)
    unit: Unit = Unit.PIECES
    price: Price | None = None
    expiry_date: DateInput | None = None
    opened: bool = False
    note: Note | None = None
    added_via: AddedVia = AddedVia.MANUAL
    updated_at: TimestampInput | None = None


class ItemBatchCreate(BaseModel):
    items: list[ItemCreate] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class ItemChanges(BaseModel):
    name: ItemName | MISSING = MISSING
    category_id: UUID | MISSING = MISSING
    location: StorageLocation | MISSING = MISSING
    brand: Brand | MISSING | None = MISSING
    barcode: Barcode | MISSING | None = MISSING
    image_url: ImageUrl | MISSING | None = MISSING
    receipt_image_url: MediaUrl | MISSING | None = MISSING
    quantity: Quantity | MISSING = MISSING
    unit: Unit | MISSING = MISSING
    price: Price | MISSING | None = MISSING
    expiry_date: DateInput | MISSING | None = MISSING
    opened: bool | MISSING = MISSING
    note: Note | MISSING | None = MISSING
    status: ItemStatus | MISSING = MISSING


class ItemUpdate(ItemChanges):
    updated_at: TimestampInput


class ItemSplit(BaseModel):
    id: UUID
    quantity: Quantity
    changes: ItemChanges
    updated_at: TimestampInput


class ItemMerge(BaseModel):
    part_id: UUID


class HistoryQuery(BaseModel):
    cursor: Annotated[str, Field(pattern=CURSOR_PATTERN)] | None = None
    limit: int = Field(default=DEFAULT_HISTORY_PAGE_SIZE, ge=1, le=MAX_HISTORY_PAGE_SIZE)


class HistoryHeaders(BaseModel):
    next_cursor: str | None = Field(default=None, alias=NEXT_CURSOR_HEADER)


class ItemResponse(SyncedRowResponse):
    name: str
    brand: str | None
    barcode: str | None
    image_url: str | None
    receipt_image_url: str | None
    category_id: UUID
    location: StorageLocation
    quantity: float
    unit: Unit
    price: float | None
    fraction: float
    expiry_date: date | None
    opened: bool
    note: str | None
    status: ItemStatus
    added_via: AddedVia
    closed_at: Timestamp | None
    closed_by: UUID | None
