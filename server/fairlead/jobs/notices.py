from sqlalchemy import select

from fairlead.applications.conditions import is_hired
from fairlead.applications.models import ACTIVE_STATES, Application
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobState
from fairlead.moderation.visibility import is_visible_to
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user

NOTICE_TEXTS = {
    JobState.FILLED: ("Position filled", "“{title}” has been filled. Thanks for applying."),
    JobState.CLOSED: ("Job closed", "“{title}” is no longer hiring. Thanks for applying."),
}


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
    for crew_id in crew_ids.all():
        await notify_user(
            uow,
            user_id=crew_id,
            subject=NotificationSubject.JOB,
            subject_id=job.id,
            title=title,
            body=body_template.format(title=job.title),
            idempotency_key=f"job_{job.state}:{job.id}",
        )
