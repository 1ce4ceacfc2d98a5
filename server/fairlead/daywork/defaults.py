"""Prefills an urgent job from the employer's last published job."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from fairlead.catalog.models import Location
from fairlead.catalog.schemas import LocationInput
from fairlead.core.money import RateUnit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.daywork.schemas import StartDay, StartTimes, UrgentJobDefaults
from fairlead.jobs.models import Job
from fairlead.jobs.service import get_time_zone
from fairlead.organizations.models import Organization
from fairlead.organizations.service import select_managed_organizations
from fairlead.profiles.models import Profile

DEFAULT_ROLE = "deckhand"
DEFAULT_START_TIME = time(8)
LAST_START_TIME = time(23, 30)
SAME_DAY_CUTOFF = time(14)
MIN_LEAD_TIME = timedelta(minutes=30)
START_TIME_STEP_MINUTES = 30


def suggest_start_times(local_now: datetime, usual_time: time) -> StartTimes:
    """Today's suggestion is `usual_time`, or else the first round time that leaves crew MIN_LEAD_TIME."""
    earliest_start = local_now.replace(second=0, microsecond=0) + MIN_LEAD_TIME
    earliest_start += timedelta(minutes=-earliest_start.minute % START_TIME_STEP_MINUTES)
    earliest_time = earliest_start.time() if earliest_start.date() == local_now.date() else LAST_START_TIME
    return StartTimes(today=max(usual_time, earliest_time), tomorrow=usual_time)


async def find_last_job(uow: UnitOfWork, employer_id: UUID) -> Job | None:
    result = await uow.session.scalars(
        select(Job)
        .where(Job.employer_id == employer_id, Job.published_at.is_not(None))
        .order_by(Job.published_at.desc(), Job.id.desc())
        .limit(1)
    )
    return result.first()


async def find_organization_id(uow: UnitOfWork, employer_id: UUID, last_job: Job | None) -> UUID | None:
    """Return the organization of `last_job` if it is still managed; without a job, the first managed one."""
    statement = select_managed_organizations(employer_id).order_by(Organization.id).limit(1)
    if last_job:
        statement = statement.where(Organization.id == last_job.organization_id)
    organization = await uow.session.scalar(statement)
    return organization.id if organization else None


async def get_defaults(uow: UnitOfWork, employer_id: UUID) -> UrgentJobDefaults:
    profile = await uow.session.get_one(Profile, employer_id)
    job = await find_last_job(uow, employer_id)
    location = await uow.session.get_one(Location, job.location_id if job else profile.search_location_id)
    time_zone = await get_time_zone(uow, location=location, employer_id=employer_id)
    usual_time = job.start_time if job and job.start_time else DEFAULT_START_TIME
    local_now = uow.now.astimezone(ZoneInfo(time_zone))
    return UrgentJobDefaults(
        role=job.role_tags[0] if job else DEFAULT_ROLE,
        # The licenses of a longer engagement would exclude most dayworkers.
        license_tags=job.license_tags if job and job.urgent else [],
        location=LocationInput.model_validate(location) if location.has_coordinates else None,
        day=StartDay.TODAY if local_now.time() < SAME_DAY_CUTOFF else StartDay.TOMORROW,
        start_times=suggest_start_times(local_now, usual_time),
        rate_minor=job.rate_minor if job and job.rate_unit is RateUnit.DAY else None,
        currency=job.currency if job else None,
        positions=job.positions if job else 1,
        organization_id=await find_organization_id(uow, employer_id, job),
        employer_covers_fee=bool(job and job.employer_covers_fee),
    )
