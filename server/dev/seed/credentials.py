from dev.seed.context import SeedContext


async def seed_credentials(context: SeedContext) -> None:
    pass
