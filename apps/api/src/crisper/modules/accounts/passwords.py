import unicodedata

from passlib.context import CryptContext

from crisper.thread_pool import run_in_thread_pool

# OWASP's Argon2id parameters: 19 MiB, two passes, one lane.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return run_in_thread_pool(PASSWORD_CONTEXT.hash, normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, return False after the same work as for a wrong password."""
    return run_in_thread_pool(PASSWORD_CONTEXT.verify, normalize_password(password), password_hash)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)
