"""Loads what the scorer knows about (crew, job) pairs, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.orm import aliased

from fairlead.catalog.models import Location
from fairlead.contracts.models import Contract, ContractState
from fairlead.core.database import is_among
from fairlead.core.geo import build_distance_km
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.checklist import build_checklist, load_candidates
from fairlead.credentials.schemas import Checklist
from fairlead.profiles.models import AvailabilityRange
from fairlead.recommendations.inputs import (
    ScoredCrew,
    ScoredJob,
    build_day_rate,
    load_scored_crew,
    load_scored_jobs,
)

CrewLocation = aliased(Location)
DISTANCES = select(
    CrewLocation.id,
    Location.id,
    build_distance_km(CrewLocation.lat, CrewLocation.lng, Location.lat, Location.lng),
).join_from(CrewLocation, Location, true())


@dataclass(slots=True)
class Pair:
    crew: ScoredCrew
    job: ScoredJob
    today: date
    checklist: Checklist
    available_ranges: list[tuple[date, date]]
    distance_km: float | None
    # In minor units of the job's currency.
    past_day_rate: float | None
    worked_together: bool


async def load_available_ranges(
    uow: UnitOfWork, crew_ids: Collection[UUID], today: date
) -> defaultdict[UUID, list[tuple[date, date]]]:
    statement = select(
        AvailabilityRange.user_id, AvailabilityRange.start_date, AvailabilityRange.end_date
    ).where(is_among(AvailabilityRange.user_id, crew_ids), AvailabilityRange.end_date >= today)
    ranges = defaultdict(list)
    for crew_id, start_date, end_date in await uow.session.execute(statement):
        ranges[crew_id].append((start_date, end_date))
    return ranges


async def load_work_history(
    uow: UnitOfWork, crew_ids: Collection[UUID]
) -> tuple[dict[tuple[UUID, str], float], defaultdict[UUID, set[UUID]]]:
    """Return the median day rate by (crew id, currency), and the past employers by crew id."""
    rows = await uow.session.execute(
        select(
            Contract.crew_id,
            Contract.currency,
            func.percentile_cont(0.5).within_group(build_day_rate(Contract)),
            func.array_agg(Contract.employer_id.distinct()),
        )
        .where(is_among(Contract.crew_id, crew_ids), Contract.state == ContractState.COMPLETED)
        .group_by(Contract.crew_id, Contract.currency)
    )
    day_rates: dict[tuple[UUID, str], float] = {}
    employer_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for crew_id, currency, day_rate, currency_employer_ids in rows:
        day_rates[crew_id, currency] = day_rate
        employer_ids[crew_id].update(currency_employer_ids)
    return day_rates, employer_ids


async def load_distances_km(
    uow: UnitOfWork, *, crew_location_ids: set[int], job_location_ids: set[int]
) -> dict[tuple[int, int], float | None]:
    rows = await uow.session.execute(
        DISTANCES.where(is_among(CrewLocation.id, crew_location_ids), is_among(Location.id, job_location_ids))
    )
    return {(crew_location_id, job_location_id): km for crew_location_id, job_location_id, km in rows}


async def load_pairs(
    uow: UnitOfWork, *, viewer_id: UUID, crew_ids: Collection[UUID], job_ids: Collection[UUID], today: date
) -> list[Pair]:
    """Return every combination of `crew_ids` and `job_ids`, with the checklists that `viewer_id` may see."""
    members = await load_scored_crew(uow, crew_ids)
    jobs = await load_scored_jobs(uow, job_ids)
    candidates = await load_candidates(uow, viewer_id, members, jobs)
    available_ranges = await load_available_ranges(uow, crew_ids, today)
    past_day_rates, past_employer_ids = await load_work_history(uow, crew_ids)
    distances_km = await load_distances_km(
        uow,
        crew_location_ids={crew.search_location_id for crew in members},
        job_location_ids={job.location_id for job in jobs},
    )
    return [
        Pair(
            crew=crew,
            job=job,
            today=today,
            checklist=build_checklist(candidate, job),
            available_ranges=available_ranges[crew.user_id],
            distance_km=distances_km[crew.search_location_id, job.location_id],
            past_day_rate=past_day_rates.get((crew.user_id, job.currency)),
            worked_together=job.employer_id in past_employer_ids[crew.user_id],
        )
        for crew, candidate in zip(members, candidates, strict=True)
        for job in jobs
    ]
