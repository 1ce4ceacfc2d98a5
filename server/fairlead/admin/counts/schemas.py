from datetime import datetime

from fairlead.core.schemas import ApiModel


class QueueCounts(ApiModel):
    """The number of items that wait for staff in each queue."""

    credentials: int
    disputes: int
    reports: int
    payments: int
    oldest_credential_at: datetime | None
