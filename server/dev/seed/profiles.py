from dev.seed.context import SeedContext


async def seed_profiles(context: SeedContext) -> None:
    pass
