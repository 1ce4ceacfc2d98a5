import structlog
from sqlalchemy import select

from fairlead.contracts.models import Contract
from fairlead.contracts.payments import process_escrow_transaction
from fairlead.contracts.reminders import send_deadline_reminder, send_renewal_reminder
from fairlead.contracts.service import apply_passed_deadline
from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task, process_due_rows
from fairlead.escrow.polling import claim_pending_transaction_ids
from fairlead.escrow.queries import has_pending_hold

logger = structlog.get_logger()


async def apply_passed_deadlines(runtime: Runtime) -> None:
    due_contracts = select(Contract).where(
        Contract.deadline_at <= runtime.clock.now(), ~has_pending_hold(Contract.id)
    )
    await process_due_rows(runtime, due_contracts, apply_passed_deadline)


async def send_deadline_reminders(runtime: Runtime) -> None:
    now = runtime.clock.now()
    due_contracts = select(Contract).where(
        Contract.reminder_at <= now, Contract.deadline_at > now, ~has_pending_hold(Contract.id)
    )
    await process_due_rows(runtime, due_contracts, send_deadline_reminder)


async def send_renewal_reminders(runtime: Runtime) -> None:
    due_contracts = select(Contract).where(Contract.renewal_reminder_at <= runtime.clock.now())
    await process_due_rows(runtime, due_contracts, send_renewal_reminder)


async def reconcile_pending_transactions(runtime: Runtime) -> None:
    """Ask the provider again about every pending row, with the same idempotency key."""
    for transaction_id in await claim_pending_transaction_ids(runtime):
        try:
            await process_escrow_transaction(runtime, transaction_id)
        except Exception:
            logger.exception("escrow reconciliation failed", transaction_id=str(transaction_id))


FREQUENT_TASKS: list[Task] = [
    apply_passed_deadlines,
    send_deadline_reminders,
    send_renewal_reminders,
    reconcile_pending_transactions,
]
