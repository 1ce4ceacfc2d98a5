from datetime import date
from uuid import UUID

from sqlalchemy import Select, select

from fairlead.core.clock import get_local_date
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.organizations.service import get_managed_organization, load_organization_summaries
from fairlead.sites.errors import SiteOwnerRequiredError
from fairlead.sites.models import Site, SiteOperator
from fairlead.sites.schemas import SiteDetail, SiteInput, SiteUpdateEvent

CREATE_RATE_LIMIT = RateLimit("sites per user", max_count=30, window_minutes=60)


def select_operated_sites(user_id: UUID) -> Select[Site]:
    return select(Site).join(SiteOperator).where(SiteOperator.user_id == user_id)


def select_operator_ids(site: Site) -> Select[UUID]:
    return select(SiteOperator.user_id).where(SiteOperator.site_id == site.id)


async def get_operated_site(uow: UnitOfWork, *, user_id: UUID, site_id: UUID) -> Site:
    """Authorize `user_id`. Every function that takes a Site expects one returned from here."""
    site = await uow.session.scalar(select_operated_sites(user_id).where(Site.id == site_id))
    if site is None:
        raise NotFoundError(f"site_id={site_id} does not exist")
    return site


def require_site_owner(site: Site, user_id: UUID) -> None:
    if site.owner_id != user_id:
        raise SiteOwnerRequiredError(f"user_id={user_id} does not own site_id={site.id}")


def get_site_date(uow: UnitOfWork, site: Site) -> date:
    return get_local_date(uow.now, site.time_zone)


async def emit_site_update(uow: UnitOfWork, site: Site) -> None:
    operator_ids = await uow.session.scalars(select_operator_ids(site))
    uow.emit_event(operator_ids, "site:update", SiteUpdateEvent(site_id=site.id))


async def load_site_details(uow: UnitOfWork, sites: list[Site]) -> list[SiteDetail]:
    organizations = await load_organization_summaries(uow, [site.organization_id for site in sites])
    return [
        SiteDetail(
            id=site.id,
            owner_id=site.owner_id,
            organization=organizations.get(site.organization_id),
            name=site.name,
            time_zone=site.time_zone,
            today=get_site_date(uow, site),
            rules=site.rules,
            roles=site.roles,
        )
        for site in sites
    ]


async def list_sites(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> Page[SiteDetail]:
    rows, next_cursor = await fetch_page(
        uow.session, select_operated_sites(user_id), page, sort_keys=[Site.id], descending=False
    )
    return Page(items=await load_site_details(uow, [row.Site for row in rows]), next_cursor=next_cursor)


async def apply_site_input(uow: UnitOfWork, site: Site, *, user_id: UUID, details: SiteInput) -> None:
    if details.organization_id != site.organization_id:
        require_site_owner(site, user_id)
        if details.organization_id:
            await get_managed_organization(uow, user_id=user_id, organization_id=details.organization_id)
    site.organization_id = details.organization_id
    site.name = details.name
    site.time_zone = details.time_zone
    site.rules = details.rules
    site.roles = list(dict.fromkeys(details.roles))


async def create_site(uow: UnitOfWork, *, owner_id: UUID, details: SiteInput) -> SiteDetail:
    await uow.enforce_rate_limit(CREATE_RATE_LIMIT, owner_id)
    site = Site(owner_id=owner_id, created_at=uow.now)
    await apply_site_input(uow, site, user_id=owner_id, details=details)
    uow.session.add(site)
    await uow.session.flush()
    uow.session.add(SiteOperator(site_id=site.id, user_id=owner_id, created_at=uow.now))
    [site_detail] = await load_site_details(uow, [site])
    return site_detail


async def update_site(uow: UnitOfWork, site: Site, *, user_id: UUID, details: SiteInput) -> SiteDetail:
    await apply_site_input(uow, site, user_id=user_id, details=details)
    await emit_site_update(uow, site)
    [site_detail] = await load_site_details(uow, [site])
    return site_detail
