"""The demo household, dated from today. Sign in with DEMO_PASSWORD as Alex or Sam."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from crisper.database import db
from crisper.modules.accounts.models import User
from crisper.modules.accounts.passwords import hash_password
from crisper.modules.categories.service import reschedule_first_alerts, select_categories
from crisper.modules.households.schemas import HouseholdCreate
from crisper.modules.households.service import add_member, create_household
from crisper.modules.items.models import AddedVia, Item, ItemStatus, StorageLocation, Unit
from crisper.modules.shopping.models import ShoppingEntry
from dev.sample_products import seed_sample_products

DEMO_PASSWORD = "crisper-demo"
HISTORY_DAYS = 70
PRICED_SHARE = 0.85
SHOPPING_LIST = (
    ("Tomatoes", "500 g", False),
    ("Avocados", "2", False),
    ("Eggs", "12", False),
    ("Spaghetti", None, True),
    ("Onions", "1 kg", True),
)


@dataclass
class DemoRowBuilder:
    household_id: UUID
    member_ids: list[UUID]
    category_ids: dict[str, UUID]
    now: datetime
    random: Random = field(default_factory=lambda: Random(3))

    def build_synced_values(self, created_at: datetime) -> dict[str, object]:
        return {
            "id": uuid4(),
            "household_id": self.household_id,
            "added_by": self.random.choice(self.member_ids),
            "created_at": created_at,
            "updated_at": created_at,
            "revision": 0,
        }

    def build_item(self, record: dict[str, str], created_at: datetime) -> Item:
        return Item(
            **self.build_synced_values(created_at),
            name=record["name"],
            brand=record.get("brand") or None,
            category_id=self.category_ids[record["seed_key"]],
            location=StorageLocation(record["location"]),
            quantity=Decimal(record["quantity"]),
            unit=Unit(record["unit"]),
            price=Decimal(record["price"]) if record["price"] else None,
            opened=record.get("opened") == "true",
            note=record.get("note") or None,
            added_via=AddedVia.MANUAL,
        )

    def build_inventory(self) -> Iterator[Item]:
        today = self.now.astimezone().date()
        for record in read_records("demo_inventory.csv"):
            item = self.build_item(record, self.now - timedelta(days=int(record["age_days"])))
            if record["days_left"]:
                item.expiry_date = today + timedelta(days=int(record["days_left"]))
            yield item

    def build_history(self) -> Iterator[Item]:
        for index, record in enumerate(read_records("demo_purchases.csv")):
            for days_ago in range(0, HISTORY_DAYS, int(record["interval_days"])):
                closed_at = self.now - timedelta(days=days_ago, hours=2 + 7 * index)
                yield self.build_closed_item(record, closed_at)

    def build_closed_item(self, record: dict[str, str], closed_at: datetime) -> Item:
        shelf_days = int(record["shelf_days"])
        is_discarded = self.random.random() < float(record["discard_rate"])
        kept_days = shelf_days + 1 if is_discarded else self.random.randint(1, shelf_days)
        item = self.build_item(record, closed_at - timedelta(days=kept_days))
        item.expiry_date = item.created_at.date() + timedelta(days=shelf_days)
        item.status = ItemStatus.DISCARDED if is_discarded else ItemStatus.USED
        item.closed_at = item.updated_at = closed_at
        item.closed_by = self.random.choice(self.member_ids)
        if self.random.random() > PRICED_SHARE:
            item.price = None
        return item

    def build_shopping_list(self) -> Iterator[ShoppingEntry]:
        for index, (name, quantity, bought) in enumerate(SHOPPING_LIST):
            values = self.build_synced_values(
                self.now - timedelta(hours=len(SHOPPING_LIST) - index)
            )
            yield ShoppingEntry(**values, name=name, quantity=quantity, bought=bought)


def read_records(file_name: str) -> list[dict[str, str]]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def create_demo_user(display_name: str, created_at: datetime) -> UUID:
    user = User(
        email=f"{display_name.lower()}@example.com",
        email_verified_at=created_at,
        password_hash=hash_password(DEMO_PASSWORD),
        display_name=display_name,
        timezone="Europe/London",
        created_at=created_at,
    )
    db.session.add(user)
    db.session.flush()
    return user.id


def seed_demo_household(now: datetime) -> None:
    created_at = now - timedelta(days=2 * HISTORY_DAYS)
    alex_id = create_demo_user("Alex", created_at)
    sam_id = create_demo_user("Sam", created_at)
    household = create_household(
        alex_id, HouseholdCreate(name="Flat 3", currency="GBP"), created_at
    )
    add_member(household.id, sam_id, created_at + timedelta(days=1))
    categories = db.session.scalars(select_categories(household.id)).all()
    category_ids = {str(category.seed_key): category.id for category in categories}
    builder = DemoRowBuilder(household.id, [alex_id, sam_id], category_ids, now)
    db.session.add_all(builder.build_inventory())
    db.session.add_all(builder.build_history())
    db.session.add_all(builder.build_shopping_list())
    for category in categories:
        reschedule_first_alerts(category, category.reminder_days)


def seed_database_once() -> None:
    """Seed a database that has no user. The caller commits."""
    if not db.session.scalar(select(exists(User.id))):
        seed_demo_household(datetime.now(UTC))
        seed_sample_products()
