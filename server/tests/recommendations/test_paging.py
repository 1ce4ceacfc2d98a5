import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.clients import get_refusal
from tests.jobs.factories import create_job
from tests.recommendations.factories import JOB_PICKS_PATH, build_crew_picks_path
from tests.search.data_set import LICENSE_CODES, ROLE_CODES, create_data_set

# The data set has 60 profiles and 60 jobs, so most searches continue past the window.
WINDOW_SIZE = 12

FILTERS = st.fixed_dictionaries(
    {},
    optional={
        "roles": st.lists(st.sampled_from(ROLE_CODES), min_size=1, max_size=4, unique=True),
        "licenses": st.lists(st.sampled_from(LICENSE_CODES), max_size=1),
        "radiusKm": st.sampled_from([20, 100, 1000]),
    },
)
# A page can end inside the window, exactly at its end, or after it.
PAGE_SIZES = st.sampled_from([5, 6, 12, 13, 40])
PROPERTY_SETTINGS = settings(
    max_examples=15,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture(autouse=True)
async def data_set(runtime, clean_state, monkeypatch):
    monkeypatch.setattr("fairlead.recommendations.paging.WINDOW_SIZE", WINDOW_SIZE)
    await create_data_set(runtime)


@pytest.fixture
async def crew_picks_path(employer):
    job = await create_job(employer, licenseTags=["stcw"], location={"portCode": "monaco"})
    return build_crew_picks_path(job)


async def fetch_remaining_ids(viewer, path, **parameters):
    page = await viewer.get_json(path, **parameters)
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"]:
        ids += await fetch_remaining_ids(viewer, path, **parameters | {"cursor": page["nextCursor"]})
    return ids


@PROPERTY_SETTINGS
@given(filters=FILTERS, limit=PAGE_SIZES)
async def test_both_job_tabs_page_through_same_set(crew, filters, limit):
    standard_ids = await fetch_remaining_ids(crew, "/search/jobs", limit=limit, **filters)
    pick_ids = await fetch_remaining_ids(crew, JOB_PICKS_PATH, limit=limit, **filters)

    assert sorted(pick_ids) == sorted(standard_ids)


@PROPERTY_SETTINGS
@given(filters=FILTERS, limit=PAGE_SIZES)
async def test_both_crew_tabs_page_through_same_set(employer, crew_picks_path, filters, limit):
    standard_ids = await fetch_remaining_ids(employer, "/search/crew", limit=limit, **filters)
    pick_ids = await fetch_remaining_ids(employer, crew_picks_path, limit=limit, **filters)

    assert sorted(pick_ids) == sorted(standard_ids)


async def test_results_after_window_follow_standard_order(employer, crew_picks_path):
    standard_ids = await fetch_remaining_ids(employer, "/search/crew")

    pick_ids = await fetch_remaining_ids(employer, crew_picks_path)

    assert len(pick_ids) == 60
    assert pick_ids[WINDOW_SIZE:] == [
        crew_id for crew_id in standard_ids if crew_id not in pick_ids[:WINDOW_SIZE]
    ]


async def test_job_posted_between_pages_displaces_no_result(crew, employer):
    expected_ids = await fetch_remaining_ids(crew, JOB_PICKS_PATH, limit=100)
    first_page = await crew.get_json(JOB_PICKS_PATH, limit=WINDOW_SIZE)
    new_job = await create_job(employer)

    later_ids = await fetch_remaining_ids(crew, JOB_PICKS_PATH, cursor=first_page["nextCursor"])

    assert [job_id for job_id in later_ids if job_id != new_job["id"]] == expected_ids[WINDOW_SIZE:]


async def test_later_pages_use_date_of_first_page(employer, crew_picks_path, clock):
    expected_ids = await fetch_remaining_ids(employer, crew_picks_path, limit=100)
    first_page = await employer.get_json(crew_picks_path, limit=8)
    clock.advance_time(days=8)

    later_ids = await fetch_remaining_ids(employer, crew_picks_path, cursor=first_page["nextCursor"])

    assert later_ids == expected_ids[8:]


async def test_query_count_does_not_depend_on_scored_row_count(
    employer, crew_picks_path, executed_statements, monkeypatch
):
    statement_counts = []
    for window_size in (4, 50):
        monkeypatch.setattr("fairlead.recommendations.paging.WINDOW_SIZE", window_size)
        executed_statements.clear()
        await employer.get_json(crew_picks_path, limit=window_size - 1)
        await employer.get_json(JOB_PICKS_PATH, limit=window_size - 1)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]


@pytest.mark.parametrize("cursor", ["WzEsMl0=", "é"])
async def test_foreign_cursor_is_rejected(crew, cursor):
    assert get_refusal(await crew.get(JOB_PICKS_PATH, params={"cursor": cursor})) == (422, "invalid_cursor")
