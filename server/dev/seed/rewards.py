from dev.seed.context import TIME_ZONE, SeedContext
from fairlead.rewards.service import claim_celebrations
from fairlead.rewards.streaks import record_streak_day

STREAK_DAYS = {"maya": 12, "tom": 4, "sipho": 8}


async def seed_rewards(context: SeedContext) -> None:
    for key, streak_days in STREAK_DAYS.items():
        for days_ago in reversed(range(streak_days)):
            context.set_local_time(-days_ago, 0, 0)
            async with context.begin_unit_of_work() as uow:
                await record_streak_day(uow, user_id=context.users[key], time_zone=TIME_ZONE)

    # The seeded badges and levels lie in the past, so the first sign-in does not celebrate them.
    async with context.begin_unit_of_work() as uow:
        for user_id in context.users.values():
            await claim_celebrations(uow, user_id)
