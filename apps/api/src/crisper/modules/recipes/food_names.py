"""Normalization of food names, applied to both the indexed text and the query.

Each known name becomes one token. PostgreSQL can then answer from the GIN index alone, whereas a
query that lists synonyms as phrases rechecks word positions in every candidate row.
"""

import re
import tomllib
from collections import defaultdict
from importlib.resources import files
from itertools import chain

from pydantic import BaseModel

from crisper.text import split_words

# The ending of "courgette", "courgettes", "prawns", "berry", "berries" or "chilli".
NOUN_ENDING_PATTERN = re.compile(r"(?:ies|es|[eisy])\b")


class FoodNames(BaseModel, extra="forbid"):
    synonyms: list[list[str]]
    compounds: list[str]
    varieties: dict[str, list[str]]


class FoodVocabulary:
    def __init__(self, food_names: FoodNames) -> None:
        other_names = chain(
            food_names.compounds, food_names.varieties, *food_names.varieties.values()
        )
        # Synonyms come last, so that their shared token replaces a name's own.
        name_groups = [[name] for name in other_names] + food_names.synonyms
        self._tokens_by_key = {
            build_name_key(split_words(name)): "".join(split_words(names[0]))
            for names in name_groups
            for name in names
        }
        self._max_word_count = max(map(len, self._tokens_by_key))
        self._general_tokens: dict[str, list[str]] = defaultdict(list)
        for general_name, varieties in food_names.varieties.items():
            for variety in varieties:
                self._general_tokens[self.normalize_name(variety)].append(
                    self.normalize_name(general_name)
                )

    def normalize_name(self, name: str) -> str:
        """Return name as it is indexed: "fresh springonions" for "Fresh scallion"."""
        return " ".join(self._split_tokens(name))

    def build_search_text(self, ingredients: list[str]) -> str:
        """Return the normalized ingredients, followed by their general names."""
        tokens = [token for line in ingredients for token in self._split_tokens(line)]
        return " ".join(chain(tokens, *(self._general_tokens.get(token, []) for token in tokens)))

    def _split_tokens(self, text: str) -> list[str]:
        """Return the words of text, with each longest run that is a known name as one token."""
        words = split_words(text)
        key = build_name_key(words)
        tokens = []
        start = 0
        while start < len(words):
            end = min(start + self._max_word_count, len(words))
            while end > start + 1 and key[start:end] not in self._tokens_by_key:
                end -= 1
            tokens.append(self._tokens_by_key.get(key[start:end], words[start]))
            start = end
        return tokens


def build_name_key(words: list[str]) -> tuple[str, ...]:
    return tuple(NOUN_ENDING_PATTERN.sub("", word) for word in words)


FOOD_NAMES_FILE = files("crisper.modules.recipes") / "data" / "food-names.toml"
FOOD_NAMES = FoodNames(**tomllib.loads(FOOD_NAMES_FILE.read_text("utf-8")))

food_vocabulary = FoodVocabulary(FOOD_NAMES)
