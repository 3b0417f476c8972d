"""The import-products command."""

import gzip
import io
import zlib
from collections import Counter
from collections.abc import Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from itertools import islice
from pathlib import Path

import click
from flask.cli import with_appcontext
from pydantic_core import to_json
from sqlalchemy import tuple_
from sqlalchemy.dialects.postgresql import Insert
from tqdm import tqdm

from crisper.database import build_json_insert, db
from crisper.modules.products.models import Product
from crisper.modules.products.open_food_facts import (
    InvalidExportError,
    ProductRow,
    SkipReason,
    read_products,
)

BATCH_ROW_COUNT = 5000
READ_CHUNK_BYTES = 1024 * 1024
GZIP_MAGIC_NUMBER = b"\x1f\x8b"


def build_upsert_statement() -> Insert:
    columns = Product.__table__.columns
    statement = build_json_insert(Product, columns.keys())
    return statement.on_conflict_do_update(
        index_elements=[Product.barcode],
        set_=statement.excluded,
        # Rewriting unchanged rows would double the table's size on each import.
        where=tuple_(*columns).is_distinct_from(tuple_(*statement.excluded)),
    )


UPSERT_PRODUCTS = build_upsert_statement()


@click.command("import-products")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@with_appcontext
def import_products(file: Path) -> None:
    """Add or update products from the Open Food Facts CSV export, plain or gzip."""
    imported_count = 0
    skipped_counts: Counter[SkipReason] = Counter()
    try:
        for batch in read_batches(file):
            products = [result for result in batch if not isinstance(result, SkipReason)]
            store_products(products)
            db.session.commit()
            imported_count += len(products)
            skipped_counts.update(result for result in batch if isinstance(result, SkipReason))
    except (InvalidExportError, OSError, EOFError, zlib.error) as error:
        message = f"Stopped reading {file} after {imported_count:,} imported rows: {error}"
        raise click.ClickException(message) from error
    click.echo(f"Rows imported: {imported_count:,}. Skipped: {skipped_counts.total():,}.")
    for reason, count in skipped_counts.most_common():
        click.echo(f"  {reason}: {count:,}")
    if imported_count == 0:
        raise click.ClickException(f"{file} holds no usable product")


def read_batches(path: Path) -> Iterator[list[ProductRow | SkipReason]]:
    """Parse each batch in another thread while the caller stores the previous one."""
    results = read_products(read_lines(path))

    def read_batch() -> list[ProductRow | SkipReason]:
        return list(islice(results, BATCH_ROW_COUNT))

    with ThreadPoolExecutor(max_workers=1) as executor:
        next_batch = executor.submit(read_batch)
        while batch := next_batch.result():
            next_batch = executor.submit(read_batch)
            yield batch


def read_lines(path: Path) -> Iterator[str]:
    """Yield the lines of a plain or gzip file, and show the progress through its bytes."""
    progress_bar = tqdm(total=path.stat().st_size, unit="B", unit_scale=True, disable=None)
    with progress_bar, path.open("rb") as file:
        is_compressed = file.peek().startswith(GZIP_MAGIC_NUMBER)
        stream = gzip.GzipFile(fileobj=file) if is_compressed else file
        # With errors="replace", an invalid byte costs at most its own row.
        with io.TextIOWrapper(stream, "utf-8-sig", errors="replace") as text:
            while lines := text.readlines(READ_CHUNK_BYTES):
                yield from lines
                progress_bar.update(file.tell() - progress_bar.n)


def store_products(products: Iterable[ProductRow]) -> None:
    # ON CONFLICT cannot change a row twice in one statement, so the last duplicate wins here.
    products_by_barcode = {product["barcode"]: product for product in products}
    parameters = {"rows": to_json(list(products_by_barcode.values())).decode()}
    db.session.connection().execute(UPSERT_PRODUCTS, parameters)
