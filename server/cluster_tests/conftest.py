"""Two production server processes on one new database, with their own Redis and SMTP servers."""

import asyncio
import os

import pytest

from cluster_tests.clients import UserClient
from cluster_tests.database import ClusterDatabase
from cluster_tests.processes import RedisProcess, ServerProcess, find_free_port
from dev.database import create_database_if_missing, drop_database, get_database_url, replace_database_name
from fairlead.schema import migrate_database
from tests.clients import build_onboarding_body
from tests.production.environment import create_production_environment
from tests.smtp_server import LocalSmtpServer


@pytest.fixture(scope="session")
def cluster_directory(tmp_path_factory):
    """Holds the uploads and each process's log."""
    return tmp_path_factory.mktemp("cluster")


@pytest.fixture(scope="session")
async def database():
    url = replace_database_name(get_database_url(), f"fairlead_cluster_{os.getpid()}")
    await create_database_if_missing(url)
    await asyncio.to_thread(migrate_database, url)
    yield ClusterDatabase(url)
    await drop_database(url)


@pytest.fixture(scope="session")
async def redis(cluster_directory):
    process = RedisProcess(cluster_directory / "redis.log")
    yield process
    await process.kill_process()


@pytest.fixture(scope="session")
async def smtp_server():
    server = LocalSmtpServer(find_free_port())
    await server.start_listening()
    yield server
    server.stop_listening()


@pytest.fixture(scope="session")
async def servers(cluster_directory, database, redis, smtp_server):
    shared_variables = create_production_environment(database.url, cluster_directory) | {
        "REDIS_URL": redis.url,
        "SMTP_PORT": str(smtp_server.port),
        "SCHEDULER_INTERVAL_SECONDS": "1",
        "DATABASE_POOL_SIZE": "6",
        # A restarted process reuses the compiled modules.
        "PYTHONDONTWRITEBYTECODE": "",
        "ALLOWED_ORIGINS": '["https://app.example.com"]',
    }
    processes = [
        ServerProcess(
            cluster_directory / f"{name}.log",
            shared_variables | {"DATABASE_URL": database.build_server_url(name), "TRUSTED_PROXIES": proxies},
        )
        for name, proxies in [("fairlead-first", '["127.0.0.1"]'), ("fairlead-second", "[]")]
    ]
    yield processes
    for process in processes:
        await process.kill_process()


@pytest.fixture(autouse=True)
async def running_cluster(redis, servers, database):
    """Start what an earlier test stopped, and check the money invariant after every test."""
    await redis.ensure_started()
    await asyncio.gather(*(server.ensure_started() for server in servers))
    yield
    assert await database.count_unbalanced_contracts() == 0


@pytest.fixture
def first_server(servers):
    return servers[0]


@pytest.fixture
def second_server(servers):
    return servers[1]


@pytest.fixture
async def create_user(smtp_server):
    clients = []

    async def sign_up_user(server, **onboarding_fields):
        client = UserClient(server)
        clients.append(client)
        await client.sign_in(smtp_server)
        await client.post_json("/me/profile", build_onboarding_body(**onboarding_fields))
        return client

    yield sign_up_user
    for client in clients:
        await client.aclose()


@pytest.fixture
async def employer(create_user, first_server):
    return await create_user(first_server, name="Tom Averill", role="captain", mode="employer")


@pytest.fixture
async def crew(create_user, second_server):
    return await create_user(second_server)


@pytest.fixture
async def staff(create_user, first_server, database):
    client = await create_user(first_server, name="Rosa Whitlock")
    await database.fetch_value("UPDATE user_account SET is_staff = true WHERE id = $1", client.id)
    return client
