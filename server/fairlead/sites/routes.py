from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import RequiredShortText
from fairlead.profiles.schemas import UserSummary
from fairlead.sites import check_ins, directory, expected_visitors, log, operators, service, visitors
from fairlead.sites.dependencies import LogRangeDep, SiteDep, VisitorFiltersDep
from fairlead.sites.schemas import (
    CheckInDetail,
    CheckInRequest,
    CheckInSummary,
    ExpectedVisitor,
    OpenCheckIn,
    SiteDetail,
    SiteInput,
    VisitorDetail,
    VisitorFilterOptions,
    VisitorInput,
)

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep) -> Page[SiteDetail]:
    return await service.list_sites(uow, user_id=viewer.id, page=page)


@router.post("", status_code=201)
async def create_site(uow: UnitOfWorkDep, viewer: ViewerDep, body: SiteInput) -> SiteDetail:
    return await service.create_site(uow, owner_id=viewer.id, details=body)


@router.put("/{site_id}")
async def update_site(uow: UnitOfWorkDep, viewer: ViewerDep, site: SiteDep, body: SiteInput) -> SiteDetail:
    return await service.update_site(uow, site, user_id=viewer.id, details=body)


@router.get("/{site_id}/operators")
async def list_operators(uow: UnitOfWorkDep, site: SiteDep, page: PageRequestDep) -> Page[UserSummary]:
    return await operators.list_operators(uow, site, page=page)


@router.get("/{site_id}/operator-candidates")
async def search_operator_candidates(
    uow: UnitOfWorkDep, viewer: ViewerDep, site: SiteDep, query: RequiredShortText, page: PageRequestDep
) -> Page[UserSummary]:
    return await operators.search_operator_candidates(uow, site, viewer_id=viewer.id, query=query, page=page)


@router.put("/{site_id}/operators/{user_id}", status_code=204)
async def add_operator(uow: UnitOfWorkDep, viewer: ViewerDep, site: SiteDep, user_id: UUID) -> None:
    await operators.add_operator(uow, site, viewer_id=viewer.id, user_id=user_id)


@router.delete("/{site_id}/operators/{user_id}", status_code=204)
async def remove_operator(uow: UnitOfWorkDep, viewer: ViewerDep, site: SiteDep, user_id: UUID) -> None:
    await operators.remove_operator(uow, site, viewer_id=viewer.id, user_id=user_id)


@router.get("/{site_id}/visitors")
async def search_visitors(
    uow: UnitOfWorkDep, site: SiteDep, filters: VisitorFiltersDep, page: PageRequestDep
) -> Page[VisitorDetail]:
    return await directory.search_visitors(uow, site, filters=filters, page=page)


@router.get("/{site_id}/visitor-filters")
async def get_visitor_filter_options(uow: UnitOfWorkDep, site: SiteDep) -> VisitorFilterOptions:
    return await directory.get_filter_options(uow, site)


@router.post("/{site_id}/visitors", status_code=201)
async def create_visitor(uow: UnitOfWorkDep, site: SiteDep, body: VisitorInput) -> VisitorDetail:
    return await visitors.create_visitor(uow, site, details=body)


@router.get("/{site_id}/visitors/{visitor_id}")
async def get_visitor(uow: UnitOfWorkDep, site: SiteDep, visitor_id: UUID) -> VisitorDetail:
    return await visitors.get_visitor_detail(uow, site, visitor_id=visitor_id)


@router.put("/{site_id}/visitors/{visitor_id}")
async def update_visitor(
    uow: UnitOfWorkDep, site: SiteDep, visitor_id: UUID, body: VisitorInput
) -> VisitorDetail:
    return await visitors.update_visitor(uow, site, visitor_id=visitor_id, details=body)


@router.post("/{site_id}/visitors/{visitor_id}/archive")
async def archive_visitor(uow: UnitOfWorkDep, site: SiteDep, visitor_id: UUID) -> VisitorDetail:
    return await visitors.archive_visitor(uow, site, visitor_id=visitor_id)


@router.post("/{site_id}/visitors/{visitor_id}/restore")
async def restore_visitor(uow: UnitOfWorkDep, site: SiteDep, visitor_id: UUID) -> VisitorDetail:
    return await visitors.restore_visitor(uow, site, visitor_id=visitor_id)


@router.get("/{site_id}/expected-visitors")
async def list_expected_visitors(
    uow: UnitOfWorkDep, site: SiteDep, page: PageRequestDep
) -> Page[ExpectedVisitor]:
    return await expected_visitors.list_expected_visitors(uow, site, page=page)


@router.post("/{site_id}/expected-visitors/{contract_id}/register")
async def register_expected_visitor(uow: UnitOfWorkDep, site: SiteDep, contract_id: UUID) -> VisitorDetail:
    return await expected_visitors.register_expected_visitor(uow, site, contract_id=contract_id)


@router.get("/{site_id}/open-check-ins")
async def list_open_check_ins(uow: UnitOfWorkDep, site: SiteDep, page: PageRequestDep) -> Page[OpenCheckIn]:
    return await check_ins.list_open_check_ins(uow, site, page=page)


@router.get("/{site_id}/check-ins")
async def list_check_ins(
    uow: UnitOfWorkDep, site: SiteDep, log_range: LogRangeDep, page: PageRequestDep
) -> Page[CheckInSummary]:
    return await log.list_check_ins(uow, site, log_range=log_range, page=page)


@router.get(
    "/{site_id}/check-ins.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {}}}},
)
async def export_check_ins(uow: UnitOfWorkDep, site: SiteDep, log_range: LogRangeDep) -> StreamingResponse:
    return StreamingResponse(log.export_check_ins(uow, site, log_range=log_range), media_type="text/csv")


@router.post("/{site_id}/check-ins", status_code=201)
async def check_in_visitor(uow: UnitOfWorkDep, site: SiteDep, body: CheckInRequest) -> CheckInSummary:
    return await check_ins.check_in_visitor(uow, site, request=body)


@router.get("/{site_id}/check-ins/{check_in_id}")
async def get_check_in(uow: UnitOfWorkDep, site: SiteDep, check_in_id: UUID) -> CheckInDetail:
    return await check_ins.get_check_in_detail(uow, site, check_in_id=check_in_id)


@router.post("/{site_id}/check-ins/{check_in_id}/check-out")
async def check_out_visitor(uow: UnitOfWorkDep, site: SiteDep, check_in_id: UUID) -> CheckInSummary:
    return await check_ins.check_out_visitor(uow, site, check_in_id=check_in_id)
