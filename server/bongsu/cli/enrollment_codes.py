from datetime import datetime, timedelta
from typing import TYPE_CHECKING, Annotated, Literal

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
    from bongsu.sites.models import EnrollmentCode

app = typer.Typer(no_args_is_help=True)


@app.command("create")
def create_code(
    slug: SlugArgument,
    role: Annotated[
        Literal["manager", "member"], typer.Option(help="The role of whoever uses the code.")
    ] = "member",
    can_reset: Annotated[
        bool, typer.Option("--can-reset", help="Grant the reset right. A manager always has it.")
    ] = False,
    uses: Annotated[int, typer.Option(min=1, max=1000, help="How many people can use it.")] = 1,
    days: Annotated[int, typer.Option(min=1, max=365, help="Days until it expires.")] = 7,
    as_json: JsonOption = False,
) -> None:
    """Create a code. It is shown only this once."""
    from bongsu.sites.enrollment import create_enrollment_code

    async def execute_transaction(context: "CommandContext") -> Record:
        site = await context.get_site(slug)
        issued = await create_enrollment_code(
            context.session,
            site_id=site.id,
            role=role,
            can_reset=can_reset,
            settings=context.settings,
            now=context.now,
            max_use_count=uses,
            lifetime=timedelta(days=days),
        )
        return {"code": issued.code, "expiresAt": issued.expires_at, "id": issued.id}

    print_record(run_in_transaction(execute_transaction), as_json=as_json)


@app.command("list")
def list_codes(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """List a site's codes, newest first."""
    from bongsu.sites.enrollment import list_enrollment_codes

    async def execute_transaction(context: "CommandContext") -> list[Record]:
        site = await context.get_site(slug)
        codes = await list_enrollment_codes(context.session, site_id=site.id)
        return [_describe_code(code, context.now) for code in codes]

    print_table(
        run_in_transaction(execute_transaction),
        as_json=as_json,
        empty_message="No enrollment codes.",
    )


@app.command("revoke")
def revoke_code(
    code_or_id: Annotated[str, typer.Argument(help="The code, or its id from `list`.")],
    as_json: JsonOption = False,
) -> None:
    """Revoke a code. People who have used it stay members."""
    from bongsu.sites.enrollment import revoke_enrollment_code

    async def execute_transaction(context: "CommandContext") -> Record:
        code = await revoke_enrollment_code(
            context.session, code_or_id=code_or_id, settings=context.settings, now=context.now
        )
        return _describe_code(code, context.now)

    print_record(run_in_transaction(execute_transaction), as_json=as_json)


def _describe_code(code: "EnrollmentCode", now: datetime) -> Record:
    from bongsu.sites.enrollment import get_code_status

    return {
        "id": code.id,
        "endsWith": code.code_suffix,
        "status": get_code_status(code, now),
        "role": code.role,
        "canReset": code.can_reset,
        "useCount": code.use_count,
        "maxUseCount": code.max_use_count,
        "expiresAt": code.expires_at,
    }
