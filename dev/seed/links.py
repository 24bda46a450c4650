import tomllib
from pathlib import Path

from bongsu.provider.schemas import LinkDefinition, LinksFile


def load_provider_links() -> list[LinkDefinition]:
    text = Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
    return LinksFile.model_validate(tomllib.loads(text)).links
