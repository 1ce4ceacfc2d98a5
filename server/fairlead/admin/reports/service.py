from uuid import UUID

from sqlalchemy import select

from fairlead.admin.reports.schemas import ReportQueueItem
from fairlead.admin.users.summaries import load_account_summaries
from fairlead.audit.service import record_audit_entry
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.models import StoredFile
from fairlead.moderation.models import Report, ReportState


async def list_reports(uow: UnitOfWork, *, state: ReportState, page: PageRequest) -> Page[ReportQueueItem]:
    """List open reports oldest first, and resolved ones newest first."""
    rows, next_cursor = await fetch_page(
        uow.session,
        select(Report).filter_by(state=state),
        page,
        sort_keys=[Report.created_at, Report.id],
        descending=state is not ReportState.OPEN,
    )
    reports = [row.Report for row in rows]
    accounts = await load_account_summaries(
        uow, (user_id for report in reports for user_id in (report.reporter_id, report.author_id))
    )
    items = [
        ReportQueueItem(
            id=report.id,
            reporter=accounts[report.reporter_id],
            author=accounts[report.author_id],
            target_type=report.target_type,
            reason=report.reason,
            details=report.details,
            content_text=report.content_text,
            content_photo_url=f"/api/admin/reports/{report.id}/photo" if report.content_photo_id else None,
            state=report.state,
            created_at=report.created_at,
            resolved_at=report.resolved_at,
        )
        for report in reports
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_reported_photo(uow: UnitOfWork, *, staff_id: UUID, report_id: UUID) -> StoredFile:
    """A post's photo is private to its audience, so staff read it only through a report."""
    report = await uow.session.get(Report, report_id)
    if report is None or report.content_photo_id is None:
        raise NotFoundError(f"report_id={report_id} has no photo")
    record_audit_entry(
        uow, staff_id=staff_id, action="report.view_photo", target_id=report_id, subject_id=report.author_id
    )
    return await uow.session.get_one(StoredFile, report.content_photo_id)
