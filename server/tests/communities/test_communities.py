import asyncio

from tests.clients import get_refusal
from tests.communities.factories import create_community
from tests.network.factories import block_user, list_names


async def get_member_count(user, community):
    return (await user.get_json(f"/communities/{community['id']}"))["memberCount"]


async def test_the_creator_is_the_first_member(crew):
    community = await create_community(crew)

    assert (community["joined"], community["memberCount"]) == (True, 1)


async def test_a_name_is_unique_regardless_of_case_and_accents(crew):
    await create_community(crew, name="Côte Crew")

    response = await crew.post("/communities", json={"name": "cote  crew"})

    assert get_refusal(response) == (409, "community_name_taken")


async def test_concurrent_joins_count_each_member_once(crew, employer, unrelated_user):
    community = await create_community(crew)
    path = f"/communities/{community['id']}/membership"

    await asyncio.gather(*(user.put_json(path) for user in (employer, employer, unrelated_user)))

    assert await get_member_count(crew, community) == 3


async def test_concurrent_leaves_count_once(crew, employer):
    community = await create_community(crew, employer)
    path = f"/communities/{community['id']}/membership"

    await asyncio.gather(employer.delete(path), employer.delete(path))

    assert await get_member_count(crew, community) == 1


async def test_deleting_an_account_lowers_the_member_count(crew, employer):
    community = await create_community(crew, employer)

    await crew.request_json("DELETE", "/account")

    assert await get_member_count(employer, community) == 1


async def test_the_directory_lists_the_largest_first(crew, employer):
    await create_community(crew, employer, name="Deck")
    await create_community(crew, name="Galley")

    assert await list_names(employer, "/communities") == ["Deck", "Galley"]


async def test_search_matches_the_description(crew):
    await create_community(crew, name="Deck")
    await create_community(crew, name="Galley", description="Provisioning and menus")

    assert await list_names(crew, "/communities", query="menu") == ["Galley"]


async def test_only_members_list_the_posts_and_the_members(crew, employer):
    path = f"/communities/{(await create_community(crew))['id']}"

    assert get_refusal(await employer.get(f"{path}/posts")) == (403, "membership_required")
    assert get_refusal(await employer.get(f"{path}/members")) == (403, "membership_required")


async def test_the_member_list_omits_blocked_users(crew, employer):
    community = await create_community(crew, employer)

    await block_user(employer, crew)

    assert await list_names(crew, f"/communities/{community['id']}/members") == ["Maya Lindqvist"]
