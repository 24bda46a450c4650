from bongsu.resets.tasks import expire_overdue_commands
from tests.support.actors import build_reset_event, build_zone_event


async def receive_states(socket, event_name, count):
    return [(await socket.receive(event_name))["state"] for _ in range(count)]


async def test_new_alarm_event_equals_the_stored_alarm(gateway, phone, connect_socket):
    socket = await connect_socket(phone)

    await gateway.report_zone(3, "alarm")

    event = await socket.receive("alarm:new")
    assert event == {"eventId": event["eventId"], **await phone.get_open_alarm(3)}


async def test_clearing_event_equals_the_stored_alarm(gateway, phone, nonfire, connect_socket):
    socket = await connect_socket(phone)

    await gateway.report_zone(3, "normal")

    event = await socket.receive("alarm:update")
    [alarm] = await phone.list_alarms(status="cleared")
    assert event == {"eventId": event["eventId"], **alarm}


async def test_each_update_of_an_alarm_has_its_own_event_id(phone, fire, connect_socket):
    socket = await connect_socket(phone)

    await phone.start_checking(fire)
    await phone.confirm_alarm(fire)

    first, second = await socket.receive("alarm:update"), await socket.receive("alarm:update")
    assert (first["status"], second["status"]) == ("active", "confirmed")
    assert first["eventId"] != second["eventId"]


async def test_receiver_state_accounts_for_unreported_zones(gateway, phone, connect_socket):
    socket = await connect_socket(phone)

    await gateway.report_zone(1, "disabled")
    await gateway.report_zone(2, "alarm")
    await gateway.report_zone(3, "fault", "normal")
    await gateway.report_zone(2, "normal")
    await gateway.report_zone(1, "normal")

    expected_states = ["fault", "fire", "fire", "fire", "fault", "normal"]
    assert await receive_states(socket, "receiver:state", 6) == expected_states


async def test_report_without_a_change_emits_nothing(gateway, phone, connect_socket):
    socket = await connect_socket(phone)

    await gateway.report()
    await gateway.report_zone(3, "normal", "alarm")

    assert await receive_states(socket, "receiver:state", 1) == ["fire"]


async def test_recovery_with_a_queued_fire_is_never_normal(gateway, phone, clock, connect_socket):
    socket = await connect_socket(phone)
    clock.advance(seconds=121)

    await gateway.report_zone(3, "alarm")

    assert await receive_states(socket, "receiver:state", 1) == ["fire"]


async def test_reset_emits_each_state(gateway, phone, nonfire, connect_socket):
    socket = await connect_socket(phone)

    await phone.request_reset(nonfire)
    [command] = await gateway.poll_commands()
    await gateway.report_result(command)

    assert await receive_states(socket, "reset:state", 3) == ["pending", "sent", "succeeded"]
    assert await receive_states(socket, "receiver:state", 1) == ["normal"]


async def test_realarm_in_the_resets_report_is_never_normal(
    gateway, phone, sent_command, connect_socket
):
    socket = await connect_socket(phone)

    await gateway.report(build_reset_event(sent_command), build_zone_event(3, "alarm"))

    assert await receive_states(socket, "receiver:state", 1) == ["fire"]


async def test_reset_timeout_is_emitted(context, phone, sent_command, connect_socket):
    socket = await connect_socket(phone)
    context.clock.advance(seconds=30)

    await expire_overdue_commands(context)

    event = await socket.receive("reset:state")
    assert (event["state"], event["failureReason"]) == ("failed", "timeout")


async def test_every_alarm_of_a_large_report_arrives_in_order(gateway, phone, connect_socket):
    socket = await connect_socket(phone)
    numbers = list(range(1, 1001))

    await gateway.report(*(build_zone_event(number, "alarm") for number in numbers))

    assert [(await socket.receive("alarm:new"))["zone"]["number"] for _ in numbers] == numbers
    notifications = [await socket.receive("notification:new") for _ in numbers]
    assert sorted(notification["data"]["zoneNumber"] for notification in notifications) == numbers
