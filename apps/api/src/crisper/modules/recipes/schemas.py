from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from crisper.schemas import ResponseSchema, constrain_text

# A search tries every subset of its foods, so each further food doubles the worst case.
MAX_QUERY_FOODS = 6
MAX_QUERY_LENGTH = 400


def split_food_names(query: str) -> list[str]:
    return [name for name in query.split(",") if name.strip()]


def validate_food_count(query: str) -> str:
    if len(split_food_names(query)) > MAX_QUERY_FOODS:
        raise ValueError(f"Input should name at most {MAX_QUERY_FOODS} foods")
    return query


class RecipeQuery(BaseModel):
    q: Annotated[
        str,
        constrain_text(MAX_QUERY_LENGTH),
        AfterValidator(validate_food_count),
        Field(description=f"Up to {MAX_QUERY_FOODS} comma-separated foods, most urgent first"),
    ]


class RecipeResponse(ResponseSchema):
    id: UUID
    title: str
    image: str | None
    ingredient_count: int
    source_url: str
    ingredients: list[str]
    total_minutes: int | None
