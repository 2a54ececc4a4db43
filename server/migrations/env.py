from importlib import import_module
from pkgutil import iter_modules

from alembic import context
from sqlalchemy import NullPool, create_engine

from fanlight import models
from fanlight.core.database import Base
from fanlight.core.settings import DatabaseSettings, load_settings

for module in iter_modules(models.__path__, prefix="fanlight.models."):
    import_module(module.name)

url = context.config.attributes.get("url") or load_settings(DatabaseSettings).sqlalchemy_url

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
