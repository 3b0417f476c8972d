from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, build_length_check
from crisper.modules.categories.models import SeedKey
from crisper.modules.items.models import MAX_BRAND_LENGTH, MAX_NAME_LENGTH, MAX_URL_LENGTH

MAX_BARCODE_LENGTH = 40


class Product(Base):
    """An entry of the shared catalogue. Its limits are those of the item that it prefills."""

    __tablename__ = "products"
    __table_args__ = (
        # A counted repetition, {4,40}, is seven times as slow to check during an import.
        CheckConstraint("barcode ~ '^[0-9]+$'", name="barcode_format"),
        build_length_check("barcode", MAX_BARCODE_LENGTH),
        build_length_check("name", MAX_NAME_LENGTH),
        build_length_check("brand", MAX_BRAND_LENGTH),
        build_length_check("image_url", MAX_URL_LENGTH),
    )

    # In the form that normalize_barcode returns.
    barcode: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    brand: Mapped[str | None]
    image_url: Mapped[str | None]
    seed_key: Mapped[SeedKey | None]
