import json

import pytest

RECIPE = {
    "@type": "Recipe",
    "name": "Quince purée",
    "url": "https://example.com/quince",
    "image": "https://example.com/quince.jpg",
    "recipeIngredient": ["2 quinces", "50 g sugar"],
    "totalTime": "PT40M",
}


@pytest.fixture
def run_import(app, tmp_path):
    def run_import_of(contents_by_path):
        for relative_path, content in contents_by_path.items():
            path = tmp_path / relative_path
            path.parent.mkdir(exist_ok=True)
            path.write_text(content if isinstance(content, str) else json.dumps(content), "utf-8")
        return app.test_cli_runner().invoke(args=["import-recipes", str(tmp_path)])

    return run_import_of


def test_imported_recipe_can_be_searched(run_import, search_recipes):
    run_import({"puddings/quince.json": RECIPE})

    (recipe,) = search_recipes("quince")
    assert recipe == {
        "id": recipe["id"],
        "title": "Quince purée",
        "image": "https://example.com/quince.jpg",
        "ingredient_count": 2,
        "source_url": "https://example.com/quince",
        "ingredients": ["2 quinces", "50 g sugar"],
        "total_minutes": 40,
    }


def test_repeated_import_updates_the_recipe(run_import, search_recipes):
    run_import({"quince.json": RECIPE})

    run_import({"quince.json": RECIPE | {"recipeIngredient": ["3 medlars"]}})

    assert [recipe["ingredients"] for recipe in search_recipes("quince,medlar")] == [["3 medlars"]]


def test_every_recipe_of_one_page_is_imported(run_import, search_recipes):
    run_import({"quince.jsonld": [RECIPE, RECIPE | {"name": "Quince jelly"}]})

    assert len(search_recipes("quince")) == 2


def test_file_named_as_a_path_needs_no_json_suffix(app, tmp_path):
    path = tmp_path / "quince.txt"
    path.write_text(json.dumps(RECIPE), "utf-8-sig")

    result = app.test_cli_runner().invoke(args=["import-recipes", str(path)])

    assert result.output == "Recipes imported: 1. Skipped: 0.\n"


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        ("{", "not readable JSON"),
        ("[" * 100_000, "not readable JSON"),
        ({"@type": "Article"}, "no node whose @type is Recipe"),
        (RECIPE | {"url": "ftp://example.com/quince"}, "no http(s) url"),
    ],
    ids=["truncated", "nested", "article", "ftp"],
)
def test_skipped_file_is_reported_with_its_reason(run_import, content, expected_reason):
    result = run_import({"invalid.json": content, "quince.json": RECIPE})

    report, summary = result.output.splitlines()
    assert "invalid.json" in report
    assert expected_reason in report
    assert (result.exit_code, summary) == (0, "Recipes imported: 1. Skipped: 1.")


def test_import_without_a_usable_recipe_fails(run_import):
    assert run_import({"notes.txt": "Buy quinces"}).exit_code == 1
