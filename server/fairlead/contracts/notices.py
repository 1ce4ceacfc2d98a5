"""The notifications that the parties of a contract receive."""

from dataclasses import dataclass
from datetime import time, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from fairlead.contracts.models import Contract, ContractState
from fairlead.core.money import format_money
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.models import Profile


class EventCode(StrEnum):
    """A transition as the parties understand it. The app translates it for the chat's system messages."""

    PROPOSED = "proposed"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"
    FUNDED = "funded"
    NOT_FUNDED = "not_funded"
    CANCELLED = "cancelled"
    CANCELLED_WITH_REFUND = "cancelled_with_refund"
    STARTED = "started"
    SUBMITTED = "submitted"
    SUBMITTED_EARLY = "submitted_early"
    CONFIRMED = "confirmed"
    AUTO_COMPLETED = "auto_completed"
    DISPUTED = "disputed"
    ESCALATED = "escalated"
    RELEASED = "released"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class Notice:
    """Templates with the fields `name` (the reader's other party), `title`, `amount` and `deadline`."""

    title: str
    body: str
    by_email_or_sms: bool = True
    # Replaces `body` when the reader is the employer.
    employer_body: str | None = None


EVENT_NOTICES = {
    EventCode.PROPOSED: Notice("{name} sent you an offer", "{amount} for {title}. Answer by {deadline}."),
    EventCode.COUNTERED: Notice("{name} sent a counter-offer", "{amount} for {title}. Answer by {deadline}."),
    EventCode.ACCEPTED: Notice(
        "{name} accepted your offer",
        "They have until {deadline} to pay for {title} into escrow.",
        employer_body="Pay the {amount} for {title} into escrow by {deadline} to book them.",
    ),
    EventCode.DECLINED: Notice("{name} declined your offer", "You can send a new offer for {title}."),
    EventCode.WITHDRAWN: Notice("{name} withdrew an offer", "The offer for {title} is no longer open."),
    EventCode.EXPIRED: Notice(
        "An offer expired", "The offer for {title} with {name} wasn’t answered in time."
    ),
    EventCode.FUNDED: Notice(
        "{amount} is in escrow",
        "Your pay for {title} is secured.",
        employer_body="{name} is booked for {title}.",
        by_email_or_sms=False,
    ),
    EventCode.NOT_FUNDED: Notice("{title} is cancelled", "The contract with {name} wasn’t funded in time."),
    EventCode.CANCELLED: Notice("{name} cancelled the contract", "{title} is not going ahead."),
    EventCode.CANCELLED_WITH_REFUND: Notice(
        "{name} cancelled the contract",
        "{title} is not going ahead. The {amount} goes back to them.",
        employer_body="{title} is not going ahead. You get your {amount} back.",
    ),
    EventCode.STARTED: Notice(
        "{title} has started", "Your contract with {name} is in progress.", by_email_or_sms=False
    ),
    EventCode.SUBMITTED: Notice(
        "{name} marked the job done",
        "Confirm or dispute {title} by {deadline}, or it completes automatically.",
    ),
    EventCode.SUBMITTED_EARLY: Notice(
        "{name} marked the job done before the end date",
        "Confirm or dispute {title} by {deadline}, or it completes automatically.",
    ),
    EventCode.CONFIRMED: Notice("{name} confirmed your work", "{title} is complete.", by_email_or_sms=False),
    EventCode.AUTO_COMPLETED: Notice(
        "{title} completed automatically",
        "There was no dispute within 72 hours, so the pay is being released.",
    ),
    EventCode.DISPUTED: Notice(
        "{name} opened a dispute", "The {amount} for {title} is frozen. Give your side so that we can decide."
    ),
    EventCode.ESCALATED: Notice(
        "Fairlead is reviewing {title}", "The {amount} is frozen. Give your side so that we can decide."
    ),
    EventCode.RELEASED: Notice(
        "The dispute is decided",
        "You are being paid for {title}.",
        employer_body="The pay for {title} goes to {name}.",
    ),
    EventCode.REFUNDED: Notice(
        "The dispute is decided",
        "The {amount} for {title} goes back to {name}.",
        employer_body="You get your {amount} for {title} back.",
    ),
}

OFFER_REMINDER = Notice("An offer from {name} expires soon", "{amount} for {title}. Answer by {deadline}.")
DEADLINE_REMINDERS = {
    ContractState.PROPOSED: OFFER_REMINDER,
    ContractState.COUNTERED: OFFER_REMINDER,
    ContractState.ACCEPTED: Notice(
        "Fund escrow to keep {name}", "Pay the {amount} for {title} by {deadline}, or it is cancelled."
    ),
    ContractState.FUNDED: Notice("{title} starts tomorrow", "Your contract with {name} is funded and ready."),
    ContractState.IN_PROGRESS: Notice(
        "Is {title} finished?", "Mark it done to get paid. Otherwise Fairlead reviews it on {deadline}."
    ),
    ContractState.SUBMITTED: Notice(
        "{title} completes soon",
        "Confirm or dispute by {deadline}. After that, {name} is paid automatically.",
    ),
}
RENEWAL_REMINDER = Notice("{title} ends soon", "Renew the contract with {name} to cover the next month.")
STATEMENT_NOTICE = Notice(
    "{name} gave their side", "Read it in the dispute about {title}.", by_email_or_sms=False
)


def format_deadline(contract: Contract) -> str | None:
    if contract.deadline_at is None:
        return None
    deadline = contract.deadline_at.astimezone(ZoneInfo(contract.time_zone))
    if deadline.time() == time.min:
        # "Tue, 00:00" reads as if Tuesday were included.
        deadline -= timedelta(minutes=1)
    return f"{deadline:%a} {deadline.day} {deadline:%b, %H:%M %Z}"


async def notify_party(uow: UnitOfWork, contract: Contract, party_id: UUID, notice: Notice) -> None:
    other_party = await uow.session.get_one(Profile, contract.get_other_party_id(party_id))
    fields = {
        "name": other_party.name,
        "title": contract.title,
        "amount": format_money(contract.amount_minor, contract.currency),
        "deadline": format_deadline(contract),
    }
    is_employer = party_id == contract.employer_id
    body = notice.employer_body if is_employer and notice.employer_body else notice.body
    await notify_user(
        uow,
        user_id=party_id,
        subject=NotificationSubject.CONTRACT,
        subject_id=contract.id,
        actor_id=other_party.user_id,
        title=notice.title.format_map(fields),
        body=body.format_map(fields),
        by_email_or_sms=notice.by_email_or_sms,
    )
