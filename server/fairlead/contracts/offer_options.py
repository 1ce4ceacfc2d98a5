"""The choices of the offer composer."""

from uuid import UUID

from sqlalchemy import exists, or_, select

from fairlead.applications.models import Application
from fairlead.contracts.access import require_available_party
from fairlead.contracts.schemas import OfferJob, OfferOptions
from fairlead.core.pagination import MAX_PAGE_SIZE
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobState, JobType
from fairlead.organizations.service import load_organization_summaries
from fairlead.profiles.summaries import load_user_summaries


async def list_offer_jobs(
    uow: UnitOfWork, *, party_ids: list[UUID], selected_job_id: UUID | None
) -> list[OfferJob]:
    """Return the open jobs of both parties: `selected_job_id`, then those applied to, then the newest."""
    is_selected = Job.id.is_not_distinct_from(selected_job_id)
    has_application = exists().where(Application.job_id == Job.id, Application.crew_id.in_(party_ids))
    statement = (
        select(Job)
        .where(
            Job.employer_id.in_(party_ids),
            Job.state == JobState.OPEN,
            or_(is_selected, Job.ends_at.is_(None), Job.ends_at > uow.now),
        )
        .order_by(is_selected.desc(), has_application.desc(), Job.published_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    jobs = list(await uow.session.scalars(statement))
    organizations = await load_organization_summaries(uow, (job.organization_id for job in jobs))
    return [
        OfferJob(
            id=job.id,
            employer_id=job.employer_id,
            title=job.title,
            organization=organizations.get(job.organization_id),
            part_time=job.type is JobType.PART_TIME,
            start_date=job.start_date,
            end_date=job.end_date,
            rate_minor=job.rate_minor,
            rate_unit=job.rate_unit,
            currency=job.currency,
            employer_covers_fee=job.employer_covers_fee,
        )
        for job in jobs
    ]


async def get_offer_options(
    uow: UnitOfWork, *, user_id: UUID, recipient_id: UUID, job_id: UUID | None
) -> OfferOptions:
    await require_available_party(uow, user_id=user_id, other_party_id=recipient_id)
    return OfferOptions(
        recipient=(await load_user_summaries(uow, [recipient_id]))[recipient_id],
        jobs=await list_offer_jobs(uow, party_ids=[user_id, recipient_id], selected_job_id=job_id),
    )
