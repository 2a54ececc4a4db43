from flask import Flask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from fanlight.commands import moderation, subscriptions
from fanlight.core.database import db
from fanlight.core.integrations import Integrations
from fanlight.core.rate_limits import limiter
from fanlight.core.readiness import CONNECT_TIMEOUT_SECONDS
from fanlight.core.request_logging import register_request_logging
from fanlight.core.settings import Settings
from fanlight.routes.registry import register_routes
from fanlight.sockets.registry import register_sockets

MAX_JSON_BYTES = 128 * 1024
POOL_TIMEOUT_SECONDS = 10
STATEMENT_TIMEOUT_MS = 15_000


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    app = Flask("fanlight", static_folder=None)
    app.extensions.update(settings=settings, integrations=integrations)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS=_build_engine_options(settings),
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": 1, "socket_connect_timeout": 1},
        RATELIMIT_KEY_PREFIX=settings.sqlalchemy_url.database,
    )
    db.init_app(app)
    Mail(app)
    register_request_logging(app)
    register_routes(app)
    # The limiter's hook must follow authentication, which gives it the account.
    limiter.init_app(app)
    register_sockets(app, settings)
    app.cli.add_command(subscriptions.group)
    app.cli.add_command(moderation.group)
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, proxy_count, proxy_count)  # type: ignore[method-assign]
    return app


def _build_engine_options(settings: Settings) -> dict[str, object]:
    return {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A prepared statement's generic plan cannot use Browse's partial indexes.
            "prepare_threshold": None,
            # JIT compilation and parallel workers take longer to start than these queries run.
            "options": f"-c statement_timeout={STATEMENT_TIMEOUT_MS} -c timezone=UTC"
            " -c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1",
        },
    }
