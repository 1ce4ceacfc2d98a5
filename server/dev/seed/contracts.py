from dev.seed.context import SeedContext


async def seed_contracts(context: SeedContext) -> None:
    pass
