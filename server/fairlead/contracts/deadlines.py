"""When each timer and reminder of a contract is due. Dates are read in the contract's time zone."""

from datetime import datetime, timedelta

from fairlead.contracts.models import Contract, ContractState
from fairlead.core.clock import get_day_end, get_day_start

OFFER_TTL = timedelta(hours=72)
# Without this floor, same-day work could not be funded.
MIN_FUNDING_WINDOW = timedelta(hours=4)
EMPLOYER_CANCEL_NOTICE = timedelta(hours=24)
ESCALATION_DELAY = timedelta(days=14)
# Without this floor, a backdated renewal could be escalated as soon as it is funded.
MIN_SUBMISSION_WINDOW = timedelta(hours=72)
CONFIRMATION_WINDOW = timedelta(hours=72)
RENEWAL_REMINDER_LEAD_TIME = timedelta(days=7)

# How long before the deadline of a state each of its reminders is sent.
REMINDER_LEAD_TIMES = {
    ContractState.PROPOSED: [timedelta(hours=24), timedelta(hours=1)],
    ContractState.COUNTERED: [timedelta(hours=24), timedelta(hours=1)],
    ContractState.ACCEPTED: [timedelta(hours=24), timedelta(hours=1)],
    ContractState.FUNDED: [timedelta(hours=12)],
    ContractState.IN_PROGRESS: [timedelta(days=13, hours=12), timedelta(days=7), timedelta(days=1)],
    ContractState.SUBMITTED: [timedelta(hours=24)],
}


def calculate_deadline(contract: Contract) -> datetime | None:
    """Return when the timer of `contract.state` fires, or None for a state without a timer."""
    entered_at = contract.state_changed_at
    time_zone = contract.time_zone
    match contract.state:
        case ContractState.PROPOSED | ContractState.COUNTERED if contract.is_renewal:
            return entered_at + OFFER_TTL
        case ContractState.PROPOSED | ContractState.COUNTERED:
            return min(entered_at + OFFER_TTL, get_day_end(contract.start_date, time_zone))
        case ContractState.ACCEPTED:
            return max(get_day_start(contract.start_date, time_zone), entered_at + MIN_FUNDING_WINDOW)
        case ContractState.FUNDED:
            return get_day_start(contract.start_date, time_zone)
        case ContractState.IN_PROGRESS:
            escalation_at = get_day_end(contract.end_date, time_zone) + ESCALATION_DELAY
            return max(escalation_at, entered_at + MIN_SUBMISSION_WINDOW)
        case ContractState.SUBMITTED:
            return entered_at + CONFIRMATION_WINDOW
        case _:
            return None


def calculate_next_reminder(contract: Contract, now: datetime) -> datetime | None:
    """Return the first reminder time of `contract.deadline_at` that is after `now`."""
    if contract.deadline_at is None:
        return None
    reminder_times = [contract.deadline_at - lead_time for lead_time in REMINDER_LEAD_TIMES[contract.state]]
    return min((reminder_at for reminder_at in reminder_times if reminder_at > now), default=None)


def calculate_renewal_reminder(contract: Contract) -> datetime:
    return get_day_start(contract.end_date - RENEWAL_REMINDER_LEAD_TIME, contract.time_zone)


def calculate_employer_cancel_deadline(contract: Contract) -> datetime:
    return get_day_start(contract.start_date, contract.time_zone) - EMPLOYER_CANCEL_NOTICE


def is_deadline_passed(contract: Contract, now: datetime) -> bool:
    return contract.deadline_at is not None and contract.deadline_at <= now


def is_submitted_early(contract: Contract) -> bool:
    end_date_start = get_day_start(contract.end_date, contract.time_zone)
    return contract.submitted_at is not None and contract.submitted_at < end_date_start
