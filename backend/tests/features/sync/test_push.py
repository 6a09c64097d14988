import json

import pytest

from dev.harness.records import (
    SAMPLE_FIELDS_BY_TYPE,
    build_change,
    build_child,
    build_edit,
    build_record_set,
    build_timestamp,
    create_id,
)
from tests.helpers import get_error, get_id, get_rejection


def build_family_edit(family_id, **fields):
    return build_change("family", id=family_id, updatedAt=build_timestamp(7200), **fields)


@pytest.mark.parametrize("record_type", SAMPLE_FIELDS_BY_TYPE)
def test_record_reaches_another_member_unchanged(owner, editor, record_type):
    changes = build_record_set()
    changes["dose"]["record"]["createdBy"] = owner.user_id

    owner.push(*changes.values())

    assert editor.pull_records()[get_id(changes[record_type])] == changes[record_type]["record"]


def test_stores_text_verbatim(owner, dose):
    notes = "'); DROP TABLE doses; -- \"\\ %s {0} <b>\n\N{SYRINGE} حمّى"

    owner.push(build_edit(dose, 1, notes=notes, diseaseIds=["NULL", "a,{b}"]))

    record = owner.pull_records()[get_id(dose)]
    assert (record["notes"], record["diseaseIds"]) == (notes, ["NULL", "a,{b}"])


def test_normalizes_a_timestamp_to_utc_milliseconds(owner):
    owner.push(change := build_change("profile", updatedAt="2026-03-01T05:30:00.123456+05:30"))

    assert owner.pull_records()[get_id(change)]["updatedAt"] == "2026-03-01T00:00:00.123Z"


def test_accepts_children_before_their_parents(owner):
    changes = list(reversed(build_record_set().values()))

    results = owner.sync(*changes)["results"]

    expected = [(change["changeId"], "applied") for change in changes]
    assert [(result["changeId"], result["status"]) for result in results] == expected


def test_omitted_field_keeps_its_stored_value(owner, dose):
    edit = build_edit(dose, 1)
    edit["record"] = {"id": get_id(dose), "updatedAt": build_timestamp(1), "lot": None}

    record = owner.push(edit)["current"]["record"]

    assert (record["lot"], record["notes"]) == (None, dose["record"]["notes"])


def test_ignores_an_unknown_field(owner):
    assert owner.push(build_change("profile", bloodType="A"))["status"] == "applied"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "not-a-uuid"),
        ("updatedAt", "yesterday"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("dateGiven", "2026-02-30"),
        ("doseNumber", 100),
        ("source", None),
        ("lot", "a\0b"),
        ("diseaseIds", "polio"),
        ("profileId", 7),
    ],
)
def test_rejects_an_invalid_change_alone(owner, profile, field, value):
    changes = [build_child("dose", profile, **{field: value}), build_child("dose", profile)]

    results = owner.sync(*changes)["results"]

    expected = [("rejected", "invalid_record", field), ("applied", None, None)]
    assert [get_rejection(result) for result in results] == expected


def test_rejects_text_with_half_a_surrogate_pair(api, owner, dose):
    changes = [build_edit(dose, 1, notes="\ud83d")]
    body = json.dumps({"familyId": owner.family_id, "changes": changes})
    headers = {"Authorization": f"Bearer {owner.token}", "Content-Type": "application/json"}

    [result] = api.http.post("/sync", content=body, headers=headers).json()["results"]

    assert get_rejection(result) == ("rejected", "invalid_record", "notes")


def test_rejects_an_unknown_type(owner):
    result = owner.push(build_change("allergy"))

    assert get_rejection(result) == ("rejected", "invalid_record", "type")


def test_rejected_change_returns_the_stored_record(owner, profile):
    result = owner.push(build_edit(profile, 1, name=""))

    assert result["current"] == {"type": "profile", "record": profile["record"]}


