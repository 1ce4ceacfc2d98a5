from dataclasses import replace

import pytest

from dev.escrow import EXAMPLE_BANKING_SETTINGS
from fairlead.banking.provider import BankTransferEscrowProvider
from fairlead.core.database import create_database_engine
from tests.banking.factories import create_queued_payout, fetch_transfers, resolve_queue
from tests.escrow.factories import create_payout_account


@pytest.fixture(scope="session")
async def bank_provider(database_url, clock):
    engine = create_database_engine(database_url, pool_size=2)
    yield BankTransferEscrowProvider(EXAMPLE_BANKING_SETTINGS, engine, clock)
    await engine.dispose()


@pytest.fixture(autouse=True)
def use_bank_provider(monkeypatch, runtime, providers, bank_provider):
    monkeypatch.setattr(runtime, "providers", replace(providers, escrow=bank_provider))


@pytest.fixture
async def second_staff(create_user):
    return await create_user(is_staff=True, has_profile=False)


@pytest.fixture
async def contract(employer, crew, staff):
    await create_payout_account(crew)
    return await create_queued_payout(employer, crew, staff)


@pytest.fixture
async def payout(contract, staff):
    [transfer] = await fetch_transfers(staff, "queued")
    return transfer


@pytest.fixture
async def retry(payout, staff, clock, run_scheduler):
    """The second attempt of `payout`, 15 minutes after `staff` marked the first as failed."""
    await resolve_queue(staff, "failed")
    clock.advance_time(minutes=15)
    await run_scheduler()
    [transfer] = await fetch_transfers(staff, "in_review")
    return transfer
