"""Schemathesis sends valid and invalid requests to every operation, in process and with fake external services."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from tests.access.operations import ACCESS_ROWS
from tests.access.table import Scene

EXAMPLE_COUNT = int(os.environ.get("OPENAPI_EXAMPLE_COUNT", 4))
CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


@pytest.fixture(scope="module")
def api_schema(app):
    schema = schemathesis.openapi.from_asgi("/openapi.json", app)
    schema.config.checks.update(included_check_names=CHECK_NAMES)
    schema.config.generation.update(with_security_parameters=False)
    return schema


def use_existing_ids(case, call):
    """Generated ids match no row, so a request with them would end at the first lookup."""
    case.path_parameters = dict(zip(re.findall(r"\{(\w+)\}", case.path), map(str, call.path_values), strict=True))
    if isinstance(case.body, dict):
        case.body |= {name: value for name, value in call.options.get("json", {}).items() if re.search("Ids?$", name)}


@pytest.mark.parametrize("row", ACCESS_ROWS, ids=lambda row: row.operation)
def test_responses_conform_to_the_schema(app, api_schema, row):
    scene = Scene(app)
    call = row.build_call(scene)
    method, path = row.operation.split()
    cases = strategies.one_of([api_schema[path][method].as_strategy(generation_mode=mode) for mode in GenerationMode])

    @given(cases, strategies.sampled_from([True, True, True, False]))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        # Requests change the scene, so shrinking could not reproduce a failure.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_response(case, has_existing_ids):
        if has_existing_ids:
            use_existing_ids(case, call)
        case.call_and_validate(headers={"Authorization": scene.owner.headers["Authorization"]}, allow_redirects=False)

    check_response()
