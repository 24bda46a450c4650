from datetime import datetime
from uuid import UUID, uuid4

from fastapi import APIRouter

from bongsu.alarms.models import AlarmOutcome, AlarmStatus, AlarmType
from bongsu.errors import NotFoundError
from bongsu.receivers.state import is_heartbeat_expired
from bongsu.resets import errors
from bongsu.resets.models import ResetCommand, ResetState
from bongsu.resets.schemas import ResetCommandView, ResetRequest, build_command_view
from dev.fake_server.dependencies import CurrentUser, Store
from dev.fake_server.site import SiteState

router = APIRouter()


def check_reset_rules(site: SiteState, user_id: UUID, body: ResetRequest, now: datetime) -> None:
    if not site.memberships_by_user_id[user_id].can_reset:
        raise errors.ResetForbiddenError
    if not site.seeded.building.remote_reset_enabled:
        raise errors.RemoteResetDisabledError
    if body.alarm_event_id not in site.alarms:
        raise NotFoundError
    if site.alarms[body.alarm_event_id].status != AlarmStatus.CONFIRMED:
        raise errors.AlarmNotConfirmedError
    if site.find_unfinished_command(now):
        raise errors.ResetPendingError
    if is_heartbeat_expired(site.last_heartbeat, now):
        raise errors.ReceiverOfflineError
    # Unconfirmed fires sort first, so that refusal takes precedence.
    for alarm in site.list_open_alarms():
        if (alarm.type, alarm.status) == (AlarmType.FIRE, AlarmStatus.ACTIVE):
            raise errors.UnconfirmedFireAlarmError(alarm_id=alarm.id)
        if alarm.outcome == AlarmOutcome.REAL_FIRE and not body.fire_extinguished:
            raise errors.FireNotExtinguishedError


@router.post("/receivers/{receiver_id}/reset")
async def request_reset(
    receiver_id: UUID, body: ResetRequest, user: CurrentUser, store: Store
) -> ResetCommandView:
    now = store.clock.now()
    site = store.get_joined_site(user, lambda site: site.seeded.receiver_id == receiver_id)
    check_reset_rules(site, user.id, body, now)
    alarms = [alarm for alarm in site.alarms.values() if alarm.status == AlarmStatus.CONFIRMED]
    command = ResetCommand(
        **dict(body),
        id=uuid4(),
        site_id=site.view.id,
        receiver_id=receiver_id,
        state=ResetState.PENDING,
        requested_at=now,
        requested_by=user.id,
        requested_by_name=user.display_name,
        confirmed_alarm_ids=[alarm.id for alarm in alarms],
        confirmed_zone_numbers=sorted(
            alarm.zone.number for alarm in alarms if alarm.type == AlarmType.FIRE
        ),
    )
    site.commands[command.id] = command
    view = build_command_view(command, now)
    await store.emit_to_site(site, "reset:state", view)
    return view


@router.get("/resets/{command_id}")
async def get_command(command_id: UUID, user: CurrentUser, store: Store) -> ResetCommandView:
    site = store.get_joined_site(user, lambda site: command_id in site.commands)
    return build_command_view(site.commands[command_id], store.clock.now())
