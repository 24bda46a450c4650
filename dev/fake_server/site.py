"""The state of one site."""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from bongsu.alarms.models import OPEN_STATUSES, AlarmOutcome, AlarmStatus, AlarmType
from bongsu.alarms.schemas import AlarmSite, AlarmView
from bongsu.receivers.models import ReceiverState
from bongsu.receivers.schemas import ReceiverView
from bongsu.receivers.state import is_heartbeat_expired
from bongsu.receivers.transitions import Panel, PanelZone, compute_changes
from bongsu.resets.models import ResetCommand
from bongsu.sites.schemas import MembershipView, SiteView
from dev.seed.seeder import SeededSite


def get_urgency(alarm: AlarmView) -> tuple[bool, bool, bool, datetime]:
    is_fire = alarm.type == AlarmType.FIRE
    return (
        is_fire and alarm.status == AlarmStatus.ACTIVE,
        is_fire and alarm.outcome == AlarmOutcome.REAL_FIRE,
        is_fire,
        alarm.occurred_at,
    )


@dataclass
class SiteState:
    seeded: SeededSite
    view: SiteView
    zones_by_number: dict[int, PanelZone]
    memberships_by_user_id: dict[UUID, MembershipView] = field(default_factory=dict)
    alarms: dict[UUID, AlarmView] = field(default_factory=dict)
    commands: dict[UUID, ResetCommand] = field(default_factory=dict)
    applied_event_ids: set[UUID] = field(default_factory=set)
    last_heartbeat: datetime | None = None
    snapshot_url: str | None = None
    snapshot_at: datetime | None = None

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.view.time_zone)).date()

    def list_open_alarms(self) -> list[AlarmView]:
        open_alarms = [alarm for alarm in self.alarms.values() if alarm.status in OPEN_STATUSES]
        return sorted(open_alarms, key=get_urgency, reverse=True)

    def find_unfinished_command(self, now: datetime) -> ResetCommand | None:
        for command in self.commands.values():
            if command.is_unfinished and not command.is_overdue(now):
                return command
        return None

    def build_panel(self) -> Panel:
        return Panel(
            receiver_id=self.seeded.receiver_id,
            site=AlarmSite.model_validate(self.view),
            zones=list(self.zones_by_number.values()),
            open_alarms=self.list_open_alarms(),
        )

    def build_receiver_view(self, now: datetime) -> ReceiverView:
        state = compute_changes(self.build_panel(), [], now).receiver_state
        return ReceiverView(
            id=self.seeded.receiver_id,
            site_id=self.view.id,
            model=self.seeded.building.receiver_model,
            state=ReceiverState.OFFLINE
            if is_heartbeat_expired(self.last_heartbeat, now)
            else state,
            last_heartbeat=self.last_heartbeat,
            camera_id=self.seeded.camera_id,
            remote_reset_enabled=self.seeded.building.remote_reset_enabled,
        )
