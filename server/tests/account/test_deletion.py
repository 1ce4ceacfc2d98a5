import asyncio

import pytest

from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_completed_contract,
    create_disputed_contract,
    create_funded_contract,
    create_offer,
    fetch_contract,
    perform_action,
    send_action,
)
from tests.jobs.factories import list_notification_titles


@pytest.mark.parametrize("create_contract", [create_funded_contract, create_disputed_contract])
async def test_money_in_escrow_blocks_both_parties(employer, crew, create_contract):
    await create_contract(employer, crew)

    assert get_refusal(await crew.delete("/account")) == (409, "escrow_unsettled")
    assert get_refusal(await employer.delete("/account")) == (409, "escrow_unsettled")


async def test_pending_hold_blocks_deletion(employer, crew):
    await perform_action(employer, await create_accepted_contract(employer, crew), "fund")

    assert get_refusal(await crew.delete("/account")) == (409, "escrow_unsettled")


async def test_release_that_awaits_bank_details_blocks_only_the_crew_member(employer, crew):
    await create_completed_contract(employer, crew)

    assert await crew.get_json("/account/deletion-status") == {"unsettledContractCount": 1}
    assert await employer.get_json("/account/deletion-status") == {"unsettledContractCount": 0}


async def test_deletion_waits_for_a_refund_to_arrive(employer, crew, run_scheduler):
    await perform_action(employer, await create_funded_contract(employer, crew), "cancel")
    early_response = await employer.delete("/account")

    await run_scheduler()

    assert get_refusal(early_response) == (409, "escrow_unsettled")
    assert (await employer.delete("/account")).status_code == 204


async def test_deletion_closes_offers_and_unfunded_contracts(employer, crew, unrelated_user, create_user):
    agency = await create_user(mode="employer")
    received_offer = await create_offer(agency, crew)
    sent_offer = await create_offer(crew, unrelated_user)
    accepted_contract = await create_accepted_contract(employer, crew)

    await crew.request_json("DELETE", "/account")

    assert (await fetch_contract(agency, received_offer))["state"] == "declined"
    assert (await fetch_contract(unrelated_user, sent_offer))["state"] == "cancelled"
    assert (await fetch_contract(employer, accepted_contract))["state"] == "cancelled"


async def test_only_one_of_concurrent_deletion_and_funding_succeeds(employer, crew):
    contract = await create_accepted_contract(employer, crew)

    responses = await asyncio.gather(crew.delete("/account"), send_action(employer, contract, "fund"))

    assert sorted(response.status_code for response in responses) in ([200, 409], [204, 409])


async def test_other_party_still_opens_the_contract_and_is_still_owed(employer, crew):
    contract = await create_completed_contract(employer, crew)

    await employer.request_json("DELETE", "/account")

    history = await fetch_contract(crew, contract)
    assert (history["otherParty"]["name"], history["state"]) == ("Former member", "completed")
    assert [transaction["amountMinor"] for transaction in history["transactions"]] == [100000, 90000]


async def test_other_party_is_notified_of_the_cancellation_without_the_name(employer, crew):
    await create_accepted_contract(employer, crew)

    await crew.request_json("DELETE", "/account")

    assert await list_notification_titles(employer) == ["Former member cancelled the contract"]
