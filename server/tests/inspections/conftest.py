from datetime import datetime

import pytest

from tests.inspections.support import TODAY, InspectionClient


@pytest.fixture
async def site(factory, clock):
    clock.set(datetime.fromisoformat(f"{TODAY}T05:00:00Z"))
    return await factory.create_site()


@pytest.fixture
async def author(client, factory, site):
    return InspectionClient(client, site, await factory.create_member(site, role="member"))


@pytest.fixture
async def manager(client, factory, site):
    return InspectionClient(client, site, await factory.create_member(site, role="manager"))


@pytest.fixture
async def non_member(client, factory, site):
    return InspectionClient(client, site, await factory.create_user())


@pytest.fixture
async def record(author):
    return await author.create_record()
