import asyncio

import aiohttp
import pytest

from bongsu.notifications.delivery import (
    claim_due_deliveries,
    deliver_due_notifications,
    send_pushes,
)
from tests.support.actors import read_json


def get_notification_ids(pushes):
    return [push["notificationId"] for push in pushes]


async def test_unacknowledged_fire_repeats_with_backoff(deliver_after, fire):
    await deliver_after(seconds=0)

    repeat_times = [time for time in range(5, 200, 5) if await deliver_after(seconds=5)]

    assert repeat_times == [10, 30, 70, 130, 190]


async def test_accepted_fault_push_does_not_repeat(deliver_after, gateway, phone):
    await gateway.report_zone(3, "fault")
    await deliver_after(seconds=0)

    assert await deliver_after(minutes=5) == []


@pytest.mark.parametrize("state", ["alarm", "fault"])
async def test_webhook_that_fails_and_recovers_loses_nothing(
    deliver_after, webhook, gateway, phone, state
):
    webhook.is_failing = True
    await gateway.report_zone(3, state)
    for _ in range(10):
        await deliver_after(minutes=1)
    webhook.is_failing = False

    [alarm] = await phone.list_alarms()
    assert get_notification_ids(await deliver_after(minutes=1)) == [alarm["id"]]


async def test_concurrent_jobs_make_one_attempt(context, webhook, fire):
    await asyncio.gather(*(deliver_due_notifications(context) for _ in range(5)))

    assert len(webhook.receive_all()) == 1


async def test_acknowledgement_stops_only_that_phones_repeats(
    deliver_after, gateway, phone, create_phone
):
    await (await create_phone()).register_push_token("other-token")
    await gateway.report_zone(3, "alarm")
    first_push, _ = await deliver_after(seconds=0)

    await phone.acknowledge_notification(first_push["notificationId"])

    assert [push["token"] for push in await deliver_after(minutes=1)] == ["other-token"]


async def test_nonfire_confirmation_stops_delivery(deliver_after, nonfire):
    assert await deliver_after(seconds=0) == []


async def test_real_fire_confirmation_does_not_stop_delivery(deliver_after, phone, fire):
    await phone.confirm_alarm(fire, "real_fire")

    assert get_notification_ids(await deliver_after(minutes=1)) == [fire["id"]]


async def test_clearing_does_not_stop_delivery(deliver_after, gateway, fire):
    await gateway.report_zone(3, "normal")

    assert get_notification_ids(await deliver_after(minutes=1)) == [fire["id"]]


async def test_reset_stops_delivery(deliver_after, gateway, phone, fire):
    await phone.confirm_alarm(fire, "real_fire")
    await phone.request_reset(fire, fireExtinguished=True)
    [command] = await gateway.poll_commands()

    await gateway.report_result(command)

    assert await deliver_after(minutes=1) == []


async def test_delivery_expires_after_an_hour(deliver_after, fire):
    assert await deliver_after(hours=1) == []


async def test_sign_out_stops_delivery(deliver_after, phone, fire):
    await phone.request("POST", "/auth/sign-out")

    assert await deliver_after(minutes=1) == []


async def test_muting_stops_delivery(deliver_after, phone, fire):
    await phone.update_member(phone.user, notifyEnabled=False)

    assert await deliver_after(minutes=1) == []


async def test_leaving_the_site_stops_delivery(deliver_after, phone, create_phone, fire):
    await create_phone(role="manager")

    await phone.remove_member(phone.user)

    assert await deliver_after(minutes=1) == []


async def test_correction_alerts_again_under_a_new_id(deliver_after, phone, nonfire):
    await phone.acknowledge_notification(nonfire["id"])

    alarm = read_json(await phone.correct_alarm(nonfire))

    [push] = await deliver_after(seconds=0)
    assert push["notificationId"] == alarm["notificationId"] != alarm["id"]
    assert (push["title"], push["priority"]) == ("Real fire: Hanbit Tower", "critical")


async def test_earlier_reset_does_not_stop_a_correction(
    deliver_after, gateway, phone, nonfire, sent_command
):
    alarm = read_json(await phone.correct_alarm(nonfire))

    await gateway.report_result(sent_command)

    assert get_notification_ids(await deliver_after(seconds=0)) == [alarm["notificationId"]]


async def test_fault_confirmed_as_real_fire_alerts_as_a_fire(deliver_after, gateway, phone):
    await gateway.report_zone(3, "fault")
    await deliver_after(seconds=0)

    await phone.confirm_alarm(await phone.get_open_alarm(3, "fault"), "real_fire")

    [push] = await deliver_after(seconds=0)
    assert (push["type"], push["priority"]) == ("fire", "critical")


async def test_first_alerts_precede_repeats_and_fires_precede_faults(
    context, deliver_after, webhook, gateway, fire
):
    await deliver_after(seconds=0)
    await gateway.report_zone(1, "fault")
    context.clock.advance(seconds=10)
    await gateway.report_zone(2, "alarm")

    async with aiohttp.ClientSession(connector=aiohttp.TCPConnector(limit=1)) as http_session:
        await send_pushes(context, http_session, await claim_due_deliveries(context))

    assert [push["data"]["zoneNumber"] for push in webhook.receive_all()] == [2, 1, 3]
