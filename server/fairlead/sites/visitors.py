from uuid import UUID

from sqlalchemy import select

from fairlead.auth.recipients import normalize_phone
from fairlead.core.errors import NotFoundError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.schemas import MAX_SHORT_TEXT_LENGTH
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.sites.errors import VisitorOnSiteError
from fairlead.sites.models import CheckIn, Site, Visitor, VisitorDocument
from fairlead.sites.schemas import VisitorDetail, VisitorInput
from fairlead.sites.service import emit_site_update
from fairlead.sites.summaries import build_visitor_detail

CREATE_RATE_LIMIT = RateLimit("visitors per site", max_count=1000, window_minutes=60)


async def get_visitor(uow: UnitOfWork, site: Site, visitor_id: UUID, *, lock: bool = False) -> Visitor:
    visitor = await uow.session.get(Visitor, visitor_id, with_for_update=lock)
    if visitor is None or visitor.site_id != site.id:
        raise NotFoundError(f"visitor_id={visitor_id} does not exist in site_id={site.id}")
    return visitor


async def find_open_check_in(uow: UnitOfWork, visitor: Visitor) -> CheckIn | None:
    return await uow.session.scalar(
        select(CheckIn).where(
            CheckIn.site_id == visitor.site_id, CheckIn.visitor_id == visitor.id, CheckIn.out_at.is_(None)
        )
    )


async def get_visitor_detail(uow: UnitOfWork, site: Site, *, visitor_id: UUID) -> VisitorDetail:
    visitor = await get_visitor(uow, site, visitor_id)
    return build_visitor_detail(site, visitor, await find_open_check_in(uow, visitor), uow.now)


def update_search_columns(visitor: Visitor) -> None:
    document_types = [document.type for document in visitor.documents]
    visitor.search_text = normalize_text(visitor.name, visitor.company, visitor.service, *document_types)
    # Transliteration can lengthen a name beyond the size of a B-tree entry.
    visitor.sort_name = normalize_text(visitor.name)[:MAX_SHORT_TEXT_LENGTH]


async def save_visitor(uow: UnitOfWork, site: Site, visitor: Visitor) -> VisitorDetail:
    update_search_columns(visitor)
    uow.session.add(visitor)
    await uow.session.flush()
    await emit_site_update(uow, site)
    return await get_visitor_detail(uow, site, visitor_id=visitor.id)


def apply_visitor_input(visitor: Visitor, details: VisitorInput) -> None:
    visitor.name = details.name
    visitor.company = details.company
    visitor.service = details.service
    visitor.phone = normalize_phone(details.phone, field="phone") if details.phone else ""
    visitor.documents = [
        *(document for document in visitor.documents if document.verified),
        *(
            VisitorDocument(type=entry.type, expiry=entry.expiry, verified=False)
            for entry in details.documents
        ),
    ]


async def create_visitor(uow: UnitOfWork, site: Site, *, details: VisitorInput) -> VisitorDetail:
    await uow.enforce_rate_limit(CREATE_RATE_LIMIT, site.id)
    visitor = Visitor(site_id=site.id, created_at=uow.now)
    apply_visitor_input(visitor, details)
    return await save_visitor(uow, site, visitor)


async def update_visitor(
    uow: UnitOfWork, site: Site, *, visitor_id: UUID, details: VisitorInput
) -> VisitorDetail:
    visitor = await get_visitor(uow, site, visitor_id, lock=True)
    apply_visitor_input(visitor, details)
    return await save_visitor(uow, site, visitor)


async def archive_visitor(uow: UnitOfWork, site: Site, *, visitor_id: UUID) -> VisitorDetail:
    visitor = await get_visitor(uow, site, visitor_id, lock=True)
    if await find_open_check_in(uow, visitor):
        raise VisitorOnSiteError(f"visitor_id={visitor_id} has an open check-in")
    visitor.archived_at = uow.now
    return await save_visitor(uow, site, visitor)


async def restore_visitor(uow: UnitOfWork, site: Site, *, visitor_id: UUID) -> VisitorDetail:
    visitor = await get_visitor(uow, site, visitor_id, lock=True)
    visitor.archived_at = None
    return await save_visitor(uow, site, visitor)
