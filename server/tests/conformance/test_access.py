"""A new route counts as private and site-scoped until it is listed here."""

from dataclasses import replace

import pytest

from tests.conformance.operations import OPERATIONS

PUBLIC_NAMES = {"GET /health", "POST /auth/request", "POST /auth/verify"}
SIGNED_URL_NAMES = {"GET /files/{id}", "GET /cameras/{id}/player", "POST /cameras/authorize"}
ACCOUNT_SCOPED_NAMES = {
    "POST /auth/sign-out",
    "GET /me",
    "PATCH /me",
    "DELETE /me",
    "GET /sites",
    "POST /sites/join",
    "PUT /push-tokens",
    "POST /notifications/test",
    "GET /provider-links",
    "GET /manual",
    "GET /bookmarks",
    "PUT /bookmarks/{id}",
    "DELETE /bookmarks/{id}",
    "POST /training/runs",
    "GET /training/best-runs",
}

SESSION_OPERATIONS = [item for item in OPERATIONS if item.security_scheme == "SessionToken"]
GATEWAY_OPERATIONS = [item for item in OPERATIONS if item.security_scheme == "GatewayKey"]
SIGNED_URL_OPERATIONS = [item for item in OPERATIONS if str(item) in SIGNED_URL_NAMES]
SITE_OPERATIONS = [item for item in SESSION_OPERATIONS if str(item) not in ACCOUNT_SCOPED_NAMES]


@pytest.fixture
def get_status(client, example_data):
    async def _get_status(operation, headers):
        request = replace(example_data.build_request(operation), headers=headers)
        return (await request.send(client)).status_code

    return _get_status


def test_only_the_listed_routes_take_no_bearer_token():
    names = {str(operation) for operation in OPERATIONS if operation.security_scheme is None}

    assert names == PUBLIC_NAMES | SIGNED_URL_NAMES


@pytest.mark.parametrize("operation", SESSION_OPERATIONS + GATEWAY_OPERATIONS, ids=str)
async def test_a_request_without_a_token_is_unauthorized(get_status, operation):
    assert await get_status(operation, {}) == 401


@pytest.mark.parametrize("operation", SESSION_OPERATIONS, ids=str)
async def test_a_gateway_key_is_no_session_token(example_data, get_status, operation):
    assert await get_status(operation, example_data.headers_by_scheme["GatewayKey"]) == 401


@pytest.mark.parametrize("operation", GATEWAY_OPERATIONS, ids=str)
async def test_a_session_token_is_no_gateway_key(example_data, get_status, operation):
    assert await get_status(operation, example_data.headers_by_scheme["SessionToken"]) == 401


@pytest.mark.parametrize("operation", SIGNED_URL_OPERATIONS, ids=str)
@pytest.mark.parametrize("scheme", ["SessionToken", "GatewayKey", None])
async def test_no_bearer_token_replaces_a_signature(example_data, get_status, operation, scheme):
    assert await get_status(operation, example_data.headers_by_scheme.get(scheme, {})) in (401, 403)


@pytest.mark.parametrize("operation", SITE_OPERATIONS, ids=str)
async def test_only_a_member_finds_a_sites_resource(factory, example_data, get_status, operation):
    other_sites_manager = await factory.create_member(await factory.create_site())

    assert await get_status(operation, other_sites_manager.headers) == 404
    assert await get_status(operation, example_data.headers_by_scheme["SessionToken"]) != 404