def test_viewer_gets_the_stored_version_of_each_refused_change(api, owner, profile):
    viewer = api.sign_in().join_family(owner, "viewer")

    response = viewer.send_sync(build_edit(profile, 1, name="Mira"), build_change("profile"))

    versions = [result["current"] for result in response.json()["results"]]
    assert get_error(response) == (403, "role_forbidden")
    assert versions == [{"type": "profile", "record": profile["record"]}, None]


def test_author_of_a_dose_defaults_to_the_caller(editor, profile):
    result = editor.push(build_child("dose", profile))

    assert result["current"]["record"]["createdBy"] == editor.user_id


def test_author_of_a_stored_dose_cannot_change(owner, editor, dose):
    result = editor.push(build_edit(dose, 1, createdBy=editor.user_id))

    assert result["current"]["record"]["createdBy"] == owner.user_id


def test_editor_can_rename_the_family(editor):
    editor.push(build_family_edit(editor.family_id, name="Raos"))

    assert editor.request("GET", "/me").json()["memberships"][0]["family"]["name"] == "Raos"


def test_sync_cannot_transfer_or_delete_the_family(owner, editor):
    result = editor.push(build_family_edit(owner.family_id, ownerId=editor.user_id, deleted=True))

    family = result["current"]["record"]
    assert (family["ownerId"], family["deleted"]) == (owner.user_id, False)


def test_rejects_the_family_record_of_another_family(api, owner):
    result = api.sign_in_as_owner().push(build_family_edit(owner.family_id, name="Raos"))

    assert get_rejection(result) == ("rejected", "invalid_record", "id")
    assert result["current"] is None


@pytest.mark.parametrize("record_type", SAMPLE_FIELDS_BY_TYPE)
def test_id_of_another_family_does_not_change_its_record(api, owner, record_type):
    stored_changes, other_changes = build_record_set(), build_record_set()
    owner.push(*stored_changes.values())
    records_before = owner.pull_records()
    edit = build_edit(other_changes[record_type], 1, id=get_id(stored_changes[record_type]))

    api.sign_in_as_owner().push(*other_changes.values(), edit)

    assert owner.pull_records() == records_before


def test_id_of_another_family_does_not_reveal_its_record(api, profile):
    result = api.sign_in_as_owner().push(build_edit(profile, -1, name=""))

    assert result["current"] is None


@pytest.mark.parametrize("record_type", list(SAMPLE_FIELDS_BY_TYPE)[1:])
def test_rejects_a_profile_of_another_family_as_parent(api, owner, record_type):
    changes = build_record_set()
    owner.push(changes["profile"], changes["dose"])

    result = api.sign_in_as_owner().push(changes[record_type])

    assert (result["status"], result["code"]) == ("rejected", "parent_missing")


def test_record_cannot_move_to_another_profile(owner, dose):
    other_profile = build_change("profile")

    result = owner.push(other_profile, build_edit(dose, 1, profileId=get_id(other_profile)))

    assert get_rejection(result) == ("rejected", "invalid_record", "profileId")


def test_reaction_needs_a_stored_dose(owner, dose):
    result = owner.push(build_child("reaction", dose, doseId=create_id()))

    assert get_rejection(result) == ("rejected", "parent_missing", "doseId")


def test_reaction_needs_a_dose_of_the_same_profile(owner, dose):
    other_profile = build_change("profile")

    result = owner.push(
        other_profile, build_child("reaction", dose, profileId=get_id(other_profile))
    )

    assert get_rejection(result) == ("rejected", "parent_missing", "doseId")


def test_merge_moves_a_reaction_to_the_surviving_dose(owner, profile, dose):
    duplicate = build_child("dose", profile)
    reaction = build_child("reaction", duplicate)
    owner.push(duplicate, reaction)

    owner.push(build_edit(duplicate, 1, deleted=True), build_edit(reaction, 1, doseId=get_id(dose)))

    assert owner.pull_records()[get_id(reaction)]["doseId"] == get_id(dose)
