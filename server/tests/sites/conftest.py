import pytest


@pytest.fixture
async def manager(factory, site):
    return await factory.create_member(site, role="manager", name="Kim")


@pytest.fixture
async def member(factory, site):
    return await factory.create_member(site, role="member", name="Lee")
