"""Contracts of 1,000 EUR that start today, on the real clock and the bank-transfer provider."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from tests.banking.factories import record_credit
from tests.contracts.factories import build_offer_body, fetch_contract, perform_action

SUCCEEDED_HOLD = ("hold", "succeeded", 100000)
PENDING_RELEASE = ("release", "pending", 90000)


async def create_offer(employer, crew):
    # It is about noon in this zone, so that the date cannot change during a test.
    time_zone = f"Etc/GMT{datetime.now(UTC).hour - 12:+d}"
    today = datetime.now(ZoneInfo(time_zone)).date()
    dates = {"startDate": str(today), "endDate": str(today + timedelta(days=4)), "timeZone": time_zone}
    return await employer.post_json("/offers", build_offer_body(crew, **dates))


async def create_accepted_contract(employer, crew):
    return await perform_action(crew, await create_offer(employer, crew), "accept")


async def open_hold(employer, contract):
    """Return the id of the pending hold."""
    await perform_action(employer, contract, "fund")
    return (await fetch_contract(employer, contract))["transactions"][0]["id"]


async def create_submitted_contract(employer, crew, staff):
    contract = await create_accepted_contract(employer, crew)
    await record_credit(staff, await open_hold(employer, contract))
    return await perform_action(crew, contract, "submit")
