"""An outgoing transfer moves one way: queued, exported, then paid or failed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from uuid_utils.compat import uuid7

from fairlead.banking.errors import TransferNotExportedError, TransferNotQueuedError
from fairlead.banking.models import IncomingTransfer, OutgoingPurpose, OutgoingState, OutgoingTransfer
from fairlead.banking.provider import get_cipher
from fairlead.banking.references import generate_reference
from fairlead.core.csv_export import BYTE_ORDER_MARK, format_csv_rows
from fairlead.core.errors import ForbiddenError, NotFoundError
from fairlead.core.money import convert_to_major_units
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.providers.bank_details import BankDetails, validate_bank_details

CSV_HEADER = ("reference", "name", "iban", "account_number", "bank_code", "amount", "currency")


def queue_return(uow: UnitOfWork, credit: IncomingTransfer) -> None:
    uow.session.add(
        OutgoingTransfer(
            incoming_transfer_id=credit.id,
            purpose=OutgoingPurpose.RETURN,
            amount_minor=credit.amount_minor,
            currency=credit.currency,
            encrypted_recipient=credit.encrypted_sender,
            reference=generate_reference(),
            created_at=uow.now,
        )
    )


async def export_transfers(uow: UnitOfWork, transfer_ids: Iterable[UUID]) -> UUID:
    """Put all of `transfer_ids` in a new export, or none if one of them is not queued. Return its id."""
    export_id = uuid7()
    distinct_ids = set(transfer_ids)
    exported_ids = await uow.session.scalars(
        update(OutgoingTransfer)
        .where(OutgoingTransfer.id.in_(distinct_ids), OutgoingTransfer.state == OutgoingState.QUEUED)
        .values(state=OutgoingState.EXPORTED, export_id=export_id, exported_at=uow.now)
        .returning(OutgoingTransfer.id)
    )
    if skipped_ids := distinct_ids - set(exported_ids):
        raise TransferNotQueuedError(f"transfer_id={min(skipped_ids)} is not queued")
    return export_id


def build_csv_row(transfer: OutgoingTransfer, recipient: BankDetails) -> tuple[str, ...]:
    return (
        transfer.reference,
        recipient.holder_name,
        recipient.iban or "",
        recipient.account_number or "",
        recipient.bank_code or "",
        str(convert_to_major_units(transfer.amount_minor, transfer.currency)),
        transfer.currency,
    )


async def build_export_csv(uow: UnitOfWork, export_id: UUID) -> str:
    """Return the export's unresolved transfers, so that a repeated download omits paid and failed ones."""
    cipher = get_cipher(uow.runtime)
    transfers = await uow.session.scalars(
        select(OutgoingTransfer)
        .filter_by(export_id=export_id, state=OutgoingState.EXPORTED)
        .order_by(OutgoingTransfer.id)
    )
    rows = [
        build_csv_row(transfer, cipher.decrypt_details(transfer.encrypted_recipient))
        for transfer in transfers
    ]
    if not rows:
        raise NotFoundError(f"export_id={export_id} has no unresolved transfers")
    return BYTE_ORDER_MARK + format_csv_rows([CSV_HEADER, *rows])


async def lock_transfer(uow: UnitOfWork, transfer_id: UUID) -> OutgoingTransfer:
    transfer = await uow.session.get(OutgoingTransfer, transfer_id, with_for_update=True)
    if transfer is None:
        raise NotFoundError(f"transfer_id={transfer_id} does not exist")
    return transfer


async def resolve_transfer(uow: UnitOfWork, transfer_id: UUID, state: OutgoingState) -> OutgoingTransfer:
    transfer = await lock_transfer(uow, transfer_id)
    if transfer.state is not OutgoingState.EXPORTED:
        raise TransferNotExportedError(f"transfer_id={transfer_id} has state={transfer.state}")
    transfer.state = state
    transfer.resolved_at = uow.now
    return transfer


async def mark_transfer_paid(uow: UnitOfWork, transfer_id: UUID) -> OutgoingTransfer:
    return await resolve_transfer(uow, transfer_id, OutgoingState.PAID)


async def mark_transfer_failed(uow: UnitOfWork, transfer_id: UUID, note: str) -> OutgoingTransfer:
    """The ledger retries a failed payout or refund. A return has no ledger row, so it is queued here."""
    transfer = await resolve_transfer(uow, transfer_id, OutgoingState.FAILED)
    transfer.failure_note = note
    await uow.session.flush()
    if transfer.purpose is OutgoingPurpose.RETURN:
        queue_return(uow, await uow.session.get_one(IncomingTransfer, transfer.incoming_transfer_id))
    return transfer


async def correct_recipient(uow: UnitOfWork, transfer_id: UUID, details: BankDetails) -> OutgoingTransfer:
    """Replace the sender's account for a queued refund or return, and for its later retries."""
    ciphertext = get_cipher(uow.runtime).encrypt_details(validate_bank_details(details))
    transfer = await lock_transfer(uow, transfer_id)
    if transfer.purpose is OutgoingPurpose.PAYOUT:
        raise ForbiddenError(f"transfer_id={transfer_id} is a payout; only its owner changes the account")
    if transfer.state is not OutgoingState.QUEUED:
        raise TransferNotQueuedError(f"transfer_id={transfer_id} has state={transfer.state}")
    credit = await uow.session.get_one(IncomingTransfer, transfer.incoming_transfer_id)
    credit.encrypted_sender = transfer.encrypted_recipient = ciphertext
    return transfer
