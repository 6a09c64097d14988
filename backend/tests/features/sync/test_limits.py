import pytest

from dev.harness.records import build_change, build_child, build_edit
from tests.helpers import get_error, get_rejection


@pytest.fixture
def profiles(owner):
    """The 100 profiles of a full family."""
    changes = [build_change("profile") for _ in range(100)]
    assert owner.push(*changes)["status"] == "applied"
    return changes


@pytest.fixture
def almost_full_profile(owner, profile):
    """A profile with 1,999 records."""
    for record_type, count in [("dose", 500), ("skip", 500), ("appointment", 500), ("dose", 499)]:
        owner.push(*(build_child(record_type, profile) for _ in range(count)))
    return profile


def test_rejects_the_101st_profile(owner, profiles):
    assert owner.push(build_change("profile"))["code"] == "profile_limit_reached"


def test_full_family_can_still_edit_a_profile(owner, profiles):
    assert owner.push(build_edit(profiles[0], 1, name="Mira"))["status"] == "applied"


def test_deleted_profile_does_not_count(owner, profiles):
    result = owner.push(build_edit(profiles[0], 1, deleted=True), build_change("profile"))

    assert result["status"] == "applied"


def test_restore_obeys_the_profile_limit(owner, profiles):
    owner.push(build_edit(profiles[0], 1, deleted=True), build_change("profile"))

    result = owner.push(build_edit(profiles[0], 2) | {"restore": True})

    assert result["code"] == "profile_limit_reached"


def test_rejects_the_2001st_record_of_a_profile(owner, almost_full_profile):
    doses = [build_child("dose", almost_full_profile) for _ in range(2)]

    results = owner.sync(*doses)["results"]

    assert [result["code"] for result in results] == [None, "record_limit_reached"]


def test_counts_the_records_of_each_profile_separately(owner, almost_full_profile):
    other_profile = build_change("profile")
    owner.push(other_profile)

    result = owner.push(
        build_child("dose", almost_full_profile), build_child("dose", other_profile)
    )

    assert result["status"] == "applied"


@pytest.mark.parametrize(
    ("length", "expected"),
    [(2000, ("applied", None, None)), (2001, ("rejected", "invalid_record", "notes"))],
)
def test_limits_a_note_to_2000_characters(owner, dose, length, expected):
    assert get_rejection(owner.push(build_edit(dose, 1, notes="я" * length))) == expected


def test_refuses_501_changes_without_applying_any(owner):
    response = owner.send_sync(*(build_change("profile") for _ in range(501)))

    assert get_error(response) == (413, "too_many_changes")
    assert list(owner.pull_records()) == [owner.family_id]


def test_refuses_a_request_over_two_megabytes(owner, dose):
    response = owner.send_sync(build_edit(dose, 1, notes="x" * 2 * 1024 * 1024))

    assert get_error(response) == (413, "request_too_large")
