import asyncio
import json

import pytest
from typer.testing import CliRunner

from bongsu.cli.main import app


@pytest.fixture
def run_command(context):
    """Run a command line against the test database. Keywords replace BONGSU_* variables."""
    settings = context.settings
    environment = {
        "BONGSU_DATABASE_URL": settings.database_url,
        "BONGSU_SECRET_KEY": settings.secret_key.get_secret_value(),
        "BONGSU_STORAGE_DIRECTORY": str(settings.storage_directory),
    }

    async def _run_command(*arguments, **variables):
        # A command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke,
            app,
            [str(argument) for argument in arguments],
            env=environment | variables,
            catch_exceptions=False,
        )

    return _run_command


@pytest.fixture
def run_json_command(run_command):
    async def _run_json_command(*arguments):
        result = await run_command(*arguments, "--json")
        assert result.exit_code == 0, result.stderr
        return json.loads(result.stdout)

    return _run_json_command
