"""Replaces one value at a time in a valid request, so that it gets past the other checks."""

from dataclasses import replace
from math import inf, nan

import pytest

from bongsu.limits import MAX_IMAGE_BODY_BYTES, MAX_JSON_BODY_BYTES
from tests.conformance.operations import OPERATIONS

EXTREME_TEXTS = [
    "",
    "\0",
    "a\r\nb",
    "🔥" * 3000,
    "-1",
    "nan",
    str(2**31),
    str(10**40),
    "0000-00",
    "9999-12",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2026-01-09T00:00:00+23:59",
]
EXTREME_JSON_VALUES = [
    *EXTREME_TEXTS,
    "\ud800",
    -1,
    2**31,
    10**40,
    inf,
    nan,
    None,
    [],
    {"\ud800": 1},
]
MALFORMED_BODIES = [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"1" * 5000]

OPERATIONS_WITH_BODY = [item for item in OPERATIONS if item.media_type]


def list_value_paths(value):
    """Return the keys that lead to `value` itself and to each value nested in it."""
    if isinstance(value, list):
        value = dict(enumerate(value))
    children = value.items() if isinstance(value, dict) else ()
    return [(), *((key, *path) for key, child in children for path in list_value_paths(child))]


def replace_value(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_value(value[path[0]], path[1:], replacement)
    return copy


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item.media_type == "application/json"], ids=str
)
async def test_no_json_value_causes_a_server_error(client, example_data, smtp, operation):
    for path in list_value_paths(example_data.build_request(operation).body):
        for value in EXTREME_JSON_VALUES:
            request = example_data.build_request(operation)
            body = replace_value(request.body, path, value)

            response = await replace(request, body=body).send(client)

            assert response.status_code < 500, ascii(body)
    smtp.receive_all()


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item.query_parameters], ids=str
)
async def test_no_query_value_causes_a_server_error(client, example_data, operation):
    request = example_data.build_request(operation)
    for parameter in operation.query_parameters:
        for text in EXTREME_TEXTS:
            query = {**request.query, parameter["name"]: text}

            response = await replace(request, query=query).send(client)

            assert response.status_code < 500, ascii(query)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_a_malformed_body_is_an_invalid_request(client, example_data, operation):
    request = example_data.build_request(operation)
    for body in MALFORMED_BODIES:
        response = await replace(request, body=body).send(client)

        assert response.json()["code"] == "invalid_request", body[:10]


@pytest.mark.parametrize("operation", OPERATIONS_WITH_BODY, ids=str)
async def test_an_oversized_body_is_too_large(client, example_data, operation):
    is_json = operation.media_type == "application/json"
    body = bytes((MAX_JSON_BODY_BYTES if is_json else MAX_IMAGE_BODY_BYTES) + 1)

    response = await replace(example_data.build_request(operation), body=body).send(client)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
