"""The scenario is built once, in a transaction that is never committed. Each request is rolled back."""

from contextlib import asynccontextmanager
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.database import delete_all_rows
from dev.escrow import EXAMPLE_BANKING_SETTINGS
from fairlead.banking.provider import BankTransferEscrowProvider
from tests.access.scenario import create_scenario
from tests.clients import ApiClient, create_user_client
from tests.fakes.clock import INITIAL_TIME


@pytest.fixture(autouse=True)
def clean_state():
    """Replaces the fixture that empties the database before each test."""


@pytest.fixture(scope="package")
async def connection(runtime, providers, clock):
    await delete_all_rows(runtime.engine)
    clock.current_time = INITIAL_TIME
    async with runtime.engine.connect() as connection:
        # A session that joins a connection inside a savepoint commits only a savepoint of its own.
        await connection.begin_nested()
        bank_provider = BankTransferEscrowProvider(EXAMPLE_BANKING_SETTINGS, connection, clock)
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(runtime, "create_session", async_sessionmaker(connection, expire_on_commit=False))
            patch.setattr(runtime, "providers", replace(providers, escrow=bank_provider))
            # A rollback does not restore a file.
            patch.setattr("fairlead.files.service.remove_file", AsyncMock())
            yield connection


@pytest.fixture(scope="package")
async def clients(app, connection):
    # Level 5 unlocks pinning.
    level_five = {"xp": 1600, "level": 5}
    return {
        "anonymous": ApiClient(app),
        "employer": await create_user_client(app, "Tom Averill", role="captain", mode="employer"),
        "crew": await create_user_client(app, "Maya Lindqvist", profile_values=level_five),
        "unrelated": await create_user_client(
            app, "Luca Ferrante", mode="employer", profile_values=level_five
        ),
        "newcomer": await create_user_client(app, has_profile=False),
        "staff": await create_user_client(app, is_staff=True, has_profile=False),
    }


@pytest.fixture(scope="package")
async def scenario(clients):
    return await create_scenario(clients["employer"], clients["crew"], clients["staff"], clients["unrelated"])


@pytest.fixture(scope="package")
def operations(app):
    """The OpenAPI operations by id, each with its method and its path relative to /api."""
    return {
        operation["operationId"]: operation | {"method": method, "path": path.removeprefix("/api")}
        for path, path_item in app.openapi()["paths"].items()
        for method, operation in path_item.items()
    }


@pytest.fixture
def begin_request(connection, clients, scenario, operations, runtime):
    """Return a context manager that yields the response, and then undoes the request's effects."""

    @asynccontextmanager
    async def send_and_roll_back(expectation, user_name):
        if user_name == "unrelated":
            expectation = replace(expectation, aliases=expectation.aliases | expectation.unrelated_aliases)
        await runtime.rate_limiter.storage.reset()
        savepoint = await connection.begin_nested()
        try:
            yield await expectation.send_request(
                clients[user_name], operations[expectation.operation_id], scenario
            )
        finally:
            await savepoint.rollback()

    return send_and_roll_back


@pytest.fixture
def send_request(begin_request):
    """Return an async function that sends a request as `user_name`, by default the expectation's actor."""

    async def get_response(expectation, user_name=None):
        async with begin_request(expectation, user_name or expectation.actor) as response:
            return response

    return get_response
