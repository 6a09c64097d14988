from contextlib import contextmanager

import pytest

from dev.harness.api_client import create_email
from dev.harness.polling import wait_until
from dev.harness.postgres_cluster import run_postgres_cluster
from dev.harness.records import build_change
from dev.harness.servers import run_mail_sink, run_server_thread
from dev.settings import RELAXED_RATE_LIMITS
from tests.helpers import get_error, get_id
from tests.live_socket import receive_close_code, receive_message, subscribe


@pytest.fixture(scope="module")
def cluster():
    with run_postgres_cluster() as private_cluster:
        yield private_cluster


@pytest.fixture(scope="module")
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture
def api(cluster, mail_sink):
    overrides = RELAXED_RATE_LIMITS | {"code_limit_per_address": 2}
    with run_server_thread(cluster.database_url, mail_sink, overrides) as client:
        yield client


@contextmanager
def simulate_outage(stop, start):
    stop()
    try:
        yield
    finally:
        start()


def test_reports_a_database_outage(api, cluster, owner):
    with simulate_outage(cluster.crash, cluster.start):
        responses = [api.http.get("/health"), owner.send_sync(), api.send_code_request(owner.email)]

    assert [get_error(response) for response in responses] == [(503, "database_unavailable")] * 3


def test_acknowledged_record_survives_a_database_crash(cluster, owner, dose):
    cluster.crash()
    cluster.start()

    wait_until(lambda: owner.send_sync().is_success)
    assert get_id(dose) in owner.pull_records()


def test_database_outage_closes_the_sockets(api, cluster, owner):
    with subscribe(api, owner) as socket, simulate_outage(cluster.crash, cluster.start):
        assert receive_close_code(socket) == 1013


def test_live_updates_resume_after_a_database_outage(api, cluster, owner):
    cluster.crash()
    cluster.start()
    wait_until(lambda: owner.send_sync().is_success)

    with subscribe(api, owner) as socket:
        owner.push(build_change("profile"))

        assert receive_message(socket)["familyId"] == owner.family_id


def test_reports_a_mail_outage(api, mail_sink):
    with simulate_outage(mail_sink.stop, mail_sink.start):
        assert get_error(api.send_code_request(create_email())) == (503, "mail_unavailable")


def test_mail_outage_does_not_use_up_the_rate_limit_of_the_address(api, mail_sink):
    email = create_email()
    with simulate_outage(mail_sink.stop, mail_sink.start):
        for _ in range(3):
            api.send_code_request(email)

    assert api.sign_in(email).request("GET", "/me").status_code == 200


def test_mail_outage_keeps_the_previous_code_valid(api, mail_sink):
    email = create_email()
    code = api.request_code(email)

    with simulate_outage(mail_sink.stop, mail_sink.start):
        api.send_code_request(email)

    assert api.send_verify(email, code).status_code == 200


def test_reports_a_rejected_recipient_without_logging_it(api, mail_sink, monkeypatch, caplog):
    async def reject_recipient(_server, _session, _envelope, address, _options):
        return f"550 No such user: {address}"

    monkeypatch.setattr(mail_sink, "handle_RCPT", reject_recipient, raising=False)
    email = create_email()

    assert get_error(api.send_code_request(email)) == (422, "email_rejected")
    assert email not in caplog.text
