"""Writes this release's database fixture to `tests/fixtures/`: `python -m dev.release_fixture`."""

import json
import subprocess
from importlib.metadata import version

from dev.databases import create_temporary_database
from dev.harness.api_client import ApiClient
from dev.harness.postgres_cluster import find_postgres_program
from dev.harness.records import Json, build_change, build_record_set
from dev.harness.servers import run_mail_sink, run_server_thread
from dev.settings import BACKEND_DIRECTORY

# Comments, session settings and psql commands depend on the version of `pg_dump`.
OMITTED_LINE_PREFIXES = ("--", "SET ", "SELECT pg_catalog", "\\")


def populate_database(api: ApiClient) -> Json:
    """Create a family with every record type, and return what its owner must be able to pull."""
    owner = api.sign_in("owner@example.com")
    owner.create_family()
    api.sign_in("viewer@example.com").join_family(owner, "viewer")
    owner.push(*build_record_set().values(), build_change("profile", deleted=True))
    return {"email": owner.email, "familyId": owner.family_id, "records": owner.pull_records()}


def dump_database(database_url: str) -> str:
    options = ["--column-inserts", "--no-owner", "--no-privileges"]
    dump = subprocess.check_output(
        [find_postgres_program("pg_dump"), *options, database_url], text=True
    )
    lines = (line for line in dump.splitlines() if not line.startswith(OMITTED_LINE_PREFIXES))
    return "".join(f"{line}\n" for line in lines if line)


def main() -> None:
    release = version("dosekin-server").replace(".", "_")
    path = BACKEND_DIRECTORY / "tests" / "fixtures" / f"database_{release}.sql"
    with create_temporary_database() as database_url, run_mail_sink() as sink:
        with run_server_thread(database_url, sink) as api:
            expected = populate_database(api)
        path.write_text(dump_database(database_url), encoding="utf-8")
    path.with_suffix(".json").write_text(json.dumps(expected, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
