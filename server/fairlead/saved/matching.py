"""Matches one new job against all alerts.

One query discards the alerts for other roles and regions, and groups the rest by their other filters.
The conditions of job search then decide each distinct search, in batches.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, and_, func, or_, select
from sqlalchemy.dialects.postgresql import JSONB, array

from fairlead.catalog.models import Location
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.jobs.notices import announce_job
from fairlead.moderation.visibility import is_visible_to
from fairlead.notifications.models import NotificationSubject
from fairlead.profiles.coordinates import Coordinates, build_location_distance_km
from fairlead.saved.models import AlertQueueEntry, JobAlert
from fairlead.search.conditions import Condition, build_job_conditions, has_any_tag
from fairlead.search.schemas import JobFilters

# Bounds the size of one statement, and the time for which building it blocks the event loop.
SEARCH_BATCH_SIZE = 25
# The keys of JobAlert.filters that its indexed columns have already decided.
INDEXED_FILTER_KEYS = ["roles", "portCode", "lat", "lng", "radiusKm"]


@dataclass(frozen=True)
class SharedSearch:
    filters: JobFilters
    user_ids: Sequence[UUID]


async def list_candidate_searches(uow: UnitOfWork, job: Job) -> list[SharedSearch]:
    location = await uow.session.get_one(Location, job.location_id)
    distance_km = build_location_distance_km(Coordinates(location.lat, location.lng))
    # Materializing computes one distance per location instead of one per alert.
    origins = select(Location.id, distance_km.label("distance_km")).cte().prefix_with("MATERIALIZED")
    other_filters = JobAlert.filters.op("-", return_type=JSONB)(array(INDEXED_FILTER_KEYS, type_=Text)).label(
        "other_filters"
    )
    rows = await uow.session.execute(
        select(other_filters, func.array_agg(JobAlert.user_id))
        .outerjoin(origins, origins.c.id == JobAlert.origin_id)
        .where(
            or_(JobAlert.roles == [], has_any_tag(JobAlert.roles, job.role_tags)),
            or_(JobAlert.radius_km.is_(None), origins.c.distance_km <= JobAlert.radius_km),
            JobAlert.created_at <= job.published_at,
            JobAlert.user_id != job.employer_id,
            is_visible_to(JobAlert.user_id, job.employer_id),
        )
        .group_by(other_filters)
    )
    return [SharedSearch(JobFilters.model_validate(filters), user_ids) for filters, user_ids in rows]


def build_match_condition(uow: UnitOfWork, search: SharedSearch) -> Condition:
    # Every user of a candidate search may see the employer, so any of them can be the viewer.
    return and_(*build_job_conditions(search.filters, viewer_id=search.user_ids[0], now=uow.now))


async def list_matching_searches(
    uow: UnitOfWork, job: Job, searches: Sequence[SharedSearch]
) -> list[SharedSearch]:
    matching_searches = []
    for offset in range(0, len(searches), SEARCH_BATCH_SIZE):
        batch = searches[offset : offset + SEARCH_BATCH_SIZE]
        conditions = [build_match_condition(uow, search) for search in batch]
        result = await uow.session.execute(select(*conditions).select_from(Job).where(Job.id == job.id))
        matching_searches += [search for search, matches in zip(batch, result.one(), strict=True) if matches]
    return matching_searches


async def notify_alert_owners(uow: UnitOfWork, entry: AlertQueueEntry) -> None:
    job = await uow.session.get_one(Job, entry.job_id)
    searches = await list_matching_searches(uow, job, await list_candidate_searches(uow, job))
    user_ids = sorted({user_id for search in searches for user_id in search.user_ids})
    await announce_job(uow, job, user_ids=user_ids, subject=NotificationSubject.JOB, label="Job alert")
    await uow.session.delete(entry)
