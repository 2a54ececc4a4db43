import shutil

from alembic import command
from alembic.config import Config
from psycopg import sql

from dev.settings import SERVER_DIRECTORY, DevSettings
from fanlight.core.readiness import connect_to_database, find_unreachable_setting


def prepare_database(settings: DevSettings, *, reset: bool) -> None:
    """Create the database if it is missing, and migrate it. `reset` first deletes its data."""
    server_url = settings.sqlalchemy_url.set(database="postgres")
    if name := find_unreachable_setting(server_url, settings.redis_url):
        raise SystemExit(
            f"Cannot connect to the server at {name}. Start it, or set {name} in .env."
        )
    database_name = str(settings.sqlalchemy_url.database)
    identifier = sql.Identifier(database_name)
    with connect_to_database(server_url) as connection:
        if reset:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
            shutil.rmtree(settings.state_directory, ignore_errors=True)
        matches = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if matches.rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(identifier))
    settings.state_directory.mkdir(parents=True, exist_ok=True)
    command.upgrade(build_alembic_config(settings), "head")


def build_alembic_config(settings: DevSettings) -> Config:
    attributes = {"url": settings.sqlalchemy_url}
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes=attributes)
