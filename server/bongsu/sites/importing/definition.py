"""Reads and checks a site file and the files that it names. Nothing here writes."""

import re
from dataclasses import dataclass, replace
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BaseModel, Field

from bongsu.files.input_files import InputFileError, load_toml_file
from bongsu.schemas import Text
from bongsu.sites.importing.cells import MAX_FLOOR_LENGTH, fold_text
from bongsu.sites.importing.zone_list import ZoneDefinition, read_zone_list

RequiredText = Annotated[Text, Field(min_length=1, max_length=200)]
# Not Text: a name that was copied from macOS is stored decomposed, and must stay so.
FileName = Annotated[str, Field(pattern=r"^[^\x00]+$")]


def check_time_zone(name: str) -> str:
    try:
        return ZoneInfo(name).key
    except (KeyError, OSError, ValueError):
        raise ValueError(f"expected an IANA name such as Asia/Seoul, found {name!r}") from None


class ReceiverEntry(BaseModel, extra="forbid"):
    model: RequiredText
    remote_reset_enabled: bool = False


class FloorPlanEntry(BaseModel, extra="forbid"):
    floor: Annotated[Text, Field(min_length=1, max_length=MAX_FLOOR_LENGTH)]
    image_file: FileName


class SiteFile(BaseModel, extra="forbid"):
    slug: Annotated[str, Field(pattern=r"^[a-z0-9][a-z0-9_-]*$", max_length=100)]
    name: RequiredText
    address: RequiredText
    time_zone: Annotated[RequiredText, AfterValidator(check_time_zone)]
    zones_file: FileName
    receiver: ReceiverEntry
    floor_plans: Annotated[list[FloorPlanEntry], Field(max_length=300)] = []


@dataclass(frozen=True)
class SiteDefinition:
    site_file: SiteFile
    zones: list[ZoneDefinition]
    plan_path_by_floor: dict[str, Path]


def load_site_definition(path: Path) -> SiteDefinition:
    site_file = load_toml_file(path, SiteFile)
    plan_floor_by_key: dict[str, str] = {}
    for plan in site_file.floor_plans:
        if get_floor_key(plan.floor) in plan_floor_by_key:
            raise InputFileError(path, f"floor_plans: floor {plan.floor!r} has two plans")
        plan_floor_by_key[get_floor_key(plan.floor)] = plan.floor

    # A zone finds its plan by equal floor names, so it takes the plan's spelling.
    zones = [
        replace(zone, floor=plan_floor_by_key.get(get_floor_key(zone.floor), zone.floor))
        for zone in read_zone_list(path.parent / site_file.zones_file)
    ]
    plan_paths = {plan.floor: path.parent / plan.image_file for plan in site_file.floor_plans}
    return SiteDefinition(site_file, zones, plan_paths)


def get_floor_key(floor: str) -> str:
    """Return "b1" for B1, b1F and 지하 1층, and "3" for 3, 3F and 지상 3층."""
    key = fold_text(floor).replace(" ", "").replace("지하", "b").replace("지상", "")
    return re.sub(r"(?<=\d)[f층]$", "", key)
