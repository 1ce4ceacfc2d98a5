"""Write openapi.json, or with --check fail when it is stale."""

import argparse
import json
import sys

from dev.database import get_database_url
from dev.environment import DevEnvironment
from fairlead.schema import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.openapi", description=__doc__)
    parser.add_argument("--check", action="store_true")
    arguments = parser.parse_args()

    document = json.dumps(DevEnvironment(get_database_url()).app.openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is stale. Run: npm run generate:api")


if __name__ == "__main__":
    main()
