from uuid import UUID

from fastapi import APIRouter

from bongsu.alarms.models import AlarmType
from bongsu.auth.tokens import normalize_code
from bongsu.schemas import Page
from bongsu.sites.enrollment import ExpiredCodeError, UnknownCodeError
from bongsu.sites.members import AlreadyJoinedError
from bongsu.sites.schemas import JoinRequest, SiteView
from bongsu.sites.status_schemas import DashboardView, SiteListItem
from dev.fake_server.dependencies import CurrentUser, Store

router = APIRouter()


@router.get("/sites")
async def list_sites(user: CurrentUser, store: Store) -> Page[SiteListItem]:
    items = []
    for site in store.list_joined_sites(user):
        receiver = site.build_receiver_view(store.clock.now())
        open_alarms = site.list_open_alarms()
        memberships = site.memberships_by_user_id
        manager_ids = [item.user_id for item in memberships.values() if item.role == "manager"]
        item = SiteListItem(
            **dict(site.view),
            receiver_id=receiver.id,
            receiver_state=receiver.state,
            last_heartbeat=receiver.last_heartbeat,
            open_fire_count=sum(alarm.type == AlarmType.FIRE for alarm in open_alarms),
            last_event_at=max((alarm.occurred_at for alarm in site.alarms.values()), default=None),
            membership=memberships[user.id],
            is_last_manager=manager_ids == [user.id],
            is_last_alerted_member=len(memberships) == 1,
            open_alarms=open_alarms,
        )
        items.append(item)
    return Page(items=items)


@router.post("/sites/join")
async def join_site(body: JoinRequest, user: CurrentUser, store: Store) -> SiteView:
    code = normalize_code(body.code)
    if code not in store.enrollments_by_code:
        raise UnknownCodeError
    enrollment = store.enrollments_by_code[code]
    if enrollment is None:
        raise ExpiredCodeError
    site_id, rights = enrollment
    if user.id in store.sites[site_id].memberships_by_user_id:
        raise AlreadyJoinedError(site_id=site_id)
    store.add_member(site_id, user.id, rights)
    return store.sites[site_id].view


@router.get("/sites/{site_id}/dashboard")
async def get_dashboard(site_id: UUID, user: CurrentUser, store: Store) -> DashboardView:
    site = store.get_joined_site_by_id(user, site_id)
    return DashboardView(
        site=site.view,
        membership=site.memberships_by_user_id[user.id],
        receiver=site.build_receiver_view(store.clock.now()),
        zones=list(site.zones_by_number.values()),
        open_alarms=site.list_open_alarms(),
    )
