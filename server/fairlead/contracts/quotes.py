"""Validates and prices the terms of an offer. A quote and the offer itself use the same function."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from fairlead.contracts.access import get_contract, require_available_party
from fairlead.contracts.engagements import Engagement, resolve_engagement
from fairlead.contracts.errors import (
    AmountTooLargeError,
    EndBeforeStartError,
    MonthTooLongError,
    QuantityRequiredError,
    StartDatePassedError,
)
from fairlead.contracts.models import BOOKED_STATES, Contract
from fairlead.contracts.schemas import Overlap, PricedTerms, Quote, QuoteInput, TermsInput
from fairlead.core.clock import get_local_date
from fairlead.core.money import MAX_AMOUNT_MINOR, RateUnit, calculate_price, split_amount
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.organizations.models import Organization

MAX_RENEWAL_BACKDATING = timedelta(days=14)
MAX_MONTH_DAY_COUNT = 31


def count_days(terms: TermsInput) -> int:
    return (terms.end_date - terms.start_date).days + 1


def validate_dates(uow: UnitOfWork, engagement: Engagement, terms: TermsInput) -> None:
    today = get_local_date(uow.now, engagement.time_zone)
    earliest_date = today - MAX_RENEWAL_BACKDATING if engagement.previous_contract_id else today
    if terms.start_date < earliest_date:
        raise StartDatePassedError(
            f"start_date={terms.start_date} is before {earliest_date}", field="startDate"
        )
    if terms.end_date < terms.start_date:
        raise EndBeforeStartError(
            f"end_date={terms.end_date} is before start_date={terms.start_date}", field="endDate"
        )
    if terms.rate_unit is RateUnit.MONTH and count_days(terms) > MAX_MONTH_DAY_COUNT:
        raise MonthTooLongError(
            f"rate_unit=month covers at most {MAX_MONTH_DAY_COUNT} days, not {count_days(terms)}",
            field="endDate",
            limit=MAX_MONTH_DAY_COUNT,
        )


def resolve_quantity(engagement: Engagement, terms: TermsInput) -> int:
    if terms.rate_unit in (RateUnit.MONTH, RateUnit.FIXED):
        return 1
    if terms.quantity is not None:
        return terms.quantity
    if terms.rate_unit is RateUnit.DAY and engagement.blocks_dates:
        return count_days(terms)
    raise QuantityRequiredError("quantity is required for hourly and part-time work", field="quantity")


async def is_commercial_vessel(uow: UnitOfWork, organization_id: UUID | None) -> bool:
    return (
        organization_id is not None and (await uow.session.get_one(Organization, organization_id)).commercial
    )


async def price_terms(uow: UnitOfWork, engagement: Engagement, terms: TermsInput) -> PricedTerms:
    validate_dates(uow, engagement, terms)
    quantity = resolve_quantity(engagement, terms)
    # The Maritime Labour Convention forbids charging the crew of a commercial vessel for placement.
    covers_fee = terms.employer_covers_fee or await is_commercial_vessel(uow, engagement.organization_id)
    amount_minor = calculate_price(terms.rate_minor * quantity, employer_covers_fee=covers_fee).amount_minor
    if amount_minor > MAX_AMOUNT_MINOR:
        raise AmountTooLargeError(
            f"amount_minor={amount_minor} exceeds {MAX_AMOUNT_MINOR}",
            field="rateMinor",
            limit=MAX_AMOUNT_MINOR,
        )
    return PricedTerms(
        start_date=terms.start_date,
        end_date=terms.end_date,
        rate_minor=terms.rate_minor,
        rate_unit=terms.rate_unit,
        quantity=quantity,
        currency=terms.currency,
        employer_covers_fee=covers_fee,
        amount_minor=amount_minor,
        terms=terms.terms,
    )


async def find_overlap(
    uow: UnitOfWork, *, viewer_id: UUID, crew_id: UUID, details: QuoteInput
) -> Overlap | None:
    booking = await uow.session.scalar(
        select(Contract)
        .where(
            Contract.crew_id == crew_id,
            Contract.id.is_distinct_from(details.contract_id),
            Contract.state.in_(BOOKED_STATES),
            Contract.blocks_dates,
            Contract.start_date <= details.end_date,
            Contract.end_date >= details.start_date,
        )
        .order_by(Contract.start_date)
        .limit(1)
    )
    if booking is None:
        return None
    return Overlap(
        start_date=max(booking.start_date, details.start_date),
        end_date=min(booking.end_date, details.end_date),
        title=booking.title if viewer_id in booking.party_ids else None,
    )


async def quote_offer(uow: UnitOfWork, *, user_id: UUID, details: QuoteInput) -> Quote:
    if details.contract_id:
        contract = await get_contract(uow, user_id=user_id, contract_id=details.contract_id)
        await require_available_party(
            uow, user_id=user_id, other_party_id=contract.get_other_party_id(user_id)
        )
        engagement = Engagement.model_validate(contract)
    else:
        engagement = await resolve_engagement(uow, author_id=user_id, scope=details)
    terms = await price_terms(uow, engagement, details)
    price = split_amount(terms.amount_minor)
    return Quote(
        **dict(terms),
        fee_minor=price.fee_minor,
        payout_minor=price.payout_minor,
        overlap=await find_overlap(uow, viewer_id=user_id, crew_id=engagement.crew_id, details=details),
    )
