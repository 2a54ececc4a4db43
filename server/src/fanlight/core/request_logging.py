import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

REQUEST_ID_HEADER = "X-Request-ID"
QUERY_STRING_PATTERN = re.compile(r"\?\S+")

logger = logging.getLogger("fanlight.request")


class RequestFormatter(logging.Formatter):
    """Adds the request id, and removes query strings, which hold tokens and signatures."""

    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_app_context() else "-"
        return QUERY_STRING_PATTERN.sub("", super().format(record))


def configure_logging(level: int = logging.INFO) -> None:
    logging.basicConfig(level=level)
    # Without a level, each of these adds its own handler, which would bypass the formatter.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)
    for handler in logging.root.handlers + logging.getLogger("gunicorn.error").handlers:
        handler.setFormatter(RequestFormatter())


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_started_at = time.perf_counter()


def _log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_started_at) * 1000
    logger.info("%s %r %d %.1fms", request.method, request.path, response.status_code, duration_ms)
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
