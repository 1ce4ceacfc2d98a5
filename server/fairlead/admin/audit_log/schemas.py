from datetime import datetime
from uuid import UUID

from fairlead.admin.users.schemas import AccountSummary
from fairlead.core.schemas import ApiModel


class AuditEntrySummary(ApiModel):
    id: UUID
    staff: AccountSummary
    action: str
    subject: AccountSummary | None
    note: str
    created_at: datetime
