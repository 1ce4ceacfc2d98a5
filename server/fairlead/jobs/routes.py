from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.jobs import service
from fairlead.jobs.schemas import JobInput, JobSummary
from fairlead.jobs.summaries import load_job_summaries
from fairlead.profiles.coordinates import load_user_coordinates

router = APIRouter(tags=["jobs"])


@router.post("/jobs", status_code=201)
async def create_job(uow: UnitOfWorkDep, viewer: ViewerDep, body: JobInput) -> JobSummary:
    job = await service.create_job(uow, employer_id=viewer.id, details=body)
    origin = await load_user_coordinates(uow, viewer.id)
    return (await load_job_summaries(uow, [job.id], origin=origin))[job.id]


@router.post("/jobs/{job_id}/close", status_code=204)
async def close_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> None:
    await service.close_job(uow, employer_id=viewer.id, job_id=job_id)
