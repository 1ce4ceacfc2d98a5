import pytest

from tests.chat.factories import create_block, list_peer_names, send_message


@pytest.fixture(autouse=True)
async def conversations(clean_state, crew, employer, unrelated_user, runtime, clock):
    await send_message(runtime, employer, crew, "Are you free?")
    clock.advance_time(minutes=1)
    await send_message(runtime, crew, unrelated_user, "Coffee?")
    clock.advance_time(minutes=1)


async def test_new_message_moves_conversation_to_top(crew, employer, runtime):
    await send_message(runtime, crew, employer, "Yes")

    page = await crew.get_json("/conversations")

    assert [conversation["lastMessage"]["body"] for conversation in page["items"]] == ["Yes", "Coffee?"]


async def test_cursor_continues_list(crew):
    first_page = await crew.get_json("/conversations", limit=1)

    assert await list_peer_names(crew, cursor=first_page["nextCursor"]) == ["Tom Averill"]


async def test_list_has_no_conversations_of_other_users(employer):
    assert await list_peer_names(employer) == ["Maya Lindqvist"]


async def test_unread_filter_omits_conversation_with_own_messages_only(crew):
    assert await list_peer_names(crew, filter="unread") == ["Tom Averill"]


@pytest.mark.parametrize(
    ("query", "expected_names"), [("LUCÁ", ["Luca Ferrante"]), ("halcyon", ["Tom Averill"]), ("%", [])]
)
async def test_search_matches_peer_or_vessel(crew, employer, query, expected_names):
    await employer.post_json("/organizations", {"kind": "vessel", "name": "M/Y Halcyon Reach"})

    assert await list_peer_names(crew, query=query) == expected_names


async def test_block_removes_conversation_for_both(crew, employer, runtime):
    await create_block(runtime, crew, employer)

    assert (await list_peer_names(crew), await list_peer_names(employer)) == (["Luca Ferrante"], [])


async def test_list_takes_one_statement_after_authentication(crew, executed_statements):
    executed_statements.clear()

    await list_peer_names(crew)

    assert len(executed_statements) == 2
