"""What a holder does with their own credentials."""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from fairlead.core.clock import get_local_date
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import MAX_PAGE_SIZE, Page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.errors import (
    CredentialNotPinnableError,
    ExpiryInPastError,
    PinningLockedError,
    TooManyCredentialsError,
    TooManyPinsError,
)
from fairlead.credentials.models import Credential, CredentialState
from fairlead.credentials.queries import PRIVATE_CODES, list_user_credentials
from fairlead.credentials.schemas import CredentialInput, OwnCredential
from fairlead.credentials.verification import lock_holder, refresh_verification
from fairlead.files.models import StoredFile
from fairlead.files.service import delete_file, store_document
from fairlead.profiles.models import Profile
from fairlead.rewards.rules import PINNED_CREDENTIALS_LEVEL

EXPIRY_NOTICE_DAYS = 30
# A user's credentials always fit one page.
MAX_CREDENTIAL_COUNT = MAX_PAGE_SIZE
MAX_PINNED_COUNT = 5


def is_pinnable(credential: Credential, today: date) -> bool:
    return credential.is_verified_on(today) and credential.type not in PRIVATE_CODES


def build_own_credential(credential: Credential, content_type: str, today: date) -> OwnCredential:
    days_left = (credential.expiry - today).days if credential.expiry else None
    # The nightly task may not have run yet.
    is_lapsed = credential.state == CredentialState.APPROVED and not credential.covers_date(today)
    return OwnCredential(
        id=credential.id,
        type=credential.type,
        expiry=credential.expiry,
        days_left=days_left,
        expires_soon=days_left is not None and 0 <= days_left <= EXPIRY_NOTICE_DAYS,
        state=CredentialState.EXPIRED if is_lapsed else credential.state,
        reviewer_note=credential.reviewer_note,
        submitted_at=credential.submitted_at,
        reviewed_at=credential.reviewed_at,
        replaces_id=credential.replaces_id,
        pinned=credential.pinned,
        pinnable=is_pinnable(credential, today),
        file_url=f"/api/credentials/{credential.id}/file",
        content_type=content_type,
    )


def require_current_expiry(expiry: date | None, today: date) -> None:
    if expiry is not None and expiry < today:
        raise ExpiryInPastError(f"expiry={expiry} is before the holder's date {today}", field="expiry")


async def get_own_credential(uow: UnitOfWork, *, user_id: UUID, credential_id: UUID) -> Credential:
    credential = await uow.session.get(Credential, credential_id)
    if credential is None or credential.user_id != user_id:
        raise NotFoundError(f"credential_id={credential_id} does not exist")
    return credential


async def get_own_file(uow: UnitOfWork, *, user_id: UUID, credential_id: UUID) -> StoredFile:
    credential = await get_own_credential(uow, user_id=user_id, credential_id=credential_id)
    return await uow.session.get_one(StoredFile, credential.file_id)


async def list_own_credentials(uow: UnitOfWork, user_id: UUID) -> Page[OwnCredential]:
    profile = await uow.session.get_one(Profile, user_id)
    today = get_local_date(uow.now, profile.time_zone)
    rows = await uow.session.execute(
        select(Credential, StoredFile.content_type)
        .join(StoredFile)
        .where(Credential.user_id == user_id)
        .order_by(Credential.submitted_at.desc(), Credential.id.desc())
    )
    items = [build_own_credential(credential, content_type, today) for credential, content_type in rows]
    return Page(items=items, next_cursor=None)


async def remove_credential(uow: UnitOfWork, credential: Credential) -> None:
    await uow.session.delete(credential)
    await uow.session.flush()
    await delete_file(uow, credential.file_id)


async def prepare_replacement(uow: UnitOfWork, replaced: Credential, today: date) -> UUID | None:
    """Delete what a new upload supersedes at once, and return the id of the credential that it renews.

    A verified credential stays until its renewal is approved, so that renewing costs no verification.
    """
    if not replaced.is_verified_on(today):
        await remove_credential(uow, replaced)
        return replaced.replaces_id
    earlier_renewal = await uow.session.scalar(select(Credential).filter_by(replaces_id=replaced.id))
    if earlier_renewal:
        await remove_credential(uow, earlier_renewal)
    return replaced.id


async def upload_credential(
    uow: UnitOfWork, *, user_id: UUID, details: CredentialInput, content: bytes
) -> OwnCredential:
    stored_file = await store_document(uow, owner_id=user_id, content=content)
    profile = await lock_holder(uow, user_id)
    today = get_local_date(uow.now, profile.time_zone)
    require_current_expiry(details.expiry, today)

    replaces_id = None
    if details.replaces_id:
        replaced = await get_own_credential(uow, user_id=user_id, credential_id=details.replaces_id)
        replaces_id = await prepare_replacement(uow, replaced, today)
        await refresh_verification(uow, profile)
    if len(await list_user_credentials(uow, user_id)) >= MAX_CREDENTIAL_COUNT:
        raise TooManyCredentialsError(f"user_id={user_id} already has {MAX_CREDENTIAL_COUNT} credentials")

    credential = Credential(
        user_id=user_id,
        type=details.type,
        file_id=stored_file.id,
        expiry=details.expiry,
        state=CredentialState.PENDING,
        submitted_at=uow.now,
        replaces_id=replaces_id,
    )
    uow.session.add(credential)
    await uow.session.flush()
    return build_own_credential(credential, stored_file.content_type, today)


async def delete_credential(uow: UnitOfWork, *, user_id: UUID, credential_id: UUID) -> None:
    profile = await lock_holder(uow, user_id)
    await remove_credential(uow, await get_own_credential(uow, user_id=user_id, credential_id=credential_id))
    await refresh_verification(uow, profile)


async def delete_user_credentials(uow: UnitOfWork, user_id: UUID) -> None:
    profile = await lock_holder(uow, user_id)
    for credential in await list_user_credentials(uow, user_id):
        await remove_credential(uow, credential)
    await refresh_verification(uow, profile)


async def pin_credential(uow: UnitOfWork, *, user_id: UUID, credential_id: UUID) -> None:
    profile = await lock_holder(uow, user_id)
    credential = await get_own_credential(uow, user_id=user_id, credential_id=credential_id)
    if profile.level < PINNED_CREDENTIALS_LEVEL:
        raise PinningLockedError(f"level={profile.level} is below {PINNED_CREDENTIALS_LEVEL}")
    if not is_pinnable(credential, get_local_date(uow.now, profile.time_zone)):
        raise CredentialNotPinnableError(f"credential_id={credential_id} is not a verified certificate")
    pinned_count = sum(entry.pinned for entry in await list_user_credentials(uow, user_id))
    if pinned_count >= MAX_PINNED_COUNT and not credential.pinned:
        raise TooManyPinsError(f"user_id={user_id} already has {MAX_PINNED_COUNT} pinned credentials")
    credential.pinned = True


async def unpin_credential(uow: UnitOfWork, *, user_id: UUID, credential_id: UUID) -> None:
    await lock_holder(uow, user_id)
    credential = await get_own_credential(uow, user_id=user_id, credential_id=credential_id)
    credential.pinned = False
