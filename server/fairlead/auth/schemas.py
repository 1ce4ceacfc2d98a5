from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fairlead.core.schemas import ApiModel, ShortText, constrain_text

OneTimeCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class Channel(StrEnum):
    EMAIL = "email"
    PHONE = "phone"


class CodeRequest(ApiModel):
    channel: Channel
    recipient: Annotated[str, constrain_text(min_length=1, max_length=254)]


class CodeReceipt(ApiModel):
    recipient: str
    expires_at: datetime
    resend_at: datetime


class SignInRequest(CodeRequest):
    code: OneTimeCode
    device_name: ShortText = ""


class SessionToken(ApiModel):
    token: str
    # The bearer token of later sign-in requests from this device. It grants no access.
    device_token: str
    user_id: UUID


class ReferralCode(ApiModel):
    code: str


class PublicConfig(ApiModel):
    sign_in_channels: list[Channel]
    terms_url: str
    privacy_url: str
    support_email: str
