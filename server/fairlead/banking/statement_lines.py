"""Each line of the bank statement is recorded once, by the bank's identifier of the line."""

from sqlalchemy.exc import IntegrityError

from fairlead.banking.errors import TransferAlreadyRecordedError
from fairlead.banking.models import IncomingTransfer, OutgoingTransfer
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.providers.bank_details import remove_separators


async def save_statement_line(
    uow: UnitOfWork, transfer: IncomingTransfer | OutgoingTransfer, bank_transaction_id: str
) -> None:
    """Write `transfer` with `bank_transaction_id`, or raise if another row of its table has that value."""
    constraint_name = f"uq_{transfer.__tablename__}_bank_transaction_id"
    transfer.bank_transaction_id = remove_separators(bank_transaction_id)
    uow.session.add(transfer)
    try:
        await uow.session.flush()
    except IntegrityError as error:
        if constraint_name not in str(error.orig):
            raise
        raise TransferAlreadyRecordedError(
            f"bank_transaction_id={bank_transaction_id} is already recorded", field="bankTransactionId"
        ) from None
