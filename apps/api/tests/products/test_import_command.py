import gzip

import pytest

from crisper.modules.products.importer import BATCH_ROW_COUNT
from crisper.modules.products.models import Product
from tests.factories import load_rows


def build_export(*rows):
    return "".join(f"{row}\n" for row in ["code\tproduct_name", *rows]).encode()


def list_product_names():
    return sorted(product.name for product in load_rows(Product))


@pytest.fixture
def run_import(app, tmp_path):
    def run_import_of(content):
        path = tmp_path / "products.csv"
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["import-products", str(path)])

    return run_import_of


@pytest.mark.parametrize(
    "encode",
    [bytes, gzip.compress, lambda data: b"\xef\xbb\xbf" + data],
    ids=["plain", "gzip", "bom"],
)
def test_imported_product_can_be_looked_up(run_import, member_client, encode):
    run_import(encode(build_export("036000291452\tCrème fraîche Süß")))

    assert member_client.get("/lookup/barcode/00036000291452").json["name"] == "Crème fraîche Süß"


def test_repeated_import_updates_rows_in_place(run_import):
    run_import(build_export("5012345678900\tMilk", "95012346\tOats"))

    run_import(build_export("5012345678900\tWhole Milk", "95012346\tOats"))

    assert list_product_names() == ["Oats", "Whole Milk"]


def test_last_row_with_a_barcode_wins(run_import):
    run_import(build_export("036000291452\tFirst", "0036000291452\tSecond"))

    assert list_product_names() == ["Second"]


def test_every_batch_is_stored(run_import):
    rows = [f"{5000000000000 + index}\tMilk" for index in range(BATCH_ROW_COUNT + 1)]

    run_import(build_export(*rows))

    assert len(list_product_names()) == BATCH_ROW_COUNT + 1


def test_summary_counts_skipped_rows_by_reason(run_import):
    export = build_export("95012346\tOats", "12\tMilk", "13\tMilk") + b"95012347\tCr\xe8me\n"

    result = run_import(export)

    assert result.output.splitlines() == [
        "Rows imported: 1. Skipped: 3.",
        "  code is not 4 to 40 digits: 2",
        "  name or brand is not valid UTF-8: 1",
    ]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"code,product_name\n95012346,Oats\n", "expected the tab-separated"),
        (gzip.compress(build_export("95012346\tOats"))[:-10], "ended before the end-of-stream"),
        (build_export("12\tMilk"), "holds no usable product"),
    ],
    ids=["commas", "truncated", "unusable"],
)
def test_unusable_file_fails_with_the_cause(run_import, content, expected_message):
    result = run_import(content)

    assert result.exit_code == 1
    assert expected_message in result.output
