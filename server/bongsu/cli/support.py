"""What every command shares.

Command modules import the rest of the server inside their functions, so that `--help` and usage
errors don't wait for SQLAlchemy and Pydantic to load.
"""

import json
import re
import sys
from collections.abc import Awaitable, Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from typing import TYPE_CHECKING, Annotated, NoReturn, TypeVar

import typer
from rich.cells import cell_len, set_cell_size

if TYPE_CHECKING:
    from bongsu.cli.context import CommandContext

Result = TypeVar("Result")
Record = Mapping[str, object]

JsonOption = Annotated[bool, typer.Option("--json", help="Print the result as JSON.")]
SlugArgument = Annotated[str, typer.Argument(metavar="SLUG", help="The site's slug.")]


class CommandError(Exception):
    """A failure that the operator can correct. Its message is printed without a traceback."""


def run_in_transaction(execute: Callable[["CommandContext"], Awaitable[Result]]) -> Result:
    import asyncio

    from bongsu.cli.context import open_command_context

    async def run_command() -> Result:
        async with open_command_context() as context:
            return await execute(context)

    with report_errors():
        return asyncio.run(run_command())


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an expected failure into a message on standard error and exit status 1."""
    from psycopg.errors import UndefinedColumn, UndefinedTable
    from sqlalchemy.exc import OperationalError, ProgrammingError

    from bongsu.errors import ApiError

    try:
        yield
    except (CommandError, OSError) as error:
        _exit_with_error(str(error))
    except ApiError as error:
        _exit_with_error(error.detail)
    except OperationalError as error:
        reason = str(error.orig).partition("\n")[0]
        _exit_with_error(f"The database at BONGSU_DATABASE_URL is unavailable: {reason}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        _exit_with_error("The database schema is out of date. Run `python -m bongsu migrate`.")


def print_warning(message: str) -> None:
    typer.secho(f"Warning: {message}", err=True, fg="yellow")


def print_record(record: Record, *, as_json: bool) -> None:
    """Print one result. Its camelCase keys become the labels."""
    if as_json:
        _print_json(record)
    else:
        _print_columns(
            [[_format_label(key), _format_value(value)] for key, value in record.items()]
        )


def print_table(
    records: Sequence[Record], *, as_json: bool, empty_message: str, table_keys: Sequence[str] = ()
) -> None:
    """Print a list. `table_keys` selects the table's columns; JSON always has every key."""
    if as_json:
        _print_json({"items": records})
    elif records:
        keys = table_keys or list(records[0])
        header = [_format_label(key).upper() for key in keys]
        rows = [[_format_value(record[key]) for key in keys] for record in records]
        _print_columns([header, *rows])
    else:
        print(empty_message)


def _exit_with_error(message: str) -> NoReturn:
    for line in message.splitlines():
        typer.secho(f"Error: {line}", err=True, fg="red")
    sys.exit(1)


def _print_json(value: object) -> None:
    def serialize_value(item: object) -> str:
        return item.isoformat() if isinstance(item, datetime) else str(item)

    print(json.dumps(value, default=serialize_value))


def _print_columns(rows: list[list[str]]) -> None:
    """Align by terminal cells, of which Hangul takes two. An id is never wrapped or truncated."""
    widths = [max(map(cell_len, column)) for column in zip(*rows, strict=True)]
    table = "\n".join("  ".join(map(set_cell_size, row, widths)).rstrip() for row in rows)
    # The terminal's encoding may lack a character of a name.
    typer.echo(table.encode(sys.stdout.encoding, "replace"))


def _format_label(key: str) -> str:
    return re.sub("(?=[A-Z])", " ", key).capitalize()


def _format_value(value: object) -> str:
    match value:
        case None | "" | []:
            return "-"
        case bool():
            return "yes" if value else "no"
        case datetime():
            return value.astimezone().strftime("%Y-%m-%d %H:%M %Z")
        case list():
            return ", ".join(map(_format_value, value))
        case _:
            # Users choose their own names, which must not send control codes to the terminal.
            return re.sub(r"[\x00-\x1f\x7f-\x9f]", " ", str(value))
