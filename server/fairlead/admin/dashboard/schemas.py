from datetime import date, datetime

from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel


class MarketplaceCounts(ApiModel):
    user_count: int
    verified_user_count: int
    open_job_count: int
    published_job_count: int
    active_contract_count: int
    completed_contract_count: int


class MonthlySignUps(ApiModel):
    month: date
    user_count: int


class MonthlyRevenue(ApiModel):
    month: date
    released_minor: int = 0
    fee_minor: int = 0


class CurrencyLedger(ApiModel):
    """Sums of succeeded transactions: funded = balance + released + fee + refunded."""

    currency: Currency
    funded_minor: int
    balance_minor: int
    released_minor: int
    fee_minor: int
    refunded_minor: int
    months: list[MonthlyRevenue]


class InvariantResult(ApiModel):
    checked_at: datetime
    contract_count: int
    violating_contract_ids: list[str]


class DashboardFigures(ApiModel):
    counts: MarketplaceCounts
    sign_ups: list[MonthlySignUps]
    ledgers: list[CurrencyLedger]


class Dashboard(DashboardFigures):
    calculated_at: datetime
    # Null before the first nightly run.
    invariant_check: InvariantResult | None
