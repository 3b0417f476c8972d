import pytest

from crisper.modules.recipes.json_ld import InvalidRecipeError, find_recipe_nodes, parse_recipe

PAGE_URL = "https://example.com/soup"
IMAGE_URL = "https://example.com/soup.jpg"
NODE = {"@type": "Recipe", "name": "Soup", "url": PAGE_URL, "recipeIngredient": ["2 leeks"]}


def parse_node(overrides, other_nodes=()):
    node = NODE | overrides
    return parse_recipe(node, {"@graph": [*other_nodes, node]})


@pytest.mark.parametrize(
    "document",
    [
        NODE,
        [{"@type": "Person"}, NODE],
        {"@graph": [NODE]},
        {"@type": "WebPage", "mainEntity": NODE},
    ],
)
def test_recipe_is_found_at_any_depth(document):
    assert list(find_recipe_nodes(document)) == [NODE]


@pytest.mark.parametrize("node_type", [["NewsArticle", "Recipe"], "https://schema.org/Recipe"])
def test_recipe_type_has_several_forms(node_type):
    assert len(list(find_recipe_nodes({"@type": node_type}))) == 1


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ([" 2  leeks ", "", None, "salt &amp;amp; pepper"], ["2 leeks", "salt & pepper"]),
        (["2 <a href='/leek'>leeks</a>", "< 1 tsp\nsalt"], ["2 leeks", "< 1 tsp salt"]),
        (["2 leeks\n1 onion"], ["2 leeks", "1 onion"]),
        ("2 leeks<br />1 onion", ["2 leeks", "1 onion"]),
        ([["2 leeks"], {"@type": "PropertyValue", "name": "onion"}], ["2 leeks", "onion"]),
    ],
)
def test_ingredients_become_plain_lines(value, expected):
    assert parse_node({"recipeIngredient": value}).ingredients == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"url": None, "mainEntityOfPage": f"{PAGE_URL}#webpage"},
        {"url": "/soup", "mainEntityOfPage": {"@id": PAGE_URL}},
        {"url": "", "mainEntityOfPage": True, "@id": f"{PAGE_URL}#recipe"},
    ],
)
def test_source_url_falls_back_to_an_id(overrides):
    assert parse_node(overrides).source_url == PAGE_URL


def test_source_url_falls_back_to_the_documents_page():
    assert parse_node({"url": None}, [{"@type": "WebPage", "url": PAGE_URL}]).source_url == PAGE_URL


@pytest.mark.parametrize(
    ("image", "expected"),
    [
        (IMAGE_URL, IMAGE_URL),
        ([IMAGE_URL, "https://example.com/other.jpg"], IMAGE_URL),
        (["https://example.com/soup-225x225.jpg", IMAGE_URL], IMAGE_URL),
        ({"@type": "ImageObject", "url": IMAGE_URL}, IMAGE_URL),
        ([{"@type": "ImageObject", "contentUrl": IMAGE_URL}], IMAGE_URL),
        ({"@id": f"{IMAGE_URL}#image"}, IMAGE_URL),
        ({"@id": f"{PAGE_URL}#primaryimage"}, None),
        ("data:image/png;base64,AAAA", None),
        (None, None),
    ],
)
def test_image_is_the_first_full_size_web_url(image, expected):
    assert parse_node({"image": image}).image == expected


def test_image_reference_is_resolved():
    reference = {"@id": f"{PAGE_URL}#primaryimage"}

    assert parse_node({"image": reference}, [reference | {"url": IMAGE_URL}]).image == IMAGE_URL


@pytest.mark.parametrize(
    ("times", "expected"),
    [
        ({"totalTime": "PT1H5M", "prepTime": "PT5M"}, 65),
        ({"totalTime": "P0DT0H34M0S"}, 34),
        ({"totalTime": "PT0M", "prepTime": "PT10M", "cookTime": "PT20M"}, 30),
        ({"totalTime": "about an hour"}, None),
        ({"totalTime": "P20M"}, None),
        ({"totalTime": "-PT5M"}, None),
        ({"totalTime": "PT99999999999999999M"}, None),
        ({}, None),
    ],
)
def test_only_valid_durations_give_total_minutes(times, expected):
    assert parse_node(times).total_minutes == expected


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"name": " "}, "no name"),
        ({"recipeIngredient": []}, "no recipeIngredient"),
        ({"url": None}, "no http"),
        ({"url": "javascript:alert(1)"}, "no http"),
    ],
)
def test_incomplete_recipe_is_refused_with_the_reason(overrides, expected_reason):
    with pytest.raises(InvalidRecipeError, match=expected_reason):
        parse_node(overrides)
