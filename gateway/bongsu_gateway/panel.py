"""Reads the state of every zone from the bus."""

import time
from dataclasses import dataclass

from bongsu_gateway.bus import Bus, BusError, NoResponseError
from bongsu_gateway.config import Config
from bongsu_gateway.signals import Location, Values, ZoneState, plan_blocks

# A silent device is skipped for this long, so that its timeouts do not starve the other devices
# and a late RTU response, which has no transaction id, is not taken for another block's.
DEVICE_BACKOFF_SEC = 1.0


@dataclass(frozen=True)
class Reading:
    """One poll. `states` omits each zone whose state is unknown, and `errors` says why."""

    states: dict[int, ZoneState]
    values: Values
    errors: list[str]

    @property
    def is_complete(self) -> bool:
        return not self.errors

    @property
    def alarm_zone_numbers(self) -> set[int]:
        return {number for number, state in self.states.items() if state == "alarm"}


class Panel:
    def __init__(self, config: Config, bus: Bus) -> None:
        zone_ranges = config.build_zone_ranges()
        self.zones = [zone for zone_range in zone_ranges for zone in zone_range]
        healthy = config.panel.healthy
        self._healthy = healthy.build_signal(config.modbus.device_id) if healthy else None
        spans = [
            (signal, zone_range[-1].signals[name])
            for zone_range in zone_ranges
            for name, signal in zone_range[0].signals.items()
        ]
        if self._healthy:
            spans.append((self._healthy, self._healthy))
        self._blocks = plan_blocks(spans)
        self._bus = bus
        # Device id -> the monotonic time of its next attempt, and its last error.
        self._backoffs: dict[int, tuple[float, str]] = {}

    async def read_zones(self) -> Reading:
        values, errors = await self._read_values()
        states = {zone.number: state for zone in self.zones if (state := zone.decode_state(values))}
        if self._healthy and not self._healthy.is_active(values):
            errors.append(f"panel.healthy ({self._healthy}) is not active")
            states = {number: state for number, state in states.items() if state == "alarm"}
        return Reading(states, values, errors)

    async def _read_values(self) -> tuple[Values, list[str]]:
        """Read every block. A failed block does not stop the rest, which may hold a fire."""
        values: dict[Location, int] = {}
        errors: set[str] = set()
        for block in self._blocks:
            device_id, table, address = block.start
            retry_at, last_error = self._backoffs.get(device_id, (0.0, ""))
            if time.monotonic() < retry_at:
                errors.add(last_error)
                continue
            try:
                for offset, value in enumerate(await self._bus.read_block(block)):
                    values[block.get_location(offset)] = value
            except NoResponseError as error:
                message = f"device {device_id}: {error}"
                self._backoffs[device_id] = (time.monotonic() + DEVICE_BACKOFF_SEC, message)
                errors.add(message)
            except BusError as error:
                errors.add(f"device {device_id} {table} {address}, count {block.count}: {error}")
        return values, sorted(errors)
