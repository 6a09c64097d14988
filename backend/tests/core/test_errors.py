import pytest

from dosekin.core.errors import STATUS_BY_CODE, ErrorCode
from tests.helpers import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_reports_an_unknown_route(api):
    assert get_error(api.http.get("/unknown")) == (404, "route_not_found")


def test_reports_an_unsupported_method(api):
    assert get_error(api.http.get("/sync")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\xfa", b"[" * 100_000, b'{"email": "\\ud800@example.com"}'], ids=len
)
def test_rejects_a_malformed_body(api, body):
    response = api.http.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_limits_a_body_that_declares_no_length(api):
    chunks = iter([b" " * 1024 * 1024] * 3)

    response = api.http.post("/auth/code", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


@pytest.fixture
def failed_response(owner, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("private")

    monkeypatch.setattr("dosekin.features.sync.service.read_page", raise_error)
    return owner.send_sync()


def test_reports_an_unexpected_exception_without_its_message(failed_response):
    assert get_error(failed_response) == (500, "internal_error")
    assert "private" not in failed_response.text


def test_announces_that_an_unexpected_exception_closes_the_connection(failed_response):
    assert failed_response.headers["Connection"] == "close"
