"""Each test tries every way of reaching a post."""

import pytest

from tests.communities.factories import create_community
from tests.feed.factories import create_comment, create_photo_post, get_counts, list_feed_ids
from tests.moderation.factories import list_reports, send_report, send_suspension
from tests.network.factories import block_user, connect_users, request_connection

ALL_OPERATIONS = {"feed", "read", "photo", "like", "list comments", "comment"}


async def list_permitted_operations(user, post):
    path = f"/posts/{post['id']}"
    responses = {
        "read": await user.get(path),
        "photo": await user.get(f"{path}/photo"),
        "like": await user.put(f"{path}/like"),
        "list comments": await user.get(f"{path}/comments"),
        "comment": await user.post(f"{path}/comments", json={"text": "Hello"}),
    }
    operations = {name for name, response in responses.items() if response.is_success}
    return operations | {"feed"} if post["id"] in await list_feed_ids(user) else operations


@pytest.fixture
async def network_post(crew, employer):
    await connect_users(crew, employer)
    return await create_photo_post(employer)


@pytest.fixture
async def community_post(crew, employer):
    community = await create_community(employer, crew)
    return await create_photo_post(employer, communityId=community["id"])


async def test_a_network_post_reaches_a_connection(crew, network_post):
    assert await list_permitted_operations(crew, network_post) == ALL_OPERATIONS


async def test_a_network_post_reaches_no_requester_or_fellow_member(employer, unrelated_user, network_post):
    await request_connection(unrelated_user, employer)
    await create_community(employer, unrelated_user)

    assert await list_permitted_operations(unrelated_user, network_post) == set()


async def test_a_network_post_does_not_reach_a_removed_connection(crew, employer, network_post):
    await employer.delete(f"/users/{crew.id}/connection")

    assert await list_permitted_operations(crew, network_post) == set()


async def test_a_network_post_does_not_reach_a_blocked_connection(crew, employer, network_post):
    await block_user(employer, crew)

    assert await list_permitted_operations(crew, network_post) == set()


async def test_a_community_post_reaches_a_member(crew, community_post):
    assert await list_permitted_operations(crew, community_post) == ALL_OPERATIONS


async def test_a_community_post_does_not_reach_a_connection_outside_it(
    employer, unrelated_user, community_post
):
    await connect_users(unrelated_user, employer)

    assert await list_permitted_operations(unrelated_user, community_post) == set()


async def test_a_suspended_authors_post_reaches_nobody(crew, employer, staff, community_post):
    await send_suspension(staff, employer)

    assert await list_permitted_operations(crew, community_post) == set()
    assert (await crew.get_json(f"/communities/{community_post['community']['id']}/posts"))["items"] == []


async def test_a_blocked_users_like_and_comment_are_hidden(crew, employer, community_post):
    await crew.put_json(f"/posts/{community_post['id']}/like")
    await create_comment(crew, community_post)

    await block_user(employer, crew)

    assert await get_counts(employer, community_post) == (0, 0)
    assert (await employer.get_json(f"/posts/{community_post['id']}/comments"))["items"] == []


async def test_a_user_outside_the_audience_cannot_report(crew, unrelated_user, network_post):
    comment = await create_comment(crew, network_post)

    assert (await send_report(unrelated_user, "post", network_post["id"])).status_code == 404
    assert (await send_report(unrelated_user, "comment", comment["id"])).status_code == 404


async def test_staff_view_of_a_reported_photo_is_audited(crew, staff, network_post):
    await send_report(crew, "post", network_post["id"])
    [report] = await list_reports(staff)

    await staff.get(report["contentPhotoUrl"].removeprefix("/api"))

    entries = (await staff.get_json("/admin/audit-entries"))["items"]
    assert [entry["action"] for entry in entries] == ["report.view_photo"]


async def test_only_staff_read_the_photo_of_a_report(crew, staff, network_post):
    await send_report(crew, "post", network_post["id"])
    [report] = await list_reports(staff)
    path = report["contentPhotoUrl"].removeprefix("/api")

    assert (await staff.get(path)).headers["content-type"] == "image/jpeg"
    assert (await crew.get(path)).status_code == 403
