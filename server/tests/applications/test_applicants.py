import pytest

from tests.clients import get_refusal
from tests.contracts.factories import create_disputed_contract, perform_action
from tests.jobs.factories import create_application, list_notification_titles


def get_names(page):
    return [applicant["crew"]["name"] for applicant in page["items"]]


@pytest.fixture
async def applicants(create_user, job):
    profiles = {
        "Beginner": None,
        "Qualified": {"experience_years": 3, "license_tags": ["stcw"]},
        "Unlicensed": {"experience_years": 3},
    }
    clients = {name: await create_user(name, profile_values=values) for name, values in profiles.items()}
    for client in clients.values():
        await create_application(client, job)
    return clients


async def test_applicants_are_paged_in_checklist_order(employer, applicants, applications_path):
    first_page = await employer.get_json(applications_path, limit=2)
    second_page = await employer.get_json(applications_path, limit=2, cursor=first_page["nextCursor"])

    assert (get_names(first_page), get_names(second_page)) == (["Qualified", "Unlicensed"], ["Beginner"])


async def test_declined_applicant_sorts_last(employer, applicants, applications_path):
    await employer.post_json(f"{applications_path}/{applicants['Qualified'].id}/decline")

    assert get_names(await employer.get_json(applications_path)) == ["Unlicensed", "Beginner", "Qualified"]


async def test_withdrawn_applicant_is_not_listed(employer, crew, job, applications_path):
    await create_application(crew, job)

    await crew.post_json(f"{applications_path}/withdraw")

    assert get_names(await employer.get_json(applications_path)) == []


async def test_declining_twice_notifies_applicant_once(employer, crew, job, applications_path):
    await create_application(crew, job)

    await employer.post_json(f"{applications_path}/{crew.id}/decline")
    await employer.post_json(f"{applications_path}/{crew.id}/decline")

    assert await list_notification_titles(crew) == ["Application update"]


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/views"), ("POST", "/{crew_id}/decline")]
)
async def test_only_employer_manages_applicants(crew, unrelated_user, job, applications_path, method, suffix):
    await create_application(crew, job)

    response = await unrelated_user.request(
        method, applications_path + suffix.format(crew_id=crew.id), json={"crewIds": [str(crew.id)]}
    )

    assert get_refusal(response) == (404, "not_found")


async def test_refunded_dispute_does_not_restore_a_withdrawn_application(employer, crew, staff, job):
    await create_application(crew, job)
    await crew.post_json(f"/jobs/{job['id']}/applications/withdraw")

    await perform_action(staff, await create_disputed_contract(employer, crew, jobId=job["id"]), "refund")

    assert (await employer.get_json(f"/jobs/{job['id']}/applications"))["items"] == []
