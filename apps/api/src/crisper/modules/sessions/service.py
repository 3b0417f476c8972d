from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from crisper.changes import Change, ChangeType, publish_change
from crisper.database import connect_with_autocommit, db
from crisper.modules.accounts.models import User
from crisper.modules.households.models import Household
from crisper.modules.sessions.caller import Caller, Member, UnauthenticatedError
from crisper.modules.sessions.models import SESSION_IDLE_TIMEOUT, UserSession
from crisper.settings import get_settings

SESSION_ID_CLAIM = "sid"
MAX_CACHED_TOKENS = 4096
# last_used_at is written at most this often, so most requests only read.
LAST_USED_RESOLUTION = timedelta(hours=1)

# Statements on hot paths are module constants: building one takes longer than executing it.
SELECT_CALLER = (
    select(UserSession.last_used_at, User.id, User.timezone, Household.id, Household.revision)
    .join_from(UserSession, User)
    .outerjoin(Household, Household.id == User.household_id)
    .where(UserSession.id == bindparam("session_id"))
)


def start_session(user_id: UUID, now: datetime, *, is_from_email_link: bool = False) -> str:
    """Store a session and return its bearer token."""
    session = UserSession(
        user_id=user_id, is_from_email_link=is_from_email_link, created_at=now, last_used_at=now
    )
    db.session.add(session)
    db.session.flush()
    claims = {SESSION_ID_CLAIM: str(session.id)}
    token: str = create_access_token(str(user_id), additional_claims=claims)
    return token


def decode_session_id(token: str) -> UUID:
    return verify_token(token, get_settings().secret_key)


@lru_cache(MAX_CACHED_TOKENS)
def verify_token(token: str, _secret_key: SecretStr) -> UUID:
    """The result depends only on the arguments: the session row decides expiry and revocation."""
    try:
        return UUID(decode_token(token)[SESSION_ID_CLAIM])
    except (PyJWTError, JWTExtendedException, KeyError) as error:
        raise UnauthenticatedError from error


def authenticate_session(session_id: UUID, now: datetime) -> Caller:
    """Load the session, its user and the household revision with one query.

    The connection is released on return, so none is held while a request body arrives.
    """
    with connect_with_autocommit() as connection:
        row = connection.execute(SELECT_CALLER, {"session_id": session_id}).one_or_none()
        if row is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
            raise UnauthenticatedError
        last_used_at, user_id, timezone, household_id, revision = row
        if now - last_used_at > LAST_USED_RESOLUTION:
            connection.execute(
                update(UserSession).filter_by(id=session_id).values(last_used_at=now)
            )
    member = Member(user_id, ZoneInfo(timezone), household_id, revision) if household_id else None
    return Caller(session_id, user_id, member)


def end_sessions(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revoke the sessions of user_id that match conditions, and close their sockets."""
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
    household_id = db.session.scalar(select(User.household_id).where(User.id == user_id))
    if household_id is not None:
        publish_change(Change(type=ChangeType.SESSIONS, household_id=household_id))


def end_current_session(caller: Caller) -> None:
    end_sessions(caller.user_id, UserSession.id == caller.session_id)


def end_other_sessions(caller: Caller) -> None:
    end_sessions(caller.user_id, UserSession.id != caller.session_id)


def get_session(session_id: UUID) -> UserSession:
    session = db.session.scalar(select(UserSession).where(UserSession.id == session_id))
    if session is None:
        raise UnauthenticatedError
    return session
