"""Reader of the Open Food Facts CSV export: tab-separated, with no quoting or escaping."""

import re
import textwrap
import tomllib
from collections.abc import Iterator
from enum import StrEnum
from importlib.resources import files
from typing import TypedDict

from crisper.importing import clean_text, is_web_url
from crisper.modules.categories.models import SeedKey
from crisper.modules.items.models import MAX_BRAND_LENGTH, MAX_NAME_LENGTH
from crisper.modules.products.barcodes import find_in_store_prefix, normalize_barcode

HEADER_EXCERPT_LENGTH = 60

# Each tuple is in order of preference. Layouts differ, so only REQUIRED_COLUMNS must be present.
NAME_COLUMNS = ("product_name", "abbreviated_product_name", "generic_name")
BRAND_COLUMNS = ("brands", "brands_en", "brands_tags")
COLUMNS = ("code", "categories_tags", "image_url", *NAME_COLUMNS, *BRAND_COLUMNS)
REQUIRED_COLUMNS = ("code", "product_name")

# Matches "0034000470693": 4 to 40 digits after any leading zeros.
BARCODE_PATTERN = re.compile(r"0*[1-9][0-9]{3,39}")
# The "xx:" of "xx:acme".
LANGUAGE_PREFIX_PATTERN = re.compile(r"^[a-z]{2}:")
# Matches '"12"" pizza"' and '"Acme,Meadow"', as a spreadsheet saves them, but not '"Big"'.
QUOTED_FIELD_PATTERN = re.compile(r'"(?=.*(?:,|""))((?:[^"]|"")*)"')

CATEGORY_TAGS_FILE = files("crisper.modules.products") / "data" / "category-tags.toml"
CATEGORY_RULES = [
    (SeedKey(rule["seed_key"]), {f"en:{tag}" for tag in rule["tags"]})
    for rule in tomllib.loads(CATEGORY_TAGS_FILE.read_text("utf-8"))["rules"]
]


class InvalidExportError(ValueError):
    """The file as a whole is not an Open Food Facts export."""


class SkipReason(StrEnum):
    COLUMN_COUNT = "column count differs from the header"
    INVALID_BARCODE = "code is not 4 to 40 digits"
    IN_STORE_BARCODE = "code is an in-store code"
    MISSING_NAME = "product has no name"
    INVALID_ENCODING = "name or brand is not valid UTF-8"


class ProductRow(TypedDict):
    barcode: str
    name: str
    brand: str | None
    image_url: str | None
    seed_key: SeedKey | None


def read_products(lines: Iterator[str]) -> Iterator[ProductRow | SkipReason]:
    """Yield a product, or the reason to skip it, for each non-blank line after the header."""
    rows = (line.split("\t") for line in lines if not line.isspace())
    header = [column.strip().lower() for column in next(rows, [])]
    validate_header(header)
    indexes = {column: header.index(column) for column in COLUMNS if column in header}
    for row in rows:
        if len(row) == len(header):
            yield parse_row(
                {column: unquote_field(row[index].strip()) for column, index in indexes.items()}
            )
        else:
            yield SkipReason.COLUMN_COUNT


def validate_header(header: list[str]) -> None:
    missing_columns = [column for column in REQUIRED_COLUMNS if column not in header]
    if missing_columns:
        first_line = "\t".join(header)[:HEADER_EXCERPT_LENGTH]
        raise InvalidExportError(
            f"the first line has no {' or '.join(missing_columns)} column; expected the "
            f"tab-separated UTF-8 header of the Open Food Facts export, found {first_line!r}"
        )


def unquote_field(field: str) -> str:
    match = field.startswith('"') and QUOTED_FIELD_PATTERN.fullmatch(field)
    return match[1].replace('""', '"') if match else field


def parse_row(fields: dict[str, str]) -> ProductRow | SkipReason:
    code = fields["code"]
    if not BARCODE_PATTERN.fullmatch(code):
        return SkipReason.INVALID_BARCODE
    if find_in_store_prefix(code):
        return SkipReason.IN_STORE_BARCODE
    name = get_first_text(fields, NAME_COLUMNS)
    if not name:
        return SkipReason.MISSING_NAME
    brands = get_first_text(fields, BRAND_COLUMNS).lstrip(", ")
    brand = LANGUAGE_PREFIX_PATTERN.sub("", brands.partition(",")[0]).strip()
    if "\N{REPLACEMENT CHARACTER}" in name + brand:
        return SkipReason.INVALID_ENCODING
    return ProductRow(
        barcode=normalize_barcode(code),
        name=truncate_at_word(name, MAX_NAME_LENGTH),
        brand=truncate_at_word(brand, MAX_BRAND_LENGTH) or None,
        image_url=find_image_url(fields),
        seed_key=find_seed_key(set(fields.get("categories_tags", "").split(","))),
    )


def get_first_text(fields: dict[str, str], columns: tuple[str, ...]) -> str:
    for column in columns:
        if fields.get(column):
            return clean_text(fields[column])
    return ""


def truncate_at_word(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    first_line = textwrap.wrap(text[: max_length + 1], max_length, break_on_hyphens=False)[0]
    return first_line.rstrip(" ,;:&-") or first_line


def find_image_url(fields: dict[str, str]) -> str | None:
    url = fields.get("image_url")
    # The export writes "invalid" in place of the directory of a product whose code it rejects.
    return url if url and is_web_url(url) and "/invalid/" not in url else None


def find_seed_key(tags: set[str]) -> SeedKey | None:
    for seed_key, rule_tags in CATEGORY_RULES:
        if not rule_tags.isdisjoint(tags):
            return seed_key
    return None
