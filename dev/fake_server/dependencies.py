from typing import Annotated

from fastapi import Depends, Header, Request

from bongsu.auth.schemas import UserView
from bongsu.errors import UnauthorizedError
from dev.fake_server.site import SiteState
from dev.fake_server.store import MemoryStore


async def get_store(request: Request) -> MemoryStore:
    store: MemoryStore = request.app.state.store
    return store


async def get_bearer_token(authorization: Annotated[str, Header()] = "") -> str:
    return authorization.removeprefix("Bearer ")


Store = Annotated[MemoryStore, Depends(get_store)]
BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(token: BearerToken, store: Store) -> UserView:
    if token not in store.users_by_token:
        raise UnauthorizedError
    return store.users_by_token[token]


async def get_gateway_site(key: BearerToken, store: Store) -> SiteState:
    for site in store.sites.values():
        if site.seeded.gateway_key == key:
            return site
    raise UnauthorizedError


CurrentUser = Annotated[UserView, Depends(get_current_user)]
GatewaySite = Annotated[SiteState, Depends(get_gateway_site)]
