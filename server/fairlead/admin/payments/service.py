"""Staff actions on bank transfers. Each is audited, and updates the ledger after the commit."""

from uuid import UUID

from fairlead.admin.payments.reversals import reverse_settlement
from fairlead.admin.payments.schemas import ExportFile
from fairlead.audit.service import record_audit_entry
from fairlead.banking import exports, incoming, outgoing, retries
from fairlead.banking.models import IncomingTransfer, OutgoingPurpose, OutgoingTransfer
from fairlead.banking.schemas import IncomingTransferInput
from fairlead.contracts.models import Contract
from fairlead.contracts.payments import process_after_commit
from fairlead.core.errors import ForbiddenError
from fairlead.core.money import format_money
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction
from fairlead.escrow.notices import notify_returned_payment
from fairlead.escrow.queries import get_account_holder_id
from fairlead.providers.bank_details import BankDetails


class OwnPaymentError(ForbiddenError):
    code = "own_payment"


async def audit_and_reconcile(
    uow: UnitOfWork, *, staff_id: UUID, action: str, transaction_id: UUID | None, note: str
) -> None:
    """`transaction_id` is the ledger row that `action` concerns, or None for an unmatched credit.

    Raise, which rolls the action back, when `staff_id` is a party to that row's contract.
    """
    subject_id = None
    if transaction_id and (transaction := await uow.session.get(EscrowTransaction, transaction_id)):
        contract = await uow.session.get_one(Contract, transaction.contract_id)
        if staff_id in contract.party_ids:
            raise OwnPaymentError(f"staff_id={staff_id} is a party to contract_id={contract.id}")
        subject_id = get_account_holder_id(contract, transaction)
        process_after_commit(uow, transaction)
    record_audit_entry(
        uow, staff_id=staff_id, action=action, target_id=transaction_id, subject_id=subject_id, note=note
    )


async def audit_outgoing_action(
    uow: UnitOfWork, transfer: OutgoingTransfer, *, staff_id: UUID, action: str, detail: str = ""
) -> None:
    credit = await uow.session.get_one(IncomingTransfer, transfer.incoming_transfer_id)
    amount = format_money(transfer.amount_minor, transfer.currency)
    await audit_and_reconcile(
        uow,
        staff_id=staff_id,
        action=action,
        transaction_id=credit.hold_id if transfer.purpose is OutgoingPurpose.RETURN else transfer.id,
        note=f"{amount} {transfer.purpose} {transfer.reference}. {detail}".strip(),
    )


async def record_incoming_transfer(
    uow: UnitOfWork, *, staff_id: UUID, details: IncomingTransferInput
) -> None:
    credit = await incoming.record_incoming_transfer(uow, details)
    amount = format_money(credit.amount_minor, credit.currency)
    if credit.hold_id is not None and not credit.funds_hold:
        await notify_returned_payment(uow, hold_id=credit.hold_id, amount=amount)
    await audit_and_reconcile(
        uow,
        staff_id=staff_id,
        action="transfer.confirm" if credit.funds_hold else "transfer.return",
        transaction_id=credit.hold_id,
        note=f"{amount} credit {credit.bank_transaction_id}.",
    )


async def mark_transfer_paid(
    uow: UnitOfWork, *, staff_id: UUID, transfer_id: UUID, bank_transaction_id: str
) -> None:
    transfer = await outgoing.mark_transfer_paid(uow, transfer_id, bank_transaction_id=bank_transaction_id)
    await audit_outgoing_action(
        uow, transfer, staff_id=staff_id, action="transfer.mark_paid", detail=f"Debit {bank_transaction_id}."
    )


async def mark_transfer_failed(uow: UnitOfWork, *, staff_id: UUID, transfer_id: UUID, note: str) -> None:
    transfer = await outgoing.mark_transfer_failed(uow, transfer_id, staff_id=staff_id, note=note)
    await audit_outgoing_action(uow, transfer, staff_id=staff_id, action="transfer.mark_failed", detail=note)


async def mark_transfer_returned(
    uow: UnitOfWork, *, staff_id: UUID, transfer_id: UUID, bank_transaction_id: str, note: str
) -> None:
    transfer = await outgoing.mark_transfer_returned(
        uow, transfer_id, staff_id=staff_id, bank_transaction_id=bank_transaction_id, note=note
    )
    await audit_outgoing_action(
        uow,
        transfer,
        staff_id=staff_id,
        action="transfer.mark_returned",
        detail=f"Credit {bank_transaction_id}. {note}",
    )
    if transfer.purpose is not OutgoingPurpose.RETURN:
        await reverse_settlement(uow, transfer)


async def approve_retry(uow: UnitOfWork, *, staff_id: UUID, transfer_id: UUID) -> None:
    transfer = await retries.approve_retry(uow, transfer_id, staff_id=staff_id)
    await audit_outgoing_action(uow, transfer, staff_id=staff_id, action="transfer.approve_retry")


async def mark_previous_attempt_paid(
    uow: UnitOfWork, *, staff_id: UUID, transfer_id: UUID, bank_transaction_id: str
) -> None:
    transfer = await retries.mark_previous_attempt_paid(
        uow, transfer_id, bank_transaction_id=bank_transaction_id
    )
    await audit_outgoing_action(
        uow,
        transfer,
        staff_id=staff_id,
        action="transfer.correct_result",
        detail=f"Debit {bank_transaction_id}.",
    )


async def correct_recipient(
    uow: UnitOfWork, *, staff_id: UUID, transfer_id: UUID, details: BankDetails
) -> None:
    transfer = await outgoing.correct_recipient(uow, transfer_id, details)
    await audit_outgoing_action(
        uow,
        transfer,
        staff_id=staff_id,
        action="transfer.correct_account",
        detail=f"Now to {details.holder_name}.",
    )


async def build_export_file(uow: UnitOfWork, export_id: UUID) -> ExportFile:
    csv = await exports.build_export_csv(uow, export_id)
    return ExportFile(file_name=f"fairlead-transfers-{export_id.hex[-8:]}.csv", csv=csv)


async def export_transfers(uow: UnitOfWork, *, staff_id: UUID, transfer_ids: list[UUID]) -> ExportFile:
    export_id = await exports.export_transfers(uow, transfer_ids)
    file = await build_export_file(uow, export_id)
    record_audit_entry(
        uow,
        staff_id=staff_id,
        action="transfer.export",
        target_id=export_id,
        subject_id=None,
        note=file.file_name,
    )
    return file


async def download_export(uow: UnitOfWork, *, staff_id: UUID, export_id: UUID, note: str) -> ExportFile:
    """Return an existing export again, under the same file name. `note` is the staff member's reason."""
    file = await build_export_file(uow, export_id)
    record_audit_entry(
        uow,
        staff_id=staff_id,
        action="transfer.download_again",
        target_id=export_id,
        subject_id=None,
        note=f"{file.file_name}: {note}",
    )
    return file
