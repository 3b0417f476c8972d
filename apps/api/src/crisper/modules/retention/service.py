from datetime import datetime

from sqlalchemy import delete

from crisper.database import db
from crisper.modules.auth.models import EmailLink
from crisper.modules.sessions.models import SESSION_IDLE_TIMEOUT, UserSession
from crisper.modules.sync.models import IDEMPOTENCY_RETENTION, IdempotencyRecord
from crisper.rate_limits import RateLimitCounter


def delete_expired_rows(now: datetime) -> None:
    """Delete the bookkeeping rows that no request can use any more. The caller commits."""
    statements = (
        delete(EmailLink).where(EmailLink.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT),
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < now - IDEMPOTENCY_RETENTION),
    )
    for statement in statements:
        db.session.execute(statement)
