from fastapi import APIRouter

from fairlead.admin.dashboard import service
from fairlead.admin.dashboard.schemas import Dashboard
from fairlead.core.dependencies import UnitOfWorkDep

router = APIRouter()


@router.get("/dashboard")
async def get_dashboard(uow: UnitOfWorkDep) -> Dashboard:
    return await service.get_dashboard(uow)


@router.post("/dashboard/refresh")
async def refresh_dashboard(uow: UnitOfWorkDep) -> Dashboard:
    return await service.refresh_dashboard(uow)
