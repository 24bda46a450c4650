import re

import pytest

from bongsu.app import create_api
from dev.fake_server.app import create_fake_api
from dev.tests.scenario import get_error


@pytest.fixture
def backend(fake_backend):
    return fake_backend


@pytest.fixture
async def refusing_scenario(scenario):
    refusal = {"request": "GET /sites*", "status": 429, "code": "rate_limited", "retryAfterSec": 5}
    await scenario.manager.put("/fake/refusals", json=[refusal])
    yield scenario
    await scenario.manager.put("/fake/refusals", json=[])


def describe_operations(app):
    """Map each route to its JSON request schema and its success responses."""
    return {
        (method, re.sub(r"{\w+}", "{}", path)): (
            operation.get("requestBody", {}).get("content", {}).get("application/json"),
            {code: item for code, item in operation["responses"].items() if code.startswith("2")},
        )
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
    }


def test_every_route_has_the_schemas_of_the_real_route():
    fake_operations = describe_operations(create_fake_api())
    real_operations = describe_operations(create_api())

    assert fake_operations == {route: real_operations.get(route) for route in fake_operations}


async def test_a_matching_request_gets_the_configured_refusal(refusing_scenario):
    response = await refusing_scenario.manager.get("/sites")

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSec"] == 5


async def test_a_refusal_leaves_other_requests_alone(refusing_scenario):
    assert (await refusing_scenario.manager.get("/me")).status_code == 200


async def test_a_route_outside_the_core_set_answers_501(scenario):
    assert get_error(await scenario.manager.get("/bookmarks")) == (501, "not_implemented")
