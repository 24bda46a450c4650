"""Prints what a developer needs once the stack is ready."""

from collections.abc import Iterable

from rich.console import Console
from rich.table import Table

from dev.seed.members import MEMBERS
from dev.stack.addresses import Addresses

SERVICE_DESCRIPTIONS = {
    "preview": ("App in the browser", "the first load takes a minute"),
    "mail": ("Mail", "sign-in codes arrive here"),
    "gateway": ("Fake gateway", "raise a fire or a fault here"),
    "api": ("API", ""),
    "metro": ("Metro", "for a phone"),
}


def print_section(heading: str, rows: Iterable[tuple[str, ...]]) -> None:
    table = Table(box=None, show_header=False, padding=(0, 0, 0, 2))
    for row in rows:
        table.add_row(*row)
    Console(highlight=False).print(f"\n[bold]{heading}", table)


def print_summary(addresses: Addresses, enrollment_codes: Iterable[tuple[str, str, str]]) -> None:
    """Each of `enrollment_codes` is a site's name, its manager code and its member code."""
    print_section(
        "Bongsu is running. Ctrl-C stops it.",
        [
            (name, addresses.get_url(service), hint)
            for service, (name, hint) in SERVICE_DESCRIPTIONS.items()
        ],
    )
    print_section(
        "Test logins (any other address signs in as a new user, with no site)",
        [
            (
                member.email,
                member.rights.role,
                "can reset" if member.rights.can_reset else "cannot reset",
            )
            for member in MEMBERS
        ],
    )
    print_section(
        "Enrollment codes",
        [
            (site_name, f"{manager_code} (manager)", f"{member_code} (member)")
            for site_name, manager_code, member_code in enrollment_codes
        ],
    )
    print(flush=True)
