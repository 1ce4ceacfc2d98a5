import pytest

from tests.search.data_set import ROLE_CODES, create_data_set
from tests.search.oracle import list_expected_crew_ids, list_expected_job_ids

VIEWER_TAGS = {"roles": ["deckhand", "bosun"], "licenses": ["stcw", "vhf"]}

# 8 makes most passes read location by location; 1000 makes every search a single sort.
with_each_strategy = pytest.mark.parametrize("max_sorted_row_count", [8, 1000])


@pytest.fixture
async def data_set(runtime):
    return await create_data_set(runtime)


@pytest.fixture
async def viewer(create_user):
    return await create_user(
        profile_values={"roles": VIEWER_TAGS["roles"], "search_licenses": VIEWER_TAGS["licenses"]}
    )


async def fetch_all_ids(viewer, path, filters):
    page = await viewer.get_json(path, limit=9, **filters)
    items = page["items"]
    while page["nextCursor"]:
        page = await viewer.get_json(path, limit=9, cursor=page["nextCursor"], **filters)
        items += page["items"]
    return [item["id"] for item in items]


@with_each_strategy
@pytest.mark.parametrize(
    "filters",
    [
        {},
        {"roles": ["deckhand", "bosun", "chef"]},
        {"roles": ROLE_CODES},
        {"online": True},
        {"online": True, "roles": ["deckhand", "bosun", "chef"]},
        {"licenses": ["stcw", "powerboat_2"]},
        {"radiusKm": 20, "minExperience": 2, "verified": True},
    ],
)
async def test_crew_pages_equal_full_scan(data_set, viewer, monkeypatch, max_sorted_row_count, filters):
    monkeypatch.setattr("fairlead.search.ranking.MAX_SORTED_ROW_COUNT", max_sorted_row_count)
    expected_ids = list_expected_crew_ids(data_set, filters)

    assert expected_ids
    assert await fetch_all_ids(viewer, "/search/crew", filters) == expected_ids


@with_each_strategy
@pytest.mark.parametrize(
    "filters",
    [
        {},
        {"radiusKm": 20},
        {"radiusKm": 1000},
        {"roles": ["chef"]},
        {"roles": ["deckhand", "steward"], "licenses": ["tender", "eng1"]},
        {"roles": ROLE_CODES},
    ],
)
async def test_job_pages_equal_full_scan(data_set, viewer, monkeypatch, max_sorted_row_count, filters):
    monkeypatch.setattr("fairlead.search.ranking.MAX_SORTED_ROW_COUNT", max_sorted_row_count)
    expected_ids = list_expected_job_ids(data_set, filters, viewer_tags=VIEWER_TAGS)

    assert expected_ids
    assert await fetch_all_ids(viewer, "/search/jobs", filters) == expected_ids


@with_each_strategy
@pytest.mark.parametrize("path", ["/search/jobs", "/search/crew"])
async def test_query_count_is_independent_of_page_size(
    data_set, viewer, executed_statements, monkeypatch, max_sorted_row_count, path
):
    monkeypatch.setattr("fairlead.search.ranking.MAX_SORTED_ROW_COUNT", max_sorted_row_count)
    statement_counts = []
    for limit in (1, 8):
        executed_statements.clear()
        await viewer.get_json(path, limit=limit, roles=["deckhand", "bosun", "chef"])
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]
