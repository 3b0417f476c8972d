from http import HTTPStatus

from flask import render_template, request

from crisper.blueprints import Blueprint
from crisper.modules.recipes import service
from crisper.modules.recipes.built_in import load_built_in_recipes
from crisper.modules.recipes.importer import import_recipes
from crisper.modules.recipes.schemas import RecipeQuery, RecipeResponse, split_food_names
from crisper.modules.sessions.guard import allow_anonymous
from crisper.settings import get_settings

blueprint = Blueprint(
    "recipes", __name__, url_prefix="/recipes", template_folder="templates", cli_group=None
)
blueprint.cli.add_command(import_recipes)


@blueprint.get("")
@blueprint.input(RecipeQuery, location="query")
@blueprint.output_list(RecipeResponse)
def search_recipes(query_data: RecipeQuery) -> list[RecipeResponse]:
    base_url = get_settings().public_url or request.root_url.rstrip("/")
    return service.search_recipes(split_food_names(query_data.q), base_url)


# The app opens this page in a browser, which has no bearer token.
@blueprint.get("/<slug>")
@allow_anonymous
@blueprint.doc(hide=True)
def show_recipe_page(slug: str) -> tuple[str, HTTPStatus]:
    recipe = load_built_in_recipes().get(slug)
    if recipe is None:
        return render_template("recipes/not-found.html"), HTTPStatus.NOT_FOUND
    return render_template("recipes/recipe.html", recipe=recipe), HTTPStatus.OK
