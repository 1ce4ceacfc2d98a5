"""Describes what each search ranks, in the terms that ranking.py needs."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import Select

from fairlead.catalog.entries import LICENSES, ROLES, expand_licenses
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.profiles.coordinates import Coordinates
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import select_present_user_ids
from fairlead.search.conditions import Condition, build_crew_conditions, build_job_conditions, has_any_tag
from fairlead.search.radius import load_radius_conditions
from fairlead.search.schemas import CrewFilters, JobFilters


@dataclass(frozen=True)
class Tag:
    """A row matches the tag when its mask has any of `bits`."""

    bits: list[int]
    # The same test on the array column, which a GIN index serves.
    column: Any
    codes: list[str]

    @cached_property
    def condition(self) -> Condition:
        return has_any_tag(self.column, self.codes)


@dataclass(frozen=True, eq=False)
class Source:
    """The table that a search ranks."""

    model: type[Job | Profile]
    id_column: Any
    location_id_column: Any
    # Refers to the profile whose level and rating rank the row.
    user_id_column: Any
    roles_column: Any
    licenses_column: Any
    featured_boost_km: int

    def build_role_tag(self, code: str) -> Tag:
        return Tag([ROLES[code].bit], self.roles_column, [code])

    def build_license_tag(self, codes: Collection[str]) -> Tag:
        return Tag([LICENSES[code].bit for code in codes], self.licenses_column, sorted(codes))


JOB_SOURCE = Source(
    model=Job,
    id_column=Job.id,
    location_id_column=Job.location_id,
    user_id_column=Job.employer_id,
    roles_column=Job.role_tags,
    licenses_column=Job.license_tags,
    featured_boost_km=0,
)
CREW_SOURCE = Source(
    model=Profile,
    id_column=Profile.user_id,
    location_id_column=Profile.search_location_id,
    user_id_column=Profile.user_id,
    roles_column=Profile.roles,
    licenses_column=Profile.search_licenses,
    featured_boost_km=10,
)


@dataclass(frozen=True)
class Candidates:
    source: Source
    conditions: list[Condition]
    tags: list[Tag]
    # The number of `tags` that `conditions` already require.
    min_match_count: int
    origin: Coordinates
    # A short list that holds every candidate's id. The sample looks these up instead of scanning the table.
    possible_ids: Select[UUID] | None = None


async def build_job_tags(uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters) -> list[Tag]:
    """Return the filtered tags, or the viewer's own roles and licenses when no tag is filtered."""
    if filters.roles or filters.licenses:
        role_codes = filters.roles
        license_tags = [JOB_SOURCE.build_license_tag(expand_licenses([code])) for code in filters.licenses]
    else:
        viewer = await uow.session.get_one(Profile, viewer_id)
        role_codes = viewer.roles
        license_tags = [JOB_SOURCE.build_license_tag([code]) for code in viewer.search_licenses]
    return [*map(JOB_SOURCE.build_role_tag, role_codes), *license_tags]


async def build_job_candidates(
    uow: UnitOfWork, *, viewer_id: UUID, filters: JobFilters, origin: Coordinates
) -> Candidates:
    conditions = build_job_conditions(filters, viewer_id=viewer_id, now=uow.now)
    conditions += await load_radius_conditions(
        uow, Job.location_id, origin=origin, radius_km=filters.radius_km
    )
    return Candidates(
        source=JOB_SOURCE,
        conditions=conditions,
        tags=await build_job_tags(uow, viewer_id=viewer_id, filters=filters),
        min_match_count=bool(filters.roles) + bool(filters.licenses),
        origin=origin,
    )


async def build_crew_candidates(
    uow: UnitOfWork, *, viewer_id: UUID, filters: CrewFilters, origin: Coordinates
) -> Candidates:
    conditions = build_crew_conditions(filters, viewer_id=viewer_id, now=uow.now)
    conditions += await load_radius_conditions(
        uow, Profile.search_location_id, origin=origin, radius_km=filters.radius_km
    )
    return Candidates(
        source=CREW_SOURCE,
        conditions=conditions,
        # Every result holds all filtered licenses, so only the roles can change the order.
        tags=[CREW_SOURCE.build_role_tag(code) for code in filters.roles],
        min_match_count=1 if filters.roles else 0,
        origin=origin,
        possible_ids=select_present_user_ids(uow.now) if filters.online else None,
    )
