from alembic import context
from sqlalchemy import NullPool, create_engine

import dosekin.main  # noqa: F401  (imports every model)
from dosekin.core.database import Base, get_sqlalchemy_url
from dosekin.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
