"""Explains a score. A contribution becomes a reason only if the pair's facts make the statement true."""

from uuid import UUID

from fairlead.credentials.schemas import RequirementState
from fairlead.recommendations.features import NEARBY_KM, Features, get_remaining_dates, measure_pay_difference
from fairlead.recommendations.inputs import ScoredSide
from fairlead.recommendations.pairs import Pair
from fairlead.recommendations.roles import SAME_DEPARTMENT_FIT
from fairlead.recommendations.schemas import PickReason
from fairlead.recommendations.scorer import calculate_contributions

MAX_REASON_COUNT = 3
MIN_SHARED_TERM_COUNT = 3
MIN_PAY_PREMIUM = 0.05
MIN_HIGH_RATING_TENTHS = 46
MIN_REVIEW_COUNT = 3
UNMET_STATES = {RequirementState.MISSING, RequirementState.EXPIRES_BEFORE_END}


def explain_role(role_fit: float) -> PickReason | None:
    if role_fit == 1:
        return PickReason.SAME_ROLE
    return PickReason.RELATED_ROLE if role_fit > SAME_DEPARTMENT_FIT else None


def explain_licenses(pair: Pair) -> PickReason | None:
    states = {requirement.state for requirement in pair.checklist.licenses}
    if not states or states & UNMET_STATES:
        return None
    return (
        PickReason.LICENSES_VERIFIED if states == {RequirementState.VERIFIED} else PickReason.LICENSES_LISTED
    )


def explain_availability(pair: Pair) -> PickReason | None:
    first_day, last_day = get_remaining_dates(pair)
    available_until = next((end for start, end in pair.available_ranges if start <= first_day <= end), None)
    if available_until is None or pair.checklist.has_date_conflict:
        return None
    if pair.job.end_date and available_until >= last_day:
        return PickReason.AVAILABLE
    return PickReason.AVAILABLE_AT_START


def explain_proximity(pair: Pair) -> PickReason | None:
    if pair.crew.search_location_id == pair.job.location_id:
        is_home_port = pair.crew.home_location_id == pair.job.location_id
        return PickReason.HOME_PORT if is_home_port else PickReason.CURRENT_PORT
    return PickReason.NEARBY if pair.distance_km is not None and pair.distance_km <= NEARBY_KM else None


def explain_rating(side: ScoredSide) -> PickReason | None:
    is_high = side.rating_tenths >= MIN_HIGH_RATING_TENTHS and side.rating_count >= MIN_REVIEW_COUNT
    return PickReason.HIGHLY_RATED if is_high else None


def explain_features(pair: Pair, features: Features, viewer_id: UUID) -> dict[str, PickReason | None]:
    experience = pair.checklist.experience
    has_similar_skills = len(pair.crew.terms & pair.job.terms) >= MIN_SHARED_TERM_COUNT
    reasons = {
        "role_fit": explain_role(features.role_fit),
        "licenses_held": explain_licenses(pair),
        "experience": PickReason.EXPERIENCE_MET if experience and experience.met else None,
        "availability": explain_availability(pair),
        "proximity": explain_proximity(pair),
        "text_similarity": PickReason.SIMILAR_SKILLS if has_similar_skills else None,
        "worked_together": PickReason.WORKED_TOGETHER if pair.worked_together else None,
    }
    if viewer_id != pair.crew.user_id:
        return reasons | {"crew_rating": explain_rating(pair.crew)}
    # Past pay is private, so only the crew member is given it as a reason.
    return reasons | {
        "employer_rating": explain_rating(pair.job),
        "pay_premium": PickReason.HIGHER_PAY if measure_pay_difference(pair) >= MIN_PAY_PREMIUM else None,
    }


def list_reasons(pair: Pair, features: Features, weights: Features, *, viewer_id: UUID) -> list[PickReason]:
    """Return the reasons for the largest positive contributions, largest first."""
    contributions = calculate_contributions(features, weights)._asdict()
    reasons = explain_features(pair, features, viewer_id)
    names = sorted(reasons, key=lambda name: contributions[name], reverse=True)
    return [reason for name in names if contributions[name] > 0 and (reason := reasons[name])][
        :MAX_REASON_COUNT
    ]
