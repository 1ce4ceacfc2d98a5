from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from fairlead.admin.reports import resolution, service
from fairlead.admin.reports.schemas import ReportQueueItem, ReportResolution
from fairlead.auth.dependencies import StaffDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.files.responses import build_file_response
from fairlead.moderation.models import ReportState

router = APIRouter(prefix="/reports")


@router.get("")
async def list_reports(
    uow: UnitOfWorkDep, page: PageRequestDep, state: ReportState = ReportState.OPEN
) -> Page[ReportQueueItem]:
    return await service.list_reports(uow, state=state, page=page)


@router.get("/{report_id}/photo", response_class=FileResponse)
async def download_reported_photo(uow: UnitOfWorkDep, staff: StaffDep, report_id: UUID) -> FileResponse:
    photo = await service.get_reported_photo(uow, staff_id=staff.id, report_id=report_id)
    return await build_file_response(uow, photo, cacheable=False)


@router.post("/{report_id}/resolution", status_code=204)
async def resolve_report(
    uow: UnitOfWorkDep, staff: StaffDep, report_id: UUID, body: ReportResolution
) -> None:
    await resolution.resolve_report(
        uow, staff_id=staff.id, report_id=report_id, action=body.action, note=body.note
    )
