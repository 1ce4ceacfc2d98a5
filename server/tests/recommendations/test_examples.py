from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.recommendations.examples import load_examples
from tests.contracts.factories import create_accepted_contract, create_completed_contract, create_offer
from tests.jobs.factories import create_application, create_job


async def load_later_examples(runtime, *, days=21):
    runtime.clock.advance_time(days=days)
    async with begin_unit_of_work(runtime) as uow:
        return await load_examples(uow)


async def test_only_accepted_offer_is_hire(runtime, employer, crew, unrelated_user):
    job = await create_job(employer, positions=2)
    await create_application(crew, job)
    await create_application(unrelated_user, job)
    await create_accepted_contract(employer, crew, jobId=job["id"])
    await create_offer(employer, unrelated_user, jobId=job["id"])

    assert [example.hired for example in await load_later_examples(runtime)] == [True, False]


async def test_outcome_does_not_change_features(runtime, employer, crew):
    job = await create_job(employer)
    await create_application(crew, job)
    await create_completed_contract(employer, crew, jobId=job["id"])

    [example] = await load_later_examples(runtime)

    assert (example.features.role_fit, example.features.worked_together) == (1, 0)


async def test_application_after_offer_is_no_example(runtime, employer, crew):
    job = await create_job(employer)
    await create_offer(employer, crew, jobId=job["id"])
    await create_application(crew, job)

    assert await load_later_examples(runtime) == []


async def test_recent_application_has_no_label(runtime, employer, crew):
    await create_application(crew, await create_job(employer))

    assert await load_later_examples(runtime, days=20) == []
