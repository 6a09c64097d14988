import json
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.databases import connect, create_temporary_database, migrate_database
from dev.harness.servers import run_server_thread
from dosekin.core.database import Base, get_sqlalchemy_url

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
RELEASE_DUMPS = sorted(FIXTURE_DIRECTORY.glob("database_*.sql"))


def test_migrations_match_the_models(database_url):
    engine = create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool)

    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


@pytest.mark.parametrize("dump_path", RELEASE_DUMPS, ids=lambda path: path.stem)
def test_database_of_a_release_migrates_and_serves_its_records(mail_sink, dump_path):
    expected = json.loads(dump_path.with_suffix(".json").read_bytes())
    with create_temporary_database(is_migrated=False) as url:
        with connect(url) as connection:
            connection.execute(dump_path.read_text(encoding="utf-8"))
        migrate_database(url)

        with run_server_thread(url, mail_sink) as api:
            device = api.sign_in(expected["email"])
            device.family_id = expected["familyId"]
            records = device.pull_records()

    # A later release may add fields, but must keep these.
    assert records.keys() == expected["records"].keys()
    assert all(
        fields.items() <= records[id_].items() for id_, fields in expected["records"].items()
    )
