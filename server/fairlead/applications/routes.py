from uuid import UUID

from fastapi import APIRouter

from fairlead.applications import listings, service
from fairlead.applications.schemas import Applicant, ApplicationInput, ApplicationSummary, ApplicationViews
from fairlead.applications.summaries import get_application_summary
from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.jobs.schemas import ApplicationWithJob

router = APIRouter(tags=["applications"])


@router.get("/me/applications")
async def list_own_applications(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[ApplicationWithJob]:
    return await listings.list_own_applications(uow, crew_id=viewer.id, page=page)


@router.post("/jobs/{job_id}/applications", status_code=201)
async def apply_to_job(
    uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID, body: ApplicationInput
) -> ApplicationSummary:
    application = await service.apply_to_job(uow, job_id=job_id, crew_id=viewer.id, note=body.note)
    return await get_application_summary(uow, application.id)


@router.post("/jobs/{job_id}/applications/withdraw", status_code=204)
async def withdraw_application(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> None:
    await service.withdraw_application(uow, job_id=job_id, crew_id=viewer.id)


@router.get("/jobs/{job_id}/applications")
async def list_applicants(
    uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID, page: PageRequestDep
) -> Page[Applicant]:
    return await listings.list_applicants(uow, employer_id=viewer.id, job_id=job_id, page=page)


@router.post("/jobs/{job_id}/applications/views", status_code=204)
async def mark_applications_viewed(
    uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID, body: ApplicationViews
) -> None:
    await service.mark_applications_viewed(uow, employer_id=viewer.id, job_id=job_id, crew_ids=body.crew_ids)


@router.post("/jobs/{job_id}/applications/{crew_id}/decline", status_code=204)
async def decline_application(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID, crew_id: UUID) -> None:
    await service.decline_application(uow, employer_id=viewer.id, job_id=job_id, crew_id=crew_id)
