"""The production entry point. Settings come from the environment; see .env.example."""

import argparse
import asyncio
import sys

from fairlead.auth.service import create_staff
from fairlead.core.errors import ApiError
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.production.configuration import (
    Configuration,
    ConfigurationError,
    load_configuration,
    load_database_url,
)
from fairlead.production.server import create_production_app, run_server
from fairlead.schema import migrate_database


async def grant_staff_access(configuration: Configuration, email: str) -> None:
    runtime = create_production_app(configuration).state.runtime
    try:
        async with begin_unit_of_work(runtime) as uow:
            user = await create_staff(uow, email)
    finally:
        await runtime.engine.dispose()
    print(f"{user.email} can now sign in at /admin.")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m fairlead", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("serve", help="run the API, the socket server, the scheduler and the admin app")
    commands.add_parser("migrate", help="apply pending migrations to DATABASE_URL")
    commands.add_parser("create-staff", help="give an account access to the admin app").add_argument("email")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    try:
        if arguments.command == "serve":
            run_server(load_configuration())
        elif arguments.command == "migrate":
            migrate_database(load_database_url())
            print("The database is up to date.")
        else:
            asyncio.run(grant_staff_access(load_configuration(), arguments.email))
    except (ApiError, ConfigurationError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
