import pytest

from fairlead.escrow.tasks import check_money_invariant, send_payout_account_reminders
from tests.banking.factories import (
    create_pending_hold,
    create_queued_payout,
    export_queue,
    fetch_queue,
    fetch_transfers,
    perform_transfer_action,
    record_credit,
    resolve_queue,
    send_credit,
    send_transfer_action,
)
from tests.clients import get_refusal
from tests.contracts.factories import fetch_contract, perform_action
from tests.escrow.factories import (
    ACCOUNT_NUMBER_DETAILS,
    create_payout_account,
    fetch_ledger,
    replace_payout_account,
)


@pytest.fixture
async def paid_payout(payout, staff):
    await export_queue(staff)
    await perform_transfer_action(staff, payout, "paid", bankTransactionId="DB-1")
    return payout


@pytest.fixture
async def returned_payout(paid_payout, staff):
    await perform_transfer_action(staff, paid_payout, "returned", bankTransactionId="RT-1")
    return paid_payout


async def test_return_puts_the_whole_amount_back_in_escrow(returned_payout, staff):
    [ledger] = (await staff.get_json("/admin/dashboard"))["ledgers"]

    assert (ledger["balanceMinor"], ledger["releasedMinor"], ledger["feeMinor"]) == (100000, 0, 0)


async def test_return_keeps_the_money_invariant(returned_payout, staff, runtime):
    await check_money_invariant(runtime)

    check = (await staff.get_json("/admin/dashboard"))["invariantCheck"]
    assert (check["contractCount"], check["violatingContractIds"]) == (1, [])


async def test_crew_is_told_of_the_return(returned_payout, crew, providers):
    notice = providers.push.notices[-1]

    assert (notice.user_id, notice.title) == (crew.id, "Your bank sent your payout back")


async def test_returned_payout_waits_for_new_bank_details(
    contract, returned_payout, crew, clock, run_scheduler
):
    clock.advance_time(days=2)
    await run_scheduler()

    assert (await fetch_contract(crew, contract))["transactions"][-1]["status"] == "awaiting_bank_details"


async def test_staff_see_why_a_returned_payout_waits(returned_payout, staff):
    [failure] = (await staff.get_json("/admin/payments/failed-settlements"))["items"]

    assert (failure["failureNote"], failure["awaitsBankDetails"]) == ("Account closed", True)


async def test_new_account_after_a_return_needs_a_code(returned_payout, crew):
    response = await crew.put("/me/payout-account", json=ACCOUNT_NUMBER_DETAILS)

    assert get_refusal(response) == (403, "code_required")


async def test_returned_payout_is_paid_again_to_the_new_account(
    contract, returned_payout, crew, second_staff, run_scheduler
):
    await replace_payout_account(crew)
    await run_scheduler()
    [retry] = await fetch_transfers(second_staff, "in_review")
    await perform_transfer_action(second_staff, retry, "approval")

    await resolve_queue(second_staff, "paid")

    assert await fetch_queue(second_staff, "paid") == [("payout", 90000, "5678")]
    assert (await fetch_ledger(crew, contract))[1:] == [
        ("release", "failed", 90000),
        ("fee", "failed", 10000),
        ("release", "succeeded", 90000),
        ("fee", "succeeded", 10000),
    ]


async def test_return_keeps_an_account_that_was_replaced_since_the_export(paid_payout, crew, staff):
    await replace_payout_account(crew)

    await perform_transfer_action(staff, paid_payout, "returned")

    assert await fetch_queue(staff, "in_review") == [("payout", 90000, "5678")]


async def test_return_does_not_delay_the_result_of_another_payout(paid_payout, employer, crew, staff):
    other_contract = await create_queued_payout(employer, crew, staff)
    await export_queue(staff)
    [other_payout] = await fetch_transfers(staff, "exported")
    await perform_transfer_action(staff, paid_payout, "returned")

    await perform_transfer_action(staff, other_payout, "paid")

    assert (await fetch_ledger(crew, other_contract))[1] == ("release", "succeeded", 90000)


