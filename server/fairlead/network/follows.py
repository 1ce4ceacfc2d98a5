from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.network.models import Follow
from fairlead.organizations.directory import get_visible_organization

FOLLOW_RATE_LIMIT = RateLimit("follows per user", max_count=200, window_minutes=60)


async def follow_organization(uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID) -> None:
    await uow.enforce_rate_limit(FOLLOW_RATE_LIMIT, viewer_id)
    await get_visible_organization(uow, viewer_id=viewer_id, organization_id=organization_id)
    await uow.session.execute(
        insert(Follow)
        .values(user_id=viewer_id, organization_id=organization_id, created_at=uow.now)
        .on_conflict_do_nothing()
    )


async def unfollow_organization(uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID) -> None:
    await uow.session.execute(delete(Follow).filter_by(user_id=viewer_id, organization_id=organization_id))
