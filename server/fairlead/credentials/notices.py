from fairlead.catalog.entries import LICENSES
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user


async def notify_holder(
    uow: UnitOfWork, credential: Credential, *, outcome: str, body: str, by_email_or_sms: bool = False
) -> None:
    """The title is the credential's label followed by `outcome`, such as "ENG1 approved"."""
    await notify_user(
        uow,
        user_id=credential.user_id,
        subject=NotificationSubject.CREDENTIALS,
        subject_id=credential.id,
        title=f"{LICENSES[credential.type].label} {outcome}",
        body=body,
        by_email_or_sms=by_email_or_sms,
    )
