import pytest

from fairlead.core.pagination import encode_cursor
from tests.clients import get_refusal


async def create_companies(client, names):
    for name in names:
        await client.post_json("/organizations", {"kind": "company", "name": name})


async def test_next_page_is_unaffected_by_new_rows(employer):
    await create_companies(employer, "ABC")
    first_page = await employer.get_json("/me/organizations", limit=2)
    await create_companies(employer, "D")

    second_page = await employer.get_json("/me/organizations", limit=2, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + second_page["items"]] == ["C", "B", "A"]


async def test_full_last_page_has_no_cursor(employer):
    await create_companies(employer, "AB")

    assert (await employer.get_json("/me/organizations", limit=2))["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["é", "abc", encode_cursor([1]), encode_cursor([]), encode_cursor(["\0"])])
async def test_forged_cursor_is_refused(employer, cursor):
    response = await employer.get("/me/organizations", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid_cursor")


async def test_page_size_over_100_is_refused(employer):
    response = await employer.get("/me/organizations", params={"limit": 101})

    assert response.json()["fields"] == {"limit": {"code": "less_than_equal", "limit": 100}}
