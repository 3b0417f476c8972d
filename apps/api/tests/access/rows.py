from uuid import uuid4

from tests.factories import (
    ItemFactory,
    MediaFactory,
    ShoppingEntryFactory,
    UserFactory,
    get_category_id,
)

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
