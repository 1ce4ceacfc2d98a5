"""Loads the offers, the timeline and the dispute of a contract. The caller has checked access to it."""

from uuid import UUID

from sqlalchemy import select

from fairlead.contracts.models import ContractEvent, Dispute, DisputeStatement, Offer
from fairlead.contracts.schemas import (
    DisputeSummary,
    OfferSummary,
    StatementSummary,
    TermGroup,
    TermsSummary,
    TimelineEntry,
)
from fairlead.core.unit_of_work import UnitOfWork

TERM_GROUP_COLUMNS = {
    TermGroup.RATE: ("rate_minor", "rate_unit", "currency"),
    TermGroup.DATES: ("start_date", "end_date"),
    TermGroup.QUANTITY: ("quantity",),
    TermGroup.FEE: ("employer_covers_fee",),
    TermGroup.TERMS: ("terms",),
}


def list_changes(previous_offer: Offer, offer: Offer) -> list[TermGroup]:
    return [
        group
        for group, columns in TERM_GROUP_COLUMNS.items()
        if any(getattr(previous_offer, column) != getattr(offer, column) for column in columns)
    ]


async def load_offers(uow: UnitOfWork, contract_id: UUID) -> list[OfferSummary]:
    offers = list(
        await uow.session.scalars(select(Offer).filter_by(contract_id=contract_id).order_by(Offer.version))
    )
    return [
        OfferSummary(
            **dict(TermsSummary.model_validate(offer)),
            version=offer.version,
            author_id=offer.author_id,
            created_at=offer.created_at,
            changes=list_changes(offers[index - 1], offer) if index > 0 else [],
        )
        for index, offer in enumerate(offers)
    ]


async def load_timeline(uow: UnitOfWork, contract_id: UUID) -> list[TimelineEntry]:
    events = await uow.session.scalars(
        select(ContractEvent).filter_by(contract_id=contract_id).order_by(ContractEvent.id)
    )
    return [TimelineEntry.model_validate(event) for event in events]


async def load_dispute(uow: UnitOfWork, contract_id: UUID) -> DisputeSummary:
    dispute = await uow.session.get_one(Dispute, contract_id)
    statements = await uow.session.scalars(
        select(DisputeStatement).filter_by(contract_id=contract_id).order_by(DisputeStatement.created_at)
    )
    return DisputeSummary(
        cause=dispute.cause,
        opened_at=dispute.opened_at,
        statements=[StatementSummary.model_validate(statement) for statement in statements],
        resolved_at=dispute.resolved_at,
        resolution_note=dispute.resolution_note,
    )
