from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fairlead.admin.users.schemas import AccountLink, AccountSummary
from fairlead.core.schemas import ApiModel, RequiredLongText
from fairlead.moderation.models import ReportReason, ReportState, ReportTargetType


class ReportAction(StrEnum):
    DISMISS = "dismiss"
    REMOVE_CONTENT = "remove_content"
    # Also removes the content, which would otherwise outlast the report.
    SUSPEND_USER = "suspend_user"


class ReportResolution(ApiModel):
    action: ReportAction
    note: RequiredLongText


class ReportQueueItem(ApiModel):
    id: UUID
    reporter: AccountLink
    author: AccountSummary
    target_type: ReportTargetType
    reason: ReportReason
    details: str
    content_text: str
    content_photo_url: str | None
    state: ReportState
    created_at: datetime
    resolved_at: datetime | None
