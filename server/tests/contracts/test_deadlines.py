"""The contracts are in Europe/Paris (UTC+1) unless stated, and the clock starts at 2027-03-01 12:00 UTC."""

from datetime import datetime

import pytest

from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_funded_contract,
    create_offer,
    create_started_contract,
    create_submitted_contract,
    fetch_contract,
    perform_action,
    send_action,
)
from tests.jobs.factories import create_job


@pytest.mark.parametrize(
    ("create_contract", "dates", "expected_deadline"),
    [
        (create_offer, {}, "2027-03-04T12:00:00Z"),
        (create_offer, {"startDate": "2027-03-02"}, "2027-03-02T23:00:00Z"),
        (create_accepted_contract, {}, "2027-03-09T23:00:00Z"),
        (create_accepted_contract, {"startDate": "2027-03-01"}, "2027-03-01T16:00:00Z"),
        (
            create_funded_contract,
            {"startDate": "2027-04-01", "endDate": "2027-04-01"},
            "2027-03-31T22:00:00Z",
        ),
        (create_started_contract, {}, "2027-03-19T23:00:00Z"),
        (create_submitted_contract, {}, "2027-03-04T12:00:00Z"),
    ],
)
async def test_state_has_deadline(employer, crew, create_contract, dates, expected_deadline):
    contract = await create_contract(employer, crew, **dates)

    assert contract["deadlineAt"] == expected_deadline


async def test_offer_can_be_accepted_one_second_before_expiry(employer, crew, clock):
    contract = await create_offer(employer, crew)
    clock.advance_time(hours=72, seconds=-1)

    assert (await perform_action(crew, contract, "accept"))["state"] == "accepted"


async def test_expired_offer_cannot_be_accepted_before_scheduler_runs(employer, crew, clock):
    contract = await create_offer(employer, crew)
    clock.advance_time(hours=72)

    assert get_refusal(await send_action(crew, contract, "accept")) == (409, "offer_expired")


async def test_list_applies_passed_deadline_before_scheduler_runs(employer, crew, clock):
    await create_offer(employer, crew)
    clock.advance_time(hours=72)

    (contract,) = (await crew.get_json("/contracts"))["items"]

    assert (contract["state"], contract["cancelReason"]) == ("cancelled", "expired")


async def test_counter_offer_restarts_expiry(employer, crew, clock):
    contract = await create_offer(employer, crew)
    clock.advance_time(hours=48)

    assert (await perform_action(crew, contract, "counter"))["deadlineAt"] == "2027-03-06T12:00:00Z"


async def test_contract_cannot_be_funded_after_deadline(employer, crew, clock):
    contract = await create_accepted_contract(employer, crew)
    clock.current_time = datetime.fromisoformat("2027-03-10T00:00+01:00")

    response = await send_action(employer, contract, "fund")

    assert get_refusal(response) == (409, "contract_action_not_allowed")
    assert (await fetch_contract(crew, contract))["cancelReason"] == "not_funded"


async def test_daywork_accepted_in_evening_of_start_date_can_be_funded(employer, crew, clock, run_scheduler):
    job = await create_job(employer, location={"portCode": "nassau"})
    clock.current_time = datetime.fromisoformat("2027-03-10T20:00-05:00")
    contract = await create_accepted_contract(
        employer, crew, jobId=job["id"], startDate="2027-03-10", endDate="2027-03-10"
    )
    clock.advance_time(hours=3, minutes=59)

    await perform_action(employer, contract, "fund")
    await run_scheduler()

    assert (await fetch_contract(crew, contract))["state"] == "in_progress"


async def test_detail_has_employer_cancel_deadline(employer, crew):
    contract = await create_accepted_contract(employer, crew)

    assert contract["employerCancelDeadlineAt"] == "2027-03-08T23:00:00Z"


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("2027-03-08T23:59+01:00", 200), ("2027-03-09T00:00+01:00", 409)]
)
async def test_employer_can_cancel_until_24_hours_before_start(
    employer, crew, clock, local_time, expected_status
):
    contract = await create_funded_contract(employer, crew)
    clock.current_time = datetime.fromisoformat(local_time)

    assert (await send_action(employer, contract, "cancel")).status_code == expected_status


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("2027-03-09T23:59+01:00", 200), ("2027-03-10T00:00+01:00", 409)]
)
async def test_crew_can_cancel_until_start(employer, crew, clock, local_time, expected_status):
    contract = await create_funded_contract(employer, crew)
    clock.current_time = datetime.fromisoformat(local_time)

    assert (await send_action(crew, contract, "cancel")).status_code == expected_status


async def test_submission_cannot_be_disputed_after_72_hours(employer, crew, clock):
    contract = await create_submitted_contract(employer, crew)
    clock.advance_time(hours=72)

    response = await send_action(employer, contract, "dispute")

    assert get_refusal(response) == (409, "contract_action_not_allowed")
    assert (await fetch_contract(employer, contract))["state"] == "completed"


@pytest.mark.parametrize(("elapsed_days", "expected_flag"), [(3, True), (4, False)])
async def test_submission_before_end_date_is_flagged(employer, crew, clock, elapsed_days, expected_flag):
    contract = await create_started_contract(employer, crew)
    clock.advance_time(days=elapsed_days)

    await perform_action(crew, contract, "submit")

    assert (await fetch_contract(employer, contract))["submittedEarly"] is expected_flag
