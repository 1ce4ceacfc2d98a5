"""Describes what each search ranks, in the terms that ranking.py needs."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from fairlead.catalog.entries import expand_licenses
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.profiles.coordinates import Coordinates
from fairlead.profiles.models import Profile
from fairlead.search.conditions import Condition, build_crew_conditions, build_job_conditions
from fairlead.search.schemas import CrewFilters, JobFilters


@dataclass(frozen=True)
class Tag:
    """A row matches the tag when its array `column` holds any of `codes`."""

    column: Any
    codes: list[str]


@dataclass(frozen=True)
class Candidates:
    model: type[Job | Profile]
    id_column: Any
    location_id_column: Any
    # Refers to the profile whose level and rating rank the row.
    user_id_column: Any
    conditions: list[Condition]
    tags: list[Tag]
    # The number of `tags` that `conditions` already require.
    min_match_count: int
    origin: Coordinates
    boosts_featured: bool


async def build_job_tags(uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters) -> list[Tag]:
    """Return the filtered tags, or the viewer's own roles and licenses when no tag is filtered."""
    if filters.roles or filters.licenses:
        role_codes = filters.roles
        license_tags = [Tag(Job.license_tags, sorted(expand_licenses([code]))) for code in filters.licenses]
    else:
        viewer = await uow.session.get_one(Profile, viewer_id)
        role_codes = viewer.roles
        license_tags = [Tag(Job.license_tags, [code]) for code in viewer.search_licenses]
    return [Tag(Job.role_tags, [code]) for code in role_codes] + license_tags


async def build_job_candidates(
    uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters, origin: Coordinates
) -> Candidates:
    return Candidates(
        model=Job,
        id_column=Job.id,
        location_id_column=Job.location_id,
        user_id_column=Job.employer_id,
        conditions=build_job_conditions(filters, viewer_id=viewer_id, origin=origin, now=uow.now),
        tags=await build_job_tags(uow, viewer_id=viewer_id, filters=filters),
        min_match_count=bool(filters.roles) + bool(filters.licenses),
        origin=origin,
        boosts_featured=False,
    )


def build_crew_candidates(
    uow: UnitOfWork, *, viewer_id: UUID, filters: CrewFilters, origin: Coordinates
) -> Candidates:
    return Candidates(
        model=Profile,
        id_column=Profile.user_id,
        location_id_column=Profile.search_location_id,
        user_id_column=Profile.user_id,
        conditions=build_crew_conditions(filters, viewer_id=viewer_id, origin=origin, now=uow.now),
        # Every result holds all filtered licenses, so only the roles can change the order.
        tags=[Tag(Profile.roles, [code]) for code in filters.roles],
        min_match_count=1 if filters.roles else 0,
        origin=origin,
        boosts_featured=True,
    )
