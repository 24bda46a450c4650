from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from bongsu.dependencies import DatabaseSession
from bongsu.errors import UnauthorizedError
from bongsu.receivers.models import Receiver
from bongsu.receivers.service import hash_gateway_key

_bearer_scheme = HTTPBearer(scheme_name="GatewayKey", auto_error=False)


async def get_gateway_key_hash(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return hash_gateway_key(credentials.credentials)


# Not yet verified: the route must look the receiver up by it.
GatewayKeyHash = Annotated[str, Depends(get_gateway_key_hash)]


async def authenticate_gateway(session: DatabaseSession, key_hash: GatewayKeyHash) -> Receiver:
    receiver = await session.scalar(select(Receiver).where(Receiver.gateway_key_hash == key_hash))
    if receiver is None:
        raise UnauthorizedError
    return receiver


GatewayReceiver = Annotated[Receiver, Depends(authenticate_gateway)]
