"""Real API and Celery processes on the real clock. The APIs have no reachable broker."""

import asyncio

import pytest

from bongsu.health.models import Component
from bongsu.health.service import record_heartbeat
from tests.support.actors import Gateway, Phone, read_json
from tests.support.processes import find_free_port, run_api_process, run_module, wait_for_health


@pytest.fixture(scope="module")
async def api_clients(settings):
    settings = settings.model_copy(update={"broker_url": f"redis://127.0.0.1:{find_free_port()}"})
    async with run_api_process(settings) as first, run_api_process(settings) as second:
        yield first, second


@pytest.fixture
def gateway(api_clients, site):
    return Gateway(api_clients[0], site)


@pytest.fixture
def phone(api_clients, site, phone):
    return Phone(api_clients[1], phone.user, site)


@pytest.fixture
async def sockets(api_clients, phone, connect_socket):
    return [await connect_socket(phone, str(client.base_url)) for client in api_clients]


async def test_alarm_reaches_sockets_on_both_processes(gateway, sockets):
    await gateway.report_zone(3, "alarm")

    first, second = [await socket.receive("alarm:new") for socket in sockets]
    assert first == second


async def test_fire_reaches_webhook_and_socket_without_redis_or_celery(
    context, webhook, gateway, phone, sockets
):
    # A scheduler heartbeat in the future keeps the APIs from also running the retry job.
    context.clock.advance(hours=1)
    await record_heartbeat(context, Component.SCHEDULER)
    context.clock.reset()
    await phone.register_push_token()

    await gateway.report_zone(3, "alarm")

    notification = await sockets[1].receive("notification:new")
    assert await webhook.receive() == {"token": "push-token", "platform": "ios", **notification}


async def test_reset_wakes_a_poll_on_the_other_process(gateway, phone, nonfire):
    poll = asyncio.create_task(gateway.poll_commands(wait_sec=60))
    await gateway.poll_commands(wait_sec=0.2)

    command = read_json(await phone.request_reset(nonfire))

    assert [item["id"] for item in await poll] == [command["id"]]


async def test_api_escalates_a_fire_without_celery(factory, site, smtp, phone, clock, sockets):
    await factory.create_alarm(site, escalation_due_at=clock.now())

    await sockets[0].receive("alarm:update")
    assert (await smtp.receive())["To"] == phone.user.email


async def test_celery_beat_runs_the_urgent_jobs(client, settings, tmp_path):
    # The in-memory broker is private to a process, so beat runs in a thread of the worker.
    with run_module(settings, "tests.support.embedded_scheduler", str(tmp_path / "schedule")):
        await wait_for_health(client, lambda health: health["schedulerLastRunAt"] is not None)

    assert read_json(await client.get("/health"))["schedulerStalled"] is False
