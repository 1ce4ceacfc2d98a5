import asyncio
import signal

import httpx
import pytest

from cluster_tests.contracts import SUCCEEDED_HOLD, create_accepted_contract, open_hold
from tests.banking.factories import record_credit, send_credit
from tests.chat.factories import list_message_bodies
from tests.contracts.factories import send_action
from tests.escrow.factories import fetch_ledger
from tests.polling import wait_until_equal


@pytest.fixture
def kill_during_request(database, first_server):
    """Return a function that kills the first process when `request` reaches `table_name`."""

    async def kill_at_table(request, table_name):
        async with database.block_writes(table_name):
            request_task = asyncio.create_task(request)
            await database.wait_for_blocked_insert()
            await first_server.kill_process()
        with pytest.raises(httpx.TransportError):
            await request_task

    return kill_at_table


@pytest.mark.parametrize(
    ("table_name", "expected_ledger_after_kill"),
    [("escrow_transaction", []), ("bank_hold", [("hold", "pending", 100000)])],
    ids=["before the commit", "during the provider call"],
)
async def test_funding_repeated_after_kill_takes_one_hold(
    employer, crew, staff, second_server, kill_during_request, table_name, expected_ledger_after_kill
):
    contract = await create_accepted_contract(employer, crew)
    await kill_during_request(send_action(employer, contract, "fund"), table_name)
    assert await fetch_ledger(crew, contract) == expected_ledger_after_kill

    employer.use_server(second_server)
    staff.use_server(second_server)
    await record_credit(staff, await open_hold(employer, contract))

    assert await fetch_ledger(crew, contract) == [SUCCEEDED_HOLD]


async def test_other_process_applies_credit_recorded_before_kill(employer, crew, staff, kill_during_request):
    contract = await create_accepted_contract(employer, crew)
    hold_id = await open_hold(employer, contract)

    await kill_during_request(send_credit(staff, hold_id), "contract_event")

    await wait_until_equal(lambda: fetch_ledger(crew, contract), [SUCCEEDED_HOLD])


async def test_chat_resent_after_kill_has_each_message_once(
    employer, crew, database, first_server, second_server
):
    socket = await employer.connect_socket()
    await socket.send_message(crew, "acknowledged", "c1")
    async with database.block_writes("message"):
        send_task = asyncio.create_task(socket.send_message(crew, "interrupted", "c2"))
        await database.wait_for_blocked_insert()
        await first_server.kill_process()
    send_task.cancel()
    assert await list_message_bodies(crew, employer) == ["acknowledged"]

    employer.use_server(second_server)
    socket = await employer.connect_socket()
    await socket.send_message(crew, "acknowledged", "c1")
    await socket.send_message(crew, "interrupted", "c2")

    assert await list_message_bodies(crew, employer) == ["interrupted", "acknowledged"]


async def test_sigterm_lets_running_request_finish(employer, crew, database, first_server):
    contract = await create_accepted_contract(employer, crew)
    await employer.connect_socket()

    async with database.block_writes("escrow_transaction"):
        request_task = asyncio.create_task(send_action(employer, contract, "fund"))
        await database.wait_for_blocked_insert()
        first_server.send_signal(signal.SIGTERM)
        await wait_until_equal(first_server.is_listening, False)

    assert (await request_task).status_code == 200
    await wait_until_equal(first_server.is_running, False)
    assert first_server.read_log_entries()[-1]["event"] == "server stopped"
