"""The check-ins that began in a date range, as pages and as CSV."""

from collections.abc import AsyncIterator
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select

from fairlead.core.clock import get_day_end, get_day_start
from fairlead.core.csv_export import BYTE_ORDER_MARK, format_csv_rows
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.sites.errors import InvalidLogRangeError
from fairlead.sites.models import CheckIn, Site
from fairlead.sites.schemas import CheckInSummary, LogRange
from fairlead.sites.summaries import build_check_in_summary

CSV_COLUMNS = ("visitor", "company", "role", "in", "out")
EXPORT_BATCH_SIZE = 1000


def build_range_condition(site: Site, log_range: LogRange) -> ColumnElement[bool]:
    if log_range.end < log_range.start:
        raise InvalidLogRangeError(f"end={log_range.end} is before start={log_range.start}", field="end")
    return and_(
        CheckIn.site_id == site.id,
        CheckIn.in_at >= get_day_start(log_range.start, site.time_zone),
        CheckIn.in_at < get_day_end(log_range.end, site.time_zone),
    )


async def list_check_ins(
    uow: UnitOfWork, site: Site, *, log_range: LogRange, page: PageRequest
) -> Page[CheckInSummary]:
    statement = select(CheckIn).where(build_range_condition(site, log_range))
    rows, next_cursor = await fetch_page(uow.session, statement, page, sort_keys=[CheckIn.in_at, CheckIn.id])
    check_ins = [build_check_in_summary(site, row.CheckIn, uow.now) for row in rows]
    return Page(items=check_ins, next_cursor=next_cursor)


def format_site_time(site: Site, instant: datetime | None) -> str:
    return instant.astimezone(ZoneInfo(site.time_zone)).isoformat(timespec="seconds") if instant else ""


async def generate_csv_chunks(
    runtime: Runtime, site: Site, condition: ColumnElement[bool]
) -> AsyncIterator[str]:
    """Read each batch in its own session, so that a slow download holds no database connection."""
    yield BYTE_ORDER_MARK + format_csv_rows([CSV_COLUMNS])
    columns = select(CheckIn.visitor_name, CheckIn.company, CheckIn.role, CheckIn.in_at, CheckIn.out_at)
    cursor = None
    while True:
        async with runtime.create_session() as session:
            rows, cursor = await fetch_page(
                session,
                columns.where(condition),
                PageRequest(cursor=cursor, limit=EXPORT_BATCH_SIZE),
                sort_keys=[CheckIn.in_at, CheckIn.id],
                descending=False,
            )
        yield format_csv_rows(
            (name, company, role, format_site_time(site, in_at), format_site_time(site, out_at))
            for name, company, role, in_at, out_at, *_ in rows
        )
        if cursor is None:
            return


def export_check_ins(uow: UnitOfWork, site: Site, *, log_range: LogRange) -> AsyncIterator[str]:
    """Validate `log_range` at once, and return chunks that can be read after `uow` has ended."""
    return generate_csv_chunks(uow.runtime, site, build_range_condition(site, log_range))
