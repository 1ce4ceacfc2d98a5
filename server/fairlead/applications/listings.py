from datetime import datetime
from uuid import UUID

from fairlead.applications.models import Application, ApplicationState
from fairlead.applications.schemas import Applicant
from fairlead.applications.summaries import is_shown_to_employer, select_application_summaries
from fairlead.core.pagination import Page, PageRequest, decode_cursor, encode_cursor, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.checklist import build_checklists
from fairlead.jobs.models import Job
from fairlead.jobs.schemas import ApplicationWithJob
from fairlead.jobs.service import get_own_job
from fairlead.jobs.summaries import load_job_summaries
from fairlead.moderation.visibility import is_visible_to
from fairlead.profiles.coordinates import load_user_coordinates
from fairlead.profiles.summaries import load_user_summaries


async def list_own_applications(
    uow: UnitOfWork, *, crew_id: UUID, page: PageRequest
) -> Page[ApplicationWithJob]:
    statement = (
        select_application_summaries()
        .join(Job, Job.id == Application.job_id)
        .where(Application.crew_id == crew_id, is_visible_to(Job.employer_id, crew_id))
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Application.created_at, Application.id]
    )
    origin = await load_user_coordinates(uow, crew_id)
    jobs = await load_job_summaries(uow, [row.job_id for row in rows], origin=origin)
    items = [ApplicationWithJob(**row._asdict(), job=jobs[row.job_id]) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def load_applicants(uow: UnitOfWork, job: Job) -> list[Applicant]:
    result = await uow.session.execute(
        select_application_summaries().where(
            Application.job_id == job.id, is_shown_to_employer(job.employer_id)
        )
    )
    rows = result.all()
    crew_ids = [row.crew_id for row in rows]
    users = await load_user_summaries(uow, crew_ids)
    checklists = await build_checklists(uow, viewer_id=job.employer_id, user_ids=crew_ids, jobs=[job])
    return [
        Applicant(**row._asdict(), crew=users[row.crew_id], checklist=checklists[row.crew_id, job.id])
        for row in rows
    ]


def get_applicant_sort_key(applicant: Applicant) -> tuple[bool, int, datetime, UUID]:
    is_declined = applicant.state is ApplicationState.DECLINED
    return is_declined, -applicant.checklist.score, applicant.created_at, applicant.id


async def list_applicants(
    uow: UnitOfWork, *, employer_id: UUID, job_id: UUID, page: PageRequest
) -> Page[Applicant]:
    """Return the best checklist first. Checklists are computed in Python, so the paging is too."""
    job = await get_own_job(uow, employer_id=employer_id, job_id=job_id)
    applicants = sorted(await load_applicants(uow, job), key=get_applicant_sort_key)
    if page.cursor:
        boundary = decode_cursor(page.cursor, (bool, int, datetime, UUID))
        applicants = [applicant for applicant in applicants if get_applicant_sort_key(applicant) > boundary]
    items = applicants[: page.limit]
    next_cursor = encode_cursor(get_applicant_sort_key(items[-1])) if len(applicants) > page.limit else None
    return Page(items=items, next_cursor=next_cursor)
