from dev.seed.context import SeedContext


async def seed_saved(context: SeedContext) -> None:
    pass
