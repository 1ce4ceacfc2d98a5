import pytest

from tests.clients import get_refusal
from tests.contracts.factories import (
    create_accepted_contract,
    create_funded_contract,
    create_offer,
    perform_action,
    send_action,
)
from tests.jobs.factories import create_job


async def get_job_state(employer, job):
    return (await employer.get_json(f"/jobs/{job['id']}"))["state"]


async def test_acceptance_of_last_position_fills_job(employer, crew):
    job = await create_job(employer)

    await create_accepted_contract(employer, crew, jobId=job["id"])

    assert await get_job_state(employer, job) == "filled"


@pytest.mark.parametrize("create_contract", [create_accepted_contract, create_funded_contract])
async def test_cancellation_returns_position(employer, crew, create_contract):
    job = await create_job(employer)
    contract = await create_contract(employer, crew, jobId=job["id"])

    await perform_action(crew, contract, "cancel")

    assert await get_job_state(employer, job) == "open"


async def test_withdrawn_offer_returns_no_position(employer, crew, unrelated_user):
    job = await create_job(employer)
    unanswered_contract = await create_offer(employer, unrelated_user, jobId=job["id"])
    await create_accepted_contract(employer, crew, jobId=job["id"])

    await perform_action(employer, unanswered_contract, "withdraw")

    assert await get_job_state(employer, job) == "filled"


async def test_renewal_neither_takes_nor_returns_position(employer, crew):
    job = await create_job(employer)
    contract = await create_funded_contract(employer, crew, jobId=job["id"])
    renewal = await create_accepted_contract(employer, crew, previousContractId=contract["id"])

    await perform_action(crew, renewal, "cancel")

    assert await get_job_state(employer, job) == "filled"


async def test_offer_for_filled_job_cannot_be_countered(employer, crew, unrelated_user):
    job = await create_job(employer)
    contract = await create_offer(employer, crew, jobId=job["id"])
    await create_accepted_contract(employer, unrelated_user, jobId=job["id"])

    assert get_refusal(await send_action(crew, contract, "counter")) == (409, "job_filled")
