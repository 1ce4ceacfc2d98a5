import pytest

from fairlead.escrow.polling import claim_pending_transaction_ids
from tests.contracts.factories import (
    create_accepted_contract,
    create_completed_contract,
    create_submitted_contract,
    perform_action,
)
from tests.escrow.factories import create_payout_account, replace_payout_account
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


async def test_release_that_awaits_bank_details_is_not_polled(employer, crew, runtime):
    await create_completed_contract(employer, crew)

    assert await claim_pending_transaction_ids(runtime) == []


async def test_release_is_polled_first_after_its_payout_account_changes(
    create_pending_holds, employer, crew, runtime
):
    await create_payout_account(crew)
    await perform_action(employer, await create_submitted_contract(employer, crew), "confirm")
    [release_id] = await claim_pending_transaction_ids(runtime)
    await create_pending_holds(EscrowMode.PENDING)

    await replace_payout_account(crew)

    assert await claim_pending_transaction_ids(runtime) == [release_id]
