import pytest

from crisper.modules.products.barcodes import (
    find_in_store_prefix,
    list_catalogue_barcodes,
    list_possible_gtins,
    normalize_barcode,
)

UPC_E_PAIRS = [
    ("03523322", "0035200002332"),
    ("04064337", "0040600000437"),
    ("04139344", "0041390000034"),
    ("01234565", "0012345000065"),
]


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("1234", "00001234"),
        ("00000095012346", "95012346"),
        ("123456789", "0000123456789"),
        ("034000470693", "0034000470693"),
        ("05012345678900", "5012345678900"),
        ("15012345678907", "15012345678907"),
    ],
)
def test_code_is_padded_to_8_or_13_digits(code, expected):
    assert normalize_barcode(code) == expected


@pytest.mark.parametrize(("upc_e", "gtin"), UPC_E_PAIRS)
def test_eight_digits_can_be_a_upc_e(upc_e, gtin):
    assert list_possible_gtins(upc_e) == [upc_e, gtin]


@pytest.mark.parametrize("code", ["00000001234565", "03523321", "95012346"])
def test_other_short_code_is_not_expanded(code):
    assert list_possible_gtins(code) == [code[-8:]]


@pytest.mark.parametrize(("upc_e", "gtin"), UPC_E_PAIRS)
def test_catalogue_keys_include_the_compressed_form(upc_e, gtin):
    assert list_catalogue_barcodes(gtin) == [gtin, upc_e]


@pytest.mark.parametrize("gtin", ["0036000291452", "5035200002332"])
def test_incompressible_code_has_one_catalogue_key(gtin):
    assert list_catalogue_barcodes(gtin) == [gtin]


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("2112345004501", "2112345"),
        ("02112345004501", "2112345"),
        ("212345004508", "0212345"),
        ("20123451", None),
        ("5012345678900", None),
        ("21123450045012", None),
    ],
)
def test_only_an_in_store_code_has_a_prefix(code, expected):
    assert find_in_store_prefix(code) == expected
