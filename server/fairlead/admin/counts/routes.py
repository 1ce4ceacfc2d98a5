from fastapi import APIRouter

from fairlead.admin.counts import service
from fairlead.admin.counts.schemas import QueueCounts
from fairlead.core.dependencies import UnitOfWorkDep

router = APIRouter(prefix="/counts")


@router.get("")
async def get_queue_counts(uow: UnitOfWorkDep) -> QueueCounts:
    return await service.get_queue_counts(uow)
