"""Factories that commit rows. The objects are detached: read later state through the API."""

from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import factory
from sqlalchemy import select
from sqlalchemy.orm import sessionmaker

from crisper.modules.accounts.models import User
from crisper.modules.accounts.passwords import hash_password
from crisper.modules.categories.models import Category, SeedKey
from crisper.modules.categories.seeds import build_seed_categories
from crisper.modules.households.models import Household
from crisper.modules.households.service import generate_invite_code
from crisper.modules.items.models import AddedVia, Item, ItemStatus, StorageLocation, Unit
from crisper.modules.media.models import Media
from crisper.modules.products.models import Product
from crisper.modules.shopping.models import ShoppingEntry

PASSWORD = "correct horse battery"

# Bound by conftest.py. It is separate from db.session, so requests see only committed rows.
Session = sessionmaker(expire_on_commit=False)


def get_current_time():
    return datetime.now(UTC)


def get_category_id(household_id, seed_key=SeedKey.DAIRY):
    statement = select(Category.id).filter_by(household_id=household_id, seed_key=seed_key)
    with Session() as session:
        return session.scalars(statement).one()


def load_rows(model, **filters):
    with Session() as session:
        return session.scalars(select(model).filter_by(**filters)).all()


def save_rows(rows):
    with Session.begin() as session:
        session.add_all(rows)


class ModelFactory(factory.Factory):
    @classmethod
    def _create(cls, model_class, **values):
        row = model_class(**values)
        save_rows([row])
        return row


class UserFactory(ModelFactory):
    """Pass household_id to make the user a member."""

    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password_hash = hash_password(PASSWORD)
    display_name = factory.Sequence(lambda index: f"User {index}")
    timezone = "Europe/London"
    created_at = factory.LazyFunction(get_current_time)
    email_verified_at = factory.SelfAttribute("created_at")
    joined_at = factory.SelfAttribute("created_at")


class HouseholdFactory(ModelFactory):
    """Also seeds the categories and makes `owner` a member."""

    class Meta:
        model = Household

    name = "Flat 3"
    owner = factory.SubFactory(UserFactory)
    invite_code = factory.LazyFunction(generate_invite_code)
    currency = "GBP"
    created_at = factory.LazyFunction(get_current_time)

    @classmethod
    def _create(cls, model_class, owner, **values):
        household = super()._create(model_class, owner_id=owner.id, **values)
        owner.household_id = household.id
        save_rows([owner, *build_seed_categories(household.id)])
        return household


class SyncedRowFactory(ModelFactory):
    id = factory.LazyFunction(uuid4)
    household_id = factory.LazyFunction(lambda: HouseholdFactory().id)
    name = "Milk"
    created_at = datetime(2020, 1, 1, tzinfo=UTC)
    updated_at = factory.SelfAttribute("created_at")
    revision = 0


class ItemFactory(SyncedRowFactory):
    """Pass seed_key to choose the category. Without household_id it makes a new household."""

    class Meta:
        model = Item

    class Params:
        seed_key = SeedKey.DAIRY

    category_id = factory.LazyAttribute(
        lambda item: get_category_id(item.household_id, item.seed_key)
    )
    location = StorageLocation.FRIDGE
    quantity = Decimal(1)
    unit = Unit.PIECES
    opened = False
    status = ItemStatus.ACTIVE
    added_via = AddedVia.MANUAL
    closed_at = factory.LazyAttribute(
        lambda item: None if item.status == ItemStatus.ACTIVE else get_current_time()
    )


class ShoppingEntryFactory(SyncedRowFactory):
    class Meta:
        model = ShoppingEntry

    bought = False


class MediaFactory(ModelFactory):
    class Meta:
        model = Media

    jpeg_data = b"image"
    created_at = factory.LazyFunction(get_current_time)


class ProductFactory(ModelFactory):
    class Meta:
        model = Product

    barcode = "0036000291452"
    name = "Chopped Tomatoes"
