from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, select

from fairlead.core.database import is_among
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.rate_limits import RateLimit
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.schemas import build_photo_url
from fairlead.organizations.errors import OrganizationNotManagedError
from fairlead.organizations.models import Organization, OrganizationKind, OrganizationManager
from fairlead.organizations.schemas import OrganizationInput, OrganizationSummary

CREATE_RATE_LIMIT = RateLimit("organizations per user", max_count=60, window_minutes=60)


def build_organization_summary(organization: Organization) -> OrganizationSummary:
    return OrganizationSummary(
        id=organization.id,
        name=organization.name,
        kind=organization.kind,
        vessel_type=organization.vessel_type,
        length_meters=organization.length_meters,
        commercial=organization.commercial,
        photo_url=build_photo_url(organization.photo_id),
    )


async def load_organization_summaries(
    uow: UnitOfWork, organization_ids: Iterable[UUID | None]
) -> dict[UUID | None, OrganizationSummary]:
    """Load the summaries in at most one query. None is ignored, so `.get(row.organization_id)` works."""
    distinct_ids = set(organization_ids) - {None}
    if not distinct_ids:
        return {}
    organizations = await uow.session.scalars(
        select(Organization).where(is_among(Organization.id, distinct_ids))
    )
    return {organization.id: build_organization_summary(organization) for organization in organizations}


def select_managed_organizations(user_id: UUID) -> Select[Organization]:
    return select(Organization).join(OrganizationManager).where(OrganizationManager.user_id == user_id)


async def get_managed_organization(uow: UnitOfWork, *, user_id: UUID, organization_id: UUID) -> Organization:
    organization = await uow.session.scalar(
        select_managed_organizations(user_id).where(Organization.id == organization_id)
    )
    if organization is None:
        raise OrganizationNotManagedError(
            f"user_id={user_id} does not manage organization_id={organization_id}", field="organizationId"
        )
    return organization


async def list_managed_organizations(
    uow: UnitOfWork, *, user_id: UUID, page: PageRequest
) -> Page[OrganizationSummary]:
    rows, next_cursor = await fetch_page(
        uow.session, select_managed_organizations(user_id), page, sort_keys=[Organization.id]
    )
    return Page(items=[build_organization_summary(row.Organization) for row in rows], next_cursor=next_cursor)


def apply_organization_input(organization: Organization, details: OrganizationInput) -> None:
    is_vessel = details.kind is OrganizationKind.VESSEL
    organization.kind = details.kind
    organization.name = details.name
    organization.search_text = normalize_text(details.name)
    organization.vessel_type = details.vessel_type if is_vessel else None
    organization.length_meters = details.length_meters if is_vessel else None
    organization.flag = details.flag if is_vessel else ""
    organization.commercial = details.commercial and is_vessel


async def create_organization(
    uow: UnitOfWork, *, owner_id: UUID, details: OrganizationInput
) -> OrganizationSummary:
    await uow.enforce_rate_limit(CREATE_RATE_LIMIT, owner_id)
    organization = Organization(owner_id=owner_id, photo_id=None, created_at=uow.now)
    apply_organization_input(organization, details)
    uow.session.add(organization)
    await uow.session.flush()
    uow.session.add(OrganizationManager(organization_id=organization.id, user_id=owner_id))
    return build_organization_summary(organization)
