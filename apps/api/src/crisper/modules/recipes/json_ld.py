"""Reader of schema.org Recipe documents in JSON-LD."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import timedelta

import isodate
from pydantic import JsonValue

from crisper.importing import clean_text, decode_entities, is_web_url
from crisper.modules.recipes.models import MAX_TITLE_LENGTH

JsonObject = dict[str, JsonValue]

MAX_DURATION = timedelta(days=90)

# Matches "Recipe", "schema:Recipe" or "https://schema.org/Recipe".
RECIPE_TYPE_PATTERN = re.compile(r"(?:schema:|https?://schema\.org/)?Recipe", re.IGNORECASE)
# Matches "<a href='/salt'>" or "</a>", but not the "<" of "< 1 tsp".
HTML_TAG_PATTERN = re.compile(r"</?[a-z][^<>]*>", re.IGNORECASE)
# A newline, "<br />" or "</li>".
LINE_BREAK_PATTERN = re.compile(r"\n|<br\s*/?>|</li>|</p>", re.IGNORECASE)
# Matches "soup-225x225.jpg", a copy that is too narrow for a card.
THUMBNAIL_PATTERN = re.compile(r"-[1-4]\d\dx\d+\.\w+$")


class InvalidRecipeError(ValueError):
    """A recipe cannot be imported; the message is the reason."""


@dataclass(frozen=True)
class ImportedRecipe:
    title: str
    source_url: str
    image: str | None
    ingredients: list[str]
    total_minutes: int | None


def find_recipe_nodes(value: JsonValue) -> Iterator[JsonObject]:
    """Yield the outermost Recipe nodes at any depth of value."""
    if isinstance(value, dict) and any(map(RECIPE_TYPE_PATTERN.fullmatch, list_types(value))):
        yield value
        return
    for child in list_children(value):
        yield from find_recipe_nodes(child)


def parse_recipe(node: JsonObject, document: JsonValue) -> ImportedRecipe:
    """Return the recipe in node, resolving references to the other nodes of document."""
    title = next(filter(None, map(strip_markup, list_strings(node.get("name")))), None)
    if title is None:
        raise InvalidRecipeError("the recipe has no name")
    ingredients = parse_ingredients(node.get("recipeIngredient") or node.get("ingredients"))
    if not ingredients:
        raise InvalidRecipeError(f"{title!r} has no recipeIngredient")
    source_url = find_source_url(node, document)
    if source_url is None:
        raise InvalidRecipeError(f"{title!r} has no http(s) url, mainEntityOfPage or @id")
    return ImportedRecipe(
        title=title[:MAX_TITLE_LENGTH],
        source_url=source_url,
        image=find_image_url(node, document, source_url),
        ingredients=ingredients,
        total_minutes=calculate_total_minutes(node),
    )


def parse_ingredients(value: JsonValue) -> list[str]:
    lines = list_strings(value, keys=("@value", "name"))
    # Some sites put the whole list in one string. In a real list, a line break is only wrapping.
    if len(lines) == 1:
        lines = LINE_BREAK_PATTERN.split(lines[0])
    return list(filter(None, map(strip_markup, lines)))


def find_source_url(node: JsonObject, document: JsonValue) -> str | None:
    if urls := list_web_urls(node.get("url")):
        return urls[0]
    pages = [other for other in walk_nodes(document) if "WebPage" in list_types(other)]
    node_ids = list_web_urls([node.get("mainEntityOfPage"), node.get("@id"), *pages])
    return remove_fragment(node_ids[0]) if node_ids else None


def find_image_url(node: JsonObject, document: JsonValue, source_url: str) -> str | None:
    images = [resolve_reference(image, document) for image in wrap_in_list(node.get("image"))]
    urls = map(remove_fragment, list_web_urls([*images, node.get("thumbnailUrl")]))
    # An unresolved reference such as "<source_url>#primaryimage" is not the address of an image.
    image_urls = [url for url in urls if url != remove_fragment(source_url)]
    return min(image_urls, key=lambda url: bool(THUMBNAIL_PATTERN.search(url)), default=None)


def remove_fragment(node_id: str) -> str:
    """The fragment of an @id ("#recipe") names a node of the document, not a part of a page."""
    return node_id.partition("#")[0]


def resolve_reference(value: JsonValue, document: JsonValue) -> JsonValue:
    """Return the fullest node of document that shares the @id of value, or else value."""
    if not isinstance(value, dict) or "@id" not in value:
        return value
    nodes = (node for node in walk_nodes(document) if node.get("@id") == value["@id"])
    return max(nodes, key=len, default=value)


def list_web_urls(value: JsonValue) -> list[str]:
    urls = (url.strip() for url in list_strings(value, keys=("contentUrl", "url", "@id")))
    return list(filter(is_web_url, urls))


def calculate_total_minutes(node: JsonObject) -> int | None:
    total, prep, cook = (
        parse_duration(node.get(key)) for key in ("totalTime", "prepTime", "cookTime")
    )
    return round((total or prep + cook) / timedelta(minutes=1)) or None


def parse_duration(value: JsonValue) -> timedelta:
    """Return the ISO 8601 duration in value. A time is optional, so an invalid one is zero."""
    try:
        duration = isodate.parse_duration("".join(list_strings(value)).strip())
    except (ValueError, OverflowError):
        return timedelta()
    if isinstance(duration, timedelta) and timedelta() < duration <= MAX_DURATION:
        return duration
    return timedelta()


def strip_markup(text: str) -> str:
    return clean_text(HTML_TAG_PATTERN.sub("", decode_entities(text)))


def list_strings(value: JsonValue, keys: tuple[str, ...] = ("@value",)) -> list[str]:
    """Return the strings of a property that is a string, an object with keys, or a list of them."""
    if isinstance(value, dict):
        value = [value.get(key) for key in keys]
    if isinstance(value, list):
        return [text for element in value for text in list_strings(element, keys)]
    return [value] if isinstance(value, str) else []


def list_types(node: JsonObject) -> list[str]:
    return [node_type.strip() for node_type in list_strings(node.get("@type"))]


def wrap_in_list(value: JsonValue) -> list[JsonValue]:
    return value if isinstance(value, list) else [value]


def list_children(value: JsonValue) -> Iterable[JsonValue]:
    if isinstance(value, dict):
        return value.values()
    return value if isinstance(value, list) else []


def walk_nodes(value: JsonValue) -> Iterator[JsonObject]:
    if isinstance(value, dict):
        yield value
    for child in list_children(value):
        yield from walk_nodes(child)
