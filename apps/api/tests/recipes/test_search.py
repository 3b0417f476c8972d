import pytest

from crisper.database import db
from crisper.modules.recipes.food_names import FOOD_NAMES
from crisper.modules.recipes.importer import store_recipes
from crisper.modules.recipes.json_ld import ImportedRecipe
from tests.helpers import get_invalid_fields


@pytest.fixture
def add_recipes(app):
    def add_recipes_from(ingredients_by_title):
        recipes = [
            ImportedRecipe(title, "https://example.com/recipe", None, ingredients, None)
            for title, ingredients in ingredients_by_title.items()
        ]
        with app.app_context(), db.session.begin():
            store_recipes(recipes)

    return add_recipes_from


@pytest.fixture
def search_titles(search_recipes):
    return lambda query: [recipe["title"] for recipe in search_recipes(query)]


def test_result_has_the_fields_of_a_card(search_recipes):
    recipe = search_recipes("strawberries,milk,eggs")[0]

    assert recipe == {
        "id": recipe["id"],
        "title": "Strawberry pancakes",
        "image": None,
        "ingredient_count": 6,
        "source_url": "https://crisper.example.com/recipes/strawberry-pancakes",
        "ingredients": [*recipe["ingredients"][:5], "300 g strawberries"],
        "total_minutes": 25,
    }


def test_source_url_uses_the_request_host_without_public_url(search_recipes, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", None)

    assert search_recipes("milk")[0]["source_url"].startswith("http://localhost/recipes/")


def test_recipes_that_match_more_foods_come_first(add_recipes, search_titles):
    add_recipes(
        {"One": ["quince"], "Three": ["quince", "medlar", "sloe"], "Two": ["sloe", "medlar"]}
    )

    assert search_titles("quince,medlar,sloe") == ["Three", "Two", "One"]


def test_earlier_food_breaks_a_tie(add_recipes, search_titles):
    add_recipes({"Jelly": ["2 quinces"], "Gin": ["500 g sloes"]})

    assert search_titles("sloe,quince") == ["Gin", "Jelly"]


def test_best_match_is_among_the_50_candidates(add_recipes, search_titles):
    add_recipes(
        {f"Jelly {index}": ["quince"] for index in range(60)} | {"Both": ["quince", "sloe"]}
    )

    titles = search_titles("quince,sloe")

    assert (titles[0], len(titles)) == ("Both", 50)


def test_synonyms_find_the_same_recipes(add_recipes, search_titles):
    add_recipes({names[0]: [f"100 g {names[-1]}"] for names in FOOD_NAMES.synonyms})

    for first_name, *other_names in FOOD_NAMES.synonyms:
        expected_titles = search_titles(first_name)
        assert first_name in expected_titles
        assert all(search_titles(name) == expected_titles for name in other_names), first_name


@pytest.mark.parametrize(
    ("query", "ingredient"),
    [
        ("Courgettes", "1 large zucchini, grated"),
        ("greek yogurt", "100 g Greek yoghurt"),
        ("creme fraiche", "2 tbsp crème fraîche"),
        ("strawberry", "200 g strawberries"),
        ("chillies", "1 red chile"),
        ("cheese", "50 g gouda"),
        ("white fish", "2 haddock fillets"),
        ("salad leaves", "2 cups arugula"),
        ("cream", "1 cup heavy cream"),
        ("olive oil", "1 tbsp extra-virgin olive oil"),
    ],
)
def test_query_finds_the_ingredient(add_recipes, search_titles, query, ingredient):
    add_recipes({"Imported": [ingredient]})

    assert "Imported" in search_titles(query)


@pytest.mark.parametrize(
    ("food", "ingredient"),
    [
        ("milk", "400 ml coconut milk"),
        ("olives", "1 tbsp olive oil"),
        ("peppers", "Salt and pepper"),
        ("chicken", "1 cup chicken broth"),
        ("mince", "1 clove minced garlic"),
    ],
)
def test_food_does_not_match_a_compound(add_recipes, search_titles, food, ingredient):
    add_recipes({"Compound": ["quince", ingredient], "Food": ["quince", food]})

    assert search_titles(f"quince,{food}")[:2] == ["Food", "Compound"]


@pytest.mark.parametrize(
    "query", ["tofu,Tofu", " tofu , ,", "tofu,the", '-"tofu', "!tofu:* & (", "tofu'\\"]
)
def test_noise_in_a_query_is_ignored(search_titles, query):
    assert search_titles(query) == ["Sticky tofu with pak choi"]


@pytest.mark.parametrize("query", ["quince", "the", "&", ","])
def test_query_without_a_match_gives_an_empty_list(search_recipes, query):
    assert search_recipes(query) == []


@pytest.mark.parametrize("query", [None, "", "milk\x00", "a" * 401, "a,b,c,d,e,f,g"])
def test_invalid_query_is_refused(member_client, query):
    assert get_invalid_fields(member_client.get("/recipes", query_string={"q": query})) == ["q"]
