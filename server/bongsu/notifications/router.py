from uuid import UUID

from fastapi import APIRouter

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import DatabaseSession, Now
from bongsu.errors import NotFoundError, describe_errors
from bongsu.notifications import service
from bongsu.notifications.schemas import PushTokenRequest, SentNotification

router = APIRouter(tags=["notifications"])


@router.put("/push-tokens", status_code=204)
async def register_push_token(
    body: PushTokenRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.register_push_token(
        session, session_id=user.session_id, token=body.token, platform=body.platform
    )


@router.post("/notifications/test")
async def send_test_notification(
    user: CurrentUser, session: DatabaseSession, now: Now
) -> SentNotification:
    """Send a notification to the calling session, through the outbox."""
    notification_id = await service.send_test_notification(session, user=user, now=now)
    return SentNotification(notification_id=notification_id)


@router.post(
    "/notifications/{notification_id}/acknowledge",
    status_code=204,
    responses=describe_errors(NotFoundError),
)
async def acknowledge_notification(
    notification_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> None:
    await service.acknowledge_notification(
        session, notification_id=notification_id, user=user, now=now
    )
