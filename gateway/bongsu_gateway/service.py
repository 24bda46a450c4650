"""Assembles the gateway's tasks."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack, aclosing, closing

from bongsu_gateway.api import ApiClient
from bongsu_gateway.bus import Bus
from bongsu_gateway.camera import Camera
from bongsu_gateway.config import Config
from bongsu_gateway.monitor import Monitor
from bongsu_gateway.output import ResetOutput
from bongsu_gateway.panel import Panel
from bongsu_gateway.reporter import report_forever
from bongsu_gateway.resets import ResetRunner
from bongsu_gateway.store import Store

logger = logging.getLogger(__name__)

CAMERA_RESTART_DELAY_SEC = 10.0


async def run_gateway(config: Config) -> None:
    """Run until cancelled.

    An unexpected error in an alarm task ends the process, so that systemd restarts it whole.
    """
    async with AsyncExitStack() as stack:
        store = stack.enter_context(closing(Store(config.database_file)))
        bus = stack.enter_context(closing(Bus(config.modbus)))
        api = await stack.enter_async_context(aclosing(ApiClient(config.server)))
        output = ResetOutput(config.reset, bus) if config.reset else None
        if output:
            stack.push_async_callback(output.ensure_released)
        panel = Panel(config, bus)
        monitor = Monitor(panel, store, output)
        reset_runner = ResetRunner(monitor, store, output)
        reset_runner.fail_interrupted_commands()
        logger.info("Monitoring %d zones for %s", len(panel.zones), config.server.url.host)

        async with asyncio.TaskGroup() as tasks:
            if output:
                tasks.create_task(output.release_forever())
            tasks.create_task(monitor.poll_forever())
            tasks.create_task(report_forever(api, store, monitor))
            tasks.create_task(reset_runner.receive_forever(api))
            if config.camera:
                camera = Camera(config.camera, api)
                store.add_listener(camera.request_snapshot)
                for run in (camera.capture_forever, camera.upload_forever, camera.publish_forever):
                    tasks.create_task(supervise_camera_task(run))


async def supervise_camera_task(run: Callable[[], Awaitable[None]]) -> None:
    """Restart `run` after any error, because the camera must never stop alarm monitoring."""
    while True:
        try:
            await run()
        except Exception:
            logger.exception("Camera task %s failed", run.__name__)
        await asyncio.sleep(CAMERA_RESTART_DELAY_SEC)
