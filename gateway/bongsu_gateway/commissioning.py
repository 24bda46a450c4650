"""The display of `read-inputs`. It writes nothing to the bus and contacts no server."""

import asyncio
import time
from collections import Counter
from contextlib import closing

from rich.console import Console
from rich.table import Table
from rich.text import Text

from bongsu_gateway.bus import Bus
from bongsu_gateway.config import Config
from bongsu_gateway.monitor import POLL_INTERVAL_SEC
from bongsu_gateway.panel import Panel, Reading
from bongsu_gateway.signals import BIT_TABLES, SIGNAL_PRIORITY, Signal, Zone

MAX_POLL_DURATION_SEC = 0.25
STATE_STYLES = {
    "alarm": "bold red",
    "fault": "yellow",
    "disabled": "dim",
    "normal": "green",
    "unknown": "magenta",
}


async def show_inputs(config: Config, console: Console, *, once: bool) -> bool:
    """Print every zone, then each change unless `once`. Return whether every zone was read."""
    with closing(Bus(config.modbus)) as bus:
        panel = Panel(config, bus)
        # The first poll opens the connection, so the second one is timed.
        await panel.read_zones()
        started_at = time.monotonic()
        reading = await panel.read_zones()
        print_reading(console, panel.zones, reading, time.monotonic() - started_at)
        if once:
            return reading.is_complete
        console.print("Watching for changes. Press Ctrl+C to stop.")
        while True:
            await asyncio.sleep(POLL_INTERVAL_SEC)
            previous_reading, reading = reading, await panel.read_zones()
            print_changes(console, panel.zones, previous_reading, reading)


def print_reading(
    console: Console, zones: list[Zone], reading: Reading, duration_sec: float
) -> None:
    names = [name for name in SIGNAL_PRIORITY if any(name in zone.signals for zone in zones)]
    table = Table("Zone", "State", *(f"{name.capitalize()} input" for name in names))
    table.caption = "Inputs are device:address.bit"
    for zone in zones:
        cells = [format_signal(zone.signals.get(name), reading) for name in names]
        table.add_row(str(zone.number), format_state(zone, reading), *cells)
    console.print(table)
    counts = Counter(format_state(zone, reading).plain for zone in zones)
    summary = ", ".join(f"{counts[state]} {state}" for state in STATE_STYLES if counts[state])
    console.print(f"{summary}. One poll took {duration_sec * 1000:.0f} ms.")
    if duration_sec > MAX_POLL_DURATION_SEC:
        console.print(
            "That is fewer than 4 polls a second. Raise baud_rate or map consecutive addresses.",
            style="yellow",
        )
    for error in reading.errors:
        console.print(Text(error, style="red"))


def print_changes(console: Console, zones: list[Zone], previous: Reading, current: Reading) -> None:
    timestamp = time.strftime("%H:%M:%S")
    for error in current.errors:
        if error not in previous.errors:
            console.print(timestamp, Text(error, style="red"))
    for zone in zones:
        if previous.states.get(zone.number) != current.states.get(zone.number):
            before, after = format_state(zone, previous), format_state(zone, current)
            console.print(f"{timestamp} zone {zone.number}:", before, "->", after)


def format_state(zone: Zone, reading: Reading) -> Text:
    state = reading.states.get(zone.number, "unknown")
    return Text(state, style=STATE_STYLES[state])


def format_signal(signal: Signal | None, reading: Reading) -> Text:
    if signal is None:
        return Text()
    label = {True: "ON ", False: "off", None: "?  "}[signal.is_active(reading.values)]
    suffix = "" if signal.table in BIT_TABLES else f".{signal.bit}"
    return Text.assemble(label, (f" {signal.device_id}:{signal.address}{suffix}", "dim"))
