from uuid import UUID

from fastapi import APIRouter

from fairlead.applications import service
from fairlead.applications.schemas import ApplicationInput
from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep

router = APIRouter(tags=["applications"])


@router.post("/jobs/{job_id}/applications", status_code=201)
async def apply_to_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID, body: ApplicationInput) -> None:
    await service.apply_to_job(uow, job_id=job_id, crew_id=viewer.id, note=body.note)
