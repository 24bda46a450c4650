"""Locations in the repository."""

from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[1]
SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
FONT_DIRECTORY = REPOSITORY_DIRECTORY / "assets" / "fonts"
