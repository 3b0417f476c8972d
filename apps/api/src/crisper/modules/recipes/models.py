from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, build_length_check

MAX_TITLE_LENGTH = 150
SEARCH_CONFIGURATION = "english"


class Recipe(Base):
    """What a search needs. The method is on the page at source_url."""

    __tablename__ = "recipes"
    __table_args__ = (
        # One page can hold several recipes.
        UniqueConstraint("source_url", "title"),
        # With fastupdate, searches scan a list of the imported rows until the next vacuum.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        build_length_check("title", MAX_TITLE_LENGTH),
        CheckConstraint("source_url ~* '^(https?://|/recipes/)'", name="source_url_format"),
        CheckConstraint("image ~* '^https?://'", name="image_format"),
        CheckConstraint("cardinality(ingredients) > 0", name="ingredients_not_empty"),
        CheckConstraint("total_minutes > 0", name="total_minutes_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # For a built-in recipe, the path of its page on this server.
    source_url: Mapped[str]
    title: Mapped[str]
    image: Mapped[str | None]
    ingredients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    total_minutes: Mapped[int | None]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
