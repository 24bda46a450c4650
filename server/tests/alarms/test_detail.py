from io import BytesIO
from uuid import uuid4

from PIL import Image

from bongsu.cameras.service import set_camera
from bongsu.sites.models import FloorPlan
from tests.support.actors import Phone, read_json


async def add_floor_plan(factory, site, floor):
    await factory.add(
        FloorPlan(site_id=site.id, floor=floor, storage_key=f"{floor}.png", width=80, height=60)
    )


async def test_detail_has_the_plan_of_the_zones_floor(factory, site, phone, fire):
    await add_floor_plan(factory, site, "2F")
    await add_floor_plan(factory, site, "3F")

    assert (await phone.get_alarm(fire))["floorPlan"]["floor"] == "3F"


async def test_detail_has_no_plan_of_another_floor(factory, site, phone, fire):
    await add_floor_plan(factory, site, "2F")

    assert (await phone.get_alarm(fire))["floorPlan"] is None


async def test_checking_is_recorded_once_per_member(phone, create_phone, fire):
    await phone.start_checking(fire)
    await (await create_phone(name="Lee")).start_checking(fire)

    alarm = read_json(await phone.start_checking(fire))

    assert [member["name"] for member in alarm["checkingMembers"]] == ["Kim", "Lee"]
    assert alarm["status"] == "active"


async def test_reach_counts_people_and_not_devices(client, factory, site, gateway, phone):
    tablet = Phone(client, await factory.create_second_session(phone.user), site)
    await factory.create_member(site)
    await gateway.report_zone(3, "alarm")
    fire = await phone.get_open_alarm(3)

    await phone.acknowledge_notification(fire["id"])
    await tablet.acknowledge_notification(fire["id"])

    alarm = await phone.get_alarm(fire)
    assert (alarm["reachedCount"], alarm["recipientCount"]) == (1, 2)
    assert await phone.get_timeline_types(fire) == ["raised", "received"]


async def test_timeline_lists_the_whole_response_in_order(gateway, phone, create_phone, fire):
    member = await create_phone(name="Lee", role="member")
    await member.acknowledge_notification(fire["id"])
    await member.start_checking(fire)
    await member.confirm_alarm(fire)
    for succeeded in (False, True):
        await phone.request_reset(fire)
        [command] = await gateway.poll_commands()
        await gateway.report_result(command, succeeded=succeeded)

    assert [(entry["type"], entry["actorName"]) for entry in await phone.get_timeline(fire)] == [
        ("raised", None),
        ("received", "Lee"),
        ("checking", "Lee"),
        ("confirmed", "Lee"),
        ("reset_requested", "Kim"),
        ("reset_failed", "Kim"),
        ("reset_requested", "Kim"),
        ("reset_succeeded", "Kim"),
    ]


async def test_timeline_keeps_the_confirmation_that_was_corrected(phone, fire):
    await phone.confirm_alarm(fire, note="Dust")

    await phone.correct_alarm(fire, note="Flames")

    entries = (await phone.get_timeline(fire))[1:]
    assert [(entry["type"], entry["outcome"], entry["note"]) for entry in entries] == [
        ("confirmed", "nonfire_fault", "Dust"),
        ("corrected", "real_fire", "Flames"),
    ]


async def test_timeline_records_clearing(gateway, phone, fire):
    await gateway.report_zone(3, "normal")

    assert await phone.get_timeline_types(fire) == ["raised", "cleared"]


async def test_timeline_keeps_the_snapshots_of_the_alarm_and_the_reset(
    context, client, site, gateway, phone
):
    async with context.session_factory.begin() as session:
        await set_camera(session, receiver_id=site.receiver_id)
    alarm_event_id, reset_event_id = str(uuid4()), str(uuid4())
    image = BytesIO()
    Image.new("RGB", (16, 9)).save(image, "JPEG")
    await client.put(
        "/gateway/snapshot",
        params={
            "capturedAt": context.clock.now().isoformat(),
            "eventId": [alarm_event_id, reset_event_id],
        },
        content=image.getvalue(),
        headers={**site.gateway_headers, "Content-Type": "image/jpeg"},
    )
    await gateway.report_zone(3, "alarm", id=alarm_event_id)
    fire = await phone.get_open_alarm(3)
    await phone.confirm_alarm(fire)
    await gateway.report_result(read_json(await phone.request_reset(fire)), id=reset_event_id)

    entries = await phone.get_timeline(fire)

    entry_types = [entry["type"] for entry in entries if entry["snapshotUrl"]]
    assert entry_types == ["raised", "reset_succeeded"]
