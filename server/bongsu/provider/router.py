from fastapi import APIRouter

from bongsu.auth.dependencies import CurrentUser
from bongsu.dependencies import DatabaseSession
from bongsu.provider import service
from bongsu.provider.schemas import ProviderLinkView
from bongsu.schemas import Language, Page

router = APIRouter(tags=["provider"])


@router.get("/provider-links")
async def list_links(
    user: CurrentUser, session: DatabaseSession, language: Language | None = None
) -> Page[ProviderLinkView]:
    """List the provider's other services, by default in the user's language."""
    items = await service.list_links(session, language=language or user.language)
    return Page[ProviderLinkView](items=items)
