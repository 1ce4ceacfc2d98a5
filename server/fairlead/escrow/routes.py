from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.escrow import payout_accounts
from fairlead.escrow.schemas import PayoutAccountInput, PayoutAccountSummary

router = APIRouter(tags=["escrow"])


@router.get("/me/payout-account")
async def get_payout_account(uow: UnitOfWorkDep, viewer: ViewerDep) -> PayoutAccountSummary | None:
    return await payout_accounts.get_payout_account(uow, viewer.id)


@router.put("/me/payout-account")
async def save_payout_account(
    uow: UnitOfWorkDep, viewer: ViewerDep, body: PayoutAccountInput
) -> PayoutAccountSummary:
    return await payout_accounts.save_payout_account(uow, user_id=viewer.id, details=body)
