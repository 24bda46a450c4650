from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from bongsu.auth.sessions import AuthenticatedUser, authenticate_token
from bongsu.dependencies import Context, DatabaseSession
from bongsu.errors import UnauthorizedError

session_scheme = HTTPBearer(
    scheme_name="SessionToken", description="The token from POST /auth/verify.", auto_error=False
)


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(session_scheme)],
    session: DatabaseSession,
    context: Context,
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError
    user = await authenticate_token(
        session, token=credentials.credentials, settings=context.settings, now=context.clock.now()
    )
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
