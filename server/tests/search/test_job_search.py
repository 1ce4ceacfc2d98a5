import pytest

from fairlead.core.pagination import encode_cursor
from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.jobs.factories import create_job, create_vessel


async def search_titles(viewer, **filters):
    return [job["title"] for job in (await viewer.get_json("/search/jobs", **filters))["items"]]


async def test_search_excludes_own_draft_and_closed_jobs(employer, crew):
    await create_job(employer, title="Open")
    await create_job(crew, title="Own")
    await create_job(employer, title="Draft", publish=False)
    closed_job = await create_job(employer, title="Closed")
    await employer.post_json(f"/jobs/{closed_job['id']}/close")

    assert await search_titles(crew) == ["Open"]


@pytest.mark.parametrize(("hour_count", "expected_titles"), [(16, ["Daywork"]), (17, [])])
async def test_job_is_listed_until_midnight_at_its_port(employer, crew, clock, hour_count, expected_titles):
    await create_job(
        employer,
        title="Daywork",
        location={"portCode": "nassau"},
        startDate="2027-03-01",
        endDate="2027-03-01",
    )

    clock.advance_time(hours=hour_count)

    assert await search_titles(crew) == expected_titles


async def test_search_excludes_jobs_of_blocked_employer(employer, crew):
    await create_job(employer)

    await create_block(crew.runtime, crew, employer)

    assert await search_titles(crew) == []


@pytest.mark.parametrize(
    ("filters", "matching_fields"),
    [
        ({"types": ["freelance", "full_time"]}, {"type": "freelance"}),
        ({"licenses": ["tender", "vhf"]}, {"licenseTags": ["powerboat_2"]}),
        ({"minExperience": 2}, {"minExperience": 2}),
        ({"dateFrom": "2027-03-11", "dateTo": "2027-03-12"}, {"startDate": "2027-03-12"}),
        ({"portCode": "palma", "radiusKm": 50}, {"location": {"portCode": "puerto_portals"}}),
        ({"q": "hostess"}, {"roleTags": ["steward"]}),
        ({"q": "ENG 1"}, {"licenseTags": ["eng1"]}),
        ({"q": "deckie FTL"}, {"location": {"portCode": "fort_lauderdale"}}),
        ({"q": "chefs"}, {"roleTags": ["chef"]}),
        ({"q": "deckhand jobs in Palma"}, {"location": {"portCode": "palma"}}),
        ({"q": "STCW 95"}, {"licenseTags": ["stcw"]}),
        ({"q": "full-time"}, {"type": "full_time"}),
        ({"q": "day work"}, {"endDate": "2027-03-12"}),
        ({"q": "gocek"}, {"location": {"portCode": "gocek"}}),
    ],
)
async def test_filter_selects_matching_job(employer, crew, filters, matching_fields):
    await create_job(employer, title="Other")
    await create_job(employer, title="Match", **matching_fields)

    assert await search_titles(crew, **filters) == ["Match"]


async def test_text_finds_vessel_name(employer, crew):
    vessel = await create_vessel(employer)
    await create_job(employer, title="Match", organizationId=vessel["id"])
    await create_job(employer, title="Other")

    assert await search_titles(crew, q="M/Y halcyon") == ["Match"]


async def test_percent_sign_is_not_wildcard(employer, crew):
    await create_job(employer)

    assert await search_titles(crew, q="%") == []


async def test_radius_crosses_antimeridian(employer, create_user):
    crew = await create_user(homePort={"lat": -16.8, "lng": 179.9})
    await create_job(employer, location={"lat": -16.8, "lng": -179.9})

    page = await crew.get_json("/search/jobs", radiusKm=50)

    assert [job["distanceKm"] for job in page["items"]] == [21]


async def test_radius_is_ignored_for_viewer_without_coordinates(employer, create_user):
    crew = await create_user(homePort={"name": "Lake Garda"})
    await create_job(employer)

    assert await search_titles(crew, radiusKm=100) == ["Charter deckhand"]


@pytest.mark.parametrize(("job_count", "expected_capped"), [(2, False), (3, True)])
async def test_count_stops_at_its_cap(employer, crew, monkeypatch, job_count, expected_capped):
    monkeypatch.setattr("fairlead.search.service.MAX_RESULT_COUNT", 2)
    for _ in range(job_count):
        await create_job(employer)

    assert await crew.get_json("/search/jobs/count") == {"count": 2, "capped": expected_capped}


async def test_search_rejects_more_than_ten_roles(crew):
    response = await crew.get("/search/jobs", params={"roles": ["deckhand"] * 11})

    assert response.json()["fields"] == {"roles": {"code": "too_long", "limit": 10}}


async def test_search_rejects_malformed_cursor(crew):
    assert get_refusal(await crew.get("/search/jobs?cursor=abc")) == (422, "invalid_cursor")


async def test_cursor_with_lowest_integers_returns_empty_page(employer, crew):
    job = await create_job(employer)

    cursor = encode_cursor([-(2**31), 0.0, -(2**31), -(2**31), job["id"]])

    assert await search_titles(crew, cursor=cursor) == []


async def test_page_of_twenty_jobs_is_under_20_kilobytes(employer, crew):
    vessel = await create_vessel(employer, vesselType="motor_yacht", lengthMeters=52)
    for _ in range(20):
        await create_job(employer, organizationId=vessel["id"])

    response = await crew.get("/search/jobs")

    assert len(response.json()["items"]) == 20
    assert len(response.content) < 20_000
