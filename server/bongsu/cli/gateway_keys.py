from typing import TYPE_CHECKING

import typer

from bongsu.cli.support import JsonOption, SlugArgument, print_record, run_in_transaction

if TYPE_CHECKING:
    from bongsu.cli.context import CommandContext

app = typer.Typer(no_args_is_help=True)


@app.command("create")
def create_key(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """Replace the receiver's key. It is shown only this once, and the old one stops working."""
    from bongsu.receivers.service import replace_gateway_key

    async def execute_transaction(context: "CommandContext") -> str:
        site = await context.get_site(slug)
        return await replace_gateway_key(context.session, site_id=site.id)

    print_record({"key": run_in_transaction(execute_transaction)}, as_json=as_json)
