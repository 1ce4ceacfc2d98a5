"""The database schema as a whole: the metadata of every model, and the migrations."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData

from fairlead.core.database import Base, create_database_engine

SERVER_DIRECTORY = Path(__file__).parent.parent


def load_metadata() -> MetaData:
    """Import every models module, so that the metadata has every table."""
    for path in sorted(SERVER_DIRECTORY.glob("fairlead/**/*models.py")):
        import_module(".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts))
    return Base.metadata


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def has_pending_migrations(database_url: str) -> bool:
    """An unknown revision is not pending: a later release applied it, as during a rolling upgrade."""
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            revision = await connection.run_sync(
                lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
            )
    finally:
        await engine.dispose()
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url)).walk_revisions()
    return any(script.down_revision == revision for script in scripts)


def migrate_database(database_url: str) -> None:
    """Apply every pending migration. This starts its own event loop."""
    command.upgrade(build_alembic_config(database_url), "head")
