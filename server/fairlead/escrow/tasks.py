from sqlalchemy import select

from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task, process_due_rows
from fairlead.escrow.models import EscrowTransaction
from fairlead.escrow.service import retry_settlement


async def retry_failed_settlements(runtime: Runtime) -> None:
    due_rows = select(EscrowTransaction).where(EscrowTransaction.retry_at <= runtime.clock.now())
    await process_due_rows(runtime, due_rows, retry_settlement)


FREQUENT_TASKS: list[Task] = [retry_failed_settlements]
NIGHTLY_TASKS: list[Task] = []
