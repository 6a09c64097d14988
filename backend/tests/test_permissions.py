"""The permission matrix: every route and record type, for every kind of caller."""

import json
from dataclasses import replace

import pytest

from dev.harness.records import build_edit, build_record_set, create_id
from dev.openapi import OPENAPI_PATH
from dosekin.features.sync.record_types import RecordType
from tests.helpers import get_error, get_id

CALLERS = ["owner", "editor", "viewer", "removed", "outsider"]
ALLOWED = None
FORBIDDEN = "role_forbidden"
NON_MEMBERS = ["membership_revoked", "family_not_found"]

# The expected error code for each of CALLERS.
ANY_USER = [ALLOWED] * 5
MEMBERS = [ALLOWED, ALLOWED, ALLOWED, *NON_MEMBERS]
WRITERS = [ALLOWED, ALLOWED, FORBIDDEN, *NON_MEMBERS]
OWNER_ONLY = [ALLOWED, FORBIDDEN, FORBIDDEN, *NON_MEMBERS]
MAINTAINER_ONLY = ["maintainer_token_invalid"] * 5

EXPECTED_ERRORS_BY_OPERATION = {
    "renewToken": ANY_USER,
    "signOut": ANY_USER,
    "signOutOtherDevices": ANY_USER,
    "getMe": ANY_USER,
    "updateMe": ANY_USER,
    "deleteMe": ["owner_must_hand_over", ALLOWED, ALLOWED, ALLOWED, ALLOWED],
    "createFamily": [ALLOWED, ALLOWED, ALLOWED, "membership_revoked", "family_id_conflict"],
    "deleteFamily": OWNER_ONLY,
    "listMembers": MEMBERS,
    "updateMemberRole": OWNER_ONLY,
    "removeMember": OWNER_ONLY,
    "transferOwnership": OWNER_ONLY,
    "leaveFamily": ["owner_must_hand_over", ALLOWED, ALLOWED, *NON_MEMBERS],
    "createInvite": OWNER_ONLY,
    "listInvites": OWNER_ONLY,
    "cancelInvite": [ALLOWED, FORBIDDEN, FORBIDDEN, "invite_not_found", "invite_not_found"],
    "joinFamily": [*["already_member"] * 3, ALLOWED, ALLOWED],
    "sync": MEMBERS,
    "publishRules": MAINTAINER_ONLY,
    "publishVoices": MAINTAINER_ONLY,
}
PUBLIC_OPERATIONS = {"requestCode", "verifyCode", "getRules", "listVoices", "getHealth"}
SESSION_OPERATIONS = [
    name for name, errors in EXPECTED_ERRORS_BY_OPERATION.items() if errors is not MAINTAINER_ONLY
]
ROUTES_BY_OPERATION = {
    operation["operationId"]: (method, path)
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in operations.items()
}


def create_caller(api, owner, caller):
    """Return a device of the given kind that addresses the owner's family."""
    if caller == "owner":
        return owner
    device = api.sign_in()
    if caller == "outsider":
        device.join_family(api.sign_in_as_owner())
    else:
        device.join_family(owner, "viewer" if caller == "viewer" else "editor")
    if caller == "removed":
        owner.request("DELETE", f"/families/{{family_id}}/members/{device.user_id}")
    return replace(device, family_id=owner.family_id)


@pytest.fixture(scope="module")
def target_member(api):
    return api.sign_in()


def build_request(operation, owner, target_member):
    """Return a valid request of `operation` for the owner's family."""
    method, path = ROUTES_BY_OPERATION[operation]
    needs_invite = operation in ("cancelInvite", "joinFamily")
    invite = owner.create_invite() if needs_invite else {"id": None, "code": None}
    if operation in ("updateMemberRole", "removeMember", "transferOwnership"):
        target_member.join_family(owner)
    ids = {"familyId": owner.family_id, "userId": target_member.user_id, "inviteId": invite["id"]}
    fields = {"id": owner.family_id, "name": "Rao", "country": "IN", "role": "viewer"}
    url = f"{path.format(**ids)}?familyId={owner.family_id}"
    return method, url, ids | fields | {"code": invite["code"]}


def test_matrix_covers_every_route():
    assert EXPECTED_ERRORS_BY_OPERATION.keys() | PUBLIC_OPERATIONS == ROUTES_BY_OPERATION.keys()


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("operation", EXPECTED_ERRORS_BY_OPERATION)
def test_route_permission(api, owner, target_member, operation, caller):
    device = create_caller(api, owner, caller)

    response = device.request(*build_request(operation, owner, target_member))

    error_code = ALLOWED if response.is_success else response.json()["code"]
    assert error_code == EXPECTED_ERRORS_BY_OPERATION[operation][CALLERS.index(caller)]


@pytest.mark.parametrize("operation", SESSION_OPERATIONS)
def test_route_refuses_a_revoked_session(owner, target_member, operation):
    request = build_request(operation, owner, target_member)
    owner.request("POST", "/auth/sign-out")

    assert get_error(owner.request(*request)) == (401, "session_revoked")


@pytest.mark.parametrize("operation", EXPECTED_ERRORS_BY_OPERATION)
def test_route_refuses_a_request_without_a_token(api, operation):
    method, path = ROUTES_BY_OPERATION[operation]
    url = path.format(familyId=create_id(), userId=create_id(), inviteId=create_id())

    assert api.http.request(method, url).status_code == 401


@pytest.fixture(scope="module")
def callers(api):
    owner = api.sign_in_as_owner()
    return {caller: create_caller(api, owner, caller) for caller in CALLERS}


@pytest.fixture(scope="module")
def stored_changes(callers):
    """One stored record of each type."""
    changes = build_record_set()
    page = callers["owner"].sync(*changes.values())
    return changes | {item["type"]: item for item in page["records"] if item["type"] == "family"}


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("record_type", RecordType)
def test_record_write_permission(callers, stored_changes, record_type, caller):
    # A timestamp in the future is later than the stored one, even after it is clamped.
    edit = build_edit(stored_changes[record_type], 7200)
    record_before = callers["owner"].pull_records()[get_id(edit)]

    response = callers[caller].send_sync(edit)

    expected_error = WRITERS[CALLERS.index(caller)]
    has_changed = callers["owner"].pull_records()[get_id(edit)] != record_before
    assert (response.json().get("code"), has_changed) == (expected_error, expected_error is ALLOWED)


@pytest.mark.parametrize("caller", CALLERS)
def test_record_read_permission(callers, stored_changes, caller):
    response = callers[caller].send_sync()

    readable_types = {
        name for name, item in stored_changes.items() if get_id(item) in response.text
    }
    assert readable_types == (set(RecordType) if caller in CALLERS[:3] else set())
