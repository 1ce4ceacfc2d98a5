from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from fairlead.auth.models import Mode
from fairlead.contracts.models import Contract
from fairlead.core.clock import get_day_end, get_day_start, get_local_date
from fairlead.core.errors import InvalidInputError
from fairlead.core.money import Currency
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.escrow.models import SETTLEMENT_KINDS, EscrowTransaction, TransactionKind
from fairlead.organizations.models import Organization
from fairlead.profiles.models import Profile
from fairlead.providers.escrow import TransferState
from fairlead.wallet.schemas import Statement, StatementAmounts, StatementLine
from fairlead.wallet.service import is_party, load_time_zone

MAX_STATEMENT_DAYS = 366


class InvalidStatementPeriodError(InvalidInputError):
    code = "invalid_statement_period"


def sum_lines(lines: Sequence[StatementLine], currency: Currency) -> StatementAmounts:
    matching_lines = [line for line in lines if line.currency is currency]
    return StatementAmounts(
        currency=currency,
        amount_minor=sum(line.amount_minor for line in matching_lines),
        fee_minor=sum(line.fee_minor for line in matching_lines),
        payout_minor=sum(line.payout_minor for line in matching_lines),
        refund_minor=sum(line.refund_minor for line in matching_lines),
    )


async def get_statement(
    uow: UnitOfWork, *, user_id: UUID, mode: Mode, start_date: date, end_date: date
) -> Statement:
    """List the releases, and an employer's refunds, that succeeded in the inclusive local date range."""
    if not 0 <= (end_date - start_date).days < MAX_STATEMENT_DAYS:
        raise InvalidStatementPeriodError(
            f"start_date={start_date} to end_date={end_date} must span 1 to {MAX_STATEMENT_DAYS} days",
            field="endDate",
            limit=MAX_STATEMENT_DAYS,
        )
    time_zone = await load_time_zone(uow, user_id)
    is_crew = mode is Mode.CREW
    rows = await uow.session.execute(
        select(Contract, EscrowTransaction.kind, EscrowTransaction.resolved_at, Profile.name)
        .add_columns(Organization.name.label("organization_name"))
        .join_from(Contract, EscrowTransaction)
        .join(Profile, Profile.user_id == (Contract.employer_id if is_crew else Contract.crew_id))
        .outerjoin(Organization, Organization.id == Contract.organization_id)
        .where(
            is_party(user_id, mode),
            EscrowTransaction.kind.in_([TransactionKind.RELEASE] if is_crew else SETTLEMENT_KINDS),
            EscrowTransaction.state == TransferState.SUCCEEDED,
            EscrowTransaction.resolved_at >= get_day_start(start_date, time_zone),
            EscrowTransaction.resolved_at < get_day_end(end_date, time_zone),
        )
        .order_by(EscrowTransaction.resolved_at, EscrowTransaction.id)
    )
    lines = []
    for row in rows:
        contract: Contract = row.Contract
        is_release = row.kind is TransactionKind.RELEASE
        lines.append(
            StatementLine(
                kind=row.kind,
                settled_on=get_local_date(row.resolved_at, time_zone),
                title=contract.title,
                start_date=contract.start_date,
                end_date=contract.end_date,
                counterparty_name=row.name,
                organization_name=row.organization_name,
                currency=contract.currency,
                amount_minor=contract.amount_minor,
                fee_minor=contract.fee_minor if is_release else 0,
                payout_minor=contract.payout_minor if is_release else 0,
                refund_minor=0 if is_release else contract.amount_minor,
            )
        )
    totals = [sum_lines(lines, currency) for currency in sorted({line.currency for line in lines})]
    return Statement(start_date=start_date, end_date=end_date, lines=lines, totals=totals)
