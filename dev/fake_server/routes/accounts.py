import secrets
from uuid import UUID

from fastapi import APIRouter

from bongsu.auth.login_codes import InvalidCodeError
from bongsu.auth.schemas import CodeRequest, CodeVerification, ProfileUpdate, SignInView, UserView
from bongsu.auth.tokens import normalize_code
from bongsu.notifications.schemas import PushTokenRequest
from dev.fake_server.dependencies import BearerToken, CurrentUser, Store

router = APIRouter()


@router.post("/auth/request", status_code=204)
async def request_code(body: CodeRequest, store: Store) -> None:
    code = store.login_codes_by_email[body.email] = f"{secrets.randbelow(10**6):06}"
    store.mail_sink.add_message(
        recipient=body.email, subject="Bongsu sign-in code", text=f"Your code is {code}"
    )


@router.post("/auth/verify")
async def verify_code(body: CodeVerification, store: Store) -> SignInView:
    if store.login_codes_by_email.get(body.email) != normalize_code(body.code):
        raise InvalidCodeError
    del store.login_codes_by_email[body.email]
    token, user = store.open_session(body.email, body.language or "en")
    return SignInView(token=token, user=user)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user: CurrentUser, token: BearerToken, store: Store) -> None:
    del store.users_by_token[token]


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserView:
    return user


@router.patch("/me")
async def update_profile(body: ProfileUpdate, user: CurrentUser) -> UserView:
    user.display_name = body.display_name or user.display_name
    user.language = body.language or user.language
    return user


@router.put("/push-tokens", status_code=204)
async def register_push_token(body: PushTokenRequest, user: CurrentUser) -> None:
    """Notifications go to the socket only, so the token is validated and discarded."""


@router.post("/notifications/{notification_id}/acknowledge", status_code=204)
async def acknowledge_notification(notification_id: UUID, user: CurrentUser, store: Store) -> None:
    store.get_joined_site(user, lambda site: notification_id in site.alarms)
    store.reached_user_ids[notification_id].add(user.id)
