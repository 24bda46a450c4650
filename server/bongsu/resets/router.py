import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import Context, DatabaseSession, Now
from bongsu.errors import InvalidRequestError, NotFoundError, describe_errors
from bongsu.receivers.dependencies import GatewayKeyHash
from bongsu.resets import service
from bongsu.resets.errors import RESET_REFUSALS
from bongsu.resets.polling import wait_for_command
from bongsu.resets.schemas import GatewayCommand, ResetCommandView, ResetRequest, build_command_view
from bongsu.schemas import Page

router = APIRouter(tags=["resets"])


async def _wait_for_disconnection(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass


@router.get("/gateway/commands")
async def poll_commands(
    request: Request,
    context: Context,
    key_hash: GatewayKeyHash,
    wait_sec: Annotated[float, Query(alias="waitSec", ge=0, le=60)] = 0,
) -> Page[GatewayCommand]:
    """Wait up to `waitSec` for a pending command, and move it to `sent`."""
    disconnection = asyncio.create_task(_wait_for_disconnection(request))
    try:
        command = await wait_for_command(
            context,
            request.app.state.hub.signals,
            key_hash=key_hash,
            wait_sec=wait_sec,
            disconnection=disconnection,
        )
    finally:
        disconnection.cancel()
    return Page[GatewayCommand](items=[command] if command else [])


@router.post(
    "/receivers/{receiver_id}/reset",
    responses=describe_errors(NotFoundError, InvalidRequestError, *RESET_REFUSALS),
)
async def request_reset(
    receiver_id: UUID, body: ResetRequest, user: CurrentUser, session: DatabaseSession, now: Now
) -> ResetCommandView:
    command = await service.request_reset(
        session, receiver_id=receiver_id, request=body, user=user, now=now
    )
    return build_command_view(command, now)


@router.get("/resets/{command_id}", responses=describe_errors(NotFoundError))
async def get_command(
    command_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> ResetCommandView:
    command = await service.get_command(session, command_id=command_id, user_id=user.id)
    return build_command_view(command, now)
