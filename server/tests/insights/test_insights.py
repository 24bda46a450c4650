import pytest


@pytest.fixture
def get_insights(client, site, member):
    async def _get_insights(params=None):
        path = f"/sites/{site.id}/insights"
        return (await client.get(path, params=params, headers=member.headers)).json()

    return _get_insights


def get_nonzero_weeks(insights):
    weeks = insights["weeks"]
    return {week["startDate"]: week["nonFireCount"] for week in weeks if week["nonFireCount"]}


async def test_default_range_is_twelve_weeks_with_empty_ones_included(get_insights):
    insights = await get_insights()

    assert (insights["startDate"], insights["endDate"]) == ("2026-10-18", "2027-01-09")
    assert [week["nonFireCount"] for week in insights["weeks"]] == [0] * 12


async def test_counts_alarms_by_type_and_outcome(create_alarm, get_insights):
    for outcome in ["nonfire_fault", "nonfire_other", "real_fire", None]:
        await create_alarm(outcome=outcome)
    await create_alarm(type="fault", outcome="nonfire_fault")

    insights = await get_insights()

    assert {name: value for name, value in insights.items() if name.endswith("Count")} == {
        "fireCount": 4,
        "nonFireCount": 2,
        "realFireCount": 1,
        "unconfirmedFireCount": 1,
        "faultCount": 1,
    }


async def test_week_starts_at_sunday_midnight_in_the_sites_time_zone(create_alarm, get_insights):
    for local_time in ["2027-01-02T23:59", "2027-01-03T00:30", "2027-01-03T08:59"]:
        await create_alarm(local_time)

    assert get_nonzero_weeks(await get_insights()) == {"2026-12-27": 1, "2027-01-03": 2}


async def test_hours_are_in_the_sites_time_zone(create_alarm, get_insights):
    await create_alarm("2027-01-07T00:30")
    await create_alarm("2027-01-08T00:10")

    assert (await get_insights())["nonFireCountByHour"] == [2] + [0] * 23


async def test_zones_are_ranked_by_non_fire_count(create_alarm, get_insights):
    for zone_number in [1, 4, 4]:
        await create_alarm(zone_number=zone_number)
    await create_alarm(zone_number=2, outcome="real_fire")

    zones = (await get_insights())["topZones"]

    assert [(item["zone"]["number"], item["nonFireCount"]) for item in zones] == [(4, 2), (1, 1)]


async def test_lists_at_most_five_zones(site, create_alarm, get_insights):
    for zone_number in site.zone_ids:
        await create_alarm(zone_number=zone_number)

    assert len((await get_insights())["topZones"]) == 5


@pytest.mark.parametrize(
    ("durations", "expected"), [([], None), ([0], 0), ([10, 40, 9000], 40), ([10, 20, 40, 90], 30)]
)
async def test_median_time_to_confirm(create_alarm, get_insights, durations, expected):
    for confirm_sec in durations:
        await create_alarm(confirm_sec=confirm_sec)

    assert (await get_insights())["medianConfirmSec"] == expected


async def test_median_ignores_faults_and_unconfirmed_alarms(create_alarm, get_insights):
    await create_alarm(confirm_sec=45)
    await create_alarm(type="fault", confirm_sec=9000)
    await create_alarm(outcome=None)

    assert (await get_insights())["medianConfirmSec"] == 45


async def test_date_range_is_inclusive(create_alarm, get_insights):
    for day_and_time in ["04T23:59", "05T00:00", "06T23:59", "07T00:00"]:
        await create_alarm(f"2027-01-{day_and_time}")

    assert (await get_insights({"from": "2027-01-05", "to": "2027-01-06"}))["nonFireCount"] == 2


async def test_long_range_is_cut_to_53_weeks(get_insights):
    insights = await get_insights({"from": "1970-01-01"})

    assert (insights["startDate"], len(insights["weeks"])) == ("2026-01-04", 53)


@pytest.mark.parametrize("end_date", ["1970-01-01", "2999-12-31"])
async def test_accepts_the_extreme_dates(get_insights, end_date):
    assert (await get_insights({"to": end_date}))["endDate"] == end_date


async def test_reversed_range_names_the_field(get_insights):
    error = await get_insights({"from": "2027-01-06", "to": "2027-01-05"})

    assert error["fields"][0]["field"] == "from"


async def test_ignores_other_sites(factory, get_insights):
    await factory.create_alarm(await factory.create_site(), outcome="nonfire_other")

    assert (await get_insights())["nonFireCount"] == 0


@pytest.mark.parametrize("resource", ["insights", "alarm-export"])
async def test_site_is_not_found_for_a_non_member(client, factory, site, resource):
    user = await factory.create_user()

    response = await client.get(f"/sites/{site.id}/{resource}", headers=user.headers)

    assert response.status_code == 404
