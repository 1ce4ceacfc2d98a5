from datetime import UTC, datetime

import pytest

from fairlead.contracts.access import lock_contracts
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.escrow.models import TransactionKind
from fairlead.escrow.results import record_return
from fairlead.escrow.service import find_active_transaction
from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_completed_contract,
    create_disputed_contract,
    create_funded_contract,
    perform_action,
)
from tests.escrow.factories import create_payout_account, settle_pending_transactions
from tests.fakes.escrow import EscrowMode

MARCH = {"startDate": "2027-03-01", "endDate": "2027-03-31"}


async def fetch_totals(client, mode, *fields):
    wallet = await client.get_json("/wallet", mode=mode)
    return [tuple(totals[field] for field in fields) for totals in wallet["totals"]]


async def test_paid_out_is_totalled_per_currency(employer, crew):
    await create_payout_account(crew)
    for currency in ("EUR", "USD"):
        await create_completed_contract(employer, crew, rateMinor=10000, rateUnit="fixed", currency=currency)

    assert await fetch_totals(crew, "crew", "currency", "paidMinor") == [("EUR", 9000), ("USD", 9000)]


async def test_entry_shows_the_release_and_not_the_later_fee(employer, crew):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)

    [entry] = (await crew.get_json("/wallet/entries", mode="crew"))["items"]

    assert (entry["latestTransaction"]["kind"], entry["latestTransaction"]["state"]) == (
        "release",
        "succeeded",
    )


async def test_entry_reports_a_returned_release(employer, crew, runtime):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)
    async with begin_unit_of_work(runtime) as uow:
        [contract] = await lock_contracts(uow)
        await record_return(
            uow, contract, await find_active_transaction(uow, contract.id, TransactionKind.RELEASE)
        )

    [entry] = (await crew.get_json("/wallet/entries", mode="crew"))["items"]

    assert entry["wasReturned"] is True


async def test_employer_total_includes_the_fee(employer, crew):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)

    assert await fetch_totals(employer, "employer", "paidMinor") == [(100000,)]


async def test_disputed_contract_counts_as_held(employer, crew):
    await create_disputed_contract(employer, crew)

    assert await fetch_totals(crew, "crew", "heldMinor", "heldPayoutMinor") == [(100000, 90000)]


async def test_release_without_bank_details_is_pending(employer, crew):
    await create_completed_contract(employer, crew)

    assert await fetch_totals(crew, "crew", "paidMinor", "heldMinor", "pendingReleaseMinor") == [
        (0, 0, 90000)
    ]


async def test_chart_month_follows_the_viewers_time_zone(employer, crew, clock):
    clock.current_time = datetime(2027, 3, 31, 22, 30, tzinfo=UTC)
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)

    [(months,)] = await fetch_totals(crew, "crew", "months")

    assert months[-2:] == [
        {"month": "2027-03-01", "amountMinor": 0},
        {"month": "2027-04-01", "amountMinor": 90000},
    ]


async def test_unfunded_contract_is_not_listed(employer, crew):
    await create_accepted_contract(employer, crew)

    assert (await crew.get_json("/wallet/entries", mode="crew"))["items"] == []


async def test_cancelled_contract_with_failed_hold_has_no_totals(employer, crew, providers):
    providers.escrow.mode = EscrowMode.FAIL
    contract = await create_accepted_contract(employer, crew)
    await perform_action(employer, contract, "fund")

    await perform_action(employer, contract, "cancel")

    assert await employer.get_json("/wallet", mode="employer") == {"totals": []}


async def test_wallet_has_no_contracts_of_other_users(employer, crew, unrelated_user):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)

    assert await unrelated_user.get_json("/wallet", mode="crew") == {"totals": []}
    assert (await unrelated_user.get_json("/wallet/entries", mode="crew"))["items"] == []
    assert (await unrelated_user.get_json("/wallet/statement", mode="crew", **MARCH))["lines"] == []


async def test_employer_statement_totals_releases_and_refunds(employer, crew, runtime):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)
    await perform_action(crew, await create_funded_contract(employer, crew, rateMinor=10000), "cancel")
    await settle_pending_transactions(runtime)

    statement = await employer.get_json("/wallet/statement", mode="employer", **MARCH)

    assert statement["totals"] == [
        {
            "currency": "EUR",
            "amountMinor": 150000,
            "feeMinor": 10000,
            "payoutMinor": 90000,
            "refundMinor": 50000,
        }
    ]


@pytest.mark.parametrize(("end_date", "expected_count"), [("2027-02-28", 0), ("2027-03-01", 1)])
async def test_statement_period_includes_its_end_date(employer, crew, end_date, expected_count):
    await create_payout_account(crew)
    await create_completed_contract(employer, crew)

    statement = await crew.get_json(
        "/wallet/statement", mode="crew", startDate="2027-02-01", endDate=end_date
    )

    assert len(statement["lines"]) == expected_count


@pytest.mark.parametrize("end_date", ["2027-02-28", "2028-03-01"])
async def test_statement_period_is_limited(crew, end_date):
    response = await crew.get("/wallet/statement", params=MARCH | {"mode": "crew", "endDate": end_date})

    assert get_refusal(response) == (422, "invalid_statement_period")
