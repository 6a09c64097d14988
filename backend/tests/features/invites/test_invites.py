import re
from collections import Counter

import pytest

from dev.harness.records import create_id
from tests.helpers import get_error, read_database_text, run_in_parallel


@pytest.fixture
def invite(owner):
    return owner.create_invite("viewer")


@pytest.fixture
def guest(api):
    return api.sign_in()


def list_invites(owner):
    return owner.request("GET", "/invites?familyId={family_id}").json()


def send_create(owner, role="editor"):
    return owner.request("POST", "/invites", {"familyId": owner.family_id, "role": role})


def send_cancel(owner, invite_id):
    return owner.request("DELETE", f"/invites/{invite_id}")


def age_invite(sql, invite, age):
    query = "UPDATE invites SET expires_at = expires_at - %s::interval WHERE id = %s"
    sql.execute(query, [age, invite["id"]])


def fill_family(sql, owner, member_count):
    sql.execute(
        """
        WITH added_users AS (
            INSERT INTO users (id, email, display_name, language, created_at)
            SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', 'Member', 'en', now()
            FROM generate_series(2, %s) RETURNING id
        )
        INSERT INTO memberships (family_id, user_id, role, joined_at)
        SELECT %s, id, 'viewer', now() FROM added_users
        """,
        [member_count, owner.family_id],
    )


def test_code_has_eight_unambiguous_characters(owner):
    codes = [owner.create_invite()["code"] for _ in range(10)]

    assert all(re.fullmatch(r"[A-HJKMNP-Z2-9]{8}", code) for code in codes)


def test_cannot_invite_an_owner(owner):
    assert get_error(send_create(owner, "owner")) == (422, "invalid_request")


def test_joining_grants_the_invited_role(owner, invite, guest):
    membership = guest.send_join(invite["code"]).json()

    assert (membership["family"]["id"], membership["role"]) == (owner.family_id, "viewer")


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
def test_accepts_a_code_in_any_case_and_spacing(invite, guest, separator):
    typed_code = f" {invite['code'][:4]}{separator}{invite['code'][4:]}\n".lower()

    assert guest.send_join(typed_code).status_code == 200


def test_reports_an_unknown_code(guest):
    assert get_error(guest.send_join("AAAAAAAA")) == (404, "invite_not_found")


@pytest.mark.parametrize(
    ("age", "error_code"), [("47 hours", None), ("48 hours", "invite_expired")]
)
def test_code_is_valid_for_48_hours(sql, invite, guest, age, error_code):
    age_invite(sql, invite, age)

    assert guest.send_join(invite["code"]).json().get("code") == error_code


def test_reports_a_used_code(api, invite, guest):
    api.sign_in().send_join(invite["code"])

    assert get_error(guest.send_join(invite["code"])) == (410, "invite_used")


def test_retried_join_returns_the_same_membership(invite, guest):
    assert guest.send_join(invite["code"]).json() == guest.send_join(invite["code"]).json()


def test_removed_member_cannot_reuse_their_code(owner, invite, guest):
    guest.send_join(invite["code"])
    owner.request("DELETE", f"/families/{{family_id}}/members/{guest.user_id}")

    assert get_error(guest.send_join(invite["code"])) == (410, "invite_used")


def test_member_does_not_consume_an_invite(owner, invite):
    assert get_error(owner.send_join(invite["code"])) == (409, "already_member")
    assert list_invites(owner) == [invite]


def test_parallel_joins_consume_an_invite_once(api, invite):
    guests = [api.sign_in() for _ in range(8)]

    responses = run_in_parallel(lambda guest: guest.send_join(invite["code"]), guests)

    assert Counter(response.status_code for response in responses) == {200: 1, 410: 7}


def test_lists_only_pending_invites(sql, owner, invite, guest):
    guest.send_join(owner.create_invite()["code"])
    age_invite(sql, owner.create_invite(), "48 hours")

    assert list_invites(owner) == [invite]


def test_cancelled_code_is_unknown(owner, invite, guest):
    send_cancel(owner, invite["id"])

    assert get_error(guest.send_join(invite["code"])) == (404, "invite_not_found")


def test_cannot_cancel_an_unknown_invite(owner):
    assert get_error(send_cancel(owner, create_id())) == (404, "invite_not_found")


def test_cannot_cancel_a_used_invite(owner, invite, guest):
    guest.send_join(invite["code"])

    assert get_error(send_cancel(owner, invite["id"])) == (404, "invite_not_found")


def test_does_not_store_the_code(sql, invite):
    assert invite["code"] not in read_database_text(sql)


def test_full_family_cannot_invite(sql, owner):
    fill_family(sql, owner, member_count=50)

    assert get_error(send_create(owner)) == (409, "member_limit_reached")


def test_parallel_joins_stop_at_fifty_members(api, sql, owner):
    fill_family(sql, owner, member_count=49)
    joins = [(api.sign_in(), owner.create_invite()["code"]) for _ in range(3)]

    responses = run_in_parallel(lambda join: join[0].send_join(join[1]), joins)

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "member_limit_reached"): 2}


def test_limits_pending_invites(owner):
    for _ in range(50):
        owner.create_invite()

    assert get_error(send_create(owner)) == (409, "invite_limit_reached")
