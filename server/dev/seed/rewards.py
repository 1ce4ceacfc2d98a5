from dev.seed.context import SeedContext
from fairlead.rewards.service import claim_celebrations
from fairlead.rewards.streaks import record_streak_day

STREAK_DAYS = {"maya": 12, "tom": 4, "sipho": 8}


async def seed_rewards(context: SeedContext) -> None:
    for key, streak_days in STREAK_DAYS.items():
        for days_ago in reversed(range(streak_days)):
            context.set_time_ago(days=days_ago)
            async with context.begin_unit_of_work() as uow:
                await record_streak_day(uow, user_id=context.users[key], time_zone="Europe/Paris")

    # The seeded badges and levels lie in the past, so the first sign-in does not celebrate them.
    async with context.begin_unit_of_work() as uow:
        for user_id in context.users.values():
            await claim_celebrations(uow, user_id)
