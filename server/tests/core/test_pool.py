import asyncio

from sqlalchemy import select

from fairlead.core.database import create_database_engine


async def test_released_connection_goes_to_the_task_that_waited(database_url):
    engine = create_database_engine(database_url, pool_size=1)
    checkout_order = []

    async def connect_twice(name):
        for _ in range(2):
            connection = await engine.connect()
            checkout_order.append(name)
            await connection.execute(select(1))
            await connection.close()

    await asyncio.gather(connect_twice("first"), connect_twice("second"))
    await engine.dispose()

    assert checkout_order == ["first", "second", "first", "second"]
