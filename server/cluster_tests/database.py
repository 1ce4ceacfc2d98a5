from contextlib import asynccontextmanager

import asyncpg

from dev.database import execute_on_server
from tests.polling import wait_until_equal

COUNT_BLOCKED_SERVERS = """
    SELECT count(DISTINCT application_name) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1
"""

# Written apart from the product's own check. A balance is the whole amount from funding to settlement.
COUNT_UNBALANCED_CONTRACTS = """
    SELECT count(*) FROM contract, LATERAL (
        SELECT coalesce(sum(amount_minor) FILTER (WHERE kind = 'hold'), 0) AS held,
               coalesce(sum(amount_minor) FILTER (WHERE kind <> 'hold'), 0) AS settled
        FROM escrow_transaction WHERE contract_id = contract.id AND state = 'succeeded'
    ) AS ledger
    WHERE held <> CASE WHEN funded_at IS NULL THEN 0 ELSE amount_minor END
       OR settled NOT IN (0, CASE WHEN state IN ('completed', 'refunded') THEN held ELSE 0 END)
"""


class ClusterDatabase:
    """The suite's own database. No method affects another database of the PostgreSQL server."""

    def __init__(self, url):
        self.url = url

    def build_server_url(self, application_name):
        return f"{self.url}{'&' if '?' in self.url else '?'}application_name={application_name}"

    @asynccontextmanager
    async def begin_transaction(self):
        connection = await asyncpg.connect(self.url)
        try:
            async with connection.transaction():
                yield connection
        finally:
            await connection.close()

    async def fetch_value(self, statement, *arguments):
        async with self.begin_transaction() as connection:
            return await connection.fetchval(statement, *arguments)

    @asynccontextmanager
    async def block_writes(self, table_name):
        """Suspend every request at its first write to, or row lock in, `table_name`."""
        async with self.begin_transaction() as connection:
            await connection.execute(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE")
            yield

    async def wait_for_blocked_servers(self, server_count, statement_pattern):
        async def is_count_reached():
            return await self.fetch_value(COUNT_BLOCKED_SERVERS, statement_pattern) >= server_count

        await wait_until_equal(is_count_reached, True)

    async def wait_for_blocked_insert(self):
        await self.wait_for_blocked_servers(1, "%INSERT INTO%")

    async def start_scheduler_race(self, table_name, due_column):
        """Make every `due_column` that is set due now, and let both schedulers see that at once."""
        async with self.begin_transaction() as connection:
            await connection.execute(f"LOCK TABLE {table_name} IN ACCESS EXCLUSIVE MODE")
            await connection.execute(
                f"UPDATE {table_name} SET {due_column} = now() - interval '1 minute'"
                f" WHERE {due_column} IS NOT NULL"
            )
            await self.wait_for_blocked_servers(2, f"%{due_column}%")

    async def drop_connections(self):
        await execute_on_server(
            self.url,
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %L"
            " AND application_name LIKE 'fairlead%%'",
        )

    @asynccontextmanager
    async def refuse_connections(self):
        await execute_on_server(self.url, "ALTER DATABASE %I ALLOW_CONNECTIONS false")
        try:
            await self.drop_connections()
            yield
        finally:
            await execute_on_server(self.url, "ALTER DATABASE %I ALLOW_CONNECTIONS true")

    async def count_unbalanced_contracts(self):
        return await self.fetch_value(COUNT_UNBALANCED_CONTRACTS)
