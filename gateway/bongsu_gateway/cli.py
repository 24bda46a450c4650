"""The `bongsu-gateway` command."""

import asyncio
import logging
import signal
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console

from bongsu_gateway.bus import Bus
from bongsu_gateway.commissioning import show_inputs
from bongsu_gateway.config import Config, ConfigError, load_config
from bongsu_gateway.output import ResetOutput
from bongsu_gateway.service import run_gateway
from bongsu_gateway.store import StoreError

DEFAULT_CONFIG_FILE = Path("/etc/bongsu-gateway.toml")

ConfigFile = Annotated[Path, typer.Option("--config", help="The gateway's TOML file.")]

app = typer.Typer(
    help="Connect a fire alarm receiver and its camera to a Bongsu server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.callback()
def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(message)s")
    logging.getLogger("bongsu_gateway").setLevel(logging.INFO)
    # pymodbus logs every failed request. The monitor logs each outage once.
    logging.getLogger("pymodbus").setLevel(logging.CRITICAL)


@contextmanager
def exit_on_setup_error() -> Iterator[None]:
    try:
        yield
    except (ConfigError, StoreError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from None


@app.command("run")
def run_service(config_file: ConfigFile = DEFAULT_CONFIG_FILE) -> None:
    """Monitor the receiver until SIGTERM or SIGINT."""
    with exit_on_setup_error():
        asyncio.run(run_until_signal(load_config(config_file)))


@app.command()
def read_inputs(
    config_file: ConfigFile = DEFAULT_CONFIG_FILE,
    once: Annotated[
        bool, typer.Option("--once", help="Print one reading; exit 1 if a zone is unknown.")
    ] = False,
) -> None:
    """Show every zone's inputs, then each change. Reports and writes nothing."""
    with exit_on_setup_error():
        config = load_config(config_file)
    if not asyncio.run(show_inputs(config, Console(highlight=False), once=once)):
        raise typer.Exit(1)


@app.command()
def release_output(config_file: ConfigFile = DEFAULT_CONFIG_FILE) -> None:
    """Release the reset output; exit 1 if the module does not confirm it."""
    with exit_on_setup_error():
        config = load_config(config_file)
    if not asyncio.run(send_release(config)):
        raise typer.Exit(1)


async def run_until_signal(config: Config) -> None:
    task = asyncio.create_task(run_gateway(config))

    def cancel_once() -> None:
        # A second cancellation would interrupt the release of the reset output.
        if not task.cancelling():
            task.cancel()

    for signal_number in (signal.SIGTERM, signal.SIGINT, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, cancel_once)
    with suppress(asyncio.CancelledError):
        await task


async def send_release(config: Config) -> bool:
    if config.reset is None or config.reset.release is None:
        return True
    with closing(Bus(config.modbus)) as bus:
        output = ResetOutput(config.reset, bus)
        await output.ensure_released()
        return output.is_released
