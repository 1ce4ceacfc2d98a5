from tests.chat.factories import create_block, list_message_bodies, send_message
from tests.clients import get_refusal


async def test_next_page_ignores_messages_sent_meanwhile(crew, employer, runtime):
    for body in "123":
        await send_message(runtime, crew, employer, body)
    first_page = await crew.get_json(f"/conversations/with/{employer.id}/messages", limit=2)
    await send_message(runtime, crew, employer, "4")

    assert await list_message_bodies(crew, employer, cursor=first_page["nextCursor"]) == ["1"]


async def test_order_ignores_clock_that_moved_backward(crew, employer, runtime, clock):
    await send_message(runtime, crew, employer, "first")
    clock.advance_time(minutes=-10)
    await send_message(runtime, employer, crew, "second")

    assert await list_message_bodies(crew, employer) == ["second", "first"]


async def test_third_user_reads_no_messages_of_pair(crew, employer, unrelated_user, runtime):
    await send_message(runtime, crew, employer)

    assert await list_message_bodies(unrelated_user, employer) == []


async def test_conversation_id_resolves_for_participants_only(crew, employer, unrelated_user, runtime):
    await send_message(runtime, crew, employer)
    [conversation] = (await crew.get_json("/conversations"))["items"]
    path = f"/conversations/{conversation['id']}"

    assert await crew.get_json(path) == {"peerId": str(employer.id)}
    assert get_refusal(await unrelated_user.get(path)) == (404, "not_found")


async def test_block_hides_history(crew, employer, runtime):
    await send_message(runtime, crew, employer)
    await create_block(runtime, employer, crew)

    response = await crew.get(f"/conversations/with/{employer.id}/messages")

    assert get_refusal(response) == (404, "conversation_unavailable")


async def test_header_tells_whether_peer_is_employer(crew, employer):
    crew_view = await crew.get_json(f"/conversations/with/{employer.id}")
    employer_view = await employer.get_json(f"/conversations/with/{crew.id}")

    assert (crew_view["peerIsEmployer"], employer_view["peerIsEmployer"]) == (True, False)


async def test_message_page_takes_one_statement_after_authentication(
    crew, employer, runtime, executed_statements
):
    await send_message(runtime, crew, employer)
    executed_statements.clear()

    await list_message_bodies(crew, employer)

    assert len(executed_statements) == 2
