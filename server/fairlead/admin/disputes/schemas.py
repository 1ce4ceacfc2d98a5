from datetime import datetime
from uuid import UUID

from fairlead.contracts.models import ContractState
from fairlead.contracts.schemas import DisputeSummary, OfferSummary, Resolution, TimelineEntry
from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel, RequiredLongText
from fairlead.profiles.schemas import UserSummary


class DisputeResolutionInput(ApiModel):
    resolution: Resolution
    note: RequiredLongText


class DisputeQueueItem(ApiModel):
    # The id of the contract.
    id: UUID
    title: str
    state: ContractState
    amount_minor: int
    currency: Currency
    employer: UserSummary
    crew: UserSummary
    opened_at: datetime


class DisputeCase(DisputeSummary):
    offer: OfferSummary
    timeline: list[TimelineEntry]
    # True when the viewer is a party, and so cannot decide.
    is_own: bool
