import subprocess
import sys
from pathlib import Path

from bongsu.cli.support import print_table
from tests.support.database import build_database_url, create_temporary_database


async def test_a_missing_setting_is_named(run_command):
    result = await run_command("site", "list", BONGSU_SECRET_KEY="")

    assert result.stderr == "Error: BONGSU_SECRET_KEY: Field required\n"


async def test_an_unavailable_database_gets_one_line(run_command):
    result = await run_command("migrate", BONGSU_DATABASE_URL=build_database_url("bongsu_missing"))

    [line] = result.stderr.splitlines()
    assert "BONGSU_DATABASE_URL is unavailable" in line


async def test_an_empty_database_asks_for_migrate(run_command):
    with create_temporary_database() as url:
        result = await run_command("site", "list", BONGSU_DATABASE_URL=url)

    assert "Run `python -m bongsu migrate`" in result.stderr


async def test_migrate_prepares_an_empty_database(run_command):
    with create_temporary_database() as url:
        await run_command("migrate", BONGSU_DATABASE_URL=url)
        result = await run_command("site", "list", BONGSU_DATABASE_URL=url)

    assert result.stdout == "No sites.\n"


def test_help_does_not_load_the_servers_libraries():
    result = subprocess.run(
        [sys.executable, "-X", "importtime", "-m", "bongsu", "--help"],
        cwd=Path(__file__).parents[2],
        capture_output=True,
        text=True,
        check=True,
    )

    module_names = {line.rpartition("|")[2].strip() for line in result.stderr.splitlines()}
    assert module_names & {"typer", "fastapi", "pydantic", "sqlalchemy"} == {"typer"}


def test_a_table_aligns_hangul_by_its_display_width(capsys):
    records = [{"name": "한빛타워", "canReset": True}, {"name": "Hall", "canReset": None}]

    print_table(records, as_json=False, empty_message="")

    assert capsys.readouterr().out == "NAME      CAN RESET\n한빛타워  yes\nHall      -\n"


def test_a_table_prints_no_control_characters(capsys):
    print_table([{"name": "Kim\x1b[2J\nLee"}], as_json=False, empty_message="")

    assert capsys.readouterr().out == "NAME\nKim [2J Lee\n"
