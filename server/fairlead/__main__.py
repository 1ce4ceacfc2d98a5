"""The production entry point. Settings come from the environment; see .env.example."""

import argparse
import asyncio
import sys

from fairlead.auth.service import create_staff
from fairlead.banking.key_rotation import rotate_bank_details
from fairlead.core.errors import ApiError
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.production.configuration import (
    Configuration,
    ConfigurationError,
    load_configuration,
    load_database_url,
)
from fairlead.production.server import open_runtime, run_server
from fairlead.schema import migrate_database


async def grant_staff_access(configuration: Configuration, email: str, name: str) -> None:
    async with open_runtime(configuration) as runtime, begin_unit_of_work(runtime) as uow:
        user = await create_staff(uow, email, name)
    print(f"{user.email} can now sign in at /admin.")


async def rotate_bank_key(configuration: Configuration) -> None:
    async with open_runtime(configuration) as runtime:
        counts = await rotate_bank_details(runtime)
    print(f"Values re-encrypted with BANK_ENCRYPTION_KEY: {counts.rotated_count}")
    if counts.unreadable_count:
        raise ConfigurationError([f"BANK_FALLBACK_KEYS: no key decrypts {counts.unreadable_count} values"])


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m fairlead", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("serve", help="run the API, the socket server, the scheduler and the admin app")
    commands.add_parser("migrate", help="apply pending migrations to DATABASE_URL")
    staff_parser = commands.add_parser("create-staff", help="give an account access to the admin app")
    staff_parser.add_argument("email")
    staff_parser.add_argument("name", help="the full name that the admin app shows")
    commands.add_parser("rotate-bank-key", help="re-encrypt stored bank details with BANK_ENCRYPTION_KEY")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    try:
        match arguments.command:
            case "serve":
                run_server(load_configuration())
            case "migrate":
                migrate_database(load_database_url())
                print("The database is up to date.")
            case "create-staff":
                asyncio.run(grant_staff_access(load_configuration(), arguments.email, arguments.name))
            case "rotate-bank-key":
                asyncio.run(rotate_bank_key(load_configuration()))
    except (ApiError, ConfigurationError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
