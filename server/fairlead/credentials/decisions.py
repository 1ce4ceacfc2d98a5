"""What staff do with credentials. Each function writes its audit entry; the caller checks the staff role."""

from uuid import UUID

from sqlalchemy import select

from fairlead.audit.service import record_audit_entry
from fairlead.catalog.entries import ID_CODES, LICENSES
from fairlead.core.clock import get_local_date
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.errors import CredentialChangedError, CredentialNotPendingError, OwnCredentialError
from fairlead.credentials.models import Credential, CredentialState
from fairlead.credentials.notices import notify_holder
from fairlead.credentials.schemas import CredentialApproval, CredentialRejection
from fairlead.credentials.service import remove_credential, require_current_expiry
from fairlead.credentials.verification import lock_holder, refresh_verification
from fairlead.files.models import StoredFile
from fairlead.profiles.models import Profile


async def get_credential(uow: UnitOfWork, credential_id: UUID) -> Credential:
    credential = await uow.session.scalar(
        select(Credential).filter_by(id=credential_id).execution_options(populate_existing=True)
    )
    if credential is None:
        raise NotFoundError(f"credential_id={credential_id} does not exist")
    return credential


def record_action(uow: UnitOfWork, staff_id: UUID, credential: Credential, verb: str, note: str) -> None:
    record_audit_entry(
        uow,
        staff_id=staff_id,
        action=f"credential.{verb}",
        target_id=credential.id,
        subject_id=credential.user_id,
        note=note,
    )


def describe_credential(credential: Credential) -> str:
    label = LICENSES[credential.type].label
    expiry = credential.expiry
    return f"{label}, expires {expiry.day} {expiry:%b %Y}" if expiry else f"{label}, no expiry"


async def get_file_for_review(uow: UnitOfWork, *, staff_id: UUID, credential_id: UUID) -> StoredFile:
    credential = await get_credential(uow, credential_id)
    record_action(uow, staff_id, credential, "view", LICENSES[credential.type].label)
    return await uow.session.get_one(StoredFile, credential.file_id)


async def lock_for_decision(
    uow: UnitOfWork, *, staff_id: UUID, credential_id: UUID, version: int
) -> tuple[Credential, Profile]:
    profile = await lock_holder(uow, (await get_credential(uow, credential_id)).user_id)
    # The credential may have been decided or deleted while this transaction waited for the lock.
    credential = await get_credential(uow, credential_id)
    if credential.user_id == staff_id:
        raise OwnCredentialError(f"credential_id={credential_id} belongs to staff_id={staff_id}")
    if credential.state != CredentialState.PENDING:
        raise CredentialNotPendingError(f"credential_id={credential_id} has state={credential.state}")
    if credential.version != version:
        raise CredentialChangedError(f"version={version} is not the latest version ({credential.version})")
    return credential, profile


async def remove_renewed_credential(uow: UnitOfWork, renewal: Credential) -> None:
    """Delete the credential that the approved `renewal` replaces, unless their types differ."""
    replaced = await uow.session.get(Credential, renewal.replaces_id) if renewal.replaces_id else None
    renewal.replaces_id = None
    if replaced and replaced.type == renewal.type:
        renewal.pinned = replaced.pinned
        await remove_credential(uow, replaced)


async def approve_credential(
    uow: UnitOfWork, *, staff_id: UUID, credential_id: UUID, approval: CredentialApproval
) -> Credential:
    credential, profile = await lock_for_decision(
        uow, staff_id=staff_id, credential_id=credential_id, version=approval.version
    )
    require_current_expiry(approval.expiry, get_local_date(uow.now, profile.time_zone))

    submitted_description = describe_credential(credential)
    credential.type = approval.type
    credential.expiry = approval.expiry
    credential.state = CredentialState.APPROVED
    credential.reviewed_at = uow.now
    note = describe_credential(credential)
    if note != submitted_description:
        note += f" (submitted as {submitted_description})"
        credential.expiry_notice_at = None
    record_action(uow, staff_id, credential, "approve", note)

    await remove_renewed_credential(uow, credential)
    await refresh_verification(uow, profile)
    is_id = credential.type in ID_CODES
    body = (
        "Your profile now shows the verified mark." if is_id else "It now counts as verified when you apply."
    )
    await notify_holder(uow, credential, outcome="approved", body=body)
    return credential


async def reject_credential(
    uow: UnitOfWork, *, staff_id: UUID, credential_id: UUID, rejection: CredentialRejection
) -> Credential:
    credential, _ = await lock_for_decision(
        uow, staff_id=staff_id, credential_id=credential_id, version=rejection.version
    )
    credential.state = CredentialState.REJECTED
    credential.reviewer_note = rejection.note
    credential.reviewed_at = uow.now
    record_action(uow, staff_id, credential, "reject", rejection.note)
    await notify_holder(uow, credential, outcome="wasn’t approved", body=rejection.note)
    return credential
