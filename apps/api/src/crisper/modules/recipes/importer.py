"""The import-recipes command."""

import json
from collections.abc import Iterable, Iterator
from dataclasses import asdict
from pathlib import Path

import click
from flask.cli import with_appcontext
from pydantic import JsonValue
from sqlalchemy import bindparam, func, text
from sqlalchemy.dialects.postgresql import Insert, insert
from tqdm import tqdm

from crisper.database import db
from crisper.modules.recipes.food_names import food_vocabulary
from crisper.modules.recipes.json_ld import (
    ImportedRecipe,
    InvalidRecipeError,
    find_recipe_nodes,
    parse_recipe,
)
from crisper.modules.recipes.models import SEARCH_CONFIGURATION, Recipe

FILE_SUFFIXES = (".json", ".jsonld")


def build_upsert_statement() -> Insert:
    search_vector = func.to_tsvector(SEARCH_CONFIGURATION, bindparam("search_text"))
    statement = insert(Recipe).values(search_vector=search_vector)
    updated_columns = ("image", "ingredients", "total_minutes", "search_vector")
    return statement.on_conflict_do_update(
        index_elements=[Recipe.source_url, Recipe.title],
        set_={column: statement.excluded[column] for column in updated_columns},
    )


UPSERT_RECIPE = build_upsert_statement()


@click.command("import-recipes")
@click.argument(
    "paths",
    metavar="PATH...",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, path_type=Path),
)
@with_appcontext
def import_recipes(paths: tuple[Path, ...]) -> None:
    """Add or update recipes from schema.org JSON-LD files, or directories of them."""
    imported_count = skipped_count = 0
    for path in tqdm(list(find_recipe_files(paths)), unit="file", disable=None):
        for result in read_recipe_file(path):
            if isinstance(result, InvalidRecipeError):
                with tqdm.external_write_mode():
                    click.echo(f"Skipped {click.format_filename(path)}: {result}")
                skipped_count += 1
            else:
                store_recipes([result])
                imported_count += 1
    db.session.execute(text("ANALYZE recipes"))
    db.session.commit()
    click.echo(f"Recipes imported: {imported_count:,}. Skipped: {skipped_count:,}.")
    if imported_count == 0:
        raise click.ClickException("PATH holds no .json or .jsonld file with a usable recipe")


def find_recipe_files(paths: Iterable[Path]) -> Iterator[Path]:
    for path in paths:
        if path.is_dir():
            yield from sorted(
                file for file in path.rglob("*") if file.suffix.lower() in FILE_SUFFIXES
            )
        else:
            yield path


def read_recipe_file(path: Path) -> Iterator[ImportedRecipe | InvalidRecipeError]:
    """Yield each recipe in the file at path, or the reason to skip it."""
    try:
        # Sites often publish raw line breaks inside strings, which strict parsing refuses.
        document: JsonValue = json.loads(path.read_bytes(), strict=False)
        nodes = list(find_recipe_nodes(document))
    except (OSError, ValueError, RecursionError) as error:
        yield InvalidRecipeError(f"the file is not readable JSON ({error})")
        return
    if not nodes:
        yield InvalidRecipeError("the file has no node whose @type is Recipe")
    for node in nodes:
        try:
            yield parse_recipe(node, document)
        except InvalidRecipeError as error:
            yield error


def store_recipes(recipes: list[ImportedRecipe]) -> None:
    """Insert recipes, replacing any stored recipe with the same source_url and title."""
    rows = [
        {**asdict(recipe), "search_text": food_vocabulary.build_search_text(recipe.ingredients)}
        for recipe in recipes
    ]
    db.session.connection().execute(UPSERT_RECIPE, rows)
