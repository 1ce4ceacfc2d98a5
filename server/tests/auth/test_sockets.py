import asyncio

import pytest
import socketio
from sqlalchemy import delete

from fairlead.auth.models import AuthSession
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.polling import TIMEOUT_SECONDS, wait_until_equal


async def test_socket_receives_events_of_its_user(crew, connect_socket, providers):
    socket_client = await connect_socket(crew.token)

    await providers.realtime.emit_event([crew.id], "contract:update", {"version": 2})

    assert await socket_client.receive(timeout=TIMEOUT_SECONDS) == ["contract:update", {"version": 2}]


async def test_socket_receives_no_events_of_other_users(crew, employer, connect_socket, providers):
    socket_client = await connect_socket(crew.token)

    await providers.realtime.emit_event([employer.id], "contract:update", {"recipient": "employer"})
    await providers.realtime.emit_event([], "contract:update", {"recipient": "none"})
    await providers.realtime.emit_event([crew.id], "contract:update", {"recipient": "crew"})

    assert await socket_client.receive(timeout=TIMEOUT_SECONDS) == ["contract:update", {"recipient": "crew"}]


async def test_connection_with_invalid_token_is_refused_with_error_code(server_url):
    socket_client = socketio.AsyncClient(reconnection=False)
    refusal = asyncio.get_running_loop().create_future()
    socket_client.on("connect_error", refusal.set_result)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket_client.connect(server_url, auth={"token": "invalid"}, transports=["websocket"])

    assert await refusal == {"message": "invalid_token"}


async def test_sign_out_disconnects_socket(crew, connect_socket):
    socket_client = await connect_socket(crew.token)
    disconnection = asyncio.get_running_loop().create_future()
    socket_client.client.on("disconnect", disconnection.set_result)

    await crew.delete("/auth/sessions/current")

    assert await asyncio.wait_for(disconnection, timeout=TIMEOUT_SECONDS) == "server disconnect"


async def test_scheduler_disconnects_socket_whose_revocation_was_not_relayed(
    crew, employer, connect_socket, runtime, run_scheduler
):
    crew_socket, employer_socket = await connect_socket(crew.token), await connect_socket(employer.token)
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(AuthSession).filter_by(user_id=crew.id))

    await run_scheduler()

    await wait_until_equal(lambda: crew_socket.connected, False)
    assert await employer_socket.call("presence:heartbeat") == {"data": None}
