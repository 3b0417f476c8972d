import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from crisper.changes import Change, ChangeType, publish_change
from crisper.database import db
from crisper.errors import ConflictError, NotFoundError
from crisper.modules.accounts.models import User
from crisper.modules.categories.seeds import build_seed_categories
from crisper.modules.households.models import INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, Household
from crisper.modules.households.schemas import HouseholdCreate, HouseholdUpdate
from crisper.modules.sessions.caller import Caller, UnauthenticatedError
from crisper.modules.sync.service import HouseholdWrite


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def get_household(caller: Caller) -> Household:
    household = db.session.get(Household, caller.member.household_id) if caller.member else None
    if household is None:
        raise NotFoundError("household_required", "The caller has no household")
    return household


def create_household(owner_id: UUID, details: HouseholdCreate, now: datetime) -> Household:
    # Locking after the insert would deadlock with a concurrent deletion of the account.
    if db.session.get(User, owner_id, with_for_update={"key_share": True}) is None:
        raise UnauthenticatedError
    household = Household(
        **details.model_dump(),
        owner_id=owner_id,
        invite_code=generate_invite_code(),
        created_at=now,
    )
    db.session.add(household)
    db.session.flush()
    add_member(household.id, owner_id, now)
    db.session.add_all(build_seed_categories(household.id))
    return household


def add_member(household_id: UUID, user_id: UUID, now: datetime) -> None:
    # The condition is part of the update, so only one of two concurrent joins succeeds.
    statement = (
        update(User)
        .where(User.id == user_id, User.household_id.is_(None))
        .values(household_id=household_id, joined_at=now)
        .returning(User.id)
    )
    if db.session.scalar(statement) is None:
        raise ConflictError("already_in_household", "The caller already has a household")


def update_household(write: HouseholdWrite, changes: HouseholdUpdate) -> Household:
    household = db.session.get_one(Household, write.household_id)
    for field, value in changes.model_dump().items():
        setattr(household, field, value)
    return household


def regenerate_invite_code(write: HouseholdWrite) -> Household:
    household = db.session.get_one(Household, write.household_id)
    household.invite_code = generate_invite_code()
    return household


def revoke_owned_invite_code(owner_id: UUID) -> None:
    """Replace the invite code of the household that owner_id owns, if there is one."""
    statement = (
        update(Household)
        .where(Household.owner_id == owner_id)
        .values(invite_code=generate_invite_code())
        .returning(Household.id)
    )
    household_id = db.session.scalar(statement)
    if household_id is not None:
        publish_change(Change(type=ChangeType.HOUSEHOLD, household_id=household_id))
