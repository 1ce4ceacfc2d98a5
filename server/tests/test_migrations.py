from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from fairlead.schema import load_metadata


async def test_models_match_migrations(runtime):
    async with runtime.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), load_metadata()
            )
        )

    assert differences == []
