import asyncio

import pytest

from dev.harness.records import build_change, build_child, build_edit, build_record_set, create_id
from dosekin.features.sync.record_types import RECORD_DEFINITIONS
from dosekin.jobs.erasure import erase_deleted_content
from dosekin.jobs.recovery import prepare_restored_database
from tests.helpers import get_id, read_database_text


@pytest.fixture
def erase_after(sql, run_job, owner):
    """Move the deletions of the owner's family into the past, then run the job."""

    def age_and_erase(days, job=erase_deleted_content):
        for definition in RECORD_DEFINITIONS.values():
            sql.execute(
                f"UPDATE {definition.table.name} SET deleted_at = deleted_at - %s::interval"
                " WHERE family_id = %s",
                [f"{days} days", owner.family_id],
            )
        run_job(job)

    return age_and_erase


@pytest.fixture
def deleted_profile(owner, profile):
    owner.push(build_edit(profile, 1, deleted=True))
    return profile


@pytest.fixture
def merge_chain(owner, profile):
    """A live dose, a dose that was merged into it, and a dose that was merged into the second."""
    first_id, second_id, third_id = sorted(create_id() for _ in range(3))
    doses = [
        build_child("dose", profile, id=first_id),
        build_child("dose", profile, id=second_id, deleted=True, mergedIntoId=first_id),
        build_child("dose", profile, id=third_id, deleted=True, mergedIntoId=second_id),
    ]
    owner.push(*doses)
    return doses


def get_erased_ids(page):
    return sorted(record["id"] for record in page["erased"])


def test_profile_can_be_restored_after_29_days(owner, deleted_profile, erase_after):
    erase_after(29)

    assert owner.push(build_edit(deleted_profile, 2) | {"restore": True})["status"] == "applied"


def test_erases_the_content_of_a_profile_after_30_days(owner, sql, erase_after):
    private_text = create_id()
    profile = build_change("profile", name=private_text, deleted=True)
    owner.push(profile, build_child("dose", profile, notes=private_text))

    erase_after(30)

    assert private_text not in read_database_text(sql)


def test_devices_pull_the_ids_of_the_profile_and_its_records(owner, erase_after):
    changes = build_record_set()
    del changes["travelPlan"]
    page = owner.sync(*changes.values(), build_edit(changes["profile"], 1, deleted=True))

    erase_after(30)

    erased_ids = get_erased_ids(owner.sync(cursor=page["cursor"]))
    assert erased_ids == sorted(map(get_id, changes.values()))


def test_keeps_the_records_of_other_profiles(owner, dose, erase_after):
    owner.push(build_change("profile", deleted=True))

    erase_after(30)

    assert get_id(dose) in owner.pull_records()


def test_keeps_a_restored_profile(owner, deleted_profile, erase_after):
    owner.push(build_edit(deleted_profile, 2) | {"restore": True})

    erase_after(30)

    assert owner.sync()["erased"] == []


def test_retention_starts_when_the_server_receives_the_deletion(owner, erase_after):
    owner.push(build_change("profile", deleted=True, updatedAt="2020-01-01T00:00:00.000Z"))

    erase_after(0)

    assert owner.sync()["erased"] == []


def test_erased_profile_cannot_be_restored(owner, deleted_profile, erase_after):
    erase_after(30)

    assert owner.push(build_edit(deleted_profile, 2) | {"restore": True})["status"] == "erased"


def test_late_record_of_an_erased_profile_is_dropped(owner, deleted_profile, erase_after):
    erase_after(30)

    assert owner.push(build_child("dose", deleted_profile))["status"] == "erased"


def test_travel_plan_may_list_an_erased_profile(owner, deleted_profile, erase_after):
    erase_after(30)

    assert owner.push(build_child("travelPlan", deleted_profile))["status"] == "applied"


def test_erases_the_reactions_of_an_erased_dose(owner, dose, erase_after):
    reaction = build_child("reaction", dose)
    owner.push(reaction, build_edit(dose, 1, deleted=True))

    erase_after(30)

    assert get_erased_ids(owner.sync()) == sorted([get_id(dose), get_id(reaction)])


def test_keeps_merged_doses_and_their_reactions_while_the_survivor_is_stored(
    owner, dose, merge_chain, erase_after
):
    owner.push(build_child("reaction", merge_chain[2]), build_edit(dose, 1, deleted=True))

    erase_after(30)

    assert get_erased_ids(owner.sync()) == [get_id(dose)]


def test_erases_merged_doses_and_their_reactions_with_the_survivor(owner, merge_chain, erase_after):
    reaction = build_child("reaction", merge_chain[2])
    erase_after(30)
    owner.push(reaction, build_edit(merge_chain[0], 1, deleted=True))

    erase_after(30)

    assert get_erased_ids(owner.sync()) == sorted(map(get_id, [*merge_chain, reaction]))


def test_erases_merged_doses_with_their_profile(owner, profile, merge_chain, erase_after):
    owner.push(build_edit(profile, 1, deleted=True))

    erase_after(30)

    assert get_erased_ids(owner.sync()) == sorted(map(get_id, [profile, *merge_chain]))


def test_erases_a_cycle_of_merged_doses(owner, merge_chain, erase_after):
    owner.push(build_edit(merge_chain[0], 1, deleted=True, mergedIntoId=get_id(merge_chain[2])))

    erase_after(30)

    assert get_erased_ids(owner.sync()) == sorted(map(get_id, merge_chain))


def test_stale_write_does_not_recreate_an_erased_dose(owner, dose, erase_after):
    owner.push(build_edit(dose, 2, deleted=True))
    erase_after(30)

    assert owner.push(build_edit(dose, 1))["status"] == "erased"


def test_retry_of_a_clamped_change_does_not_recreate_an_erased_dose(owner, profile, erase_after):
    clamped_dose = build_child("dose", profile, updatedAt="2999-01-01T00:00:00.000Z")
    owner.push(clamped_dose, build_edit(clamped_dose, 7200, deleted=True))
    erase_after(30)

    assert owner.push(clamped_dose)["current"] is None


def test_later_write_recreates_an_erased_skip(owner, profile, erase_after):
    skip = build_child("skip", profile, deleted=True)
    owner.push(skip)
    erase_after(30)

    page = owner.sync(build_edit(skip, 1, deleted=False))

    assert (page["results"][0]["status"], page["erased"]) == ("applied", [])


def test_parallel_workers_erase_a_profile_once(owner, deleted_profile, erase_after):
    async def erase_in_parallel(database):
        await asyncio.gather(*(erase_deleted_content(database) for _ in range(3)))

    erase_after(30, erase_in_parallel)

    assert get_erased_ids(owner.sync()) == [get_id(deleted_profile)]


def test_database_restore_restarts_the_retention(owner, deleted_profile, erase_after):
    async def recover_then_erase(database):
        await prepare_restored_database(database, expire_sessions=False)
        await erase_deleted_content(database)

    erase_after(30, recover_then_erase)

    assert owner.sync()["erased"] == []
