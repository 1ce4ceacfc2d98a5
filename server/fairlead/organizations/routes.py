from uuid import UUID

from fastapi import APIRouter, UploadFile

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText
from fairlead.files.schemas import MAX_UPLOAD_BODY_BYTES
from fairlead.organizations import directory, editing, service
from fairlead.organizations.schemas import (
    OrganizationDetail,
    OrganizationInput,
    OrganizationListing,
    OrganizationSummary,
)

router = APIRouter(tags=["organizations"])


@router.post("/organizations", status_code=201)
async def create_organization(
    uow: UnitOfWorkDep, viewer: ViewerDep, body: OrganizationInput
) -> OrganizationSummary:
    return await service.create_organization(uow, owner_id=viewer.id, details=body)


@router.get("/me/organizations")
async def list_managed_organizations(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[OrganizationSummary]:
    return await service.list_managed_organizations(uow, user_id=viewer.id, page=page)


@router.get("/organizations")
async def list_organizations(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    page: PageRequestDep,
    query: ShortText = "",
    following: bool = False,
) -> Page[OrganizationListing]:
    return await directory.list_organizations(
        uow, viewer_id=viewer.id, query=query, only_followed=following, page=page
    )


@router.get("/organizations/{organization_id}")
async def get_organization(
    uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID
) -> OrganizationDetail:
    return await directory.get_organization_detail(uow, viewer_id=viewer.id, organization_id=organization_id)


@router.put("/organizations/{organization_id}", status_code=204)
async def update_organization(
    uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID, body: OrganizationInput
) -> None:
    await editing.update_organization(uow, viewer_id=viewer.id, organization_id=organization_id, details=body)


@router.put("/organizations/{organization_id}/photo", status_code=204, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_organization_photo(
    uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID, file: UploadFile
) -> None:
    await editing.replace_organization_photo(
        uow, viewer_id=viewer.id, organization_id=organization_id, content=await file.read()
    )


@router.delete("/organizations/{organization_id}/photo", status_code=204)
async def delete_organization_photo(uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID) -> None:
    await editing.replace_organization_photo(
        uow, viewer_id=viewer.id, organization_id=organization_id, content=None
    )


@router.put("/organizations/{organization_id}/managers/{user_id}", status_code=204)
async def add_manager(uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID, user_id: UUID) -> None:
    await editing.add_manager(uow, viewer_id=viewer.id, organization_id=organization_id, user_id=user_id)


@router.delete("/organizations/{organization_id}/managers/{user_id}", status_code=204)
async def remove_manager(uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID, user_id: UUID) -> None:
    await editing.remove_manager(uow, viewer_id=viewer.id, organization_id=organization_id, user_id=user_id)
