"""Views that combine a site with its receiver and alarms, whose schemas import `schemas`."""

from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from bongsu.alarms.schemas import AlarmView
from bongsu.receivers.models import ReceiverState
from bongsu.receivers.schemas import ReceiverView, ZoneView
from bongsu.schemas import ApiModel
from bongsu.sites.schemas import MembershipView, SiteView


class SiteStatus(ApiModel):
    id: UUID
    name: str
    address_text: str
    time_zone: str
    receiver_id: UUID
    receiver_state: ReceiverState
    last_heartbeat: datetime | None
    open_fire_count: int
    last_event_at: datetime | None


class SiteListItem(SiteStatus):
    membership: MembershipView
    is_last_manager: bool
    is_last_alerted_member: bool
    open_alarms: list[AlarmView]


class ProviderSiteStatus(SiteStatus):
    slug: str
    has_gateway_key: bool
    member_count: int
    manager_count: int
    # Members with notifications on and a live session.
    alerted_count: int

    @computed_field
    def flags(self) -> list[str]:
        is_raised_by_flag = {
            "alerts_nobody": self.alerted_count == 0,
            "no_manager": self.manager_count == 0,
            "no_gateway_key": not self.has_gateway_key,
        }
        return [flag for flag, is_raised in is_raised_by_flag.items() if is_raised]


class DashboardView(ApiModel):
    site: SiteView
    membership: MembershipView
    receiver: ReceiverView
    zones: list[ZoneView]
    open_alarms: list[AlarmView]
