from datetime import datetime

from sqlalchemy import delete, exists, func

from crisper.database import db
from crisper.modules.auth.models import EmailLink
from crisper.modules.items.models import Item
from crisper.modules.media.models import MEDIA_PATH, UNUSED_MEDIA_RETENTION, Media
from crisper.modules.notifications.models import LOG_RETENTION, NotificationLog
from crisper.modules.sessions.models import SESSION_IDLE_TIMEOUT, UserSession
from crisper.modules.sync.models import IDEMPOTENCY_RETENTION, IdempotencyRecord
from crisper.rate_limits import RateLimitCounter

IS_UNUSED_MEDIA = ~exists().where(
    Item.household_id == Media.household_id,
    Item.receipt_image_url == func.concat(f"{MEDIA_PATH}/", Media.id),
)


def delete_expired_rows(now: datetime) -> None:
    """Delete expired bookkeeping rows and unused photos. The caller commits."""
    statements = (
        delete(EmailLink).where(EmailLink.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT),
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < now - IDEMPOTENCY_RETENTION),
        delete(NotificationLog).where(NotificationLog.sent_on < now.date() - LOG_RETENTION),
        delete(Media).where(Media.created_at < now - UNUSED_MEDIA_RETENTION, IS_UNUSED_MEDIA),
    )
    for statement in statements:
        db.session.execute(statement)
