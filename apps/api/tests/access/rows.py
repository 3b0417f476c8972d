from uuid import uuid4

from tests.factories import (
    PASSWORD,
    ItemFactory,
    MediaFactory,
    ShoppingEntryFactory,
    UserFactory,
    get_category_id,
)
from tests.helpers import build_timestamp

BARCODE = "05000112637922"


def create_rows(household, name):
    """Return an id in household for each name that a route uses. A new name needs an entry."""
    values = {"household_id": household.id, "name": name}
    return {
        "id": uuid4(),
        "category_id": get_category_id(household.id),
        "code": BARCODE,
        "entry_id": ShoppingEntryFactory(**values).id,
        "item_id": ItemFactory(**values, quantity=2, barcode=BARCODE).id,
        "media_id": MediaFactory(household_id=household.id).id,
        "member_id": UserFactory(household_id=household.id, display_name=name).id,
        "part_id": ItemFactory(**values, status="discarded").id,
    }


def build_valid_body(ids):
    """Return one body that satisfies every route's schema, since unknown fields are ignored."""
    fields = {"name": "Tea", "location": "pantry", "updated_at": build_timestamp(), **ids}
    return {
        **fields,
        **dict.fromkeys(("password", "current_password", "new_password"), PASSWORD),
        **dict.fromkeys(("display_name", "invite_code", "quantity", "token"), "1"),
        "changes": fields,
        "email": "sam@example.com",
        "items": [fields],
        "platform": "ios",
        "timezone": "UTC",
    }
