import asyncio

from fastapi import APIRouter
from fastapi.responses import FileResponse

from bongsu.errors import ForbiddenError, NotFoundError, describe_errors
from bongsu.files.dependencies import Signer, Storage

router = APIRouter(tags=["files"])

FILE_HEADERS = {
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}


@router.get(
    "/files/{key:path}",
    response_class=FileResponse,
    responses=describe_errors(ForbiddenError, NotFoundError),
)
async def get_file(key: str, signer: Signer, storage: Storage, token: str = "") -> FileResponse:
    """Serve a floor plan, photo or snapshot. Other responses contain the signed URLs."""
    if not signer.is_token_valid(key, token):
        raise ForbiddenError("The URL's token is invalid or has expired")
    path = storage.get_path(key)
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError:
        raise NotFoundError from None
    return FileResponse(path, headers=FILE_HEADERS, stat_result=stat_result)
