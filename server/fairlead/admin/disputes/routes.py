from uuid import UUID

from fastapi import APIRouter

from fairlead.admin.disputes import service
from fairlead.admin.disputes.schemas import DisputeCase, DisputeQueueItem, DisputeResolutionInput
from fairlead.auth.dependencies import StaffDep
from fairlead.chat.schemas import ChatMessage
from fairlead.contracts import disputes
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page

router = APIRouter(prefix="/disputes")


@router.get("")
async def list_disputes(
    uow: UnitOfWorkDep, page: PageRequestDep, resolved: bool = False
) -> Page[DisputeQueueItem]:
    return await service.list_disputes(uow, is_resolved=resolved, page=page)


@router.get("/{contract_id}")
async def get_dispute_case(uow: UnitOfWorkDep, staff: StaffDep, contract_id: UUID) -> DisputeCase:
    return await service.get_dispute_case(uow, staff_id=staff.id, contract_id=contract_id)


@router.get("/{contract_id}/messages")
async def list_dispute_messages(
    uow: UnitOfWorkDep, staff: StaffDep, page: PageRequestDep, contract_id: UUID
) -> Page[ChatMessage]:
    return await service.list_dispute_messages(uow, staff_id=staff.id, contract_id=contract_id, page=page)


@router.post("/{contract_id}/resolution", status_code=204)
async def resolve_dispute(
    uow: UnitOfWorkDep, staff: StaffDep, contract_id: UUID, body: DisputeResolutionInput
) -> None:
    await disputes.resolve_dispute(
        uow, staff_id=staff.id, contract_id=contract_id, resolution=body.resolution, note=body.note
    )
