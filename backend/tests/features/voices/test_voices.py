import pytest

from tests.helpers import MAINTAINER_HEADERS, get_error


def build_entry(entry_id, **fields):
    return {
        "id": entry_id,
        "name": "Example newsletter",
        "category": "media",
        "summary": {"en": "A newsletter.", "fr": "Une lettre d'information."},
        "url": "https://example.org/newsletter",
        "languages": ["en"],
        **fields,
    }


def publish_entries(api, *entries):
    return api.http.put("/voices", json=entries, headers=MAINTAINER_HEADERS)


def test_lists_the_entries_in_their_published_order(api):
    entries = [build_entry("b"), build_entry("a")]

    publish_entries(api, *entries)

    assert api.http.get("/voices").json() == entries


def test_publication_replaces_all_entries(api):
    publish_entries(api, build_entry("a"), build_entry("b"))

    publish_entries(api, build_entry("b", name="Renamed"))

    assert api.http.get("/voices").json() == [build_entry("b", name="Renamed")]


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "a"},
        {"url": "http://example.org"},
        {"url": "javascript:alert(1)"},
        {"summary": {"fr": "Une lettre."}},
        {"category": "influencer"},
    ],
)
def test_invalid_entry_keeps_the_published_list(api, fields):
    publish_entries(api, build_entry("published"))

    response = publish_entries(api, build_entry("a"), build_entry("b", **fields))

    assert get_error(response) == (422, "invalid_request")
    assert api.http.get("/voices").json() == [build_entry("published")]


def test_checks_the_token_before_parsing_the_body(api):
    response = api.http.put("/voices", content="{", headers={"Content-Type": "application/json"})

    assert get_error(response) == (401, "maintainer_token_invalid")
