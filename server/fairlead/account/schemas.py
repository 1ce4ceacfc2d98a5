from datetime import datetime
from uuid import UUID

from fairlead.auth.schemas import CodeRequest, OneTimeCode
from fairlead.core.schemas import ApiModel


class AccountSettings(ApiModel):
    email_notices: bool


class SignInAddressInput(CodeRequest):
    code: OneTimeCode
    # The code sent to the primary address (the email, else the phone), when this change displaces it.
    current_code: OneTimeCode | None = None


class SignedInDevice(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class DeletionStatus(ApiModel):
    unsettled_contract_count: int
