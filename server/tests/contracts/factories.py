"""Contracts created through HTTP. Each factory returns the contract as its employer sees it."""

from datetime import timedelta
from uuid import UUID, uuid4

from fairlead.contracts.models import Contract
from fairlead.contracts.tasks import reconcile_pending_transactions
from fairlead.core.clock import get_local_date
from fairlead.core.unit_of_work import begin_unit_of_work


def build_terms(**overrides):
    """Return five days at 200 EUR, from nine days after the test clock's initial date."""
    return {
        "startDate": "2027-03-10",
        "endDate": "2027-03-14",
        "rateMinor": 20000,
        "rateUnit": "day",
        "currency": "EUR",
        **overrides,
    }


def build_offer_body(recipient, **overrides):
    scope = {"clientId": str(uuid4()), "recipientId": str(recipient.id), "title": "Charter deckhand"}
    return scope | build_terms(**overrides)


def build_dates(client, *, start_day):
    """Return a five-day range that starts `start_day` days after the test clock's current date."""
    start_date = get_local_date(client.runtime.clock.now(), "Europe/Paris") + timedelta(days=start_day)
    return {"startDate": str(start_date), "endDate": str(start_date + timedelta(days=4))}


async def fetch_contract(client, contract):
    return await client.get_json(f"/contracts/{contract['id']}")


async def read_stored_state(runtime, contract):
    """Read the state from the database, since a request would apply a passed deadline itself."""
    async with begin_unit_of_work(runtime) as uow:
        return (await uow.session.get_one(Contract, UUID(contract["id"]))).state


async def send_action(client, contract, action, **overrides):
    """Request `action` on the latest version of `contract`, and return the unchecked response."""
    if action in ("release", "refund"):
        body = {"resolution": action, "note": "The chat confirms it."}
        return await client.post(f"/admin/disputes/{contract['id']}/resolution", json=body | overrides)
    bodies = {"counter": contract["offers"][-1], "dispute": {"statement": "The work was not finished."}}
    body = bodies.get(action, {"version": contract["version"]})
    return await client.post(f"/contracts/{contract['id']}/{action}", json=body | overrides)


async def perform_action(client, contract, action, **overrides):
    """Like `send_action`, for a request that must succeed. Return its JSON body."""
    response = await send_action(client, contract, action, **overrides)
    assert response.is_success, f"{action} answered {response.status_code}: {response.text}"
    return response.json() if response.content else None


async def create_offer(employer, crew, **overrides):
    body = build_offer_body(crew, **build_dates(employer, start_day=9) | overrides)
    return await employer.post_json("/offers", body)


async def create_accepted_contract(employer, crew, **overrides):
    contract = await create_offer(employer, crew, **overrides)
    await perform_action(crew, contract, "accept")
    return await fetch_contract(employer, contract)


async def create_funded_contract(employer, crew, **overrides):
    contract = await create_accepted_contract(employer, crew, **overrides)
    await perform_action(employer, contract, "fund")
    await reconcile_pending_transactions(employer.runtime)
    return await fetch_contract(employer, contract)


async def create_started_contract(employer, crew, **overrides):
    """The contract starts today, so that the clock does not have to move."""
    return await create_funded_contract(employer, crew, **build_dates(employer, start_day=0) | overrides)


async def create_submitted_contract(employer, crew, **overrides):
    contract = await create_started_contract(employer, crew, **overrides)
    await perform_action(crew, contract, "submit")
    return await fetch_contract(employer, contract)


async def create_completed_contract(employer, crew, **overrides):
    """The release has succeeded if `crew` has a payout account, and is pending otherwise."""
    contract = await create_submitted_contract(employer, crew, **overrides)
    await perform_action(employer, contract, "confirm")
    await reconcile_pending_transactions(employer.runtime)
    return await fetch_contract(employer, contract)


async def create_disputed_contract(employer, crew, **overrides):
    contract = await create_started_contract(employer, crew, **overrides)
    return await perform_action(employer, contract, "dispute")


def list_transactions(contract):
    """Return (kind, state, amount) for each escrow transaction, for comparison with a literal."""
    return [(row["kind"], row["state"], row["amountMinor"]) for row in contract["transactions"]]
