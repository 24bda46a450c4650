from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from bongsu.resets.models import ResetCommand, ResetState
from bongsu.schemas import ApiModel

TIMEOUT_REASON = "timeout"


class ResetRequest(ApiModel):
    alarm_event_id: UUID
    fire_extinguished: StrictBool = False


class ResetCommandView(ApiModel):
    id: UUID
    site_id: UUID
    receiver_id: UUID
    alarm_event_id: UUID
    requested_by: UUID | None
    requested_by_name: str
    requested_at: datetime
    state: ResetState
    failure_reason: str | None
    fire_extinguished: bool


class GatewayCommand(ApiModel):
    """`timeoutSec` is the time from the poll's arrival to the command's expiry."""

    id: UUID
    timeout_sec: float
    confirmed_zone_numbers: list[int]


def build_command_view(command: ResetCommand, now: datetime) -> ResetCommandView:
    """An overdue command reads as failed, whether or not a job has stored that yet."""
    view = ResetCommandView.model_validate(command)
    if command.is_overdue(now):
        view.state = ResetState.FAILED
        view.failure_reason = TIMEOUT_REASON
    return view
