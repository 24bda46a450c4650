"""The client of the server's /gateway routes."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from bongsu_gateway.config import ServerConfig
from bongsu_gateway.events import Event

REQUEST_TIMEOUT_SEC = 10.0
UPLOAD_TIMEOUT_SEC = 30.0
COMMAND_WAIT_SEC = 25


class ApiError(Exception):
    """A request failed. `status_code` is None unless the server answered with an error."""

    def __init__(self, message: str, status_code: int | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class ReportReceipt(ResponseModel):
    rejected_event_ids: list[str | None]


class Command(ResponseModel):
    id: str
    timeout_sec: float = Field(allow_inf_nan=False)
    confirmed_zone_numbers: set[int]


class CommandList(ResponseModel):
    items: list[Command]


class PublishTarget(ResponseModel):
    publish_url: str | None = Field(pattern=r"^rtsps?://\S+$")


ModelT = TypeVar("ModelT", bound=ResponseModel)


def parse_response(model: type[ModelT], response: httpx.Response) -> ModelT:
    """Validate the body, because a proxy's 200 page must not pass for an acknowledgement."""
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise ApiError(f"{response.url.path}: the body is not a {model.__name__}") from None


class ApiClient:
    def __init__(self, config: ServerConfig) -> None:
        self._client = httpx.AsyncClient(
            base_url=str(config.url),
            headers={"Authorization": f"Bearer {config.key}"},
            # httpx limits each read separately; _send_request limits the whole request.
            timeout=None,
        )

    async def aclose(self) -> None:
        await self._client.aclose()

    async def send_report(self, events: Sequence[Event]) -> ReportReceipt:
        response = await self._send_request(
            "POST", "/gateway/reports", REQUEST_TIMEOUT_SEC, json={"events": events}
        )
        return parse_response(ReportReceipt, response)

    async def poll_commands(self) -> list[Command]:
        response = await self._send_request(
            "GET",
            "/gateway/commands",
            COMMAND_WAIT_SEC + REQUEST_TIMEOUT_SEC,
            params={"waitSec": COMMAND_WAIT_SEC},
        )
        return parse_response(CommandList, response).items

    async def upload_snapshot(
        self, image: bytes, captured_at: datetime, event_ids: Sequence[str]
    ) -> None:
        await self._send_request(
            "PUT",
            "/gateway/snapshot",
            UPLOAD_TIMEOUT_SEC,
            params={"capturedAt": captured_at.isoformat(), "eventId": event_ids},
            headers={"Content-Type": "image/jpeg"},
            content=image,
        )

    async def fetch_publish_url(self) -> str | None:
        response = await self._send_request("GET", "/gateway/camera", REQUEST_TIMEOUT_SEC)
        return parse_response(PublishTarget, response).publish_url

    async def _send_request(
        self, method: str, path: str, timeout_sec: float, **options: Any
    ) -> httpx.Response:
        try:
            async with asyncio.timeout(timeout_sec):
                response = await self._client.request(method, path, **options)
        except (httpx.HTTPError, OSError) as error:
            raise ApiError(f"{path}: {error!r}") from error
        if not response.is_success:
            raise ApiError(
                f"{path}: HTTP {response.status_code} {response.text[:200]!r}", response.status_code
            )
        return response
