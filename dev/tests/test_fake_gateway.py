import pytest


@pytest.fixture
def control_client(scenario):
    return scenario.create_client(service="gateway")


@pytest.fixture
def site_path(scenario):
    return f"/api/sites/{scenario.site.building.slug}"


@pytest.mark.parametrize(
    ("zone_state", "expected_state"), [("alarm", "fire"), ("fault", "fault"), ("disabled", "fault")]
)
async def test_a_zone_change_reaches_the_server(
    scenario, control_client, site_path, zone_state, expected_state
):
    await control_client.patch(f"{site_path}/zones/3", json={"state": zone_state})

    assert await scenario.get_receiver_state() == expected_state


async def test_a_fire_raised_offline_is_reported_only_after_reconnecting(
    scenario, control_client, site_path
):
    await control_client.patch(site_path, json={"isOnline": False})
    await control_client.patch(f"{site_path}/zones/3", json={"state": "alarm"})
    assert await scenario.get_receiver_state() == "normal"

    await control_client.patch(site_path, json={"isOnline": True})

    assert await scenario.get_receiver_state() == "fire"


async def test_a_fire_has_a_snapshot_on_its_timeline(scenario):
    timeline = await scenario.manager.get(f"/alarms/{await scenario.raise_fire()}/timeline")

    assert timeline.json()["items"][0]["snapshotUrl"] is not None


@pytest.mark.parametrize(
    ("change", "expected_status"),
    [({}, 200), ({"isStreaming": False}, 503), ({"isOnline": False}, 503)],
)
async def test_frames_are_served_only_while_online_and_streaming(
    scenario, control_client, site_path, change, expected_status
):
    await control_client.patch(site_path, json=change)

    response = await control_client.get(f"/stream/{scenario.site.camera_id}/frame.jpg")

    assert response.status_code == expected_status
