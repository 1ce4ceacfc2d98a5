from dev.seed.context import SeedContext


async def seed_daywork(context: SeedContext) -> None:
    pass
