from dev.seed.context import SeedContext


async def seed_wallet(context: SeedContext) -> None:
    pass
