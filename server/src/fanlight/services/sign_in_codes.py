import hashlib
import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.mail import send_mail
from fanlight.core.settings import get_settings
from fanlight.models.accounts import SignInCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def create_code(email: str) -> str:
    """Store a new code for `email`, replacing any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": _hash_code(email, code),
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    statement = insert(SignInCode).values(email=email, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))
    return code


def send_code(email: str, code: str) -> None:
    body = (
        f"Your Fanlight code is {code}.\n\n"
        "It works once and lasts 10 minutes. If you didn't ask for it, you can ignore this e-mail."
    )
    try:
        send_mail(email, "Your Fanlight code", body)
    except OSError as error:
        message = f"SMTP delivery failed with {type(error).__name__}"
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, message) from error


def attempt_code(email: str, code: str) -> bool:
    """Return whether `code` is valid, counting the attempt if it is not.

    The update locks the row, so concurrent attempts cannot exceed the limit or share a code.
    """
    code_hash = _hash_code(email, code)
    stored_hash = db.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > get_now(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if stored_hash is None or not hmac.compare_digest(stored_hash, code_hash):
        return False
    db.session.execute(delete(SignInCode).filter_by(email=email))
    return True


def _hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.encode()
    return hmac.digest(key, f"code:{email}:{code}".encode(), hashlib.sha256).hex()
