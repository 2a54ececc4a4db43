from collections.abc import Collection, Sequence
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


def list_session_ids(user_ids: Collection[UUID]) -> Sequence[UUID]:
    statement = select(AuthSession.id).where(
        AuthSession.user_id.in_(user_ids), AuthSession.expires_at > get_now()
    )
    return db.session.scalars(statement).all()
