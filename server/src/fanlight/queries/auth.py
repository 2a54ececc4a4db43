from collections.abc import Collection
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.settings import get_settings
from fanlight.models.accounts import AuthSession, User

TOKEN_ALGORITHM = "HS256"

_SESSION_STATEMENT = (
    select(AuthSession)
    .options(joinedload(AuthSession.user, innerjoin=True).joinedload(User.subscription))
    .where(AuthSession.id == bindparam("session_id"))
)


def load_token_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key, TOKEN_ALGORITHM)


def authenticate_token(token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, load_token_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token is missing, invalid or expired") from error
    auth_session = db.session.scalar(_SESSION_STATEMENT, {"session_id": UUID(claims["sid"])})
    if auth_session is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token has been revoked")
    return auth_session


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def load_session_ids(user_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Return the ids of each account's current sessions."""
    rows = db.session.execute(
        select(AuthSession.user_id, AuthSession.id).where(
            AuthSession.user_id.in_(user_ids), AuthSession.expires_at > get_now()
        )
    )
    session_ids: dict[UUID, list[UUID]] = {user_id: [] for user_id in user_ids}
    for user_id, session_id in rows:
        session_ids[user_id].append(session_id)
    return session_ids
