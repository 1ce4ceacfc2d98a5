from tests.contracts.factories import (
    create_accepted_contract,
    create_completed_contract,
    create_funded_contract,
    fetch_contract,
    list_transactions,
    perform_action,
)


async def create_hold(employer, crew, escrow_mode, **overrides):
    contract = await create_accepted_contract(employer, crew, **overrides)
    employer.runtime.providers.escrow.mode = escrow_mode
    await perform_action(employer, contract, "fund")
    return await fetch_contract(employer, contract)


async def test_pending_hold_leaves_contract_accepted_without_fund_action(employer, crew):
    contract = await create_hold(employer, crew, "pending")

    assert (contract["state"], contract["allowedActions"]) == ("accepted", ["cancel"])


async def test_failed_hold_can_be_retried(employer, crew, providers, run_scheduler):
    contract = await create_hold(employer, crew, "fail")
    providers.escrow.mode = "succeed"

    await perform_action(employer, contract, "fund")
    await run_scheduler()

    contract = await fetch_contract(employer, contract)
    assert contract["state"] == "funded"
    assert list_transactions(contract) == [("hold", "failed", 100000), ("hold", "succeeded", 100000)]


async def test_repeated_fund_after_timeout_takes_one_hold(employer, crew, providers, run_scheduler):
    contract = await create_hold(employer, crew, "timeout")
    await perform_action(employer, contract, "fund")
    await perform_action(employer, contract, "fund")

    providers.escrow.mode = "succeed"
    await run_scheduler()

    assert (await fetch_contract(employer, contract))["state"] == "funded"
    assert providers.escrow.list_moved_amounts("hold") == [100000]


async def test_pending_hold_postpones_funding_deadline(employer, crew, providers, clock, run_scheduler):
    contract = await create_hold(employer, crew, "pending", startDate="2027-03-02")
    clock.advance_time(days=4)
    await run_scheduler()
    assert (await fetch_contract(crew, contract))["state"] == "accepted"

    providers.escrow.mode = "succeed"
    await run_scheduler()

    assert (await fetch_contract(crew, contract))["state"] == "in_progress"


async def test_hold_pending_for_five_days_cancels_overdue_contract(employer, crew, clock, run_scheduler):
    contract = await create_hold(employer, crew, "pending", startDate="2027-03-02", endDate="2027-03-02")
    clock.advance_time(days=5)

    await run_scheduler()

    contract = await fetch_contract(crew, contract)
    assert contract["cancelReason"] == "not_funded"
    assert list_transactions(contract) == [("hold", "failed", 20000)]


async def test_hold_that_succeeds_after_cancellation_is_refunded(employer, crew, providers, run_scheduler):
    contract = await create_hold(employer, crew, "timeout")
    await perform_action(crew, contract, "cancel")

    providers.escrow.mode = "succeed"
    await run_scheduler()
    await run_scheduler()

    contract = await fetch_contract(employer, contract)
    assert contract["state"] == "cancelled"
    assert list_transactions(contract) == [("hold", "succeeded", 100000), ("refund", "succeeded", 100000)]


async def test_cancellation_refunds_whole_amount(employer, crew, providers, run_scheduler):
    contract = await create_funded_contract(employer, crew, employerCoversFee=True)

    await perform_action(crew, contract, "cancel")
    await run_scheduler()

    assert providers.escrow.list_moved_amounts("refund") == [111111]


async def test_completion_releases_amount_minus_rounded_down_fee(employer, payable_crew):
    contract = await create_completed_contract(employer, payable_crew, rateUnit="fixed", rateMinor=1005)

    assert list_transactions(contract) == [
        ("hold", "succeeded", 1005),
        ("release", "succeeded", 905),
        ("fee", "succeeded", 100),
    ]


async def test_contract_completes_without_payout_account(employer, crew):
    contract = await fetch_contract(crew, await create_completed_contract(employer, crew))

    assert (contract["state"], contract["needsPayoutAccount"]) == ("completed", True)
    assert contract["transactions"][-1]["status"] == "awaiting_bank_details"
