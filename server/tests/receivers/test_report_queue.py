import asyncio

import pytest
from pydantic import ValidationError
from sqlalchemy import event, select, update

from bongsu.alarms.models import Alarm
from bongsu.errors import UnauthorizedError
from bongsu.receivers.ingestion import ingest_reports
from bongsu.receivers.models import Zone
from bongsu.receivers.report_queue import ReportQueue
from bongsu.receivers.reports import Report, ReportResult
from bongsu.receivers.service import hash_gateway_key, lock_receiver
from tests.support.actors import build_zone_event


def build_fire_report(zone_numbers):
    return Report(events=[build_zone_event(number, "alarm") for number in zone_numbers])


@pytest.fixture
def submit_batch(context):
    """Submit one fire per (gateway key, zone number) as a single batch, and return their tasks."""

    def _submit_batch(*fires):
        queue = ReportQueue(context)
        return [
            asyncio.create_task(
                queue.submit_report(hash_gateway_key(key), build_fire_report([zone_number]))
            )
            for key, zone_number in fires
        ]

    return _submit_batch


async def get_alarmed_zone_ids(context):
    async with context.session_factory() as session:
        return set(await session.scalars(select(Alarm.zone_id)))


async def get_result_types(tasks):
    return [type(result) for result in await asyncio.gather(*tasks, return_exceptions=True)]


async def test_batch_applies_each_report_to_its_own_site(context, factory, site, submit_batch):
    other_site = await factory.create_site()

    await asyncio.gather(*submit_batch((site.gateway_key, 1), (other_site.gateway_key, 2)))

    assert await get_alarmed_zone_ids(context) == {site.zone_ids[1], other_site.zone_ids[2]}


async def test_two_reports_of_one_gateway_are_both_applied(context, site, submit_batch):
    await asyncio.gather(*submit_batch((site.gateway_key, 1), (site.gateway_key, 2)))

    assert await get_alarmed_zone_ids(context) == {site.zone_ids[1], site.zone_ids[2]}


async def test_unknown_key_fails_only_its_own_report(site, submit_batch):
    tasks = submit_batch(("unknown", 1), (site.gateway_key, 1))

    assert await get_result_types(tasks) == [UnauthorizedError, ReportResult]


async def test_report_that_raises_does_not_fail_its_batch(context, factory, site, submit_batch):
    corrupt_site = await factory.create_site()
    async with context.engine.begin() as connection:
        statement = update(Zone).where(Zone.id == corrupt_site.zone_ids[1])
        await connection.execute(statement.values(state="corrupt"))

    tasks = submit_batch((corrupt_site.gateway_key, 1), (site.gateway_key, 1))

    assert await get_result_types(tasks) == [ValidationError, ReportResult]
    assert await get_alarmed_zone_ids(context) == {site.zone_ids[1]}


async def test_locked_receiver_delays_only_its_own_report(context, factory, site, submit_batch):
    locked_site = await factory.create_site()

    async with context.session_factory.begin() as session:
        await lock_receiver(session, locked_site.receiver_id)
        delayed, other = submit_batch((locked_site.gateway_key, 1), (site.gateway_key, 1))
        await other
        assert await get_alarmed_zone_ids(context) == {site.zone_ids[1]}

    await delayed
    assert locked_site.zone_ids[1] in await get_alarmed_zone_ids(context)


@pytest.mark.parametrize(
    ("site_count", "zone_count", "expected_count"), [(1, 0, 1), (1, 1, 3), (1, 500, 3), (10, 1, 3)]
)
async def test_statement_count_is_independent_of_the_batch_size(
    context, factory, site_count, zone_count, expected_count
):
    sites = [await factory.create_site() for _ in range(site_count)]
    report = build_fire_report(range(zone_count))
    reports = {hash_gateway_key(site.gateway_key): report for site in sites}
    calls = []

    async with context.alarm_engine.begin() as connection:
        event.listen(connection.sync_connection, "before_execute", lambda *call: calls.append(call))
        await ingest_reports(connection, reports, skip_locked=True, now=context.clock.now())

    assert len(calls) == expected_count
