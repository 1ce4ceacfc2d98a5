"""Creates, empties and drops the databases of development, tests and benchmarks."""

import os
from urllib.parse import unquote, urlsplit

import asyncpg
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncEngine

from fairlead.core.database import Base

# The local server, as the current user.
DEFAULT_DATABASE_URL = "postgresql:///fairlead_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


async def execute_on_server(database_url: str, statement_template: str) -> None:
    """Run `statement_template` in the maintenance database. %I is the database name in `database_url`."""
    database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"), timeout=5)
    try:
        statement = await connection.fetchval(
            "SELECT format($1, $2::text)", statement_template, database_name
        )
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        await execute_on_server(database_url, "CREATE DATABASE %I TEMPLATE template0 ENCODING 'UTF8'")
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    await execute_on_server(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")


async def delete_all_rows(engine: AsyncEngine) -> None:
    """Empty every table in one statement, after which PostgreSQL checks the foreign keys."""
    deletions = [delete(table).cte(f"deleted_{name}") for name, table in Base.metadata.tables.items()]
    async with engine.begin() as connection:
        await connection.execute(select(1).add_cte(*deletions))
