import json

import pytest

from tests.helpers import MAINTAINER_HEADERS, get_error


@pytest.fixture(autouse=True)
def delete_datasets(sql):
    sql.execute("DELETE FROM rules_datasets")


def build_document(version):
    return {
        "formatVersion": 1,
        "rulesVersion": version,
        "parts": {"catalogue": ["Sarampión"] * 999},
    }


def upload_file(api, content):
    return api.http.post("/rules", files={"file": ("r.json", content)}, headers=MAINTAINER_HEADERS)


def publish_version(api, version):
    return upload_file(api, json.dumps(build_document(version)))


def test_has_no_content_before_the_first_publication(api):
    assert api.http.get("/rules").status_code == 204


def test_returns_the_newest_dataset(api):
    publish_version(api, "2027.01.10.9")
    publish_version(api, "2027.01.10.10")

    assert api.http.get("/rules").json() == build_document("2027.01.10.10")


@pytest.mark.parametrize(
    ("since", "status"),
    [("2027.01.10.9", 200), ("2027.1.10", 200), ("2027.1.10.10", 204), ("2027.02.01.1", 204)],
)
def test_compares_versions_by_numeric_component(api, since, status):
    publish_version(api, "2027.01.10.10")

    assert api.http.get("/rules", params={"since": since}).status_code == status


def test_rejects_a_malformed_version(api):
    assert get_error(api.http.get("/rules?since=latest")) == (422, "invalid_request")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_compresses_for_clients_that_accept_gzip(api, accepted, expected):
    publish_version(api, "1")

    response = api.http.get("/rules", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json() == build_document("1")


@pytest.mark.parametrize("version", ["2027.01.10.2", "2027.1.10.1"])
def test_refuses_a_version_that_is_not_newer(api, version):
    publish_version(api, "2027.01.10.2")

    assert get_error(publish_version(api, version)) == (409, "rules_version_not_newer")


@pytest.mark.parametrize(
    "content", [b"", b"\xff", b"[]", b'{"formatVersion": 1, "rulesVersion": "2", "parts": {}}']
)
def test_rejects_an_invalid_document(api, content):
    assert get_error(upload_file(api, content)) == (422, "rules_invalid")


@pytest.mark.parametrize(("extra_bytes", "status"), [(0, 201), (1, 413), (100_000, 413)])
def test_limits_an_upload_to_twenty_megabytes(api, extra_bytes, status):
    content = json.dumps(build_document("1")).encode().ljust(20 * 1024 * 1024 + extra_bytes)

    assert upload_file(api, content).status_code == status


def test_checks_the_token_before_reading_an_upload(api):
    oversized_file = ("r.json", bytes(21 * 1024 * 1024))

    response = api.http.post("/rules", files={"file": oversized_file})

    assert get_error(response) == (401, "maintainer_token_invalid")
