from dev.seed.context import SeedContext


async def seed_feed(context: SeedContext) -> None:
    pass
