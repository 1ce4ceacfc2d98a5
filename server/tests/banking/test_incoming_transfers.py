import pytest

from tests.banking.factories import create_pending_hold, fetch_queue, record_credit, send_credit
from tests.clients import get_refusal
from tests.contracts.factories import fetch_contract, perform_action
from tests.escrow.factories import fetch_ledger, settle_pending_transactions


async def test_only_the_employer_receives_transfer_instructions(employer, crew):
    contract, _ = await create_pending_hold(employer, crew)

    assert contract["transactions"][0]["instructions"]["iban"] == "GB82 WEST 1234 5698 7654 32"
    assert (await fetch_contract(crew, contract))["transactions"][0]["instructions"] is None


async def test_staff_find_a_hold_by_a_reformatted_reference(employer, crew, staff):
    await create_pending_hold(employer, crew)
    contract, hold_id = await create_pending_hold(employer, crew)
    reference = contract["transactions"][0]["instructions"]["reference"]

    page = await staff.get_json("/admin/payments/holds", query=f"{reference[:6]} {reference[6:]}".lower())

    assert [hold["id"] for hold in page["items"]] == [hold_id]


async def test_exact_credit_funds_the_contract(employer, crew, staff):
    contract, hold_id = await create_pending_hold(employer, crew)

    await record_credit(staff, hold_id)

    assert await fetch_ledger(crew, contract) == [("hold", "succeeded", 100000)]


@pytest.mark.parametrize(("amount_minor", "currency"), [(98500, "EUR"), (100001, "EUR"), (100000, "USD")])
async def test_different_amount_fails_the_hold_and_is_returned(employer, crew, staff, amount_minor, currency):
    contract, hold_id = await create_pending_hold(employer, crew)

    await record_credit(staff, hold_id, amountMinor=amount_minor, currency=currency, returnToSender=True)

    assert (await fetch_contract(employer, contract))["transactions"][0]["failureReason"] == "wrong_amount"
    assert await fetch_queue(staff) == [("return", amount_minor, "3000")]


async def test_credit_after_the_hold_expired_is_returned(employer, crew, staff, clock, runtime):
    contract, hold_id = await create_pending_hold(employer, crew)
    clock.advance_time(days=5)
    await settle_pending_transactions(runtime)

    await record_credit(staff, hold_id, returnToSender=True)

    assert await fetch_ledger(employer, contract) == [("hold", "failed", 100000)]
    assert await fetch_queue(staff) == [("return", 100000, "3000")]


async def test_cancellation_closes_the_reference_at_once(employer, crew, staff):
    contract, _ = await create_pending_hold(employer, crew)

    await perform_action(crew, contract, "cancel")

    [hold] = (await fetch_contract(employer, contract))["transactions"]
    assert (hold["state"], hold["failureReason"], hold["instructions"]) == ("failed", "cancelled", None)
    assert (await staff.get_json("/admin/payments/counts"))["expected"] == 0


async def test_cancellation_tells_the_employer_not_to_pay(employer, crew, providers):
    contract, _ = await create_pending_hold(employer, crew)

    await perform_action(crew, contract, "cancel")

    notice = providers.push.notices[-1]
    assert (notice.user_id, notice.title) == (employer.id, "Don’t send the €1,000.00")


async def test_credit_after_the_contract_was_cancelled_is_returned(employer, crew, staff):
    contract, hold_id = await create_pending_hold(employer, crew)
    await perform_action(crew, contract, "cancel")

    await record_credit(staff, hold_id, returnToSender=True)

    assert await fetch_queue(staff) == [("return", 100000, "3000")]


async def test_employer_is_told_that_a_second_payment_is_returned(employer, crew, staff, providers):
    _, hold_id = await create_pending_hold(employer, crew)
    await record_credit(staff, hold_id)

    await record_credit(staff, hold_id, returnToSender=True)

    notice = providers.push.notices[-1]
    assert (notice.user_id, notice.title) == (employer.id, "We’re sending €1,000.00 back to you")


async def test_unmatched_credit_is_returned(staff):
    await record_credit(staff, None, returnToSender=True)

    assert await fetch_queue(staff) == [("return", 100000, "3000")]


async def test_statement_line_is_recorded_once(employer, crew, staff):
    _, hold_id = await create_pending_hold(employer, crew)
    await record_credit(staff, hold_id, bankTransactionId="FP-1042")

    response = await send_credit(staff, hold_id, bankTransactionId="fp 1042", returnToSender=True)

    assert get_refusal(response) == (409, "transfer_already_recorded")


async def test_staff_cannot_confirm_their_own_payment(create_user, crew, runtime):
    staff_employer = await create_user(mode="employer", is_staff=True)
    contract, hold_id = await create_pending_hold(staff_employer, crew)

    response = await send_credit(staff_employer, hold_id)
    await settle_pending_transactions(runtime)

    assert get_refusal(response) == (403, "own_payment")
    assert await fetch_ledger(crew, contract) == [("hold", "pending", 100000)]


async def test_employer_cannot_confirm_a_payment(employer, crew):
    _, hold_id = await create_pending_hold(employer, crew)

    assert (await send_credit(employer, hold_id)).status_code == 403


async def test_deleted_employer_is_not_notified_of_a_returned_credit(employer, crew, staff, providers):
    contract, hold_id = await create_pending_hold(employer, crew)
    await perform_action(employer, contract, "cancel")
    await employer.request_json("DELETE", "/account")
    providers.push.notices.clear()

    await record_credit(staff, hold_id, returnToSender=True)

    assert providers.push.notices == []
