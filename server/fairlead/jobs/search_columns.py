"""A job's search text includes its organization's name, so that one index serves a text search."""

from sqlalchemy import select

from fairlead.catalog.models import Location
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.organizations.models import Organization


def build_search_text(job: Job, location: Location, organization: Organization | None) -> str:
    return normalize_text(job.title, location.name, organization.search_text if organization else "")


async def refresh_job_search_texts(uow: UnitOfWork, organization: Organization) -> None:
    rows = await uow.session.execute(
        select(Job, Location)
        .join_from(Job, Location)
        .where(Job.organization_id == organization.id)
        .order_by(Job.id)
        .with_for_update(of=Job, key_share=True)
    )
    for job, location in rows:
        job.search_text = build_search_text(job, location, organization)
