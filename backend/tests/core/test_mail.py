import pytest

from dev.harness.api_client import create_email
from dev.harness.servers import run_server_thread
from dev.settings import RELAXED_RATE_LIMITS
from tests.helpers import get_error, simulate_outage


@pytest.fixture(scope="module")
def api(database_url, mail_sink):
    overrides = RELAXED_RATE_LIMITS | {"code_limit_per_address": 2}
    with run_server_thread(database_url, mail_sink, overrides) as client:
        yield client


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
