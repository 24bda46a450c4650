from datetime import datetime

import pytest

from bongsu.resets.tasks import expire_overdue_commands
from tests.support.actors import Gateway, build_reset_event, build_zone_event, read_json


async def test_success_resets_the_alarm_in_the_requesters_name(gateway, phone, fire, sent_command):
    await gateway.report_result(sent_command)

    alarm = await phone.get_alarm(fire)
    assert (alarm["status"], alarm["resetByName"]) == ("reset", "Kim")
    assert await phone.get_command_state(sent_command) == ("succeeded", None)
    assert await phone.get_receiver_state() == "normal"


async def test_success_resets_every_alarm_confirmed_before_the_request(gateway, phone, nonfire):
    await gateway.report_zone(4, "alarm")
    await phone.confirm_alarm(await phone.get_open_alarm(4))
    await phone.request_reset(nonfire)
    [command] = await gateway.poll_commands()

    await gateway.report_result(command)

    assert [alarm["status"] for alarm in await phone.list_alarms()] == ["reset", "reset"]


async def test_success_resets_an_alarm_that_cleared_first(gateway, phone, fire, sent_command):
    await gateway.report(build_zone_event(3, "normal"), build_reset_event(sent_command))

    assert (await phone.get_alarm(fire))["status"] == "reset"


async def test_alarm_confirmed_after_the_request_stays_open(gateway, phone, sent_command):
    await gateway.report_zone(4, "alarm")
    await phone.confirm_alarm(await phone.get_open_alarm(4))

    await gateway.report_result(sent_command)

    assert (await phone.get_open_alarm(4))["status"] == "confirmed"


async def test_zone_still_in_alarm_after_a_success_is_a_new_fire(gateway, phone, sent_command):
    await gateway.report(build_reset_event(sent_command), build_zone_event(3, "alarm"))

    assert (await phone.get_open_alarm(3))["status"] == "active"


async def test_alarm_within_10_minutes_names_the_previous_reset(
    gateway, phone, sent_command, clock
):
    reset_at = clock.now()
    await gateway.report_result(sent_command)
    clock.advance(minutes=10)

    await gateway.report_zone(3, "normal", "alarm")

    assert datetime.fromisoformat((await phone.get_open_alarm(3))["previousResetAt"]) == reset_at


@pytest.mark.parametrize(
    "result", [{"succeeded": True}, {"succeeded": False, "failureReason": "alarm_still_active"}]
)
async def test_alarm_reported_before_the_result_names_the_reset(
    gateway, phone, sent_command, clock, result
):
    await gateway.report_zone(3, "normal", "alarm")

    await gateway.report_result(sent_command, **result)

    assert datetime.fromisoformat((await phone.get_open_alarm(3))["previousResetAt"]) == clock.now()


@pytest.mark.parametrize(("zone_number", "delay_sec"), [(3, 601), (4, 1)])
async def test_unrelated_alarm_names_no_previous_reset(
    gateway, phone, sent_command, clock, zone_number, delay_sec
):
    await gateway.report_result(sent_command)
    clock.advance(seconds=delay_sec)

    await gateway.report_zone(zone_number, "alarm")

    assert (await phone.get_open_alarm(zone_number))["previousResetAt"] is None


async def test_failure_leaves_the_alarm_confirmed(gateway, phone, fire, sent_command):
    await gateway.report_result(sent_command, succeeded=False, failureReason="alarm_still_active")

    assert await phone.get_command_state(sent_command) == ("failed", "alarm_still_active")
    assert (await phone.get_alarm(fire))["status"] == "confirmed"


async def test_unusable_failure_reason_still_fails_the_command(gateway, phone, sent_command):
    await gateway.report_result(sent_command, succeeded=False, failureReason="\x00")

    assert await phone.get_command_state(sent_command) == ("failed", "unknown")


@pytest.mark.parametrize(
    ("age_sec", "expected_state"), [(29, ("sent", None)), (30, ("failed", "timeout"))]
)
async def test_command_reads_as_timed_out_without_a_job(
    phone, sent_command, clock, age_sec, expected_state
):
    clock.advance(seconds=age_sec)

    assert await phone.get_command_state(sent_command) == expected_state


async def test_late_success_resets_the_alarm_but_not_the_command(
    gateway, phone, fire, sent_command, clock
):
    clock.advance(seconds=31)

    await gateway.report_result(sent_command)

    assert await phone.get_command_state(sent_command) == ("failed", "timeout")
    assert (await phone.get_alarm(fire))["status"] == "reset"


async def test_result_from_another_receiver_is_rejected(client, factory, phone, sent_command):
    event = build_reset_event(sent_command)

    response = await Gateway(client, await factory.create_site()).report(event)

    assert read_json(response) == {"rejectedEventIds": [event["id"]]}
    assert await phone.get_command_state(sent_command) == ("sent", None)


async def test_expiry_job_records_a_timeout_once(context, phone, fire, sent_command):
    context.clock.advance(seconds=30)

    await expire_overdue_commands(context)
    await expire_overdue_commands(context)

    assert (await phone.get_timeline_types(fire)).count("reset_failed") == 1


async def test_fire_corrected_after_the_hand_out_stays_open(gateway, phone, fire, sent_command):
    await phone.correct_alarm(fire)

    await gateway.report(build_reset_event(sent_command), build_zone_event(3, "fault"))

    assert await phone.get_receiver_state() == "fire"
