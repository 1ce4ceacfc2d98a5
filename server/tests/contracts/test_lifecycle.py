import pytest

from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_completed_contract,
    create_offer,
    create_started_contract,
    fetch_contract,
    perform_action,
)


async def test_timeline_records_every_transition(employer, crew):
    contract = await create_completed_contract(employer, crew)

    assert [(entry["state"], entry["actor"]) for entry in contract["timeline"]] == [
        ("proposed", "employer"),
        ("accepted", "crew"),
        ("funded", "employer"),
        ("in_progress", "system"),
        ("submitted", "crew"),
        ("completed", "employer"),
    ]


async def test_chat_records_every_transition(employer, crew):
    await create_completed_contract(employer, crew)

    page = await crew.get_json(f"/conversations/with/{employer.id}/messages")

    codes = [message["systemCode"] or message["kind"] for message in reversed(page["items"])]
    assert codes == ["offer", "accepted", "funded", "started", "submitted_early", "confirmed"]


async def test_negotiation_emits_offer_update_to_both_parties(employer, crew, providers):
    await create_accepted_contract(employer, crew)

    for party in (employer, crew):
        payloads = providers.realtime.list_payloads(party.id, "offer:update")
        assert [payload["state"] for payload in payloads] == ["proposed", "accepted"]


async def test_later_transition_emits_contract_update(employer, crew, providers):
    contract = await create_started_contract(employer, crew)
    providers.realtime.events.clear()

    await perform_action(crew, contract, "submit")

    assert providers.realtime.list_payloads(employer.id, "contract:update") == [
        {"id": contract["id"], "state": "submitted", "version": 1}
    ]


async def test_list_filters_by_group(employer, crew):
    await create_offer(employer, crew, title="offers")
    await create_accepted_contract(employer, crew, title="active")
    await perform_action(crew, await create_offer(employer, crew, title="past"), "decline")

    for group in ("offers", "active", "past"):
        assert [item["title"] for item in (await crew.get_json("/contracts", group=group))["items"]] == [
            group
        ]


@pytest.mark.parametrize("contract_count", [1, 4])
async def test_list_query_count_is_independent_of_page_size(
    employer, crew, executed_statements, contract_count
):
    for _ in range(contract_count):
        await create_offer(employer, crew)
    executed_statements.clear()

    await crew.get_json("/contracts")

    assert len(executed_statements) == 3


async def test_contract_is_hidden_from_other_users(employer, crew, unrelated_user):
    contract = await create_offer(employer, crew)

    assert get_refusal(await unrelated_user.get(f"/contracts/{contract['id']}")) == (404, "not_found")
    assert (await unrelated_user.get_json("/contracts"))["items"] == []


async def test_parties_in_distant_time_zones_see_same_start_date(create_user):
    employer = await create_user(timeZone="Pacific/Honolulu")
    crew = await create_user(timeZone="Pacific/Auckland")

    contract = await create_offer(employer, crew, startDate="2027-03-10")

    for party in (employer, crew):
        assert (await fetch_contract(party, contract))["startDate"] == "2027-03-10"
