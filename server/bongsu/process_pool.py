"""Runs CPU-bound work outside the API process, whose event loop and GIL deliver alarms."""

import os
from collections.abc import Callable
from contextlib import suppress
from functools import partial
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, CapacityLimiter, to_process

MAX_WORKER_COUNT = 2
# Low enough to yield to the API process, and high enough not to starve on a busy host.
WORKER_NICENESS = 10

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

_worker_limiter = CapacityLimiter(MAX_WORKER_COUNT)


async def run_in_process(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    """Call `function(*args)` in a reusable worker process of low scheduling priority.

    `function`, `args`, the result and any exception must be picklable. `function` is called again
    if its worker dies, so it must have no side effects.
    """
    call = partial(_call_with_low_priority, function, args)
    # A dead idle worker can go unnoticed until it is used, and each attempt discards one.
    for _ in range(MAX_WORKER_COUNT):
        with suppress(BrokenWorkerProcess):
            return await to_process.run_sync(call, limiter=_worker_limiter)
    return await to_process.run_sync(call, limiter=_worker_limiter)


def _call_with_low_priority(
    function: Callable[[*Arguments], Result], args: tuple[*Arguments]
) -> Result:
    if os.getpriority(os.PRIO_PROCESS, 0) < WORKER_NICENESS:
        os.setpriority(os.PRIO_PROCESS, 0, WORKER_NICENESS)
    return function(*args)
