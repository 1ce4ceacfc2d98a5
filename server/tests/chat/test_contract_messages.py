from tests.chat.factories import list_peer_names
from tests.contracts.factories import create_accepted_contract, create_offer
from tests.jobs.factories import create_vessel


async def test_filters_separate_offers_from_contracts(crew, employer, unrelated_user):
    await create_offer(employer, crew)
    await create_accepted_contract(employer, unrelated_user)

    assert await list_peer_names(employer, filter="offers") == ["Maya Lindqvist"]
    assert await list_peer_names(employer, filter="contracts") == ["Luca Ferrante"]


async def test_conversation_has_state_and_vessel_of_latest_contract(crew, employer):
    vessel = await create_vessel(employer)
    await create_accepted_contract(employer, crew)
    await create_offer(employer, crew, organizationId=vessel["id"])

    [conversation] = (await crew.get_json("/conversations"))["items"]

    contract = conversation["contract"]
    assert (contract["state"], contract["organizationName"]) == ("proposed", vessel["name"])


async def test_contract_step_is_unread_for_other_party_only(crew, employer):
    await create_accepted_contract(employer, crew)
    await crew.put_json(f"/conversations/with/{employer.id}/read-mark", {"sequence": 1})

    assert await list_peer_names(crew, filter="unread") == []
    assert await list_peer_names(employer, filter="unread") == ["Maya Lindqvist"]
