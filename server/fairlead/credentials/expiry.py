"""Expiry follows the holder's calendar date. Each function takes a locked credential."""

from fairlead.core.clock import get_local_date
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.credentials.notices import notify_holder
from fairlead.credentials.verification import refresh_verification
from fairlead.profiles.standing import lock_profile


async def expire_credential(uow: UnitOfWork, credential: Credential) -> None:
    profile = await lock_profile(uow, credential.user_id)
    if credential.covers_date(get_local_date(uow.now, profile.time_zone)):
        return

    was_verified = profile.verified
    credential.state = CredentialState.EXPIRED
    credential.pinned = False
    await refresh_verification(uow, profile)
    if was_verified and not profile.verified:
        body = "Upload a current ID to get your verified mark back."
    else:
        body = "It no longer counts as verified. Upload the renewal when you have it."
    await notify_holder(uow, credential, outcome="has expired", body=body, by_email_or_sms=True)


async def send_expiry_notice(uow: UnitOfWork, credential: Credential) -> None:
    credential.expiry_notice_at = uow.now
    expiry_text = f"{credential.expiry:%d %B}".lstrip("0")
    await notify_holder(
        uow,
        credential,
        outcome=f"expires on {expiry_text}",
        body="Upload the renewal before then to keep it verified.",
        by_email_or_sms=True,
    )
