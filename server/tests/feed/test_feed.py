from datetime import timedelta
from random import Random

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.feed.models import Post
from fairlead.rewards.models import UserBadge
from tests.clients import get_refusal
from tests.communities.factories import create_community
from tests.feed.factories import create_post, list_feed_ids
from tests.jobs.factories import create_job, create_vessel
from tests.network.factories import block_user, connect_users, request_connection

PALMA = {"portCode": "palma"}


async def insert_rows(runtime, rows):
    async with begin_unit_of_work(runtime) as uow:
        uow.session.add_all(rows)
    return rows


async def insert_posts(author, post_count, text="Free next week"):
    now = author.runtime.clock.now()
    posts = [Post(author_id=author.id, text=text, created_at=now) for _ in range(post_count)]
    return await insert_rows(author.runtime, posts)


async def insert_badge(user):
    await insert_rows(
        user.runtime, [UserBadge(user_id=user.id, code="jobs_1", earned_at=user.runtime.clock.now())]
    )


async def test_the_feed_is_empty_without_a_source(crew, employer):
    await create_job(employer)
    await create_post(employer)
    await request_connection(crew, employer)

    assert await crew.get_json("/feed") == {"items": [], "nextCursor": None, "hasSources": False}


async def test_the_feed_merges_posts_jobs_and_badges_newest_first(crew, employer):
    await connect_users(crew, employer)
    await create_post(employer)
    await create_job(employer)
    await insert_badge(employer)

    badge, job, post = (await crew.get_json("/feed"))["items"]

    assert (badge["badge"]["name"], job["payoutMinor"], post["text"]) == (
        "First job",
        16200,
        "Free next week",
    )


async def test_a_followed_organizations_jobs_appear_once_at_any_distance(crew, employer):
    vessel = await create_vessel(employer)
    await crew.put_json(f"/organizations/{vessel['id']}/follow")
    nearby_job = await create_job(employer, organizationId=vessel["id"])
    distant_job = await create_job(employer, organizationId=vessel["id"], location=PALMA)

    assert await list_feed_ids(crew) == [distant_job["id"], nearby_job["id"]]


async def test_the_feed_omits_distant_draft_closed_own_and_blocked_jobs(crew, employer, unrelated_user):
    await create_community(crew)
    await create_job(employer, location=PALMA)
    await create_job(employer, publish=False)
    await employer.post_json(f"/jobs/{(await create_job(employer))['id']}/close")
    await create_job(crew)
    await create_job(unrelated_user)
    await block_user(crew, unrelated_user)

    assert await list_feed_ids(crew) == []


async def test_a_viewer_without_coordinates_gets_no_nearby_jobs(create_user, employer):
    viewer = await create_user(homePort={"name": "At sea"})
    post = await create_post(viewer)
    await create_job(employer)

    assert await list_feed_ids(viewer) == [post["id"]]


async def test_paging_is_stable_when_posts_share_a_timestamp_and_more_arrive(crew):
    posts = await insert_posts(crew, 25)
    first_page = await crew.get_json("/feed")
    await insert_posts(crew, 2)

    second_page = await crew.get_json("/feed", cursor=first_page["nextCursor"])

    assert [item["id"] for item in second_page["items"]] == [str(post.id) for post in reversed(posts[:5])]


async def test_pages_match_a_full_sort_when_sources_outnumber_the_page_size(
    runtime, clock, create_user, crew
):
    authors = [await create_user() for _ in range(8)]
    for author in authors:
        await connect_users(crew, author)
    random = Random(1)
    posts = await insert_rows(
        runtime,
        [
            Post(
                author_id=author.id,
                text="Hello",
                created_at=clock.now() - timedelta(hours=random.randrange(12)),
            )
            for author in random.choices(authors, k=42)
        ],
    )

    pages = [await crew.get_json("/feed", limit=3)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await crew.get_json("/feed", limit=3, cursor=cursor))

    expected_posts = sorted(posts, key=lambda post: (post.created_at, post.id), reverse=True)
    assert [item["id"] for page in pages for item in page["items"]] == [
        str(post.id) for post in expected_posts
    ]


async def test_the_query_count_does_not_depend_on_the_page_size(crew, employer, executed_statements):
    await connect_users(crew, employer)
    await create_job(employer)
    await insert_posts(employer, 17)
    await create_job(employer)
    await insert_badge(employer)

    query_counts = []
    for limit in (3, 20):
        executed_statements.clear()
        await crew.get_json("/feed", limit=limit)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]


async def test_a_page_of_400_character_posts_is_under_20_kb(crew):
    await insert_posts(crew, 20, text="x" * 400)

    response = await crew.get("/feed")

    assert len(response.json()["items"]) == 20
    assert len(response.content) < 20_000


async def test_a_malformed_cursor_is_rejected(crew):
    assert get_refusal(await crew.get("/feed", params={"cursor": "abc"})) == (422, "invalid_cursor")
