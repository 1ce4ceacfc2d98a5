from typing import Annotated

from fastapi import APIRouter, Query

from fairlead.auth.dependencies import ViewerDep
from fairlead.auth.models import Mode
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import CalendarDate
from fairlead.wallet import service, statements
from fairlead.wallet.schemas import Statement, Wallet, WalletEntry

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.get("")
async def get_wallet(uow: UnitOfWorkDep, viewer: ViewerDep, mode: Mode) -> Wallet:
    return await service.get_wallet(uow, user_id=viewer.id, mode=mode)


@router.get("/entries")
async def list_wallet_entries(
    uow: UnitOfWorkDep, viewer: ViewerDep, mode: Mode, page: PageRequestDep
) -> Page[WalletEntry]:
    return await service.list_wallet_entries(uow, user_id=viewer.id, mode=mode, page=page)


@router.get("/statement")
async def get_statement(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    mode: Mode,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> Statement:
    return await statements.get_statement(
        uow, user_id=viewer.id, mode=mode, start_date=start_date, end_date=end_date
    )
