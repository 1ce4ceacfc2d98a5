import asyncio

from fairlead.saved import matching
from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.daywork.factories import publish_urgent_job
from tests.jobs.factories import build_job_body, create_job, list_notification_titles

ALERT_TITLE = "Job alert: Charter deckhand"


async def create_alert(user, **filters):
    return await user.post_json("/me/job-alerts", filters)


async def list_alerts(user):
    return (await user.get_json("/me/job-alerts"))["items"]


async def test_alerts_match_the_same_jobs_as_search(employer, create_user, run_scheduler, monkeypatch):
    monkeypatch.setattr(matching, "SEARCH_BATCH_SIZE", 3)
    cases = [
        ({}, {"Deck", "Galley", "Yard"}),
        ({"radiusKm": 100}, {"Deck"}),
        ({"radiusKm": 50, "portCode": "palma"}, {"Galley"}),
        ({"roles": ["chef", "painter"]}, {"Galley", "Yard"}),
        ({"licenses": ["tender"]}, {"Deck"}),
        ({"types": ["full_time"], "minExperience": 2}, {"Galley"}),
        ({"q": "varnisher"}, {"Yard"}),
        ({"dateFrom": "2027-03-11"}, set()),
    ]
    users = [await create_user() for _ in cases]
    for user, (filters, _) in zip(users, cases, strict=True):
        await create_alert(user, **filters)
    galley_fields = {"type": "full_time", "minExperience": 3, "location": {"portCode": "palma"}}
    await create_job(employer, title="Deck", licenseTags=["powerboat_2"])
    await create_job(employer, title="Galley", roleTags=["chef"], **galley_fields)
    await create_job(employer, title="Yard", roleTags=["painter"], location={"name": "Our shed"})

    await run_scheduler()

    for user, (filters, expected_titles) in zip(users, cases, strict=True):
        found_titles = {job["title"] for job in (await user.get_json("/search/jobs", **filters))["items"]}
        alerted_titles = {title.removeprefix("Job alert: ") for title in await list_notification_titles(user)}
        assert alerted_titles == found_titles == expected_titles, filters


async def test_two_matching_alerts_and_two_schedulers_notify_once(employer, crew, run_scheduler):
    await create_alert(crew, roles=["deckhand"])
    await create_alert(crew, radiusKm=100)
    await create_job(employer)

    await asyncio.gather(run_scheduler(), run_scheduler())

    assert await list_notification_titles(crew) == [ALERT_TITLE]


async def test_draft_is_announced_when_published(employer, crew, run_scheduler):
    await create_alert(crew)
    draft = await create_job(employer, title="Draft title", publish=False)
    await run_scheduler()

    await employer.put_json(f"/jobs/{draft['id']}", build_job_body())
    await run_scheduler()

    assert await list_notification_titles(crew) == [ALERT_TITLE]


async def test_job_published_before_the_alert_is_not_announced(employer, crew, clock, run_scheduler):
    await create_job(employer)
    clock.advance_time(seconds=1)
    await create_alert(crew)

    await run_scheduler()

    assert await list_notification_titles(crew) == []


async def test_shared_search_skips_the_employer_and_blocked_users(
    employer, crew, unrelated_user, runtime, providers, run_scheduler
):
    for user in (employer, unrelated_user, crew):
        await create_alert(user)
    await create_block(runtime, employer, unrelated_user)
    await create_job(employer)

    await run_scheduler()

    assert [notice.user_id for notice in providers.push.notices] == [crew.id]


async def test_urgent_invitation_replaces_the_alert(employer, crew, run_scheduler):
    await create_alert(crew)
    await publish_urgent_job(employer)

    await run_scheduler()

    assert await list_notification_titles(crew) == ["Urgent: Deckhand for the day"]


async def test_deleted_alert_notifies_nobody(employer, crew, run_scheduler):
    alert = await create_alert(crew)
    await crew.request_json("DELETE", f"/me/job-alerts/{alert['id']}")
    await create_job(employer)

    await run_scheduler()

    assert await list_notification_titles(crew) == []


async def test_equal_searches_are_one_alert(crew):
    alert = await create_alert(crew, roles=["deckhand", "bosun"], radiusKm=100)
    await create_alert(crew, roles=["bosun", "deckhand"], radiusKm=100, portCode="antibes")

    assert await list_alerts(crew) == [alert]


async def test_device_coordinates_are_stored_rounded(crew):
    filters = (await create_alert(crew, lat=45.76431, lng=4.83566, radiusKm=50))["filters"]

    assert (filters["lat"], filters["lng"]) == (45.8, 4.8)


async def test_eleventh_alert_is_refused(crew):
    for years in range(1, 11):
        await create_alert(crew, minExperience=years)

    assert get_refusal(await crew.post("/me/job-alerts", json={})) == (409, "alert_limit")
    assert len(await list_alerts(crew)) == 10


async def test_other_user_cannot_delete_alert(crew, unrelated_user):
    alert = await create_alert(crew)

    await unrelated_user.delete(f"/me/job-alerts/{alert['id']}")

    assert await list_alerts(crew) == [alert]
