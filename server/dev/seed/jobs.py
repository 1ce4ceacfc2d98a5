from dev.seed.context import SeedContext


async def seed_jobs(context: SeedContext) -> None:
    pass
