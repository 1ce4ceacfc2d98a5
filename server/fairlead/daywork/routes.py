from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.daywork import defaults, service
from fairlead.daywork.schemas import (
    AudienceInput,
    AudienceSize,
    FanOutSummary,
    UrgentJobDefaults,
    UrgentJobInput,
)

router = APIRouter(prefix="/daywork", tags=["daywork"])


@router.get("/defaults")
async def get_urgent_job_defaults(uow: UnitOfWorkDep, viewer: ViewerDep) -> UrgentJobDefaults:
    return await defaults.get_defaults(uow, viewer.id)


@router.post("/audience")
async def count_audience(uow: UnitOfWorkDep, viewer: ViewerDep, body: AudienceInput) -> AudienceSize:
    return await service.count_audience(uow, employer_id=viewer.id, details=body)


@router.post("/jobs", status_code=201)
async def publish_urgent_job(uow: UnitOfWorkDep, viewer: ViewerDep, body: UrgentJobInput) -> FanOutSummary:
    return await service.publish_urgent_job(uow, employer_id=viewer.id, details=body)


@router.get("/jobs/{job_id}")
async def get_fan_out_summary(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> FanOutSummary:
    return await service.get_fan_out_summary(uow, employer_id=viewer.id, job_id=job_id)
