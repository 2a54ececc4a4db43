"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

import gc

worker_class = "gevent"
# Each open socket holds a connection, and HTTP requests wait when none is free.
worker_connections = 10_000
# gevent must patch the standard library before psycopg and redis are imported.
preload_app = False
keepalive = 75
graceful_timeout = 5
# Every gunicorn of one user would otherwise claim the same socket file.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # A full garbage collection would otherwise scan every imported object, stalling all requests.
    gc.freeze()
