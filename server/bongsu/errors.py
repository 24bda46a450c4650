"""The typed errors that services raise, and their OpenAPI description."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from pydantic import ConfigDict
from pydantic.alias_generators import to_camel

from bongsu.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    model_config = ConfigDict(extra="allow", json_schema_serialization_defaults_required=False)

    code: str
    detail: str
    fields: list[FieldError] | None = None
    retry_after_sec: int | None = None
    confirmed_by_name: str | None = None
    alarm_id: UUID | None = None


class ApiError(Exception):
    """A refusal. `values` are added to the response body under camelCase names."""

    status_code = 500
    code = "internal_error"
    detail = "The server failed to process the request"

    def __init__(self, detail: str | None = None, **values: object) -> None:
        self.detail = detail or self.detail
        self.values = values
        super().__init__(self.detail)

    def __reduce__(self) -> tuple[Any, ...]:
        """Unpickle without `__init__`, whose signature differs between subclasses."""
        return Exception.__new__, (type(self), *self.args), self.__dict__

    def build_body(self) -> dict[str, object]:
        values = {to_camel(name): value for name, value in self.values.items()}
        return {"code": self.code, "detail": self.detail, **values}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    detail = "The bearer token is missing, invalid or expired"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    detail = "The caller is not permitted to perform this operation"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    detail = "The resource does not exist"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    detail = "The request body exceeds the limit: 1 MB for JSON, 10 MB for an image"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    detail = "A request field is invalid"

    def __init__(self, field: str, message: str, *other_errors: FieldError) -> None:
        fields = [FieldError(field=field, message=message), *other_errors]
        super().__init__(f"{field}: {message}", fields=fields)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    detail = "The rate limit is exceeded; retry after retryAfterSec"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    detail = "The database is unavailable; retry the request"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that raises `error_types`."""
    lines_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error in error_types:
        lines_by_status[error.status_code].append(f"- `{error.code}`: {error.detail}")
    return {
        status_code: {"model": ErrorResponse, "description": "\n".join(lines)}
        for status_code, lines in lines_by_status.items()
    }
