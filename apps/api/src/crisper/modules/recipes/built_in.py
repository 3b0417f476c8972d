"""The recipes that ship with the server, read from one data file a course."""

import tomllib
from functools import cache
from importlib.resources import files

from pydantic import BaseModel, NonNegativeInt, PositiveInt

from crisper.text import split_words

COURSES_DIRECTORY = files("crisper.modules.recipes") / "data" / "courses"


class BuiltInRecipe(BaseModel, extra="forbid"):
    course: str
    title: str
    servings: PositiveInt
    prep_minutes: PositiveInt
    cook_minutes: NonNegativeInt
    ingredients: list[str]
    steps: list[str]
    tip: str


@cache
def load_built_in_recipes() -> dict[str, BuiltInRecipe]:
    """Return the recipes by slug: "salade-nicoise" for the title "Salade niçoise"."""
    recipes = [
        BuiltInRecipe(course=course_file.name.removesuffix(".toml"), **fields)
        for course_file in sorted(COURSES_DIRECTORY.iterdir(), key=str)
        if course_file.name.endswith(".toml")
        for fields in tomllib.loads(course_file.read_text("utf-8"))["recipes"]
    ]
    return {"-".join(split_words(recipe.title)): recipe for recipe in recipes}
