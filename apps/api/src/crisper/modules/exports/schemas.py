from uuid import UUID

from crisper.modules.accounts.schemas import ProfileResponse
from crisper.modules.categories.schemas import CategoryResponse
from crisper.modules.households.schemas import MemberResponse
from crisper.modules.items.schemas import ItemResponse
from crisper.modules.shopping.schemas import ShoppingEntryResponse
from crisper.schemas import ResponseSchema, Timestamp


class ExportedHousehold(ResponseSchema):
    """Omits the invite code: an export gets shared, and the code admits whoever reads it."""

    id: UUID
    name: str
    owner_id: UUID
    currency: str
    created_at: Timestamp
    members: list[MemberResponse]


class AccountExportResponse(ResponseSchema):
    """The caller's profile and their household's data. `items` includes the closed items."""

    exported_at: Timestamp
    profile: ProfileResponse
    household: ExportedHousehold | None
    categories: list[CategoryResponse]
    items: list[ItemResponse]
    shopping_entries: list[ShoppingEntryResponse]
