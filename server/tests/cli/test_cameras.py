import pytest


@pytest.fixture
async def site(factory):
    return await factory.create_site()


@pytest.fixture
async def member(factory, site):
    return await factory.create_member(site)


async def test_set_shows_the_camera_on_the_dashboard(run_json_command, client, site, member):
    result = await run_json_command("camera", "set", site.slug)

    dashboard = (await client.get(f"/sites/{site.id}/dashboard", headers=member.headers)).json()
    assert dashboard["receiver"]["cameraId"] == result["cameraId"]


async def test_remove_withdraws_the_feed(run_json_command, client, site, member):
    camera_id = (await run_json_command("camera", "set", site.slug))["cameraId"]

    await run_json_command("camera", "remove", site.slug)

    assert (await client.get(f"/cameras/{camera_id}", headers=member.headers)).status_code == 404
