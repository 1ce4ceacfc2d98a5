from uuid import UUID

from sqlalchemy import or_

from fairlead.applications.summaries import count_applicants, find_application_summary
from fairlead.catalog.schemas import LocationInput
from fairlead.core.errors import NotFoundError
from fairlead.core.money import RateUnit, calculate_price
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.checklist import build_checklists
from fairlead.jobs.models import Job, JobState, JobType
from fairlead.jobs.schemas import JobDetail, JobQuote, JobSummary
from fairlead.jobs.summaries import build_job_summaries, select_job_rows
from fairlead.moderation.visibility import is_visible_to
from fairlead.profiles.coordinates import load_user_coordinates


def quote_pay(pay_minor: int, *, employer_covers_fee: bool) -> JobQuote:
    price = calculate_price(pay_minor, employer_covers_fee=employer_covers_fee)
    return JobQuote(pay_minor=pay_minor, amount_minor=price.amount_minor, payout_minor=price.payout_minor)


def count_paid_days(job: Job) -> int | None:
    """Return the inclusive day count, or None when the dates do not imply a total beyond the rate."""
    if job.rate_unit is not RateUnit.DAY or job.type is JobType.PART_TIME:
        return None
    if job.end_date is None or job.end_date == job.start_date:
        return None
    return (job.end_date - job.start_date).days + 1


def build_public_detail(job: Job, summary: JobSummary) -> JobDetail:
    # The vessel may have been marked commercial after the job was saved.
    covers_fee = job.employer_covers_fee or bool(summary.organization and summary.organization.commercial)
    day_count = count_paid_days(job)
    return JobDetail(
        **dict(summary),
        description=job.description,
        role_tags=job.role_tags,
        license_tags=job.license_tags,
        min_experience=job.min_experience,
        start_time=job.start_time,
        positions=job.positions,
        filled_positions=job.filled_positions,
        published_at=job.published_at,
        employer_covers_fee=covers_fee,
        rate_quote=quote_pay(job.rate_minor, employer_covers_fee=covers_fee),
        day_count=day_count,
        total_quote=quote_pay(job.rate_minor * day_count, employer_covers_fee=covers_fee)
        if day_count
        else None,
    )


async def get_job_detail(uow: UnitOfWork, *, viewer_id: UUID, job_id: UUID) -> JobDetail:
    result = await uow.session.execute(
        select_job_rows(await load_user_coordinates(uow, viewer_id)).where(
            Job.id == job_id,
            or_(Job.state != JobState.DRAFT, Job.employer_id == viewer_id),
            is_visible_to(Job.employer_id, viewer_id),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"job_id={job_id} does not exist")
    job, location, _ = row
    [summary] = await build_job_summaries(uow, [row])
    detail = build_public_detail(job, summary)

    if job.employer_id == viewer_id:
        detail.applicants = (await count_applicants(uow, employer_id=viewer_id, job_ids=[job_id]))[job_id]
        detail.location_input = LocationInput.model_validate(location)
    else:
        checklists = await build_checklists(uow, viewer_id=viewer_id, user_ids=[viewer_id], jobs=[job])
        detail.checklist = checklists[viewer_id, job_id]
        detail.application = await find_application_summary(uow, job_id=job_id, crew_id=viewer_id)
    return detail
