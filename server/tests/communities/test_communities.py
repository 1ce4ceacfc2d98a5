import asyncio

import pytest

from fairlead.communities.service import remove_community_content
from fairlead.core.unit_of_work import begin_unit_of_work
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


async def test_the_creator_updates_the_name_and_description(crew):
    path = f"/communities/{(await create_community(crew, name='Galey'))['id']}"

    community = await crew.put_json(path, {"name": "Galley", "description": "Menus"})

    assert (community["name"], community["description"]) == ("Galley", "Menus")


async def test_search_matches_the_updated_name(crew):
    community = await create_community(crew, name="Deck")

    await crew.put_json(f"/communities/{community['id']}", {"name": "Galley"})

    assert await list_names(crew, "/communities", query="galley") == ["Galley"]


async def test_an_update_rejects_the_name_of_another_community(crew, employer):
    await create_community(employer, name="Côte Crew")
    community = await create_community(crew)

    response = await crew.put(f"/communities/{community['id']}", json={"name": "cote crew"})

    assert get_refusal(response) == (409, "community_name_taken")


async def test_another_member_cannot_update_a_community(crew, employer):
    community = await create_community(crew, employer)

    response = await employer.put(f"/communities/{community['id']}", json={"name": "Galley"})

    assert get_refusal(response) == (403, "forbidden")


async def test_the_creator_cannot_restore_a_name_that_staff_removed(crew, runtime):
    community = await create_community(crew)
    async with begin_unit_of_work(runtime) as uow:
        await remove_community_content(uow, community["id"])

    response = await crew.put(f"/communities/{community['id']}", json={"name": community["name"]})

    assert get_refusal(response) == (403, "forbidden")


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


@pytest.mark.parametrize("list_name", ["posts", "members"])
async def test_a_list_requires_membership(crew, employer, list_name):
    community = await create_community(crew)

    response = await employer.get(f"/communities/{community['id']}/{list_name}")

    assert get_refusal(response) == (403, "membership_required")


async def test_the_member_list_omits_blocked_users(crew, employer):
    community = await create_community(crew, employer)

    await block_user(employer, crew)

    assert await list_names(crew, f"/communities/{community['id']}/members") == ["Maya Lindqvist"]
