from itertools import combinations

from sqlalchemy import Select, Text, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from crisper.database import db
from crisper.modules.recipes.food_names import food_vocabulary
from crisper.modules.recipes.models import SEARCH_CONFIGURATION, Recipe
from crisper.modules.recipes.schemas import RecipeResponse

MAX_CANDIDATES = 50


def build_search_statement() -> Select[Recipe]:
    """Select the matches of each pair of the `required` and `excluded` parameters, in order.

    PostgreSQL stops at the pair that reaches MAX_CANDIDATES. Ranking would read every recipe that
    matches any food, which for milk, eggs and butter is most of the table.
    """
    subsets = (
        func.unnest(
            bindparam("required", type_=ARRAY(Text)), bindparam("excluded", type_=ARRAY(Text))
        )
        .table_valued("required", "excluded", with_ordinality="position")
        .render_derived()
    )
    has_required, has_excluded = (
        Recipe.search_vector.bool_op("@@")(func.websearch_to_tsquery(SEARCH_CONFIGURATION, query))
        for query in (subsets.c.required, subsets.c.excluded)
    )
    matches = select(Recipe).where(has_required, ~has_excluded).limit(MAX_CANDIDATES).lateral()
    return (
        select(aliased(Recipe, matches))
        .select_from(subsets.join(matches, true()))
        .order_by(subsets.c.position)
        .limit(MAX_CANDIDATES)
    )


SELECT_MATCHING_RECIPES = build_search_statement()


def search_recipes(food_names: list[str], base_url: str) -> list[RecipeResponse]:
    """Return recipes that use any of food_names: more of them first, then the earlier names."""
    normalized_names = dict.fromkeys(map(food_vocabulary.normalize_name, food_names))
    phrases = [f'"{name}"' for name in normalized_names if name]
    subsets = [
        subset for size in range(len(phrases), 0, -1) for subset in combinations(phrases, size)
    ]
    parameters = {
        "required": [" ".join(subset) for subset in subsets],
        "excluded": [" OR ".join(set(phrases).difference(subset)) for subset in subsets],
    }
    # A name that is only a stop word, such as "the", makes two subsets equivalent.
    recipes = db.session.scalars(SELECT_MATCHING_RECIPES, parameters).unique()
    return [build_recipe_response(recipe, base_url) for recipe in recipes]


def build_recipe_response(recipe: Recipe, base_url: str) -> RecipeResponse:
    is_built_in = recipe.source_url.startswith("/")
    return RecipeResponse(
        id=recipe.id,
        title=recipe.title,
        image=recipe.image,
        ingredient_count=len(recipe.ingredients),
        source_url=base_url + recipe.source_url if is_built_in else recipe.source_url,
        ingredients=recipe.ingredients,
        total_minutes=recipe.total_minutes,
    )
