import asyncio

from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.contracts.factories import create_accepted_contract, create_offer
from tests.jobs.factories import create_application, create_job, list_notification_titles


async def get_only_application(crew):
    [application] = (await crew.get_json("/me/applications"))["items"]
    return application


async def test_application_notifies_employer(employer, crew, job):
    await create_application(crew, job)

    assert await list_notification_titles(employer) == ["New applicant"]


async def test_concurrent_requests_create_one_application(crew, job):
    first, second = await asyncio.gather(create_application(crew, job), create_application(crew, job))

    assert first["id"] == second["id"] == (await get_only_application(crew))["id"]


async def test_employer_cannot_apply_to_own_job(employer, applications_path):
    assert get_refusal(await employer.post(applications_path, json={})) == (403, "own_job")


async def test_draft_takes_no_application(employer, crew):
    draft = await create_job(employer, publish=False)

    assert get_refusal(await crew.post(f"/jobs/{draft['id']}/applications", json={})) == (404, "not_found")


async def test_closed_job_takes_no_application(employer, crew, job, applications_path):
    await employer.post_json(f"/jobs/{job['id']}/close")

    assert get_refusal(await crew.post(applications_path, json={})) == (409, "job_closed")


async def test_ended_job_takes_no_application(crew, clock, applications_path):
    clock.advance_time(days=14)

    assert get_refusal(await crew.post(applications_path, json={})) == (409, "job_ended")


async def test_blocked_user_cannot_apply(employer, crew, applications_path):
    await create_block(employer.runtime, employer, crew)

    assert get_refusal(await crew.post(applications_path, json={})) == (404, "not_found")


async def test_applying_again_reopens_withdrawn_application(crew, job, applications_path):
    await create_application(crew, job, note="First note")
    await crew.post_json(f"{applications_path}/withdraw")

    await create_application(crew, job, note="Second note")

    application = await get_only_application(crew)
    assert (application["state"], application["note"]) == ("applied", "Second note")


async def test_declined_applicant_cannot_apply_again(employer, crew, job, applications_path):
    await create_application(crew, job)
    await employer.post_json(f"{applications_path}/{crew.id}/decline")
    await crew.post(f"{applications_path}/withdraw")

    assert get_refusal(await crew.post(applications_path, json={})) == (409, "application_declined")


async def test_applicant_sees_time_of_first_view(employer, crew, job, clock, applications_path):
    await create_application(crew, job)
    for _ in range(2):
        clock.advance_time(hours=1)
        await employer.post_json(f"{applications_path}/views", {"crewIds": [str(crew.id)]})

    assert (await get_only_application(crew))["viewedAt"] == "2027-03-01T13:00:00Z"


async def test_offer_is_linked_to_application(employer, crew, job):
    await create_application(crew, job)

    contract = await create_offer(employer, crew, jobId=job["id"])

    application = await get_only_application(crew)
    assert (application["state"], application["contractId"], application["hired"]) == (
        "offered",
        contract["id"],
        False,
    )


async def test_accepted_offer_marks_application_hired(employer, crew, job):
    await create_application(crew, job)

    await create_accepted_contract(employer, crew, jobId=job["id"])

    assert (await get_only_application(crew))["hired"] is True


async def test_application_with_open_offer_cannot_be_withdrawn(employer, crew, job, applications_path):
    await create_application(crew, job)
    await create_offer(employer, crew, jobId=job["id"])

    assert get_refusal(await crew.post(f"{applications_path}/withdraw")) == (409, "application_has_contract")


async def test_job_detail_omits_application_of_another_user(crew, unrelated_user, job):
    await create_application(crew, job)

    assert (await unrelated_user.get_json(f"/jobs/{job['id']}"))["application"] is None
