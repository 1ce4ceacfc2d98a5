from sqlalchemy import select

from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task, process_due_rows
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.escrow.invariant import record_invariant_check
from fairlead.escrow.models import EscrowTransaction
from fairlead.escrow.payout_accounts import remind_users_without_payout_account
from fairlead.escrow.service import retry_settlement


async def retry_failed_settlements(runtime: Runtime) -> None:
    due_rows = select(EscrowTransaction).where(EscrowTransaction.retry_at <= runtime.clock.now())
    await process_due_rows(runtime, due_rows, retry_settlement)


async def send_payout_account_reminders(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await remind_users_without_payout_account(uow)


async def check_money_invariant(runtime: Runtime) -> None:
    async with begin_unit_of_work(runtime) as uow:
        await record_invariant_check(uow)


FREQUENT_TASKS: list[Task] = [retry_failed_settlements]
NIGHTLY_TASKS: list[Task] = [send_payout_account_reminders, check_money_invariant]
