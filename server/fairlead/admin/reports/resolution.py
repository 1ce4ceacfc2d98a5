from collections.abc import Awaitable, Callable
from uuid import UUID

from fairlead.admin.reports.schemas import ReportAction
from fairlead.admin.users.suspension import update_suspension
from fairlead.audit.service import record_audit_entry
from fairlead.chat.service import remove_message
from fairlead.communities.service import remove_community_content
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.removal import remove_comment, remove_post
from fairlead.jobs.service import remove_job
from fairlead.moderation.errors import OwnReportError
from fairlead.moderation.models import Report, ReportState, ReportTargetType
from fairlead.moderation.reports import close_reports_of_target
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.organizations.removal import remove_organization_content
from fairlead.profiles.editing import remove_profile_content
from fairlead.reviews.service import remove_review

OUTCOME_BY_ACTION = {
    ReportAction.DISMISS: ReportState.DISMISSED,
    ReportAction.REMOVE_CONTENT: ReportState.CONTENT_REMOVED,
    ReportAction.SUSPEND_USER: ReportState.USER_SUSPENDED,
}

REMOVER_BY_TARGET_TYPE: dict[ReportTargetType, Callable[[UnitOfWork, UUID], Awaitable[None]]] = {
    ReportTargetType.PROFILE: remove_profile_content,
    ReportTargetType.ORGANIZATION: remove_organization_content,
    ReportTargetType.JOB: remove_job,
    ReportTargetType.COMMUNITY: remove_community_content,
    ReportTargetType.POST: remove_post,
    ReportTargetType.COMMENT: remove_comment,
    ReportTargetType.REVIEW: remove_review,
    ReportTargetType.MESSAGE: remove_message,
}

# The users' words for what is removed, where they differ from the target type.
CONTENT_LABELS = {
    ReportTargetType.PROFILE: "profile text and photo",
    ReportTargetType.ORGANIZATION: "page’s text and photo",
    ReportTargetType.COMMUNITY: "community’s name and description",
}


async def remove_reported_content(uow: UnitOfWork, report: Report) -> None:
    await REMOVER_BY_TARGET_TYPE[report.target_type](uow, report.target_id)
    await notify_user(
        uow,
        user_id=report.author_id,
        subject=NotificationSubject.MODERATION,
        title=f"We removed your {CONTENT_LABELS.get(report.target_type, report.target_type)}",
        body=f"It broke Fairlead’s terms. If you disagree, write to {uow.runtime.settings.support_email}.",
    )


async def notify_reporter(uow: UnitOfWork, report: Report) -> None:
    is_dismissed = report.state is ReportState.DISMISSED
    finding = "We found nothing that breaks our terms." if is_dismissed else "We removed what you reported."
    await notify_user(
        uow,
        user_id=report.reporter_id,
        subject=NotificationSubject.MODERATION,
        title="We reviewed your report",
        body=f"{finding} Thank you for telling us.",
    )


async def resolve_report(
    uow: UnitOfWork, *, staff_id: UUID, report_id: UUID, action: ReportAction, note: str
) -> None:
    report = await uow.session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    if staff_id in (report.author_id, report.reporter_id):
        raise OwnReportError(f"staff_id={staff_id} is the author or reporter of report_id={report_id}")

    closed_reports = await close_reports_of_target(uow, report, OUTCOME_BY_ACTION[action])
    record_audit_entry(
        uow,
        staff_id=staff_id,
        action=f"report.{action}",
        target_id=report.id,
        subject_id=report.author_id,
        note=note,
    )
    # The suspension precedes the removal because contracts are locked before any other row.
    if action is ReportAction.SUSPEND_USER:
        await update_suspension(uow, staff_id=staff_id, user_id=report.author_id, suspended=True, note=note)
    if action is not ReportAction.DISMISS:
        await remove_reported_content(uow, report)
    for closed_report in closed_reports:
        await notify_reporter(uow, closed_report)
