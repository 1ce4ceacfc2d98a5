import pytest

from tests.jobs.factories import create_application, create_job, create_vessel


@pytest.mark.parametrize(
    ("state", "expected_titles"), [("open", ["Open"]), ("draft", ["Draft"]), ("past", ["Closed", "Ended"])]
)
async def test_own_jobs_are_listed_by_state(employer, clock, state, expected_titles):
    await create_job(employer, title="Open", endDate=None)
    await create_job(employer, title="Draft", publish=False)
    await create_job(employer, title="Ended", startDate="2027-03-01", endDate="2027-03-01")
    closed_job = await create_job(employer, title="Closed")
    await employer.post_json(f"/jobs/{closed_job['id']}/close")
    clock.advance_time(days=1)

    page = await employer.get_json("/me/jobs", state=state)

    assert [job["title"] for job in page["items"]] == expected_titles


async def test_applicant_counts_exclude_withdrawn_applications(employer, crew, unrelated_user):
    job = await create_job(employer)
    await create_application(crew, job)
    await create_application(unrelated_user, job)
    await unrelated_user.post_json(f"/jobs/{job['id']}/applications/withdraw")

    page = await employer.get_json("/me/jobs")

    assert page["items"][0]["applicants"] == {"total": 1, "unviewed": 1}


async def test_organization_lists_only_its_open_jobs(employer, crew):
    vessel = await create_vessel(employer)
    await create_job(employer, title="Open", organizationId=vessel["id"])
    await create_job(employer, title="Draft", organizationId=vessel["id"], publish=False)
    await create_job(employer, title="Without vessel")

    page = await crew.get_json(f"/organizations/{vessel['id']}/jobs")

    assert [job["title"] for job in page["items"]] == ["Open"]


async def test_employer_list_excludes_jobs_of_other_users(employer, crew, unrelated_user):
    await create_job(employer, title="Own")
    await create_job(unrelated_user, title="Unrelated")

    page = await crew.get_json(f"/users/{employer.id}/jobs")

    assert [job["title"] for job in page["items"]] == ["Own"]
