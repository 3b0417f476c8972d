"""The forms that one barcode can take. Every function expects a string of ASCII digits."""

import re

GTIN_8_LENGTH = 8
GTIN_13_LENGTH = 13

# Matches "2112345004501": an item number, then a price or weight and the check digit.
IN_STORE_PATTERN = re.compile(r"(?P<item_number>(?:02|2\d)\d{5})\d{6}")
# Matches "03523322".
UPC_E_PATTERN = re.compile(r"0\d{7}")


def normalize_barcode(code: str) -> str:
    """Return code padded as Open Food Facts stores it: to 8 digits, or else to 13."""
    significant_digits = code.lstrip("0")
    is_short = len(significant_digits) <= GTIN_8_LENGTH
    return significant_digits.zfill(GTIN_8_LENGTH if is_short else GTIN_13_LENGTH)


def find_in_store_prefix(code: str) -> str | None:
    """Return the digits that identify the item if code embeds a price or weight, else None."""
    match = IN_STORE_PATTERN.fullmatch(normalize_barcode(code))
    return match["item_number"] if match else None


def list_possible_gtins(code: str) -> list[str]:
    """Return the normalized GTINs that code can stand for, likeliest first.

    Exactly 8 digits can be an EAN-8 or a UPC-E. A padded code is a GTIN, so it is never a UPC-E.
    """
    gtins = [normalize_barcode(code)]
    if UPC_E_PATTERN.fullmatch(code):
        expanded_code = expand_upc_e(code)
        if has_valid_check_digit(expanded_code):
            gtins.append(normalize_barcode(expanded_code))
    return gtins


def list_catalogue_barcodes(code: str) -> list[str]:
    """Return the keys under which the catalogue can hold code, likeliest first.

    Open Food Facts does not expand UPC-E, so a UPC-A is also looked up in its compressed form.
    """
    return list_possible_gtins(code) + list_upc_e_forms(normalize_barcode(code))


def expand_upc_e(code: str) -> str:
    """Return the 13-digit GTIN of the 8-digit UPC-E code."""
    digits, mode, check_digit = code[1:6], code[6], code[7]
    if mode in "012":
        payload = f"{digits[:2]}{mode}0000{digits[2:]}"
    elif mode in "34":
        payload = f"{digits[: int(mode)]}00000{digits[int(mode) :]}"
    else:
        payload = f"{digits}0000{mode}"
    return f"00{payload}{check_digit}"


def list_upc_e_forms(gtin: str) -> list[str]:
    if len(gtin) != GTIN_13_LENGTH:
        return []
    payload, check_digit = gtin[2:12], gtin[12]
    compressed_payloads = [
        f"{payload[:2]}{payload[7:]}{payload[2]}",
        f"{payload[:3]}{payload[8:]}3",
        f"{payload[:4]}{payload[9]}4",
        f"{payload[:5]}{payload[9]}",
    ]
    candidates = (f"0{compressed}{check_digit}" for compressed in compressed_payloads)
    return [candidate for candidate in candidates if expand_upc_e(candidate) == gtin]


def has_valid_check_digit(gtin: str) -> bool:
    digits = [int(digit) for digit in reversed(gtin)]
    return (sum(digits[0::2]) + 3 * sum(digits[1::2])) % 10 == 0
