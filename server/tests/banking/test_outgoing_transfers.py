from sqlalchemy import select

from fairlead.audit.models import AuditEntry
from fairlead.banking.models import BankAccount
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.banking.factories import (
    create_pending_hold,
    export_queue,
    fetch_queue,
    fetch_transfers,
    perform_transfer_action,
    record_credit,
    resolve_queue,
    send_transfer_action,
)
from tests.clients import get_refusal
from tests.escrow.factories import (
    ACCOUNT_NUMBER_DETAILS,
    create_payout_account,
    fetch_ledger,
    replace_payout_account,
    settle_pending_transactions,
)


async def test_only_the_current_account_is_stored_and_it_is_encrypted(crew, runtime, bank_provider):
    await create_payout_account(crew)
    await replace_payout_account(crew)

    async with begin_unit_of_work(runtime) as uow:
        [ciphertext] = await uow.session.scalars(select(BankAccount.encrypted_details))

    assert b"0012345678" not in ciphertext
    assert bank_provider.cipher.decrypt_details(ciphertext).account_number == "0012345678"


async def test_paid_transfer_completes_the_release(contract, crew, staff):
    await resolve_queue(staff, "paid")

    assert (await fetch_ledger(crew, contract))[1:] == [
        ("release", "succeeded", 90000),
        ("fee", "succeeded", 10000),
    ]


async def test_each_staff_action_is_audited(contract, staff, runtime):
    await resolve_queue(staff, "paid")

    async with begin_unit_of_work(runtime) as uow:
        actions = (await uow.session.scalars(select(AuditEntry.action).order_by(AuditEntry.id))).all()

    assert actions == ["transfer.confirm", "transfer.export", "transfer.mark_paid"]


async def test_paid_transfer_cannot_be_marked_failed(payout, staff):
    await resolve_queue(staff, "paid")

    response = await send_transfer_action(staff, payout, "failed")

    assert get_refusal(response) == (409, "transfer_not_exported")


async def test_queued_payout_follows_a_changed_account(contract, crew, staff, runtime):
    await replace_payout_account(crew)
    await settle_pending_transactions(runtime)

    assert await fetch_queue(staff) == [("payout", 90000, "5678")]


async def test_exported_payout_keeps_its_account(contract, crew, staff, runtime):
    await export_queue(staff)

    await replace_payout_account(crew)
    await settle_pending_transactions(runtime)

    assert [transfer["last4"] for transfer in await fetch_transfers(staff, "exported")] == ["2606"]


async def test_staff_cannot_redirect_a_payout(payout, staff):
    response = await staff.put(
        f"/admin/payments/outgoing/{payout['id']}/recipient", json=ACCOUNT_NUMBER_DETAILS
    )

    assert get_refusal(response) == (403, "forbidden")


async def test_staff_cannot_redirect_the_return_of_their_own_payment(create_user, crew, staff):
    staff_employer = await create_user(mode="employer", is_staff=True)
    _, hold_id = await create_pending_hold(staff_employer, crew)
    await record_credit(staff, hold_id, amountMinor=98500, returnToSender=True)
    [transfer] = await fetch_transfers(staff, "queued")

    response = await staff_employer.put(
        f"/admin/payments/outgoing/{transfer['id']}/recipient", json=ACCOUNT_NUMBER_DETAILS
    )

    assert get_refusal(response) == (403, "own_payment")


async def test_failed_return_is_retried_with_the_corrected_account(staff):
    await record_credit(staff, None, returnToSender=True)
    [transfer] = await fetch_transfers(staff, "queued")
    await staff.put_json(f"/admin/payments/outgoing/{transfer['id']}/recipient", ACCOUNT_NUMBER_DETAILS)

    await resolve_queue(staff, "failed")

    assert await fetch_queue(staff, "in_review") == [("return", 100000, "5678")]


async def test_one_debit_is_evidence_for_one_transfer(payout, staff):
    await record_credit(staff, None, returnToSender=True)
    await export_queue(staff)
    first, second = await fetch_transfers(staff, "exported")
    await perform_transfer_action(staff, first, "paid", bankTransactionId="DB-7")

    response = await send_transfer_action(staff, second, "paid", bankTransactionId="db 7")

    assert get_refusal(response) == (409, "transfer_already_recorded")


async def test_staff_find_a_paid_transfer_by_its_reference(payout, staff):
    await record_credit(staff, None, returnToSender=True)
    await resolve_queue(staff, "paid")

    page = await staff.get_json("/admin/payments/outgoing", state="paid", query=payout["reference"].lower())

    assert [transfer["id"] for transfer in page["items"]] == [payout["id"]]
