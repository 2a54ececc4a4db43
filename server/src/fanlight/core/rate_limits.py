from flask import g, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from fanlight.core.settings import get_settings


def get_rate_limit_key() -> str:
    return str(g.auth_session.user_id) if "auth_session" in g else get_remote_address()


limiter = Limiter(
    key_func=get_rate_limit_key,
    application_limits=[lambda: get_settings().request_rate_limit],
    # Flask-Limiter skips requests without an identifier, and socket events have no endpoint.
    request_identifier=lambda: request.endpoint or "unrouted",
    in_memory_fallback_enabled=True,
)
