from flask import g, request

from fanlight.models.accounts import AuthSession, User
from fanlight.queries.auth import authenticate_token

# A route is authenticated unless its blueprint's name starts with this prefix.
PUBLIC_BLUEPRINT_PREFIX = "public_"


def is_public_endpoint(endpoint: str) -> bool:
    return endpoint.startswith(PUBLIC_BLUEPRINT_PREFIX)


def authenticate_request() -> None:
    endpoint = request.endpoint
    if endpoint is None or is_public_endpoint(endpoint) or request.method == "OPTIONS":
        return
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    g.auth_session = authenticate_token(token)


def get_auth_session() -> AuthSession:
    auth_session: AuthSession = g.auth_session
    return auth_session


def get_current_user() -> User:
    return get_auth_session().user
