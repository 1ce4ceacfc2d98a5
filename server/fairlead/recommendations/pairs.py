"""Loads what the scorer knows about (crew, job) pairs, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Double, case, cast, func, select, true
from sqlalchemy.orm import aliased

from fairlead.catalog.models import Location
from fairlead.contracts.models import Contract, ContractState
from fairlead.core.database import is_among
from fairlead.core.geo import build_distance_km
from fairlead.core.money import RateUnit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.checklist import build_checklist, load_candidates
from fairlead.credentials.schemas import Checklist
from fairlead.jobs.models import Job
from fairlead.profiles.models import AvailabilityRange, Profile
from fairlead.recommendations.text import extract_terms

WORKING_HOURS_PER_DAY = 8
WORKING_DAYS_PER_MONTH = 22

CrewLocation = aliased(Location)
DISTANCES = select(
    CrewLocation.id,
    Location.id,
    build_distance_km(CrewLocation.lat, CrewLocation.lng, Location.lat, Location.lng),
).join_from(CrewLocation, Location, true())


class Rating(NamedTuple):
    tenths: int
    review_count: int


@dataclass(slots=True)
class Pair:
    crew: Profile
    job: Job
    today: date
    checklist: Checklist
    available_ranges: list[tuple[date, date]]
    distance_km: float | None
    crew_terms: frozenset[int]
    job_terms: frozenset[int]
    # Both rates are in minor units of the job's currency.
    job_day_rate: float | None
    past_day_rate: float | None
    crew_rating: Rating
    employer_rating: Rating
    worked_together: bool


def build_day_rate(model: type[Job | Contract]) -> ColumnElement[float]:
    """Return the pay per day in minor units; null for a fixed price without an end date."""
    rate = cast(model.rate_minor, Double)
    return case(
        (model.rate_unit == RateUnit.HOUR, rate * WORKING_HOURS_PER_DAY),
        (model.rate_unit == RateUnit.MONTH, rate / WORKING_DAYS_PER_MONTH),
        (model.rate_unit == RateUnit.FIXED, rate / cast(model.end_date - model.start_date + 1, Double)),
        else_=rate,
    )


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
    job_rows = await uow.session.execute(
        select(Job, build_day_rate(Job), Profile.rating_tenths, Profile.rating_count)
        .join(Profile, Profile.user_id == Job.employer_id)
        .where(is_among(Job.id, job_ids))
    )
    jobs = [
        (job, extract_terms(job.title, job.description), day_rate, Rating(rating_tenths, rating_count))
        for job, day_rate, rating_tenths, rating_count in job_rows
    ]
    candidates = await load_candidates(uow, viewer_id, crew_ids, [job for job, *_ in jobs])
    available_ranges = await load_available_ranges(uow, crew_ids, today)
    past_day_rates, past_employer_ids = await load_work_history(uow, crew_ids)
    distances_km = await load_distances_km(
        uow,
        crew_location_ids={candidate.profile.search_location_id for candidate in candidates},
        job_location_ids={job.location_id for job, *_ in jobs},
    )

    pairs = []
    for candidate in candidates:
        crew = candidate.profile
        crew_terms = extract_terms(crew.headline, crew.bio)
        pairs += [
            Pair(
                crew=crew,
                job=job,
                today=today,
                checklist=build_checklist(candidate, job),
                available_ranges=available_ranges[crew.user_id],
                distance_km=distances_km[crew.search_location_id, job.location_id],
                crew_terms=crew_terms,
                job_terms=job_terms,
                job_day_rate=job_day_rate,
                past_day_rate=past_day_rates.get((crew.user_id, job.currency)),
                crew_rating=Rating(crew.rating_tenths, crew.rating_count),
                employer_rating=employer_rating,
                worked_together=job.employer_id in past_employer_ids[crew.user_id],
            )
            for job, job_terms, job_day_rate, employer_rating in jobs
        ]
    return pairs
