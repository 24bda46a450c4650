"""The mapping from Modbus values to zone states. Performs no I/O."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Literal, NamedTuple

Table = Literal["coil", "discrete_input", "holding_register", "input_register"]
SignalName = Literal["alarm", "fault", "disabled"]
ZoneState = Literal["normal"] | SignalName

BIT_TABLES = ("coil", "discrete_input")
SIGNAL_PRIORITY: tuple[SignalName, ...] = ("alarm", "fault", "disabled")
MAX_BITS_PER_READ = 2000
MAX_REGISTERS_PER_READ = 125


class Location(NamedTuple):
    device_id: int
    table: Table
    address: int


# The result of one poll. A location whose read failed is absent.
Values = Mapping[Location, int]


@dataclass(frozen=True)
class Signal:
    """One bit on the bus. Two signals are equal when they read the same bit."""

    device_id: int
    table: Table
    address: int
    bit: int
    active_low: bool = field(compare=False)

    def __str__(self) -> str:
        suffix = "" if self.table in BIT_TABLES else f" bit {self.bit}"
        return f"device {self.device_id} {self.table} {self.address}{suffix}"

    def is_active(self, values: Values) -> bool | None:
        """Return None when `values` lacks this signal's location."""
        value = values.get(Location(self.device_id, self.table, self.address))
        if value is None:
            return None
        return bool(value >> self.bit & 1) != self.active_low


@dataclass(frozen=True)
class Zone:
    number: int
    signals: Mapping[SignalName, Signal]

    def decode_state(self, values: Values) -> ZoneState | None:
        """Return the most urgent active state, or None when an unread signal could outrank it."""
        for name in SIGNAL_PRIORITY:
            if name in self.signals:
                is_active = self.signals[name].is_active(values)
                if is_active is None:
                    return None
                if is_active:
                    return name
        return "normal"


@dataclass
class Block:
    """Consecutive addresses that one Modbus request reads."""

    start: Location
    count: int

    def get_location(self, offset: int) -> Location:
        return Location(self.start.device_id, self.start.table, self.start.address + offset)


def plan_blocks(spans: Iterable[tuple[Signal, Signal]]) -> list[Block]:
    """Cover each (first, last) pair of `spans` with as few requests as possible.

    Gaps between spans are not read, because a device rejects a request for an undefined address.
    """
    locations = {
        Location(first.device_id, first.table, address)
        for first, last in spans
        for address in range(first.address, last.address + 1)
    }
    blocks: list[Block] = []
    for location in sorted(locations):
        limit = MAX_BITS_PER_READ if location.table in BIT_TABLES else MAX_REGISTERS_PER_READ
        block = blocks[-1] if blocks else None
        if block and block.count < limit and block.get_location(block.count) == location:
            block.count += 1
        else:
            blocks.append(Block(start=location, count=1))
    return blocks
