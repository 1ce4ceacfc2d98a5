"""An outgoing transfer is queued, exported, then paid or failed. A paid one fails if it comes back."""

from uuid import UUID

from fairlead.banking.errors import TransferNotExportedError, TransferNotPaidError, TransferNotQueuedError
from fairlead.banking.models import (
    UNEXPORTED_STATES,
    BankAccount,
    IncomingTransfer,
    OutgoingPurpose,
    OutgoingState,
    OutgoingTransfer,
)
from fairlead.banking.provider import get_cipher
from fairlead.banking.references import generate_reference
from fairlead.banking.statement_lines import save_statement_line
from fairlead.core.errors import ForbiddenError, NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.providers.bank_details import BankDetails, validate_bank_details


def queue_return(
    uow: UnitOfWork, credit: IncomingTransfer, *, previous_attempt_id: UUID | None = None
) -> None:
    uow.session.add(
        OutgoingTransfer(
            incoming_transfer_id=credit.id,
            previous_attempt_id=previous_attempt_id,
            state=OutgoingState.IN_REVIEW if previous_attempt_id else OutgoingState.QUEUED,
            purpose=OutgoingPurpose.RETURN,
            amount_minor=credit.amount_minor,
            currency=credit.currency,
            encrypted_recipient=credit.encrypted_sender,
            reference=generate_reference(),
            created_at=uow.now,
        )
    )


async def lock_transfer(uow: UnitOfWork, transfer_id: UUID) -> OutgoingTransfer:
    transfer = await uow.session.get(OutgoingTransfer, transfer_id, with_for_update=True)
    if transfer is None:
        raise NotFoundError(f"transfer_id={transfer_id} does not exist")
    return transfer


async def lock_exported_transfer(uow: UnitOfWork, transfer_id: UUID) -> OutgoingTransfer:
    transfer = await lock_transfer(uow, transfer_id)
    if transfer.state is not OutgoingState.EXPORTED:
        raise TransferNotExportedError(f"transfer_id={transfer_id} has state={transfer.state}")
    return transfer


async def record_payment(uow: UnitOfWork, transfer: OutgoingTransfer, bank_transaction_id: str) -> None:
    transfer.state = OutgoingState.PAID
    transfer.resolved_at = uow.now
    await save_statement_line(uow, transfer, bank_transaction_id)


async def record_failure(uow: UnitOfWork, transfer: OutgoingTransfer, *, staff_id: UUID, note: str) -> None:
    """The ledger retries a failed payout or refund. A return has no ledger row, so it is retried here."""
    transfer.state = OutgoingState.FAILED
    transfer.resolved_at = uow.now
    transfer.failure_note = note
    transfer.failed_by_id = staff_id
    await uow.session.flush()
    if transfer.purpose is OutgoingPurpose.RETURN:
        credit = await uow.session.get_one(IncomingTransfer, transfer.incoming_transfer_id)
        queue_return(uow, credit, previous_attempt_id=transfer.id)


async def mark_transfer_paid(
    uow: UnitOfWork, transfer_id: UUID, *, bank_transaction_id: str
) -> OutgoingTransfer:
    transfer = await lock_exported_transfer(uow, transfer_id)
    await record_payment(uow, transfer, bank_transaction_id)
    return transfer


async def mark_transfer_failed(
    uow: UnitOfWork, transfer_id: UUID, *, staff_id: UUID, note: str
) -> OutgoingTransfer:
    transfer = await lock_exported_transfer(uow, transfer_id)
    await record_failure(uow, transfer, staff_id=staff_id, note=note)
    return transfer


async def mark_transfer_returned(
    uow: UnitOfWork, transfer_id: UUID, *, staff_id: UUID, bank_transaction_id: str, note: str
) -> OutgoingTransfer:
    """Fail a paid transfer whose money came back as the credit `bank_transaction_id`."""
    transfer = await lock_transfer(uow, transfer_id)
    if transfer.state is not OutgoingState.PAID:
        raise TransferNotPaidError(f"transfer_id={transfer_id} has state={transfer.state}")
    # With this row, the same credit cannot also be recorded as unmatched and sent out a second time.
    credit = IncomingTransfer(
        funds_hold=False,
        amount_minor=transfer.amount_minor,
        currency=transfer.currency,
        encrypted_sender=transfer.encrypted_recipient,
        created_at=uow.now,
    )
    await save_statement_line(uow, credit, bank_transaction_id)
    transfer.return_credit_id = credit.id
    await record_failure(uow, transfer, staff_id=staff_id, note=note)
    return transfer


async def has_recipient(uow: UnitOfWork, transfer: OutgoingTransfer, payout_account_ref: str) -> bool:
    """Return whether `transfer` was addressed to the details stored as `payout_account_ref`."""
    cipher = get_cipher(uow.runtime)
    account = await uow.session.get_one(BankAccount, UUID(payout_account_ref))
    recipient = cipher.decrypt_details(transfer.encrypted_recipient)
    return recipient == cipher.decrypt_details(account.encrypted_details)


async def correct_recipient(uow: UnitOfWork, transfer_id: UUID, details: BankDetails) -> OutgoingTransfer:
    """Replace the sender's account for an unexported refund or return, and for its later retries."""
    ciphertext = get_cipher(uow.runtime).encrypt_details(validate_bank_details(details))
    transfer = await lock_transfer(uow, transfer_id)
    if transfer.purpose is OutgoingPurpose.PAYOUT:
        raise ForbiddenError(f"transfer_id={transfer_id} is a payout; only its owner changes the account")
    if transfer.state not in UNEXPORTED_STATES:
        raise TransferNotQueuedError(f"transfer_id={transfer_id} has state={transfer.state}")
    credit = await uow.session.get_one(IncomingTransfer, transfer.incoming_transfer_id)
    credit.encrypted_sender = transfer.encrypted_recipient = ciphertext
    return transfer
