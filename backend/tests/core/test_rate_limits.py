import asyncio
from collections import Counter

import pytest
from fastapi import Request

from dev.harness.api_client import create_email
from dev.harness.servers import run_server_thread
from dosekin.core.rate_limits import get_client_address
from tests.helpers import get_error, run_in_parallel

LIMITS = {
    "code_limit_per_address": 2,
    "code_limit_per_client": 8,
    "verify_limit_per_client": 3,
    "join_limit_per_user": 2,
    "join_limit_per_client": 3,
}


@pytest.fixture(scope="module")
def limited_server(database_url, mail_sink):
    with run_server_thread(database_url, mail_sink, LIMITS) as client:
        yield client


@pytest.fixture
def limited_api(limited_server, sql):
    sql.execute("DELETE FROM rate_limit_counters")
    return limited_server


def test_limits_codes_per_address_under_concurrency(limited_api):
    responses = run_in_parallel(limited_api.send_code_request, [create_email()] * 6)

    assert Counter(response.status_code for response in responses) == {204: 2, 429: 4}


def test_limits_codes_per_client(limited_api):
    statuses = [limited_api.send_code_request(create_email()).status_code for _ in range(9)]

    assert statuses == [204] * 8 + [429]


def test_limits_verifications_per_client(limited_api):
    statuses = [limited_api.send_verify(create_email(), "0").status_code for _ in range(4)]

    assert statuses == [401] * 3 + [429]


def test_limits_joins_per_user(limited_api):
    device = limited_api.sign_in()

    assert [device.send_join("AAAAAAAA").status_code for _ in range(3)] == [404, 404, 429]


def test_limits_joins_per_client(limited_api):
    devices = [limited_api.sign_in(), limited_api.sign_in()] * 2

    assert [device.send_join("AAAAAAAA").status_code for device in devices] == [404] * 3 + [429]


def test_refusal_says_when_to_retry(limited_api):
    response = [limited_api.send_verify(create_email(), "0") for _ in range(4)][-1]

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_allows_requests_again_after_the_window(limited_api, sql):
    email = create_email()
    for _ in range(3):
        limited_api.send_code_request(email)
    sql.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 minutes'")

    assert limited_api.send_code_request(email).status_code == 204


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8::1:2:3:4", "2001:db8::/64"),
    ],
)
def test_groups_ipv6_clients_by_network(host, expected):
    request = Request({"type": "http", "client": (host, 1)})

    assert asyncio.run(get_client_address(request)) == expected
