from tests.banking.factories import (
    export_queue,
    fetch_queue,
    fetch_transfers,
    perform_transfer_action,
    send_export,
    send_transfer_action,
)
from tests.clients import get_refusal
from tests.escrow.factories import fetch_ledger, replace_payout_account, settle_pending_transactions


async def test_retry_shows_its_previous_attempt(payout, retry):
    assert retry["previousAttempt"] == {
        "reference": payout["reference"],
        "last4": "2606",
        "failureNote": "Account closed",
        "isReturned": False,
        "approvalBlockedUntil": "2027-03-02T12:00:00Z",
    }


async def test_retry_counts_as_one_task(retry, staff):
    assert (await staff.get_json("/admin/counts"))["payments"] == 1


async def test_unapproved_retry_cannot_be_exported(retry, staff):
    assert get_refusal(await send_export(staff, retry)) == (409, "transfer_not_queued")


async def test_second_staff_member_approves_a_retry_at_once(retry, second_staff):
    await perform_transfer_action(second_staff, retry, "approval")

    assert await fetch_queue(second_staff) == [("payout", 90000, "2606")]


async def test_author_of_a_failure_cannot_approve_its_retry_within_24_hours(retry, staff, clock):
    clock.advance_time(hours=23, minutes=44)

    response = await send_transfer_action(staff, retry, "approval")

    assert get_refusal(response) == (403, "second_reviewer_required")


async def test_author_of_a_failure_approves_its_retry_after_24_hours(retry, staff, clock):
    clock.advance_time(hours=23, minutes=45)

    await perform_transfer_action(staff, retry, "approval")

    assert await fetch_queue(staff) == [("payout", 90000, "2606")]


async def test_retry_in_review_follows_a_changed_account(retry, crew, staff, runtime):
    await replace_payout_account(crew)
    await settle_pending_transactions(runtime)

    assert await fetch_queue(staff, "in_review") == [("payout", 90000, "5678")]


async def test_corrected_failure_completes_the_release(contract, retry, crew, staff):
    await perform_transfer_action(staff, retry, "previous-attempt/paid")

    assert (await fetch_ledger(crew, contract))[1:] == [
        ("release", "failed", 90000),
        ("release", "succeeded", 90000),
        ("fee", "succeeded", 10000),
    ]


async def test_corrected_failure_is_listed_as_the_bank_paid_it(payout, retry, crew, staff, runtime):
    await replace_payout_account(crew)
    await settle_pending_transactions(runtime)

    await perform_transfer_action(staff, retry, "previous-attempt/paid")

    [transfer] = await fetch_transfers(staff, "paid")
    assert (transfer["reference"], transfer["last4"]) == (payout["reference"], "2606")


async def test_correction_withdraws_an_approved_retry(retry, staff, second_staff):
    await perform_transfer_action(second_staff, retry, "approval")

    await perform_transfer_action(staff, retry, "previous-attempt/paid")

    assert get_refusal(await send_export(staff, retry)) == (409, "transfer_not_queued")


async def test_failure_cannot_be_corrected_after_its_retry_is_exported(retry, staff, second_staff):
    await perform_transfer_action(second_staff, retry, "approval")
    await export_queue(staff)

    response = await send_transfer_action(staff, retry, "previous-attempt/paid")

    assert get_refusal(response) == (409, "transfer_not_in_review")


async def test_first_attempt_cannot_be_settled_without_an_export(payout, staff):
    response = await send_transfer_action(staff, payout, "previous-attempt/paid")

    assert get_refusal(response) == (409, "transfer_not_in_review")
