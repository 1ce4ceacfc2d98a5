from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task, process_due_rows
from fairlead.credentials.expiry import expire_credential, send_expiry_notice
from fairlead.credentials.models import Credential, CredentialState
from fairlead.credentials.service import EXPIRY_NOTICE_DAYS


async def expire_credentials(runtime: Runtime) -> None:
    # The UTC date is included because it is already over for holders far enough east.
    due_credentials = select(Credential).where(
        Credential.state.in_([CredentialState.APPROVED, CredentialState.PENDING]),
        Credential.expiry <= runtime.clock.now().date(),
    )
    await process_due_rows(runtime, due_credentials, expire_credential)


async def send_expiry_notices(runtime: Runtime) -> None:
    renewal = aliased(Credential)
    due_credentials = select(Credential).where(
        Credential.state == CredentialState.APPROVED,
        Credential.expiry <= runtime.clock.now().date() + timedelta(days=EXPIRY_NOTICE_DAYS),
        Credential.expiry_notice_at.is_(None),
        ~exists().where(renewal.replaces_id == Credential.id, renewal.state == CredentialState.PENDING),
    )
    await process_due_rows(runtime, due_credentials, send_expiry_notice)


NIGHTLY_TASKS: list[Task] = [expire_credentials, send_expiry_notices]
