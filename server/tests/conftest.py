"""The real app on a migrated PostgreSQL database, with fake providers and a frozen clock."""

import asyncio
import os
import socket

import hypothesis
import pytest
import socketio
import uvicorn
from sqlalchemy import event

from dev.database import (
    create_database_if_missing,
    delete_all_rows,
    drop_database,
    execute_on_server,
    get_database_url,
    replace_database_name,
)
from dev.fakes import FakeMailSender, FakePushService, FakeSmsSender
from dev.logs import configure_plain_tracebacks
from fairlead.core.settings import Settings
from fairlead.main import create_app
from fairlead.providers.protocols import Providers
from fairlead.scheduler import FREQUENT_TASKS, NIGHTLY_TASKS
from fairlead.schema import migrate_database
from tests.clients import ApiClient, create_user_client
from tests.credentials.factories import Verifier
from tests.fakes.clock import INITIAL_TIME, FrozenClock
from tests.fakes.escrow import FakeEscrowProvider
from tests.fakes.realtime import RecordingRealtime
from tests.polling import TIMEOUT_SECONDS

# The same examples on every run, and no failure that depends on the machine's speed.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")

configure_plain_tracebacks()


@pytest.fixture(scope="session", autouse=True)
def extend_timeouts():
    """These run on the system clock, so a loaded machine could otherwise reach them."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr("fairlead.core.database.POOL_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
        patch.setattr("fairlead.escrow.provider_calls.PROVIDER_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
        patch.setattr("fairlead.scheduler.SHUTDOWN_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
        yield


@pytest.fixture(scope="session")
async def database_url():
    url = replace_database_name(get_database_url(), f"fairlead_test_{os.getpid()}")
    await create_database_if_missing(url)
    await execute_on_server(url, "ALTER DATABASE %I SET synchronous_commit = off")
    await asyncio.to_thread(migrate_database, url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        token_secret="token-secret-of-the-test-suite-0123456789",
        upload_directory=tmp_path_factory.mktemp("uploads"),
        terms_url="https://example.com/terms",
        privacy_url="https://example.com/privacy",
        support_email="support@example.com",
        redis_url=None,
    )


@pytest.fixture(scope="session")
def providers():
    return Providers(
        mail=FakeMailSender(),
        sms=FakeSmsSender(),
        push=FakePushService(),
        escrow=FakeEscrowProvider(),
        realtime=RecordingRealtime(),
    )


@pytest.fixture(scope="session")
def clock():
    return FrozenClock()


@pytest.fixture(scope="session")
async def app(settings, providers, clock):
    app = create_app(settings, providers, clock)
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture(scope="session")
def runtime(app):
    return app.state.runtime


@pytest.fixture(autouse=True)
async def clean_state(runtime, providers, clock):
    await delete_all_rows(runtime.engine)
    await runtime.rate_limiter.storage.reset()
    clock.current_time = INITIAL_TIME
    providers.mail.messages.clear()
    providers.sms.messages.clear()
    providers.push.notices.clear()
    providers.push.session_ids_by_token.clear()
    providers.realtime.events.clear()
    providers.escrow.reset_state()


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def create_user(app):
    """Return an async factory of signed-in clients; see create_user_client for its arguments."""
    return lambda *arguments, **options: create_user_client(app, *arguments, **options)


@pytest.fixture
async def crew(create_user):
    return await create_user("Maya Lindqvist")


@pytest.fixture
async def employer(create_user):
    return await create_user("Tom Averill", role="captain", mode="employer")


@pytest.fixture
async def unrelated_user(create_user):
    return await create_user("Luca Ferrante", role="chef")


@pytest.fixture
async def staff(create_user):
    return await create_user("Rosa Whitlock", is_staff=True, has_profile=False)


@pytest.fixture
def verifier(runtime, staff):
    return Verifier(runtime, staff)


@pytest.fixture
def run_scheduler(runtime):
    """Return an async function that runs the tasks once. Unlike the scheduler, it propagates errors."""

    async def run_tasks(*, nightly=False):
        for task in [*NIGHTLY_TASKS, *FREQUENT_TASKS] if nightly else FREQUENT_TASKS:
            await task(runtime)

    return run_tasks


@pytest.fixture
def executed_statements(runtime):
    """The SQL statements executed so far. Clear the list before the request under test."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture(scope="session")
async def server_url(app, providers):
    """The address of `app` served on loopback, without its scheduler."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning"))
        server_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await server_task
        await providers.realtime.server.shutdown()


@pytest.fixture
async def connect_socket(server_url):
    """Return an async function that connects a real socketio.AsyncSimpleClient with a token."""
    socket_clients = []

    async def connect_with_token(token):
        socket_client = socketio.AsyncSimpleClient(reconnection=False)
        socket_clients.append(socket_client)
        await socket_client.connect(server_url, auth={"token": token}, transports=["websocket"])
        return socket_client

    yield connect_with_token
    for socket_client in socket_clients:
        await socket_client.disconnect()
