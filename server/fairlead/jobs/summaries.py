from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, Select, any_, select

from fairlead.catalog.models import Location
from fairlead.catalog.schemas import LocationSummary
from fairlead.core.parameters import IDS
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.jobs.schemas import JobSummary
from fairlead.organizations.service import load_organization_summaries
from fairlead.profiles.coordinates import ORIGIN_DISTANCE_KM, Coordinates, round_distance_km
from fairlead.profiles.summaries import load_user_summaries

SELECT_JOB_ROWS = select(Job, Location, ORIGIN_DISTANCE_KM).join_from(Job, Location)
SELECT_JOB_ROWS_BY_ID = SELECT_JOB_ROWS.where(Job.id == any_(IDS))


def select_job_rows(origin: Coordinates) -> Select[Job, Location, float]:
    return SELECT_JOB_ROWS.params(origin.build_parameters())


async def build_job_summaries(uow: UnitOfWork, rows: Sequence[Row[Job, Location, float]]) -> list[JobSummary]:
    employers = await load_user_summaries(uow, (row.Job.employer_id for row in rows))
    organizations = await load_organization_summaries(uow, (row.Job.organization_id for row in rows))
    return [
        JobSummary(
            id=job.id,
            title=job.title,
            type=job.type,
            state=job.state,
            ended=job.has_ended(uow.now),
            urgent=job.urgent,
            employer=employers[job.employer_id],
            organization=organizations.get(job.organization_id),
            location=LocationSummary.model_validate(location),
            distance_km=round_distance_km(distance_km),
            start_date=job.start_date,
            end_date=job.end_date,
            rate_minor=job.rate_minor,
            currency=job.currency,
            rate_unit=job.rate_unit,
        )
        for job, location, distance_km in rows
    ]


async def load_job_summaries(
    uow: UnitOfWork, job_ids: Sequence[UUID], *, origin: Coordinates
) -> dict[UUID, JobSummary]:
    """Load the summaries of `job_ids` in at most three queries. The caller has checked their visibility."""
    if not job_ids:
        return {}
    result = await uow.session.execute(
        SELECT_JOB_ROWS_BY_ID, {"ids": list(job_ids), **origin.build_parameters()}
    )
    return {summary.id: summary for summary in await build_job_summaries(uow, result.all())}
