from uuid import UUID

from tests.banking.factories import export_queue, fetch_transfers, perform_transfer_action, record_credit
from tests.clients import get_refusal


async def send_download(staff, transfer):
    return await staff.post(
        f"/admin/payments/exports/{transfer['exportId']}/downloads", json={"note": "The file was lost."}
    )


async def test_export_has_identifiers_the_full_account_and_the_amount_after_the_fee(payout, staff):
    file = await export_queue(staff)

    [transfer] = await fetch_transfers(staff, "exported")
    identifiers = f"{UUID(transfer['exportId']).hex},{UUID(payout['id']).hex},{payout['reference']}"
    assert file["csv"].splitlines() == [
        "\ufeffbatch_id,end_to_end_id,reference,name,iban,account_number,bank_code,amount,currency",
        f"{identifiers},Maya Lindqvist,FR1420041010050500013M02606,,,900.00,EUR",
    ]


async def test_repeated_download_is_the_same_file(payout, staff):
    file = await export_queue(staff)
    [transfer] = await fetch_transfers(staff, "exported")

    assert (await send_download(staff, transfer)).json() == file


async def test_export_with_a_paid_transfer_cannot_be_downloaded_again(payout, staff):
    await record_credit(staff, None, returnToSender=True)
    await export_queue(staff)
    await perform_transfer_action(staff, payout, "paid")
    [unresolved_transfer] = await fetch_transfers(staff, "exported")

    response = await send_download(staff, unresolved_transfer)

    assert get_refusal(response) == (409, "export_already_processed")
