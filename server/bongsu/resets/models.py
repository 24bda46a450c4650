from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Integer, Uuid, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from bongsu.alarms.models import Alarm
from bongsu.auth.models import User
from bongsu.database import Base, UuidPrimaryKey
from bongsu.receivers.models import Receiver

RESET_TIMEOUT = timedelta(seconds=30)


class ResetState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ResetCommand(Base):
    __tablename__ = "reset_commands"

    id: Mapped[UuidPrimaryKey]
    receiver_id: Mapped[UUID] = mapped_column(ForeignKey(Receiver.id))
    site_id: Mapped[UUID]
    alarm_event_id: Mapped[UUID] = mapped_column(ForeignKey(Alarm.id))
    requested_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    requested_by_name: Mapped[str]
    requested_at: Mapped[datetime]
    fire_extinguished: Mapped[bool] = mapped_column(default=False)
    state: Mapped[ResetState] = mapped_column(default=ResetState.PENDING)
    failure_reason: Mapped[str | None]
    # The alarms that were confirmed at the time of the request, their notifications, and the
    # zones of those fire alarms that were still open at hand-out. The command affects nothing else.
    confirmed_alarm_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    confirmed_notification_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    confirmed_zone_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)

    @property
    def expires_at(self) -> datetime:
        return self.requested_at + RESET_TIMEOUT

    @property
    def is_unfinished(self) -> bool:
        return self.state in (ResetState.PENDING, ResetState.SENT)

    def is_overdue(self, now: datetime) -> bool:
        return self.is_unfinished and now >= self.expires_at


IS_UNFINISHED = ResetCommand.state.op("IN", is_comparison=True)(
    literal_column("('pending', 'sent')")
)

Index(
    "uq_reset_commands_unfinished",
    ResetCommand.receiver_id,
    unique=True,
    postgresql_where=IS_UNFINISHED,
)
