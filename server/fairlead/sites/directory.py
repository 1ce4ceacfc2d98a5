"""Searches the visitors of a site."""

from sqlalchemy import ColumnElement, Select, and_, func, select

from fairlead.core.database import count_rows
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text, normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.sites.models import CheckIn, Site, Visitor, VisitorDocument
from fairlead.sites.schemas import VisitorDetail, VisitorFilterOptions, VisitorFilters
from fairlead.sites.service import get_site_date
from fairlead.sites.summaries import build_visitor_detail

MAX_FILTER_OPTION_COUNT = 200


def build_filter_conditions(
    uow: UnitOfWork, site: Site, filters: VisitorFilters
) -> list[ColumnElement[bool]]:
    conditions = [
        Visitor.site_id == site.id,
        Visitor.archived_at.is_not(None) if filters.archived else Visitor.archived_at.is_(None),
        match_search_text(Visitor.search_text, filters.query),
    ]
    if filters.company:
        conditions.append(Visitor.company == filters.company)
    if filters.service:
        conditions.append(Visitor.service == filters.service)
    if filters.document:
        conditions.append(Visitor.documents.any(VisitorDocument.type == filters.document))
    if filters.expired:
        conditions.append(Visitor.documents.any(VisitorDocument.expiry < get_site_date(uow, site)))
    return conditions


async def search_visitors(
    uow: UnitOfWork, site: Site, *, filters: VisitorFilters, page: PageRequest
) -> Page[VisitorDetail]:
    is_open_check_in = and_(
        CheckIn.site_id == site.id, CheckIn.visitor_id == Visitor.id, CheckIn.out_at.is_(None)
    )
    statement = (
        select(Visitor, CheckIn)
        .outerjoin(CheckIn, is_open_check_in)
        .where(*build_filter_conditions(uow, site, filters))
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Visitor.sort_name, Visitor.id], descending=False
    )
    visitors = [build_visitor_detail(site, row.Visitor, row.CheckIn, uow.now) for row in rows]
    return Page(items=visitors, next_cursor=next_cursor)


async def list_frequent_values(uow: UnitOfWork, statement: Select[str]) -> list[str]:
    """Return the most frequent non-empty values of the one column of `statement`, sorted."""
    [column] = statement.selected_columns
    values = await uow.session.scalars(
        statement.where(column != "")
        .group_by(column)
        .order_by(func.count().desc())
        .limit(MAX_FILTER_OPTION_COUNT)
    )
    return sorted(values, key=normalize_text)


async def get_filter_options(uow: UnitOfWork, site: Site) -> VisitorFilterOptions:
    is_listed = and_(Visitor.site_id == site.id, Visitor.archived_at.is_(None))
    return VisitorFilterOptions(
        visitor_count=await count_rows(uow.session, is_listed),
        companies=await list_frequent_values(uow, select(Visitor.company).where(is_listed)),
        services=await list_frequent_values(uow, select(Visitor.service).where(is_listed)),
        document_types=await list_frequent_values(
            uow, select(VisitorDocument.type).join(Visitor).where(is_listed)
        ),
    )
