from dataclasses import replace
from datetime import date
from uuid import UUID

from fairlead.catalog.models import Location
from fairlead.core.pagination import Page, PageRequest
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.queries import PRIVATE_CODES
from fairlead.jobs.models import Job
from fairlead.jobs.service import get_own_job, require_open_job
from fairlead.jobs.summaries import load_job_summaries
from fairlead.profiles.coordinates import Coordinates
from fairlead.recommendations.paging import PickSearch, load_pick_page
from fairlead.recommendations.pairs import Pair, load_pairs
from fairlead.recommendations.schemas import CrewPick, JobPick
from fairlead.search.candidates import (
    CREW_SOURCE,
    Candidates,
    build_crew_candidates,
    build_job_candidates,
)
from fairlead.search.schemas import CrewFilters, JobFilters
from fairlead.search.service import load_crew_summaries, resolve_origin


async def list_job_picks(
    uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters, page: PageRequest
) -> Page[JobPick]:
    async def load_job_pairs(job_ids: list[UUID], today: date) -> dict[UUID, Pair]:
        pairs = await load_pairs(uow, viewer_id=viewer_id, crew_ids=[viewer_id], job_ids=job_ids, today=today)
        return {pair.job.id: pair for pair in pairs}

    origin = await resolve_origin(uow, viewer_id=viewer_id, filters=filters)
    candidates = await build_job_candidates(uow, viewer_id=viewer_id, filters=filters, origin=origin)
    search = PickSearch(viewer_id, candidates, window_candidates=candidates, load_pairs=load_job_pairs)
    reasons_by_id, next_cursor = await load_pick_page(uow, search, page)
    summaries = await load_job_summaries(uow, list(reasons_by_id), origin=origin)
    items = [JobPick(**dict(summaries[job_id]), reasons=reasons) for job_id, reasons in reasons_by_id.items()]
    return Page(items=items, next_cursor=next_cursor)


async def order_crew_for_job(uow: UnitOfWork, candidates: Candidates, job: Job) -> Candidates:
    """Return the same results in the search order for the job's own tags and port."""
    location = await uow.session.get_one(Location, job.location_id)
    tags = [CREW_SOURCE.build_role_tag(code) for code in job.role_tags]
    tags += [CREW_SOURCE.build_license_tag([code]) for code in job.license_tags if code not in PRIVATE_CODES]
    origin = Coordinates(location.lat, location.lng) if location.has_coordinates else candidates.origin
    return replace(candidates, tags=tags, min_match_count=0, origin=origin)


async def list_crew_picks(
    uow: UnitOfWork, *, viewer_id: UUID, job_id: UUID, filters: CrewFilters, page: PageRequest
) -> Page[CrewPick]:
    async def load_crew_pairs(crew_ids: list[UUID], today: date) -> dict[UUID, Pair]:
        pairs = await load_pairs(uow, viewer_id=viewer_id, crew_ids=crew_ids, job_ids=[job_id], today=today)
        return {pair.crew.user_id: pair for pair in pairs}

    job = await get_own_job(uow, employer_id=viewer_id, job_id=job_id)
    require_open_job(job)
    origin = await resolve_origin(uow, viewer_id=viewer_id, filters=filters)
    candidates = await build_crew_candidates(uow, viewer_id=viewer_id, filters=filters, origin=origin)
    window_candidates = await order_crew_for_job(uow, candidates, job)
    search = PickSearch(viewer_id, candidates, window_candidates, load_pairs=load_crew_pairs)
    reasons_by_id, next_cursor = await load_pick_page(uow, search, page)
    summaries = await load_crew_summaries(uow, list(reasons_by_id), origin=origin)
    items = [
        CrewPick(**dict(summaries[crew_id]), reasons=reasons) for crew_id, reasons in reasons_by_id.items()
    ]
    return Page(items=items, next_cursor=next_cursor)
