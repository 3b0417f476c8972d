"""Changes of members and owner. Each locks the household's row first, then the user's."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from crisper.changes import Change, ChangeType, publish_change
from crisper.database import db
from crisper.errors import ConflictError, NotFoundError
from crisper.modules.accounts.models import User
from crisper.modules.households.models import Household
from crisper.modules.households.service import add_member, regenerate_invite_code
from crisper.modules.sync.service import HouseholdWrite

MAX_MEMBERS = 20


class OwnershipTransferRequiredError(ConflictError):
    def __init__(self) -> None:
        super().__init__("ownership_transfer_required", "The owner must transfer ownership first")


def get_household_user(household_id: UUID, member_id: UUID) -> User:
    statement = select(User).where(User.household_id == household_id, User.id == member_id)
    user = db.session.scalar(statement)
    if user is None:
        raise NotFoundError("member_not_found", f"member_id={member_id} does not exist")
    return user


def join_household(user_id: UUID, invite_code: str, now: datetime) -> Household:
    statement = select(Household).where(Household.invite_code == invite_code)
    household = db.session.scalar(statement.with_for_update(key_share=True))
    if household is None:
        raise NotFoundError("invite_code_not_found", "invite_code matches no household")
    add_member(household.id, user_id, now)
    if len(household.members) > MAX_MEMBERS:
        raise ConflictError("member_limit_reached", f"The limit is {MAX_MEMBERS} members")
    publish_change(Change(type=ChangeType.HOUSEHOLD, household_id=household.id))
    return household


def transfer_ownership(write: HouseholdWrite, member_id: UUID) -> Household:
    household = db.session.get_one(Household, write.household_id)
    household.owner_id = get_household_user(write.household_id, member_id).id
    write.publish_change(ChangeType.HOUSEHOLD)
    return household


def remove_member(write: HouseholdWrite, member_id: UUID) -> Household:
    """Remove member_id and replace the invite code, with which they could rejoin."""
    if member_id == write.user_id:
        raise OwnershipTransferRequiredError
    get_household_user(write.household_id, member_id).household_id = None
    return regenerate_invite_code(write)


def leave_household(write: HouseholdWrite) -> None:
    household = db.session.get_one(Household, write.household_id)
    if write.is_owner and len(household.members) > 1:
        raise OwnershipTransferRequiredError
    withdraw_member(write)


def withdraw_member(write: HouseholdWrite) -> None:
    """Remove the writer. The longest-standing member succeeds an owner; the last one deletes it."""
    household = db.session.get_one(Household, write.household_id)
    other_members = [user for user in household.members if user.id != write.user_id]
    get_household_user(write.household_id, write.user_id).household_id = None
    if not other_members:
        db.session.delete(household)
    elif write.is_owner:
        household.owner_id = other_members[0].id
    db.session.flush()
    write.publish_change(ChangeType.HOUSEHOLD)
