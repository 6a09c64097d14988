from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from dosekin.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

Executor = AsyncSession | AsyncConnection


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
    }


def get_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def get_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_pooled_engine(settings: DatabaseSettings, **options: Any) -> AsyncEngine:
    return create_async_engine(
        get_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        **options,
    )


class Database:
    """One worker's two connection pools.

    `begin` opens an ORM session that commits on exit. `connect` returns an autocommit connection:
    it saves the BEGIN and COMMIT round trips on reads, and its writes outlive a failed request.
    Code that holds an autocommit connection must not call `begin`, or the pools could deadlock.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self._transaction_engine = create_pooled_engine(settings, pool_pre_ping=True)
        self._autocommit_engine = create_pooled_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self.begin = async_sessionmaker(self._transaction_engine, expire_on_commit=False).begin
        self.connect = self._autocommit_engine.connect

    async def close_idle_connections(self) -> None:
        await self._transaction_engine.dispose()
        await self._autocommit_engine.dispose()
