from fairlead.contracts.tasks import reconcile_pending_transactions
from tests.contracts.factories import fetch_contract, list_transactions

IBAN_DETAILS = {"holderName": "Maya Lindqvist", "iban": "FR14 2004 1010 0505 0001 3M02 606"}
ACCOUNT_NUMBER_DETAILS = {
    "holderName": "Maya Lindqvist",
    "accountNumber": "0012345678",
    "bankCode": "12-34-56",
}


async def create_payout_account(client):
    return await client.put_json("/me/payout-account", IBAN_DETAILS)


async def request_code(client):
    await client.post_json("/auth/codes", {"channel": "email", "recipient": client.email})
    return client.runtime.providers.mail.find_latest_code(client.email)


async def replace_payout_account(client):
    return await client.put_json(
        "/me/payout-account", ACCOUNT_NUMBER_DETAILS | {"code": await request_code(client)}
    )


async def fetch_ledger(client, contract):
    return list_transactions(await fetch_contract(client, contract))


async def settle_pending_transactions(runtime):
    """The fake provider answers pending before it answers succeeded, so this reconciles twice."""
    await reconcile_pending_transactions(runtime)
    await reconcile_pending_transactions(runtime)
