import re
import unicodedata
from itertools import filterfalse

# Matches "self" and "raising" in "self-raising".
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return the words of text in lower case, without accents or punctuation."""
    characters = unicodedata.normalize("NFD", text.lower())
    return WORD_PATTERN.findall("".join(filterfalse(unicodedata.combining, characters)))
