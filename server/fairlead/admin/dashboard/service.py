from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Date, Label, Row, cast, delete, func, select

from fairlead.admin.dashboard.models import DashboardSnapshot
from fairlead.admin.dashboard.schemas import (
    CurrencyLedger,
    Dashboard,
    DashboardFigures,
    InvariantResult,
    MarketplaceCounts,
    MonthlyRevenue,
    MonthlySignUps,
)
from fairlead.auth.models import User
from fairlead.contracts.models import UNSETTLED_STATES, Contract, ContractState
from fairlead.core.money import Currency
from fairlead.core.months import list_recent_months
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.invariant import sum_balance, sum_succeeded_amounts
from fairlead.escrow.models import EscrowTransaction, InvariantCheck, TransactionKind
from fairlead.jobs.models import Job, is_job_listed
from fairlead.profiles.models import Profile
from fairlead.providers.escrow import TransferState

CHART_MONTH_COUNT = 12
SNAPSHOT_MAX_AGE = timedelta(minutes=5)


def truncate_to_month(timestamp_column: Any) -> Label[date]:
    return cast(func.date_trunc("month", func.timezone("UTC", timestamp_column)), Date).label("month")


async def count_marketplace(uow: UnitOfWork) -> MarketplaceCounts:
    conditions = {
        "user_count": User.terms_accepted_at.is_not(None) & User.deleted_at.is_(None),
        "verified_user_count": Profile.verified.is_(True),
        "open_job_count": is_job_listed(uow.now),
        "published_job_count": Job.published_at.is_not(None),
        "active_contract_count": Contract.state.in_(UNSETTLED_STATES),
        "completed_contract_count": Contract.state == ContractState.COMPLETED,
    }
    counts = [select(func.count()).where(condition).label(name) for name, condition in conditions.items()]
    return MarketplaceCounts.model_validate((await uow.session.execute(select(*counts))).one())


async def list_sign_ups(uow: UnitOfWork, months: Sequence[date]) -> list[MonthlySignUps]:
    rows = await uow.session.execute(
        select(truncate_to_month(User.terms_accepted_at), func.count().label("user_count")).group_by("month")
    )
    user_counts = {row.month: row.user_count for row in rows}
    return [MonthlySignUps(month=month, user_count=user_counts.get(month, 0)) for month in months]


def build_ledger(
    currency: Currency, month_rows: Sequence[Row[*tuple[Any, ...]]], months: Sequence[date]
) -> CurrencyLedger:
    revenue_by_month = {row.month: MonthlyRevenue.model_validate(row) for row in month_rows}
    return CurrencyLedger(
        currency=currency,
        funded_minor=sum(row.funded_minor for row in month_rows),
        balance_minor=sum(row.balance_minor for row in month_rows),
        released_minor=sum(row.released_minor for row in month_rows),
        fee_minor=sum(row.fee_minor for row in month_rows),
        refunded_minor=sum(row.refunded_minor for row in month_rows),
        months=[revenue_by_month.get(month, MonthlyRevenue(month=month)) for month in months],
    )


async def list_ledgers(uow: UnitOfWork, months: Sequence[date]) -> list[CurrencyLedger]:
    """Return one ledger per currency, the one with the most active months first."""
    result = await uow.session.execute(
        select(
            EscrowTransaction.currency,
            truncate_to_month(EscrowTransaction.resolved_at),
            sum_balance().label("balance_minor"),
            sum_succeeded_amounts(TransactionKind.HOLD).label("funded_minor"),
            sum_succeeded_amounts(TransactionKind.RELEASE).label("released_minor"),
            sum_succeeded_amounts(TransactionKind.FEE).label("fee_minor"),
            sum_succeeded_amounts(TransactionKind.REFUND).label("refunded_minor"),
        )
        .where(EscrowTransaction.state == TransferState.SUCCEEDED)
        .group_by(EscrowTransaction.currency, "month")
        .order_by(EscrowTransaction.currency)
    )
    rows = result.all()
    return [
        build_ledger(currency, [row for row in rows if row.currency is currency], months)
        for currency, _ in Counter(row.currency for row in rows).most_common()
    ]


async def replace_snapshot(uow: UnitOfWork) -> DashboardSnapshot:
    months = list_recent_months(uow.now.date(), CHART_MONTH_COUNT)
    figures = DashboardFigures(
        counts=await count_marketplace(uow),
        sign_ups=await list_sign_ups(uow, months),
        ledgers=await list_ledgers(uow, months),
    )
    await uow.session.execute(delete(DashboardSnapshot))
    snapshot = DashboardSnapshot(calculated_at=uow.now, figures=figures.model_dump(mode="json"))
    uow.session.add(snapshot)
    return snapshot


async def find_snapshot(uow: UnitOfWork) -> DashboardSnapshot | None:
    """Concurrent replacements can each leave a row."""
    return await uow.session.scalar(select(DashboardSnapshot).order_by(DashboardSnapshot.id.desc()).limit(1))


async def replace_stale_snapshot(uow: UnitOfWork) -> None:
    snapshot = await find_snapshot(uow)
    if snapshot is None or uow.now - snapshot.calculated_at >= SNAPSHOT_MAX_AGE:
        await replace_snapshot(uow)


async def get_dashboard(uow: UnitOfWork) -> Dashboard:
    snapshot = await find_snapshot(uow) or await replace_snapshot(uow)
    check = await uow.session.scalar(select(InvariantCheck).order_by(InvariantCheck.id.desc()).limit(1))
    return Dashboard(
        **snapshot.figures,
        calculated_at=snapshot.calculated_at,
        invariant_check=InvariantResult.model_validate(check) if check else None,
    )


async def refresh_dashboard(uow: UnitOfWork) -> Dashboard:
    await replace_snapshot(uow)
    return await get_dashboard(uow)
