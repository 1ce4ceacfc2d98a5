"""The database schema as a whole: the metadata of every model, and the migrations."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import MetaData

from fairlead.core.database import Base

SERVER_DIRECTORY = Path(__file__).parent.parent


def load_metadata() -> MetaData:
    """Import every models module, so that the metadata has every table."""
    for path in sorted(SERVER_DIRECTORY.glob("fairlead/**/*models.py")):
        import_module(".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts))
    return Base.metadata


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    """Apply every pending migration. This starts its own event loop."""
    command.upgrade(build_alembic_config(database_url), "head")
