"""The schema of a gateway report. An invalid event is rejected alone, not with its report."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    StrictBool,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from bongsu.receivers.models import ZoneState
from bongsu.schemas import MAX_INT32, ApiModel, Text

MAX_EVENT_COUNT = 1000
MAX_EVENT_AGE = timedelta(days=30)


def _discard_if_invalid(value: object, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


class BaseEvent(ApiModel):
    id: UUID
    occurred_at: Annotated[AwareDatetime | None, WrapValidator(_discard_if_invalid)] = None

    def get_plausible_time(self, now: datetime) -> datetime:
        """Return `occurred_at`, or `now` if it is missing, in the future or too old."""
        if self.occurred_at and now - MAX_EVENT_AGE <= self.occurred_at <= now:
            return self.occurred_at.astimezone(UTC)
        return now


class ZoneStateEvent(BaseEvent):
    type: Literal["zone_state"]
    zone_number: Annotated[int, Field(ge=0, le=MAX_INT32)]
    state: ZoneState


class ResetResultEvent(BaseEvent):
    type: Literal["reset_result"]
    command_id: UUID
    succeeded: StrictBool
    failure_reason: Annotated[
        Annotated[Text, Field(max_length=200)] | None, WrapValidator(_discard_if_invalid)
    ] = None


@dataclass(frozen=True)
class InvalidEvent:
    """`id` is the event's id as it was sent, or None if it is not printable text."""

    id: str | None
    reason: str


def _isolate_if_invalid(value: object, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError as error:
        event_id = value.get("id") if isinstance(value, dict) else None
        is_printable = isinstance(event_id, str) and event_id.isprintable()
        first_error = error.errors()[0]
        reason = f"{first_error['type']} at {first_error['loc']}"
        return InvalidEvent(event_id if is_printable else None, reason)


Event = ZoneStateEvent | ResetResultEvent


class Report(ApiModel):
    """An event that fails validation is listed in `rejectedEventIds`; the others are applied."""

    events: Annotated[
        list[Annotated[Event, Field(discriminator="type"), WrapValidator(_isolate_if_invalid)]],
        Field(max_length=MAX_EVENT_COUNT),
    ]

    @property
    def valid_events(self) -> list[Event]:
        return [event for event in self.events if not isinstance(event, InvalidEvent)]

    @property
    def invalid_events(self) -> list[InvalidEvent]:
        events: list[object] = [*self.events]
        return [event for event in events if isinstance(event, InvalidEvent)]


class ReportResult(ApiModel):
    rejected_event_ids: list[str]
