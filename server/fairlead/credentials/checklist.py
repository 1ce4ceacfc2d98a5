"""The requirement checklist of a person for a job."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol
from uuid import UUID

from sqlalchemy import select

from fairlead.catalog.entries import get_satisfying_licenses
from fairlead.contracts.models import Contract
from fairlead.core.clock import get_local_date
from fairlead.core.database import is_among
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.credentials.queries import PRIVATE_CODES, load_hidden_codes
from fairlead.credentials.schemas import (
    Checklist,
    ExperienceRequirement,
    LicenseRequirement,
    RequirementState,
)
from fairlead.jobs.models import Job
from fairlead.profiles.availability import list_bookings
from fairlead.profiles.models import Profile

MET_SCORE = 5
STATE_SCORES = {
    RequirementState.VERIFIED: MET_SCORE,
    RequirementState.PENDING: 4,
    RequirementState.EXPIRES_BEFORE_END: 3,
    RequirementState.SELF_DECLARED: 2,
    RequirementState.MISSING: 0,
}
# Above the highest sum of requirement scores, so that booked people sort after all others.
NO_CONFLICT_SCORE = 1000


class CheckedProfile(Protocol):
    user_id: UUID
    license_tags: list[str]
    experience_years: int | None
    time_zone: str


class CheckedJob(Protocol):
    id: UUID
    license_tags: list[str]
    min_experience: int
    start_date: date
    end_date: date | None


@dataclass(frozen=True)
class Candidate:
    profile: CheckedProfile
    credentials: list[Credential]
    bookings: list[Contract]
    hidden_codes: frozenset[str]
    today: date


def check_credentials(
    code: str, credentials: list[Credential], *, today: date, last_day: date
) -> LicenseRequirement | None:
    """Return None if none of `credentials`, which all satisfy `code`, is verified or pending."""
    verified_credentials = [entry for entry in credentials if entry.is_verified_on(today)]
    approved = max(verified_credentials, key=lambda entry: entry.expiry or date.max, default=None)
    if approved and approved.covers_date(last_day):
        return LicenseRequirement(
            code=code, state=RequirementState.VERIFIED, held_code=approved.type, expiry=approved.expiry
        )
    pending = next((entry for entry in credentials if entry.state == CredentialState.PENDING), None)
    if pending and (approved is None or pending.covers_date(last_day)):
        return LicenseRequirement(code=code, state=RequirementState.PENDING, held_code=pending.type)
    if approved:
        return LicenseRequirement(
            code=code,
            state=RequirementState.EXPIRES_BEFORE_END,
            held_code=approved.type,
            expiry=approved.expiry,
        )
    return None


def check_license(code: str, candidate: Candidate, last_day: date) -> LicenseRequirement:
    """Return the best state that any of the candidate's licenses gives the requirement `code`."""
    satisfying_codes = get_satisfying_licenses(code)
    credentials = [entry for entry in candidate.credentials if entry.type in satisfying_codes]
    if credentials and (
        result := check_credentials(code, credentials, today=candidate.today, last_day=last_day)
    ):
        return result
    for tag in candidate.profile.license_tags:
        if tag in satisfying_codes:
            return LicenseRequirement(code=code, state=RequirementState.SELF_DECLARED, held_code=tag)
    return LicenseRequirement(code=code, state=RequirementState.MISSING)


def check_experience(profile: CheckedProfile, job: CheckedJob) -> ExperienceRequirement | None:
    if not job.min_experience:
        return None
    return ExperienceRequirement(
        required_years=job.min_experience,
        actual_years=profile.experience_years,
        met=(profile.experience_years or 0) >= job.min_experience,
    )


def build_checklist(candidate: Candidate, job: CheckedJob) -> Checklist:
    # A job with no end date needs each license on its first day, and overlaps every later booking.
    licenses = [
        check_license(code, candidate, job.end_date or job.start_date)
        for code in job.license_tags
        if code not in candidate.hidden_codes
    ]
    has_date_conflict = any(
        booking.job_id != job.id
        and booking.end_date >= job.start_date
        and booking.start_date <= (job.end_date or date.max)
        for booking in candidate.bookings
    )
    experience = check_experience(candidate.profile, job)
    scores = [STATE_SCORES[requirement.state] for requirement in licenses]
    if experience:
        scores.append(MET_SCORE if experience.met else 0)
    return Checklist(
        licenses=licenses,
        experience=experience,
        has_date_conflict=has_date_conflict,
        met_count=scores.count(MET_SCORE),
        total_count=len(scores),
        score=sum(scores) + (0 if has_date_conflict else NO_CONFLICT_SCORE),
    )


async def load_candidates(
    uow: UnitOfWork, viewer_id: UUID, profiles: Sequence[CheckedProfile], jobs: Sequence[CheckedJob]
) -> list[Candidate]:
    """Return one candidate per profile, with the credentials that can satisfy a requirement of `jobs`."""
    user_ids = [profile.user_id for profile in profiles]
    required_codes = {code for job in jobs for code in job.license_tags}
    credential_types = {held for code in required_codes for held in get_satisfying_licenses(code)}
    credentials = defaultdict(list)
    for credential in await uow.session.scalars(
        select(Credential)
        .where(is_among(Credential.user_id, user_ids), is_among(Credential.type, credential_types))
        .order_by(Credential.expiry.desc())
    ):
        credentials[credential.user_id].append(credential)
    bookings = defaultdict(list)
    for booking in await list_bookings(uow, user_ids):
        bookings[booking.crew_id].append(booking)
    hidden_codes = {}
    if required_codes & PRIVATE_CODES:
        hidden_codes = await load_hidden_codes(uow, viewer_id=viewer_id, user_ids=user_ids)

    return [
        Candidate(
            profile=profile,
            credentials=credentials[profile.user_id],
            bookings=bookings[profile.user_id],
            hidden_codes=hidden_codes.get(profile.user_id, PRIVATE_CODES),
            today=get_local_date(uow.now, profile.time_zone),
        )
        for profile in profiles
    ]


async def build_checklists(
    uow: UnitOfWork, *, viewer_id: UUID, user_ids: Collection[UUID], jobs: Sequence[Job]
) -> dict[tuple[UUID, UUID], Checklist]:
    """Return the checklist of each (user id, job id) pair, in at most four queries.

    A requirement for a credential type that is withheld from `viewer_id` is left out.
    """
    profiles = await uow.session.scalars(select(Profile).where(is_among(Profile.user_id, user_ids)))
    return {
        (candidate.profile.user_id, job.id): build_checklist(candidate, job)
        for candidate in await load_candidates(uow, viewer_id, profiles.all(), jobs)
        for job in jobs
    }
