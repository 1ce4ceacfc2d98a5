from dev.seed.context import SeedContext


async def seed_network(context: SeedContext) -> None:
    pass
