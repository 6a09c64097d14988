from itertools import permutations

import pytest

from dev.harness.records import build_child, build_edit, create_id
from dosekin.core.clock import format_timestamp, get_current_time
from tests.helpers import get_id, run_in_parallel

ONE_YEAR_SECONDS = 365 * 24 * 3600


def get_current(result):
    return result["current"]["record"]


def test_later_edit_wins(owner, dose):
    owner.push(build_edit(dose, 1, lot="earlier"))

    assert get_current(owner.push(build_edit(dose, 2, lot="later")))["lot"] == "later"


def test_earlier_edit_is_superseded(owner, dose):
    owner.push(build_edit(dose, 2, lot="later"))

    result = owner.push(build_edit(dose, 1, lot="earlier"))

    assert (result["status"], get_current(result)["lot"]) == ("superseded", "later")


@pytest.mark.parametrize("digits", list(permutations("19a")), ids="".join)
def test_greatest_change_id_wins_a_tie_in_any_order(owner, dose, digits):
    for digit in digits:
        owner.push(build_edit(dose, 1, lot=digit) | {"changeId": digit + create_id()[1:]})

    assert owner.pull_records()[get_id(dose)]["lot"] == "a"


def test_applies_two_edits_of_one_record_in_one_request(owner, dose):
    owner.push(build_edit(dose, 1, lot="first"), build_edit(dose, 2, lot="second"))

    assert owner.pull_records()[get_id(dose)]["lot"] == "second"


def test_latest_of_parallel_edits_wins(owner, dose):
    edits = [build_edit(dose, number, doseNumber=number) for number in range(10, 0, -1)]

    run_in_parallel(owner.push, edits)

    assert owner.pull_records()[get_id(dose)]["doseNumber"] == 10


def test_clamps_a_future_timestamp(owner, dose):
    page = owner.sync(build_edit(dose, ONE_YEAR_SECONDS))

    assert get_current(page["results"][0])["updatedAt"] <= page["serverTime"]


def test_clamped_edit_still_follows_the_stored_version(owner, dose):
    edits = [build_edit(dose, ONE_YEAR_SECONDS + number, doseNumber=number) for number in range(9)]

    assert get_current(owner.push(*edits))["doseNumber"] == 8


def test_retry_writes_nothing(owner, dose):
    cursor = owner.sync()["cursor"]

    page = owner.sync(dose, cursor=cursor)

    assert (page["results"][0]["status"], page["cursor"]) == ("applied", cursor)


def test_retry_after_a_later_edit_is_superseded(owner, dose):
    owner.push(build_edit(dose, 1, lot="later"))

    result = owner.push(dose)

    assert (result["status"], get_current(result)["lot"]) == ("superseded", "later")


def test_retry_of_a_clamped_change_does_not_overwrite_a_later_edit(owner, dose):
    clamped_edit = build_edit(dose, ONE_YEAR_SECONDS, lot="fast clock")
    owner.push(clamped_edit)
    owner.push(build_edit(dose, 0, lot="later", updatedAt=format_timestamp(get_current_time())))

    assert get_current(owner.push(clamped_edit))["lot"] == "later"


def test_later_write_revives_a_deleted_skip(owner, profile):
    skip = build_child("skip", profile)
    owner.push(skip, build_edit(skip, 1, deleted=True))

    assert get_current(owner.push(build_edit(skip, 2)))["deleted"] is False


def test_later_edit_does_not_revive_a_deleted_profile(owner, profile):
    owner.push(build_edit(profile, 1, deleted=True))

    result = owner.push(build_edit(profile, 2, name="Mira"))

    assert (result["status"], get_current(result)["deleted"]) == ("superseded", True)


def test_explicit_restore_revives_a_deleted_profile(owner, profile):
    owner.push(build_edit(profile, 1, deleted=True))

    assert get_current(owner.push(build_edit(profile, 2) | {"restore": True}))["deleted"] is False


def test_restore_older_than_the_deletion_is_superseded(owner, profile):
    owner.push(build_edit(profile, 2, deleted=True))

    assert owner.push(build_edit(profile, 1) | {"restore": True})["status"] == "superseded"


def test_keeps_a_dose_that_arrives_after_its_profile_was_deleted(owner, profile):
    owner.push(build_edit(profile, 1, deleted=True))

    assert owner.push(build_child("dose", profile))["status"] == "applied"
