from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from bongsu.cli.support import (
    JsonOption,
    Record,
    SlugArgument,
    print_record,
    print_table,
    print_warning,
    run_in_transaction,
)

if TYPE_CHECKING:
    from bongsu.cli.context import CommandContext

app = typer.Typer(no_args_is_help=True)

TABLE_KEYS = (
    "slug",
    "name",
    "receiverState",
    "lastHeartbeat",
    "openFireCount",
    "memberCount",
    "alertedCount",
    "flags",
)


@app.command("import")
def import_site(
    file: Annotated[Path, typer.Argument(help="The site's TOML file.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check the files and report, but change nothing.")
    ] = False,
    as_json: JsonOption = False,
) -> None:
    """Create or update the site with FILE's slug, all or nothing."""
    from bongsu.sites.importing import service
    from bongsu.sites.importing.definition import load_site_definition

    result = run_in_transaction(
        lambda context: service.import_site(
            context.session,
            definition=load_site_definition(file),
            storage=context.storage,
            now=context.now,
            dry_run=dry_run,
        )
    )
    for warning in result.warnings:
        print_warning(warning)
    is_stored = not (dry_run and result.is_new_site)
    record = {
        "siteId": result.site_id if is_stored else None,
        "receiverId": result.receiver_id if is_stored else None,
        "zoneCount": result.zone_count,
        "addedZoneCount": result.zone_changes.added_count,
        "changedZoneCount": result.zone_changes.changed_count,
        "removedZoneCount": result.zone_changes.removed_count,
        "newSite": result.is_new_site,
        "dryRun": dry_run,
    }
    print_record(record, as_json=as_json)


@app.command("list")
def list_sites(as_json: JsonOption = False) -> None:
    """List every site with its link state, and flag any that would alert nobody."""
    from bongsu.sites.queries import list_site_statuses

    sites = run_in_transaction(lambda context: list_site_statuses(context.session, now=context.now))
    records = [site.model_dump(by_alias=True) for site in sites]
    print_table(records, as_json=as_json, empty_message="No sites.", table_keys=TABLE_KEYS)


@app.command("zones")
def list_zones(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """List a site's zones with their live states."""
    from bongsu.receivers import service

    async def execute_transaction(context: "CommandContext") -> list[Record]:
        site = await context.get_site(slug)
        receiver = await service.get_receiver_view(
            context.session, site_id=site.id, now=context.now
        )
        zones = await service.list_zones(context.session, receiver_id=receiver.id)
        return [zone.model_dump(by_alias=True, exclude={"id", "receiver_id"}) for zone in zones]

    print_table(run_in_transaction(execute_transaction), as_json=as_json, empty_message="No zones.")
