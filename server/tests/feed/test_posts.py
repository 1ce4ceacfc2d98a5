import asyncio
from uuid import uuid4

import pytest

from tests.clients import get_refusal
from tests.communities.factories import create_community
from tests.feed.factories import create_comment, create_photo_post, create_post, get_counts, list_feed_ids
from tests.jobs.factories import list_notification_titles
from tests.network.factories import connect_users


@pytest.fixture
async def post(crew, employer):
    await connect_users(crew, employer)
    return await create_post(employer)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" ", "string_too_short"), ("x" * 4001, "string_too_long")],
    ids=["blank", "long"],
)
async def test_text_outside_the_limits_is_rejected(crew, text, expected_code):
    response = await crew.post("/posts", json={"text": text})

    assert response.json()["fields"]["text"]["code"] == expected_code


async def test_a_repeated_client_id_creates_one_post(crew):
    client_id = str(uuid4())

    posts = await asyncio.gather(*(create_photo_post(crew, clientId=client_id) for _ in range(2)))

    assert await list_feed_ids(crew) == [posts[0]["id"]] == [posts[1]["id"]]


async def test_an_unreadable_photo_creates_no_post(crew):
    response = await crew.post("/photo-posts", data={"text": "Look"}, files={"file": b"<html>"})

    assert get_refusal(response) == (422, "unsupported_photo")
    assert await list_feed_ids(crew) == []


async def test_only_a_member_posts_to_a_community(crew, employer):
    community = await create_community(employer)

    response = await crew.post("/posts", json={"text": "Hello", "communityId": community["id"]})

    assert get_refusal(response) == (403, "membership_required")


async def test_only_the_author_deletes_a_post(crew, post):
    assert get_refusal(await crew.delete(f"/posts/{post['id']}")) == (403, "forbidden")


async def test_deleting_a_post_deletes_its_photo_file(crew, settings):
    initial_paths = set(settings.upload_directory.iterdir())
    post = await create_photo_post(crew)

    await crew.request_json("DELETE", f"/posts/{post['id']}")

    assert set(settings.upload_directory.iterdir()) == initial_paths


async def test_concurrent_likes_count_once(crew, post):
    await asyncio.gather(*(crew.put_json(f"/posts/{post['id']}/like") for _ in range(2)))

    assert await get_counts(crew, post) == (1, 0)


async def test_unliking_removes_only_the_viewers_like(crew, employer, post):
    for user in (crew, employer):
        await user.put_json(f"/posts/{post['id']}/like")

    await crew.delete(f"/posts/{post['id']}/like")

    detail = await crew.get_json(f"/posts/{post['id']}")
    assert (detail["liked"], detail["likeCount"]) == (False, 1)


async def test_a_comment_notifies_the_author_of_the_post(crew, employer, post):
    await create_comment(crew, post)

    assert "Maya Lindqvist commented on your post" in await list_notification_titles(employer)


async def test_a_retried_comment_is_stored_once(crew, employer, post):
    await asyncio.gather(create_comment(crew, post), create_comment(crew, post))

    assert await get_counts(employer, post) == (0, 1)


async def test_the_author_of_a_post_deletes_any_comment_on_it(crew, employer, post):
    comment = await create_comment(crew, post)

    await employer.request_json("DELETE", f"/comments/{comment['id']}")

    assert await get_counts(employer, post) == (0, 0)


async def test_a_reader_cannot_delete_another_users_comment(crew, employer, post):
    comment = await create_comment(employer, post)

    assert get_refusal(await crew.delete(f"/comments/{comment['id']}")) == (404, "not_found")


async def test_deleting_an_account_removes_its_posts_likes_and_comments(crew, employer, post):
    await crew.put_json(f"/posts/{post['id']}/like")
    await create_comment(crew, post)
    await create_comment(employer, await create_photo_post(crew))

    await crew.request_json("DELETE", "/account")

    assert await list_feed_ids(employer) == [post["id"]]
    assert await get_counts(employer, post) == (0, 0)
