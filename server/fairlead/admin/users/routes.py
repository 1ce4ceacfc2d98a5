from uuid import UUID

from fastapi import APIRouter

from fairlead.admin.users import service, suspension
from fairlead.admin.users.schemas import AccountDetail, AccountFilter, AccountSummary, SuspensionUpdate
from fairlead.auth.dependencies import StaffDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText

router = APIRouter(prefix="/users")


@router.get("")
async def list_accounts(
    uow: UnitOfWorkDep, page: PageRequestDep, query: ShortText = "", status: AccountFilter = AccountFilter.ALL
) -> Page[AccountSummary]:
    return await service.list_accounts(uow, query=query, status=status, page=page)


@router.get("/{user_id}")
async def get_account_detail(uow: UnitOfWorkDep, user_id: UUID) -> AccountDetail:
    return await service.get_account_detail(uow, user_id)


@router.put("/{user_id}/suspension", status_code=204)
async def update_suspension(
    uow: UnitOfWorkDep, staff: StaffDep, user_id: UUID, body: SuspensionUpdate
) -> None:
    await suspension.update_suspension(
        uow, staff_id=staff.id, user_id=user_id, suspended=body.suspended, note=body.note
    )
