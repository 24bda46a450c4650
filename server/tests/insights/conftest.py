from datetime import datetime, timedelta

import pytest


@pytest.fixture
async def site(factory, clock):
    # A Saturday, in the week that starts on 3 January.
    clock.set(datetime.fromisoformat("2027-01-09T18:00+09:00"))
    return await factory.create_site(zone_count=7)


@pytest.fixture
async def member(factory, site):
    return await factory.create_member(site, role="member")


@pytest.fixture
def create_alarm(factory, site):
    """Store a closed alarm at a Seoul time. By default it is a non-fire alarm."""

    async def _create_alarm(local_time="2027-01-08T12:00", *, confirm_sec=60, **columns):
        occurred_at = datetime.fromisoformat(f"{local_time}+09:00")
        values = {"status": "reset", "outcome": "nonfire_other"} | columns
        if values["outcome"]:
            values["confirmed_at"] = occurred_at + timedelta(seconds=confirm_sec)
        await factory.create_alarm(site, occurred_at=occurred_at, **values)

    return _create_alarm
