from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.databases import connect
from dev.harness.polling import wait_until
from dev.harness.records import build_child, create_id
from tests.helpers import get_error, get_id, get_roles, read_database_text


def test_lists_every_family_of_the_user_with_the_role(api, owner):
    device = api.sign_in_as_owner()
    own_family_id = device.family_id
    device.join_family(owner, "viewer")

    memberships = device.request("GET", "/me").json()["memberships"]

    roles = [(membership["family"]["id"], membership["role"]) for membership in memberships]
    assert roles == [(own_family_id, "owner"), (owner.family_id, "viewer")]


def test_updates_only_the_given_fields(owner):
    owner.request("PATCH", "/me", {"displayName": " Priya "})
    owner.request("PATCH", "/me", {"language": "hi"})

    user = owner.request("GET", "/me").json()["user"]

    assert (user["displayName"], user["language"]) == ("Priya", "hi")


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\0b"])
def test_rejects_an_invalid_display_name(owner, name):
    response = owner.request("PATCH", "/me", {"displayName": name})

    assert get_error(response) == (422, "invalid_request")


def test_new_display_name_reaches_other_members(owner, editor):
    cursor = owner.sync()["cursor"]

    editor.request("PATCH", "/me", {"displayName": "Ravi"})

    assert owner.sync(cursor=cursor)["members"][1]["displayName"] == "Ravi"


def test_owner_cannot_delete_the_account(owner):
    assert get_error(owner.request("DELETE", "/me")) == (409, "owner_must_hand_over")


def test_refused_deletion_keeps_the_other_memberships(owner, editor):
    editor.create_family("f" * 8 + create_id()[8:])

    editor.request("DELETE", "/me")

    assert editor.user_id in get_roles(owner.sync()["members"])


def test_owner_can_delete_the_account_after_deleting_the_family(owner):
    owner.request("DELETE", "/families/{family_id}")

    assert owner.request("DELETE", "/me").status_code == 204


def test_deletion_revokes_every_session(api, editor):
    other_device = api.sign_in(editor.email)

    editor.request("DELETE", "/me")

    assert get_error(other_device.request("GET", "/me")) == (401, "session_revoked")


def count_blocked_connections(sql):
    query = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    return sql.execute(query).fetchone()[0]


def test_simultaneous_deletions_do_not_deadlock(database_url, sql, editor):
    with ThreadPoolExecutor(2) as executor, connect(database_url) as blocker, blocker.transaction():
        blocker.execute("SELECT FROM users WHERE id = %s FOR UPDATE", [editor.user_id])
        deletions = [executor.submit(editor.request, "DELETE", "/me") for _ in range(2)]
        wait_until(lambda: count_blocked_connections(sql) == 2)

    assert sorted(deletion.result().status_code for deletion in deletions) == [204, 401]


def test_deletion_erases_the_address(editor, sql):
    editor.request("DELETE", "/me")

    assert editor.email not in read_database_text(sql)


def test_deletion_removes_the_member(owner, editor):
    editor.request("DELETE", "/me")

    assert get_roles(owner.sync()["members"]) == {owner.user_id: "owner"}


@pytest.mark.parametrize("has_left", [False, True])
def test_deletion_keeps_the_doses_without_their_author(owner, editor, profile, has_left):
    dose = build_child("dose", profile)
    editor.push(dose)
    if has_left:
        editor.request("POST", "/families/{family_id}/leave")
    cursor = owner.sync()["cursor"]

    editor.request("DELETE", "/me")

    [envelope] = owner.sync(cursor=cursor)["records"]
    assert (envelope["record"]["id"], envelope["record"]["createdBy"]) == (get_id(dose), None)


def test_new_account_of_a_deleted_address_has_no_access(api, owner, editor):
    editor.request("DELETE", "/me")
    device = api.sign_in(editor.email)
    device.family_id = owner.family_id

    assert get_error(device.send_sync()) == (403, "membership_revoked")
