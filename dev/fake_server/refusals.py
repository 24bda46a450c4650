"""Refuses any call on demand: `PUT /fake/refusals` sets the rules, and `[]` removes them."""

from fnmatch import fnmatchcase

from fastapi import APIRouter, Request
from pydantic import Field

from bongsu.errors import ApiError
from bongsu.schemas import ApiModel


class Refusal(ApiModel, extra="allow"):
    """`request` is a glob such as `POST /alarms/*/confirm`. Extra fields go into the error body."""

    request: str
    status: int = Field(default=503, ge=400, le=599)
    code: str = "refused"
    detail: str = "The fake server is set to refuse this request"


router = APIRouter(include_in_schema=False)


@router.put("/fake/refusals", status_code=204)
async def replace_refusals(refusals: list[Refusal], request: Request) -> None:
    request.app.state.refusals = refusals


async def raise_matching_refusal(request: Request) -> None:
    for refusal in request.app.state.refusals:
        if fnmatchcase(f"{request.method} {request.url.path}", refusal.request):
            error = ApiError(refusal.detail, **refusal.model_extra)
            error.status_code, error.code = refusal.status, refusal.code
            raise error
