"""Flask-Limiter with its counters in PostgreSQL, so a limit holds across server processes."""

import hashlib
from datetime import UTC, datetime, timedelta

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits.storage import Storage
from sqlalchemy import case, delete, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base, db
from crisper.settings import get_settings

STORAGE_SCHEMES = ["sqlalchemy"]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


def hash_key(key: str) -> bytes:
    """Keys contain addresses and user ids, which must not outlive a deleted account."""
    return hashlib.sha256(key.encode()).digest()


class DatabaseStorage(Storage):
    """Fixed-window counters. They use the request's session: a second one can exhaust the pool."""

    STORAGE_SCHEME = STORAGE_SCHEMES

    @property
    def base_exceptions(self) -> type[Exception]:
        return SQLAlchemyError

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        now = datetime.now(UTC)
        expires_at = now + timedelta(seconds=expiry)
        is_current = RateLimitCounter.expires_at > now
        statement = (
            insert(RateLimitCounter)
            .values(key_hash=hash_key(key), hit_count=amount, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "hit_count": case((is_current, RateLimitCounter.hit_count), else_=0) + amount,
                    "expires_at": case((is_current, RateLimitCounter.expires_at), else_=expires_at),
                },
            )
            .returning(RateLimitCounter.hit_count)
        )
        hit_count = db.session.scalars(statement).one()
        db.session.commit()
        return hit_count

    def get(self, key: str) -> int:
        counter = self.find_counter(key)
        return counter.hit_count if counter else 0

    def get_expiry(self, key: str) -> float:
        counter = self.find_counter(key)
        return (counter.expires_at if counter else datetime.now(UTC)).timestamp()

    def check(self) -> bool:
        return db.session.scalars(select(true())).one()

    def reset(self) -> None:
        db.session.execute(delete(RateLimitCounter))
        db.session.commit()

    def clear(self, key: str) -> None:
        db.session.execute(delete(RateLimitCounter).filter_by(key_hash=hash_key(key)))
        db.session.commit()

    def find_counter(self, key: str) -> RateLimitCounter | None:
        statement = select(RateLimitCounter).where(
            RateLimitCounter.key_hash == hash_key(key),
            RateLimitCounter.expires_at > datetime.now(UTC),
        )
        return db.session.scalar(statement)


limiter = Limiter(get_remote_address, storage_uri="sqlalchemy://")
limit_by_address = limiter.limit(lambda: get_settings().address_rate_limit)
