"""Valid and invalid requests that Schemathesis generates from the OpenAPI document."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.conformance.operations import DOCUMENT, OPERATIONS

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS_WITH_INPUT = [item for item in OPERATIONS if item.media_type or item.query_parameters]

bounded_and_deterministic = settings(
    max_examples=40,
    phases=[Phase.generate],
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
async def test_a_generated_request_gets_a_documented_response(
    server_url, example_data, smtp, operation
):
    example = example_data.build_request(operation)
    cases = strategies.one_of(
        SCHEMA[operation.path][operation.method].as_strategy(generation_mode=mode)
        for mode in schemathesis.GenerationMode
    )

    @bounded_and_deterministic
    @given(cases)
    def check_case(case):
        # A random id or token would end every request at the access checks.
        case.path_parameters = example.path_parameters
        case.query = {**case.query, **example.query}
        response = case.call(base_url=server_url, headers=example.headers, timeout=60)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    await asyncio.to_thread(check_case)
    smtp.receive_all()
