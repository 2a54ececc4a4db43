from passlib.context import CryptContext

from fanlight.core.thread_pool import run_in_thread_pool

# OWASP's argon2id parameters. One lane keeps each hash on one core.
_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return run_in_thread_pool(lambda: _context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    return run_in_thread_pool(lambda: _context.verify(password, password_hash))
