"""Saved jobs and shortlisted crew. Only their owner can read them."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.database import count_rows
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobState
from fairlead.jobs.schemas import JobSummary
from fairlead.jobs.summaries import load_job_summaries
from fairlead.moderation.visibility import is_visible_to, require_visible_user
from fairlead.profiles.coordinates import load_user_coordinates
from fairlead.saved.errors import BookmarkLimitError, SelfShortlistError
from fairlead.saved.models import SavedJob, ShortlistEntry
from fairlead.saved.schemas import Bookmarks, ShortlistedCrew
from fairlead.search.service import load_crew_summaries

# Per list. It bounds the response of `get_bookmarks`.
MAX_BOOKMARK_COUNT = 500


async def get_bookmarks(uow: UnitOfWork, user_id: UUID) -> Bookmarks:
    job_ids = await uow.session.scalars(select(SavedJob.job_id).filter_by(user_id=user_id))
    crew_ids = await uow.session.scalars(select(ShortlistEntry.crew_id).filter_by(owner_id=user_id))
    return Bookmarks(job_ids=list(job_ids), crew_ids=list(crew_ids))


async def enforce_bookmark_limit(uow: UnitOfWork, is_in_list: ColumnElement[bool]) -> None:
    """Call this after the insertion, which the error rolls back."""
    row_count = await count_rows(uow.session, is_in_list)
    if row_count > MAX_BOOKMARK_COUNT:
        raise BookmarkLimitError(f"row_count={row_count} exceeds {MAX_BOOKMARK_COUNT}")


async def save_job(uow: UnitOfWork, *, user_id: UUID, job_id: UUID) -> None:
    is_readable = exists().where(
        Job.id == job_id, Job.state != JobState.DRAFT, is_visible_to(Job.employer_id, user_id)
    )
    if not await uow.session.scalar(select(is_readable)):
        raise NotFoundError(f"job_id={job_id} does not exist")
    await uow.session.execute(
        insert(SavedJob).values(user_id=user_id, job_id=job_id, created_at=uow.now).on_conflict_do_nothing()
    )
    await enforce_bookmark_limit(uow, SavedJob.user_id == user_id)


async def remove_saved_job(uow: UnitOfWork, *, user_id: UUID, job_id: UUID) -> None:
    await uow.session.execute(delete(SavedJob).filter_by(user_id=user_id, job_id=job_id))


async def list_saved_jobs(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> Page[JobSummary]:
    statement = (
        select(SavedJob.job_id)
        .join(Job)
        .where(SavedJob.user_id == user_id, is_visible_to(Job.employer_id, user_id))
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[SavedJob.created_at, SavedJob.job_id]
    )
    job_ids = [row.job_id for row in rows]
    jobs = await load_job_summaries(uow, job_ids, origin=await load_user_coordinates(uow, user_id))
    return Page(items=[jobs[job_id] for job_id in job_ids], next_cursor=next_cursor)


async def add_to_shortlist(uow: UnitOfWork, *, owner_id: UUID, crew_id: UUID) -> None:
    """Adding a shortlisted user again keeps the note."""
    if crew_id == owner_id:
        raise SelfShortlistError(f"crew_id={crew_id} is the owner of the shortlist")
    await require_visible_user(uow, viewer_id=owner_id, user_id=crew_id)
    await uow.session.execute(
        insert(ShortlistEntry)
        .values(owner_id=owner_id, crew_id=crew_id, note="", created_at=uow.now)
        .on_conflict_do_nothing()
    )
    await enforce_bookmark_limit(uow, ShortlistEntry.owner_id == owner_id)


async def remove_from_shortlist(uow: UnitOfWork, *, owner_id: UUID, crew_id: UUID) -> None:
    await uow.session.execute(delete(ShortlistEntry).filter_by(owner_id=owner_id, crew_id=crew_id))


async def get_shortlist_entry(uow: UnitOfWork, *, owner_id: UUID, crew_id: UUID) -> ShortlistEntry:
    entry = await uow.session.get(ShortlistEntry, (owner_id, crew_id))
    if entry is None:
        raise NotFoundError(f"crew_id={crew_id} is not on the shortlist of owner_id={owner_id}")
    return entry


async def set_shortlist_note(uow: UnitOfWork, *, owner_id: UUID, crew_id: UUID, note: str) -> None:
    entry = await get_shortlist_entry(uow, owner_id=owner_id, crew_id=crew_id)
    entry.note = note


async def list_shortlist(uow: UnitOfWork, *, owner_id: UUID, page: PageRequest) -> Page[ShortlistedCrew]:
    statement = select(ShortlistEntry.crew_id, ShortlistEntry.note).where(
        ShortlistEntry.owner_id == owner_id, is_visible_to(ShortlistEntry.crew_id, owner_id)
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[ShortlistEntry.created_at, ShortlistEntry.crew_id]
    )
    origin = await load_user_coordinates(uow, owner_id)
    crew = await load_crew_summaries(uow, [row.crew_id for row in rows], origin=origin)
    items = [ShortlistedCrew(**dict(crew[row.crew_id]), note=row.note) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
