from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, build_length_check
from crisper.modules.categories.models import SeedKey
from crisper.modules.items.models import (
    BARCODE_PATTERN,
    MAX_BRAND_LENGTH,
    MAX_NAME_LENGTH,
    MAX_URL_LENGTH,
)


class Product(Base):
    """An entry of the shared catalogue. Its limits are those of the item that it prefills."""

    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint(f"barcode ~ '{BARCODE_PATTERN}'", name="barcode_format"),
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
