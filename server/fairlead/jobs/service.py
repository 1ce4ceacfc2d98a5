"""Every change to a job. Lists are in listings.py and the detail is in detail.py."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from fairlead.catalog.models import Location
from fairlead.catalog.service import resolve_location
from fairlead.core.clock import get_day_end, get_local_date
from fairlead.core.errors import NotFoundError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.errors import (
    JobClosedError,
    JobFilledError,
    JobNotPublishedError,
    JobPublishedError,
    JobStartInPastError,
    PositionsBelowFilledError,
)
from fairlead.jobs.models import Job, JobState
from fairlead.jobs.notices import notify_job_reopened, notify_remaining_applicants
from fairlead.jobs.schemas import JobInput, NewJobInput
from fairlead.jobs.search_columns import build_search_text
from fairlead.organizations.models import Organization
from fairlead.organizations.service import get_managed_organization
from fairlead.profiles.models import Profile
from fairlead.saved.alert_queue import enqueue_for_alerts

CREATE_RATE_LIMIT = RateLimit("jobs per user", max_count=120, window_minutes=60)
REMOVED_JOB_TITLE = "Removed job"


async def lock_job(uow: UnitOfWork, job_id: UUID) -> Job:
    await uow.session.flush()
    # FOR NO KEY UPDATE does not block the insertion of rows that refer to the job.
    job = await uow.session.get(Job, job_id, with_for_update={"key_share": True}, populate_existing=True)
    if job is None:
        raise NotFoundError(f"job_id={job_id} does not exist")
    return job


async def lock_own_job(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID) -> Job:
    await get_own_job(uow, employer_id=employer_id, job_id=job_id)
    return await lock_job(uow, job_id)


async def get_own_job(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID) -> Job:
    job = await uow.session.get(Job, job_id)
    if job is None or job.employer_id != employer_id:
        raise NotFoundError(f"job_id={job_id} does not exist")
    return job


def require_open_job(job: Job) -> None:
    if job.state is JobState.FILLED:
        raise JobFilledError(f"all {job.positions} positions of job_id={job.id} are filled")
    if job.state is not JobState.OPEN:
        raise JobClosedError(f"job_id={job.id} has state={job.state}")


async def get_time_zone(uow: UnitOfWork, *, location: Location, employer_id: UUID) -> str:
    return location.time_zone or (await uow.session.get_one(Profile, employer_id)).time_zone


def require_upcoming_start(uow: UnitOfWork, start_date: date, time_zone: str) -> None:
    today = get_local_date(uow.now, time_zone)
    if start_date < today:
        raise JobStartInPastError(
            f"startDate={start_date} is before today ({today}) in {time_zone}", field="startDate"
        )


async def get_job_organization(
    uow: UnitOfWork, *, employer_id: UUID, details: JobInput
) -> Organization | None:
    """Raise if the employer does not manage the organization."""
    if details.organization_id is None:
        return None
    return await get_managed_organization(uow, user_id=employer_id, organization_id=details.organization_id)


async def apply_job_input(uow: UnitOfWork, job: Job, details: JobInput) -> None:
    organization = await get_job_organization(uow, employer_id=job.employer_id, details=details)
    location = await resolve_location(uow, details.location)
    time_zone = await get_time_zone(uow, location=location, employer_id=job.employer_id)
    is_publishing = job.state is JobState.DRAFT and details.publish
    is_rescheduling = job.state is not JobState.DRAFT and details.start_date != job.start_date
    if is_publishing or is_rescheduling:
        require_upcoming_start(uow, details.start_date, time_zone)

    for name, value in details.model_dump(by_alias=False, exclude={"location", "publish"}).items():
        setattr(job, name, value)
    # A commercial vessel always covers the fee.
    job.employer_covers_fee = details.employer_covers_fee or bool(organization and organization.commercial)
    job.location_id = location.id
    job.search_text = build_search_text(job, location, organization)
    job.ends_at = get_day_end(details.end_date, time_zone) if details.end_date else None
    if is_publishing:
        job.state = JobState.OPEN
        job.published_at = uow.now


async def create_job(uow: UnitOfWork, *, employer_id: UUID, details: JobInput, urgent: bool = False) -> Job:
    await uow.enforce_rate_limit(CREATE_RATE_LIMIT, employer_id)
    job = Job(
        employer_id=employer_id, state=JobState.DRAFT, urgent=urgent, created_at=uow.now, published_at=None
    )
    await apply_job_input(uow, job, details)
    uow.session.add(job)
    await uow.session.flush()
    if details.publish:
        enqueue_for_alerts(uow, job.id)
    return job


async def upsert_job(uow: UnitOfWork, *, employer_id: UUID, details: NewJobInput) -> Job:
    """Create a job, or update the job that an earlier request with the same `client_id` created."""
    if details.client_id:
        await uow.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(details.client_id)))))
        statement = select(Job.id).filter_by(employer_id=employer_id, client_id=details.client_id)
        if job_id := await uow.session.scalar(statement):
            return await update_job(uow, employer_id=employer_id, job_id=job_id, details=details)
    return await create_job(uow, employer_id=employer_id, details=details)


def has_same_schedule(job: Job, details: JobInput) -> bool:
    """An urgent job is one day at a day rate; with other dates or another unit it is a regular job."""
    return (
        job.start_date == details.start_date
        and job.end_date == details.end_date
        and job.rate_unit is details.rate_unit
    )


async def update_job(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID, details: JobInput) -> Job:
    job = await lock_own_job(uow, employer_id=employer_id, job_id=job_id)
    if job.state is JobState.CLOSED:
        raise JobClosedError(f"job_id={job_id} is closed and cannot be edited")
    if details.positions < job.filled_positions:
        raise PositionsBelowFilledError(
            f"positions={details.positions} is below filled_positions={job.filled_positions}",
            field="positions",
            limit=job.filled_positions,
        )
    if job.state is JobState.DRAFT and details.publish:
        enqueue_for_alerts(uow, job_id)
    job.urgent = job.urgent and has_same_schedule(job, details)
    await apply_job_input(uow, job, details)
    await update_filled_state(uow, job)
    return job


async def close_job(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID) -> Job:
    """Close a published job for good. Closing it again does nothing."""
    job = await lock_own_job(uow, employer_id=employer_id, job_id=job_id)
    if job.state is JobState.DRAFT:
        raise JobNotPublishedError(f"job_id={job_id} is a draft; delete it instead")
    await set_closed_state(uow, job)
    return job


async def remove_job(uow: UnitOfWork, job_id: UUID) -> None:
    """Close the job and erase its text, without an owner check. Its applications and contracts remain."""
    job = await lock_job(uow, job_id)
    job.title = REMOVED_JOB_TITLE
    job.description = ""
    job.search_text = ""
    await set_closed_state(uow, job)


async def set_closed_state(uow: UnitOfWork, job: Job) -> None:
    was_open = job.state is JobState.OPEN
    job.state = JobState.CLOSED
    if was_open:
        await notify_remaining_applicants(uow, job)


async def delete_draft(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID) -> None:
    job = await lock_own_job(uow, employer_id=employer_id, job_id=job_id)
    if job.state is not JobState.DRAFT:
        raise JobPublishedError(f"job_id={job_id} has state={job.state}; only a draft can be deleted")
    await uow.session.delete(job)


async def update_filled_state(uow: UnitOfWork, job: Job) -> None:
    """Move `job` between open and filled to match its positions. Other states are kept."""
    has_vacancy = job.filled_positions < job.positions
    if job.state is JobState.FILLED and has_vacancy:
        job.state = JobState.OPEN
    elif job.state is JobState.OPEN and not has_vacancy:
        job.state = JobState.FILLED
        await notify_remaining_applicants(uow, job)


async def take_position(uow: UnitOfWork, job_id: UUID) -> None:
    """Take one position for a contract whose state the caller has already set to accepted."""
    job = await lock_job(uow, job_id)
    require_open_job(job)
    job.filled_positions += 1
    await update_filled_state(uow, job)


async def return_position(uow: UnitOfWork, job_id: UUID) -> None:
    """Undo one call of `take_position`."""
    job = await lock_job(uow, job_id)
    if job.state is JobState.FILLED and not job.has_ended(uow.now):
        await notify_job_reopened(uow, job)
    job.filled_positions -= 1
    await update_filled_state(uow, job)
