from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.sites.errors import (
    AlreadyCheckedInError,
    RulesNotAcknowledgedError,
    SiteRulesChangedError,
    UnknownSiteRoleError,
    VisitorArchivedError,
)
from fairlead.sites.models import CheckIn, Site, Visitor
from fairlead.sites.schemas import CheckInDetail, CheckInRequest, CheckInSummary, OpenCheckIn
from fairlead.sites.service import emit_site_update
from fairlead.sites.summaries import build_check_in_summary
from fairlead.sites.visitors import get_visitor


def validate_check_in(site: Site, visitor: Visitor, request: CheckInRequest) -> None:
    if visitor.archived_at:
        raise VisitorArchivedError(f"visitor_id={visitor.id} is archived")
    if request.role not in site.roles:
        raise UnknownSiteRoleError(f"role is not a role of site_id={site.id}", field="role")
    if site.rules and not request.rules_acknowledged:
        raise RulesNotAcknowledgedError(
            f"site_id={site.id} requires rulesAcknowledged=true", field="rulesAcknowledged"
        )
    if site.rules and request.displayed_rules not in (None, site.rules):
        raise SiteRulesChangedError(f"displayedRules differs from the rules of site_id={site.id}")


async def check_in_visitor(uow: UnitOfWork, site: Site, *, request: CheckInRequest) -> CheckInSummary:
    visitor = await get_visitor(uow, site, request.visitor_id, lock=True)
    validate_check_in(site, visitor, request)
    check_in = await uow.session.scalar(
        insert(CheckIn)
        .values(
            site_id=site.id,
            visitor_id=visitor.id,
            visitor_name=visitor.name,
            company=visitor.company,
            role=request.role,
            rules=site.rules,
            rules_acknowledged=request.rules_acknowledged,
            in_at=uow.now,
        )
        .on_conflict_do_nothing()
        .returning(CheckIn)
    )
    if check_in is None:
        raise AlreadyCheckedInError(f"visitor_id={visitor.id} already has an open check-in")
    visitor.last_role = request.role
    await emit_site_update(uow, site)
    return build_check_in_summary(site, check_in, uow.now)


async def get_check_in(uow: UnitOfWork, site: Site, check_in_id: UUID, *, lock: bool = False) -> CheckIn:
    check_in = await uow.session.get(CheckIn, check_in_id, with_for_update=lock)
    if check_in is None or check_in.site_id != site.id:
        raise NotFoundError(f"check_in_id={check_in_id} does not exist in site_id={site.id}")
    return check_in


async def get_check_in_detail(uow: UnitOfWork, site: Site, *, check_in_id: UUID) -> CheckInDetail:
    check_in = await get_check_in(uow, site, check_in_id)
    summary = build_check_in_summary(site, check_in, uow.now)
    return CheckInDetail(
        **dict(summary), rules=check_in.rules, rules_acknowledged=check_in.rules_acknowledged
    )


async def check_out_visitor(uow: UnitOfWork, site: Site, *, check_in_id: UUID) -> CheckInSummary:
    """Set `out_at` once. A repeated call returns the first time."""
    check_in = await get_check_in(uow, site, check_in_id, lock=True)
    if check_in.out_at is None:
        check_in.out_at = uow.now
        await emit_site_update(uow, site)
    return build_check_in_summary(site, check_in, uow.now)


async def list_open_check_ins(uow: UnitOfWork, site: Site, *, page: PageRequest) -> Page[OpenCheckIn]:
    statement = (
        select(CheckIn, Visitor.phone)
        .join(Visitor)
        .where(CheckIn.site_id == site.id, CheckIn.out_at.is_(None))
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Visitor.sort_name, CheckIn.id], descending=False
    )
    check_ins = [
        OpenCheckIn(**dict(build_check_in_summary(site, row.CheckIn, uow.now)), phone=row.phone)
        for row in rows
    ]
    return Page(items=check_ins, next_cursor=next_cursor)
