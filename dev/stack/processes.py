"""Child processes that stop, with all their descendants, when their context exits."""

import asyncio
import logging
import os
import signal
import sys
from collections.abc import Callable, Coroutine, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

from dev.paths import REPOSITORY_DIRECTORY
from dev.stack.errors import StackError

STOP_TIMEOUT_SEC = 10

logger = logging.getLogger(__name__)
logger.setLevel(logging.INFO)


class ChildProcess:
    """With an `address`, starting lasts until the process accepts connections there."""

    def __init__(
        self,
        name: str,
        command: Sequence[str | Path],
        *,
        address: tuple[str, int] | None = None,
        environment: Mapping[str, str] | None = None,
        working_directory: Path = REPOSITORY_DIRECTORY,
        user: str | None = None,
        stop_signal: signal.Signals = signal.SIGTERM,
    ) -> None:
        self.name = name
        self._command = command
        self._address = address
        self._environment = {**os.environ, "PYTHONUNBUFFERED": "1", **(environment or {})}
        self._working_directory = working_directory
        self._user = user
        self._stop_signal = stop_signal

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        await self.stop()

    async def start(self) -> None:
        # Its own session keeps the terminal's Ctrl-C from it, so that processes stop in order.
        self._process = await asyncio.create_subprocess_exec(
            *self._command,
            cwd=self._working_directory,
            env=self._environment,
            user=self._user,
            stdin=asyncio.subprocess.DEVNULL,
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
            start_new_session=True,
            limit=2**24,
        )
        self._output_task = asyncio.create_task(self._log_output())
        if self._address:
            try:
                await self._wait_until_listening(*self._address)
            except BaseException:
                await self.kill()
                raise

    async def stop(self) -> None:
        with suppress(ProcessLookupError, TimeoutError):
            os.killpg(self._process.pid, self._stop_signal)
            await asyncio.wait_for(self._process.wait(), STOP_TIMEOUT_SEC)
        await self.kill()

    async def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal.SIGKILL)
        await self._process.wait()

    async def wait_for_success(self) -> None:
        if await self._process.wait() != 0:
            await self.raise_on_exit()

    async def raise_on_exit(self) -> None:
        exit_code = await self._process.wait()
        raise StackError(f"The {self.name} process exited with code {exit_code}.")

    async def _wait_until_listening(self, host: str, port: int) -> None:
        while self._process.returncode is None:
            try:
                _, writer = await asyncio.open_connection(host, port)
            except OSError:
                await asyncio.sleep(0.1)
            else:
                writer.close()
                return
        await self.raise_on_exit()

    async def _log_output(self) -> None:
        assert self._process.stdout is not None
        async for line in self._process.stdout:
            if text := line.decode(errors="replace").rstrip():
                logger.info("%-8s| %s", self.name, text)


def run_until_interrupted(main: Callable[[], Coroutine[None, None, None]]) -> None:
    """Run `main`, and cancel it once on SIGINT, SIGTERM or SIGHUP so that its cleanup completes."""

    async def run_with_signal_handlers() -> None:
        task = asyncio.create_task(main())

        def cancel_once() -> None:
            if not task.cancelling():
                task.cancel()

        for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
            asyncio.get_running_loop().add_signal_handler(signal_number, cancel_once)
        with suppress(asyncio.CancelledError):
            await task

    logging.basicConfig(format="%(message)s")
    try:
        asyncio.run(run_with_signal_handlers())
    except StackError as error:
        sys.exit(str(error))
