import math
from dataclasses import replace
from datetime import datetime, timedelta

import jwt
import pytest

from dev.settings import TOKEN_SECRET
from dosekin.core.clock import get_current_time
from tests.helpers import get_error

TOKEN_KEY = jwt.Key.from_secret(TOKEN_SECRET, "HS256")
OTHER_KEY = jwt.Key.from_secret(TOKEN_SECRET[::-1], "HS256")


def reissue_token(device, key=TOKEN_KEY, algorithm="HS256", **claims):
    stored_claims = jwt.decode(device.token, TOKEN_KEY)
    return replace(device, token=jwt.encode(stored_claims | claims, key, algorithm))


@pytest.mark.parametrize(
    "changes",
    [{"exp": 1}, {"key": OTHER_KEY}, {"key": None, "algorithm": "none"}],
    ids=["expired", "wrong_key", "unsigned"],
)
def test_reports_an_invalid_token_as_expired(owner, changes):
    response = reissue_token(owner, **changes).request("GET", "/me")

    assert get_error(response) == (401, "session_expired")


def test_token_expires_after_it_was_verified(owner, monkeypatch):
    owner.sync()
    monkeypatch.setattr("dosekin.features.auth.sessions.time", lambda: math.inf)

    assert get_error(owner.send_sync()) == (401, "session_expired")


def test_reports_an_unknown_session_as_expired(owner, sql):
    sql.execute("DELETE FROM sessions WHERE user_id = %s", [owner.user_id])

    assert get_error(owner.send_sync()) == (401, "session_expired")


def test_sign_out_revokes_the_session(owner):
    owner.request("POST", "/auth/sign-out")

    assert get_error(owner.send_sync()) == (401, "session_revoked")


def test_sign_out_keeps_the_other_devices_signed_in(api, owner):
    api.sign_in(owner.email).request("POST", "/auth/sign-out")

    assert owner.request("GET", "/me").status_code == 200


def test_signing_out_other_devices_revokes_only_their_sessions(api, owner, editor):
    devices = [owner, api.sign_in(owner.email), editor]

    owner.request("POST", "/auth/sign-out-others")

    assert [device.request("GET", "/me").status_code for device in devices] == [200, 401, 200]


def test_renewal_extends_the_session_beyond_a_year(owner, sql):
    sql.execute("UPDATE sessions SET expires_at = now() WHERE user_id = %s", [owner.user_id])

    renewal = owner.request("POST", "/auth/renew").json()

    query = sql.execute("SELECT expires_at FROM sessions WHERE user_id = %s", [owner.user_id])
    expires_at = datetime.fromisoformat(renewal["expiresAt"])
    assert query.fetchone()[0] == expires_at > get_current_time() + timedelta(days=366)


def test_renewed_token_authenticates(owner):
    owner.token = owner.request("POST", "/auth/renew").json()["token"]

    assert owner.request("GET", "/me").json()["user"]["id"] == owner.user_id
