"""Concurrent staff actions. Each has its own database connection."""

from unittest.mock import patch
from uuid import UUID

import pytest

from fairlead.banking.models import BankHold, OutgoingTransfer
from fairlead.contracts import payments
from fairlead.contracts.models import Contract
from tests.banking.factories import (
    create_pending_hold,
    export_queue,
    fetch_queue,
    perform_transfer_action,
    resolve_queue,
    send_credit,
    send_export,
    send_transfer_action,
)
from tests.clients import get_refusal
from tests.contracts.factories import send_action
from tests.escrow.factories import fetch_ledger
from tests.races import run_race

RETURNED_TRANSACTIONS = [
    ("release", "failed", 90000),
    ("fee", "failed", 10000),
    ("release", "pending", 90000),
]


async def test_second_confirmation_of_one_hold_returns_no_money(employer, crew, staff, runtime):
    _, hold_id = await create_pending_hold(employer, crew)

    _, second = await run_race(runtime, BankHold, send_credit(staff, hold_id), send_credit(staff, hold_id))

    assert get_refusal(second) == (409, "transfer_outcome_changed")
    assert await fetch_queue(staff) == []


async def test_credit_just_before_the_reference_closes_is_refunded(employer, crew, staff, runtime):
    contract, hold_id = await create_pending_hold(employer, crew)

    await run_race(runtime, BankHold, send_credit(staff, hold_id), send_action(crew, contract, "cancel"))

    assert await fetch_queue(staff) == [("refund", 100000, "3000")]


async def test_credit_just_after_the_reference_closes_does_not_fund_it(employer, crew, staff, runtime):
    contract, hold_id = await create_pending_hold(employer, crew)

    _, credit = await run_race(
        runtime, BankHold, send_action(crew, contract, "cancel"), send_credit(staff, hold_id)
    )

    assert get_refusal(credit) == (409, "transfer_outcome_changed")
    assert await fetch_ledger(employer, contract) == [("hold", "failed", 100000)]


async def test_transfer_is_in_only_the_first_of_two_exports(payout, staff, runtime):
    responses = await run_race(
        runtime, OutgoingTransfer, send_export(staff, payout), send_export(staff, payout)
    )

    assert [response.status_code for response in responses] == [201, 409]


@pytest.mark.parametrize(
    ("results", "expected_state"), [(["paid", "failed"], "succeeded"), (["failed", "paid"], "failed")]
)
async def test_only_the_first_of_two_results_is_recorded(
    contract, payout, crew, staff, runtime, results, expected_state
):
    await export_queue(staff)

    _, second = await run_race(
        runtime, OutgoingTransfer, *(send_transfer_action(staff, payout, result) for result in results)
    )

    assert get_refusal(second) == (409, "transfer_not_exported")
    assert (await fetch_ledger(crew, contract))[1] == ("release", expected_state, 90000)


async def test_export_just_after_a_correction_is_refused(retry, staff, second_staff, runtime):
    await perform_transfer_action(second_staff, retry, "approval")
    correction = send_transfer_action(staff, retry, "previous-attempt/paid")

    responses = await run_race(runtime, OutgoingTransfer, correction, send_export(second_staff, retry))

    assert [response.status_code for response in responses] == [204, 409]


async def test_correction_just_after_an_export_is_refused(retry, staff, second_staff, runtime):
    await perform_transfer_action(second_staff, retry, "approval")
    correction = send_transfer_action(staff, retry, "previous-attempt/paid")

    responses = await run_race(runtime, OutgoingTransfer, send_export(second_staff, retry), correction)

    assert [response.status_code for response in responses] == [201, 409]


async def test_two_returns_of_one_payout_open_one_retry(contract, payout, crew, staff, runtime):
    await resolve_queue(staff, "paid")

    await run_race(
        runtime, OutgoingTransfer, *(send_transfer_action(staff, payout, "returned") for _ in range(2))
    )

    assert (await fetch_ledger(crew, contract))[1:] == RETURNED_TRANSACTIONS


async def test_success_that_reaches_the_ledger_after_the_return_is_ignored(
    contract, payout, crew, staff, runtime
):
    with patch.object(payments, "record_result", side_effect=RuntimeError("simulated crash")):
        await resolve_queue(staff, "paid")
    reconciliation = payments.process_escrow_transaction(runtime, UUID(payout["id"]))
    paid_response = await payments.call_provider(runtime, UUID(payout["id"]))

    with patch.object(payments, "call_provider", return_value=paid_response):
        await run_race(runtime, Contract, send_transfer_action(staff, payout, "returned"), reconciliation)

    assert (await fetch_ledger(crew, contract))[1:] == [
        ("release", "failed", 90000),
        ("release", "pending", 90000),
    ]
