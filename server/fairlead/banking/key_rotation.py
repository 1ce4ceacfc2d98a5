"""Re-encrypts stored bank details with the primary key, in short transactions beside running servers."""

from dataclasses import dataclass
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from fairlead.banking.models import BankAccount, IncomingTransfer, OutgoingTransfer
from fairlead.banking.provider import get_cipher
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work

BATCH_SIZE = 500
ENCRYPTED_COLUMNS = (
    BankAccount.encrypted_details,
    IncomingTransfer.encrypted_sender,
    OutgoingTransfer.encrypted_recipient,
)


@dataclass
class RotationCounts:
    rotated_count: int = 0
    # Values that no configured key decrypts. They are left unchanged.
    unreadable_count: int = 0


async def rotate_batch(
    uow: UnitOfWork, column: InstrumentedAttribute[bytes], after_id: UUID, counts: RotationCounts
) -> UUID | None:
    """Rotate `column` in the rows that follow `after_id`. Return the last id, or None if there is no row."""
    cipher = get_cipher(uow.runtime)
    model = column.parent.entity
    last_id = None
    for row in await uow.session.scalars(
        select(model)
        .where(model.id > after_id)
        .order_by(model.id)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    ):
        last_id = row.id
        ciphertext = getattr(row, column.key)
        if cipher.uses_primary_key(ciphertext):
            continue
        try:
            setattr(row, column.key, cipher.rotate_ciphertext(ciphertext))
            counts.rotated_count += 1
        except InvalidToken:
            counts.unreadable_count += 1
    return last_id


async def rotate_bank_details(runtime: Runtime) -> RotationCounts:
    counts = RotationCounts()
    for column in ENCRYPTED_COLUMNS:
        after_id: UUID | None = UUID(int=0)
        while after_id is not None:
            async with begin_unit_of_work(runtime) as uow:
                after_id = await rotate_batch(uow, column, after_id, counts)
    return counts
