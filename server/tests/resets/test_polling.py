import asyncio

import pytest
from sqlalchemy import update

from bongsu.receivers.models import Receiver
from bongsu.receivers.service import hash_gateway_key
from bongsu.resets.polling import wait_for_command


async def test_poll_moves_the_command_to_sent(gateway, phone, pending_command):
    commands = await gateway.poll_commands()

    assert commands == [
        {"id": pending_command["id"], "timeoutSec": 30, "confirmedZoneNumbers": [3]}
    ]
    assert await phone.get_command_state(pending_command) == ("sent", None)


async def test_concurrent_polls_receive_a_command_once(gateway, pending_command):
    results = await asyncio.gather(*(gateway.poll_commands() for _ in range(20)))

    assert sum(len(commands) for commands in results) == 1


async def test_command_is_not_handed_out_after_30_seconds(gateway, pending_command, clock):
    clock.advance(seconds=30)

    assert await gateway.poll_commands() == []


async def test_timeout_of_a_late_poll_is_the_remaining_time(gateway, pending_command, clock):
    clock.advance(seconds=29.5)

    [command] = await gateway.poll_commands()

    assert command["timeoutSec"] == 0.5


@pytest.fixture
def start_poll(app, context, site):
    """Return a waiting poll's task, and the future that signals its client's disconnection."""

    async def _start_poll():
        disconnection = asyncio.Future()
        poll = asyncio.create_task(
            wait_for_command(
                context,
                app.state.hub.signals,
                key_hash=hash_gateway_key(site.gateway_key),
                wait_sec=3600,
                disconnection=disconnection,
            )
        )
        await asyncio.sleep(0)
        return poll, disconnection

    return _start_poll


async def test_timeout_counts_from_the_polls_arrival(start_poll, clock, phone, nonfire):
    poll, _ = await start_poll()
    clock.advance(seconds=10)

    await phone.request_reset(nonfire)

    assert (await poll).timeout_sec == 40


async def test_disconnection_ends_a_poll(start_poll):
    poll, disconnection = await start_poll()

    disconnection.set_result(None)

    assert await poll is None


async def test_waiting_polls_hold_no_database_connection(context, start_poll, phone):
    polls = [await start_poll() for _ in range(3 * context.engine.pool.size())]

    state = await phone.get_receiver_state()

    for poll, disconnection in polls:
        disconnection.set_result(None)
        await poll
    assert state == "normal"


async def test_confirmed_fault_does_not_authorize_its_zone(gateway, phone):
    await gateway.report_zone(4, "fault")
    fault = await phone.get_open_alarm(4, "fault")
    await phone.confirm_alarm(fault)
    await phone.request_reset(fault)

    [command] = await gateway.poll_commands()

    assert command["confirmedZoneNumbers"] == []


async def test_new_fire_fails_a_pending_command(gateway, phone, pending_command):
    await gateway.report_zone(4, "alarm")

    assert await gateway.poll_commands() == []
    assert await phone.get_command_state(pending_command) == ("failed", "unconfirmed_fire_alarm")


async def test_new_fault_leaves_a_command_pending(gateway, phone, pending_command):
    await gateway.report_zone(4, "fault")

    assert await phone.get_command_state(pending_command) == ("pending", None)


async def test_correction_fails_a_pending_command(gateway, phone, nonfire, pending_command):
    await phone.correct_alarm(nonfire)

    assert await gateway.poll_commands() == []
    assert await phone.get_command_state(pending_command) == ("failed", "corrected_to_real_fire")


async def test_fault_confirmed_as_real_fire_fails_a_pending_command(
    gateway, phone, pending_command
):
    await gateway.report_zone(4, "fault")

    await phone.confirm_alarm(await phone.get_open_alarm(4, "fault"), "real_fire")

    assert await phone.get_command_state(pending_command) == ("failed", "corrected_to_real_fire")


async def test_withdrawn_right_fails_a_pending_command(gateway, phone, create_phone, nonfire):
    member = await create_phone(role="member", can_reset=True)
    command = (await member.request_reset(nonfire)).json()

    await phone.update_member(member.user, canReset=False)

    assert await gateway.poll_commands() == []
    assert await phone.get_command_state(command) == ("failed", "reset_forbidden")


async def test_disabling_remote_reset_fails_a_pending_command(
    context, gateway, phone, pending_command
):
    async with context.engine.begin() as connection:
        await connection.execute(update(Receiver).values(remote_reset_enabled=False))

    assert await gateway.poll_commands() == []
    assert await phone.get_command_state(pending_command) == ("failed", "remote_reset_disabled")


async def test_command_omits_a_zone_that_cleared_before_the_poll(gateway, phone, nonfire):
    await phone.request_reset(nonfire)
    await gateway.report_zone(3, "normal")

    [command] = await gateway.poll_commands()

    assert command["confirmedZoneNumbers"] == []
