"""Creates, migrates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from dev.settings import BACKEND_DIRECTORY, get_database_url
from dosekin.core.database import CONNECT_TIMEOUT_SECONDS, get_libpq_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect(database_url: str) -> psycopg.Connection[TupleRow]:
    url = get_libpq_url(database_url)
    return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def connect_to_cluster(database_url: str) -> psycopg.Connection[TupleRow]:
    try:
        return connect(replace_database_name(database_url, "postgres"))
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: "
            "start it, or set DATABASE_URL to its address and credentials."
        ) from error


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name, such as /dosekin_dev.")
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(*, is_migrated: bool = True, name_suffix: str = "") -> Iterator[str]:
    """Yield the URL of a new database in the cluster of DATABASE_URL."""
    name = f"dosekin_temporary_{name_suffix or uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    # A killed process leaves its database behind; the next run with the same suffix replaces it.
    drop_database(database_url)
    create_database_if_missing(database_url)
    try:
        if is_migrated:
            migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
