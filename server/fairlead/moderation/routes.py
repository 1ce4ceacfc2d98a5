from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.moderation import blocks, reports
from fairlead.moderation.schemas import BlockedUser, ReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
async def create_report(uow: UnitOfWorkDep, viewer: ViewerDep, body: ReportRequest) -> None:
    await reports.create_report(uow, reporter_id=viewer.id, request=body)


@router.get("/blocks")
async def list_blocked_users(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[BlockedUser]:
    return await blocks.list_blocked_users(uow, blocker_id=viewer.id, page=page)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> None:
    await blocks.block_user(uow, blocker_id=viewer.id, blocked_id=user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> None:
    await blocks.unblock_user(uow, blocker_id=viewer.id, blocked_id=user_id)
