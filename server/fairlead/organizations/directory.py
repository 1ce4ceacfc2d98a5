"""Organizations as any user sees them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, select

from fairlead.core.database import count_rows
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job, is_job_listed
from fairlead.moderation.visibility import is_visible_to
from fairlead.network.models import Follow
from fairlead.organizations.models import Organization, OrganizationManager
from fairlead.organizations.schemas import OrganizationDetail, OrganizationListing
from fairlead.organizations.service import build_organization_summary
from fairlead.profiles.schemas import UserSummary
from fairlead.profiles.summaries import load_user_summaries


def has_visible_manager(viewer_id: UUID) -> ColumnElement[bool]:
    return exists().where(
        OrganizationManager.organization_id == Organization.id,
        is_visible_to(OrganizationManager.user_id, viewer_id),
    )


def is_followed_by(viewer_id: UUID) -> ColumnElement[bool]:
    return exists().where(Follow.organization_id == Organization.id, Follow.user_id == viewer_id)


def select_listings(viewer_id: UUID, now: datetime) -> Select[Organization, bool, int]:
    open_job_count = select(func.count()).where(
        Job.organization_id == Organization.id, is_job_listed(now), is_visible_to(Job.employer_id, viewer_id)
    )
    return select(
        Organization, is_followed_by(viewer_id).label("following"), open_job_count.label("open_job_count")
    ).where(has_visible_manager(viewer_id))


def build_listing(row: Row[*tuple[Any, ...]]) -> OrganizationListing:
    return OrganizationListing(
        **dict(build_organization_summary(row.Organization)),
        following=row.following,
        open_job_count=row.open_job_count,
    )


async def list_organizations(
    uow: UnitOfWork, *, viewer_id: UUID, query: str, only_followed: bool, page: PageRequest
) -> Page[OrganizationListing]:
    statement = select_listings(viewer_id, uow.now).where(match_search_text(Organization.search_text, query))
    # A page whose content staff removed has no search text, and is listed only for its followers.
    statement = statement.where(
        is_followed_by(viewer_id) if only_followed else Organization.search_text != ""
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Organization.name, Organization.id], descending=False
    )
    return Page(items=[build_listing(row) for row in rows], next_cursor=next_cursor)


async def get_visible_organization(
    uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID
) -> Row[Organization, bool, int]:
    result = await uow.session.execute(
        select_listings(viewer_id, uow.now).where(Organization.id == organization_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"organization_id={organization_id} does not exist")
    return row


async def load_managers(
    uow: UnitOfWork, organization: Organization, viewer_id: UUID
) -> dict[UUID, UserSummary]:
    """The owner also gets blocked and suspended managers, without their presence, in order to remove them."""
    result = await uow.session.execute(
        select(
            OrganizationManager.user_id,
            is_visible_to(OrganizationManager.user_id, viewer_id).label("visible"),
        ).where(OrganizationManager.organization_id == organization.id)
    )
    rows = [row for row in result if row.visible or viewer_id == organization.owner_id]
    managers = await load_user_summaries(uow, (row.user_id for row in rows))
    for row in rows:
        managers[row.user_id].online &= row.visible
    return managers


async def get_organization_detail(
    uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID
) -> OrganizationDetail:
    row = await get_visible_organization(uow, viewer_id=viewer_id, organization_id=organization_id)
    owner_id = row.Organization.owner_id
    managers = await load_managers(uow, row.Organization, viewer_id)
    return OrganizationDetail(
        **dict(build_listing(row)),
        flag=row.Organization.flag,
        follower_count=await count_rows(uow.session, Follow.organization_id == organization_id),
        owner_id=owner_id if owner_id in managers else None,
        managers=sorted(managers.values(), key=lambda manager: (manager.id != owner_id, manager.name)),
    )
