import pytest

from tests.clients import get_refusal
from tests.credentials.factories import build_document
from tests.jobs.factories import build_job_body, create_job, create_vessel
from tests.moderation.factories import send_suspension
from tests.network.factories import block_user, list_names


@pytest.fixture
async def vessel(employer):
    return await create_vessel(employer, name="M/Y Éloïse")


@pytest.fixture
def path(vessel):
    return f"/organizations/{vessel['id']}"


async def test_search_ignores_case_and_accents(crew, employer, vessel):
    await create_vessel(employer, name="S/Y Tern")

    assert await list_names(crew, "/organizations", query="eloise") == ["M/Y Éloïse"]


async def test_following_twice_counts_once(crew, path):
    await crew.put_json(f"{path}/follow")
    await crew.put_json(f"{path}/follow")

    assert (await crew.get_json(path))["followerCount"] == 1
    assert await list_names(crew, "/organizations", following=True) == ["M/Y Éloïse"]


async def test_unfollowing_removes_the_page_from_the_followed_list(crew, path):
    await crew.put_json(f"{path}/follow")

    await crew.delete(f"{path}/follow")

    assert await list_names(crew, "/organizations", following=True) == []


async def test_the_owner_edits_the_page(employer, path):
    await employer.put_json(path, {"kind": "vessel", "name": "M/Y Vesper", "flag": "Malta"})

    assert (await employer.get_json(path))["flag"] == "Malta"


async def test_a_new_photo_deletes_the_previous_file(employer, path):
    photo_urls = []
    for _ in range(2):
        await employer.request_json("PUT", f"{path}/photo", files={"file": build_document()})
        photo_urls.append((await employer.get_json(path))["photoUrl"].removeprefix("/api"))

    assert [(await employer.get(url)).status_code for url in photo_urls] == [404, 200]


async def test_a_manager_can_name_the_organization_in_a_job(crew, employer, vessel, path):
    await employer.put_json(f"{path}/managers/{crew.id}")

    await create_job(crew, organizationId=vessel["id"])

    assert (await employer.get_json(path))["openJobCount"] == 1


async def test_a_manager_who_left_cannot_name_the_organization(crew, employer, vessel, path):
    await employer.put_json(f"{path}/managers/{crew.id}")
    await crew.delete(f"{path}/managers/{crew.id}")

    response = await crew.post("/jobs", json=build_job_body(organizationId=vessel["id"]))

    assert get_refusal(response) == (403, "organization_not_managed")


async def test_a_manager_cannot_do_what_the_owner_can(crew, employer, unrelated_user, path):
    await employer.put_json(f"{path}/managers/{crew.id}")

    responses = [
        await crew.put(path, json={"kind": "vessel", "name": "Mine"}),
        await crew.delete(f"{path}/photo"),
        await crew.put(f"{path}/managers/{unrelated_user.id}"),
        await crew.delete(f"{path}/managers/{employer.id}"),
    ]

    assert set(map(get_refusal, responses)) == {(403, "organization_owner_required")}


async def test_the_owner_cannot_leave(employer, path):
    response = await employer.delete(f"{path}/managers/{employer.id}")

    assert get_refusal(response) == (409, "organization_owner_removal")


async def test_a_manager_cannot_hide_from_the_owner_by_blocking_them(crew, employer, path):
    await employer.put_json(f"{path}/managers/{crew.id}")

    await block_user(crew, employer)

    managers = (await employer.get_json(path))["managers"]
    assert [manager["name"] for manager in managers] == ["Tom Averill", "Maya Lindqvist"]


async def test_a_page_whose_only_manager_is_suspended_is_hidden(crew, employer, staff, path):
    await send_suspension(staff, employer)

    assert get_refusal(await crew.get(path)) == (404, "not_found")
    assert await list_names(crew, "/organizations") == []
