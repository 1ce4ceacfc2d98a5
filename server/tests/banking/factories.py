"""The staff's side of a bank transfer, through HTTP. A contract is 1,000 EUR and starts today."""

from uuid import uuid4

from tests.contracts.factories import build_dates, create_accepted_contract, fetch_contract, perform_action

SENDER = {"holderName": "Halcyon Reach Ltd", "iban": "DE89 3704 0044 0532 0130 00"}


async def send_credit(staff, hold_id, **overrides):
    body = {
        "holdId": hold_id,
        "bankTransactionId": uuid4().hex,
        "amountMinor": 100000,
        "currency": "EUR",
        "sender": SENDER,
    }
    return await staff.post("/admin/payments/incoming", json=body | overrides)


async def record_credit(staff, hold_id, **overrides):
    (await send_credit(staff, hold_id, **overrides)).raise_for_status()


async def fetch_transfers(staff, state):
    return (await staff.get_json("/admin/payments/outgoing", state=state))["items"]


async def fetch_queue(staff, state="queued"):
    """Return (purpose, amount, last4) for each transfer in `state`, for comparison with a literal."""
    return [(row["purpose"], row["amountMinor"], row["last4"]) for row in await fetch_transfers(staff, state)]


async def send_export(staff, transfer):
    return await staff.post("/admin/payments/exports", json={"transferIds": [transfer["id"]]})


async def export_queue(staff):
    transfer_ids = [transfer["id"] for transfer in await fetch_transfers(staff, "queued")]
    return await staff.post_json("/admin/payments/exports", {"transferIds": transfer_ids})


async def send_transfer_action(staff, transfer, action, **overrides):
    """`action` is the end of the route's path. Each route reads the fields of the body that it needs."""
    body = {"bankTransactionId": uuid4().hex, "note": "Account closed"}
    return await staff.post(f"/admin/payments/outgoing/{transfer['id']}/{action}", json=body | overrides)


async def perform_transfer_action(staff, transfer, action, **overrides):
    (await send_transfer_action(staff, transfer, action, **overrides)).raise_for_status()


async def resolve_queue(staff, result):
    """Export every queued transfer and mark it with `result`, "paid" or "failed"."""
    await export_queue(staff)
    for transfer in await fetch_transfers(staff, "exported"):
        await perform_transfer_action(staff, transfer, result)


async def create_pending_hold(employer, crew, **overrides):
    """Return the contract and its hold's id."""
    contract = await create_accepted_contract(
        employer, crew, **build_dates(employer, start_day=0) | overrides
    )
    await perform_action(employer, contract, "fund")
    contract = await fetch_contract(employer, contract)
    return contract, contract["transactions"][0]["id"]


async def create_queued_payout(employer, crew, staff):
    """Return the completed contract. `crew` must have a payout account."""
    contract, hold_id = await create_pending_hold(employer, crew)
    await record_credit(staff, hold_id)
    await perform_action(crew, contract, "submit")
    await perform_action(employer, contract, "confirm")
    return contract
