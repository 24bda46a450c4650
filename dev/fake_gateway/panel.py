"""The zone states of a simulated receiver."""

from dataclasses import dataclass, field
from datetime import datetime

from dev.fake_gateway.client import JsonObject, build_zone_event
from dev.seed.building import Zone


@dataclass
class Panel:
    zones: list[Zone]
    states: dict[int, str] = field(init=False)

    def __post_init__(self) -> None:
        self.states = {zone.number: "normal" for zone in self.zones}

    def list_zones_in_state(self, state: str) -> list[Zone]:
        return [zone for zone in self.zones if self.states[zone.number] == state]

    def set_zone_state(self, zone_number: int, state: str, now: datetime) -> JsonObject:
        """Change the zone, and return the event that reports it."""
        self.states[zone_number] = state
        return build_zone_event(zone_number, state, now)

    def clear_fires(self) -> None:
        for zone in self.list_zones_in_state("alarm"):
            self.states[zone.number] = "normal"

    def build_zone_events(self, now: datetime) -> list[JsonObject]:
        return [build_zone_event(number, state, now) for number, state in self.states.items()]
