"""Changes of members and owner. Each locks the household's row first, then the user's."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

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
    withdraw_member(write.household_id, write.user_id)


def withdraw_member(household_id: UUID, user_id: UUID) -> None:
    """Remove user_id, if they are still a member.

    The longest-standing member succeeds an owner. A household with no member left is deleted.
    """
    household = db.session.get(Household, household_id, with_for_update={"key_share": True})
    if household is None:
        return
    other_members = [user for user in household.members if user.id != user_id]
    if not other_members:
        db.session.delete(household)
        return
    if household.owner_id == user_id:
        household.owner_id = other_members[0].id
    # Deleting the account clears added_by on its rows, so cached lists must not match.
    household.revision += 1
    membership = update(User).filter_by(id=user_id, household_id=household_id)
    db.session.execute(membership.values(household_id=None))
