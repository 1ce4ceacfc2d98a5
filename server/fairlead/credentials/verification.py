"""Keeps a profile's verified mark and searchable licenses in step with its credentials."""

from uuid import UUID

from sqlalchemy import select

from fairlead.catalog.entries import ID_CODES
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.credentials.queries import list_user_credentials, list_verified_credentials
from fairlead.profiles.models import Profile
from fairlead.profiles.search_columns import refresh_search_columns
from fairlead.profiles.standing import lock_profile, set_verified
from fairlead.rewards.service import award_badges


async def lock_holder(uow: UnitOfWork, user_id: UUID) -> Profile:
    """Lock the credentials of `user_id` and then the profile, which is the nightly tasks' lock order."""
    await uow.session.execute(
        select(Credential.id).where(Credential.user_id == user_id).order_by(Credential.id).with_for_update()
    )
    return await lock_profile(uow, user_id)


async def refresh_verification(uow: UnitOfWork, profile: Profile) -> None:
    """Call after a credential of the locked `profile` changes state or is deleted."""
    credentials = await list_verified_credentials(uow, profile)
    set_verified(profile, verified=any(credential.type in ID_CODES for credential in credentials))
    await refresh_search_columns(uow, profile)
    if profile.verified:
        await award_badges(uow, profile.user_id)


async def resubmit_ids(uow: UnitOfWork, profile: Profile) -> None:
    """Return the approved IDs of the locked `profile` to the queue, because its name has changed."""
    for credential in await list_user_credentials(uow, profile.user_id):
        credential.version += 1
        if credential.type in ID_CODES and credential.state == CredentialState.APPROVED:
            credential.state = CredentialState.PENDING
            credential.submitted_at = uow.now
            credential.reviewed_at = None
    await refresh_verification(uow, profile)
