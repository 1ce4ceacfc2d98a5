from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from fairlead.applications.summaries import count_applicants
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobState, is_job_listed
from fairlead.jobs.schemas import JobSummary, OwnJob, OwnJobState
from fairlead.jobs.summaries import load_job_summaries
from fairlead.moderation.visibility import is_visible_to
from fairlead.profiles.coordinates import load_user_coordinates


def is_in_state(state: OwnJobState, now: datetime) -> ColumnElement[bool]:
    return {
        OwnJobState.OPEN: is_job_listed(now),
        OwnJobState.DRAFT: Job.state == JobState.DRAFT,
        OwnJobState.PAST: and_(Job.state != JobState.DRAFT, ~is_job_listed(now)),
    }[state]


async def list_own_jobs(
    uow: UnitOfWork, *, employer_id: UUID, state: OwnJobState | None, page: PageRequest
) -> Page[OwnJob]:
    statement = select(Job.id, Job.positions, Job.filled_positions).where(Job.employer_id == employer_id)
    if state:
        statement = statement.where(is_in_state(state, uow.now))
    rows, next_cursor = await fetch_page(uow.session, statement, page, sort_keys=[Job.created_at, Job.id])

    job_ids = [row.id for row in rows]
    summaries = await load_job_summaries(uow, job_ids, origin=await load_user_coordinates(uow, employer_id))
    applicant_counts = await count_applicants(uow, employer_id=employer_id, job_ids=job_ids)
    items = [
        OwnJob(
            **dict(summaries[row.id]),
            positions=row.positions,
            filled_positions=row.filled_positions,
            applicants=applicant_counts[row.id],
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_open_jobs(
    uow: UnitOfWork, condition: ColumnElement[bool], *, viewer_id: UUID, page: PageRequest
) -> Page[JobSummary]:
    """Return the listed jobs that pass `condition`, the earliest start first."""
    statement = select(Job.id).where(
        condition, is_job_listed(uow.now), is_visible_to(Job.employer_id, viewer_id)
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Job.start_date, Job.id], descending=False
    )
    job_ids = [row.id for row in rows]
    summaries = await load_job_summaries(uow, job_ids, origin=await load_user_coordinates(uow, viewer_id))
    return Page(items=[summaries[job_id] for job_id in job_ids], next_cursor=next_cursor)


async def list_employer_jobs(
    uow: UnitOfWork, *, viewer_id: UUID, employer_id: UUID, page: PageRequest
) -> Page[JobSummary]:
    return await list_open_jobs(uow, Job.employer_id == employer_id, viewer_id=viewer_id, page=page)


async def list_organization_jobs(
    uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID, page: PageRequest
) -> Page[JobSummary]:
    return await list_open_jobs(uow, Job.organization_id == organization_id, viewer_id=viewer_id, page=page)
