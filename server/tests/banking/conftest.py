from dataclasses import replace

import pytest

from dev.escrow import EXAMPLE_BANKING_SETTINGS
from fairlead.banking.provider import BankTransferEscrowProvider
from fairlead.core.database import create_database_engine


@pytest.fixture(scope="session")
async def bank_provider(database_url, clock):
    engine = create_database_engine(database_url, pool_size=2)
    yield BankTransferEscrowProvider(EXAMPLE_BANKING_SETTINGS, engine, clock)
    await engine.dispose()


@pytest.fixture(autouse=True)
def use_bank_provider(monkeypatch, runtime, providers, bank_provider):
    monkeypatch.setattr(runtime, "providers", replace(providers, escrow=bank_provider))
