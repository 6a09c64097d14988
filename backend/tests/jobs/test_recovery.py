"""Runs the documented backup and restore procedure with `pg_dump` and `pg_restore`."""

import subprocess
import sys
from contextlib import contextmanager
from dataclasses import replace
from types import SimpleNamespace

import pytest

from dev.databases import create_temporary_database, migrate_database
from dev.harness.postgres_cluster import find_postgres_program
from dev.harness.records import build_change, build_child, build_edit
from dev.harness.servers import run_server_thread
from tests.helpers import get_error, get_id


def create_backup(database_url):
    command = [find_postgres_program("pg_dump"), "--format=custom", database_url]
    return subprocess.check_output(command)


@contextmanager
def restore_backup(backup, mail_sink, *recover_options):
    with create_temporary_database(is_migrated=False) as url:
        command = [find_postgres_program("pg_restore"), "--no-owner", "--dbname", url]
        subprocess.run(command, input=backup, check=True)
        migrate_database(url)
        recover_command = [sys.executable, "-m", "dosekin.cli", "recover", *recover_options]
        subprocess.run(recover_command, env={"DATABASE_URL": url}, check=True)
        with run_server_thread(url, mail_sink) as restored_api:
            yield restored_api


@pytest.fixture(scope="module")
def history(api, database_url):
    """What happened before and after a backup."""
    owner, profile = api.sign_in_as_owner(), build_change("profile")
    owner.push(profile)
    rejoined_member = api.sign_in().join_family(owner)
    rejoined_member.request("POST", "/families/{family_id}/leave")
    invite, cursor = owner.create_invite(), owner.sync()["cursor"]

    backup = create_backup(database_url)

    rejoined_member.join_family(owner)
    rejoined_member.push(build_child("dose", profile))
    return SimpleNamespace(
        backup=backup,
        owner=owner,
        profile=profile,
        invite=invite,
        cursor=cursor,
        rejoined_member=rejoined_member,
        later_owner=api.sign_in_as_owner(),
        envelopes=owner.sync()["records"],
    )


@pytest.fixture(scope="module")
def restored_api(history, mail_sink):
    with restore_backup(history.backup, mail_sink) as client:
        yield client


def reconnect(device, api):
    return replace(device, http=api.http)


def test_cursor_from_before_the_restore_resets_the_pull(history, restored_api):
    page = reconnect(history.owner, restored_api).sync(cursor=history.cursor)

    assert page["isReset"] is True
    assert get_id(history.profile) in map(get_id, page["records"])


def test_pushing_everything_recovers_the_records_with_their_authors(history, restored_api):
    owner = reconnect(history.owner, restored_api)

    owner.push(*(build_edit(envelope, 0, **envelope["record"]) for envelope in history.envelopes))

    assert owner.pull_records() == history.owner.pull_records()


def test_session_that_the_backup_lacks_is_expired_rather_than_revoked(history, restored_api):
    response = reconnect(history.later_owner, restored_api).send_sync()

    assert get_error(response) == (401, "session_expired")


def test_user_that_the_backup_lacks_keeps_their_id(history, restored_api):
    assert restored_api.sign_in(history.later_owner.email).user_id == history.later_owner.user_id


def test_family_that_the_backup_lacks_is_unknown_until_its_owner_recreates_it(
    history, restored_api
):
    cursor = history.later_owner.sync()["cursor"]
    device = restored_api.sign_in(history.later_owner.email)
    device.family_id = history.later_owner.family_id
    assert get_error(device.send_sync(cursor=cursor)) == (404, "family_not_found")

    device.create_family(device.family_id)

    assert device.sync(cursor=cursor)["isReset"] is True


def test_member_who_rejoined_after_the_backup_is_not_told_to_erase(history, restored_api):
    response = reconnect(history.rejoined_member, restored_api).send_sync()

    assert get_error(response) == (404, "family_not_found")


def test_invite_from_the_backup_is_void(history, restored_api):
    response = restored_api.sign_in().send_join(history.invite["code"])

    assert get_error(response) == (404, "invite_not_found")


def test_option_expires_the_sessions(history, mail_sink):
    with restore_backup(history.backup, mail_sink, "--expire-sessions") as restored_api:
        response = reconnect(history.owner, restored_api).send_sync()

    assert get_error(response) == (401, "session_expired")
