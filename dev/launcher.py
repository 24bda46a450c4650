"""Runs the whole development stack. BONGSU_DATABASE_URL and BONGSU_BROKER_URL are the addresses
of PostgreSQL and Redis, on localhost by default."""

import asyncio

from dev.paths import REPOSITORY_DIRECTORY
from dev.seed.building import BUILDING_SLUGS, load_building
from dev.seed.members import MANAGER_RIGHTS, MEMBERS, Rights
from dev.stack.addresses import parse_addresses
from dev.stack.backend import Backend
from dev.stack.bundlers import build_metro_process, build_preview_process
from dev.stack.database import create_database_if_missing, get_database_url
from dev.stack.processes import run_until_interrupted
from dev.stack.real_backend import run_real_backend
from dev.stack.summary import print_summary


async def start_site(backend: Backend, slug: str) -> tuple[str, str, str]:
    """Seed a building and start its gateway. Return its name, a manager code and a member code."""
    building = load_building(slug)
    print(f"seed    | {building.name}", flush=True)
    site = await backend.seeder.seed_site(building)
    await backend.seeder.seed_history(site, MEMBERS)
    await backend.gateways.add_site(site)
    manager_code = await backend.seeder.seed_enrollment_code(site.id, MANAGER_RIGHTS)
    member_code = await backend.seeder.seed_enrollment_code(site.id, Rights())
    return building.name, manager_code, member_code


async def serve_app_on_backend(backend: Backend) -> None:
    """Seed `backend` and run the bundlers, until a process exits or the task is cancelled."""
    async with (
        build_metro_process(backend.addresses) as metro,
        build_preview_process(backend.addresses) as preview,
    ):
        enrollment_codes = [await start_site(backend, slug) for slug in BUILDING_SLUGS]
        print_summary(backend.addresses, enrollment_codes)
        if backend.notice:
            print(backend.notice, flush=True)
        processes = [*backend.processes, metro, preview]
        await asyncio.gather(*(process.raise_on_exit() for process in processes))


async def run_development_stack() -> None:
    addresses = parse_addresses("npm run dev", __doc__)
    database_url = get_database_url()
    create_database_if_missing(database_url)
    async with run_real_backend(addresses, database_url, REPOSITORY_DIRECTORY / ".dev") as backend:
        await serve_app_on_backend(backend)


if __name__ == "__main__":
    run_until_interrupted(run_development_stack)
