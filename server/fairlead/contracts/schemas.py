from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fairlead.contracts.models import Actor, CancelReason, ContractAction, ContractState, DisputeCause
from fairlead.core.money import Currency, RateMinor, RateUnit
from fairlead.core.schemas import ApiModel, CalendarDate, LongText, RequiredLongText, ShortText, TimeZone
from fairlead.escrow.schemas import TransactionSummary
from fairlead.organizations.schemas import OrganizationSummary
from fairlead.profiles.schemas import UserSummary

MAX_QUANTITY = 9999

Resolution = Literal[ContractAction.RELEASE, ContractAction.REFUND]


class OfferScope(ApiModel):
    """The recipient and the work of a first offer. A counter-offer cannot change them."""

    recipient_id: UUID
    # A renewal takes the remaining fields from the previous contract, and a job offer from the job.
    previous_contract_id: UUID | None = None
    job_id: UUID | None = None
    author_role: Literal[Actor.EMPLOYER, Actor.CREW] = Actor.EMPLOYER
    title: ShortText = ""
    organization_id: UUID | None = None
    part_time: bool = False
    # The author's device zone; the default is the zone of the author's profile.
    time_zone: TimeZone | None = None


class TermsInput(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate
    rate_minor: RateMinor
    rate_unit: RateUnit
    quantity: Annotated[int, Field(strict=True, ge=1, le=MAX_QUANTITY)] | None = None
    currency: Currency
    employer_covers_fee: bool = False
    terms: LongText = ""


class ProposalInput(OfferScope, TermsInput):
    client_id: UUID


class QuoteInput(OfferScope, TermsInput):
    # Set for a counter-offer or an acceptance. The scope is then that contract's.
    contract_id: UUID | None = None


class OfferAnswer(ApiModel):
    """`version` is the offer that the user saw."""

    version: int


class CounterInput(OfferAnswer, TermsInput):
    pass


class StatementInput(ApiModel):
    statement: RequiredLongText


class PricedTerms(ApiModel):
    """The values of TermColumns."""

    start_date: date
    end_date: date
    rate_minor: int
    rate_unit: RateUnit
    quantity: int
    currency: Currency
    employer_covers_fee: bool
    amount_minor: int
    terms: str


class TermsSummary(PricedTerms):
    fee_minor: int
    payout_minor: int


class Overlap(ApiModel):
    """The part of an offer's dates for which the crew member is already booked."""

    start_date: date
    end_date: date
    # Null unless the viewer is a party to that booking.
    title: str | None


class Quote(TermsSummary):
    overlap: Overlap | None


class OfferJob(ApiModel):
    id: UUID
    employer_id: UUID
    title: str
    organization: OrganizationSummary | None
    part_time: bool
    start_date: date
    end_date: date | None
    rate_minor: int
    rate_unit: RateUnit
    currency: Currency
    employer_covers_fee: bool


class OfferOptions(ApiModel):
    recipient: UserSummary
    jobs: list[OfferJob]


class TermGroup(StrEnum):
    RATE = "rate"
    DATES = "dates"
    QUANTITY = "quantity"
    FEE = "fee"
    TERMS = "terms"


class OfferSummary(TermsSummary):
    version: int
    author_id: UUID
    created_at: datetime
    # What differs from the previous version.
    changes: list[TermGroup]


class TimelineEntry(ApiModel):
    action: ContractAction
    actor: Actor
    state: ContractState
    version: int
    created_at: datetime


class StatementSummary(ApiModel):
    author_id: UUID
    text: str
    created_at: datetime


class DisputeSummary(ApiModel):
    cause: DisputeCause
    opened_at: datetime
    statements: list[StatementSummary]
    resolved_at: datetime | None
    resolution_note: str | None


class ContractGroup(StrEnum):
    OFFERS = "offers"
    ACTIVE = "active"
    PAST = "past"


class ContractUpdate(ApiModel):
    """The payload of `offer:update` and `contract:update`."""

    id: UUID
    state: ContractState
    version: int


class ContractFields(ContractUpdate):
    """The part of a summary that is read from the contract row."""

    title: str
    job_id: UUID | None
    start_date: date
    end_date: date
    amount_minor: int
    payout_minor: int
    currency: Currency
    cancel_reason: CancelReason | None
    state_changed_at: datetime
    deadline_at: datetime | None


class ContractSummary(ContractFields):
    organization: OrganizationSummary | None
    other_party: UserSummary
    viewer_role: Actor
    awaited_actor: Actor | None


class ContractDetail(ContractSummary):
    previous_contract_id: UUID | None
    time_zone: str
    part_time: bool
    submitted_early: bool
    # From then on, the employer cannot cancel a funded contract.
    employer_cancel_deadline_at: datetime
    allowed_actions: list[ContractAction]
    can_renew: bool
    # True for a crew viewer who has no payout account.
    needs_payout_account: bool
    # These three lists are oldest first. The last offer holds the current terms.
    offers: list[OfferSummary]
    timeline: list[TimelineEntry]
    transactions: list[TransactionSummary]
    dispute: DisputeSummary | None
