"""The tests of a process share one database and one server.

Each test creates its own users and families.
"""

import asyncio

import pytest

from dev.databases import connect, create_temporary_database
from dev.harness.records import build_change, build_child
from dev.harness.servers import run_mail_sink, run_server_thread
from dev.settings import build_settings
from dosekin.core.database import Database
from dosekin.core.settings import DatabaseSettings
from tests.seeding_client import SeedingClient


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def sql(database_url):
    with connect(database_url) as connection:
        yield connection


@pytest.fixture(scope="session")
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def api(database_url, mail_sink, sql):
    settings = build_settings(database_url, mail_sink.port)
    with run_server_thread(database_url, mail_sink) as client:
        yield SeedingClient(client.http, mail_sink, sql, settings)


@pytest.fixture
def owner(api):
    return api.sign_in_as_owner()


@pytest.fixture
def editor(api, owner):
    return api.sign_in().join_family(owner, "editor")


@pytest.fixture
def profile(owner):
    """The change that created a profile in the owner's family."""
    change = build_change("profile")
    owner.push(change)
    return change


@pytest.fixture
def dose(owner, profile):
    change = build_child("dose", profile)
    owner.push(change)
    return change


@pytest.fixture
def run_job(database_url):
    async def run_with_database(job):
        database = Database(DatabaseSettings(database_url=database_url))
        await job(database)
        await database.close_idle_connections()

    return lambda job: asyncio.run(run_with_database(job))
