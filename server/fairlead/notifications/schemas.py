from datetime import datetime
from typing import Annotated
from uuid import UUID

from fairlead.core.schemas import ApiModel, constrain_text
from fairlead.notifications.models import NotificationSubject


class NotificationSummary(ApiModel):
    id: UUID
    subject: NotificationSubject
    subject_id: UUID | None
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class UnreadCounts(ApiModel):
    messages: int
    notifications: int


class PushTokenInput(ApiModel):
    token: Annotated[str, constrain_text(min_length=1, max_length=4096)]
