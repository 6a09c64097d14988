import pytest

from dev.harness.api_client import create_email
from dev.harness.records import build_change
from dosekin.jobs.erasure import erase_deleted_content
from dosekin.jobs.expiry import delete_expired_rows
from dosekin.jobs.scheduler import create_scheduler
from tests.helpers import get_error

TABLES = ["sign_in_codes", "sessions", "rate_limit_counters", "change_receipts", "invites"]


def count_rows(sql, table):
    return sql.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


@pytest.mark.parametrize("table", TABLES)
def test_deletes_only_the_expired_row(api, sql, run_job, owner, table):
    for _ in range(2):
        api.request_code(create_email())
        owner.create_invite()
        # Only a change with a future timestamp gets a receipt.
        owner.push(build_change("profile", updatedAt="2999-01-01T00:00:00.000Z"))
    api.sign_in(create_email())
    run_job(delete_expired_rows)
    row_count = count_rows(sql, table)
    sql.execute(
        f"UPDATE {table} SET expires_at = now() - interval '31 days'"
        f" WHERE ctid = (SELECT ctid FROM {table} ORDER BY expires_at DESC LIMIT 1)"
    )

    run_job(delete_expired_rows)

    assert count_rows(sql, table) == row_count - 1


def test_recently_expired_invite_is_still_reported_as_expired(api, sql, run_job, owner):
    invite = owner.create_invite()
    query = "UPDATE invites SET expires_at = now() - interval '1 day' WHERE id = %s"
    sql.execute(query, [invite["id"]])

    run_job(delete_expired_rows)

    assert get_error(api.sign_in().send_join(invite["code"])) == (410, "invite_expired")


def test_schedules_both_jobs():
    jobs = create_scheduler(database=None).get_jobs()

    assert {job.func for job in jobs} == {delete_expired_rows, erase_deleted_content}
