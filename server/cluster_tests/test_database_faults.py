import asyncio

import pytest

from cluster_tests.contracts import PENDING_RELEASE, SUCCEEDED_HOLD, create_submitted_contract
from tests.chat.factories import list_message_bodies
from tests.clients import get_refusal
from tests.contracts.factories import perform_action, send_action
from tests.escrow.factories import fetch_ledger
from tests.polling import wait_until_equal


@pytest.fixture
def wait_for_recovery(employer, crew):
    async def list_health_statuses():
        return [(await client.get("/health")).status_code for client in (employer, crew)]

    return lambda: wait_until_equal(list_health_statuses, [200, 200])


async def test_connection_dropped_during_confirmation_can_be_retried(
    employer, crew, staff, database, wait_for_recovery
):
    contract = await create_submitted_contract(employer, crew, staff)

    async with database.block_writes("escrow_transaction"):
        request_task = asyncio.create_task(send_action(employer, contract, "confirm"))
        await database.wait_for_blocked_insert()
        await database.drop_connections()
    assert get_refusal(await request_task) == (503, "service_unavailable")

    await wait_for_recovery()
    await perform_action(employer, contract, "confirm")
    assert await fetch_ledger(crew, contract) == [SUCCEEDED_HOLD, PENDING_RELEASE]


async def test_outage_refuses_requests_and_new_sockets_as_retryable(employer, database, wait_for_recovery):
    async with database.refuse_connections():
        refusals = [get_refusal(await employer.get(path)) for path in ("/me", "/health")]
        socket = await employer.attempt_connection()
    await wait_for_recovery()

    assert refusals == [(503, "service_unavailable")] * 2
    assert socket.refusal_codes == ["service_unavailable"]


async def test_message_refused_during_outage_can_be_resent(employer, crew, database, wait_for_recovery):
    socket = await employer.connect_socket()
    await socket.send_message(crew, "before")

    async with database.refuse_connections():
        acknowledgement = await socket.send_message(crew, "during", "c2")
    await wait_for_recovery()
    await socket.send_message(crew, "during", "c2")

    assert acknowledgement["error"]["code"] == "service_unavailable"
    assert await list_message_bodies(crew, employer) == ["during", "before"]
