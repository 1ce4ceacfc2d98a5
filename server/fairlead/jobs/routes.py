from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.money import MAX_AMOUNT_MINOR
from fairlead.core.pagination import Page
from fairlead.jobs import detail, listings, service
from fairlead.jobs.schemas import JobDetail, JobInput, JobQuote, JobSummary, NewJobInput, OwnJob, OwnJobState

router = APIRouter(tags=["jobs"])


@router.post("/jobs", status_code=201)
async def create_job(uow: UnitOfWorkDep, viewer: ViewerDep, body: NewJobInput) -> JobDetail:
    job = await service.upsert_job(uow, employer_id=viewer.id, details=body)
    return await detail.get_job_detail(uow, viewer_id=viewer.id, job_id=job.id)


@router.get("/job-quote")
async def quote_job_rate(
    viewer: ViewerDep,
    rate_minor: Annotated[int, Query(alias="rateMinor", gt=0, le=MAX_AMOUNT_MINOR)],
    employer_covers_fee: Annotated[bool, Query(alias="employerCoversFee")] = False,
) -> JobQuote:
    return detail.quote_pay(rate_minor, employer_covers_fee=employer_covers_fee)


@router.get("/jobs/{job_id}")
async def get_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> JobDetail:
    return await detail.get_job_detail(uow, viewer_id=viewer.id, job_id=job_id)


@router.put("/jobs/{job_id}")
async def update_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID, body: JobInput) -> JobDetail:
    await service.update_job(uow, employer_id=viewer.id, job_id=job_id, details=body)
    return await detail.get_job_detail(uow, viewer_id=viewer.id, job_id=job_id)


@router.delete("/jobs/{job_id}", status_code=204)
async def delete_draft(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> None:
    await service.delete_draft(uow, employer_id=viewer.id, job_id=job_id)


@router.post("/jobs/{job_id}/close", status_code=204)
async def close_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> None:
    await service.close_job(uow, employer_id=viewer.id, job_id=job_id)


@router.get("/me/jobs")
async def list_own_jobs(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep, state: OwnJobState | None = None
) -> Page[OwnJob]:
    return await listings.list_own_jobs(uow, employer_id=viewer.id, state=state, page=page)


@router.get("/users/{user_id}/jobs")
async def list_employer_jobs(
    uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID, page: PageRequestDep
) -> Page[JobSummary]:
    return await listings.list_employer_jobs(uow, viewer_id=viewer.id, employer_id=user_id, page=page)


@router.get("/organizations/{organization_id}/jobs")
async def list_organization_jobs(
    uow: UnitOfWorkDep, viewer: ViewerDep, organization_id: UUID, page: PageRequestDep
) -> Page[JobSummary]:
    return await listings.list_organization_jobs(
        uow, viewer_id=viewer.id, organization_id=organization_id, page=page
    )
