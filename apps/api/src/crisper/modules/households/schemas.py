from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, BaseModel, Field

from crisper.modules.households.models import CURRENCY_PATTERN, MAX_HOUSEHOLD_NAME_LENGTH
from crisper.schemas import ResponseSchema, Timestamp, constrain_text

DEFAULT_CURRENCY = "GBP"
MAX_TYPED_INVITE_CODE_LENGTH = 40


def normalize_invite_code(text: str) -> str:
    """Ignore case, spaces and dashes: "k7qm-2xpd" becomes "K7QM2XPD"."""
    return "".join(filter(str.isalnum, text)).upper()


HouseholdName = Annotated[str, constrain_text(MAX_HOUSEHOLD_NAME_LENGTH)]
Currency = Annotated[str, Field(pattern=CURRENCY_PATTERN)]


class HouseholdCreate(BaseModel):
    name: HouseholdName
    currency: Currency = DEFAULT_CURRENCY


class HouseholdUpdate(BaseModel):
    name: HouseholdName | MISSING = MISSING
    currency: Currency | MISSING = MISSING


class HouseholdJoin(BaseModel):
    invite_code: Annotated[
        str, constrain_text(MAX_TYPED_INVITE_CODE_LENGTH), AfterValidator(normalize_invite_code)
    ]


class OwnershipTransfer(BaseModel):
    member_id: UUID


class MemberResponse(ResponseSchema):
    id: UUID
    display_name: str


class HouseholdResponse(ResponseSchema):
    id: UUID
    name: str
    owner_id: UUID
    invite_code: str
    currency: str
    created_at: Timestamp
    members: list[MemberResponse]
