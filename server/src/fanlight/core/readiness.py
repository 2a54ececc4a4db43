import psycopg
from redis import Redis, RedisError
from sqlalchemy import URL

CONNECT_TIMEOUT_SECONDS = 2


def connect_to_database(url: URL) -> psycopg.Connection:
    address = url.set(drivername="postgresql").render_as_string(hide_password=False)
    return psycopg.connect(address, connect_timeout=CONNECT_TIMEOUT_SECONDS, autocommit=True)


def find_unreachable_setting(database_url: URL, redis_url: str) -> str | None:
    """Return the name of the first setting whose server refuses a connection."""
    try:
        connect_to_database(database_url).close()
    except psycopg.OperationalError:
        return "DATABASE_URL"
    try:
        with Redis.from_url(redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError:
        return "REDIS_URL"
    return None
