from typing import Annotated

import typer

from bongsu.cli import (
    alarms,
    cameras,
    enrollment_codes,
    gateway_keys,
    links,
    manual,
    members,
    sites,
)
from bongsu.cli.support import report_errors, run_in_transaction

app = typer.Typer(
    description="Run the Bongsu server and manage its sites. Settings are BONGSU_* variables.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)
app.add_typer(sites.app, name="site", description="Import and list sites.")
app.add_typer(gateway_keys.app, name="gateway-key", description="Issue a gateway's key.")
app.add_typer(enrollment_codes.app, name="enrollment-code", description="Let people join a site.")
app.add_typer(members.app, name="member", description="List and remove a site's members.")
app.add_typer(alarms.app, name="alarm", description="List and close a site's open alarms.")
app.add_typer(links.app, name="links", description="Set the app's Other services links.")
app.add_typer(cameras.app, name="camera", description="Set a site's camera.")
app.add_typer(manual.app, name="manual", description="Publish the Guide's articles.")


@app.command("migrate")
def migrate_database() -> None:
    """Apply the migrations and update the bundled Guide."""
    from bongsu.cli.context import load_settings
    from bongsu.manual.publishing import update_bundled_articles
    from bongsu.migrate import upgrade_database

    with report_errors():
        upgrade_database(load_settings().database_url)
    run_in_transaction(lambda context: update_bundled_articles(context.session, now=context.now))
    print("The database is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Run the API and Socket.IO."""
    from bongsu.cli.context import load_settings
    from bongsu.server import run_server

    with report_errors():
        run_server(load_settings(), host=host, port=port, workers=workers)
