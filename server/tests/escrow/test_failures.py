import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.escrow.models import EscrowTransaction
from fairlead.escrow.tasks import retry_failed_settlements
from tests.contracts.factories import (
    create_accepted_contract,
    create_completed_contract,
    create_submitted_contract,
    fetch_contract,
    perform_action,
)
from tests.escrow.factories import create_payout_account, fetch_ledger, settle_pending_transactions
from tests.fakes.escrow import EscrowMode


@pytest.fixture
async def contract_with_failed_release(employer, crew, providers):
    await create_payout_account(crew)
    contract = await create_submitted_contract(employer, crew)
    providers.escrow.mode = EscrowMode.FAIL
    await perform_action(employer, contract, "confirm")
    return contract


async def test_concurrent_schedulers_retry_a_failed_release_once(
    contract_with_failed_release, crew, providers, clock, runtime
):
    providers.escrow.mode = EscrowMode.SUCCEED
    clock.advance_time(minutes=15)

    await asyncio.gather(retry_failed_settlements(runtime), retry_failed_settlements(runtime))
    await settle_pending_transactions(runtime)

    assert await fetch_ledger(crew, contract_with_failed_release) == [
        ("hold", "succeeded", 100000),
        ("release", "failed", 90000),
        ("release", "succeeded", 90000),
        ("fee", "succeeded", 10000),
    ]


async def test_failed_release_is_not_retried_before_its_delay(
    contract_with_failed_release, crew, clock, runtime
):
    clock.advance_time(minutes=14)

    await retry_failed_settlements(runtime)

    assert (await fetch_ledger(crew, contract_with_failed_release))[1:] == [("release", "failed", 90000)]


async def test_second_failure_has_a_longer_delay(contract_with_failed_release, staff, clock, runtime):
    clock.advance_time(minutes=15)
    await retry_failed_settlements(runtime)
    await settle_pending_transactions(runtime)

    page = await staff.get_json("/admin/payments/failed-settlements")

    assert [(row["attemptNumber"], row["retryAt"]) for row in page["items"]] == [(2, "2027-03-01T13:15:00Z")]


async def test_hold_that_succeeded_during_a_timeout_does_not_expire(
    employer, crew, providers, clock, runtime
):
    contract = await create_accepted_contract(employer, crew)
    providers.escrow.mode = EscrowMode.TIMEOUT
    await perform_action(employer, contract, "fund")
    clock.advance_time(days=6)
    await settle_pending_transactions(runtime)

    providers.escrow.mode = EscrowMode.SUCCEED
    await settle_pending_transactions(runtime)

    assert (await fetch_contract(employer, contract))["state"] == "funded"


@pytest.mark.parametrize("kind", ["hold", "release", "refund", "fee"])
async def test_database_refuses_a_second_active_transaction(employer, crew, runtime, kind):
    await create_payout_account(crew)
    contract = await create_completed_contract(employer, crew)
    duplicate = EscrowTransaction(
        contract_id=contract["id"], kind=kind, amount_minor=1, currency="EUR", created_at=runtime.clock.now()
    )

    with pytest.raises(IntegrityError, match="uq_escrow_transaction"):
        async with begin_unit_of_work(runtime) as uow:
            uow.session.add(duplicate)
