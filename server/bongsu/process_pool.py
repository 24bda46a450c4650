"""Runs CPU-bound work outside the API process, whose event loop and GIL deliver alarms."""

import os
from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process

MAX_WORKER_COUNT = 2
WORKER_NICENESS = 19

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

_worker_limiter = CapacityLimiter(MAX_WORKER_COUNT)


async def run_in_process(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    """Call `function(*args)` in a reusable worker process of the lowest scheduling priority.

    `function`, `args`, the result and any exception must be picklable.
    """
    return await to_process.run_sync(
        _call_with_low_priority, function, args, limiter=_worker_limiter
    )


def _call_with_low_priority(
    function: Callable[[*Arguments], Result], args: tuple[*Arguments]
) -> Result:
    os.setpriority(os.PRIO_PROCESS, 0, WORKER_NICENESS)
    return function(*args)
