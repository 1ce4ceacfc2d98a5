from datetime import datetime

import pytest

from tests.jobs.factories import create_job, create_vessel


async def test_first_job_uses_own_port_and_vessel(employer):
    vessel = await create_vessel(employer)

    defaults = await employer.get_json("/daywork/defaults")

    assert defaults["location"]["portCode"] == "antibes"
    assert (defaults["role"], defaults["organizationId"]) == ("deckhand", vessel["id"])


async def test_defaults_come_from_last_published_job(employer):
    await create_job(employer)
    await create_job(
        employer, roleTags=["chef"], location={"portCode": "palma"}, rateMinor=35000, positions=2
    )
    await create_job(employer, publish=False)

    defaults = await employer.get_json("/daywork/defaults")

    assert defaults["location"]["portCode"] == "palma"
    assert (defaults["role"], defaults["rateMinor"], defaults["positions"]) == ("chef", 35000, 2)


async def test_monthly_pay_is_not_used_as_day_rate(employer):
    await create_job(employer, rateUnit="month", rateMinor=320000)

    assert (await employer.get_json("/daywork/defaults"))["rateMinor"] is None


@pytest.mark.parametrize(
    ("local_time", "expected_start"),
    [
        ("06:10", ("today", "08:00:00")),
        ("07:30", ("today", "08:00:00")),
        ("09:05", ("today", "10:00:00")),
        ("14:00", ("tomorrow", "14:30:00")),
        ("23:45", ("tomorrow", "23:30:00")),
    ],
)
async def test_suggested_start_follows_time_at_port(employer, clock, local_time, expected_start):
    clock.current_time = datetime.fromisoformat(f"2027-03-02T{local_time}+01:00")

    defaults = await employer.get_json("/daywork/defaults")

    assert (defaults["day"], defaults["startTimes"]["today"]) == expected_start
