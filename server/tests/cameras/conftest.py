import pytest

from bongsu.cameras.service import set_camera


@pytest.fixture
async def site(factory):
    return await factory.create_site()


@pytest.fixture
async def member(factory, site):
    return await factory.create_member(site, role="member")


@pytest.fixture
async def camera_id(context, site):
    async with context.session_factory.begin() as session:
        return await set_camera(session, receiver_id=site.receiver_id)


@pytest.fixture
def fetch_feed(client, camera_id, member):
    async def _fetch_feed():
        response = await client.get(f"/cameras/{camera_id}", headers=member.headers)
        return response.raise_for_status().json()

    return _fetch_feed
