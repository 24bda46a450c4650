import pytest

from dev.fake_server.app import run_fake_backend
from dev.stack.addresses import find_free_addresses
from dev.stack.real_backend import run_temporary_backend
from dev.tests.scenario import open_scenario


@pytest.fixture(scope="session")
async def real_backend():
    async with run_temporary_backend(find_free_addresses()) as backend:
        yield backend


@pytest.fixture(scope="session")
async def fake_backend():
    async with run_fake_backend(find_free_addresses()) as backend:
        yield backend


@pytest.fixture
def backend(real_backend):
    return real_backend


@pytest.fixture
async def scenario(backend):
    async with open_scenario(backend) as scenario:
        yield scenario
