import pytest

from fairlead.escrow.polling import claim_pending_transaction_ids
from tests.contracts.factories import create_accepted_contract
from tests.fakes.escrow import EscrowMode


@pytest.fixture
def create_pending_holds(employer, crew, providers, monkeypatch):
    """Create two pending holds, which is one more than a batch."""
    monkeypatch.setattr("fairlead.escrow.polling.POLL_BATCH_SIZE", 1)

    async def create_holds(mode):
        providers.escrow.mode = mode
        for _ in range(2):
            contract = await create_accepted_contract(employer, crew)
            await employer.post_json(f"/contracts/{contract['id']}/fund")

    return create_holds


async def test_acknowledged_rows_are_polled_in_rotation(create_pending_holds, runtime):
    await create_pending_holds(EscrowMode.PENDING)

    [first_id] = await claim_pending_transaction_ids(runtime)
    [second_id] = await claim_pending_transaction_ids(runtime)

    assert first_id != second_id


async def test_unacknowledged_rows_are_not_limited_to_a_batch(create_pending_holds, runtime):
    await create_pending_holds(EscrowMode.TIMEOUT)

    assert len(await claim_pending_transaction_ids(runtime)) == 2


async def test_expired_holds_are_not_limited_to_a_batch(create_pending_holds, runtime, clock):
    await create_pending_holds(EscrowMode.PENDING)
    clock.advance_time(days=30)

    assert len(await claim_pending_transaction_ids(runtime)) == 2
