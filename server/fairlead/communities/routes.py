from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.communities import directory, service
from fairlead.communities.schemas import CommunityDetail, CommunityInput
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText
from fairlead.profiles.schemas import UserSummary

router = APIRouter(prefix="/communities", tags=["communities"])


@router.get("")
async def list_communities(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep, query: ShortText = "", joined: bool = False
) -> Page[CommunityDetail]:
    return await directory.list_communities(
        uow, viewer_id=viewer.id, query=query, only_joined=joined, page=page
    )


@router.post("", status_code=201)
async def create_community(uow: UnitOfWorkDep, viewer: ViewerDep, body: CommunityInput) -> CommunityDetail:
    return await service.create_community(uow, creator_id=viewer.id, details=body)


@router.get("/{community_id}")
async def get_community(uow: UnitOfWorkDep, viewer: ViewerDep, community_id: UUID) -> CommunityDetail:
    return await directory.get_community(uow, viewer_id=viewer.id, community_id=community_id)


@router.put("/{community_id}")
async def update_community(
    uow: UnitOfWorkDep, viewer: ViewerDep, community_id: UUID, body: CommunityInput
) -> CommunityDetail:
    return await service.update_community(uow, user_id=viewer.id, community_id=community_id, details=body)


@router.get("/{community_id}/members")
async def list_members(
    uow: UnitOfWorkDep, viewer: ViewerDep, community_id: UUID, page: PageRequestDep
) -> Page[UserSummary]:
    return await directory.list_members(uow, viewer_id=viewer.id, community_id=community_id, page=page)


@router.put("/{community_id}/membership")
async def join_community(uow: UnitOfWorkDep, viewer: ViewerDep, community_id: UUID) -> CommunityDetail:
    return await service.join_community(uow, user_id=viewer.id, community_id=community_id)


@router.delete("/{community_id}/membership")
async def leave_community(uow: UnitOfWorkDep, viewer: ViewerDep, community_id: UUID) -> CommunityDetail:
    return await service.leave_community(uow, user_id=viewer.id, community_id=community_id)
