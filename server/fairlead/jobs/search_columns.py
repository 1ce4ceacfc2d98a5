"""A job's search text includes its organization's name, so that one index serves a text search."""

from sqlalchemy import select

from fairlead.catalog.models import Location
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobType
from fairlead.organizations.models import Organization

MAX_DAYWORK_DAY_COUNT = 3
TYPE_KEYWORDS = {
    JobType.FULL_TIME: "full time",
    JobType.PART_TIME: "part time",
    JobType.TEMP: "temporary",
    JobType.FREELANCE: "freelance",
}


def list_search_keywords(job: Job) -> list[str]:
    """Return the words by which crew search for a job but that its title often omits."""
    keywords = [TYPE_KEYWORDS[job.type]]
    if job.end_date and (job.end_date - job.start_date).days < MAX_DAYWORK_DAY_COUNT:
        keywords.append("daywork")
    return keywords


def build_search_text(job: Job, location: Location, organization: Organization | None) -> str:
    organization_text = organization.search_text if organization else ""
    return normalize_text(job.title, location.name, organization_text, *list_search_keywords(job))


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
