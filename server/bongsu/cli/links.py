from pathlib import Path
from typing import Annotated, Literal

import typer

from bongsu.cli.support import (
    JsonOption,
    print_record,
    print_table,
    report_errors,
    run_in_transaction,
)

app = typer.Typer(no_args_is_help=True)


@app.command("set")
def set_links(
    file: Annotated[Path, typer.Argument(help="A TOML file with one [[links]] table a link.")],
    as_json: JsonOption = False,
) -> None:
    """Replace all links with those in FILE."""
    from bongsu.files.input_files import load_toml_file
    from bongsu.provider import service
    from bongsu.provider.schemas import LinksFile

    with report_errors():
        links = load_toml_file(file, LinksFile).links
    run_in_transaction(lambda context: service.replace_links(context.session, links=links))
    print_record({"linkCount": len(links)}, as_json=as_json)


@app.command("list")
def list_links(
    language: Annotated[Literal["en", "ko"], typer.Option(help="The language to show.")] = "en",
    as_json: JsonOption = False,
) -> None:
    """List the links as the app shows them."""
    from bongsu.provider import service

    links = run_in_transaction(
        lambda context: service.list_links(context.session, language=language)
    )
    records = [link.model_dump(exclude={"id"}) for link in links]
    print_table(records, as_json=as_json, empty_message="No links.")
