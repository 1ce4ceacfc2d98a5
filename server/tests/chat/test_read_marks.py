from tests.chat.factories import create_block, send_message


async def mark_read(viewer, peer, sequence):
    await viewer.put_json(f"/conversations/with/{peer.id}/read-mark", {"sequence": sequence})


async def count_unread_messages(viewer):
    return (await viewer.get_json("/me/unread-counts"))["messages"]


async def test_each_side_counts_only_incoming_messages(crew, employer, runtime):
    await send_message(runtime, employer, crew)
    await send_message(runtime, employer, crew)
    await send_message(runtime, crew, employer)

    assert (await count_unread_messages(crew), await count_unread_messages(employer)) == (2, 1)


async def test_read_mark_leaves_later_messages_unread(crew, employer, runtime):
    for _ in range(3):
        await send_message(runtime, crew, employer)

    await mark_read(employer, crew, 2)

    [conversation] = (await employer.get_json("/conversations"))["items"]
    assert conversation["unreadCount"] == 1


async def test_read_mark_never_moves_backward(crew, employer, runtime):
    await send_message(runtime, employer, crew)
    await mark_read(crew, employer, 1)

    await mark_read(crew, employer, 0)

    assert await count_unread_messages(crew) == 0


async def test_read_mark_does_not_cover_future_messages(crew, employer, runtime):
    await send_message(runtime, employer, crew)
    await mark_read(crew, employer, 99)

    await send_message(runtime, employer, crew)

    assert await count_unread_messages(crew) == 1


async def test_messages_of_blocked_user_are_not_counted(crew, employer, runtime):
    await send_message(runtime, employer, crew)

    await create_block(runtime, crew, employer)

    assert await count_unread_messages(crew) == 0
