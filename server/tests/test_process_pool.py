import os
import signal

import pytest

from bongsu.process_pool import WORKER_NICENESS, run_in_process


async def test_function_runs_in_another_process():
    assert await run_in_process(os.getpid) != os.getpid()


async def test_worker_has_a_low_priority():
    assert await run_in_process(os.getpriority, os.PRIO_PROCESS, 0) >= WORKER_NICENESS


async def test_killed_worker_is_replaced():
    worker_pid = await run_in_process(os.getpid)
    os.kill(worker_pid, signal.SIGKILL)

    assert await run_in_process(os.getpid) != worker_pid


async def test_exception_reaches_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        await run_in_process(int, "not a number")
