"""Cleaning of values that the import commands read from third-party files."""

import html
import re

from crisper.modules.items.models import MAX_URL_LENGTH

# Whitespace, plus the control characters and lone surrogates that PostgreSQL cannot store.
SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\ud800-\udfff]+")
# Matches "&amp;" or "&#188;".
HTML_ENTITY_PATTERN = re.compile(r"&#?\w{1,32};")
# Matches "https://example.com/soup?page=2".
WEB_URL_PATTERN = re.compile(r"https?://[^\s/?#]+\S*", re.IGNORECASE)


def decode_entities(text: str) -> str:
    # html.unescape alone also decodes without a semicolon, as in the "&reg" of "mild&regular".
    return HTML_ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)


def clean_text(text: str) -> str:
    """Return text on one line, trimmed, with its HTML entities decoded."""
    return SEPARATOR_PATTERN.sub(" ", decode_entities(text)).strip()


def is_web_url(url: str) -> bool:
    """Return whether url is an absolute http(s) URL of at most MAX_URL_LENGTH characters."""
    if len(url) > MAX_URL_LENGTH or not url.isprintable():
        return False
    return WEB_URL_PATTERN.fullmatch(url) is not None
