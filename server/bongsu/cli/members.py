from typing import TYPE_CHECKING, Annotated

import typer

from bongsu.cli.support import (
    CommandError,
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

TABLE_KEYS = ("email", "displayName", "role", "canReset", "reachability", "lastSeenAt")


@app.command("list")
def list_members(slug: SlugArgument, as_json: JsonOption = False) -> None:
    """List a site's members and whether their phones can be reached."""
    from bongsu.sites import member_queries

    async def execute_transaction(context: "CommandContext") -> list[Record]:
        site = await context.get_site(slug)
        members = await member_queries.list_members(
            context.session, site_id=site.id, now=context.now
        )
        return [member.model_dump(by_alias=True) for member in members]

    records = run_in_transaction(execute_transaction)
    print_table(records, as_json=as_json, empty_message="No members.", table_keys=TABLE_KEYS)


@app.command("remove")
def remove_member(
    slug: SlugArgument,
    email: Annotated[str, typer.Argument(help="The member's e-mail address.")],
    as_json: JsonOption = False,
) -> None:
    """Remove a member, even the last manager. Their alerts stop at once."""
    from bongsu.sites import member_queries
    from bongsu.sites.members import delete_membership

    async def execute_transaction(context: "CommandContext") -> Record:
        session, now = context.session, context.now
        site = await context.get_site(slug)
        members = await member_queries.list_members(session, site_id=site.id, now=now)
        member_by_email = {member.email: member for member in members}
        member = member_by_email.pop(email.strip().lower(), None)
        if member is None:
            raise CommandError(f"{email!r} is not a member of {site.slug}.")
        await delete_membership(
            session, site.id, member.user_id, "removed", actor_name=None, now=now
        )
        if not any(other.role == "manager" for other in member_by_email.values()):
            print_warning(f"{site.slug} has no manager. Create a code with `--role manager`.")
        return {"userId": member.user_id, "email": member.email, "removed": True}

    print_record(run_in_transaction(execute_transaction), as_json=as_json)
