from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from crisper.database import build_length_check
from crisper.modules.items.models import MAX_NAME_LENGTH
from crisper.modules.sync.models import SyncedRow

MAX_QUANTITY_TEXT_LENGTH = 20


class ShoppingEntry(SyncedRow):
    __tablename__ = "shopping_entries"
    __table_args__ = (
        Index(None, "household_id", "revision"),
        build_length_check("name", MAX_NAME_LENGTH),
        build_length_check("quantity", MAX_QUANTITY_TEXT_LENGTH),
    )

    name: Mapped[str]
    quantity: Mapped[str | None]
    bought: Mapped[bool]
