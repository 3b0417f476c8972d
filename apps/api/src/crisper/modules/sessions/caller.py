from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from crisper.errors import ForbiddenError, UnauthorizedError


class UnauthenticatedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthenticated", "The bearer token is missing, invalid or revoked")


class HouseholdRequiredError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("household_required", "The caller is not a member of the household")


@dataclass(frozen=True)
class Member:
    """A caller's membership, as it was when the request was authenticated."""

    user_id: UUID
    timezone: ZoneInfo
    household_id: UUID
    household_revision: int


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    user_id: UUID
    member: Member | None

    def require_member(self) -> Member:
        if self.member is None:
            raise HouseholdRequiredError
        return self.member
