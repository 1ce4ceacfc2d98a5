import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from dev.escrow import EXAMPLE_BANKING_SETTINGS
from fairlead.banking import key_rotation
from fairlead.banking.cipher import BankDetailsCipher
from fairlead.banking.key_rotation import ENCRYPTED_COLUMNS, RotationCounts, rotate_bank_details
from fairlead.schema import load_metadata
from tests.banking.factories import fetch_queue, record_credit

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


def test_rotation_covers_every_encrypted_column():
    columns = (column for table in load_metadata().tables.values() for column in table.columns)

    assert {str(column) for column in columns if column.name.startswith("encrypted_")} == {
        str(attribute.expression) for attribute in ENCRYPTED_COLUMNS
    }
