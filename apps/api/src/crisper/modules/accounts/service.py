from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from crisper.changes import Change, ChangeType, publish_change
from crisper.database import db
from crisper.errors import ForbiddenError
from crisper.modules.accounts.models import User
from crisper.modules.accounts.passwords import hash_password, verify_password
from crisper.modules.accounts.schemas import PasswordUpdate, ProfileUpdate
from crisper.modules.auth.models import EmailLink
from crisper.modules.households.membership import withdraw_member
from crisper.modules.sessions.caller import Caller, UnauthenticatedError
from crisper.modules.sessions.service import end_other_sessions, get_session

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


def get_user(user_id: UUID, *, for_update: bool = False) -> User:
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the user.
    lock = {"key_share": True} if for_update else None
    user = db.session.get(User, user_id, with_for_update=lock)
    if user is None:
        raise UnauthenticatedError
    return user


def update_profile(user_id: UUID, changes: ProfileUpdate) -> User:
    user = get_user(user_id, for_update=True)
    previous_display_name = user.display_name
    for field, value in changes.model_dump().items():
        setattr(user, field, value)
    if user.household_id is not None and user.display_name != previous_display_name:
        publish_change(Change(type=ChangeType.HOUSEHOLD, household_id=user.household_id))
    return user


def change_password(caller: Caller, update: PasswordUpdate, now: datetime) -> None:
    """Set the password and revoke every session except the caller's."""
    current_hash = get_user(caller.user_id).password_hash
    session = get_session(caller.session_id)
    is_reset = session.is_from_email_link and now - session.created_at <= PASSWORD_RESET_WINDOW
    db.session.close()  # Releases the connection while passwords are hashed.

    needs_current_password = current_hash is not None and not is_reset
    if needs_current_password and not verify_password(update.current_password or "", current_hash):
        raise ForbiddenError("current_password_incorrect", "current_password does not match")
    new_hash = hash_password(update.new_password)

    user = get_user(caller.user_id, for_update=True)
    get_session(caller.session_id)  # Raises if the session was revoked during hashing.
    user.password_hash = new_hash
    end_other_sessions(caller)


def delete_account(caller: Caller) -> None:
    """Delete the user; foreign keys delete or anonymize every row that references them."""
    if caller.member is not None:
        end_membership(caller.member.household_id, caller.user_id)
    user = get_user(caller.user_id, for_update=True)
    # The user may have created or joined a household since the request was authenticated.
    if user.household_id is not None:
        end_membership(user.household_id, user.id)
    db.session.execute(delete(EmailLink).where(EmailLink.email == user.email))
    db.session.delete(user)


def end_membership(household_id: UUID, user_id: UUID) -> None:
    withdraw_member(household_id, user_id)
    publish_change(Change(type=ChangeType.HOUSEHOLD, household_id=household_id))
