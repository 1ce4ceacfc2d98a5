from fairlead.catalog.entries import ID_CODES, LICENSES, ROLES
from fairlead.catalog.schemas import MAX_TAG_COUNT
from tests.jobs.factories import create_job


async def search_ids(viewer, kind, **filters):
    return [item["id"] for item in (await viewer.get_json(f"/search/{kind}", **filters))["items"]]


async def test_job_is_found_by_the_new_name_of_its_renamed_organization(employer, crew):
    organization = await employer.post_json("/organizations", {"kind": "company", "name": "Aurora"})
    job = await create_job(employer, organizationId=organization["id"])

    await employer.put_json(f"/organizations/{organization['id']}", {"kind": "company", "name": "Zephyr"})

    assert await search_ids(crew, "jobs", q="zephyr") == [job["id"]]
    assert await search_ids(crew, "jobs", q="aurora") == []


async def test_added_role_raises_the_match_count(create_user, employer):
    first_chef = await create_user(role="chef")
    second_chef = await create_user(role="chef")

    await second_chef.request_json("PATCH", "/me/profile", json={"roles": ["chef", "medic"]})

    expected_ids = [str(second_chef.id), str(first_chef.id)]
    assert await search_ids(employer, "crew", roles=["chef", "medic"]) == expected_ids


async def test_profile_with_the_most_tags_and_the_longest_text_fits_the_search_index(employer, crew):
    license_codes = [code for code in LICENSES if code not in ID_CODES]
    emoji_headline = "".join(map(chr, range(0x1F400, 0x1F400 + 120)))

    await crew.request_json(
        "PATCH",
        "/me/profile",
        json={
            "headline": emoji_headline,
            "roles": list(ROLES),
            "licenseTags": license_codes[:MAX_TAG_COUNT],
        },
    )

    assert await search_ids(employer, "crew", roles=["medic"]) == [str(crew.id)]
