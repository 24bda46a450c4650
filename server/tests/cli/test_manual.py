import shutil

import pytest

from bongsu.manual.sources import BUNDLED_DIRECTORY


@pytest.fixture
async def directory(run_command, tmp_path):
    """A migrated deployment, and a copy of its guide without the article `gas-release`."""
    await run_command("migrate")
    ignore = shutil.ignore_patterns("*-gas-release.*")
    return shutil.copytree(BUNDLED_DIRECTORY, tmp_path / "articles", ignore=ignore)


@pytest.fixture
def list_slugs(run_json_command):
    async def run_list_command():
        return [item["slug"] for item in (await run_json_command("manual", "list"))["items"]]

    return run_list_command


async def test_migrate_publishes_the_bundled_guide(run_command, list_slugs):
    await run_command("migrate")

    assert "fire-response" in await list_slugs()


async def test_publish_withdraws_a_missing_article(directory, run_command, list_slugs):
    await run_command("manual", "publish", directory)

    assert "gas-release" not in await list_slugs()


async def test_dry_run_reports_changes_without_storing(directory, run_json_command, list_slugs):
    result = await run_json_command("manual", "publish", directory, "--dry-run")

    assert result["withdrawn"] == ["gas-release"]
    assert "gas-release" in await list_slugs()


async def test_publish_without_a_directory_restores_the_bundle(directory, run_json_command):
    await run_json_command("manual", "publish", directory)

    assert (await run_json_command("manual", "publish"))["updated"] == ["gas-release"]


async def test_invalid_file_publishes_nothing(directory, run_command, list_slugs):
    (directory / "info" / "draft.md").write_text("# Draft")

    result = await run_command("manual", "publish", directory)

    assert (result.exit_code, "draft.md" in result.stderr) == (1, True)
    assert "gas-release" in await list_slugs()
