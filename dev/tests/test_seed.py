import pytest

from dev.seed.building import BUILDING_SLUGS, load_building
from dev.seed.layout import list_zones
from dev.seed.members import MEMBERS

BUILDING = load_building("saebom-clinic")


@pytest.fixture
async def history_client(scenario):
    """The manager of a building that was seeded twice, as by two launches."""
    seeder = scenario.backend.seeder
    for _ in range(2):
        await seeder.seed_history(await seeder.seed_site(BUILDING), MEMBERS)
    manager = await seeder.seed_user(MEMBERS[0].email, MEMBERS[0].display_name)
    return scenario.create_client(manager.token)


@pytest.mark.parametrize("slug", BUILDING_SLUGS)
def test_zones_are_numbered_consecutively(slug):
    numbers = [zone.number for zone in list_zones(load_building(slug))]

    assert numbers == list(range(1, len(numbers) + 1))


async def test_each_incident_is_stored_once(history_client):
    alarms = (await history_client.get("/alarms")).json()["items"]

    assert len(alarms) == sum(len(incident.days_ago) for incident in BUILDING.incidents)


async def test_the_history_leaves_no_alarm_open(history_client):
    [site] = (await history_client.get("/sites")).json()["items"]

    assert site["openAlarms"] == []


async def test_a_past_fire_has_a_whole_timeline(history_client):
    alarm = (await history_client.get("/alarms?type=fire")).json()["items"][0]

    entries = (await history_client.get(f"/alarms/{alarm['id']}/timeline")).json()["items"]

    assert [entry["type"] for entry in entries] == [
        "raised",
        *["received"] * len(MEMBERS),
        "checking",
        "escalated",
        "confirmed",
        "reset_requested",
        "reset_succeeded",
    ]
