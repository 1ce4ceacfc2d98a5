from uuid import UUID

from fairlead.catalog.service import resolve_location
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.verification import lock_holder, resubmit_ids
from fairlead.files.service import delete_file, store_photo
from fairlead.profiles.models import Profile
from fairlead.profiles.schemas import CurrentUser, ProfileUpdate
from fairlead.profiles.search_columns import refresh_search_columns
from fairlead.profiles.service import get_current_user
from fairlead.profiles.standing import lock_profile
from fairlead.rewards.models import XpReason
from fairlead.rewards.service import award_xp

PROFILE_PHOTO_EDGE_PIXELS = 640


async def reward_completion(uow: UnitOfWork, profile: Profile) -> None:
    if not profile.missing_fields:
        await award_xp(uow, user_id=profile.user_id, reason=XpReason.PROFILE_COMPLETE, source=profile.user_id)


async def apply_update(uow: UnitOfWork, profile: Profile, update: ProfileUpdate) -> None:
    for field, value in update.model_dump(
        exclude_none=True, exclude={"home_port", "current_port"}, by_alias=False
    ).items():
        setattr(profile, field, value)
    if "experience_years" in update.model_fields_set:
        profile.experience_years = update.experience_years

    if update.home_port:
        profile.home_location_id = (await resolve_location(uow, update.home_port)).id
    if update.current_port:
        profile.current_location_id = (await resolve_location(uow, update.current_port)).id
    elif "current_port" in update.model_fields_set:
        profile.current_location_id = None


async def update_profile(uow: UnitOfWork, *, user_id: UUID, update: ProfileUpdate) -> CurrentUser:
    profile = await lock_holder(uow, user_id)
    previous_name = profile.name
    await apply_update(uow, profile, update)
    if profile.name != previous_name:
        await resubmit_ids(uow, profile)
    await refresh_search_columns(uow, profile)
    await reward_completion(uow, profile)
    return await get_current_user(uow, user_id)


async def replace_photo(uow: UnitOfWork, *, user_id: UUID, photo_id: UUID | None) -> CurrentUser:
    profile = await lock_profile(uow, user_id)
    previous_photo_id, profile.photo_id = profile.photo_id, photo_id
    if previous_photo_id:
        await delete_file(uow, previous_photo_id)
    await reward_completion(uow, profile)
    return await get_current_user(uow, user_id)


async def upload_photo(uow: UnitOfWork, *, user_id: UUID, content: bytes) -> CurrentUser:
    photo = await store_photo(
        uow, owner_id=user_id, content=content, is_private=False, max_edge_pixels=PROFILE_PHOTO_EDGE_PIXELS
    )
    return await replace_photo(uow, user_id=user_id, photo_id=photo.id)


async def remove_profile_content(uow: UnitOfWork, user_id: UUID) -> None:
    """Clear the free text and the photo of a profile, other than its name."""
    await update_profile(uow, user_id=user_id, update=ProfileUpdate(headline="", bio="", earlier_vessels=[]))
    await replace_photo(uow, user_id=user_id, photo_id=None)
