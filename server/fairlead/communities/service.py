from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from fairlead.communities.directory import get_community, is_editable_by
from fairlead.communities.errors import CommunityNameTakenError
from fairlead.communities.models import Community, Membership
from fairlead.communities.schemas import CommunityDetail, CommunityInput
from fairlead.core.errors import ForbiddenError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork

CREATE_RATE_LIMIT = RateLimit("communities per user", max_count=20, window_minutes=60)
JOIN_RATE_LIMIT = RateLimit("memberships per user", max_count=200, window_minutes=60)


def build_text_columns(details: CommunityInput) -> dict[str, str]:
    return {
        "name": details.name,
        "normalized_name": normalize_text(details.name),
        "description": details.description,
        "search_text": normalize_text(details.name, details.description),
    }


async def create_community(uow: UnitOfWork, *, creator_id: UUID, details: CommunityInput) -> CommunityDetail:
    await uow.enforce_rate_limit(CREATE_RATE_LIMIT, creator_id)
    community_id = await uow.session.scalar(
        insert(Community)
        .values(creator_id=creator_id, created_at=uow.now, **build_text_columns(details))
        .on_conflict_do_nothing()
        .returning(Community.id)
    )
    if community_id is None:
        raise CommunityNameTakenError(f"name={details.name!r} is already used", field="name")
    return await join_community(uow, user_id=creator_id, community_id=community_id)


async def update_community(
    uow: UnitOfWork, *, user_id: UUID, community_id: UUID, details: CommunityInput
) -> CommunityDetail:
    try:
        updated_id = await uow.session.scalar(
            update(Community)
            .where(Community.id == community_id, is_editable_by(user_id))
            .values(build_text_columns(details))
            .returning(Community.id)
        )
    except IntegrityError as error:
        raise CommunityNameTakenError(f"name={details.name!r} is already used", field="name") from error
    if updated_id is None:
        raise ForbiddenError(f"user_id={user_id} cannot edit community_id={community_id}")
    return await get_community(uow, viewer_id=user_id, community_id=community_id)


async def adjust_member_count(uow: UnitOfWork, community_id: UUID, delta: int) -> None:
    await uow.session.execute(
        update(Community).filter_by(id=community_id).values(member_count=Community.member_count + delta)
    )


async def join_community(uow: UnitOfWork, *, user_id: UUID, community_id: UUID) -> CommunityDetail:
    await uow.enforce_rate_limit(JOIN_RATE_LIMIT, user_id)
    community = await get_community(uow, viewer_id=user_id, community_id=community_id)
    inserted_user_id = await uow.session.scalar(
        insert(Membership)
        .values(user_id=user_id, community_id=community.id, created_at=uow.now)
        .on_conflict_do_nothing()
        .returning(Membership.user_id)
    )
    if inserted_user_id:
        await adjust_member_count(uow, community_id, 1)
    return await get_community(uow, viewer_id=user_id, community_id=community_id)


async def leave_community(uow: UnitOfWork, *, user_id: UUID, community_id: UUID) -> CommunityDetail:
    deleted_user_id = await uow.session.scalar(
        delete(Membership).filter_by(user_id=user_id, community_id=community_id).returning(Membership.user_id)
    )
    if deleted_user_id:
        await adjust_member_count(uow, community_id, -1)
    return await get_community(uow, viewer_id=user_id, community_id=community_id)


async def leave_all_communities(uow: UnitOfWork, user_id: UUID) -> None:
    for community_id in await uow.session.scalars(
        select(Membership.community_id).filter_by(user_id=user_id).order_by(Membership.community_id)
    ):
        await leave_community(uow, user_id=user_id, community_id=community_id)


async def remove_community_content(uow: UnitOfWork, community_id: UUID) -> None:
    """Erase the name and the description. The members keep their posts."""
    await uow.session.execute(
        update(Community)
        .filter_by(id=community_id)
        .values(name="Unnamed community", normalized_name=None, description="", search_text="")
    )
