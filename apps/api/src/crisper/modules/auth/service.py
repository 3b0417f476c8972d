from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from crisper.database import db
from crisper.errors import ConflictError, UnauthorizedError
from crisper.modules.accounts.models import User
from crisper.modules.accounts.passwords import hash_password, verify_password
from crisper.modules.auth.schemas import LoginRequest, SignUpRequest
from crisper.modules.sessions.service import start_session


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email and password match no account")


def sign_up(details: SignUpRequest, now: datetime) -> str:
    """Create an account and return the token of its first session."""
    statement = insert(User).values(
        **details.model_dump(exclude={"password"}),
        password_hash=hash_password(details.password),
        created_at=now,
    )
    user_id = db.session.scalar(statement.on_conflict_do_nothing().returning(User.id))
    if user_id is None:
        raise ConflictError("email_taken", "An account with this email exists")
    return start_session(user_id, now)


def log_in(credentials: LoginRequest, now: datetime) -> str:
    """Verify credentials and return the token of a new session."""
    has_email = User.email == credentials.email
    password_hash = db.session.scalar(select(User.password_hash).where(has_email))
    db.session.close()  # Releases the connection while the password is hashed.
    if not verify_password(credentials.password, password_hash):
        raise InvalidCredentialsError

    # A password that was replaced during hashing must not start a session.
    statement = select(User.id).where(has_email, User.password_hash == password_hash)
    user_id = db.session.scalar(statement.with_for_update(read=True))
    if user_id is None:
        raise InvalidCredentialsError
    return start_session(user_id, now)
