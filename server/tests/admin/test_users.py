from uuid import uuid4

import pytest

from fairlead.auth.service import create_staff
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import get_refusal
from tests.contracts.factories import create_funded_contract
from tests.jobs.factories import create_job
from tests.moderation.factories import send_report, send_suspension


async def list_account_names(staff, **parameters):
    return [account["name"] for account in (await staff.get_json("/admin/users", **parameters))["items"]]


async def list_audit_subject_names(staff, **parameters):
    page = await staff.get_json("/admin/audit-entries", **parameters)
    return [entry["subject"]["name"] for entry in page["items"]]


@pytest.mark.parametrize(("query", "expected_names"), [("eloise", ["Éloïse Martin"]), ("%", [])])
async def test_search_matches_normalized_name(create_user, staff, query, expected_names):
    await create_user("Éloïse Martin")

    assert await list_account_names(staff, query=query) == expected_names


async def test_search_matches_email_in_any_case(crew, employer, staff):
    assert await list_account_names(staff, query=crew.email.upper()) == ["Maya Lindqvist"]


async def test_search_pages_through_more_matches_than_a_page_holds(create_user, staff):
    for name in ["Ana Berg", "Bo Berg", "Cy Berg", "Di Berg"]:
        await create_user(name)

    cursor = (await staff.get_json("/admin/users", query="berg", limit=2))["nextCursor"]

    assert await list_account_names(staff, query="berg", limit=2, cursor=cursor) == ["Bo Berg", "Ana Berg"]


async def test_search_rejects_nul(staff):
    assert get_refusal(await staff.get("/admin/users", params={"query": "a\x00"})) == (
        422,
        "validation_failed",
    )


async def test_suspended_filter_lists_only_suspended_users(crew, employer, staff):
    await send_suspension(staff, employer)

    assert await list_account_names(staff, status="suspended") == ["Tom Averill"]


async def test_detail_counts_activity(crew, employer, staff):
    await create_job(employer)
    await create_funded_contract(employer, crew)
    await send_report(crew, "profile", employer.id)

    detail = await staff.get_json(f"/admin/users/{employer.id}")

    counts = {key: value for key, value in detail.items() if key.endswith("Count")}
    assert counts == {"jobCount": 1, "completedContractCount": 0, "fundedContractCount": 1, "reportCount": 1}


async def test_detail_names_account_without_profile_by_address(staff):
    assert (await staff.get_json(f"/admin/users/{staff.id}"))["account"]["name"] == staff.email


async def test_staff_account_is_listed_by_its_staff_name(staff, runtime):
    async with begin_unit_of_work(runtime) as uow:
        await create_staff(uow, staff.email, "Rosa Whitlock")

    assert await list_account_names(staff, status="staff") == ["Rosa Whitlock"]


async def test_detail_of_unknown_user_is_refused(staff):
    assert get_refusal(await staff.get(f"/admin/users/{uuid4()}")) == (404, "not_found")


async def test_audit_log_filters_by_subject(crew, employer, staff):
    await send_suspension(staff, crew)
    await send_suspension(staff, employer)

    assert await list_audit_subject_names(staff, subjectId=str(crew.id)) == ["Maya Lindqvist"]


@pytest.mark.parametrize(("prefix", "expected_names"), [("user.", ["Maya Lindqvist"]), ("report.", [])])
async def test_audit_log_filters_by_action_prefix(crew, staff, prefix, expected_names):
    await send_suspension(staff, crew)

    assert await list_audit_subject_names(staff, actionPrefix=prefix) == expected_names
