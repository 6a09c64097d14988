import pytest

from dev.harness.records import build_change, create_id
from tests.helpers import get_error, get_id, get_roles, read_database_text, run_in_parallel


def send_create(device, family_id, **fields):
    body = {"id": family_id, "name": "Other name", "country": "DE", **fields}
    return device.request("POST", "/families", body)


def get_member_path(member):
    return f"/families/{{family_id}}/members/{member.user_id}"


def transfer_ownership(owner, user_id):
    return owner.request("PUT", "/families/{family_id}/owner", {"userId": user_id})


def test_creator_becomes_the_owner(api):
    device = api.sign_in()

    membership = device.create_family()

    assert (membership["role"], membership["family"]["ownerId"]) == ("owner", device.user_id)


def test_repeated_creation_returns_the_stored_family(owner):
    assert send_create(owner, owner.family_id).json()["family"]["name"] == "Rao family"


def test_parallel_creations_make_one_family(api):
    device = api.sign_in()

    responses = run_in_parallel(lambda family_id: send_create(device, family_id), [create_id()] * 5)

    assert [response.json() for response in responses] == [responses[0].json()] * 5


def test_refuses_the_id_of_another_family(api, owner):
    assert get_error(send_create(api.sign_in(), owner.family_id)) == (409, "family_id_conflict")


def test_late_retry_does_not_recreate_a_deleted_family(owner):
    owner.request("DELETE", "/families/{family_id}")

    assert get_error(send_create(owner, owner.family_id)) == (410, "family_deleted")


@pytest.mark.parametrize("fields", [{"name": " "}, {"country": "India"}])
def test_rejects_an_invalid_family(owner, fields):
    assert get_error(send_create(owner, create_id(), **fields)) == (422, "invalid_request")


def test_deletion_tells_the_members(owner, editor):
    owner.request("DELETE", "/families/{family_id}")

    assert get_error(editor.send_sync()) == (410, "family_deleted")


def test_deletion_erases_the_records(owner, dose, sql):
    owner.request("DELETE", "/families/{family_id}")

    database_text = read_database_text(sql)
    assert get_id(dose) not in database_text
    assert dose["record"]["profileId"] not in database_text


def test_role_change_takes_effect_on_the_next_push(owner, editor):
    owner.request("PATCH", get_member_path(editor), {"role": "viewer"})

    assert get_error(editor.send_sync(build_change("profile"))) == (403, "role_forbidden")


def test_role_change_cannot_make_an_owner(owner, editor):
    response = owner.request("PATCH", get_member_path(editor), {"role": "owner"})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_cannot_demote_or_remove_themselves(owner, method):
    response = owner.request(method, get_member_path(owner), {"role": "viewer"})

    assert get_error(response) == (409, "owner_must_hand_over")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_reports_an_unknown_member(api, owner, method):
    response = owner.request(method, get_member_path(api.sign_in_as_owner()), {"role": "viewer"})

    assert get_error(response) == (404, "member_not_found")


def test_member_who_left_is_told_to_erase_the_family(editor):
    editor.request("POST", "/families/{family_id}/leave")

    assert get_error(editor.send_sync()) == (403, "membership_revoked")


def test_removed_member_can_rejoin_and_be_removed_again(owner, editor):
    owner.request("DELETE", get_member_path(editor))
    editor.join_family(owner, "viewer")

    assert owner.request("DELETE", get_member_path(editor)).status_code == 204


def test_transfer_makes_the_previous_owner_an_editor(owner, editor):
    members = transfer_ownership(owner, editor.user_id).json()

    assert get_roles(members) == {owner.user_id: "editor", editor.user_id: "owner"}


def test_transfer_syncs_the_new_owner_id(owner, editor):
    cursor = editor.sync()["cursor"]

    transfer_ownership(owner, editor.user_id)

    assert editor.sync(cursor=cursor)["records"][0]["record"]["ownerId"] == editor.user_id


def test_transfer_cancels_pending_invites(api, owner, editor):
    invite = owner.create_invite()

    transfer_ownership(owner, editor.user_id)

    assert get_error(api.sign_in().send_join(invite["code"])) == (404, "invite_not_found")


def test_transfer_to_the_owner_keeps_the_role(owner):
    assert get_roles(transfer_ownership(owner, owner.user_id).json()) == {owner.user_id: "owner"}


def test_transfer_needs_a_member(owner):
    assert get_error(transfer_ownership(owner, create_id())) == (404, "member_not_found")


def test_parallel_transfers_leave_one_owner(api, owner):
    user_ids = [api.sign_in().join_family(owner).user_id for _ in range(4)]

    run_in_parallel(lambda user_id: transfer_ownership(owner, user_id), user_ids)

    assert list(get_roles(owner.sync()["members"]).values()).count("owner") == 1
