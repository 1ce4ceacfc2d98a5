from tests.clients import get_refusal
from tests.contracts.factories import create_accepted_contract
from tests.jobs.factories import create_job
from tests.profiles.factories import set_availability, update_profile
from tests.recommendations.factories import build_crew_picks_path, list_crew_picks, list_job_picks


async def list_pick_names(employer, job):
    return [pick["name"] for pick in await list_crew_picks(employer, job)]


async def create_local_and_distant_crew(create_user):
    """The distant crew member is the better match in everything but distance."""
    await create_user("Local")
    distant = await create_user("Distant", homePort={"portCode": "palma"})
    await set_availability(distant, ("2027-03-01", "2027-10-31"))


async def test_own_role_ranks_above_neighboring_role_and_other_department(crew, employer):
    for role in ("chef", "lead_deckhand", "deckhand"):
        await create_job(employer, title=role, roleTags=[role])

    assert [pick["title"] for pick in await list_job_picks(crew)] == ["deckhand", "lead_deckhand", "chef"]


async def test_job_on_booked_dates_ranks_last(crew, employer):
    await create_job(employer, title="Booked")
    await create_job(employer, title="Free", startDate="2027-04-01", endDate="2027-04-05")
    await create_accepted_contract(employer, crew)

    assert [pick["title"] for pick in await list_job_picks(crew)] == ["Free", "Booked"]


async def test_distance_decides_daywork_tomorrow(employer, create_user):
    await create_local_and_distant_crew(create_user)
    job = await create_job(employer, startDate="2027-03-02", endDate="2027-03-02")

    assert await list_pick_names(employer, job) == ["Local", "Distant"]


async def test_distance_does_not_decide_season(employer, create_user):
    await create_local_and_distant_crew(create_user)
    job = await create_job(employer, startDate="2027-05-01", endDate="2027-09-30")

    assert await list_pick_names(employer, job) == ["Distant", "Local"]


async def test_window_holds_crew_with_role_of_job(employer, crew, create_user, monkeypatch):
    monkeypatch.setattr("fairlead.recommendations.paging.WINDOW_SIZE", 1)
    await create_user("Distant chef", role="chef", homePort={"portCode": "palma"})
    job = await create_job(employer, roleTags=["chef"])

    assert await list_pick_names(employer, job) == ["Distant chef", "Maya Lindqvist"]


async def test_hidden_profile_is_not_picked(employer, crew):
    await update_profile(crew, hidden=True)

    assert await list_crew_picks(employer, await create_job(employer)) == []


async def test_crew_picks_refuse_job_of_another_user(employer, unrelated_user):
    job = await create_job(employer)

    assert get_refusal(await unrelated_user.get(build_crew_picks_path(job))) == (404, "not_found")


async def test_crew_picks_refuse_closed_job(employer):
    job = await create_job(employer)
    await employer.post_json(f"/jobs/{job['id']}/close")

    assert get_refusal(await employer.get(build_crew_picks_path(job))) == (409, "job_closed")
