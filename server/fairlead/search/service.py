from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from fairlead.catalog.entries import PORTS
from fairlead.catalog.models import Location
from fairlead.catalog.schemas import LocationSummary
from fairlead.core.pagination import Page, PageRequest
from fairlead.core.planner import configure_search_planner
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.schemas import JobSummary
from fairlead.jobs.summaries import load_job_summaries
from fairlead.profiles.coordinates import (
    ORIGIN_DISTANCE_KM,
    Coordinates,
    load_user_coordinates,
    round_distance_km,
)
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import SELECT_USER_SUMMARIES, build_user_summary
from fairlead.rewards.rules import FEATURED_LEVEL
from fairlead.search.candidates import Candidates, build_crew_candidates, build_job_candidates
from fairlead.search.ranking import rank_candidates
from fairlead.search.sampling import select_candidates
from fairlead.search.schemas import CrewFilters, CrewSummary, JobFilters, ResultCount, SearchFilters

MAX_RESULT_COUNT = 99

SELECT_CREW_SUMMARIES = SELECT_USER_SUMMARIES.add_columns(
    Location, ORIGIN_DISTANCE_KM.label("distance_km")
).join(Location, Location.id == Profile.search_location_id)


async def resolve_origin(uow: UnitOfWork, *, viewer_id: UUID, filters: SearchFilters) -> Coordinates:
    if filters.port_code:
        port = PORTS[filters.port_code]
        return Coordinates(port.lat, port.lng)
    if filters.lat is not None and filters.lng is not None:
        return Coordinates(filters.lat, filters.lng)
    return await load_user_coordinates(uow, viewer_id)


async def load_crew_summaries(
    uow: UnitOfWork, user_ids: Sequence[UUID], *, origin: Coordinates
) -> dict[UUID, CrewSummary]:
    """Load the summaries of `user_ids` in one query. The caller has checked their visibility."""
    parameters = {"ids": list(user_ids), "now": uow.now, **origin.build_parameters()}
    return {
        row.user_id: CrewSummary(
            **dict(build_user_summary(row)),
            featured=row.level >= FEATURED_LEVEL,
            location=LocationSummary.model_validate(row.Location),
            distance_km=round_distance_km(row.distance_km),
        )
        for row in await uow.session.execute(SELECT_CREW_SUMMARIES, parameters)
    }


async def search_jobs(
    uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters, page: PageRequest
) -> Page[JobSummary]:
    origin = await resolve_origin(uow, viewer_id=viewer_id, filters=filters)
    candidates = await build_job_candidates(uow, viewer_id=viewer_id, filters=filters, origin=origin)
    ranked = await rank_candidates(uow, candidates, page)
    summaries = await load_job_summaries(uow, ranked.ids, origin=origin)
    return Page(items=[summaries[job_id] for job_id in ranked.ids], next_cursor=ranked.next_cursor)


async def search_crew(
    uow: UnitOfWork, *, viewer_id: UUID, filters: CrewFilters, page: PageRequest
) -> Page[CrewSummary]:
    origin = await resolve_origin(uow, viewer_id=viewer_id, filters=filters)
    candidates = await build_crew_candidates(uow, viewer_id=viewer_id, filters=filters, origin=origin)
    ranked = await rank_candidates(uow, candidates, page)
    summaries = await load_crew_summaries(uow, ranked.ids, origin=origin)
    return Page(items=[summaries[user_id] for user_id in ranked.ids], next_cursor=ranked.next_cursor)


async def count_results(uow: UnitOfWork, candidates: Candidates) -> ResultCount:
    await configure_search_planner(uow.session)
    results = select_candidates(candidates).limit(MAX_RESULT_COUNT + 1)
    statement = select(func.count()).select_from(results.subquery())
    row_count = (await uow.session.scalars(statement)).one()
    return ResultCount(count=min(row_count, MAX_RESULT_COUNT), capped=row_count > MAX_RESULT_COUNT)


async def count_jobs(uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters) -> ResultCount:
    origin = await resolve_origin(uow, viewer_id=viewer_id, filters=filters)
    candidates = await build_job_candidates(uow, viewer_id=viewer_id, filters=filters, origin=origin)
    return await count_results(uow, candidates)


async def count_crew(uow: UnitOfWork, *, viewer_id: UUID, filters: CrewFilters) -> ResultCount:
    origin = await resolve_origin(uow, viewer_id=viewer_id, filters=filters)
    candidates = await build_crew_candidates(uow, viewer_id=viewer_id, filters=filters, origin=origin)
    return await count_results(uow, candidates)
