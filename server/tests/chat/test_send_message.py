import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from dev.fakes import PushNotice
from fairlead.chat import service
from tests.chat.factories import create_block, list_message_bodies, list_peer_names, send_message
from tests.polling import TIMEOUT_SECONDS


@pytest.fixture
def emit_message(connect_socket):
    """Return an async function that emits `message:send` on a new socket and returns the acknowledgement."""

    async def emit_as_sender(sender, recipient_id, body="Hello", client_id="c1"):
        socket_client = await connect_socket(sender.token)
        payload = {"recipientId": str(recipient_id), "clientId": client_id, "body": body}
        return await socket_client.call("message:send", payload, timeout=TIMEOUT_SECONDS)

    return emit_as_sender


async def test_acknowledgement_has_sequence_and_server_time(crew, employer, emit_message):
    message = (await emit_message(crew, employer.id))["data"]

    assert (message["sequence"], message["clientId"], message["sentAt"]) == (1, "c1", "2027-03-01T12:00:00Z")


async def test_recipient_socket_receives_message(crew, employer, emit_message, connect_socket):
    employer_socket = await connect_socket(employer.token)

    await emit_message(crew, employer.id, "Are you free?")

    event, payload = await employer_socket.receive(timeout=TIMEOUT_SECONDS)
    assert (event, payload["message"]["body"]) == ("message:new", "Are you free?")


async def test_message_is_pushed_to_recipient_only(crew, employer, runtime, providers):
    await send_message(runtime, crew, employer, "On my way")

    assert providers.push.notices == [PushNotice(employer.id, "Maya Lindqvist", "On my way")]


async def test_resend_on_new_socket_returns_original_message(crew, employer, emit_message, providers):
    first_acknowledgement = await emit_message(crew, employer.id)

    second_acknowledgement = await emit_message(crew, employer.id)

    assert second_acknowledgement == first_acknowledgement
    assert len(providers.realtime.list_payloads(employer.id, "message:new")) == 1


async def test_concurrent_resends_consume_one_sequence_number(crew, employer, runtime):
    await asyncio.gather(*(send_message(runtime, crew, employer, client_id="c1") for _ in range(4)))

    assert (await send_message(runtime, crew, employer)).sequence == 2


async def test_client_ids_of_different_senders_do_not_collide(crew, employer, runtime):
    await send_message(runtime, crew, employer, "Question", client_id="c1")
    await send_message(runtime, employer, crew, "Answer", client_id="c1")

    assert await list_message_bodies(crew, employer) == ["Answer", "Question"]


async def test_concurrent_first_messages_share_one_conversation(crew, employer, runtime):
    messages = await asyncio.gather(
        send_message(runtime, crew, employer), send_message(runtime, employer, crew)
    )

    assert sorted(message.sequence for message in messages) == [1, 2]
    assert await list_peer_names(crew) == ["Tom Averill"]


@pytest.mark.parametrize(
    ("body", "expected_field_error"),
    [
        ("  ", {"code": "string_too_short", "limit": 1}),
        ("⚓" * 4001, {"code": "string_too_long", "limit": 4000}),
        ("a\x00b", {"code": "string_pattern_mismatch", "limit": None}),
    ],
    ids=["blank", "too_long", "nul"],
)
async def test_invalid_body_is_rejected(crew, employer, emit_message, body, expected_field_error):
    acknowledgement = await emit_message(crew, employer.id, body)

    assert acknowledgement["error"]["fields"] == {"body": expected_field_error}


async def test_message_to_self_is_rejected(crew, emit_message):
    assert (await emit_message(crew, crew.id))["error"]["code"] == "conversation_unavailable"


async def test_message_to_unknown_user_is_rejected(crew, emit_message):
    assert (await emit_message(crew, uuid4()))["error"]["code"] == "conversation_unavailable"


async def test_block_rejects_messages_in_both_directions(crew, employer, runtime, emit_message):
    await create_block(runtime, crew, employer)

    assert (await emit_message(crew, employer.id))["error"]["code"] == "conversation_unavailable"
    assert (await emit_message(employer, crew.id))["error"]["code"] == "conversation_unavailable"


async def test_message_above_rate_limit_is_rejected(crew, employer, emit_message, monkeypatch):
    monkeypatch.setattr(service, "SEND_RATE_LIMIT", replace(service.SEND_RATE_LIMIT, max_count=1))
    await emit_message(crew, employer.id)

    assert (await emit_message(crew, employer.id, client_id="c2"))["error"]["code"] == "rate_limited"