async def test_return_withdraws_another_queued_payout_to_that_account(
    paid_payout, employer, crew, staff, run_scheduler
):
    other_contract = await create_queued_payout(employer, crew, staff)

    await perform_transfer_action(staff, paid_payout, "returned")
    await run_scheduler()

    assert await fetch_queue(staff) == []
    release = (await fetch_contract(crew, other_contract))["transactions"][-1]
    assert release["status"] == "awaiting_bank_details"


async def test_withdrawn_payout_is_queued_again_for_the_new_account(
    paid_payout, employer, crew, staff, run_scheduler
):
    await create_queued_payout(employer, crew, staff)
    await perform_transfer_action(staff, paid_payout, "returned")
    await run_scheduler()

    await replace_payout_account(crew)
    await run_scheduler()

    assert await fetch_queue(staff) == [("payout", 90000, "5678")]


async def test_withdrawn_retry_still_needs_its_review(
    paid_payout, employer, crew, staff, clock, run_scheduler
):
    await create_queued_payout(employer, crew, staff)
    await resolve_queue(staff, "failed")
    clock.advance_time(minutes=15)
    await run_scheduler()
    [retry] = await fetch_transfers(staff, "in_review")
    await perform_transfer_action(staff, paid_payout, "returned")
    await run_scheduler()

    await replace_payout_account(crew)
    await run_scheduler()

    assert retry["id"] in [transfer["id"] for transfer in await fetch_transfers(staff, "in_review")]


async def test_deleted_crew_is_not_notified_of_a_returned_payout(
    paid_payout, crew, staff, clock, providers, runtime
):
    await crew.request_json("DELETE", "/account")
    providers.push.notices.clear()

    await perform_transfer_action(staff, paid_payout, "returned")
    clock.advance_time(days=7)
    await send_payout_account_reminders(runtime)

    assert providers.push.notices == []


async def test_staff_cannot_record_the_return_of_their_own_payout(create_user, employer, staff):
    staff_crew = await create_user(is_staff=True)
    await create_payout_account(staff_crew)
    await create_queued_payout(employer, staff_crew, staff)
    await resolve_queue(staff, "paid")
    [transfer] = await fetch_transfers(staff, "paid")

    assert get_refusal(await send_transfer_action(staff_crew, transfer, "returned")) == (403, "own_payment")


async def test_unpaid_transfer_cannot_be_returned(payout, staff):
    await export_queue(staff)

    assert get_refusal(await send_transfer_action(staff, payout, "returned")) == (409, "transfer_not_paid")


async def test_returned_money_cannot_also_be_recorded_as_unmatched(returned_payout, staff):
    response = await send_credit(staff, None, bankTransactionId="RT-1", returnToSender=True)

    assert get_refusal(response) == (409, "transfer_already_recorded")


async def test_corrected_return_frees_its_statement_line(returned_payout, crew, staff, run_scheduler):
    await replace_payout_account(crew)
    await run_scheduler()
    [retry] = await fetch_transfers(staff, "in_review")

    await perform_transfer_action(staff, retry, "previous-attempt/paid", bankTransactionId="DB-1")

    response = await send_credit(staff, None, bankTransactionId="RT-1", returnToSender=True)
    assert response.status_code == 204


async def test_returned_refund_is_retried(employer, crew, staff):
    contract, hold_id = await create_pending_hold(employer, crew)
    await record_credit(staff, hold_id)
    await perform_action(employer, contract, "dispute")
    await perform_action(staff, contract, "refund")
    await resolve_queue(staff, "paid")
    [refund] = await fetch_transfers(staff, "paid")

    await perform_transfer_action(staff, refund, "returned")

    assert await fetch_queue(staff, "in_review") == [("refund", 100000, "3000")]


async def test_unmatched_credit_that_comes_back_is_retried(staff):
    await record_credit(staff, None, returnToSender=True)
    await resolve_queue(staff, "paid")
    [transfer] = await fetch_transfers(staff, "paid")

    await perform_transfer_action(staff, transfer, "returned")

    assert await fetch_queue(staff, "in_review") == [("return", 100000, "3000")]
