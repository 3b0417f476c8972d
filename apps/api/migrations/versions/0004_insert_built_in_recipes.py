"""Insert the built-in recipes from their data files."""

import sqlalchemy as sa
from alembic import op

from crisper.modules.recipes.built_in import load_built_in_recipes
from crisper.modules.recipes.food_names import food_vocabulary

revision = "0004"
down_revision = "0003"

# Plain SQL, so that later changes to the Recipe model cannot break this revision.
INSERT_RECIPE = sa.text("""
    INSERT INTO recipes (source_url, title, ingredients, total_minutes, search_vector)
    VALUES (:source_url, :title, :ingredients, :total_minutes, to_tsvector('english', :search_text))
""")


def upgrade() -> None:
    rows = [
        {
            "source_url": f"/recipes/{slug}",
            "title": recipe.title,
            "ingredients": recipe.ingredients,
            "total_minutes": recipe.prep_minutes + recipe.cook_minutes,
            "search_text": food_vocabulary.build_search_text(recipe.ingredients),
        }
        for slug, recipe in load_built_in_recipes().items()
    ]
    op.get_bind().execute(INSERT_RECIPE, rows)


def downgrade() -> None:
    op.execute("DELETE FROM recipes WHERE starts_with(source_url, '/recipes/')")
