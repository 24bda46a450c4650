import asyncio
from collections import Counter
from datetime import datetime

import pytest
from sqlalchemy import update

from bongsu.receivers.models import Receiver
from tests.support.actors import read_error, read_json


async def test_command_records_its_requester_and_time(phone, pending_command, clock):
    assert pending_command["state"] == "pending"
    assert pending_command["requestedBy"] == str(phone.user.id)
    assert pending_command["requestedByName"] == "Kim"
    assert datetime.fromisoformat(pending_command["requestedAt"]) == clock.now()


async def test_member_without_the_right_is_refused(create_phone, nonfire):
    member = await create_phone(role="member")

    assert read_error(await member.request_reset(nonfire)) == (403, "reset_forbidden")


async def test_member_with_the_right_can_reset(create_phone, nonfire):
    member = await create_phone(role="member", can_reset=True)

    assert read_json(await member.request_reset(nonfire))["state"] == "pending"


async def test_receiver_without_remote_reset_is_refused(context, phone, nonfire):
    async with context.engine.begin() as connection:
        await connection.execute(update(Receiver).values(remote_reset_enabled=False))

    assert read_error(await phone.request_reset(nonfire)) == (403, "remote_reset_disabled")


async def test_active_alarm_is_refused(phone, fire):
    assert read_error(await phone.request_reset(fire)) == (409, "alarm_not_confirmed")


async def test_cleared_alarm_is_refused(gateway, phone, nonfire):
    await gateway.report_zone(3, "normal")

    assert read_error(await phone.request_reset(nonfire)) == (409, "alarm_not_confirmed")


async def test_alarm_of_another_receiver_is_refused(factory, phone):
    other_site = await factory.create_site()
    await factory.create_member(other_site, user=phone.user)
    alarm = await factory.create_alarm(other_site, status="confirmed", outcome="nonfire_other")

    assert read_error(await phone.request_reset({"id": str(alarm.id)})) == (404, "not_found")


async def test_pending_command_blocks_another(phone, nonfire, pending_command):
    assert read_error(await phone.request_reset(nonfire)) == (409, "reset_pending")


async def test_sent_command_blocks_another(phone, nonfire, sent_command):
    assert read_error(await phone.request_reset(nonfire)) == (409, "reset_pending")


async def test_offline_receiver_is_refused(phone, nonfire, clock):
    clock.advance(seconds=121)

    assert read_error(await phone.request_reset(nonfire)) == (422, "receiver_offline")


async def test_unconfirmed_fire_in_another_zone_is_named_in_the_refusal(gateway, phone, nonfire):
    await gateway.report_zone(4, "alarm")

    response = await phone.request_reset(nonfire)

    assert read_error(response) == (409, "unconfirmed_fire_alarm")
    assert response.json()["alarmId"] == (await phone.get_open_alarm(4))["id"]


async def test_unconfirmed_fault_does_not_block_a_reset(gateway, phone, nonfire):
    await gateway.report_zone(4, "fault")

    assert read_json(await phone.request_reset(nonfire))["state"] == "pending"


async def test_real_fire_in_any_zone_requires_fire_extinguished(gateway, phone, nonfire):
    await gateway.report_zone(4, "alarm")
    await phone.confirm_alarm(await phone.get_open_alarm(4), "real_fire")

    assert read_error(await phone.request_reset(nonfire)) == (409, "fire_not_extinguished")


async def test_fire_extinguished_is_recorded(phone, fire):
    await phone.confirm_alarm(fire, "real_fire")

    command = read_json(await phone.request_reset(fire, fireExtinguished=True))

    assert command["fireExtinguished"] is True
    assert (await phone.get_timeline(fire))[-1]["fireExtinguished"] is True


@pytest.mark.parametrize("value", ["yes", 1])
async def test_fire_extinguished_must_be_a_boolean(phone, nonfire, value):
    response = await phone.request_reset(nonfire, fireExtinguished=value)

    assert read_error(response) == (422, "invalid_request")


async def test_20_concurrent_requests_create_one_command(gateway, phone, nonfire):
    responses = await asyncio.gather(*(phone.request_reset(nonfire) for _ in range(20)))

    assert Counter(map(read_error, responses)) == {(200, None): 1, (409, "reset_pending"): 19}
    assert len(await gateway.poll_commands()) == 1


async def test_retry_after_a_timeout_needs_no_job(phone, nonfire, sent_command, clock):
    clock.advance(seconds=30)

    retry = read_json(await phone.request_reset(nonfire))

    assert (await phone.get_alarm(nonfire))["latestReset"] == retry
    assert await phone.get_command_state(sent_command) == ("failed", "timeout")


@pytest.mark.parametrize("repetition", range(5))
async def test_request_racing_a_new_fire_is_never_handed_out(gateway, phone, nonfire, repetition):
    async def report_fire():
        await asyncio.sleep(repetition * 0.003)
        await gateway.report_zone(4, "alarm")

    await asyncio.gather(phone.request_reset(nonfire), report_fire())

    assert await gateway.poll_commands() == []
