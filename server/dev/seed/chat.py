from dev.seed.context import SeedContext


async def seed_chat(context: SeedContext) -> None:
    pass
