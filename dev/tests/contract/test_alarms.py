from dev.seed.members import Rights
from dev.tests.scenario import get_error


async def test_a_fire_reaches_the_socket_in_the_shape_of_a_listed_alarm(scenario):
    socket = await scenario.connect_socket(scenario.manager)

    await scenario.raise_fire()

    event = await socket.receive_event("alarm:new")
    [alarm] = (await scenario.manager.get("/alarms")).json()["items"]
    assert event.keys() == {"eventId", *alarm}
    assert (event["id"], event["zone"]) == (alarm["id"], alarm["zone"])


async def test_a_fire_changes_the_receiver_state(scenario):
    socket = await scenario.connect_socket(scenario.manager)

    await scenario.raise_fire()

    assert (await socket.receive_event("receiver:state"))["state"] == "fire"


async def test_a_fire_sends_a_critical_notification_with_its_location(scenario):
    socket = await scenario.connect_socket(scenario.manager)

    alarm_id = await scenario.raise_fire()

    notification = await socket.receive_event("notification:new")
    assert (notification["notificationId"], notification["priority"]) == (alarm_id, "critical")
    assert notification["data"]["zoneName"] == "Electrical room"


async def test_an_acknowledgement_counts_as_reached(scenario):
    alarm_id = await scenario.raise_fire()

    await scenario.manager.post(f"/notifications/{alarm_id}/acknowledge")

    assert (await scenario.manager.get(f"/alarms/{alarm_id}")).json()["reachedCount"] == 1


async def test_an_alarm_links_to_the_plan_of_its_floor(scenario):
    alarm = (await scenario.manager.get(f"/alarms/{await scenario.raise_fire()}")).json()

    image = await scenario.create_client().get(alarm["floorPlan"]["imageUrl"])

    assert (alarm["floorPlan"]["floor"], image.headers["Content-Type"]) == ("B1", "image/png")


async def test_a_late_confirmation_names_the_first(scenario):
    member = await scenario.create_user(rights=Rights())
    alarm_id = await scenario.raise_confirmed_fire()

    response = await member.post(f"/alarms/{alarm_id}/confirm", json={"outcome": "real_fire"})

    assert get_error(response) == (409, "already_confirmed")
    assert response.json()["detail"] == "Already confirmed by Kim"


async def test_a_normal_zone_clears_its_alarm(scenario):
    socket = await scenario.connect_socket(scenario.manager)
    await scenario.raise_fire()

    await scenario.gateway.set_zone_state(3, "normal")

    assert (await socket.receive_event("alarm:update"))["status"] == "cleared"


async def test_the_dashboard_lists_open_alarms_by_urgency(scenario):
    await scenario.raise_fire(1)
    await scenario.raise_confirmed_fire()
    await scenario.gateway.set_zone_state(2, "fault")

    dashboard = (await scenario.manager.get(f"/sites/{scenario.site.id}/dashboard")).json()

    assert [alarm["zone"]["number"] for alarm in dashboard["openAlarms"]] == [1, 3, 2]


async def test_history_is_filtered_by_type(scenario):
    await scenario.raise_fire()
    await scenario.gateway.set_zone_state(2, "fault")

    page = (await scenario.manager.get("/alarms?type=fault")).json()

    assert [alarm["zone"]["number"] for alarm in page["items"]] == [2]


async def test_history_has_30_alarms_a_page(scenario):
    await scenario.create_site(has_camera=False)
    for zone_number in range(1, 32):
        await scenario.gateway.set_zone_state(zone_number, "fault")

    first_page = (await scenario.manager.get("/alarms")).json()
    response = await scenario.manager.get("/alarms", params={"cursor": first_page["nextCursor"]})

    assert len(first_page["items"]) == 30
    assert [alarm["zone"]["number"] for alarm in response.json()["items"]] == [1]
