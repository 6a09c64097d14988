import re
from collections import Counter

import pytest

from dev.harness.api_client import create_email
from dosekin.features.auth.sign_in_mail import TEMPLATES
from tests.helpers import get_error, read_database_text, run_in_parallel

LANGUAGES = ["en", "es", "fr", "de", "pt", "ru", "uk", "ar", "hi", "zh"]
WRONG_CODE = "0000"


@pytest.fixture
def email():
    return create_email()


def test_mails_an_eight_digit_code(api, email):
    assert re.fullmatch(r"[0-9]{8}", api.request_code(email))


def test_first_sign_in_creates_an_account_without_families(api, email):
    account = api.sign_in(email).request("GET", "/me").json()

    assert (account["user"]["email"], account["memberships"]) == (email, [])


def test_ignores_case_and_surrounding_spaces_in_the_address(api, email):
    assert api.sign_in(f" {email.upper()} ").user_id == api.sign_in(email).user_id


def test_accepts_a_code_with_spaces(api, email):
    code = api.request_code(email)

    assert api.send_verify(email, f" {code[:4]} {code[4:]}\n").status_code == 200


@pytest.mark.parametrize("address", ["", "asha", "asha@", "a@example.com\r\nBcc: b@example.com"])
def test_rejects_an_invalid_address(api, address):
    assert get_error(api.send_code_request(address)) == (422, "invalid_request")


def test_answers_the_same_for_a_known_and_an_unknown_address(api, email):
    responses = [api.send_code_request(address) for address in (api.sign_in().email, email)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_rejects_a_wrong_code(api, email):
    api.request_code(email)

    assert get_error(api.send_verify(email, WRONG_CODE)) == (401, "code_invalid")


def test_rejects_the_code_of_another_address(api, email):
    api.request_code(email)

    response = api.send_verify(email, api.request_code(create_email()))

    assert get_error(response) == (401, "code_invalid")


@pytest.mark.parametrize(
    ("age", "error_code"), [("9 minutes", None), ("10 minutes", "code_expired")]
)
def test_code_is_valid_for_ten_minutes(api, sql, email, age, error_code):
    code = api.request_code(email)
    sql.execute("UPDATE sign_in_codes SET expires_at = expires_at - %s::interval", [age])

    assert api.send_verify(email, code).json().get("code") == error_code


def test_code_is_single_use(api, email):
    code = api.request_code(email)
    api.send_verify(email, code)

    assert get_error(api.send_verify(email, code)) == (401, "code_expired")


def test_new_code_replaces_the_previous_one(api, email):
    previous_code = api.request_code(email)
    api.request_code(email)

    assert get_error(api.send_verify(email, previous_code)) == (401, "code_invalid")


@pytest.mark.parametrize(
    ("failure_count", "error_code"), [(4, None), (5, "code_attempts_exceeded")]
)
def test_code_allows_five_attempts(api, email, failure_count, error_code):
    code = api.request_code(email)
    for _ in range(failure_count):
        api.send_verify(email, WRONG_CODE)

    assert api.send_verify(email, code).json().get("code") == error_code


def test_parallel_guesses_get_five_attempts_in_total(api, email):
    api.request_code(email)

    responses = run_in_parallel(lambda code: api.send_verify(email, code), [WRONG_CODE] * 20)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_invalid": 5, "code_attempts_exceeded": 15}


def test_parallel_sign_ins_consume_a_code_once(api, email):
    codes = [api.request_code(email)] * 5

    responses = run_in_parallel(lambda code: api.send_verify(email, code), codes)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 4}


def test_stores_neither_the_code_nor_an_unverified_address(api, sql, email):
    code = api.request_code(email)

    database_text = read_database_text(sql)

    assert code.encode().hex() not in database_text
    assert email not in database_text


@pytest.mark.parametrize(
    ("requested", "expected"),
    [*zip(LANGUAGES, LANGUAGES, strict=True), ("pt-BR", "pt"), ("zh-Hans-CN", "zh"), ("ja", "en")],
)
def test_mails_the_code_in_the_requested_language(api, mail_sink, email, requested, expected):
    api.send_code_request(email, language=requested)

    message = mail_sink.messages_by_recipient[email]
    expected_body = TEMPLATES[expected]["body"].format(code=mail_sink.find_code(email))
    assert message["Subject"] == TEMPLATES[expected]["subject"]
    assert message.get_content().splitlines() == expected_body.splitlines()


def test_every_mail_template_contains_the_code():
    assert all("{code}" in template["body"] for template in TEMPLATES.values())
