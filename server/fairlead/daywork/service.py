"""An urgent job is a one-day job whose publication notifies nearby crew. A response is an application."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from fairlead.catalog.entries import ROLES
from fairlead.catalog.models import Location
from fairlead.catalog.service import resolve_location
from fairlead.core.clock import get_local_date
from fairlead.core.database import count_rows
from fairlead.core.money import RateUnit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.daywork.audience import LIMIT_WINDOW, list_audience
from fairlead.daywork.errors import CoordinatesRequiredError, StartTimePassedError, UrgentJobLimitError
from fairlead.daywork.models import DayworkInvitation
from fairlead.daywork.schemas import AudienceInput, AudienceSize, FanOutSummary, StartDay, UrgentJobInput
from fairlead.jobs.models import Job, JobState, JobType
from fairlead.jobs.notices import announce_job
from fairlead.jobs.schemas import JobInput
from fairlead.jobs.service import create_job, get_own_job, get_time_zone
from fairlead.notifications.models import NotificationSubject

MAX_URGENT_JOBS_PER_EMPLOYER = 5
# Work that should already have begun can still be urgent.
START_TIME_TOLERANCE = timedelta(hours=1)


async def resolve_location_and_date(
    uow: UnitOfWork, employer_id: UUID, details: AudienceInput
) -> tuple[Location, date]:
    location = await resolve_location(uow, details.location)
    if not location.has_coordinates:
        raise CoordinatesRequiredError("location has no coordinates to measure from", field="location")
    today = get_local_date(uow.now, await get_time_zone(uow, location=location, employer_id=employer_id))
    return location, today if details.day is StartDay.TODAY else today + timedelta(days=1)


async def count_audience(uow: UnitOfWork, *, employer_id: UUID, details: AudienceInput) -> AudienceSize:
    location, work_date = await resolve_location_and_date(uow, employer_id, details)
    audience = await list_audience(
        uow, employer_id=employer_id, details=details, location=location, work_date=work_date
    )
    return AudienceSize(count=len(audience), online_count=sum(row.online for row in audience))


def build_job_input(details: UrgentJobInput, work_date: date) -> JobInput:
    return JobInput(
        **details.model_dump(exclude={"role", "day"}),
        title=f"{ROLES[details.role].label} for the day",
        type=JobType.TEMP,
        role_tags=[details.role],
        start_date=work_date,
        end_date=work_date,
        rate_unit=RateUnit.DAY,
    )


def require_upcoming_time(uow: UnitOfWork, start: datetime) -> None:
    if start < uow.now - START_TIME_TOLERANCE:
        raise StartTimePassedError(f"start={start} is over {START_TIME_TOLERANCE} ago", field="startTime")


async def find_duplicate_id(
    uow: UnitOfWork, *, employer_id: UUID, job_input: JobInput, location: Location
) -> UUID | None:
    # A commercial vessel overrides `employer_covers_fee`, so the stored value can differ from the input.
    columns = job_input.model_dump(by_alias=False, exclude={"employer_covers_fee", "location", "publish"})
    result = await uow.session.scalars(
        select(Job.id).filter_by(
            employer_id=employer_id, urgent=True, state=JobState.OPEN, location_id=location.id, **columns
        )
    )
    return result.first()


async def enforce_employer_limit(uow: UnitOfWork, employer_id: UUID) -> None:
    """Count only the jobs that notified someone, so that an attempt that reached nobody can be repeated."""
    statement = (
        select(func.count(Job.id.distinct()))
        .join_from(Job, DayworkInvitation)
        .where(Job.employer_id == employer_id, DayworkInvitation.created_at > uow.now - LIMIT_WINDOW)
    )
    if (await uow.session.scalars(statement)).one() >= MAX_URGENT_JOBS_PER_EMPLOYER:
        raise UrgentJobLimitError(
            f"employer_id={employer_id} reached {MAX_URGENT_JOBS_PER_EMPLOYER} urgent jobs in {LIMIT_WINDOW}"
        )


async def publish_urgent_job(uow: UnitOfWork, *, employer_id: UUID, details: UrgentJobInput) -> FanOutSummary:
    """Publish the job and notify its audience. Repeating the request for an open job returns that job."""
    # Fan-outs run one at a time, so that concurrent requests cannot exceed a limit.
    await uow.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("daywork_fan_out"))))
    location, work_date = await resolve_location_and_date(uow, employer_id, details)
    time_zone = await get_time_zone(uow, location=location, employer_id=employer_id)
    require_upcoming_time(uow, datetime.combine(work_date, details.start_time, ZoneInfo(time_zone)))
    job_input = build_job_input(details, work_date)
    if job_id := await find_duplicate_id(
        uow, employer_id=employer_id, job_input=job_input, location=location
    ):
        return await get_fan_out_summary(uow, employer_id=employer_id, job_id=job_id)
    await enforce_employer_limit(uow, employer_id)

    job = await create_job(uow, employer_id=employer_id, details=job_input, urgent=True)
    audience = await list_audience(
        uow, employer_id=employer_id, details=details, location=location, work_date=work_date
    )
    crew_ids = [row.user_id for row in audience]
    uow.session.add_all(
        DayworkInvitation(job_id=job.id, crew_id=crew_id, created_at=uow.now) for crew_id in crew_ids
    )
    await announce_job(uow, job, user_ids=crew_ids, subject=NotificationSubject.URGENT_JOB, label="Urgent")
    return FanOutSummary(job_id=job.id, notified_count=len(crew_ids))


async def get_fan_out_summary(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID) -> FanOutSummary:
    await get_own_job(uow, employer_id=employer_id, job_id=job_id)
    notified_count = await count_rows(uow.session, DayworkInvitation.job_id == job_id)
    return FanOutSummary(job_id=job_id, notified_count=notified_count)
