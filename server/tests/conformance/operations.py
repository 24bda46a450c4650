"""Every operation of the OpenAPI document, and one valid request for each."""

import json
import re
from dataclasses import dataclass, field
from io import BytesIO
from uuid import uuid4

from PIL import Image

from bongsu.app import create_api

DOCUMENT = create_api().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {re.sub('{.*?}', '{id}', self.path)}"

    @property
    def definition(self):
        return DOCUMENT["paths"][self.path][self.method.lower()]

    @property
    def security_scheme(self):
        return next((name for item in self.definition.get("security", []) for name in item), None)

    @property
    def query_parameters(self):
        return [item for item in self.definition.get("parameters", []) if item["in"] == "query"]

    @property
    def media_type(self):
        return next(iter(self.definition.get("requestBody", {}).get("content", [])), None)


OPERATIONS = [
    Operation(method.upper(), path) for path, item in DOCUMENT["paths"].items() for method in item
]


@dataclass(frozen=True)
class ExampleRequest:
    operation: Operation
    path_parameters: dict
    query: dict
    body: object
    headers: dict = field(repr=False)

    async def send(self, client):
        media_type = self.operation.media_type
        options = {"params": self.query, "headers": self.headers}
        if media_type == "multipart/form-data":
            options["files"] = {"file": ("photo.jpg", self.body)}
        elif media_type:
            # json.dumps escapes a lone surrogate, which httpx's encoder would refuse.
            options["content"] = (
                self.body if isinstance(self.body, bytes) else json.dumps(self.body)
            )
            options["headers"] = {**self.headers, "Content-Type": media_type}
        url = self.operation.path.format_map(self.path_parameters)
        return await client.request(self.operation.method, url, **options)


@dataclass(frozen=True)
class ExampleData:
    """One site's resources. `ids` is keyed by the path segment that precedes the id."""

    ids: dict[str, str]
    headers_by_scheme: dict[str, dict]
    timestamp: str

    def build_request(self, operation):
        """Return a request that passes authentication, validation and the membership check."""
        path_parameters = {
            name: self.ids[segment]
            for segment, name in re.findall(r"([\w-]+)/{(\w+)}", operation.path)
        }
        query_values = {
            "siteId": self.ids["sites"],
            "capturedAt": self.timestamp,
            "month": "2026-01",
            "token": "unsigned",
            "waitSec": 0,
        }
        query_names = {parameter["name"] for parameter in operation.query_parameters}
        query = {name: value for name, value in query_values.items() if name in query_names}
        headers = self.headers_by_scheme.get(operation.security_scheme, {})
        return ExampleRequest(
            operation, path_parameters, query, self._build_body(operation), headers
        )

    def _build_body(self, operation):
        if operation.media_type is None:
            return None
        if operation.media_type != "application/json":
            output = BytesIO()
            Image.new("RGB", (16, 16)).save(output, "JPEG")
            return output.getvalue()
        return self._build_json_bodies()[str(operation)]

    def _build_json_bodies(self):
        sign_in = {"email": "kim@example.com", "language": "ko"}
        item = {"label": "Battery", "result": "fail", "section": "Power", "action": "Replaced"}
        inspection = {"date": "2026-01-09", "items": [item], "note": "Monthly"}
        events = [
            {"type": "zone_state", "zoneNumber": 1, "state": "fault"},
            {
                "type": "reset_result",
                "commandId": self.ids["resets"],
                "succeeded": False,
                "failureReason": "panel_unreachable",
            },
        ]
        run = {
            "id": str(uuid4()),
            "scenarioId": "kitchen-smoke",
            "startedAt": self.timestamp,
            "durationSec": 50,
            "totalSteps": 5,
            "correctSteps": 5,
            "score": 100,
        }
        return {
            "POST /auth/request": sign_in,
            "POST /auth/verify": {**sign_in, "code": "000000"},
            "PATCH /me": {"displayName": "Kim", "language": "ko"},
            "POST /sites/join": {"code": "ABCDE23456"},
            "PATCH /sites/{id}/members/{id}": {"canReset": True, "notifyEnabled": True},
            "POST /alarms/{id}/confirm": {"outcome": "nonfire_other", "note": "Steam"},
            "POST /alarms/{id}/correction": {"note": "Smoke"},
            "POST /receivers/{id}/reset": {
                "alarmEventId": self.ids["alarms"],
                "fireExtinguished": True,
            },
            "POST /gateway/reports": {
                "events": [
                    {"id": str(uuid4()), "occurredAt": self.timestamp, **event} for event in events
                ]
            },
            "PUT /push-tokens": {"token": "device-token", "platform": "android"},
            "POST /cameras/authorize": {
                "action": "read",
                "path": self.ids["cameras"],
                "protocol": "hls",
                "query": "token=unsigned",
            },
            "POST /inspections": {"id": str(uuid4()), "siteId": self.ids["sites"], **inspection},
            "PUT /inspections/{id}": inspection,
            "POST /training/runs": {"items": [run]},
        }
