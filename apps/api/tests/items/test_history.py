from datetime import timedelta

import pytest

from tests.factories import ItemFactory, get_current_time
from tests.helpers import get_invalid_fields, get_names


def test_history_lists_closed_items_newest_first(member_client, household, item):
    yesterday = get_current_time() - timedelta(days=1)
    ItemFactory(household_id=household.id, name="Bread", status="discarded", closed_at=yesterday)
    ItemFactory(household_id=household.id, name="Butter", status="used")

    assert get_names(member_client.get("/items/history")) == ["Butter", "Bread"]


def test_pages_cover_items_closed_at_the_same_time_once(member_client, household):
    closed_at = get_current_time()
    items = ItemFactory.create_batch(
        5, household_id=household.id, status="used", closed_at=closed_at
    )
    first_page = member_client.get("/items/history?limit=3")

    second_page = member_client.get(f"/items/history?cursor={first_page.headers['Next-Cursor']}")

    listed_ids = [row["id"] for row in first_page.json + second_page.json]
    assert sorted(listed_ids) == sorted(str(item.id) for item in items)


def test_full_last_page_has_no_cursor(member_client, household):
    ItemFactory.create_batch(2, household_id=household.id, status="used")

    assert "Next-Cursor" not in member_client.get("/items/history?limit=2").headers


@pytest.mark.parametrize(
    "query", [{"cursor": "abc"}, {"cursor": f"{'9' * 18}_{'0' * 32}"}, {"limit": 0}, {"limit": 201}]
)
def test_invalid_query_is_refused(member_client, query):
    response = member_client.get("/items/history", query_string=query)

    assert get_invalid_fields(response) == list(query)
