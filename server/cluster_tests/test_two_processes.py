"""The employer and the staff use the first process, and the crew member uses the second."""

from functools import partial

from cluster_tests.contracts import PENDING_RELEASE, SUCCEEDED_HOLD, create_offer, create_submitted_contract
from tests.clients import get_refusal
from tests.escrow.factories import create_payout_account, fetch_ledger
from tests.moderation.factories import send_suspension
from tests.polling import wait_until_equal

COUNT_PAYOUTS = """
    SELECT count(*) FROM outgoing_transfer JOIN escrow_transaction USING (id)
    JOIN contract ON contract.id = contract_id WHERE crew_id = $1
"""


async def test_messages_cross_processes_once_and_in_order(employer, crew):
    employer_socket, crew_socket = await employer.connect_socket(), await crew.connect_socket()

    await employer_socket.send_message(crew, "1")
    await employer_socket.send_message(crew, "2")
    await wait_until_equal(crew_socket.list_message_bodies, ["1", "2"])
    await crew_socket.send_message(employer, "3")

    await wait_until_equal(employer_socket.list_message_bodies, ["1", "2", "3"])


async def test_http_request_emits_to_socket_of_other_process(employer, crew):
    crew_socket = await crew.connect_socket()

    await create_offer(employer, crew)

    await wait_until_equal(lambda: len(crew_socket.list_payloads("offer:update")), 1)


async def test_rate_limit_counts_requests_to_both_processes(crew, servers):
    status_codes = []

    for server in servers * 6:
        crew.use_server(server)
        status_codes.append((await crew.request_code()).status_code)

    assert status_codes == [200] * 10 + [429] * 2


async def test_suspension_revokes_token_and_socket_on_other_process(crew, staff):
    crew_socket = await crew.connect_socket()

    await send_suspension(staff, crew)

    assert get_refusal(await crew.get("/me")) == (401, "invalid_token")
    await wait_until_equal(lambda: crew_socket.connected, False)


async def test_racing_schedulers_complete_each_contract_once(employer, crew, staff, database):
    await create_payout_account(crew)
    contracts = [await create_submitted_contract(employer, crew, staff) for _ in range(6)]

    await database.start_scheduler_race("contract", "deadline_at")

    await wait_until_equal(partial(database.fetch_value, COUNT_PAYOUTS, crew.id), 6)
    ledgers = [await fetch_ledger(crew, contract) for contract in contracts]
    assert ledgers == [[SUCCEEDED_HOLD, PENDING_RELEASE]] * 6
    assert (await crew.get_json("/me"))["profile"]["xp"] == 600
