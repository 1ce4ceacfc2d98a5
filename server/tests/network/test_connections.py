import asyncio

from tests.chat.factories import send_message
from tests.clients import get_refusal
from tests.jobs.factories import list_notification_titles
from tests.network.factories import block_user, connect_users, list_names, request_connection


async def get_status(viewer, user):
    return (await viewer.get_json(f"/users/{user.id}/connection"))["status"]


async def test_accepting_a_request_connects_both_users(crew, employer):
    await connect_users(crew, employer)

    assert await list_names(crew, "/network/connections") == ["Tom Averill"]
    assert await list_names(employer, "/network/connections") == ["Maya Lindqvist"]
    assert await list_notification_titles(crew) == ["Tom Averill accepted your request"]


async def test_concurrent_requests_in_both_directions_make_one_accepted_connection(crew, employer):
    statuses = await asyncio.gather(request_connection(crew, employer), request_connection(employer, crew))

    assert sorted(statuses) == ["connected", "sent"]
    assert await crew.get_json("/network/counts") == {"connectionCount": 1, "receivedCount": 0}


async def test_a_double_tap_sends_one_request(crew, employer):
    await asyncio.gather(request_connection(crew, employer), request_connection(crew, employer))

    assert await employer.get_json("/network/counts") == {"connectionCount": 0, "receivedCount": 1}
    assert await list_notification_titles(employer) == ["Maya Lindqvist wants to connect"]


async def test_the_requester_cannot_accept(crew, employer):
    await request_connection(crew, employer)

    response = await crew.post(f"/users/{employer.id}/connection/accept")

    assert get_refusal(response) == (409, "connection_request_withdrawn")


async def test_accepting_a_cancelled_request_creates_nothing(crew, employer):
    await request_connection(crew, employer)
    await crew.delete(f"/users/{employer.id}/connection")

    await employer.post(f"/users/{crew.id}/connection/accept")

    assert await get_status(crew, employer) == "none"


async def test_the_recipient_can_remove_a_connection(crew, employer):
    await connect_users(crew, employer)

    await employer.delete(f"/users/{crew.id}/connection")

    assert await get_status(crew, employer) == "none"


async def test_received_requests_are_listed_before_sent_ones(crew, employer, unrelated_user):
    await request_connection(employer, crew)
    await request_connection(crew, unrelated_user)

    first_page = await crew.get_json("/network/requests", limit=1)
    second_page = await crew.get_json("/network/requests", limit=1, cursor=first_page["nextCursor"])

    assert [page["items"][0]["status"] for page in (first_page, second_page)] == ["received", "sent"]


async def test_a_request_to_oneself_is_rejected(crew):
    assert get_refusal(await crew.put(f"/users/{crew.id}/connection")) == (422, "self_connection")


async def test_a_blocked_user_cannot_send_a_request(crew, employer):
    await block_user(employer, crew)

    assert get_refusal(await crew.put(f"/users/{employer.id}/connection")) == (404, "not_found")


async def test_a_block_hides_the_connection(crew, employer):
    await connect_users(crew, employer)

    await block_user(employer, crew)

    assert await list_names(crew, "/network/connections") == []


async def test_connections_come_first_among_message_recipients(runtime, crew, employer, unrelated_user):
    await send_message(runtime, crew, unrelated_user, "Hello")
    await connect_users(crew, employer)

    assert await list_names(crew, "/conversations/recipients") == ["Tom Averill", "Luca Ferrante"]
