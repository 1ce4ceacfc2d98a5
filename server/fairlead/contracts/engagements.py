"""Resolves the scope of a first offer to the parts of a contract that no counter-offer can change."""

from uuid import UUID

from sqlalchemy import select

from fairlead.catalog.models import Location
from fairlead.contracts.access import get_contract, require_available_party
from fairlead.contracts.errors import NotRenewableError, SelfOfferError
from fairlead.contracts.models import RENEWABLE_STATES, Actor
from fairlead.contracts.schemas import OfferScope
from fairlead.core.errors import NotFoundError
from fairlead.core.schemas import ApiModel
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, JobState, JobType
from fairlead.jobs.service import require_open_job
from fairlead.organizations.models import OrganizationManager
from fairlead.organizations.service import get_managed_organization
from fairlead.profiles.models import Profile


class Engagement(ApiModel):
    """The fields are Contract columns."""

    employer_id: UUID
    crew_id: UUID
    job_id: UUID | None = None
    organization_id: UUID | None
    previous_contract_id: UUID | None = None
    title: str
    time_zone: str
    blocks_dates: bool


async def get_author_time_zone(uow: UnitOfWork, author_id: UUID, scope: OfferScope) -> str:
    return scope.time_zone or (await uow.session.get_one(Profile, author_id)).time_zone


async def resolve_renewal(
    uow: UnitOfWork, author_id: UUID, scope: OfferScope, previous_id: UUID
) -> Engagement:
    previous = await get_contract(uow, user_id=author_id, contract_id=previous_id)
    if previous.state not in RENEWABLE_STATES or scope.recipient_id not in previous.party_ids:
        raise NotRenewableError(
            f"contract_id={previous_id} in state={previous.state} "
            f"cannot be renewed with recipient_id={scope.recipient_id}"
        )
    # The employer may have been removed as a manager since the previous contract.
    organization_id = await uow.session.scalar(
        select(OrganizationManager.organization_id).filter_by(
            organization_id=previous.organization_id, user_id=previous.employer_id
        )
    )
    return Engagement.model_validate(previous).model_copy(
        update={"previous_contract_id": previous_id, "organization_id": organization_id}
    )


async def resolve_job_offer(uow: UnitOfWork, author_id: UUID, scope: OfferScope, job_id: UUID) -> Engagement:
    job = await uow.session.scalar(
        select(Job).where(
            Job.id == job_id,
            Job.employer_id.in_([author_id, scope.recipient_id]),
            Job.state != JobState.DRAFT,
        )
    )
    if job is None:
        raise NotFoundError(f"job_id={job_id} is not a published job of either party", field="jobId")
    require_open_job(job)
    location = await uow.session.get_one(Location, job.location_id)
    return Engagement(
        employer_id=job.employer_id,
        crew_id=scope.recipient_id if job.employer_id == author_id else author_id,
        job_id=job.id,
        organization_id=job.organization_id,
        title=job.title,
        time_zone=location.time_zone or await get_author_time_zone(uow, author_id, scope),
        blocks_dates=job.type is not JobType.PART_TIME,
    )


async def resolve_direct_offer(uow: UnitOfWork, author_id: UUID, scope: OfferScope) -> Engagement:
    is_hiring = scope.author_role is Actor.EMPLOYER
    employer_id, crew_id = (author_id, scope.recipient_id) if is_hiring else (scope.recipient_id, author_id)
    if scope.organization_id:
        await get_managed_organization(uow, user_id=employer_id, organization_id=scope.organization_id)
    return Engagement(
        employer_id=employer_id,
        crew_id=crew_id,
        organization_id=scope.organization_id,
        title=scope.title,
        time_zone=await get_author_time_zone(uow, author_id, scope),
        blocks_dates=not scope.part_time,
    )


async def resolve_engagement(uow: UnitOfWork, *, author_id: UUID, scope: OfferScope) -> Engagement:
    if scope.recipient_id == author_id:
        raise SelfOfferError(f"recipient_id={author_id} is the author", field="recipientId")
    await require_available_party(uow, user_id=author_id, other_party_id=scope.recipient_id)
    if scope.previous_contract_id:
        return await resolve_renewal(uow, author_id, scope, scope.previous_contract_id)
    if scope.job_id:
        return await resolve_job_offer(uow, author_id, scope, scope.job_id)
    return await resolve_direct_offer(uow, author_id, scope)
