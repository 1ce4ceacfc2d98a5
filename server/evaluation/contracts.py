from datetime import UTC, date, datetime, time
from uuid import UUID, uuid4

from fairlead.contracts.models import Contract, ContractState
from fairlead.core.money import Currency, RateUnit


def build_contract(
    employer_id: UUID, crew_id: UUID, *, state: ContractState, dates: tuple[date, date], day_rate_eur: int
) -> Contract:
    """Return a contract row without offers, events or escrow transactions, which the scorer does not read."""
    start_date, end_date = dates
    day_count = (end_date - start_date).days + 1
    created_at = datetime.combine(start_date, time.min, UTC)
    return Contract(
        id=uuid4(),
        client_id=uuid4(),
        employer_id=employer_id,
        crew_id=crew_id,
        title="Contract",
        time_zone="UTC",
        blocks_dates=True,
        state=state,
        version=1,
        offer_author_id=employer_id,
        start_date=start_date,
        end_date=end_date,
        rate_minor=day_rate_eur * 100,
        rate_unit=RateUnit.DAY,
        quantity=day_count,
        currency=Currency.EUR,
        employer_covers_fee=False,
        amount_minor=day_rate_eur * 100 * day_count,
        terms="",
        created_at=created_at,
        state_changed_at=created_at,
    )
