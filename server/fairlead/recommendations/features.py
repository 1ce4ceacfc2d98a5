"""The named features of a (crew, job) pair. Each is between -1 and 1, and 0 is neutral."""

from datetime import date, timedelta
from typing import NamedTuple

from fairlead.credentials.schemas import Checklist, RequirementState
from fairlead.jobs.models import JobType
from fairlead.recommendations.inputs import ScoredSide
from fairlead.recommendations.pairs import Pair
from fairlead.recommendations.roles import calculate_role_fit
from fairlead.recommendations.text import calculate_similarity

LICENSE_CREDITS = {
    RequirementState.VERIFIED: 1.0,
    RequirementState.PENDING: 0.6,
    RequirementState.SELF_DECLARED: 0.4,
    RequirementState.EXPIRES_BEFORE_END: 0.2,
    RequirementState.MISSING: 0.0,
}
MAX_EXPERIENCE_YEARS = 10
OPEN_ENDED_DURATION = timedelta(days=180)
# Few people fill in their calendar further ahead.
MAX_CHECKED_DAY_COUNT = 60
NEARBY_KM = 25
UNKNOWN_DISTANCE_KM = 500
TRAVEL_KM_PER_WORKING_DAY = 60
MAX_NOTICE_WEEKS = 2
# The relative pay differences at which the two pay features reach 1.
MAX_PAY_PREMIUM = 0.25
MAX_PAY_SHORTFALL = 0.5
NEUTRAL_RATING = 4.2
PRIOR_REVIEW_COUNT = 3


class Features(NamedTuple):
    """One number per feature: its value for a pair, or its weight in the model."""

    role_fit: float = 0
    licenses_held: float = 0
    licenses_missing: float = 0
    experience: float = 0
    experience_shortfall: float = 0
    availability: float = 0
    date_conflict: float = 0
    proximity: float = 0
    travel_burden: float = 0
    text_similarity: float = 0
    pay_premium: float = 0
    pay_shortfall: float = 0
    crew_rating: float = 0
    employer_rating: float = 0
    worked_together: float = 0


def clamp_value(value: float, minimum: float = 0.0) -> float:
    return max(minimum, min(value, 1.0))


def get_remaining_dates(pair: Pair) -> tuple[date, date]:
    """Return the first and last day of the work that is still ahead."""
    first_day = max(pair.job.start_date, pair.today)
    last_day = pair.job.end_date or first_day + OPEN_ENDED_DURATION
    return min(first_day, last_day), last_day


def count_days(first_day: date, last_day: date) -> int:
    return max(0, (last_day - first_day).days + 1)


def measure_licenses(checklist: Checklist) -> tuple[float, float]:
    """Return (held, missing). One missing license already gives more than half of the `missing` maximum."""
    if not checklist.licenses:
        return 0.0, 0.0
    states = [requirement.state for requirement in checklist.licenses]
    missing_share = states.count(RequirementState.MISSING) / len(states)
    mean_credit = sum(LICENSE_CREDITS[state] for state in states) / len(states)
    return mean_credit, (1 + missing_share) / 2 if missing_share else 0.0


def measure_availability(pair: Pair) -> float:
    """Return 1 if the calendar covers the job, -1 if it covers none of it, and 0 for an empty calendar."""
    if not pair.available_ranges:
        return 0.0
    first_day, last_day = get_remaining_dates(pair)
    last_day = min(last_day, first_day + timedelta(days=MAX_CHECKED_DAY_COUNT - 1))
    covered_day_count = sum(
        count_days(max(start, first_day), min(end, last_day)) for start, end in pair.available_ranges
    )
    # Squared, since covering half of a job is much less than half as useful.
    return 2 * (covered_day_count / count_days(first_day, last_day)) ** 2 - 1


def measure_travel_burden(pair: Pair) -> float:
    """Return 0.5 at the distance that the job justifies, which grows with its length and its notice."""
    justified_km: float = TRAVEL_KM_PER_WORKING_DAY
    # Part-time work is a commute however long it lasts.
    if pair.job.type is not JobType.PART_TIME:
        first_day, last_day = get_remaining_dates(pair)
        notice_weeks = min(max(0, (first_day - pair.today).days) / 7, MAX_NOTICE_WEEKS)
        justified_km *= count_days(first_day, last_day) * (1 + notice_weeks)
    distance_km = UNKNOWN_DISTANCE_KM if pair.distance_km is None else pair.distance_km
    return distance_km / (distance_km + justified_km)


def measure_pay_difference(pair: Pair) -> float:
    """Return 0.1 for a job that pays 10% more than past contracts, and 0 if either rate is unknown."""
    return pair.job.day_rate / pair.past_day_rate - 1 if pair.job.day_rate and pair.past_day_rate else 0.0


def measure_rating(side: ScoredSide) -> float:
    """Shrink the rating toward NEUTRAL_RATING when it has few reviews."""
    confidence = side.rating_count / (side.rating_count + PRIOR_REVIEW_COUNT)
    return clamp_value((side.rating_tenths / 10 - NEUTRAL_RATING) * confidence, minimum=-1.0)


def extract_features(pair: Pair) -> Features:
    licenses_held, licenses_missing = measure_licenses(pair.checklist)
    years, required_years = pair.crew.experience_years or 0, pair.job.min_experience
    pay_difference = measure_pay_difference(pair)
    return Features(
        role_fit=calculate_role_fit(pair.crew.roles, pair.job.role_tags),
        licenses_held=licenses_held,
        licenses_missing=licenses_missing,
        experience=clamp_value(years / MAX_EXPERIENCE_YEARS),
        experience_shortfall=1 - years / required_years if years < required_years else 0.0,
        availability=measure_availability(pair),
        date_conflict=float(pair.checklist.has_date_conflict),
        proximity=0.0 if pair.distance_km is None else NEARBY_KM / (NEARBY_KM + pair.distance_km),
        travel_burden=measure_travel_burden(pair),
        text_similarity=calculate_similarity(pair.crew.terms, pair.job.terms),
        pay_premium=clamp_value(pay_difference / MAX_PAY_PREMIUM),
        pay_shortfall=clamp_value(-pay_difference / MAX_PAY_SHORTFALL),
        crew_rating=measure_rating(pair.crew),
        employer_rating=measure_rating(pair.job),
        worked_together=float(pair.worked_together),
    )
