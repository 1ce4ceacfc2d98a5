import asyncio

import pytest

from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.contracts.factories import (
    build_offer_body,
    create_accepted_contract,
    create_offer,
    fetch_contract,
    perform_action,
    send_action,
)
from tests.jobs.factories import create_job, create_vessel


async def test_counter_offer_creates_version_and_lists_changes(employer, crew):
    contract = await create_offer(employer, crew)

    contract = await perform_action(crew, contract, "counter", rateMinor=22000, terms="Own cabin")

    assert [(offer["version"], offer["amountMinor"], offer["changes"]) for offer in contract["offers"]] == [
        (1, 100000, []),
        (2, 110000, ["rate", "terms"]),
    ]


async def test_counter_offer_passes_turn_to_other_party(employer, crew):
    proposed = await create_offer(employer, crew)

    countered = await perform_action(crew, proposed, "counter", rateMinor=22000)

    assert (proposed["awaitedActor"], countered["awaitedActor"]) == ("crew", "employer")


@pytest.mark.parametrize("action", ["accept", "decline", "counter"])
async def test_stale_version_cannot_be_answered(employer, crew, action):
    contract = await perform_action(crew, await create_offer(employer, crew), "counter")

    response = await send_action(employer, contract, action, version=1)

    assert get_refusal(response) == (409, "offer_superseded")


async def test_crew_can_propose_for_job_of_recipient(employer, crew):
    job = await create_job(employer, title="Relief bosun")

    contract = await crew.post_json("/offers", build_offer_body(employer, jobId=job["id"]))

    assert (contract["viewerRole"], contract["title"]) == ("crew", "Relief bosun")


async def test_crew_can_propose_without_job(employer, crew):
    contract = await crew.post_json("/offers", build_offer_body(employer, authorRole="crew"))

    assert (await fetch_contract(employer, contract))["viewerRole"] == "employer"


async def test_double_tap_creates_one_contract(employer, crew):
    body = build_offer_body(crew, jobId=(await create_job(employer))["id"])

    first, second = await asyncio.gather(
        employer.post_json("/offers", body), employer.post_json("/offers", body)
    )

    assert [contract["id"] for contract in (await crew.get_json("/contracts"))["items"]] == [first["id"]]
    assert second == first


async def test_second_open_offer_for_same_job_and_crew_is_refused(employer, crew):
    job = await create_job(employer)
    await create_offer(employer, crew, jobId=job["id"])

    response = await crew.post("/offers", json=build_offer_body(employer, jobId=job["id"]))

    assert get_refusal(response) == (409, "offer_already_open")


async def test_overdue_offer_does_not_block_new_offer(employer, crew, clock):
    job = await create_job(employer)
    await create_offer(employer, crew, jobId=job["id"])
    clock.advance_time(hours=72)

    contract = await create_offer(employer, crew, jobId=job["id"])

    assert contract["state"] == "proposed"


async def test_offer_to_self_is_refused(employer):
    response = await employer.post("/offers", json=build_offer_body(employer))

    assert get_refusal(response) == (422, "offer_to_self")


async def test_offer_without_job_needs_title(employer, crew):
    response = await employer.post("/offers", json=build_offer_body(crew, title="  "))

    assert get_refusal(response) == (422, "offer_title_required")


async def test_offer_cannot_name_job_of_third_party(employer, crew, unrelated_user):
    job = await create_job(unrelated_user)

    response = await employer.post("/offers", json=build_offer_body(crew, jobId=job["id"]))

    assert get_refusal(response) == (404, "not_found")


async def test_offer_cannot_name_draft_job(employer, crew):
    draft = await create_job(employer, publish=False)

    response = await crew.post("/offers", json=build_offer_body(employer, jobId=draft["id"]))

    assert get_refusal(response) == (404, "not_found")


async def test_offer_cannot_name_organization_that_employer_does_not_manage(employer, crew, unrelated_user):
    vessel = await create_vessel(unrelated_user)

    response = await employer.post("/offers", json=build_offer_body(crew, organizationId=vessel["id"]))

    assert get_refusal(response) == (403, "organization_not_managed")


async def test_offer_across_block_is_refused(employer, crew):
    await create_block(crew.runtime, crew, employer)

    response = await employer.post("/offers", json=build_offer_body(crew))

    assert get_refusal(response) == (403, "offer_party_unavailable")


@pytest.mark.parametrize("action", ["counter", "accept"])
async def test_negotiation_cannot_continue_across_block(employer, crew, action):
    contract = await create_offer(employer, crew)
    await create_block(employer.runtime, employer, crew)

    assert get_refusal(await send_action(crew, contract, action)) == (403, "offer_party_unavailable")


async def test_accepted_contract_keeps_actions_after_block(employer, crew):
    contract = await create_accepted_contract(employer, crew)
    await create_block(employer.runtime, employer, crew)

    assert (await perform_action(crew, contract, "cancel"))["state"] == "cancelled"
