"""Formats items as a CSV file for a spreadsheet."""

import csv
import io
import re
from collections.abc import Iterable
from zoneinfo import ZoneInfo

from crisper.modules.items.models import PRICE_SCALE, Item

# There is no barcode column, because a spreadsheet would show 05012345678900 as 5.01235E+12.
HEADER = (
    "Name",
    "Brand",
    "Category",
    "Location",
    "Quantity",
    "Unit",
    "Expiry date",
    "Opened",
    "Price",
    "Note",
    "Added on",
)
# The position before the "=" of "=1+1", and of "a;=1+1", which Excel splits in many locales.
# East Asian locales also accept the full-width signs.
FORMULA_START_PATTERN = re.compile(r"(?:^|(?<=[;\t]))(?=[=+\-@\uff1d\uff0b\uff0d\uff20])")


def format_inventory_csv(rows: Iterable[tuple[Item, str]], timezone: ZoneInfo) -> bytes:
    """Format rows of an item and its category's name."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    writer.writerows(build_cells(item, category_name, timezone) for item, category_name in rows)
    # Without a byte order mark, Excel reads UTF-8 in the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")


def build_cells(item: Item, category_name: str, timezone: ZoneInfo) -> tuple[object, ...]:
    return (
        escape_text(item.name),
        escape_text(item.brand),
        escape_text(category_name),
        item.location.capitalize(),
        f"{item.quantity.normalize():f}",
        item.unit,
        item.expiry_date,
        "Yes" if item.opened else "No",
        None if item.price is None else round(item.price * item.fraction, PRICE_SCALE),
        escape_text(item.note),
        item.created_at.astimezone(timezone).date(),
    )


def escape_text(text: str | None) -> str:
    """Insert an apostrophe wherever a spreadsheet could start a formula in text."""
    return FORMULA_START_PATTERN.sub("'", text or "")
