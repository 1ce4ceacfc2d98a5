import pytest

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.profiles.presence import record_heartbeat
from tests.chat.factories import create_block
from tests.contracts.factories import create_accepted_contract
from tests.jobs.factories import create_job


async def search_names(viewer, **filters):
    return [member["name"] for member in (await viewer.get_json("/search/crew", **filters))["items"]]


async def send_heartbeat(runtime, user):
    async with begin_unit_of_work(runtime) as uow:
        await record_heartbeat(uow, user.id)


async def set_availability(user, start, end):
    await user.put_json("/me/availability", {"ranges": [{"start": start, "end": end}]})


async def test_search_excludes_viewer_and_hidden_and_blocked_users(employer, crew, create_user):
    await create_user("Hidden", profile_values={"hidden": True})
    blocker = await create_user("Blocker")
    await create_block(blocker.runtime, blocker, employer)

    assert await search_names(employer) == ["Maya Lindqvist"]


async def test_online_filter_needs_toggle_and_recent_heartbeat(employer, create_user, runtime, clock):
    await send_heartbeat(runtime, await create_user("Stale"))
    clock.advance_time(seconds=2)
    await send_heartbeat(runtime, await create_user("Recent"))
    await send_heartbeat(runtime, await create_user("Toggled off", profile_values={"online": False}))
    clock.advance_time(minutes=4, seconds=59)

    assert await search_names(employer, online=True) == ["Recent"]


async def test_higher_license_satisfies_filter(employer, crew, unrelated_user):
    await crew.request_json("PATCH", "/me/profile", json={"licenseTags": ["tender"]})

    assert await search_names(employer, licenses=["powerboat_2"]) == ["Maya Lindqvist"]


async def test_featured_profile_ranks_nearer_and_shows_real_distance(employer, crew, create_user):
    await create_user("Featured", homePort={"portCode": "golfe_juan"}, profile_values={"level": 3})

    page = await employer.get_json("/search/crew")

    assert [(member["featured"], member["distanceKm"]) for member in page["items"]] == [(True, 4), (False, 0)]


@pytest.mark.parametrize(
    ("date_to", "expected_names"), [("2027-03-12", ["Maya Lindqvist"]), ("2027-03-13", [])]
)
async def test_availability_must_cover_all_dates(employer, crew, date_to, expected_names):
    await set_availability(crew, "2027-03-10", "2027-03-12")

    assert await search_names(employer, dateFrom="2027-03-12", dateTo=date_to) == expected_names


@pytest.mark.parametrize(("job_type", "expected_names"), [("temp", []), ("part_time", ["Maya Lindqvist"])])
async def test_contract_blocks_dates_unless_part_time(employer, crew, job_type, expected_names):
    await set_availability(crew, "2027-03-01", "2027-03-31")
    job = await create_job(employer, type=job_type)

    await create_accepted_contract(employer, crew, jobId=job["id"], quantity=5)

    assert await search_names(employer, dateFrom="2027-03-14", dateTo="2027-03-20") == expected_names


@pytest.mark.parametrize("query", ["sean", "O'DRISCOLL", "se", "motorman", "seán mech"])
async def test_text_ignores_case_accents_and_apostrophes_and_knows_synonyms(
    employer, crew, create_user, query
):
    await create_user("Seán O’Driscoll", role="mechanic")

    assert await search_names(employer, q=query) == ["Seán O’Driscoll"]


async def test_words_of_one_role_name_match_together(employer, create_user):
    await create_user("Match", role="chief_engineer")
    await create_user("Other", profile_values={"roles": ["chief_steward", "engineer"]})

    assert await search_names(employer, q="chief engineer") == ["Match"]


async def test_count_applies_filters(employer, crew, unrelated_user):
    assert await employer.get_json("/search/crew/count", roles=["chef"]) == {"count": 1, "capped": False}
