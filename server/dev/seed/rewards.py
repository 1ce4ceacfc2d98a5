from dev.seed.context import SeedContext


async def seed_rewards(context: SeedContext) -> None:
    pass
