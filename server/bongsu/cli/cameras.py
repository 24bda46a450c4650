from typing import TYPE_CHECKING
from uuid import UUID

import typer

from bongsu.cli.support import JsonOption, SlugArgument, print_record, run_in_transaction

if TYPE_CHECKING:
    from bongsu.cli.context import CommandContext

app = typer.Typer(no_args_is_help=True)


async def get_receiver_id(context: "CommandContext", slug: str) -> UUID:
    from bongsu.receivers.service import get_receiver_view

    site = await context.get_site(slug)
    receiver = await get_receiver_view(context.session, site_id=site.id, now=context.now)
    return receiver.id


@app.command("set")
def set_camera(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """Give the site a camera, so that its gateway may send pictures. Safe to repeat."""
    from bongsu.cameras import service

    async def execute_transaction(context: "CommandContext") -> UUID:
        receiver_id = await get_receiver_id(context, slug)
        return await service.set_camera(context.session, receiver_id=receiver_id)

    print_record({"cameraId": run_in_transaction(execute_transaction)}, as_json=as_json)


@app.command("remove")
def remove_camera(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """Remove the site's camera and its latest snapshot. Alarm timelines keep their pictures."""
    from bongsu.cameras import service

    async def execute_transaction(context: "CommandContext") -> None:
        receiver_id = await get_receiver_id(context, slug)
        snapshot_key = await service.remove_camera(context.session, receiver_id=receiver_id)
        await context.session.commit()
        if snapshot_key:
            await context.storage.delete_file(snapshot_key)

    run_in_transaction(execute_transaction)
    print_record({"cameraId": None}, as_json=as_json)
