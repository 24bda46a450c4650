"""Every alarm, reset and notification route, called with the wrong credentials."""

import pytest

from tests.support.actors import read_error

SITE_ROUTES = [
    ("GET", "/alarms?siteId={siteId}"),
    ("GET", "/alarms/{alarmEventId}"),
    ("GET", "/alarms/{alarmEventId}/timeline"),
    ("POST", "/alarms/{alarmEventId}/confirm"),
    ("POST", "/alarms/{alarmEventId}/checking"),
    ("POST", "/alarms/{alarmEventId}/correction"),
    ("POST", "/notifications/{alarmEventId}/acknowledge"),
    ("POST", "/receivers/{receiverId}/reset"),
    ("GET", "/resets/{id}"),
]
GATEWAY_ROUTES = [("POST", "/gateway/reports"), ("GET", "/gateway/commands")]


@pytest.fixture
def call_route(client, pending_command):
    body = {"outcome": "real_fire", "alarmEventId": pending_command["alarmEventId"], "events": []}

    async def _call_route(route, headers):
        method, path = route
        url = path.format(**pending_command)
        return read_error(await client.request(method, url, json=body, headers=headers))

    return _call_route


@pytest.mark.parametrize("route", SITE_ROUTES + GATEWAY_ROUTES, ids=" ".join)
async def test_request_without_a_token_is_unauthorized(call_route, route):
    assert await call_route(route, {}) == (401, "unauthorized")


@pytest.mark.parametrize("route", SITE_ROUTES, ids=" ".join)
async def test_gateway_key_is_not_a_session(call_route, site, route):
    assert await call_route(route, site.gateway_headers) == (401, "unauthorized")


@pytest.mark.parametrize("route", GATEWAY_ROUTES, ids=" ".join)
async def test_session_is_not_a_gateway_key(call_route, phone, route):
    assert await call_route(route, phone.user.headers) == (401, "unauthorized")


@pytest.mark.parametrize("route", SITE_ROUTES, ids=" ".join)
async def test_member_of_another_site_gets_404(call_route, factory, route):
    nonmember = await factory.create_member(await factory.create_site())

    assert await call_route(route, nonmember.headers) == (404, "not_found")
