from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.harness.records import build_change, build_child, build_edit, build_record_set
from dev.harness.statement_counter import count_statements
from dosekin.features.sync.cursor import format_cursor
from tests.helpers import get_error, get_id, get_roles


def get_ids(page):
    return [get_id(envelope) for envelope in page["records"]]


@pytest.fixture
def paged_changes(owner, profile):
    """1,200 stored records of alternating types."""
    changes = [build_child(record_type, profile) for record_type in ["dose", "skip"] * 600]
    for start in range(0, len(changes), 400):
        owner.push(*changes[start : start + 400])
    return changes


def test_first_pull_returns_the_family_its_members_and_the_role(owner):
    page = owner.sync()

    assert (get_ids(page), page["role"]) == ([owner.family_id], "owner")
    assert get_roles(page["members"]) == {owner.user_id: "owner"}


def test_pull_with_nothing_new_is_empty(owner, dose):
    cursor = owner.sync()["cursor"]

    page = owner.sync(cursor=cursor)

    assert (page["records"], page["members"], page["cursor"]) == ([], None, cursor)


def test_returns_only_records_changed_since_the_cursor(owner, profile, dose):
    cursor = owner.sync()["cursor"]
    owner.push(build_edit(dose, 1, deleted=True))

    assert get_ids(owner.sync(cursor=cursor)) == [get_id(dose)]


def test_returns_the_members_after_they_changed(api, owner):
    cursor = owner.sync()["cursor"]
    viewer = api.sign_in().join_family(owner, "viewer")

    assert get_roles(owner.sync(cursor=cursor)["members"])[viewer.user_id] == "viewer"


def test_pages_return_every_record_once(owner, profile, paged_changes):
    first_page = owner.sync()
    second_page = owner.sync(cursor=first_page["cursor"])

    expected_ids = [owner.family_id, get_id(profile), *map(get_id, paged_changes)]
    assert [page["hasMore"] for page in (first_page, second_page)] == [True, False]
    assert sorted(get_ids(first_page) + get_ids(second_page)) == sorted(expected_ids)


def test_record_edited_between_pages_is_on_the_next_page(owner, profile, paged_changes):
    cursor = owner.sync()["cursor"]
    owner.push(build_edit(profile, 1, name="Mira"))

    assert get_ids(owner.sync(cursor=cursor))[-1] == get_id(profile)


def test_parallel_pushes_never_let_a_cursor_skip_a_record(owner, editor, profile):
    changes = [build_child(record_type, profile) for record_type in ["dose", "skip"] * 40]
    cursor, pulled_ids, is_complete = editor.sync()["cursor"], set(), False

    with ThreadPoolExecutor(4) as executor:
        pushes = [executor.submit(owner.push, change) for change in changes]
        while not is_complete:
            is_complete = all(push.done() for push in pushes)
            page = editor.sync(cursor=cursor)
            cursor = page["cursor"]
            pulled_ids.update(get_ids(page))

    assert pulled_ids == set(map(get_id, changes))


def test_cursor_ahead_of_the_family_resets_the_pull(owner):
    page = owner.sync(cursor=format_cursor(owner.sync()["epoch"], 999))

    assert (page["isReset"], get_ids(page)) == (True, [owner.family_id])


def test_push_that_overtakes_a_cursor_ahead_of_the_family_resets_the_pull(owner):
    epoch, head_revision = owner.sync()["cursor"].split(":")
    profiles = [build_change("profile") for _ in range(2)]

    page = owner.sync(*profiles, cursor=format_cursor(epoch, int(head_revision) + 1))

    assert (page["isReset"], get_ids(page)) == (True, [owner.family_id, *map(get_id, profiles)])


def test_push_at_the_latest_cursor_returns_the_page_that_a_pull_returns(owner, dose):
    cursor = owner.sync()["cursor"]
    edits = [build_edit(dose, offset, lot=str(offset)) for offset in (1, 2, -1)]

    pushed_page = owner.sync(*edits, *build_record_set().values(), cursor=cursor)

    ignored_fields = {"results": None, "serverTime": None}
    assert pushed_page | ignored_fields == owner.sync(cursor=cursor) | ignored_fields


def test_push_at_an_earlier_cursor_also_returns_the_records_of_others(owner, editor, profile):
    cursor = owner.sync()["cursor"]
    other_dose, own_dose = build_child("dose", profile), build_child("dose", profile)
    editor.push(other_dose)

    assert get_ids(owner.sync(own_dose, cursor=cursor)) == [get_id(other_dose), get_id(own_dose)]


def test_rejects_a_malformed_cursor(owner):
    assert get_error(owner.send_sync(cursor="12")) == (422, "invalid_request")


def test_pull_with_nothing_new_takes_one_statement(owner):
    cursor = owner.sync()["cursor"]

    assert count_statements(lambda: owner.sync(cursor=cursor)) == 1


def test_statement_count_does_not_grow_with_the_records(api):
    def count_first_sync(dose_count):
        owner, profile = api.sign_in_as_owner(), build_change("profile")
        doses = [build_child("dose", profile) for _ in range(dose_count)]
        return count_statements(lambda: owner.sync(profile, *doses))

    assert count_first_sync(499) == count_first_sync(1)
