import asyncio

from sqlalchemy import update

from bongsu.realtime.signals import Signals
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


async def test_timeout_of_a_waiting_poll_counts_from_its_arrival(
    app, context, site, phone, nonfire
):
    has_arrived = asyncio.Event()

    async def is_disconnected():
        has_arrived.set()
        return False

    poll = asyncio.create_task(
        wait_for_command(
            context,
            app.state.hub.signals,
            key_hash=hash_gateway_key(site.gateway_key),
            wait_sec=60,
            is_disconnected=is_disconnected,
        )
    )
    await has_arrived.wait()
    context.clock.advance(seconds=10)

    await phone.request_reset(nonfire)

    assert (await poll).timeout_sec == 40


async def test_abandoned_poll_leaves_the_command_pending(context, site, phone, pending_command):
    async def is_disconnected():
        return True

    key_hash = hash_gateway_key(site.gateway_key)
    await wait_for_command(
        context, Signals(), key_hash=key_hash, wait_sec=0, is_disconnected=is_disconnected
    )

    assert await phone.get_command_state(pending_command) == ("pending", None)


async def test_waiting_polls_hold_no_database_connection(context, gateway, phone, nonfire):
    poll_count = 3 * context.engine.pool.size()
    polls = [asyncio.create_task(gateway.poll_commands(wait_sec=60)) for _ in range(poll_count)]
    await gateway.poll_commands()

    response = await phone.request_reset(nonfire)

    finished, waiting = await asyncio.wait(polls, return_when=asyncio.FIRST_COMPLETED)
    await gateway.poll_commands()
    for poll in waiting:
        poll.cancel()
    await asyncio.wait(waiting)
    assert [poll.result()[0]["id"] for poll in finished] == [response.json()["id"]]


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
