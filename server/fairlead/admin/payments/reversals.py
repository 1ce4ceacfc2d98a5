"""Reopens the ledger for a paid payout or refund that the recipient's bank sent back."""

from uuid import UUID

from fairlead.banking.models import OutgoingPurpose, OutgoingTransfer
from fairlead.banking.outgoing import has_recipient
from fairlead.contracts.access import lock_contract
from fairlead.contracts.announcements import emit_contract_update
from fairlead.contracts.payments import process_after_commit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, PayoutAccount
from fairlead.escrow.payout_accounts import delete_payout_account
from fairlead.escrow.polling import prioritize_pending_releases
from fairlead.escrow.results import record_return
from fairlead.escrow.service import retry_settlement


async def delete_rejected_account(uow: UnitOfWork, payout: OutgoingTransfer, crew_id: UUID) -> None:
    """Delete the account that returned `payout`, so that releases wait for new bank details.

    An account that `crew_id` has corrected since the export is kept.
    """
    account = await uow.session.get(PayoutAccount, crew_id, with_for_update=True)
    if account is not None and await has_recipient(uow, payout, account.provider_ref):
        await delete_payout_account(uow, crew_id)
        # Polling withdraws the other unexported payouts to that account.
        await prioritize_pending_releases(uow, crew_id)


async def reverse_settlement(uow: UnitOfWork, transfer: OutgoingTransfer) -> None:
    settlement = await uow.session.get_one(EscrowTransaction, transfer.id)
    contract = await lock_contract(uow, settlement.contract_id)
    await record_return(uow, contract, settlement)
    if transfer.purpose is OutgoingPurpose.PAYOUT:
        await delete_rejected_account(uow, transfer, contract.crew_id)
    process_after_commit(uow, await retry_settlement(uow, settlement))
    emit_contract_update(uow, contract)
