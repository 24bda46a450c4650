from uuid import uuid4

from tests.support.actors import Phone, read_error, read_json


def get_tokens(pushes):
    return sorted(push["token"] for push in pushes)


async def test_fire_push_is_critical_and_locates_the_zone(deliver_after, site, fire):
    assert await deliver_after(seconds=0) == [
        {
            "token": "push-token",
            "platform": "ios",
            "notificationId": fire["id"],
            "type": "fire",
            "priority": "critical",
            "title": "Fire alarm: Hanbit Tower",
            "body": "3F · Room 3 · Zone 3",
            "data": {
                "siteId": str(site.id),
                "siteName": "Hanbit Tower",
                "addressText": "12 Hanbit-ro, Mapo-gu, Seoul",
                "alarmId": fire["id"],
                "zoneNumber": 3,
                "zoneName": "Room 3",
                "floor": "3F",
                "x": 0.25,
                "y": 0.5,
                "occurredAt": fire["occurredAt"],
            },
        }
    ]


async def test_fault_push_is_not_critical(deliver_after, gateway, phone):
    await gateway.report_zone(3, "fault")

    [push] = await deliver_after(seconds=0)

    assert (push["type"], push["priority"]) == ("fault", "normal")


async def test_each_member_is_addressed_in_their_language(deliver_after, gateway, create_phone):
    for language in ("en", "ko"):
        await (await create_phone(language=language)).register_push_token(language)

    await gateway.report_zone(77, "alarm")

    bodies = {push["token"]: push["body"] for push in await deliver_after(seconds=0)}
    assert bodies == {"en": "Zone 77", "ko": "77번 구역"}


async def test_every_device_of_a_member_is_pushed(
    deliver_after, client, factory, site, gateway, phone
):
    tablet = Phone(client, await factory.create_second_session(phone.user), site)
    await tablet.register_push_token("tablet-token")

    await gateway.report_zone(3, "alarm")

    assert get_tokens(await deliver_after(seconds=0)) == ["push-token", "tablet-token"]


async def test_muted_site_sends_no_push(deliver_after, gateway, phone):
    await phone.update_member(phone.user, notifyEnabled=False)

    await gateway.report_zone(3, "alarm")

    assert await deliver_after(seconds=0) == []


async def test_expired_session_gets_no_push(deliver_after, gateway, phone, clock):
    clock.advance(days=90)

    await gateway.report_zone(3, "alarm")

    assert await deliver_after(seconds=0) == []


async def test_token_belongs_to_the_last_session(deliver_after, client, factory, site, fire):
    await Phone(client, await factory.create_user(), site).register_push_token("push-token")

    assert await deliver_after(seconds=0) == []


async def test_new_token_replaces_the_sessions_old_one(deliver_after, phone, fire):
    await phone.register_push_token("rotated-token")

    assert get_tokens(await deliver_after(seconds=0)) == ["rotated-token"]


async def test_test_notification_goes_only_to_the_caller(deliver_after, phone, create_phone):
    await (await create_phone()).register_push_token("other-token")

    sent = read_json(await phone.request("POST", "/notifications/test"))

    [push] = await deliver_after(seconds=0)
    assert (push["token"], push["type"]) == ("push-token", "test")
    assert push["notificationId"] == sent["notificationId"]


async def test_test_notification_of_another_user_cannot_be_acknowledged(phone, create_phone):
    sent = read_json(await (await create_phone()).request("POST", "/notifications/test"))

    response = await phone.acknowledge_notification(sent["notificationId"])

    assert read_error(response) == (404, "not_found")


async def test_unknown_notification_cannot_be_acknowledged(phone):
    assert read_error(await phone.acknowledge_notification(uuid4())) == (404, "not_found")
