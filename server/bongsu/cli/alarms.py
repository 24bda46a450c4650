from typing import TYPE_CHECKING, Annotated
from uuid import UUID

import typer

from bongsu.cli.support import (
    JsonOption,
    Record,
    SlugArgument,
    print_record,
    print_table,
    run_in_transaction,
)

if TYPE_CHECKING:
    from bongsu.cli.context import CommandContext

app = typer.Typer(no_args_is_help=True)

MAX_REASON_LENGTH = 500


def parse_reason(text: str) -> str:
    from bongsu.schemas import normalize_text

    reason = normalize_text(text)
    if not 1 <= len(reason) <= MAX_REASON_LENGTH:
        raise typer.BadParameter(f"expected 1 to {MAX_REASON_LENGTH} characters")
    return reason


@app.command("list")
def list_alarms(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """List a site's open alarms, most urgent first."""
    from bongsu.alarms.queries import list_open_alarms

    async def execute_transaction(context: "CommandContext") -> list[Record]:
        site = await context.get_site(slug)
        alarms_by_site = await list_open_alarms(context.session, site_ids=[site.id])
        return [
            {
                "id": alarm.id,
                "type": alarm.type,
                "status": alarm.status,
                "zoneNumber": alarm.zone.number,
                "zoneName": alarm.zone.name,
                "occurredAt": alarm.occurred_at,
            }
            for alarm in alarms_by_site[site.id]
        ]

    print_table(
        run_in_transaction(execute_transaction), as_json=as_json, empty_message="No open alarms."
    )


@app.command("close")
def close_alarm(
    alarm_id: Annotated[UUID, typer.Argument(help="The alarm's id, from `list`.")],
    reason: Annotated[
        str,
        typer.Option(parser=parse_reason, metavar="TEXT", help="Shown in the alarm's timeline."),
    ],
    as_json: JsonOption = False,
) -> None:
    """Close an alarm that can't clear by itself because its zone is gone."""
    from bongsu.alarms import service

    run_in_transaction(
        lambda context: service.close_alarm(
            context.session, alarm_id=alarm_id, reason=reason, now=context.now
        )
    )
    print_record({"id": alarm_id, "closed": True}, as_json=as_json)
