import signal

import pytest

from cluster_tests.contracts import PENDING_RELEASE, SUCCEEDED_HOLD, create_submitted_contract
from tests.chat.factories import list_message_bodies
from tests.clients import get_refusal
from tests.contracts.factories import perform_action
from tests.escrow.factories import fetch_ledger
from tests.polling import wait_until_equal

RECOVERY_EVENTS = {
    "socket relay disconnected": "socket relay subscribed",
    "socket event not relayed": "socket event loss announced",
}


def has_recovered(server):
    awaited_events = set()
    for entry in server.read_log_entries():
        awaited_events.discard(entry["event"])
        if entry["event"] in RECOVERY_EVENTS:
            awaited_events.add(RECOVERY_EVENTS[entry["event"]])
    return not awaited_events


@pytest.fixture(autouse=True)
async def restore_redis(redis, servers):
    """Also runs after each test, so that a late disconnection cannot reach the next one."""

    async def start_and_wait():
        await redis.ensure_started()
        redis.send_signal(signal.SIGCONT)
        await wait_until_equal(lambda: all(map(has_recovered, servers)), True)

    yield start_and_wait
    await start_and_wait()


async def test_rate_limited_request_answers_503_until_redis_returns(crew, redis, restore_redis):
    await redis.kill_process()
    assert get_refusal(await crew.request_code()) == (503, "service_unavailable")

    await restore_redis()
    assert (await crew.request_code()).status_code == 200


async def test_contract_completes_without_redis(employer, crew, staff, redis):
    contract = await create_submitted_contract(employer, crew, staff)
    await redis.kill_process()

    await perform_action(employer, contract, "confirm")

    assert await fetch_ledger(crew, contract) == [SUCCEEDED_HOLD, PENDING_RELEASE]


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["stopped", "unresponsive"])
async def test_no_socket_stays_connected_without_redis(crew, redis, signal_number):
    socket = await crew.connect_socket()

    redis.send_signal(signal_number)

    await wait_until_equal(lambda: socket.connected, False)


async def test_sockets_are_refused_until_events_cross_processes_again(employer, crew, redis, restore_redis):
    first_socket = await crew.connect_socket()
    await redis.kill_process()
    await wait_until_equal(lambda: first_socket.connected, False)
    assert (await crew.attempt_connection()).refusal_codes == ["service_unavailable"]

    await restore_redis()
    employer_socket, crew_socket = await employer.connect_socket(), await crew.connect_socket()
    await employer_socket.send_message(crew, "after")

    await wait_until_equal(crew_socket.list_message_bodies, ["after"])


async def test_failed_rate_limit_check_is_retryable_in_acknowledgement(employer, crew, redis):
    socket = await employer.connect_socket()

    async with redis.refuse_command("evalsha"):
        acknowledgement = await socket.send_message(crew, "Hello")

    assert acknowledgement["error"]["code"] == "service_unavailable"


async def test_recipient_of_lost_event_is_made_to_resynchronize(employer, crew, redis):
    employer_socket, crew_socket = await employer.connect_socket(), await crew.connect_socket()

    async with redis.refuse_command("publish"):
        await employer_socket.send_message(crew, "not relayed")

    await wait_until_equal(lambda: crew_socket.connected, False)
    assert crew_socket.list_message_bodies() == []
    assert await list_message_bodies(crew, employer) == ["not relayed"]
