from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.organizations import service
from fairlead.organizations.schemas import OrganizationInput, OrganizationSummary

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
