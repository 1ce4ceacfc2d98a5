"""Concurrent requests and tasks. Each has its own database connection."""

import asyncio

import pytest

from fairlead.contracts.access import lock_contracts
from fairlead.contracts.models import Contract
from fairlead.contracts.tasks import apply_passed_deadlines, reconcile_pending_transactions
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_disputed_contract,
    create_offer,
    create_submitted_contract,
    fetch_contract,
    list_transactions,
    perform_action,
    send_action,
)
from tests.jobs.factories import create_job
from tests.races import run_race, wait_for_blocked_connections
from tests.rewards.factories import fetch_xp

RELEASED_TRANSACTIONS = [
    ("hold", "succeeded", 100000),
    ("release", "succeeded", 90000),
    ("fee", "succeeded", 10000),
]


async def test_concurrent_funds_take_one_hold(employer, crew, providers, runtime, run_scheduler):
    contract = await create_accepted_contract(employer, crew)

    await run_race(
        runtime, Contract, send_action(employer, contract, "fund"), send_action(employer, contract, "fund")
    )
    await run_scheduler()

    assert list_transactions(await fetch_contract(employer, contract)) == [("hold", "succeeded", 100000)]
    assert providers.escrow.list_moved_amounts("hold") == [100000]


async def test_concurrent_reconciliations_fund_contract_once(employer, crew, runtime):
    contract = await perform_action(employer, await create_accepted_contract(employer, crew), "fund")

    await run_race(
        runtime, Contract, reconcile_pending_transactions(runtime), reconcile_pending_transactions(runtime)
    )

    timeline = (await fetch_contract(employer, contract))["timeline"]
    assert [entry["action"] for entry in timeline] == ["propose", "accept", "fund"]


@pytest.mark.parametrize(
    ("actions", "expected_code"),
    [(["accept", "counter"], "contract_action_not_allowed"), (["counter", "accept"], "offer_superseded")],
)
async def test_only_first_of_accept_and_counter_succeeds(employer, crew, runtime, actions, expected_code):
    contract = await create_offer(employer, crew)

    responses = await run_race(
        runtime, Contract, *(send_action(crew, contract, action) for action in actions)
    )

    assert [get_refusal(response) for response in responses] == [(200, None), (409, expected_code)]


async def test_only_one_acceptance_takes_last_position(employer, crew, unrelated_user, runtime):
    job = await create_job(employer, positions=1)
    first = await create_offer(employer, crew, jobId=job["id"])
    second = await create_offer(employer, unrelated_user, jobId=job["id"])

    responses = await run_race(
        runtime, Contract, send_action(crew, first, "accept"), send_action(unrelated_user, second, "accept")
    )

    assert {get_refusal(response) for response in responses} == {(200, None), (409, "job_filled")}


async def test_confirm_and_two_schedulers_complete_once(
    employer, payable_crew, runtime, clock, run_scheduler
):
    contract = await create_submitted_contract(employer, payable_crew)
    clock.advance_time(hours=72, seconds=-1)
    async with begin_unit_of_work(runtime) as uow:
        await lock_contracts(uow)
        confirmation = asyncio.create_task(send_action(employer, contract, "confirm"))
        await wait_for_blocked_connections(runtime, 1)
        clock.advance_time(seconds=1)

    await asyncio.gather(confirmation, apply_passed_deadlines(runtime), apply_passed_deadlines(runtime))
    await asyncio.gather(run_scheduler(), run_scheduler())

    assert list_transactions(await fetch_contract(employer, contract)) == RELEASED_TRANSACTIONS
    assert await fetch_xp(payable_crew) == 100


async def test_two_schedulers_complete_once(employer, payable_crew, clock, run_scheduler):
    contract = await create_submitted_contract(employer, payable_crew)
    clock.advance_time(hours=72)

    await asyncio.gather(run_scheduler(), run_scheduler())

    assert list_transactions(await fetch_contract(employer, contract)) == RELEASED_TRANSACTIONS
    assert await fetch_xp(payable_crew) == 100


@pytest.mark.parametrize(
    ("actions", "expected_releases"), [(["dispute", "confirm"], []), (["confirm", "dispute"], [90000])]
)
async def test_only_first_of_dispute_and_release_succeeds(
    employer, payable_crew, providers, runtime, run_scheduler, actions, expected_releases
):
    contract = await create_submitted_contract(employer, payable_crew)

    responses = await run_race(
        runtime, Contract, *(send_action(employer, contract, action) for action in actions)
    )
    await run_scheduler()

    assert [response.status_code for response in responses] == [200, 409]
    assert providers.escrow.list_moved_amounts("release") == expected_releases


async def test_only_first_staff_resolution_moves_money(employer, payable_crew, staff, runtime, run_scheduler):
    contract = await create_disputed_contract(employer, payable_crew)

    await run_race(
        runtime, Contract, send_action(staff, contract, "release"), send_action(staff, contract, "refund")
    )
    await run_scheduler()

    assert list_transactions(await fetch_contract(employer, contract)) == RELEASED_TRANSACTIONS
