"""The events of POST /gateway/reports, in their wire format."""

from datetime import UTC, datetime
from typing import Literal, TypedDict
from uuid import uuid4

from bongsu_gateway.signals import ZoneState

FailureReason = Literal[
    "alarm_still_active",
    "interrupted",
    "panel_unreachable",
    "reset_not_configured",
    "storage_failed",
    "timeout",
    "unconfirmed_fire_alarm",
]


class ZoneStateEvent(TypedDict):
    id: str
    type: Literal["zone_state"]
    zoneNumber: int
    state: ZoneState
    occurredAt: str


class ResetResultEvent(TypedDict):
    id: str
    type: Literal["reset_result"]
    commandId: str
    succeeded: bool
    failureReason: FailureReason | None
    occurredAt: str


Event = ZoneStateEvent | ResetResultEvent


def create_zone_event(zone_number: int, state: ZoneState) -> ZoneStateEvent:
    return {
        "id": str(uuid4()),
        "type": "zone_state",
        "zoneNumber": zone_number,
        "state": state,
        "occurredAt": datetime.now(UTC).isoformat(),
    }


def create_reset_result(command_id: str, failure_reason: FailureReason | None) -> ResetResultEvent:
    return {
        "id": str(uuid4()),
        "type": "reset_result",
        "commandId": command_id,
        "succeeded": failure_reason is None,
        "failureReason": failure_reason,
        "occurredAt": datetime.now(UTC).isoformat(),
    }
