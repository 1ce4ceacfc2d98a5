"""Per contract and over succeeded rows: hold = balance + release + fee + refund."""

import structlog
from sqlalchemy import ColumnElement, Text, case, cast, func, or_, select

from fairlead.contracts.models import UNSETTLED_STATES, Contract
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import EscrowTransaction, InvariantCheck, TransactionKind
from fairlead.providers.escrow import TransferState

logger = structlog.get_logger()


def sum_succeeded_amounts(*kinds: TransactionKind) -> ColumnElement[int]:
    total = func.sum(EscrowTransaction.amount_minor).filter(
        EscrowTransaction.state == TransferState.SUCCEEDED, EscrowTransaction.kind.in_(kinds)
    )
    return func.coalesce(total, 0)


def sum_balance() -> ColumnElement[int]:
    outgoing_kinds = (TransactionKind.RELEASE, TransactionKind.FEE, TransactionKind.REFUND)
    return sum_succeeded_amounts(TransactionKind.HOLD) - sum_succeeded_amounts(*outgoing_kinds)


async def record_invariant_check(uow: UnitOfWork) -> None:
    """A balance must be 0 or the whole amount, and the whole amount while the contract is unsettled."""
    minimum_balance = case((Contract.state.in_(UNSETTLED_STATES), Contract.amount_minor), else_=0)
    is_violation = sum_balance().not_in([minimum_balance, Contract.amount_minor])
    results = (
        select(cast(Contract.id, Text).label("contract_id"), is_violation.label("is_violation"))
        .outerjoin_from(Contract, EscrowTransaction)
        .where(or_(EscrowTransaction.id.is_not(None), Contract.funded_at.is_not(None)))
        .group_by(Contract.id)
        .subquery()
    )
    totals = await uow.session.execute(
        select(func.count(), func.array_agg(results.c.contract_id).filter(results.c.is_violation))
    )
    contract_count, violating_contract_ids = totals.one()
    if violating_contract_ids:
        logger.error("money invariant violated", contract_ids=violating_contract_ids)
    uow.session.add(
        InvariantCheck(
            checked_at=uow.now,
            contract_count=contract_count,
            violating_contract_ids=violating_contract_ids or [],
        )
    )
