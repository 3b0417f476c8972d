from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import build_length_check
from crisper.modules.sync.models import SyncedRow

MAX_NAME_LENGTH = 60
MAX_BRAND_LENGTH = 60
MAX_NOTE_LENGTH = 500
MAX_URL_LENGTH = 500
MAX_QUANTITY = 9999
MAX_PRICE = 99_999_999
QUANTITY_SCALE = 3
PRICE_SCALE = 2
FRACTION_SCALE = 6
# Matches "05000112637922".
BARCODE_PATTERN = "^[0-9]{4,40}$"


class StorageLocation(StrEnum):
    FRIDGE = auto()
    FREEZER = auto()
    PANTRY = auto()


class Unit(StrEnum):
    PIECES = "pcs"
    GRAMS = "g"
    KILOGRAMS = "kg"
    MILLILITRES = "ml"
    LITRES = "l"


class ItemStatus(StrEnum):
    ACTIVE = auto()
    USED = auto()
    DISCARDED = auto()


class AddedVia(StrEnum):
    MANUAL = auto()
    BARCODE = auto()
    RECEIPT = auto()
    SHOPPING = auto()


class Item(SyncedRow):
    __tablename__ = "items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["household_id", "category_id"],
            ["categories.household_id", "categories.id"],
            ondelete="CASCADE",
        ),
        Index(None, "household_id", "revision"),
        Index(
            "ix_items_active",
            "household_id",
            "expiry_date",
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "ix_items_history",
            "household_id",
            "closed_at",
            "id",
            postgresql_where=text("closed_at IS NOT NULL"),
        ),
        Index(
            "ix_items_discarded",
            "household_id",
            "closed_at",
            postgresql_where=text("status = 'discarded'"),
        ),
        Index(None, "closed_by", postgresql_where=text("closed_by IS NOT NULL")),
        build_length_check("name", MAX_NAME_LENGTH),
        build_length_check("brand", MAX_BRAND_LENGTH),
        build_length_check("note", MAX_NOTE_LENGTH),
        build_length_check("image_url", MAX_URL_LENGTH),
        build_length_check("receipt_image_url", MAX_URL_LENGTH),
        CheckConstraint(f"barcode ~ '{BARCODE_PATTERN}'", name="barcode_format"),
        CheckConstraint(f"quantity > 0 AND quantity <= {MAX_QUANTITY}", name="quantity_range"),
        CheckConstraint(f"price BETWEEN 0 AND {MAX_PRICE}", name="price_range"),
        CheckConstraint("fraction BETWEEN 0 AND 1", name="fraction_range"),
        CheckConstraint("expiry_date BETWEEN '1970-01-01' AND '2199-12-31'", name="expiry_range"),
        CheckConstraint("(status = 'active') = (closed_at IS NULL)", name="closed_at_status"),
    )

    name: Mapped[str]
    brand: Mapped[str | None]
    barcode: Mapped[str | None]
    image_url: Mapped[str | None]
    receipt_image_url: Mapped[str | None]
    category_id: Mapped[UUID]
    location: Mapped[StorageLocation]
    quantity: Mapped[Decimal] = mapped_column(Numeric(7, QUANTITY_SCALE))
    unit: Mapped[Unit]
    # The price of the whole purchase, and the part of that purchase that this row holds.
    price: Mapped[Decimal | None] = mapped_column(Numeric(10, PRICE_SCALE))
    fraction: Mapped[Decimal] = mapped_column(Numeric(7, FRACTION_SCALE), server_default="1")
    expiry_date: Mapped[date | None]
    first_alert_date: Mapped[date | None]
    opened: Mapped[bool]
    note: Mapped[str | None]
    status: Mapped[ItemStatus] = mapped_column(server_default=ItemStatus.ACTIVE.value)
    added_via: Mapped[AddedVia]
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))


# Literals, because a prepared statement cannot match a parameter to a partial index.
IS_ACTIVE = Item.status == literal_column("'active'")
IS_DISCARDED = Item.status == literal_column("'discarded'")
