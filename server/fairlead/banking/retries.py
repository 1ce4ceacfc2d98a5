"""The review of a retry. A failure that was recorded by mistake would otherwise be paid twice."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from fairlead.banking.errors import SecondReviewerRequiredError, TransferNotInReviewError
from fairlead.banking.models import UNEXPORTED_STATES, IncomingTransfer, OutgoingState, OutgoingTransfer
from fairlead.banking.outgoing import lock_transfer, record_payment
from fairlead.core.unit_of_work import UnitOfWork

# A staff member who has no colleague reviews their own entry against the next day's statement.
SELF_APPROVAL_DELAY = timedelta(hours=24)


def get_approval_block_end(
    previous_attempt: OutgoingTransfer, staff_id: UUID, now: datetime
) -> datetime | None:
    """Return when `staff_id` can first approve the retry of `previous_attempt`, or None if they can now."""
    if previous_attempt.failed_by_id != staff_id or previous_attempt.resolved_at is None:
        return None
    block_end = previous_attempt.resolved_at + SELF_APPROVAL_DELAY
    return block_end if now < block_end else None


async def lock_retry(
    uow: UnitOfWork, transfer_id: UUID, *states: OutgoingState
) -> tuple[OutgoingTransfer, OutgoingTransfer]:
    """Return the retry `transfer_id`, which must be in one of `states`, and its previous attempt."""
    retry = await lock_transfer(uow, transfer_id)
    if retry.previous_attempt_id is None or retry.state not in states:
        raise TransferNotInReviewError(f"transfer_id={transfer_id} with state={retry.state} is not in review")
    return retry, await lock_transfer(uow, retry.previous_attempt_id)


async def approve_retry(uow: UnitOfWork, transfer_id: UUID, *, staff_id: UUID) -> OutgoingTransfer:
    retry, previous_attempt = await lock_retry(uow, transfer_id, OutgoingState.IN_REVIEW)
    if block_end := get_approval_block_end(previous_attempt, staff_id, uow.now):
        raise SecondReviewerRequiredError(
            f"staff_id={staff_id} cannot approve transfer_id={transfer_id} before {block_end.isoformat()}"
        )
    retry.state = OutgoingState.QUEUED
    return retry


async def mark_previous_attempt_paid(
    uow: UnitOfWork, transfer_id: UUID, *, bank_transaction_id: str
) -> OutgoingTransfer:
    """Settle the unexported retry `transfer_id` with the debit of its previous attempt, and send nothing.

    The ledger treats a failure as final, so the payment is recorded on the retry.
    """
    retry, previous_attempt = await lock_retry(uow, transfer_id, *UNEXPORTED_STATES)
    if previous_attempt.return_credit_id is not None:
        # The return was recorded against the wrong transfer, so both statement lines become available again.
        previous_attempt.bank_transaction_id = None
        await uow.session.execute(delete(IncomingTransfer).filter_by(id=previous_attempt.return_credit_id))
    retry.reference = previous_attempt.reference
    retry.encrypted_recipient = previous_attempt.encrypted_recipient
    retry.export_id = previous_attempt.export_id
    await record_payment(uow, retry, bank_transaction_id)
    return retry
