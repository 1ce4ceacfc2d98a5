from uuid import UUID

import pytest

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.credentials.checklist import build_checklists
from fairlead.jobs.models import Job
from tests.contracts.factories import create_accepted_contract
from tests.credentials.factories import upload_credential
from tests.jobs.factories import create_application, create_job
from tests.profiles.factories import update_profile

JOB_DATES = {"startDate": "2027-03-10", "endDate": "2027-03-14"}


@pytest.fixture
def get_checklist(runtime, crew, employer):
    """Return an async function that gives the checklist of `crew` for a job, as `employer` sees it."""

    async def build_for_job(job):
        async with begin_unit_of_work(runtime) as uow:
            job_row = await uow.session.get_one(Job, UUID(job["id"]))
            checklists = await build_checklists(
                uow, viewer_id=employer.id, user_ids=[crew.id], jobs=[job_row]
            )
        return checklists[crew.id, job_row.id]

    return build_for_job


@pytest.fixture
async def job(employer):
    return await create_job(employer, licenseTags=["powerboat_2"], minExperience=2, **JOB_DATES)


@pytest.mark.parametrize(
    ("license_tags", "expected_state"),
    [
        ([], "missing"),
        (["pwc"], "missing"),
        (["powerboat_2"], "self_declared"),
        (["tender"], "self_declared"),
    ],
)
async def test_license_without_credential_follows_tags(
    crew, job, get_checklist, license_tags, expected_state
):
    await update_profile(crew, licenseTags=license_tags)

    assert (await get_checklist(job)).licenses[0].state == expected_state


@pytest.mark.parametrize(
    ("expiry", "expected_state"), [("2027-03-14", "verified"), ("2027-03-13", "expires_before_end")]
)
async def test_approved_license_must_cover_last_day(
    crew, job, get_checklist, verifier, expiry, expected_state
):
    await verifier.create_approved_credential(crew, "powerboat_2", expiry=expiry)

    assert (await get_checklist(job)).licenses[0].state == expected_state


async def test_higher_license_verifies_lower_requirement(crew, job, get_checklist, verifier):
    await verifier.create_approved_credential(crew, "tender")

    [requirement] = (await get_checklist(job)).licenses

    assert (requirement.state, requirement.held_code) == ("verified", "tender")


async def test_pending_renewal_outranks_early_expiry(crew, job, get_checklist, verifier):
    await verifier.create_approved_credential(crew, "powerboat_2", expiry="2027-03-13")
    await upload_credential(crew, "powerboat_2", expiry="2030-01-01")

    [requirement] = (await get_checklist(job)).licenses

    assert (requirement.state, requirement.expiry) == ("pending", None)


async def test_rejected_credential_counts_as_missing(crew, job, get_checklist, verifier):
    await verifier.reject_credential(await upload_credential(crew, "powerboat_2"))

    assert (await get_checklist(job)).licenses[0].state == "missing"


@pytest.mark.parametrize(("experience_years", "expected_met_count"), [(None, 0), (1, 0), (2, 1)])
async def test_met_count_includes_experience_but_not_self_declared_license(
    crew, job, get_checklist, experience_years, expected_met_count
):
    await update_profile(crew, licenseTags=["powerboat_2"], experienceYears=experience_years)

    checklist = await get_checklist(job)

    assert (checklist.met_count, checklist.total_count) == (expected_met_count, 2)


@pytest.mark.parametrize(
    ("terms", "expected_conflict"),
    [
        ({"startDate": "2027-03-14", "endDate": "2027-03-16"}, True),
        ({"startDate": "2027-03-15", "endDate": "2027-03-16"}, False),
        ({**JOB_DATES, "partTime": True, "quantity": 2}, False),
    ],
)
async def test_only_overlapping_full_booking_is_date_conflict(
    crew, employer, job, get_checklist, terms, expected_conflict
):
    await create_accepted_contract(employer, crew, **terms)

    assert (await get_checklist(job)).has_date_conflict is expected_conflict


async def test_booking_for_same_job_is_no_date_conflict(crew, employer, job, get_checklist):
    await create_accepted_contract(employer, crew, jobId=job["id"], **JOB_DATES)

    assert (await get_checklist(job)).has_date_conflict is False


async def test_visa_requirement_is_withheld_until_holder_applies(crew, employer, get_checklist, verifier):
    job = await create_job(employer, licenseTags=["us_b1_b2"])
    await verifier.create_approved_credential(crew, "us_b1_b2")
    assert (await get_checklist(job)).licenses == []

    await create_application(crew, job)

    assert (await get_checklist(job)).licenses[0].state == "verified"


async def test_several_people_and_jobs_take_three_queries(
    runtime, create_user, employer, executed_statements
):
    user_ids = [(await create_user()).id for _ in range(3)]
    job_ids = [UUID((await create_job(employer))["id"]) for _ in range(2)]

    async with begin_unit_of_work(runtime) as uow:
        jobs = [await uow.session.get_one(Job, job_id) for job_id in job_ids]
        executed_statements.clear()
        checklists = await build_checklists(uow, viewer_id=employer.id, user_ids=user_ids, jobs=jobs)

    assert (len(checklists), len(executed_statements)) == (6, 3)
