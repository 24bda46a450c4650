"""Applies a site definition. Alarms, members, zone states and the gateway key are kept."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.alarms.models import IS_OPEN, Alarm
from bongsu.errors import ApiError
from bongsu.files.images import EncodedImage, convert_floor_plan
from bongsu.files.input_files import InputFileError, read_input_file
from bongsu.files.storage import FileStorage
from bongsu.receivers.models import Receiver, Zone
from bongsu.receivers.service import emit_receiver_state
from bongsu.sites.importing.definition import SiteDefinition, SiteFile
from bongsu.sites.importing.zone_list import ZoneDefinition
from bongsu.sites.models import FloorPlan, Site


@dataclass(frozen=True)
class ZoneChanges:
    added_count: int
    changed_count: int
    removed_count: int


@dataclass(frozen=True)
class SiteImportResult:
    site_id: UUID
    receiver_id: UUID
    is_new_site: bool
    zone_count: int
    zone_changes: ZoneChanges
    warnings: list[str]


async def import_site(
    session: AsyncSession,
    *,
    definition: SiteDefinition,
    storage: FileStorage,
    now: datetime,
    dry_run: bool = False,
) -> SiteImportResult:
    """Create or update the site. A dry run stores no file and rolls the transaction back."""
    # Images are slow, so they come before the receiver's lock, which delays gateway reports.
    image_by_floor = {
        floor: await _load_plan_image(path) for floor, path in definition.plan_path_by_floor.items()
    }
    if not dry_run:
        for image in image_by_floor.values():
            await storage.write_file(_get_storage_key(image), image.content)

    site_file = definition.site_file
    is_new_site = await session.scalar(select(Site.id).filter_by(slug=site_file.slug)) is None
    site_id = await _upsert_site(session, site_file, now)
    receiver_id = await _upsert_receiver(session, site_id, site_file)
    zone_changes = await _replace_zones(session, receiver_id, definition.zones)
    await _replace_floor_plans(session, site_id, image_by_floor)
    warnings = await _list_warnings(session, site_id, definition)
    # Open dashboards refetch on this event.
    await emit_receiver_state(session, site_id=site_id, now=now)
    if dry_run:
        await session.rollback()
    return SiteImportResult(
        site_id, receiver_id, is_new_site, len(definition.zones), zone_changes, warnings
    )


async def _load_plan_image(path: Path) -> EncodedImage:
    content = read_input_file(path)
    try:
        return await convert_floor_plan(content, field="image_file")
    except ApiError as error:
        raise InputFileError(path, error.detail) from error


def _get_storage_key(image: EncodedImage) -> str:
    return f"floor-plans/{hashlib.sha256(image.content).hexdigest()}.{image.extension}"


async def _upsert_site(session: AsyncSession, site_file: SiteFile, now: datetime) -> UUID:
    values = {
        "name": site_file.name,
        "address_text": site_file.address,
        "time_zone": site_file.time_zone,
    }
    statement = (
        insert(Site)
        .values(slug=site_file.slug, created_at=now, **values)
        .on_conflict_do_update(index_elements=[Site.slug], set_=values)
    )
    return (await session.scalars(statement.returning(Site.id))).one()


async def _upsert_receiver(session: AsyncSession, site_id: UUID, site_file: SiteFile) -> UUID:
    """The upsert locks the row, so that no report creates a zone during the import."""
    values = site_file.receiver.model_dump()
    statement = (
        insert(Receiver)
        .values(site_id=site_id, **values)
        .on_conflict_do_update(index_elements=[Receiver.site_id], set_=values)
    )
    return (await session.scalars(statement.returning(Receiver.id))).one()


async def _replace_zones(
    session: AsyncSession, receiver_id: UUID, zones: list[ZoneDefinition]
) -> ZoneChanges:
    """Match zones by number. One that is no longer listed keeps its row, for its alarms."""
    unmatched_zones = {zone.number: zone for zone in zones}
    changed_rows, removed_rows = [], []
    for stored in await session.execute(select(Zone.__table__).filter_by(receiver_id=receiver_id)):
        zone = unmatched_zones.pop(stored.number, None)
        stored_zone = ZoneDefinition(stored.number, stored.name, stored.floor, stored.x, stored.y)
        if zone is None:
            if not stored.is_removed:
                removed_rows.append({"id": stored.id, "is_removed": True})
        elif stored.is_removed or zone != stored_zone:
            changed_rows.append({"id": stored.id, "is_removed": False, **vars(zone)})
    added_rows = [{"receiver_id": receiver_id, **vars(zone)} for zone in unmatched_zones.values()]

    await session.execute(update(Zone), changed_rows + removed_rows)
    if added_rows:
        await session.execute(insert(Zone).execution_options(render_nulls=True), added_rows)
    return ZoneChanges(len(added_rows), len(changed_rows), len(removed_rows))


async def _replace_floor_plans(
    session: AsyncSession, site_id: UUID, image_by_floor: dict[str, EncodedImage]
) -> None:
    """Keep the id of a plan whose image is unchanged, so that phones keep their cached copy."""
    unmatched_images = dict(image_by_floor)
    for plan in await session.scalars(select(FloorPlan).filter_by(site_id=site_id)):
        image = image_by_floor.get(plan.floor)
        if image is not None and _get_storage_key(image) == plan.storage_key:
            del unmatched_images[plan.floor]
        else:
            await session.execute(delete(FloorPlan).filter_by(id=plan.id))
    session.add_all(
        FloorPlan(
            site_id=site_id,
            floor=floor,
            storage_key=_get_storage_key(image),
            width=image.width,
            height=image.height,
        )
        for floor, image in unmatched_images.items()
    )


async def _list_warnings(
    session: AsyncSession, site_id: UUID, definition: SiteDefinition
) -> list[str]:
    orphaned_alarms = await session.execute(
        select(Alarm.id, Zone.number)
        .join(Alarm.zone)
        .where(Alarm.site_id == site_id, IS_OPEN, Zone.is_removed)
        .order_by(Zone.number)
    )
    warnings = [
        f"Zone {number} is not in the list but has the open alarm {alarm_id}. See `alarm close`."
        for alarm_id, number in orphaned_alarms
    ]
    pinned_floors = {zone.floor for zone in definition.zones if zone.x is not None}
    if floors := sorted(pinned_floors - definition.plan_path_by_floor.keys()):
        warnings.append(f"No pins can be shown on floors without a plan: {', '.join(floors)}.")
    return warnings
