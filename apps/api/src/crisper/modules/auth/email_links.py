import hashlib
import secrets
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from crisper.database import db
from crisper.errors import BadRequestError
from crisper.modules.accounts.models import User
from crisper.modules.auth.models import EmailLink
from crisper.modules.auth.schemas import EmailLinkRequest, EmailLinkSessionResponse
from crisper.modules.households.service import revoke_owned_invite_code
from crisper.modules.sessions.service import end_sessions, start_session

LINK_LIFETIME_MINUTES = 15


class EmailLinkInvalidError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("email_link_invalid", "token is unknown, expired or already redeemed")


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def create_email_link(details: EmailLinkRequest, now: datetime) -> str | None:
    """Return the new link's token, or None for a sign-in to an address that has no account."""
    is_sign_up = details.display_name is not None
    has_account = db.session.scalar(select(exists().where(User.email == details.email)))
    if not (has_account or is_sign_up):
        return None
    token = secrets.token_urlsafe()
    expires_at = now + timedelta(minutes=LINK_LIFETIME_MINUTES)
    link = EmailLink(**details.model_dump(), token_hash=hash_token(token), expires_at=expires_at)
    db.session.add(link)
    return token


def find_email_link(token: str, now: datetime, *, for_update: bool = False) -> EmailLink | None:
    link = db.session.get(EmailLink, hash_token(token), with_for_update=for_update)
    return link if link is not None and link.expires_at > now else None


def redeem_email_link(token: str, now: datetime) -> EmailLinkSessionResponse:
    link = find_email_link(token, now, for_update=True)
    if link is None:
        raise EmailLinkInvalidError
    db.session.delete(link)
    if link.display_name is not None:
        create_verified_user(link, now)
    user = db.session.scalar(select(User).where(User.email == link.email))
    if user is None:
        raise EmailLinkInvalidError
    is_first_verification = user.email_verified_at is None
    if is_first_verification:
        revoke_unverified_access(user, now)
    return EmailLinkSessionResponse(
        token=start_session(user.id, now, is_from_email_link=True),
        requires_new_password=link.reset_password or is_first_verification,
    )


def create_verified_user(link: EmailLink, now: datetime) -> None:
    """Create the account of a sign-up link, unless its address already has one."""
    statement = insert(User).values(
        email=link.email,
        email_verified_at=now,
        display_name=link.display_name,
        timezone=link.timezone,
        created_at=now,
    )
    db.session.execute(statement.on_conflict_do_nothing())


def revoke_unverified_access(user: User, now: datetime) -> None:
    """Revoke every credential of whoever registered the address, who may be another person."""
    revoke_owned_invite_code(user.id)
    user.email_verified_at = now
    user.password_hash = None
    # The row lock waits for a concurrent sign-in, so that its session is revoked too.
    db.session.flush()
    end_sessions(user.id)
