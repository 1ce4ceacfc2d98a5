"""The CSV files that staff upload to the bank."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from uuid_utils.compat import uuid7

from fairlead.banking.errors import ExportAlreadyProcessedError, TransferNotQueuedError
from fairlead.banking.models import OutgoingState, OutgoingTransfer
from fairlead.banking.provider import get_cipher
from fairlead.core.csv_export import BYTE_ORDER_MARK, format_csv_rows
from fairlead.core.errors import NotFoundError
from fairlead.core.money import convert_to_major_units
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.providers.bank_details import BankDetails

# A bank detects a repeated upload by the first two columns. Both fit ISO 20022's limit of 35 characters.
CSV_HEADER = (
    "batch_id",
    "end_to_end_id",
    "reference",
    "name",
    "iban",
    "account_number",
    "bank_code",
    "amount",
    "currency",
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


def build_csv_row(export_id: UUID, transfer: OutgoingTransfer, recipient: BankDetails) -> tuple[str, ...]:
    return (
        export_id.hex,
        transfer.id.hex,
        transfer.reference,
        recipient.holder_name,
        recipient.iban or "",
        recipient.account_number or "",
        recipient.bank_code or "",
        str(convert_to_major_units(transfer.amount_minor, transfer.currency)),
        transfer.currency,
    )


async def build_export_csv(uow: UnitOfWork, export_id: UUID) -> str:
    """Return the export's unresolved transfers, unless a paid one proves that the bank has the file."""
    result = await uow.session.scalars(
        select(OutgoingTransfer).filter_by(export_id=export_id).order_by(OutgoingTransfer.id)
    )
    transfers = result.all()
    if any(transfer.state is OutgoingState.PAID or transfer.return_credit_id for transfer in transfers):
        raise ExportAlreadyProcessedError(f"the bank has paid a transfer of export_id={export_id}")

    cipher = get_cipher(uow.runtime)
    rows = [
        build_csv_row(export_id, transfer, cipher.decrypt_details(transfer.encrypted_recipient))
        for transfer in transfers
        if transfer.state is OutgoingState.EXPORTED
    ]
    if not rows:
        raise NotFoundError(f"export_id={export_id} has no unresolved transfers")
    return BYTE_ORDER_MARK + format_csv_rows([CSV_HEADER, *rows])
