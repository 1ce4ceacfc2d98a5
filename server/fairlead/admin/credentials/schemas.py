from datetime import date, datetime
from uuid import UUID

from fairlead.admin.users.schemas import AccountSummary
from fairlead.core.schemas import ApiModel
from fairlead.credentials.models import CredentialState


class CredentialQueueItem(ApiModel):
    id: UUID
    # A decision sends it back, and is refused if the holder's name changed in between.
    version: int
    holder: AccountSummary
    type: str
    expiry: date | None
    state: CredentialState
    reviewer_note: str | None
    content_type: str
    size_bytes: int
    submitted_at: datetime
    reviewed_at: datetime | None
