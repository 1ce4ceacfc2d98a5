from uuid import uuid4

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.profiles.presence import record_heartbeat
from tests.chat.factories import list_peer_names, send_message
from tests.clients import get_refusal
from tests.contracts.factories import create_started_contract, fetch_contract, perform_action
from tests.jobs.factories import create_job


async def list_blocked_users(viewer):
    return [block["user"] for block in (await viewer.get_json("/blocks"))["items"]]


async def list_crew_names(viewer):
    return [card["name"] for card in (await viewer.get_json("/search/crew"))["items"]]


async def test_repeated_block_is_listed_once(crew, employer):
    await crew.put_json(f"/blocks/{employer.id}")
    await crew.put_json(f"/blocks/{employer.id}")

    assert [user["name"] for user in await list_blocked_users(crew)] == ["Tom Averill"]


async def test_block_hides_both_users_from_crew_search(crew, unrelated_user):
    await crew.put_json(f"/blocks/{unrelated_user.id}")

    assert await list_crew_names(crew) == []
    assert await list_crew_names(unrelated_user) == []


async def test_unblock_restores_crew_search(crew, unrelated_user):
    await crew.put_json(f"/blocks/{unrelated_user.id}")

    await crew.delete(f"/blocks/{unrelated_user.id}")

    assert await list_crew_names(crew) == ["Luca Ferrante"]


async def test_block_hides_jobs_of_blocker(crew, employer, unrelated_user):
    await create_job(employer)
    await create_job(unrelated_user, title="Galley hand")

    await employer.put_json(f"/blocks/{crew.id}")

    assert [job["title"] for job in (await crew.get_json("/search/jobs"))["items"]] == ["Galley hand"]


async def test_block_hides_conversation_from_both_users(crew, employer, runtime):
    await send_message(runtime, employer, crew)

    await crew.put_json(f"/blocks/{employer.id}")

    assert await list_peer_names(crew) == []
    assert await list_peer_names(employer) == []


async def test_shared_contract_keeps_its_actions(crew, employer):
    contract = await create_started_contract(employer, crew)
    await crew.put_json(f"/blocks/{employer.id}")

    await perform_action(crew, contract, "submit")
    await perform_action(employer, contract, "confirm")

    assert (await fetch_contract(crew, contract))["state"] == "completed"


async def test_blocked_user_cannot_remove_block(crew, employer):
    await crew.put_json(f"/blocks/{employer.id}")

    await employer.delete(f"/blocks/{crew.id}")

    assert len(await list_blocked_users(crew)) == 1


async def test_blocked_users_list_hides_presence(crew, employer, runtime):
    async with begin_unit_of_work(runtime) as uow:
        await record_heartbeat(uow, crew.id)

    await employer.put_json(f"/blocks/{crew.id}")

    assert [user["online"] for user in await list_blocked_users(employer)] == [False]


async def test_block_of_self_is_refused(crew):
    assert get_refusal(await crew.put(f"/blocks/{crew.id}")) == (422, "self_block")


async def test_block_of_unknown_user_is_refused(crew):
    assert get_refusal(await crew.put(f"/blocks/{uuid4()}")) == (404, "not_found")
