"""The faults. A stopped process is started again, as its supervisor would; nothing else is."""

import asyncio
import logging
from collections import Counter
from collections.abc import Awaitable, Callable
from functools import partial

from dev.fault_injection.deployment import Deployment
from dev.fault_injection.services import PushRelay
from dev.mail_sink import MailSink
from dev.stack.errors import StackError
from dev.stack.processes import ChildProcess

OUTAGE_SEC = 4
PAUSE_SEC = 3
# The first mail is due 60 s after the first fire.
REFUSAL_TIMEOUT_SEC = 120

logger = logging.getLogger(__name__)


async def kill_and_restart(process: ChildProcess) -> None:
    await process.kill()
    await asyncio.sleep(OUTAGE_SEC)
    await process.start()


async def stop_and_restart(process: ChildProcess) -> None:
    await process.stop()
    await asyncio.sleep(OUTAGE_SEC)
    await process.start()


async def refuse_requests(service: PushRelay | MailSink) -> None:
    """Fail `service` until it has refused a request, so that the fault always has an effect."""
    initial_refusal_count = service.refusal_count
    service.is_failing = True
    for _ in range(REFUSAL_TIMEOUT_SEC // OUTAGE_SEC):
        await asyncio.sleep(OUTAGE_SEC)
        if service.refusal_count > initial_refusal_count:
            service.is_failing = False
            return
    raise StackError(f"{type(service).__name__} received no request in {REFUSAL_TIMEOUT_SEC} s.")


async def inject_faults(deployment: Deployment, is_stream_done: Callable[[], bool]) -> Counter[str]:
    """Inject each fault at least once, and repeat them until `is_stream_done`."""
    faults: dict[str, Callable[[], Awaitable[None]]] = {
        f"kill -9 {process.name}": partial(kill_and_restart, process)
        for process in (
            *deployment.api_processes_by_url.values(),
            deployment.worker,
            deployment.redis,
        )
    }
    faults["restart postgres"] = partial(stop_and_restart, deployment.postgres)
    faults["fail the push webhook"] = partial(refuse_requests, deployment.push_relay)
    faults["fail SMTP"] = partial(refuse_requests, deployment.mail_sink)

    counts: Counter[str] = Counter()
    while True:
        for name, inject_fault in faults.items():
            if counts[name] and is_stream_done():
                return counts
            logger.warning("fault   | %s", name)
            print(name, flush=True)
            await inject_fault()
            counts[name] += 1
            await asyncio.sleep(PAUSE_SEC)
