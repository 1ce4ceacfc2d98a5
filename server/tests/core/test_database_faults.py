import asyncio

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import async_sessionmaker

from fairlead.core.database import create_database_engine
from fairlead.core.error_handlers import convert_exception
from fairlead.core.unit_of_work import begin_unit_of_work
from tests.clients import get_refusal


@pytest.fixture
async def single_connection_engine(runtime, database_url, monkeypatch):
    monkeypatch.setattr("fairlead.core.database.POOL_TIMEOUT_SECONDS", 0.05)
    engine = create_database_engine(database_url, pool_size=1)
    monkeypatch.setattr(runtime, "create_session", async_sessionmaker(engine))
    yield engine
    await engine.dispose()


async def test_exhausted_pool_answers_503_with_retry_after(anonymous_client, single_connection_engine):
    async with single_connection_engine.connect():
        response = await anonymous_client.get("/health")

    assert (get_refusal(response), response.headers["Retry-After"]) == ((503, "service_unavailable"), "2")


async def test_deadlock_is_retryable(runtime):
    barrier = asyncio.Barrier(2)

    async def acquire_locks(first_key, second_key):
        async with begin_unit_of_work(runtime) as uow:
            await uow.session.execute(select(func.pg_advisory_xact_lock(first_key)))
            await barrier.wait()
            await uow.session.execute(select(func.pg_advisory_xact_lock(second_key)))

    results = await asyncio.gather(acquire_locks(1, 2), acquire_locks(2, 1), return_exceptions=True)

    assert [convert_exception(error).code for error in results if error] == ["service_unavailable"]


async def test_statement_timeout_is_retryable(database_url):
    engine = create_database_engine(database_url, timeout_seconds=0.2)

    with pytest.raises(TimeoutError) as raised:
        async with engine.connect() as connection:
            await connection.execute(select(func.pg_sleep(30)))
    await engine.dispose()

    assert convert_exception(raised.value).code == "service_unavailable"


async def test_invalid_statement_is_not_retryable(runtime):
    with pytest.raises(DBAPIError) as raised:
        async with begin_unit_of_work(runtime) as uow:
            await uow.session.execute(text("SELECT 1 / 0"))

    assert convert_exception(raised.value).code == "internal_error"
