"""The development entry point: the real server with fake providers, seed data and /dev routes."""

import argparse
import asyncio
import logging
import os
import sys

import asyncpg
import uvicorn

from dev import routes
from dev.database import create_database_if_missing, drop_database, get_database_url
from dev.environment import DevEnvironment
from dev.logs import configure_plain_tracebacks
from dev.seed import seed_empty_database
from fairlead.production.server import KEEP_ALIVE_TIMEOUT_SECONDS
from fairlead.schema import migrate_database

DEFAULT_PORT = 8000
SEEDED_ACCOUNTS_NOTICE = """Seeded accounts (the sign-in code is printed here):
  maya@example.com  crew
  tom@example.com   employer and site operator
  rosa@example.com  staff, for the admin app"""


def prepare_database(database_url: str, *, recreate: bool) -> None:
    try:
        if recreate:
            asyncio.run(drop_database(database_url))
        asyncio.run(create_database_if_missing(database_url))
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"Cannot use PostgreSQL ({error}). Start it, or set DATABASE_URL to a running server.")
    migrate_database(database_url)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--no-seed", action="store_true", help="do not seed an empty database")
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    configure_plain_tracebacks()
    database_url = get_database_url()
    prepare_database(database_url, recreate=arguments.recreate)
    if not arguments.no_seed:
        asyncio.run(seed_empty_database(DevEnvironment(database_url)))
        print(SEEDED_ACCOUNTS_NOTICE, flush=True)

    environment = DevEnvironment(database_url)
    environment.app.state.dev_environment = environment
    environment.app.include_router(routes.router)
    # APScheduler warns about each run that it skips while /dev/reset pauses the tasks.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    port = int(os.environ.get("PORT", DEFAULT_PORT))
    uvicorn.run(
        environment.app,
        host="0.0.0.0",
        port=port,
        log_level="warning",
        proxy_headers=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
