"""The alarm rules: how reported zone states open and clear alarms. This module does no I/O."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from bongsu.alarms.models import NONFIRE_OUTCOMES, AlarmStatus, AlarmType
from bongsu.alarms.schemas import AlarmSite, AlarmView
from bongsu.receivers.models import ReceiverState, ZoneState
from bongsu.receivers.reports import ZoneStateEvent
from bongsu.receivers.schemas import ZoneView
from bongsu.schemas import ApiModel

REALARM_WINDOW = timedelta(minutes=10)
ALARM_TYPE_BY_ZONE_STATE = {ZoneState.ALARM: AlarmType.FIRE, ZoneState.FAULT: AlarmType.FAULT}


class PanelZone(ZoneView):
    last_reset_at: datetime | None = None
    is_removed: bool = False


class Panel(ApiModel):
    """The stored state of the reported zones, with a summary of the receiver's other zones."""

    receiver_id: UUID
    site: AlarmSite
    zones: list[PanelZone]
    open_alarms: list[AlarmView]
    has_other_fire: bool = False
    has_other_fault: bool = False
    has_pending_reset: bool = False


@dataclass(frozen=True)
class AlarmChange:
    """An alarm as it was just after the gateway event `event_id` opened or cleared it."""

    alarm: AlarmView
    event_id: UUID

    @property
    def is_opening(self) -> bool:
        return self.alarm.status == AlarmStatus.ACTIVE


@dataclass(frozen=True)
class PanelChanges:
    panel: Panel
    zones: list[PanelZone]
    alarms: list[AlarmChange]
    receiver_state: ReceiverState

    @property
    def opened_alarms(self) -> list[AlarmView]:
        return [change.alarm for change in self.alarms if change.is_opening]

    def list_alarms_to_notify(self, cleared_after: datetime) -> list[AlarmView]:
        """Omit the alarms of a gateway's backlog that ended before `cleared_after`."""
        expired_ids = {
            change.alarm.id
            for change in self.alarms
            if change.alarm.closed_at and change.alarm.closed_at < cleared_after
        }
        return [alarm for alarm in self.opened_alarms if alarm.id not in expired_ids]


def compute_changes(panel: Panel, events: Sequence[ZoneStateEvent], now: datetime) -> PanelChanges:
    """Return what `events`, applied in order, change. The arguments are not modified."""
    zones = {zone.number: zone for zone in panel.zones}
    open_alarms = {(alarm.zone_id, alarm.type): alarm for alarm in panel.open_alarms}
    changed_zones: dict[int, PanelZone] = {}
    alarm_changes: list[AlarmChange] = []

    for event in events:
        occurred_at = event.get_plausible_time(now)
        zone = zones.get(event.zone_number)
        previous_state = zone.state if zone else None
        if zone is None or previous_state != event.state:
            zone = zone or _build_unknown_zone(panel, event.zone_number)
            zone = zone.model_copy(update={"state": event.state})
            zones[zone.number] = changed_zones[zone.number] = zone

        for alarm_type in AlarmType:
            alarm = open_alarms.get((zone.id, alarm_type))
            if alarm and _is_cleared(alarm, previous_state, event.state):
                del open_alarms[zone.id, alarm_type]
                update = {"status": AlarmStatus.CLEARED, "closed_at": occurred_at, "zone": zone}
                alarm_changes.append(AlarmChange(alarm.model_copy(update=update), event.id))

        opened_type = ALARM_TYPE_BY_ZONE_STATE.get(event.state)
        if opened_type and (zone.id, opened_type) not in open_alarms:
            alarm = _build_alarm(panel, zone, opened_type, event.id, occurred_at)
            open_alarms[zone.id, opened_type] = alarm
            alarm_changes.append(AlarmChange(alarm, event.id))

    state = _compute_receiver_state(panel, zones.values(), list(open_alarms.values()))
    return PanelChanges(panel, list(changed_zones.values()), alarm_changes, state)


def _is_cleared(alarm: AlarmView, previous_state: ZoneState | None, state: ZoneState) -> bool:
    # Fire burns cables, so `fault` and `disabled` clear nothing.
    if state == ZoneState.NORMAL:
        return True
    # A non-fire confirmation applies to one activation of the zone, not to the next.
    is_new_activation = state == ZoneState.ALARM and previous_state != ZoneState.ALARM
    return is_new_activation and alarm.type == AlarmType.FIRE and alarm.outcome in NONFIRE_OUTCOMES


def _build_unknown_zone(panel: Panel, number: int) -> PanelZone:
    zone_id = uuid5(panel.receiver_id, str(number))
    return PanelZone(id=zone_id, receiver_id=panel.receiver_id, number=number)


def _build_alarm(
    panel: Panel, zone: PanelZone, alarm_type: AlarmType, event_id: UUID, occurred_at: datetime
) -> AlarmView:
    # A receiver's event is applied once, so the derived id is unique.
    alarm_id = uuid5(panel.receiver_id, event_id.hex)
    is_realarm = (
        alarm_type == AlarmType.FIRE
        and zone.last_reset_at is not None
        and occurred_at - zone.last_reset_at <= REALARM_WINDOW
    )
    return AlarmView(
        id=alarm_id,
        notification_id=alarm_id,
        site_id=panel.site.id,
        receiver_id=panel.receiver_id,
        zone_id=zone.id,
        zone=zone,
        type=alarm_type,
        status=AlarmStatus.ACTIVE,
        occurred_at=occurred_at,
        previous_reset_at=zone.last_reset_at if is_realarm else None,
    )


def _compute_receiver_state(
    panel: Panel, zones: Iterable[PanelZone], open_alarms: list[AlarmView]
) -> ReceiverState:
    if panel.has_other_fire or any(alarm.type == AlarmType.FIRE for alarm in open_alarms):
        return ReceiverState.FIRE
    has_disabled_zone = any(
        zone.state == ZoneState.DISABLED and not zone.is_removed for zone in zones
    )
    if panel.has_other_fault or open_alarms or has_disabled_zone:
        return ReceiverState.FAULT
    return ReceiverState.NORMAL
