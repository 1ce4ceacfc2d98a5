from tests.contracts.factories import create_accepted_contract, perform_action
from tests.daywork.factories import create_urgent_job
from tests.jobs.factories import build_job_body, create_application, list_notification_titles


async def hire_responder(employer, crew, job):
    await create_application(crew, job)
    return await create_accepted_contract(
        employer, crew, jobId=job["id"], startDate=job["startDate"], endDate=job["endDate"]
    )


async def test_response_notification_opens_the_responses(employer, crew):
    await create_application(crew, await create_urgent_job(employer))

    [notification] = (await employer.get_json("/notifications"))["items"]
    assert notification["subject"] == "urgent_responses"
    assert notification["body"] == "Maya Lindqvist is available for “Deckhand for the day”."


async def test_response_and_withdrawal_are_sent_to_employer_socket(employer, crew, providers):
    job = await create_urgent_job(employer)

    await create_application(crew, job)
    await crew.post_json(f"/jobs/{job['id']}/applications/withdraw")

    assert providers.realtime.list_payloads(employer.id, "application:update") == [{"jobId": job["id"]}] * 2


async def test_other_responders_are_told_when_the_job_fills(employer, crew, create_user):
    other_responder = await create_user()
    job = await create_urgent_job(employer)
    await create_application(other_responder, job)

    await hire_responder(employer, crew, job)

    assert (await list_notification_titles(other_responder))[0] == "Position filled"


async def test_evening_job_west_of_utc_can_be_funded_the_same_day(employer, crew, clock, run_scheduler):
    # 01:00 UTC on March 2 is 20:00 on March 1 in Nassau.
    clock.advance_time(hours=13)
    job = await create_urgent_job(employer, location={"portCode": "nassau"}, startTime="21:00")
    contract = await hire_responder(employer, crew, job)

    await perform_action(employer, contract, "fund")
    await run_scheduler()

    funded_contract = await employer.get_json(f"/contracts/{contract['id']}")
    assert (job["startDate"], funded_contract["state"]) == ("2027-03-01", "in_progress")


async def test_rescheduled_job_is_no_longer_urgent(employer):
    job = await create_urgent_job(employer)

    updated_job = await employer.put_json(f"/jobs/{job['id']}", build_job_body())

    assert (job["urgent"], updated_job["urgent"]) == (True, False)
