"""Re-encrypts stored bank details with the primary key, beside running servers.

Each value has its own transaction, which locks one row and therefore cannot deadlock with a request.
"""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from fairlead.banking.models import BankAccount, IncomingTransfer, OutgoingTransfer
from fairlead.banking.provider import get_cipher
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import begin_unit_of_work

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


async def iterate_ciphertexts(
    runtime: Runtime, column: InstrumentedAttribute[bytes]
) -> AsyncIterator[tuple[UUID, bytes]]:
    """Yield the id and the value of `column` for every row, without holding a transaction."""
    id_column = column.parent.entity.id
    statement = select(id_column, column).order_by(id_column).limit(BATCH_SIZE)
    last_id = UUID(int=0)
    while True:
        async with begin_unit_of_work(runtime) as uow:
            rows = (await uow.session.execute(statement.where(id_column > last_id))).all()
        if not rows:
            return
        for row_id, ciphertext in rows:
            yield row_id, ciphertext
        last_id = rows[-1].id


async def rotate_value(runtime: Runtime, column: InstrumentedAttribute[bytes], row_id: UUID) -> None:
    async with begin_unit_of_work(runtime) as uow:
        if row := await uow.session.get(column.parent.mapper, row_id, with_for_update={"key_share": True}):
            setattr(row, column.key, get_cipher(runtime).rotate_ciphertext(getattr(row, column.key)))


async def rotate_bank_details(runtime: Runtime) -> RotationCounts:
    cipher = get_cipher(runtime)
    counts = RotationCounts()
    for column in ENCRYPTED_COLUMNS:
        async for row_id, ciphertext in iterate_ciphertexts(runtime, column):
            if cipher.uses_primary_key(ciphertext):
                continue
            try:
                await rotate_value(runtime, column, row_id)
                counts.rotated_count += 1
            except InvalidToken:
                counts.unreadable_count += 1
    return counts
