import pytest

from crisper.modules.categories.models import SeedKey
from crisper.modules.products.open_food_facts import InvalidExportError, SkipReason, read_products


def read_row(**overrides):
    fields = {"code": "5012345678900", "product_name": "Whole Milk", **overrides}
    lines = ["\t".join(fields) + "\n", "\t".join(fields.values()) + "\n"]
    (result,) = read_products(iter(lines))
    return result


def test_columns_are_selected_by_name():
    lines = ["brands\tcreator\tproduct_name\tcode\r\n", "\r\n", "Acme\tsam\tOats\t034000470693\r\n"]

    assert list(read_products(iter(lines))) == [
        {
            "barcode": "0034000470693",
            "name": "Oats",
            "brand": "Acme",
            "image_url": None,
            "seed_key": None,
        }
    ]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Crème fraîche Süß", "Crème fraîche Süß"),
        ('"Big" 12" pizza', '"Big" 12" pizza'),
        ('"Big"', '"Big"'),
        ('"12"" pizza, thin"', '12" pizza, thin'),
        ("Salt &amp; vinegar", "Salt & vinegar"),
        ("Raspberry, " * 8 + "ab", "Raspberry, " * 4 + "Raspberry"),
        ("a" * 30 + " " + "b" * 29 + " c", "a" * 30 + " " + "b" * 29),
        ("a" * 90, "a" * 60),
    ],
)
def test_name_fits_an_item(name, expected):
    assert read_row(product_name=name)["name"] == expected


@pytest.mark.parametrize("column", ["abbreviated_product_name", "generic_name"])
def test_empty_name_falls_back_to_another_column(column):
    assert read_row(product_name="", **{column: "Milk"})["name"] == "Milk"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"brands": "Acme,  Acme Foods Ltd", "brands_en": "acme"}, "Acme"),
        ({"brands_en": "Meadow,Acme", "brands_tags": "xx:meadow"}, "Meadow"),
        ({"brands_en": "", "brands_tags": "xx:meadow,xx:acme"}, "meadow"),
        ({"brands": " , "}, None),
    ],
)
def test_brand_is_the_first_of_the_preferred_column(fields, expected):
    assert read_row(**fields)["brand"] == expected


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://example.com/products/1.jpg", "https://example.com/products/1.jpg"),
        ("https://example.com/products/invalid/1.jpg", None),
        ("products/1.jpg", None),
    ],
)
def test_only_a_usable_image_url_is_kept(url, expected):
    assert read_row(image_url=url)["image_url"] == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("en:dairies,en:milks", SeedKey.DAIRY),
        ("en:vegetables,en:frozen-foods", SeedKey.FROZEN),
        ("en:seafood,en:fishes,en:canned-foods", SeedKey.CANNED),
        ("en:beverages,en:tea-bags", SeedKey.DRY_GOODS),
        ("en:plant-based-foods-and-beverages", None),
        ("en:null", None),
    ],
)
def test_category_tags_give_the_seed_key(tags, expected):
    assert read_row(categories_tags=tags)["seed_key"] == expected


def test_very_long_field_is_read():
    assert read_row(ingredients_text="a" * 200_000)["name"] == "Whole Milk"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"code": "00000123"}, SkipReason.INVALID_BARCODE),
        ({"code": "1" * 41}, SkipReason.INVALID_BARCODE),
        ({"code": "5.01235E+12"}, SkipReason.INVALID_BARCODE),
        ({"code": "2000000012345"}, SkipReason.IN_STORE_BARCODE),
        ({"product_name": " "}, SkipReason.MISSING_NAME),
        ({"product_name": "Cr\ufffdme"}, SkipReason.INVALID_ENCODING),
        ({"product_name": "Whole\tMilk"}, SkipReason.COLUMN_COUNT),
    ],
)
def test_unusable_row_gives_its_reason(fields, expected):
    assert read_row(**fields) == expected


@pytest.mark.parametrize("lines", [[], ["code,product_name\n"], ["code\tname\n"]])
def test_header_without_a_required_column_is_refused(lines):
    with pytest.raises(InvalidExportError, match="product_name column"):
        list(read_products(iter(lines)))
