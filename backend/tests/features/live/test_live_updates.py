import json

import pytest

from dev.harness.records import build_change
from dev.harness.servers import run_server_thread
from tests.live_socket import open_socket, receive_close_code, receive_message, subscribe


@pytest.fixture(scope="module")
def other_worker(database_url, mail_sink):
    with run_server_thread(database_url, mail_sink) as client:
        yield client


def test_push_notifies_a_member_on_another_worker_without_any_record(other_worker, owner, editor):
    with subscribe(other_worker, editor) as socket:
        cursor = owner.sync(build_change("profile"))["cursor"]

        expected = {"type": "changed", "familyId": owner.family_id, "cursor": cursor}
        assert receive_message(socket) == expected


def test_push_does_not_notify_another_family(api, owner):
    outsider = api.sign_in_as_owner()
    with subscribe(api, outsider) as socket:
        owner.push(build_change("profile"))
        outsider.push(build_change("profile"))

        assert receive_message(socket)["familyId"] == outsider.family_id


def test_open_socket_follows_a_family_joined_later(api, owner):
    guest = api.sign_in()
    with subscribe(api, guest) as socket:
        guest.join_family(owner)

        assert receive_message(socket)["familyId"] == owner.family_id


def test_family_deletion_notifies_the_members(api, owner, editor):
    with subscribe(api, editor) as socket:
        owner.request("DELETE", "/families/{family_id}")

        assert receive_message(socket)["familyId"] == owner.family_id


def test_removed_member_is_notified_of_the_removal_only(api, owner, editor):
    with subscribe(api, editor) as socket:
        owner.request("DELETE", f"/families/{{family_id}}/members/{editor.user_id}")
        assert receive_message(socket)["familyId"] == owner.family_id

        owner.push(build_change("profile"))
        editor.create_family()

        assert receive_message(socket)["familyId"] == editor.family_id


def test_revoking_a_session_closes_its_socket(api, other_worker, owner):
    with subscribe(other_worker, owner) as socket:
        api.sign_in(owner.email).request("POST", "/auth/sign-out-others")

        assert receive_close_code(socket) == 4401


def test_refuses_a_revoked_session(api, owner):
    owner.request("POST", "/auth/sign-out")
    with open_socket(api) as socket:
        socket.send(json.dumps({"token": owner.token}))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not json", b"binary"])
def test_refuses_an_invalid_first_message(api, message):
    with open_socket(api) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_closes_a_socket_that_sends_no_token(api, monkeypatch):
    monkeypatch.setattr("dosekin.features.live.routes.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with open_socket(api) as socket:
        assert receive_close_code(socket) == 1013
