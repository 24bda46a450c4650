from pathlib import Path
from typing import Annotated

import typer

from bongsu.cli.support import (
    CommandError,
    JsonOption,
    print_record,
    print_table,
    run_in_transaction,
)

app = typer.Typer(no_args_is_help=True)

DirectoryArgument = Annotated[
    Path | None,
    typer.Argument(
        exists=True,
        file_okay=False,
        help="The whole guide. Default: the articles that come with this release.",
    ),
]


@app.command("publish")
def publish_manual(
    directory: DirectoryArgument = None,
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Only print the changes.")] = False,
    as_json: JsonOption = False,
) -> None:
    """Publish the changed articles, and withdraw those that DIRECTORY no longer has."""
    from bongsu.cli.context import CommandContext
    from bongsu.manual.publishing import PublishResult, publish_articles
    from bongsu.manual.sources import BUNDLED_DIRECTORY, InvalidSourceError, load_sources

    async def execute_transaction(context: CommandContext) -> PublishResult:
        try:
            sources = load_sources(directory or BUNDLED_DIRECTORY)
        except InvalidSourceError as error:
            raise CommandError(str(error)) from error
        result = await publish_articles(
            context.session, sources=sources, is_bundled=directory is None, now=context.now
        )
        if is_dry_run:
            await context.session.rollback()
        return result

    result = run_in_transaction(execute_transaction)
    record = {
        "version": result.version,
        "added": result.added_slugs,
        "updated": result.updated_slugs,
        "withdrawn": result.withdrawn_slugs,
        "dryRun": is_dry_run,
    }
    print_record(record, as_json=as_json)


@app.command("list")
def list_articles(as_json: JsonOption = False) -> None:
    """List the published articles."""
    from bongsu.manual.service import list_changes

    manual = run_in_transaction(
        lambda context: list_changes(context.session, since=0, language="en")
    )
    keys = {"slug", "category", "version", "title"}
    records = [article.model_dump(include=keys) for article in manual.items]
    print_table(records, as_json=as_json, empty_message="No articles are published.")
