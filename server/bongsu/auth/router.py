from fastapi import APIRouter, Request

from bongsu.auth import login_codes, service, sessions
from bongsu.auth.dependencies import CurrentUser
from bongsu.auth.schemas import CodeRequest, CodeVerification, ProfileUpdate, SignInView, UserView
from bongsu.dependencies import AppSettings, Context, DatabaseSession, Now
from bongsu.errors import RateLimitedError, describe_errors
from bongsu.mail import MailSendError

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/request", status_code=204, responses=describe_errors(RateLimitedError, MailSendError)
)
async def request_code(body: CodeRequest, request: Request, context: Context) -> None:
    """Mail a six-digit code, which is valid for 10 minutes and replaces any earlier one."""
    async with context.session_factory() as session:
        language = body.language or await service.get_account_language(session, email=body.email)
    client_ip = request.client.host if request.client else ""
    await login_codes.send_login_code(
        context, email=body.email, language=language, client_ip=client_ip
    )


@router.post(
    "/auth/verify", responses=describe_errors(login_codes.InvalidCodeError, RateLimitedError)
)
async def verify_code(
    body: CodeVerification, session: DatabaseSession, settings: AppSettings, now: Now
) -> SignInView:
    """Exchange a code for a session token. The first sign-in creates the account."""
    await login_codes.consume_login_code(
        session, email=body.email, code=body.code, settings=settings, now=now
    )
    user = await service.get_or_create_user(
        session, email=body.email, language=body.language, now=now
    )
    issued = await sessions.create_session(session, user_id=user.id, settings=settings, now=now)
    return SignInView(token=issued.token, user=UserView.model_validate(user))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke the calling session, its sockets and its push token."""
    await sessions.revoke_session(session, session_id=user.session_id)


@router.get("/me")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserView:
    return UserView.model_validate(await service.get_user(session, user_id=user.id))


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: DatabaseSession
) -> UserView:
    updated_user = await service.update_profile(session, user_id=user.id, update=body)
    return UserView.model_validate(updated_user)


@router.delete("/me", status_code=204)
async def delete_account(user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    """Delete the account, even a last manager's. Records keep the user's name."""
    await service.delete_account(session, user_id=user.id, now=now)
