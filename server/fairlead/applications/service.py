"""Every change to an application. Each one that checks the state first locks the job."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select, update

from fairlead.applications.conditions import build_current_contract_id
from fairlead.applications.errors import (
    ApplicationDeclinedError,
    ApplicationHasContractError,
    ApplicationWithdrawnError,
    OwnJobError,
)
from fairlead.applications.models import ACTIVE_STATES, Application, ApplicationState
from fairlead.applications.schemas import ApplicationUpdate
from fairlead.core.errors import NotFoundError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.errors import JobEndedError
from fairlead.jobs.models import Job, JobState
from fairlead.jobs.service import get_own_job, lock_job, lock_own_job, require_open_job
from fairlead.moderation.visibility import require_visible_user
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.models import Profile
from fairlead.recommendations.examples import record_application_features

APPLY_RATE_LIMIT = RateLimit("applications per user", max_count=120, window_minutes=60)


async def find_application(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> Application | None:
    result = await uow.session.scalars(select(Application).filter_by(job_id=job_id, crew_id=crew_id))
    return result.one_or_none()


async def get_application_without_contract(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> Application:
    """An open offer or a contract has its own actions, so its application cannot be ended separately."""
    application = await find_application(uow, job_id=job_id, crew_id=crew_id)
    if application is None:
        raise NotFoundError(f"crew_id={crew_id} has no application to job_id={job_id}")
    contract_id = await uow.session.scalar(
        select(build_current_contract_id()).where(Application.id == application.id)
    )
    if contract_id:
        raise ApplicationHasContractError(f"application_id={application.id} has contract_id={contract_id}")
    return application


def require_not_declined(application: Application) -> None:
    if application.state is ApplicationState.DECLINED:
        raise ApplicationDeclinedError(f"application_id={application.id} was declined")


async def lock_job_for_applicant(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> Job:
    job = await lock_job(uow, job_id)
    if job.employer_id == crew_id:
        raise OwnJobError(f"crew_id={crew_id} is the employer of job_id={job_id}")
    if job.state is JobState.DRAFT:
        raise NotFoundError(f"job_id={job_id} does not exist")
    await require_visible_user(uow, viewer_id=crew_id, user_id=job.employer_id)
    require_open_job(job)
    if job.has_ended(uow.now):
        raise JobEndedError(f"job_id={job_id} ended on {job.end_date}")
    return job


def emit_update(uow: UnitOfWork, user_ids: Iterable[UUID], job_id: UUID) -> None:
    uow.emit_event(user_ids, "application:update", ApplicationUpdate(job_id=job_id))


async def notify_employer(uow: UnitOfWork, job: Job, application: Application) -> None:
    applicant = await uow.session.get_one(Profile, application.crew_id)
    await notify_user(
        uow,
        user_id=job.employer_id,
        subject=NotificationSubject.URGENT_RESPONSES if job.urgent else NotificationSubject.APPLICANTS,
        subject_id=job.id,
        actor_id=application.crew_id,
        title="Crew available" if job.urgent else "New applicant",
        body=f"{applicant.name} {'is available' if job.urgent else 'applied'} for “{job.title}”.",
        # Withdrawing and applying again notifies the employer at most once a day.
        idempotency_key=f"application:{application.id}:{uow.now.date()}",
    )


async def apply_to_job(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID, note: str) -> Application:
    """Create the application, or reopen a withdrawn one. A repeated request returns the existing one."""
    await uow.enforce_rate_limit(APPLY_RATE_LIMIT, crew_id)
    job = await lock_job_for_applicant(uow, job_id=job_id, crew_id=crew_id)
    application = await find_application(uow, job_id=job_id, crew_id=crew_id)
    if application is None:
        application = Application(job_id=job_id, crew_id=crew_id)
    elif application.state in ACTIVE_STATES:
        return application
    require_not_declined(application)

    application.state = ApplicationState.APPLIED
    application.note = note
    application.created_at = uow.now
    application.viewed_at = None
    uow.session.add(application)
    await uow.session.flush()
    await record_application_features(uow, application, job)
    await notify_employer(uow, job, application)
    emit_update(uow, [job.employer_id], job_id)
    return application


async def withdraw_application(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> None:
    job = await lock_job(uow, job_id)
    application = await get_application_without_contract(uow, job_id=job_id, crew_id=crew_id)
    require_not_declined(application)
    application.state = ApplicationState.WITHDRAWN
    emit_update(uow, [job.employer_id], job_id)


async def decline_application(uow: UnitOfWork, *, employer_id: UUID, job_id: UUID, crew_id: UUID) -> None:
    job = await lock_own_job(uow, employer_id=employer_id, job_id=job_id)
    await require_visible_user(uow, viewer_id=employer_id, user_id=crew_id)
    application = await get_application_without_contract(uow, job_id=job_id, crew_id=crew_id)
    if application.state is ApplicationState.WITHDRAWN:
        raise ApplicationWithdrawnError(f"application_id={application.id} was withdrawn")
    application.state = ApplicationState.DECLINED
    application.viewed_at = application.viewed_at or uow.now
    await notify_user(
        uow,
        user_id=crew_id,
        subject=NotificationSubject.JOB,
        subject_id=job_id,
        title="Application update",
        body=f"You weren’t selected for “{job.title}” this time.",
        idempotency_key=f"application_declined:{application.id}",
    )


async def mark_applications_viewed(
    uow: UnitOfWork, *, employer_id: UUID, job_id: UUID, crew_ids: list[UUID]
) -> None:
    """Record when the employer first saw the applications of `crew_ids`."""
    await get_own_job(uow, employer_id=employer_id, job_id=job_id)
    viewed_crew_ids = await uow.session.scalars(
        update(Application)
        .where(
            Application.job_id == job_id, Application.crew_id.in_(crew_ids), Application.viewed_at.is_(None)
        )
        .values(viewed_at=uow.now)
        .returning(Application.crew_id)
    )
    emit_update(uow, viewed_crew_ids, job_id)


async def mark_application_offered(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> None:
    """Record the employer's offer. Do nothing if `crew_id` has not applied or has withdrawn."""
    await uow.session.execute(
        update(Application)
        .filter_by(job_id=job_id, crew_id=crew_id)
        .where(Application.state != ApplicationState.WITHDRAWN)
        .values(state=ApplicationState.OFFERED, viewed_at=func.coalesce(Application.viewed_at, uow.now))
    )


async def mark_application_declined(uow: UnitOfWork, *, job_id: UUID, crew_id: UUID) -> None:
    """Decline the application of `crew_id` without a notice, unless there is none or it is withdrawn."""
    await uow.session.execute(
        update(Application)
        .filter_by(job_id=job_id, crew_id=crew_id)
        .where(Application.state.in_(ACTIVE_STATES))
        .values(state=ApplicationState.DECLINED)
    )
