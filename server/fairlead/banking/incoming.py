"""Every recorded credit either funds its hold or is queued for return, so none is left without an owner."""

from fairlead.banking.errors import TransferOutcomeChangedError
from fairlead.banking.models import BankHold, IncomingTransfer
from fairlead.banking.outgoing import queue_return
from fairlead.banking.provider import get_cipher
from fairlead.banking.schemas import IncomingTransferInput
from fairlead.banking.statement_lines import save_statement_line
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.providers.bank_details import validate_bank_details
from fairlead.providers.escrow import FailureReason, TransferState


async def apply_credit_to_hold(uow: UnitOfWork, details: IncomingTransferInput) -> bool:
    """Resolve the credit's hold if it is pending, and return whether the credit funded it."""
    if details.hold_id is None:
        return False
    hold = await uow.session.get(BankHold, details.hold_id, with_for_update=True)
    if hold is None:
        raise NotFoundError(f"hold_id={details.hold_id} does not exist")
    if hold.state is not TransferState.PENDING:
        return False
    is_exact = (details.amount_minor, details.currency) == (hold.amount_minor, hold.currency)
    hold.state = TransferState.SUCCEEDED if is_exact else TransferState.FAILED
    hold.failure_reason = None if is_exact else FailureReason.WRONG_AMOUNT
    return is_exact


async def record_incoming_transfer(uow: UnitOfWork, details: IncomingTransferInput) -> IncomingTransfer:
    sender = validate_bank_details(details.sender)
    funds_hold = await apply_credit_to_hold(uow, details)
    credit = IncomingTransfer(
        hold_id=details.hold_id,
        funds_hold=funds_hold,
        amount_minor=details.amount_minor,
        currency=details.currency,
        encrypted_sender=get_cipher(uow.runtime).encrypt_details(sender),
        created_at=uow.now,
    )
    await save_statement_line(uow, credit, details.bank_transaction_id)
    # Without this check, two staff confirming one credit would fund the hold and also return the money.
    if funds_hold == details.return_to_sender:
        raise TransferOutcomeChangedError(
            f"return_to_sender={details.return_to_sender} contradicts the state of hold_id={details.hold_id}"
        )
    if not funds_hold:
        queue_return(uow, credit)
    return credit
