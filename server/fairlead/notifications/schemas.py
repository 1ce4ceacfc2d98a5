from datetime import datetime
from uuid import UUID

from fairlead.core.schemas import ApiModel
from fairlead.notifications.models import NotificationSubject


class NotificationSummary(ApiModel):
    id: UUID
    subject: NotificationSubject
    subject_id: UUID | None
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None
