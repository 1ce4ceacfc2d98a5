from datetime import datetime
from uuid import UUID

from fairlead.core.schemas import ApiModel, LongText
from fairlead.moderation.models import ReportReason, ReportTargetType
from fairlead.profiles.schemas import UserSummary


class ReportRequest(ApiModel):
    target_type: ReportTargetType
    # For a profile, the user id.
    target_id: UUID
    reason: ReportReason
    details: LongText = ""


class BlockedUser(ApiModel):
    user: UserSummary
    blocked_at: datetime
