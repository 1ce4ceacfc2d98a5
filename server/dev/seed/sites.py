from dev.seed.context import SeedContext


async def seed_sites(context: SeedContext) -> None:
    pass
