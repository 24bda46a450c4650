from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from bongsu.error_handlers import build_error_response
from bongsu.errors import PayloadTooLargeError
from bongsu.limits import MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Starlette's body size limit, with the API's JSON error instead of its plain-text 413."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size=MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == PayloadTooLargeError.status_code:
                is_replaced = True
                await build_error_response(PayloadTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


class NoStoreMiddleware:
    """Keeps site data out of the phone's HTTP cache, which sign-out cannot clear."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_default(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_default)
