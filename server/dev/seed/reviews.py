from dev.seed.context import SeedContext


async def seed_reviews(context: SeedContext) -> None:
    pass
