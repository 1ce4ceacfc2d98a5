import asyncio

from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_funded_contract,
    fetch_contract,
    perform_action,
    send_action,
)
from tests.moderation.factories import send_suspension
from tests.polling import TIMEOUT_SECONDS


async def test_suspension_revokes_session(employer, staff):
    await send_suspension(staff, employer)

    assert get_refusal(await employer.get("/me")) == (401, "invalid_token")


async def test_suspension_disconnects_socket(employer, staff, connect_socket):
    socket_client = await connect_socket(employer.token)
    disconnection = asyncio.get_running_loop().create_future()
    socket_client.client.on("disconnect", disconnection.set_result)

    await send_suspension(staff, employer)

    assert await asyncio.wait_for(disconnection, timeout=TIMEOUT_SECONDS) == "server disconnect"


async def test_suspension_disputes_funded_contract(crew, employer, staff):
    contract = await create_funded_contract(employer, crew)

    await send_suspension(staff, employer)

    assert (await fetch_contract(crew, contract))["state"] == "disputed"


async def test_profile_is_hidden_until_suspension_is_lifted(crew, employer, staff):
    await send_suspension(staff, employer)
    suspended_response = await crew.get(f"/profiles/{employer.id}")
    await send_suspension(staff, employer, suspended=False)
    restored_response = await crew.get(f"/profiles/{employer.id}")

    assert (suspended_response.status_code, restored_response.status_code) == (404, 200)


async def test_each_change_of_suspension_is_logged_once(employer, staff):
    for suspended in (True, True, False):
        await send_suspension(staff, employer, suspended=suspended)

    entries = (await staff.get_json("/admin/audit-entries"))["items"]
    assert [entry["action"] for entry in entries] == ["user.unsuspend", "user.suspend"]


async def test_staff_cannot_suspend_self(staff):
    assert get_refusal(await send_suspension(staff, staff)) == (403, "self_suspension")


async def test_hold_that_succeeds_after_a_suspension_is_disputed(crew, employer, staff, run_scheduler):
    contract = await create_accepted_contract(employer, crew)
    await perform_action(employer, contract, "fund")
    await send_suspension(staff, employer)

    await run_scheduler()

    assert (await fetch_contract(crew, contract))["state"] == "disputed"


async def test_contract_with_a_suspended_crew_member_cannot_be_funded(crew, employer, staff):
    contract = await create_accepted_contract(employer, crew)

    await send_suspension(staff, crew)

    assert get_refusal(await send_action(employer, contract, "fund")) == (403, "offer_party_unavailable")
