from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, update
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.models import User
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.errors import DetailsRequiredError, OwnContentError, ReportResolvedError
from fairlead.moderation.models import Report, ReportReason, ReportState
from fairlead.moderation.schemas import ReportRequest
from fairlead.moderation.targets import load_reported_content

REPORT_RATE_LIMIT = RateLimit("reports per user", max_count=30, window_minutes=60)


async def create_report(uow: UnitOfWork, *, reporter_id: UUID, request: ReportRequest) -> None:
    """File a report, unless `reporter_id` has an open one for the same target."""
    if request.reason is ReportReason.OTHER and not request.details:
        raise DetailsRequiredError("details is required when reason=other", field="details")
    await uow.enforce_rate_limit(REPORT_RATE_LIMIT, reporter_id)
    content = await load_reported_content(
        uow, target_type=request.target_type, target_id=request.target_id, reporter_id=reporter_id
    )
    if content.author_id == reporter_id:
        raise OwnContentError(f"target_id={request.target_id} belongs to reporter_id={reporter_id}")
    await uow.session.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id,
            author_id=content.author_id,
            target_type=request.target_type,
            target_id=request.target_id,
            reason=request.reason,
            details=request.details,
            content_text=content.text,
            content_photo_id=content.photo_id,
            created_at=uow.now,
        )
        .on_conflict_do_nothing()
    )


async def close_reports_of_target(uow: UnitOfWork, report: Report, outcome: ReportState) -> Sequence[Report]:
    """Close and return the open reports of `report`'s target. Of two concurrent calls, one raises."""
    result = await uow.session.scalars(
        update(Report)
        .filter_by(target_id=report.target_id, target_type=report.target_type, state=ReportState.OPEN)
        .values(state=outcome, resolved_at=uow.now)
        .returning(Report)
    )
    closed_reports = result.all()
    if report not in closed_reports:
        raise ReportResolvedError(f"report_id={report.id} is not open")
    return closed_reports


async def delete_resolved_reports(uow: UnitOfWork, user_condition: ColumnElement[bool]) -> None:
    """Delete the resolved reports by or about the users who match `user_condition`.

    An open report stays for staff to decide, with its copy of the reported text.
    """
    is_party = or_(Report.author_id == User.id, Report.reporter_id == User.id)
    await uow.session.execute(
        delete(Report).where(Report.state != ReportState.OPEN, is_party, user_condition)
    )
