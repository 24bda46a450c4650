"""The gateway API, as one receiver calls it."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import uuid4

import httpx

JsonObject = dict[str, Any]


def build_zone_event(zone_number: int, state: str, occurred_at: datetime) -> JsonObject:
    return {
        "id": str(uuid4()),
        "type": "zone_state",
        "zoneNumber": zone_number,
        "state": state,
        "occurredAt": occurred_at.isoformat(),
    }


def build_reset_event(
    command_id: str, failure_reason: str | None, occurred_at: datetime
) -> JsonObject:
    return {
        "id": str(uuid4()),
        "type": "reset_result",
        "commandId": command_id,
        "succeeded": failure_reason is None,
        "failureReason": failure_reason,
        "occurredAt": occurred_at.isoformat(),
    }


class GatewayClient:
    """Every method raises `httpx.HTTPError` unless the server answers with a 2xx status."""

    def __init__(self, http_client: httpx.AsyncClient, gateway_key: str) -> None:
        self._http_client = http_client
        self._headers = {"Authorization": f"Bearer {gateway_key}"}

    async def send_report(self, events: Sequence[JsonObject] = ()) -> None:
        response = await self._http_client.post(
            "/gateway/reports", json={"events": events}, headers=self._headers
        )
        response.raise_for_status()

    async def poll_commands(self, wait_sec: int) -> list[JsonObject]:
        response = await self._http_client.get(
            "/gateway/commands",
            params={"waitSec": wait_sec},
            headers=self._headers,
            timeout=wait_sec + 15,
        )
        return list(response.raise_for_status().json()["items"])

    async def upload_snapshot(
        self, jpeg: bytes, captured_at: datetime, event_ids: Sequence[str] = ()
    ) -> None:
        response = await self._http_client.put(
            "/gateway/snapshot",
            params={"capturedAt": captured_at.isoformat(), "eventId": list(event_ids)},
            content=jpeg,
            headers={**self._headers, "Content-Type": "image/jpeg"},
        )
        response.raise_for_status()
