from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from bongsu.errors import NotFoundError
from bongsu.sites.models import Membership


async def require_membership(session: AsyncSession, *, site_id: UUID, user_id: UUID) -> Membership:
    """Raise NotFoundError for a site that the user hasn't joined, as for one that doesn't exist."""
    membership = await session.get(Membership, (site_id, user_id))
    if membership is None:
        raise NotFoundError
    return membership
