"""The categories that every new household starts with, in their sort order."""

from typing import NamedTuple
from uuid import UUID

from crisper.modules.categories.models import Category, SeedKey


class CategorySeed(NamedTuple):
    seed_key: SeedKey
    name: str
    reminder_days: int
    default_shelf_days: int


OTHER_SEED = CategorySeed(SeedKey.OTHER, "Other", 3, 7)
CATEGORY_SEEDS = (
    CategorySeed(SeedKey.DAIRY, "Dairy", 3, 7),
    CategorySeed(SeedKey.MEAT, "Meat", 2, 3),
    CategorySeed(SeedKey.FISH, "Fish", 3, 2),
    CategorySeed(SeedKey.PRODUCE, "Produce", 2, 5),
    CategorySeed(SeedKey.BAKERY, "Bakery", 1, 4),
    CategorySeed(SeedKey.FROZEN, "Frozen", 7, 90),
    CategorySeed(SeedKey.CANNED, "Canned", 14, 365),
    CategorySeed(SeedKey.DRY_GOODS, "Dry goods", 14, 180),
    CategorySeed(SeedKey.DRINKS, "Drinks", 5, 30),
    OTHER_SEED,
)


def build_seed_categories(household_id: UUID) -> list[Category]:
    return [
        Category(**seed._asdict(), household_id=household_id, sort_order=index)
        for index, seed in enumerate(CATEGORY_SEEDS)
    ]
