import pytest
from sqlalchemy import delete

from crisper.modules.recipes.models import Recipe
from tests.factories import Session


@pytest.fixture
def app(app):
    """Also removes imported recipes; the shared fixture skips a table that migrations fill."""
    yield app
    with Session.begin() as session:
        session.execute(delete(Recipe).where(Recipe.source_url.startswith("http")))


@pytest.fixture
def search_recipes(member_client):
    return lambda query: member_client.get("/recipes", query_string={"q": query}).json
