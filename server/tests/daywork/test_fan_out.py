import asyncio

import pytest

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.daywork import audience
from fairlead.profiles.presence import record_heartbeat
from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.contracts.factories import create_accepted_contract, create_disputed_contract, perform_action
from tests.daywork.factories import build_urgent_body, publish_urgent_job
from tests.jobs.factories import create_vessel, list_notification_titles
from tests.profiles.factories import set_availability, update_profile


async def count_notified(employer, **overrides):
    return (await publish_urgent_job(employer, **overrides))["notifiedCount"]


async def publish_five_jobs(employer):
    for positions in range(2, 7):
        await publish_urgent_job(employer, positions=positions)


async def test_notification_states_location_start_and_rate(employer, crew):
    fan_out = await publish_urgent_job(employer)

    [notification] = (await crew.get_json("/notifications"))["items"]
    assert (notification["subject"], notification["subjectId"]) == ("urgent_job", fan_out["jobId"])
    assert notification["title"] == "Urgent: Deckhand for the day"
    assert notification["body"] == "Antibes · Mon 1 Mar, 14:00 · €180.00 a day"


async def test_notification_is_also_sent_by_email(employer, crew, providers, run_scheduler):
    await publish_urgent_job(employer)
    await run_scheduler()

    assert [message.subject for message in providers.mail.messages] == ["Urgent: Deckhand for the day"]


@pytest.mark.parametrize(
    ("user_options", "expected_count"),
    [
        ({"homePort": {"portCode": "monaco"}}, 1),
        ({"role": "deck_stew"}, 1),
        ({"homePort": {"portCode": "sanremo"}}, 0),
        ({"role": "chef"}, 0),
        ({"mode": "employer"}, 0),
        ({"profile_values": {"hidden": True}}, 0),
        ({"profile_values": {"online": False}}, 0),
    ],
)
async def test_profile_decides_audience(employer, create_user, user_options, expected_count):
    await create_user(**user_options)

    assert await count_notified(employer) == expected_count


async def test_required_license_selects_its_holders(employer, crew, create_user, providers):
    await create_user("Unlicensed")
    await update_profile(crew, licenseTags=["tender"])

    await publish_urgent_job(employer, licenseTags=["powerboat_2"])

    assert [notice.user_id for notice in providers.push.notices] == [crew.id]


@pytest.mark.parametrize(("day", "expected_count"), [("today", 0), ("tomorrow", 1)])
async def test_availability_must_cover_the_day(employer, crew, day, expected_count):
    await set_availability(crew, ("2027-03-02", "2027-03-05"))

    assert await count_notified(employer, day=day) == expected_count


async def test_user_in_a_dispute_about_the_day_is_excluded(employer, crew):
    await create_disputed_contract(employer, crew)

    assert await count_notified(employer) == 0


async def test_user_stays_excluded_after_the_dispute_is_refunded(employer, crew, staff):
    await perform_action(staff, await create_disputed_contract(employer, crew), "refund")

    assert await count_notified(employer) == 0


async def test_dispute_with_another_employer_does_not_exclude(employer, crew, unrelated_user):
    await create_disputed_contract(employer, crew)

    assert await count_notified(unrelated_user) == 1


async def test_dispute_about_earlier_days_does_not_exclude(employer, crew, clock):
    await create_disputed_contract(employer, crew)
    clock.advance_time(days=5)

    assert await count_notified(employer) == 1


async def test_booked_user_is_excluded(employer, crew):
    await create_accepted_contract(employer, crew, startDate="2027-03-01", endDate="2027-03-01")

    assert await count_notified(employer) == 0


async def test_blocking_user_is_excluded(employer, crew, runtime):
    await create_block(runtime, crew, employer)

    assert await count_notified(employer) == 0


async def test_job_cap_keeps_online_then_nearest_users(
    employer, crew, create_user, runtime, providers, monkeypatch
):
    monkeypatch.setattr(audience, "MAX_INVITATIONS_PER_JOB", 2)
    await create_user("Offline", homePort={"portCode": "cannes"})
    online_user = await create_user("Online", homePort={"portCode": "monaco"})
    async with begin_unit_of_work(runtime) as uow:
        await record_heartbeat(uow, online_user.id)

    await publish_urgent_job(employer)

    assert [notice.user_id for notice in providers.push.notices] == [online_user.id, crew.id]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 0), (24, 1)])
async def test_user_receives_five_invitations_in_24_hours(
    employer, crew, unrelated_user, clock, elapsed_hours, expected_count
):
    await publish_five_jobs(employer)
    clock.advance_time(hours=elapsed_hours)

    assert await count_notified(unrelated_user) == expected_count


async def test_sixth_job_of_an_employer_is_refused(employer, crew):
    await publish_five_jobs(employer)

    response = await employer.post("/daywork/jobs", json=build_urgent_body())

    assert get_refusal(response) == (429, "urgent_job_limit")


async def test_concurrent_equal_requests_publish_one_job(employer, crew):
    first, second = await asyncio.gather(publish_urgent_job(employer), publish_urgent_job(employer))

    assert first == second
    assert await list_notification_titles(crew) == ["Urgent: Deckhand for the day"]


async def test_query_count_does_not_depend_on_audience_size(employer, crew, create_user, executed_statements):
    executed_statements.clear()
    await publish_urgent_job(employer)
    expected_count = len(executed_statements)
    for _ in range(4):
        await create_user()
    executed_statements.clear()

    assert await count_notified(employer, positions=2) == 5
    assert len(executed_statements) == expected_count


async def test_audience_count_notifies_nobody(employer, crew):
    size = await employer.post_json("/daywork/audience", build_urgent_body())

    assert size == {"count": 1, "onlineCount": 0}
    assert await list_notification_titles(crew) == []


async def test_location_without_coordinates_is_refused(employer):
    response = await employer.post("/daywork/jobs", json=build_urgent_body(location={"name": "Our mooring"}))

    assert get_refusal(response) == (422, "coordinates_required")


async def test_start_time_long_past_is_refused(employer):
    response = await employer.post("/daywork/jobs", json=build_urgent_body(startTime="08:00"))

    assert get_refusal(response) == (422, "start_time_passed")


async def test_summary_is_refused_to_other_users(employer, crew):
    fan_out = await publish_urgent_job(employer)

    assert get_refusal(await crew.get(f"/daywork/jobs/{fan_out['jobId']}")) == (404, "not_found")


async def test_repeated_request_for_a_commercial_vessel_returns_the_same_job(employer):
    vessel = await create_vessel(employer, commercial=True)

    first = await publish_urgent_job(employer, organizationId=vessel["id"])
    second = await publish_urgent_job(employer, organizationId=vessel["id"])

    assert first["jobId"] == second["jobId"]
