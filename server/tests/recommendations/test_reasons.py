from tests.contracts.factories import create_accepted_contract, create_completed_contract
from tests.jobs.factories import create_job
from tests.profiles.factories import set_availability, update_profile
from tests.recommendations.factories import list_crew_picks, list_job_picks

# Neither the role nor the port of this job is a reason for a deckhand in Antibes.
UNRELATED_JOB = {"roleTags": ["chef"], "location": {"portCode": "palma"}}


async def fetch_reasons(crew):
    [pick] = await list_job_picks(crew)
    return pick["reasons"]


async def test_reasons_are_three_largest_contributions(crew, employer, verifier):
    await set_availability(crew, ("2027-03-01", "2027-03-31"))
    await update_profile(crew, experienceYears=3)
    await verifier.create_approved_credential(crew, "stcw")
    await create_job(employer, licenseTags=["stcw"], minExperience=2)

    assert await fetch_reasons(crew) == ["same_role", "available", "licenses_verified"]


async def test_current_port_is_not_called_home_port(crew, employer):
    await update_profile(crew, currentPort={"portCode": "palma"})
    await create_job(employer, **UNRELATED_JOB)

    assert await fetch_reasons(crew) == ["current_port"]


async def test_self_declared_license_is_not_called_verified(crew, employer):
    await update_profile(crew, licenseTags=["stcw"])
    await create_job(employer, **UNRELATED_JOB, licenseTags=["stcw"])

    assert await fetch_reasons(crew) == ["licenses_listed"]


async def test_licenses_are_no_reason_when_one_is_missing(crew, employer, verifier):
    await verifier.create_approved_credential(crew, "stcw")
    await create_job(employer, **UNRELATED_JOB, licenseTags=["stcw", "eng1"])

    assert await fetch_reasons(crew) == []


async def test_booked_dates_are_not_called_available(crew, employer):
    await set_availability(crew, ("2027-03-01", "2027-03-31"))
    await create_accepted_contract(employer, crew)
    await create_job(employer, **UNRELATED_JOB)

    assert await fetch_reasons(crew) == []


async def test_calendar_that_ends_during_season_is_available_only_at_start(crew, employer):
    await set_availability(crew, ("2027-03-01", "2027-06-30"))
    await create_job(employer, **UNRELATED_JOB, endDate="2027-09-30")

    assert await fetch_reasons(crew) == ["available_at_start"]


async def test_past_pay_is_reason_for_crew_member_only(crew, employer):
    await create_completed_contract(employer, crew, rateMinor=20000)
    job = await create_job(employer, **UNRELATED_JOB, rateMinor=25000)

    [crew_pick] = await list_crew_picks(employer, job)

    assert crew_pick["reasons"] == ["worked_together"]
    assert await fetch_reasons(crew) == ["worked_together", "higher_pay"]


async def test_reasons_do_not_disclose_visa_to_employer(crew, employer, verifier):
    await verifier.create_approved_credential(crew, "schengen", expiry="2030-01-01")
    job = await create_job(employer, **UNRELATED_JOB, licenseTags=["schengen"])

    [crew_pick] = await list_crew_picks(employer, job)

    assert crew_pick["reasons"] == []
