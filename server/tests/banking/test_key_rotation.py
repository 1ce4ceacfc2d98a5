import asyncio
from uuid import UUID

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from dev.escrow import EXAMPLE_BANKING_SETTINGS
from fairlead.banking import key_rotation
from fairlead.banking.cipher import BankDetailsCipher
from fairlead.banking.key_rotation import ENCRYPTED_COLUMNS, RotationCounts, rotate_bank_details
from fairlead.banking.outgoing import correct_recipient, lock_transfer
from fairlead.banking.retries import approve_retry
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.providers.bank_details import BankDetails
from fairlead.schema import load_metadata
from tests.banking.factories import fetch_queue, fetch_transfers, record_credit
from tests.escrow.factories import ACCOUNT_NUMBER_DETAILS
from tests.races import wait_for_blocked_connections

OLD_KEY = EXAMPLE_BANKING_SETTINGS.bank_encryption_key
NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture
def set_keys(payout, monkeypatch, bank_provider):
    """Return a function that replaces the keys. `payout` has stored one value in each encrypted column."""
    return lambda *keys: monkeypatch.setattr(bank_provider, "cipher", BankDetailsCipher(*keys))


async def test_fallback_key_decrypts_before_the_rotation(set_keys, staff):
    set_keys(NEW_KEY, OLD_KEY)

    assert await fetch_queue(staff) == [("payout", 90000, "2606")]


async def test_new_key_alone_decrypts_after_the_rotation(set_keys, staff, runtime):
    set_keys(NEW_KEY, OLD_KEY)
    await rotate_bank_details(runtime)

    set_keys(NEW_KEY)

    assert await fetch_queue(staff) == [("payout", 90000, "2606")]


async def test_rotation_continues_past_the_first_batch(set_keys, staff, runtime, monkeypatch):
    await record_credit(staff, None, returnToSender=True)
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 1)
    set_keys(NEW_KEY, OLD_KEY)

    assert await rotate_bank_details(runtime) == RotationCounts(rotated_count=5, unreadable_count=0)


async def test_second_rotation_changes_nothing(set_keys, runtime):
    set_keys(NEW_KEY, OLD_KEY)
    await rotate_bank_details(runtime)

    assert await rotate_bank_details(runtime) == RotationCounts(rotated_count=0, unreadable_count=0)


async def test_rotation_without_the_old_key_counts_unreadable_values(set_keys, runtime):
    set_keys(NEW_KEY)

    assert await rotate_bank_details(runtime) == RotationCounts(rotated_count=0, unreadable_count=3)


async def test_rotation_does_not_deadlock_with_the_approval_of_a_retry(
    set_keys, retry, second_staff, runtime
):
    set_keys(NEW_KEY, OLD_KEY)
    retry_id = UUID(retry["id"])

    async with begin_unit_of_work(runtime) as uow:
        await lock_transfer(uow, retry_id)
        rotation = asyncio.create_task(rotate_bank_details(runtime))
        await wait_for_blocked_connections(runtime, 1)
        await approve_retry(uow, retry_id, staff_id=second_staff.id)

    assert await rotation == RotationCounts(rotated_count=4, unreadable_count=0)


async def test_rotation_keeps_a_concurrent_correction(set_keys, staff, runtime):
    await record_credit(staff, None, returnToSender=True)
    _, transfer = await fetch_transfers(staff, "queued")
    set_keys(NEW_KEY, OLD_KEY)

    async with begin_unit_of_work(runtime) as uow:
        await lock_transfer(uow, UUID(transfer["id"]))
        rotation = asyncio.create_task(rotate_bank_details(runtime))
        await wait_for_blocked_connections(runtime, 1)
        await correct_recipient(uow, UUID(transfer["id"]), BankDetails.model_validate(ACCOUNT_NUMBER_DETAILS))
    await rotation

    assert (await fetch_queue(staff))[1] == ("return", 100000, "5678")


def test_rotation_covers_every_encrypted_column():
    columns = (column for table in load_metadata().tables.values() for column in table.columns)

    assert {str(column) for column in columns if column.name.startswith("encrypted_")} == {
        str(attribute.expression) for attribute in ENCRYPTED_COLUMNS
    }
