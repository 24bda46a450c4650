from pathlib import Path
from typing import Annotated

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    AnyUrl,
    BeforeValidator,
    Field,
    SecretStr,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def _normalize_base_url(value: str) -> str:
    return str(AnyHttpUrl(value)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]
CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_prefix="BONGSU_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable `BONGSU_<FIELD_NAME>`."""

    broker_url: str = Field(default="redis://localhost:6379/0", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl = "http://localhost:8000"
    smtp_url: SmtpUrl = Field(default=AnyUrl("smtp://localhost:25"), repr=False)
    mail_from: str = "Bongsu <bongsu@localhost>"
    storage_directory: Path = Path("storage")
    push_webhook_url: AnyHttpUrl | None = Field(default=None, repr=False)
    stream_url: BaseUrl | None = None
    # The RTSP address that gateways publish their camera streams to.
    stream_publish_url: str | None = Field(default=None, pattern=r"^rtsps?://")
    # Addresses or networks whose X-Forwarded-For header is believed.
    trusted_proxies: CommaSeparatedList = []
    # Origins of browser clients. A phone needs none.
    cors_origins: CommaSeparatedList = []
