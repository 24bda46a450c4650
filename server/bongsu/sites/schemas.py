from datetime import datetime
from typing import Literal
from uuid import UUID

from bongsu.auth.schemas import TypedCode
from bongsu.files.signing import UrlSigner
from bongsu.schemas import ApiModel
from bongsu.sites.models import FloorPlan, MemberChangeType, Role, Site

Reachability = Literal["reachable", "unconfirmed", "muted", "signed_out"]


class FloorPlanView(ApiModel):
    id: UUID
    floor: str
    image_url: str
    width: int
    height: int


class SiteView(ApiModel):
    id: UUID
    name: str
    address_text: str
    time_zone: str
    floor_plans: list[FloorPlanView]


class MembershipView(ApiModel):
    user_id: UUID
    site_id: UUID
    role: Role
    can_reset: bool
    notify_enabled: bool
    joined_at: datetime


class MemberView(MembershipView):
    display_name: str
    email: str
    reachability: Reachability
    last_seen_at: datetime | None
    last_received_at: datetime | None


class JoinRequest(ApiModel):
    code: TypedCode


class MemberUpdate(ApiModel):
    can_reset: bool | None = None
    notify_enabled: bool | None = None


class MemberChangeView(ApiModel):
    id: UUID
    type: MemberChangeType
    member_name: str
    actor_name: str | None
    occurred_at: datetime


class MembershipEvent(ApiModel):
    site_id: UUID
    user_id: UUID
    removed: bool


def build_floor_plan_view(plan: FloorPlan, signer: UrlSigner) -> FloorPlanView:
    return FloorPlanView(
        id=plan.id,
        floor=plan.floor,
        image_url=signer.build_file_url(plan.storage_key),
        width=plan.width,
        height=plan.height,
    )


def build_site_view(site: Site, signer: UrlSigner) -> SiteView:
    return SiteView(
        id=site.id,
        name=site.name,
        address_text=site.address_text,
        time_zone=site.time_zone,
        floor_plans=[build_floor_plan_view(plan, signer) for plan in site.floor_plans],
    )
