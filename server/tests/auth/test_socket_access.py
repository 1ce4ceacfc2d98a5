"""Walks every socket event. A new event needs its valid payload in VALID_PAYLOADS."""

import pytest
import socketio
from sqlalchemy import delete

from fairlead.auth.models import AuthSession
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.chat.factories import list_message_bodies, send_message
from tests.polling import wait_until_equal

# Each function takes the other user whom the payload names. Any user with a profile can send these events.
VALID_PAYLOADS = {
    "message:send": lambda user: {"recipientId": str(user.id), "clientId": "c1", "body": "Hello"},
    "presence:heartbeat": lambda user: {},
}
INVALID_VALUES = ["a\x00b", "a\ud83db", "x" * 5000, 10**30, None, ["a"]]


def test_every_event_has_a_valid_payload(app, providers):
    assert set(providers.realtime.server.handlers["/"]) == {"connect", "disconnect", *VALID_PAYLOADS}


@pytest.mark.parametrize("token", ["", "a.b.c", *INVALID_VALUES], ids=lambda token: ascii(token)[:12])
async def test_connection_needs_valid_token(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(token)


async def test_connection_needs_profile(connect_socket, create_user):
    account = await create_user(has_profile=False)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(account.token)


@pytest.mark.parametrize("event", VALID_PAYLOADS)
async def test_event_of_unrelated_user_does_not_reach_private_conversation(
    event, connect_socket, crew, employer, unrelated_user, runtime
):
    await send_message(runtime, employer, crew, "private-marker", client_id="c1")
    socket_client = await connect_socket(unrelated_user.token)
    forged_fields = {"senderId": str(employer.id), "userId": str(employer.id)}

    acknowledgement = await socket_client.call(event, VALID_PAYLOADS[event](crew) | forged_fields)

    assert "private-marker" not in str(acknowledgement["data"])
    assert await list_message_bodies(crew, employer) == ["private-marker"]


@pytest.mark.parametrize("event", VALID_PAYLOADS)
async def test_event_of_revoked_session_is_refused(event, connect_socket, crew, employer, runtime):
    socket_client = await connect_socket(crew.token)
    async with begin_unit_of_work(runtime) as uow:
        await uow.session.execute(delete(AuthSession).filter_by(user_id=crew.id))

    acknowledgement = await socket_client.call(event, VALID_PAYLOADS[event](employer))

    assert acknowledgement["error"]["code"] == "invalid_token"


@pytest.mark.parametrize("event", VALID_PAYLOADS)
async def test_invalid_payload_is_refused(event, connect_socket, crew, employer):
    socket_client = await connect_socket(crew.token)
    valid_payload = VALID_PAYLOADS[event](employer)
    payloads = [
        "text",
        [1],
        *(valid_payload | {name: value} for name in valid_payload for value in INVALID_VALUES),
    ]

    error_codes = {(await socket_client.call(event, payload))["error"]["code"] for payload in payloads}

    assert error_codes == {"validation_failed"}


async def test_oversized_packet_closes_socket(connect_socket, crew):
    socket_client = await connect_socket(crew.token)

    await socket_client.emit("message:send", {"body": "x" * 257 * 1024})

    await wait_until_equal(lambda: socket_client.connected, False)
