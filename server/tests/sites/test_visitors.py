import pytest

from tests.clients import get_refusal
from tests.sites.clients import create_site


@pytest.fixture
async def directory(site):
    await site.create_visitor(
        "Marek Sobol",
        company="Bluewater Hull Care",
        service="Diving",
        documents=[{"type": "Insurance", "expiry": "2027-02-28"}],
    )
    await site.create_visitor(
        "Éloïse",
        company="Azur Teak Works",
        service="Deck repair",
        documents=[{"type": "Work permit", "expiry": "2027-03-01"}],
    )
    return site


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({}, ["Éloïse", "Marek Sobol"]),
        ({"query": "eloise"}, ["Éloïse"]),
        ({"query": "%"}, []),
        ({"query": "BLUEWATER div"}, ["Marek Sobol"]),
        ({"query": "permit"}, ["Éloïse"]),
        ({"company": "Azur Teak Works"}, ["Éloïse"]),
        ({"service": "Diving"}, ["Marek Sobol"]),
        ({"document": "Work permit"}, ["Éloïse"]),
        ({"expired": True}, ["Marek Sobol"]),
    ],
)
async def test_search_visitors_applies_filters(directory, filters, expected_names):
    assert await directory.search_visitor_names(**filters) == expected_names


async def test_search_visitors_rejects_nul(site, employer):
    response = await employer.get(f"{site.path}/visitors", params={"company": "a\x00"})

    assert get_refusal(response) == (422, "validation_failed")


async def test_search_query_count_is_independent_of_page_size(directory, executed_statements):
    executed_statements.clear()
    await directory.search_visitor_names(query="marek")
    single_row_query_count = len(executed_statements)
    executed_statements.clear()

    await directory.search_visitor_names()

    assert len(executed_statements) == single_row_query_count


async def test_filter_options_list_values_of_one_site(directory, employer):
    other_site = await create_site(employer)
    await other_site.create_visitor(company="Venturi Marine", documents=[{"type": "ID"}])

    assert await employer.get_json(f"{directory.path}/visitor-filters") == {
        "visitorCount": 2,
        "companies": ["Azur Teak Works", "Bluewater Hull Care"],
        "services": ["Deck repair", "Diving"],
        "documentTypes": ["Insurance", "Work permit"],
    }


async def test_document_expires_in_site_time_zone(employer):
    site = await create_site(employer, timeZone="Pacific/Auckland")

    visitor = await site.create_visitor(documents=[{"type": "ID", "expiry": "2027-03-01"}])

    assert visitor["documents"][0]["expired"] is True


async def test_update_visitor_replaces_documents(site, employer):
    visitor = await site.create_visitor(documents=[{"type": "Insurance"}])

    await employer.put_json(
        f"{site.path}/visitors/{visitor['id']}", {"name": "Paolo", "documents": [{"type": "Permit"}]}
    )

    [match] = await site.list_items("visitors", query="permit")
    assert [document["type"] for document in match["documents"]] == ["Permit"]


async def test_create_visitor_normalizes_phone(site):
    visitor = await site.create_visitor(phone="0033 6 39 98 12 34")

    assert visitor["phone"] == "+33639981234"


async def test_archived_visitor_is_listed_only_as_archived(site, employer, visitor):
    await employer.post_json(f"{site.path}/visitors/{visitor['id']}/archive")

    assert await site.search_visitor_names() == []
    assert await site.search_visitor_names(archived=True) == ["Paolo Venturi"]


async def test_restored_visitor_returns_to_directory(site, employer, visitor):
    await employer.post_json(f"{site.path}/visitors/{visitor['id']}/archive")

    await employer.post_json(f"{site.path}/visitors/{visitor['id']}/restore")

    assert await site.search_visitor_names() == ["Paolo Venturi"]


async def test_archive_rejects_visitor_on_site(site, employer, visitor):
    await site.check_in_visitor(visitor)

    response = await employer.post(f"{site.path}/visitors/{visitor['id']}/archive")

    assert get_refusal(response) == (409, "visitor_on_site")
