from dataclasses import dataclass
from datetime import timedelta

import jwt
from sqlalchemy import delete

from fanlight.core.clock import get_now
from fanlight.core.database import add_row, db, lock_row
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.passwords import hash_password, verify_password
from fanlight.models.accounts import AuthSession, SignInCode, User
from fanlight.queries.accounts import AccountView, build_account_view
from fanlight.queries.auth import TOKEN_ALGORITHM, find_user, load_token_key

SESSION_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: AccountView


def sign_in_verified_email(
    email: str,
    display_name: str | None = None,
    is_agent: bool = False,
    agency_name: str | None = None,
    password: str | None = None,
) -> SignInResult:
    """Sign in or sign up. `password` sets the password, which replaces a forgotten one."""
    user = find_user(email) or _create_user(email, display_name, is_agent, agency_name)
    if password is not None:
        _replace_password(user, password)
    return create_session(user)


def sign_in_with_password(user: User | None, password: str) -> SignInResult:
    password_hash = user.password_hash if user else None
    is_valid = verify_password(password, password_hash)
    # The password may have been changed, or the account closed, while the hash was computed.
    if user is None or not is_valid or lock_row(User, user.id).password_hash != password_hash:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
    return create_session(user)


def change_password(user: User, password: str, current_password: str = "") -> SignInResult:
    if user.password_hash and not verify_password(current_password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is wrong", "currentPassword")
    _replace_password(user, password)
    return create_session(user)


def create_session(user: User) -> SignInResult:
    if user.suspended_at:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, f"user_id={user.id} is suspended")
    auth_session = add_row(AuthSession(user=user, expires_at=get_now() + SESSION_LIFETIME))
    claims = {"sub": str(user.id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    token = jwt.encode(claims, load_token_key(), TOKEN_ALGORITHM)
    return SignInResult(token, build_account_view(user))


def revoke_session(auth_session: AuthSession) -> None:
    auth_session.user.push_token = None
    db.session.execute(delete(AuthSession).filter_by(id=auth_session.id))


def revoke_all_sessions(user: User) -> None:
    user.push_token = None
    db.session.execute(delete(AuthSession).filter_by(user_id=user.id))


def delete_expired_credentials() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_now()))
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))


def _create_user(
    email: str, display_name: str | None, is_agent: bool, agency_name: str | None
) -> User:
    if display_name is None:
        raise ApiError(ErrorCode.SIGN_UP_REQUIRED, "displayName is required", "displayName")
    user = User(email=email, display_name=display_name, is_agent=is_agent)
    user.agency_name = (agency_name or None) if is_agent else None
    return add_row(user)


def _replace_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_all_sessions(user)
