from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bongsu.auth.models import User
from bongsu.database import Base, UuidPrimaryKey
from bongsu.receivers.models import Zone


class AlarmType(StrEnum):
    FIRE = "fire"
    FAULT = "fault"


class AlarmStatus(StrEnum):
    ACTIVE = "active"
    CONFIRMED = "confirmed"
    RESET = "reset"
    CLEARED = "cleared"


class AlarmOutcome(StrEnum):
    REAL_FIRE = "real_fire"
    NONFIRE_FAULT = "nonfire_fault"
    NONFIRE_OTHER = "nonfire_other"


class TimelineEntryType(StrEnum):
    RAISED = "raised"
    RECEIVED = "received"
    CHECKING = "checking"
    CONFIRMED = "confirmed"
    CORRECTED = "corrected"
    ESCALATED = "escalated"
    RESET_REQUESTED = "reset_requested"
    RESET_SUCCEEDED = "reset_succeeded"
    RESET_FAILED = "reset_failed"
    CLEARED = "cleared"
    CLOSED = "closed"


ESCALATION_DELAY = timedelta(seconds=60)
OPEN_STATUSES = (AlarmStatus.ACTIVE, AlarmStatus.CONFIRMED)
NONFIRE_OUTCOMES = (AlarmOutcome.NONFIRE_FAULT, AlarmOutcome.NONFIRE_OTHER)


class Alarm(Base):
    """Names are stored as well as user ids, so that the record outlives the accounts."""

    __tablename__ = "alarms"

    id: Mapped[UuidPrimaryKey]
    zone_id: Mapped[UUID] = mapped_column(ForeignKey(Zone.id))
    # Copies of the zone's immutable ancestors, for the indexes.
    receiver_id: Mapped[UUID]
    site_id: Mapped[UUID]
    type: Mapped[AlarmType]
    status: Mapped[AlarmStatus] = mapped_column(default=AlarmStatus.ACTIVE)
    occurred_at: Mapped[datetime]
    gateway_event_id: Mapped[UUID | None]
    previous_reset_at: Mapped[datetime | None]
    confirmed_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    confirmed_by_name: Mapped[str | None]
    confirmed_at: Mapped[datetime | None]
    outcome: Mapped[AlarmOutcome | None]
    note: Mapped[str | None]
    corrected_by_name: Mapped[str | None]
    corrected_at: Mapped[datetime | None]
    correction_notification_id: Mapped[UUID | None]
    reset_by_name: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    # When the fire is e-mailed. Null once the mails are queued, or after a non-fire confirmation.
    escalation_due_at: Mapped[datetime | None]

    zone: Mapped[Zone] = relationship(lazy="joined", innerjoin=True)

    @property
    def notification_id(self) -> UUID:
        return self.correction_notification_id or self.id


# Literals instead of parameters, so that a prepared statement can use the partial indexes.
IS_OPEN = Alarm.status.op("IN", is_comparison=True)(literal_column("('active', 'confirmed')"))

Index(
    "uq_alarms_open",
    Alarm.site_id,
    Alarm.type,
    Alarm.zone_id,
    unique=True,
    postgresql_where=IS_OPEN,
)
# One index per combination of history filters, so that a page never scans for a rare value.
for _filters in ((), (Alarm.type,), (Alarm.status,), (Alarm.type, Alarm.status)):
    Index(None, Alarm.site_id, *_filters, Alarm.occurred_at, Alarm.id)
Index(None, Alarm.confirmed_by, postgresql_where=Alarm.confirmed_by.is_not(None))
Index(None, Alarm.escalation_due_at, postgresql_where=Alarm.escalation_due_at.is_not(None))


class TimelineEntry(Base):
    """Append-only. The `raised` entry is derived from the alarm and has no row."""

    __tablename__ = "timeline_entries"
    __table_args__ = (
        Index(
            "uq_timeline_entries_once_per_user",
            "alarm_id",
            "type",
            "actor_id",
            unique=True,
            postgresql_where=text("type IN ('received', 'checking')"),
        ),
        Index(
            "uq_timeline_entries_escalated",
            "alarm_id",
            unique=True,
            postgresql_where=text("type = 'escalated'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    alarm_id: Mapped[UUID] = mapped_column(ForeignKey(Alarm.id), index=True)
    type: Mapped[TimelineEntryType]
    occurred_at: Mapped[datetime]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    actor_name: Mapped[str | None]
    outcome: Mapped[AlarmOutcome | None]
    note: Mapped[str | None]
    reset_command_id: Mapped[UUID | None]
    failure_reason: Mapped[str | None]
    fire_extinguished: Mapped[bool | None]
    # Identifies the camera snapshot that was taken with the event.
    gateway_event_id: Mapped[UUID | None]


class EscalationMail(Base):
    """The outbox of the e-mail about one fire to one member."""

    __tablename__ = "escalation_mails"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    alarm_id: Mapped[UUID] = mapped_column(ForeignKey(Alarm.id), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    # Null once the mail is sent or no longer applies.
    next_attempt_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
