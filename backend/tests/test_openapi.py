import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.harness.records import build_edit, build_record_set
from dev.openapi import OPENAPI_PATH, build_document
from tests.helpers import MAINTAINER_HEADERS

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]
FUZZ_SETTINGS = {
    "derandomize": True,
    "database": None,
    "deadline": None,
    "suppress_health_check": list(HealthCheck),
    "phases": [Phase.explicit, Phase.generate],
}
JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text()
    | st.uuids().map(str)
    | st.datetimes().map(lambda value: f"{value.isoformat()}Z"),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=4,
)


def test_committed_document_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_bytes()) == build_document()


def replace_family_id(case, family_id):
    """Replace a generated family id, so that the request gets past authorization."""
    for parameters in (case.path_parameters, case.query, case.body):
        if isinstance(parameters, dict) and "familyId" in parameters:
            parameters["familyId"] = family_id


@SCHEMA.parametrize()
@settings(max_examples=12, **FUZZ_SETTINGS)
def test_generated_request_gets_a_documented_response(api, owner, case):
    is_maintainer_route = case.path in ("/rules", "/voices")
    session_headers = {"Authorization": f"Bearer {owner.token}"}
    replace_family_id(case, owner.family_id)

    case.call_and_validate(
        base_url=str(api.http.base_url),
        headers=MAINTAINER_HEADERS if is_maintainer_route else session_headers,
        checks=CHECKS,
    )


@pytest.fixture
def stored_changes(owner):
    changes = list(build_record_set().values())
    owner.push(*changes)
    return changes


@given(data=st.data())
@settings(max_examples=25, **FUZZ_SETTINGS)
def test_arbitrary_field_value_never_fails_the_sync_request(owner, stored_changes, data):
    edits = [
        build_edit(change, 7200, **{field: data.draw(JSON_VALUES)})
        for change in stored_changes
        for field in data.draw(st.sets(st.sampled_from(list(change["record"])), max_size=5))
    ]

    assert owner.send_sync(*edits).status_code == 200
