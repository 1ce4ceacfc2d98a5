"""A profile as another user sees it."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement

from fairlead.catalog.entries import LICENSES, expand_licenses
from fairlead.contracts.models import Contract, ContractState
from fairlead.core.clock import get_local_date
from fairlead.core.database import count_rows
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential
from fairlead.credentials.queries import PRIVATE_CODES, list_verified_credentials, load_hidden_codes
from fairlead.moderation.visibility import require_visible_user
from fairlead.profiles.availability import get_availability, list_free_ranges
from fairlead.profiles.models import Profile
from fairlead.profiles.schemas import EarlierVessel, PublicProfile, VerifiedLicense
from fairlead.profiles.service import load_location_summary
from fairlead.profiles.summaries import load_user_summaries


def build_verified_licenses(credentials: Iterable[Credential]) -> list[VerifiedLicense]:
    """Return one entry per type with its latest expiry: the pinned ones first, then in catalog order."""
    by_expiry = sorted(credentials, key=lambda credential: credential.expiry or date.max)
    expiry_by_code = {credential.type: credential.expiry for credential in by_expiry}
    pinned_codes = {credential.type for credential in by_expiry if credential.pinned}
    licenses = [
        VerifiedLicense(code=code, expiry=expiry_by_code[code], pinned=code in pinned_codes)
        for code in LICENSES
        if code in expiry_by_code
    ]
    return sorted(licenses, key=lambda entry: not entry.pinned)


async def count_completed_contracts(uow: UnitOfWork, is_party: ColumnElement[bool]) -> int:
    return await count_rows(uow.session, is_party, Contract.state == ContractState.COMPLETED)


async def get_hidden_codes(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> frozenset[str]:
    """Users see their own public profile as anyone else does."""
    if viewer_id == user_id:
        return PRIVATE_CODES
    return (await load_hidden_codes(uow, viewer_id=viewer_id, user_ids=[user_id]))[user_id]


async def get_public_profile(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> PublicProfile:
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    profile = await uow.session.get_one(Profile, user_id)
    summary = (await load_user_summaries(uow, [user_id]))[user_id]
    today = get_local_date(uow.now, profile.time_zone)
    free_ranges = list_free_ranges(await get_availability(uow, user_id), today)

    hidden_codes = await get_hidden_codes(uow, viewer_id=viewer_id, user_id=user_id)
    credentials = [
        entry for entry in await list_verified_credentials(uow, profile) if entry.type not in hidden_codes
    ]
    omitted_tags = hidden_codes | expand_licenses(entry.type for entry in credentials)

    current_location_id = profile.current_location_id
    return PublicProfile(
        **dict(summary),
        headline=profile.headline,
        bio=profile.bio,
        experience_years=profile.experience_years,
        earlier_vessels=[EarlierVessel(**vessel) for vessel in profile.earlier_vessels],
        home_port=await load_location_summary(uow, profile.home_location_id),
        current_port=await load_location_summary(uow, current_location_id) if current_location_id else None,
        xp=profile.xp,
        completed_job_count=await count_completed_contracts(uow, Contract.crew_id == user_id),
        completed_hire_count=await count_completed_contracts(uow, Contract.employer_id == user_id),
        verified_licenses=build_verified_licenses(credentials),
        self_declared_licenses=[code for code in profile.license_tags if code not in omitted_tags],
        free_ranges=free_ranges,
        available_now=bool(free_ranges) and free_ranges[0].start == today,
    )
