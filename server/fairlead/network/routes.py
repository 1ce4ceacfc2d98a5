from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText
from fairlead.network import follows, listings, service, suggestions
from fairlead.network.schemas import ConnectedUser, NetworkCounts, Relationship, SuggestedUser

router = APIRouter(tags=["network"])


@router.get("/network/counts")
async def count_connections(uow: UnitOfWorkDep, viewer: ViewerDep) -> NetworkCounts:
    return await listings.count_connections(uow, viewer.id)


@router.get("/network/connections")
async def list_connections(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep, query: ShortText = ""
) -> Page[ConnectedUser]:
    return await listings.list_connections(uow, viewer_id=viewer.id, query=query, page=page)


@router.get("/network/requests")
async def list_connection_requests(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[ConnectedUser]:
    return await listings.list_requests(uow, viewer_id=viewer.id, page=page)


@router.get("/network/suggestions")
async def list_suggested_users(uow: UnitOfWorkDep, viewer: ViewerDep) -> Page[SuggestedUser]:
    return await suggestions.list_suggestions(uow, viewer.id)


@router.get("/users/{user_id}/connection")
async def get_relationship(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> Relationship:
    return await service.get_relationship(uow, viewer_id=viewer.id, user_id=user_id)


@router.put("/users/{user_id}/connection")
async def request_connection(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> Relationship:
    return await service.request_connection(uow, viewer_id=viewer.id, user_id=user_id)


@router.post("/users/{user_id}/connection/accept")
async def accept_connection_request(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> Relationship:
    return await service.accept_request(uow, viewer_id=viewer.id, user_id=user_id)


@router.delete("/users/{user_id}/connection")
async def delete_connection(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> Relationship:
    return await service.delete_connection(uow, viewer_id=viewer.id, user_id=user_id)


@router.put("/organizations/{organization_id}/follow", status_code=204)
async def follow_organization(uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID) -> None:
    await follows.follow_organization(uow, viewer_id=viewer.id, organization_id=organization_id)


@router.delete("/organizations/{organization_id}/follow", status_code=204)
async def unfollow_organization(uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID) -> None:
    await follows.unfollow_organization(uow, viewer_id=viewer.id, organization_id=organization_id)
