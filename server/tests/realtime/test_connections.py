import json

import pytest
import websockets
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import text

from bongsu.realtime.hub import SERVICE_RESTART_CLOSE_CODE
from bongsu.realtime.listener import APPLICATION_NAME
from tests.support.actors import Gateway
from tests.support.sockets import RecordingSocket


async def read_refusal(url, auth):
    socket = RecordingSocket()
    with pytest.raises(SocketConnectionError):
        await socket.connect(url, auth)
    return (await socket.receive("connect_error"))["message"]


@pytest.mark.parametrize("auth", [None, "text", {"token": 7}, {"token": "x"}, {"token": "\ud800"}])
async def test_bad_token_is_refused_as_unauthorized(server_url, context, auth):
    assert await read_refusal(server_url, auth) == "unauthorized"


async def test_gateway_key_is_refused(server_url, site):
    assert await read_refusal(server_url, {"token": site.gateway_key}) == "unauthorized"


async def test_polling_transport_is_refused(client):
    response = await client.get("/socket.io/?EIO=4&transport=polling")

    assert response.status_code == 400


async def test_events_of_an_unjoined_site_are_not_received(
    client, factory, site, gateway, phone, connect_socket
):
    socket = await connect_socket(phone)

    await Gateway(client, await factory.create_site()).report_zone(1, "alarm")
    await gateway.report_zone(1, "alarm")

    assert (await socket.receive("alarm:new"))["siteId"] == str(site.id)


async def test_removed_member_stops_receiving_at_once(
    client, factory, gateway, phone, create_phone, connect_socket
):
    member = await create_phone(role="member")
    other_site = await factory.create_site()
    await factory.create_member(other_site, user=member.user)
    socket = await connect_socket(member)

    await phone.remove_member(member.user)
    await gateway.report_zone(1, "alarm")
    await Gateway(client, other_site).report_zone(1, "alarm")

    assert (await socket.receive("alarm:new"))["siteId"] == str(other_site.id)


async def test_sign_out_closes_only_that_sessions_socket(factory, gateway, phone, connect_socket):
    phone_socket = await connect_socket(phone)
    tablet_socket = await connect_socket(await factory.create_second_session(phone.user))

    await phone.request("POST", "/auth/sign-out")
    await gateway.report_zone(3, "alarm")

    await phone_socket.wait_until_disconnected()
    assert (await tablet_socket.receive("alarm:new"))["type"] == "fire"
    assert phone_socket.count_unread("alarm:new") == 0


async def test_connection_replays_only_unacknowledged_notifications(gateway, phone, connect_socket):
    first_socket = await connect_socket(phone)
    await gateway.report_zone(1, "fault")
    displayed = await first_socket.receive("notification:new")
    await phone.acknowledge_notification(displayed["notificationId"])
    await gateway.report_zone(2, "fault")
    missed = await first_socket.receive("notification:new")

    second_socket = await connect_socket(phone)

    assert await second_socket.receive("notification:new") == missed


async def test_open_socket_keeps_its_session_alive(app, phone, clock, connect_socket):
    await connect_socket(phone)
    clock.advance(days=89)

    await app.state.hub.extend_connected_sessions()

    clock.advance(days=89)
    assert (await phone.request("GET", "/me")).status_code == 200


async def test_lost_listen_connection_closes_sockets_and_recovers(
    app, context, gateway, phone, connect_socket
):
    socket = await connect_socket(phone)

    with app.state.hub.signals.subscribe("any topic") as listener_resumed:
        async with context.engine.begin() as connection:
            await connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND application_name = :name"
                ),
                {"name": APPLICATION_NAME},
            )
        # Socket.IO clients reconnect by themselves only after a transport failure.
        assert await socket.receive("disconnect") == "transport error"
        await listener_resumed.wait()

    new_socket = await connect_socket(phone)
    await gateway.report_zone(3, "alarm")
    assert (await new_socket.receive("alarm:new"))["type"] == "fire"


async def test_unavailable_process_closes_the_transport_instead_of_refusing(app, phone, server_url):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    await app.state.hub.suspend_service()

    async with websockets.connect(url) as transport:
        await transport.send("40" + json.dumps({"token": phone.user.token}))
        await transport.wait_closed()

    app.state.hub.resume_service()
    assert transport.close_code == SERVICE_RESTART_CLOSE_CODE
