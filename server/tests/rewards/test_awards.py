import asyncio
from uuid import uuid4

import pytest

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.rewards.rules import calculate_level
from fairlead.rewards.service import award_badges, award_job_completion
from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.rewards.factories import fetch_xp


async def complete_job(runtime, crew, contract_id=None):
    async with begin_unit_of_work(runtime) as uow:
        await award_job_completion(uow, crew_id=crew.id, contract_id=contract_id or uuid4())


@pytest.fixture
async def referred_user(crew, create_user):
    return await create_user(referralCode=(await crew.get_json("/me"))["referralCode"])


def test_level_changes_at_square_multiples_of_100():
    assert [calculate_level(xp) for xp in (0, 99, 100, 399, 400, 1599, 1600)] == [1, 1, 2, 2, 3, 4, 5]


async def test_concurrent_awards_for_one_contract_count_once(crew, runtime):
    contract_id = uuid4()

    await asyncio.gather(*(complete_job(runtime, crew, contract_id) for _ in range(4)))

    assert await fetch_xp(crew) == 100


async def test_concurrent_awards_for_different_contracts_all_count(crew, runtime):
    await asyncio.gather(*(complete_job(runtime, crew) for _ in range(5)))

    rewards = await crew.get_json("/me/rewards")
    assert (rewards["xp"], rewards["level"], rewards["levelXp"], rewards["nextLevelXp"]) == (500, 3, 400, 900)


async def test_sign_up_alone_earns_referrer_nothing(crew, referred_user):
    rewards = await crew.get_json("/me/rewards")

    assert (rewards["xp"], rewards["referrals"]) == (0, {"joinedCount": 1, "rewardedCount": 0})


async def test_referrer_is_rewarded_for_first_job_only(crew, referred_user, runtime):
    await asyncio.gather(complete_job(runtime, referred_user), complete_job(runtime, referred_user))

    history = await crew.get_json("/me/xp-events")
    assert [(event["reason"], event["points"]) for event in history["items"]] == [("referral", 200)]


async def test_locked_badge_shows_progress(crew, runtime):
    await complete_job(runtime, crew)
    await complete_job(runtime, crew)

    badges = (await crew.get_json("/me/rewards"))["badges"]

    assert [
        (badge["code"], badge["progress"], badge["earnedAt"]) for badge in badges if badge["metric"] == "jobs"
    ] == [
        ("jobs_1", 1, "2027-03-01T12:00:00Z"),
        ("jobs_5", 2, None),
        ("jobs_20", 2, None),
    ]


async def test_public_rewards_list_earned_badges_only(employer, create_user, runtime):
    verified_user = await create_user(profile_values={"verified": True})
    async with begin_unit_of_work(runtime) as uow:
        await award_badges(uow, verified_user.id)

    rewards = await employer.get_json(f"/users/{verified_user.id}/rewards")

    assert [badge["code"] for badge in rewards["badges"]] == ["verified"]


async def test_blocked_user_cannot_read_public_rewards(crew, employer, runtime):
    await create_block(runtime, crew, employer)

    assert get_refusal(await employer.get(f"/users/{crew.id}/rewards")) == (404, "not_found")


async def test_badge_and_level_are_celebrated_once(crew, runtime):
    await complete_job(runtime, crew)

    first_claim = await crew.post_json("/me/celebrations/claim")
    second_claim = await crew.post_json("/me/celebrations/claim")

    assert (first_claim["level"], [badge["name"] for badge in first_claim["badges"]]) == (2, ["First job"])
    assert second_claim == {"level": None, "badges": []}
