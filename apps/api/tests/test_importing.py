import pytest

from crisper.importing import clean_text, is_web_url


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Crème fraîche Süß", "Crème fraîche Süß"),
        ("Salt &amp; vinegar", "Salt & vinegar"),
        ("&#188; cup", "¼ cup"),
        ("Sage&regano M&M's", "Sage&regano M&M's"),
        ("  Whole \u00a0milk\n", "Whole milk"),
        ("Whole\x00milk\ud800", "Whole milk"),
    ],
)
def test_text_becomes_one_storable_line(text, expected):
    assert clean_text(text) == expected


@pytest.mark.parametrize("url", ["http://example.com", "HTTPS://example.com/crème?size=2"])
def test_http_url_is_a_web_url(url):
    assert is_web_url(url)


@pytest.mark.parametrize(
    "url",
    [
        "",
        "/soup",
        "https:///soup",
        "javascript:alert(1)",
        "ftp://example.com/soup",
        "https://example.com/two words",
        "https://example.com/\x00",
        "https://example.com/" + "a" * 500,
    ],
)
def test_other_text_is_not_a_web_url(url):
    assert not is_web_url(url)
