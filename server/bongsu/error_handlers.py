"""Converts every exception to a `{code, detail}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import to_json
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from bongsu.errors import ApiError, DatabaseUnavailableError, FieldError, InvalidRequestError
from bongsu.schemas import UNSTORABLE_CHARACTERS

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20


def build_error_response(error: ApiError) -> Response:
    headers = {}
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if "retry_after_sec" in error.values:
        headers["Retry-After"] = str(error.values["retry_after_sec"])
    return Response(to_json(error.build_body()), error.status_code, headers, "application/json")


def _convert_validation_error(error: RequestValidationError) -> ApiError:
    fields = []
    for item in error.errors()[:MAX_FIELD_ERROR_COUNT]:
        source, *path = item["loc"]
        # The path of a JSON syntax error is a character offset, not a field.
        field = ".".join(map(str, path)) if path and item["type"] != "json_invalid" else source
        fields.append(FieldError(field=field, message=UNSTORABLE_CHARACTERS.sub("?", item["msg"])))
    return InvalidRequestError(fields[0].field, fields[0].message, *fields[1:])


def _convert_http_exception(error: HTTPException) -> ApiError:
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return InvalidRequestError("body", error.detail)
    converted = ApiError(error.detail)
    converted.status_code = error.status_code
    converted.code = HTTPStatus(error.status_code).name.lower()
    return converted


async def handle_error(request: Request, error: Exception) -> Response:
    match error:
        case ApiError():
            return build_error_response(error)
        case RequestValidationError():
            return build_error_response(_convert_validation_error(error))
        case HTTPException():
            response = build_error_response(_convert_http_exception(error))
            response.headers.update(error.headers or {})
            return response
        case OperationalError() | PoolTimeoutError():
            logger.error("Database unavailable: %s", error)
            return build_error_response(DatabaseUnavailableError())
        case _:
            # Starlette re-raises the exception after this response, and uvicorn logs it.
            return build_error_response(ApiError())


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
