import pytest

from tests.contracts.factories import create_accepted_contract
from tests.jobs.factories import build_job_body, create_application, create_job, list_notification_titles


@pytest.fixture
async def job(employer):
    return await create_job(employer)


async def test_filling_job_notifies_remaining_applicant(employer, crew, unrelated_user, job):
    await create_application(unrelated_user, job)

    await create_accepted_contract(employer, crew, jobId=job["id"])

    assert await list_notification_titles(unrelated_user) == ["Position filled"]


async def test_hired_applicant_is_not_told_that_job_is_filled(employer, crew, job):
    await create_application(crew, job)

    await create_accepted_contract(employer, crew, jobId=job["id"])

    assert "Position filled" not in await list_notification_titles(crew)


async def test_closing_twice_notifies_applicant_once(employer, crew, job):
    await create_application(crew, job)

    await employer.post_json(f"/jobs/{job['id']}/close")
    await employer.post_json(f"/jobs/{job['id']}/close")

    assert await list_notification_titles(crew) == ["Job closed"]


async def test_added_position_reopens_filled_job(employer, crew, job):
    await create_accepted_contract(employer, crew, jobId=job["id"])

    updated_job = await employer.put_json(f"/jobs/{job['id']}", build_job_body(positions=2))

    assert (updated_job["state"], updated_job["filledPositions"]) == ("open", 1)


async def test_positions_cannot_drop_below_filled_count(employer, crew, unrelated_user):
    job = await create_job(employer, positions=3)
    await create_accepted_contract(employer, crew, jobId=job["id"])
    await create_accepted_contract(employer, unrelated_user, jobId=job["id"])

    response = await employer.put(f"/jobs/{job['id']}", json=build_job_body(positions=1))

    assert response.json()["fields"] == {"positions": {"code": "positions_below_filled", "limit": 2}}


@pytest.mark.parametrize(("position_count", "is_notice_expected"), [(1, True), (2, False)])
async def test_employer_is_told_when_cancellation_reopens_job(
    employer, crew, position_count, is_notice_expected
):
    job = await create_job(employer, positions=position_count)
    contract = await create_accepted_contract(employer, crew, jobId=job["id"])

    await crew.post_json(f"/contracts/{contract['id']}/cancel")

    assert ("Your job is open again" in await list_notification_titles(employer)) is is_notice_expected


async def test_closing_a_job_notifies_all_applicants_in_one_statement(
    employer, crew, unrelated_user, executed_statements
):
    job = await create_job(employer)
    for applicant in (crew, unrelated_user):
        await create_application(applicant, job)
    executed_statements.clear()

    await employer.post_json(f"/jobs/{job['id']}/close")

    assert sum(statement.startswith("INSERT INTO notification") for statement in executed_statements) == 1
