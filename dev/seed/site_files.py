"""Writes a building as the files that `site import` reads."""

import csv
import json
from pathlib import Path

from dev.seed.building import Building, Floor, Zone
from dev.seed.floor_plan import draw_floor_plan, get_plan_file_name
from dev.seed.layout import list_zones


def write_site_files(building: Building, output_directory: Path) -> Path:
    """Write the site file, its zone list and its floor plans, and return the site file's path."""
    output_directory.mkdir(parents=True, exist_ok=True)
    zones_path = output_directory / f"{building.slug}.csv"
    with zones_path.open("w", encoding="utf-8", newline="") as zones_file:
        writer = csv.DictWriter(zones_file, list(Zone.model_fields))
        writer.writeheader()
        writer.writerows(zone.model_dump() for zone in list_zones(building))

    sections = [
        format_toml_pairs(
            slug=building.slug,
            name=building.name,
            address=building.address,
            time_zone=building.time_zone,
            zones_file=zones_path.name,
        ),
        "[receiver]",
        format_toml_pairs(
            model=building.receiver_model, remote_reset_enabled=building.remote_reset_enabled
        ),
    ]
    for floor in building.floors:
        image_path = write_floor_plan(floor, output_directory)
        sections.append("[[floor_plans]]")
        sections.append(format_toml_pairs(floor=floor.name, image_file=image_path.name))
    site_path = output_directory / f"{building.slug}.toml"
    site_path.write_text("\n".join(sections), encoding="utf-8")
    return site_path


def write_floor_plan(floor: Floor, output_directory: Path) -> Path:
    """Draw `floor` unless `output_directory` already has the plan of an identical floor."""
    image_path = output_directory / get_plan_file_name(floor)
    if not image_path.exists():
        image_path.write_bytes(draw_floor_plan(floor))
    return image_path


def format_toml_pairs(**values: str | bool) -> str:
    # JSON strings and booleans are valid TOML.
    return "".join(
        f"{key} = {json.dumps(value, ensure_ascii=False)}\n" for key, value in values.items()
    )
