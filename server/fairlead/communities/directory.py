from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select

from fairlead.communities.errors import MembershipRequiredError
from fairlead.communities.models import Community, Membership
from fairlead.communities.schemas import CommunityDetail
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to
from fairlead.profiles.schemas import UserSummary
from fairlead.profiles.summaries import load_user_summaries


def has_member(community_id: Any, user_id: Any) -> ColumnElement[bool]:
    return exists().where(Membership.community_id == community_id, Membership.user_id == user_id)


async def require_membership(uow: UnitOfWork, *, user_id: UUID, community_id: UUID) -> None:
    if not await uow.session.scalar(select(has_member(community_id, user_id))):
        raise MembershipRequiredError(
            f"user_id={user_id} is not a member of community_id={community_id}", field="communityId"
        )


def is_editable_by(user_id: UUID) -> ColumnElement[bool]:
    """Return the condition that `user_id` created a Community whose name staff have not removed."""
    return and_(Community.creator_id == user_id, Community.normalized_name.is_not(None))


def select_community_details(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    return select(
        Community.id,
        Community.name,
        Community.description,
        Community.member_count,
        has_member(Community.id, viewer_id).label("joined"),
        (Community.creator_id == viewer_id).label("created_by_viewer"),
        is_editable_by(viewer_id).label("editable"),
    )


async def get_community(uow: UnitOfWork, *, viewer_id: UUID, community_id: UUID) -> CommunityDetail:
    result = await uow.session.execute(
        select_community_details(viewer_id).where(Community.id == community_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"community_id={community_id} does not exist")
    return CommunityDetail.model_validate(row)


async def list_communities(
    uow: UnitOfWork, *, viewer_id: UUID, query: str, only_joined: bool, page: PageRequest
) -> Page[CommunityDetail]:
    """List the largest first. A community whose name staff removed is listed only for its members."""
    statement = select_community_details(viewer_id).where(
        match_search_text(Community.search_text, query),
        has_member(Community.id, viewer_id) if only_joined else Community.normalized_name.is_not(None),
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Community.member_count, Community.id]
    )
    return Page(items=[CommunityDetail.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_members(
    uow: UnitOfWork, *, viewer_id: UUID, community_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    await require_membership(uow, user_id=viewer_id, community_id=community_id)
    statement = select(Membership.user_id).where(
        Membership.community_id == community_id, is_visible_to(Membership.user_id, viewer_id)
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Membership.created_at, Membership.user_id]
    )
    members = await load_user_summaries(uow, (row.user_id for row in rows))
    return Page(items=[members[row.user_id] for row in rows], next_cursor=next_cursor)
