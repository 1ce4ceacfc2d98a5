from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from fairlead.applications.conditions import is_hired
from fairlead.applications.models import ACTIVE_STATES, Application
from fairlead.catalog.models import Location
from fairlead.core.money import RateUnit, format_money
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobState
from fairlead.moderation.visibility import is_visible_to
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user, notify_users

NOTICE_TEXTS = {
    JobState.FILLED: ("Position filled", "“{title}” has been filled. Thanks for applying."),
    JobState.CLOSED: ("Job closed", "“{title}” is no longer hiring. Thanks for applying."),
}
RATE_UNIT_TEXTS = {
    RateUnit.HOUR: "an hour",
    RateUnit.DAY: "a day",
    RateUnit.MONTH: "a month",
    RateUnit.FIXED: "in total",
}


def format_job_facts(job: Job, location: Location) -> str:
    """Return, for example, "Antibes · Wed 10 Mar, 08:00 · €180.00 a day"."""
    start = f"{job.start_date:%a} {job.start_date.day} {job.start_date:%b}"
    if job.start_time:
        start += f", {job.start_time:%H:%M}"
    rate = f"{format_money(job.rate_minor, job.currency)} {RATE_UNIT_TEXTS[job.rate_unit]}"
    return f"{location.name} · {start} · {rate}"


async def announce_job(
    uow: UnitOfWork, job: Job, *, user_ids: Sequence[UUID], subject: NotificationSubject, label: str
) -> None:
    """Tell `user_ids` of the new `job`, except those who have been told of it before."""
    await notify_users(
        uow,
        user_ids,
        actor_id=job.employer_id,
        subject=subject,
        subject_id=job.id,
        title=f"{label}: {job.title}",
        body=format_job_facts(job, await uow.session.get_one(Location, job.location_id)),
        idempotency_key=f"job_published:{job.id}",
        # Only the email or SMS copy reaches a closed app, and an urgent job cannot wait for it to open.
        delivery_due_at=uow.now if subject is NotificationSubject.URGENT_JOB else None,
    )


async def notify_remaining_applicants(uow: UnitOfWork, job: Job) -> None:
    """Tell each applicant who was not hired that `job` has just been filled or closed."""
    crew_ids = await uow.session.scalars(
        select(Application.crew_id).where(
            Application.job_id == job.id,
            Application.state.in_(ACTIVE_STATES),
            ~is_hired(),
            is_visible_to(Application.crew_id, job.employer_id),
        )
    )
    title, body_template = NOTICE_TEXTS[job.state]
    await notify_users(
        uow,
        crew_ids.all(),
        subject=NotificationSubject.JOB,
        subject_id=job.id,
        title=title,
        body=body_template.format(title=job.title),
        idempotency_key=f"job_{job.state}:{job.id}",
    )


async def notify_job_reopened(uow: UnitOfWork, job: Job) -> None:
    await notify_user(
        uow,
        user_id=job.employer_id,
        subject=NotificationSubject.JOB,
        subject_id=job.id,
        title="Your job is open again",
        body=f"“{job.title}” has a free position and is back in search. Close it if you no longer need crew.",
    )
