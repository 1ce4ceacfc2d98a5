import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from fairlead.core.database import create_database_engine
from fairlead.schema import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(main())
