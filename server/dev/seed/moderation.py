from dev.seed.context import SeedContext


async def seed_moderation(context: SeedContext) -> None:
    pass
