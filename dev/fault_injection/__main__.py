"""Streams alarms into two API processes while they, Celery, Redis, PostgreSQL, the push webhook
and SMTP fail in turn. The run starts all of them itself, on loopback."""

import argparse
import asyncio
import logging
from collections import Counter
from collections.abc import AsyncIterator, Coroutine, Iterable, Mapping
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from functools import partial

from dev.fault_injection.deployment import Deployment, run_deployment
from dev.fault_injection.faults import inject_faults
from dev.fault_injection.ledger import RESET_DEADLINE
from dev.fault_injection.recovery import wait_for_recovery, watch_for_alarm
from dev.fault_injection.workload import Workload
from dev.paths import REPOSITORY_DIRECTORY
from dev.stack.errors import StackError
from dev.stack.network import create_http_client
from dev.stack.processes import run_until_interrupted
from dev.stack.summary import print_section

LOG_PATH = REPOSITORY_DIRECTORY / "build" / "fault-injection.log"
RUN_TIMEOUT_SEC = 1200
PHONE_TASK_COUNT = 8
# One site for each. The last gateway always polls too late, and must never get a command.
RESET_POLL_DELAYS_SEC = (0, 0, 2, RESET_DEADLINE.seconds + 0.1)


@dataclass(frozen=True)
class RunSize:
    site_count: int
    alarms_per_site: int
    duration_sec: int


FULL_RUN = RunSize(site_count=25, alarms_per_site=400, duration_sec=300)
SHORT_RUN = RunSize(site_count=10, alarms_per_site=50, duration_sec=60)


async def stream_under_faults(
    deployment: Deployment, workload: Workload, size: RunSize
) -> Counter[str]:
    """Return how often each fault was injected."""
    stream_sites = [await workload.add_site(deployment.seeder) for _ in range(size.site_count)]
    reset_sites = [await workload.add_site(deployment.seeder) for _ in RESET_POLL_DELAYS_SEC]
    async with asyncio.TaskGroup() as group:
        streams = [
            group.create_task(workload.stream_fires(site, size.alarms_per_site, size.duration_sec))
            for site in stream_sites
        ]
        resets = map(workload.repeat_resets, reset_sites, RESET_POLL_DELAYS_SEC)
        async with run_in_background(resets):
            return await inject_faults(deployment, lambda: all(task.done() for task in streams))


@asynccontextmanager
async def run_in_background(loops: Iterable[Coroutine[None, None, None]]) -> AsyncIterator[None]:
    async with asyncio.TaskGroup() as group:
        tasks = [group.create_task(loop) for loop in loops]
        yield
        for task in tasks:
            task.cancel()


def print_counts(heading: str, counts: Mapping[str, int]) -> None:
    print_section(heading, [(f"{count:>6,}", name) for name, count in counts.items()])


async def run_fault_injection(size: RunSize) -> None:
    async with (
        asyncio.timeout(RUN_TIMEOUT_SEC),
        run_deployment() as deployment,
        AsyncExitStack() as stack,
    ):
        api_urls = list(deployment.api_processes_by_url)
        workload = Workload(
            [await stack.enter_async_context(create_http_client(url)) for url in api_urls]
        )
        socket_site = await workload.add_site(deployment.seeder)
        socket_events = [
            await stack.enter_async_context(watch_for_alarm(url, socket_site.manager.token))
            for url in api_urls
        ]
        async with run_in_background(
            workload.acknowledge_pushes(deployment.push_relay) for _ in range(PHONE_TASK_COUNT)
        ):
            fault_counts = await stream_under_faults(deployment, workload, size)
            print("Waiting for the last pushes and mails", flush=True)
            violations = await wait_for_recovery(
                deployment.context, workload, socket_site, socket_events
            )

    work_counts = {
        "Alarms acknowledged": len(workload.ledger.acknowledged_event_ids),
        "Resets run": len(workload.ledger.reset_runs),
        "Pushes refused": deployment.push_relay.refusal_count,
        "Mails refused": deployment.mail_sink.refusal_count,
    }
    print_counts("Faults", fault_counts)
    print_counts("Work", work_counts)
    print_counts("Requests retried", workload.failure_counts)
    print_counts("Violations", violations)
    if any(violations.values()) or not all(work_counts.values()):
        raise StackError(f"Failed: a violation count is not 0, or a work count is. See {LOG_PATH}.")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="npm run fault-injection --", description=__doc__)
    parser.add_argument("--short", action="store_true", help="500 alarms instead of 10,000")
    run_size = SHORT_RUN if parser.parse_args().short else FULL_RUN
    LOG_PATH.parent.mkdir(exist_ok=True)
    logging.basicConfig(filename=LOG_PATH, filemode="w", format="%(asctime)s %(message)s")
    run_until_interrupted(partial(run_fault_injection, run_size))
