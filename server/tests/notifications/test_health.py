from datetime import datetime

import pytest

from bongsu.background import run_if_scheduler_stalled
from bongsu.health.models import Component
from bongsu.health.service import record_heartbeat
from bongsu.notifications.delivery import deliver_due_notifications
from tests.support.actors import read_json


async def get_health(client):
    return read_json(await client.get("/health"))


@pytest.mark.parametrize(("age_sec", "is_stalled"), [(3, False), (60, True)])
async def test_health_reports_the_schedulers_last_run(client, context, age_sec, is_stalled):
    last_run_at = context.clock.now()
    await record_heartbeat(context, Component.SCHEDULER)
    context.clock.advance(seconds=age_sec)

    health = await get_health(client)

    assert datetime.fromisoformat(health["schedulerLastRunAt"]) == last_run_at
    assert health["schedulerStalled"] is is_stalled


@pytest.mark.parametrize(("age_sec", "expected_count"), [(3, 0), (60, 1)])
async def test_api_runs_jobs_only_for_a_stalled_scheduler(
    context, webhook, fire, age_sec, expected_count
):
    await record_heartbeat(context, Component.SCHEDULER)
    context.clock.advance(seconds=age_sec)

    await run_if_scheduler_stalled(context, deliver_due_notifications)

    assert len(webhook.receive_all()) == expected_count


async def test_health_reports_the_oldest_unsent_push(client, deliver_after, webhook, fire):
    webhook.is_failing = True

    await deliver_after(minutes=1)

    assert (await get_health(client))["oldestUnsentPushAt"] == fire["occurredAt"]


async def test_accepted_push_is_not_reported_as_unsent(client, deliver_after, fire):
    await deliver_after(minutes=1)

    assert (await get_health(client))["oldestUnsentPushAt"] is None


async def test_health_says_that_push_is_not_configured(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "push_webhook_url", None)

    assert (await get_health(client))["pushConfigured"] is False
