from urllib.parse import urlsplit

import pytest
from markupsafe import escape

from crisper.modules.recipes.built_in import load_built_in_recipes
from crisper.modules.recipes.models import Recipe
from tests.factories import load_rows

COMMONLY_WASTED_FOODS = """
    apples, avocados, bacon, bananas, basil, beef mince, blueberries, bread, broccoli, cabbage,
    carrots, cauliflower, celery, cheese, chicken, cooked pasta, cooked rice, coriander,
    courgettes, cream, cucumber, eggs, grapes, green beans, ham, herbs, hummus, leeks, lemons,
    lettuce, milk, mushrooms, onions, oranges, parsley, pears, peppers, potatoes, salad leaves,
    salmon, sausages, spinach, spring onions, strawberries, tomatoes, tortilla wraps, yoghurt
"""


def test_migrated_database_has_over_100_recipes(app):
    assert len(load_rows(Recipe)) > 100


@pytest.mark.parametrize("food", [food.strip() for food in COMMONLY_WASTED_FOODS.split(",")])
def test_commonly_wasted_food_is_in_three_recipes(search_recipes, food):
    assert len(search_recipes(food)) >= 3


def test_every_recipe_has_a_public_page(anonymous_client):
    for recipe in load_rows(Recipe):
        assert f"<h1>{escape(recipe.title)}</h1>" in anonymous_client.get(recipe.source_url).text


def test_page_of_a_search_result_shows_the_whole_recipe(search_recipes, anonymous_client):
    recipe = load_built_in_recipes()["sticky-tofu-with-pak-choi"]

    page = anonymous_client.get(urlsplit(search_recipes("tofu")[0]["source_url"]).path).text

    for text in [*recipe.ingredients, *recipe.steps, recipe.tip]:
        assert escape(text) in page


@pytest.mark.parametrize(
    ("slug", "expected"), [("baked-rice-pudding", "1 hr 45&nbsp;min"), ("greek-salad", "None")]
)
def test_page_shows_the_cooking_time(anonymous_client, slug, expected):
    assert f"<dd>{expected}</dd>" in anonymous_client.get(f"/recipes/{slug}").text


def test_unknown_slug_gives_a_page_in_plain_words(anonymous_client):
    response = anonymous_client.get("/recipes/stone-soup")

    assert response.status_code == 404
    assert "find that recipe" in response.text
