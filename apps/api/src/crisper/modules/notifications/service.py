from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from crisper.database import db
from crisper.modules.notifications.models import PushPlatform, PushToken
from crisper.modules.sessions.caller import Caller, UnauthenticatedError
from crisper.modules.sessions.models import UserSession


def register_token(token: str, platform: PushPlatform, *, caller: Caller, now: datetime) -> None:
    """Make token the only one of the caller's session, taking it from any other session."""
    # The lock serializes this with a sign-out and with another registration of the session.
    if db.session.get(UserSession, caller.session_id, with_for_update=True) is None:
        raise UnauthenticatedError
    db.session.execute(delete(PushToken).filter_by(session_id=caller.session_id))
    values = {
        "user_id": caller.user_id,
        "session_id": caller.session_id,
        "platform": platform,
        "updated_at": now,
    }
    db.session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )


def list_push_tokens(user_id: UUID) -> Sequence[PushToken]:
    """Return the tokens of user_id, the most recently registered first."""
    statement = select(PushToken).filter_by(user_id=user_id).order_by(PushToken.updated_at.desc())
    return db.session.scalars(statement).all()


def delete_push_tokens(token_ids: Collection[UUID]) -> None:
    db.session.execute(delete(PushToken).where(PushToken.id.in_(token_ids)))
