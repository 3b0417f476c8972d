from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select

from crisper.database import db
from crisper.errors import NotFoundError
from crisper.modules.categories.models import Category
from crisper.modules.items.models import Item
from crisper.modules.products.barcodes import (
    GTIN_13_LENGTH,
    find_in_store_prefix,
    list_catalogue_barcodes,
    list_possible_gtins,
)
from crisper.modules.products.models import Product
from crisper.modules.products.schemas import BarcodeLookupResponse


def look_up_barcode(household_id: UUID, code: str) -> BarcodeLookupResponse:
    product = find_household_product(household_id, code)
    # Each shop assigns its own in-store codes, so the catalogue's product would be another one.
    if product is None and find_in_store_prefix(code) is None:
        product = find_catalogue_product(household_id, code)
    if product is None:
        raise NotFoundError("product_not_found", f"code={code} matches no product")
    return product


def find_household_product(household_id: UUID, code: str) -> BarcodeLookupResponse | None:
    """Return the household's newest purchase with code, whether it is active or closed."""
    source = literal("household").label("source")
    statement = (
        select(Item.name, Item.brand, Item.image_url, Item.category_id, source)
        .where(Item.household_id == household_id, build_item_barcode_filter(code))
        .order_by(Item.created_at.desc(), Item.revision.desc())
        .limit(1)
    )
    row = db.session.execute(statement).first()
    return BarcodeLookupResponse.model_validate(row) if row else None


def build_item_barcode_filter(code: str) -> ColumnElement[bool]:
    significant_digits = func.ltrim(Item.barcode, "0")
    if prefix := find_in_store_prefix(code):
        return significant_digits.like(prefix.ljust(GTIN_13_LENGTH, "_").lstrip("0"))
    return significant_digits.in_([gtin.lstrip("0") for gtin in list_possible_gtins(code)])


def find_catalogue_product(household_id: UUID, code: str) -> BarcodeLookupResponse | None:
    barcodes = list_catalogue_barcodes(code)
    is_household_category = and_(
        Category.household_id == household_id,
        Category.seed_key == Product.seed_key,
        Category.deleted_at.is_(None),
    )
    source = literal("catalogue").label("source")
    statement = (
        select(
            Product.name, Product.brand, Product.image_url, Category.id.label("category_id"), source
        )
        .outerjoin_from(Product, Category, is_household_category)
        .where(Product.barcode.in_(barcodes))
        .order_by((Product.barcode == barcodes[0]).desc())
        .limit(1)
    )
    row = db.session.execute(statement).first()
    return BarcodeLookupResponse.model_validate(row) if row else None
