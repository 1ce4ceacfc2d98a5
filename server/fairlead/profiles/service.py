from uuid import UUID

from fairlead.auth import service as auth_service
from fairlead.auth.models import Mode, User
from fairlead.catalog.models import Location
from fairlead.catalog.schemas import LocationSummary
from fairlead.catalog.service import resolve_location
from fairlead.core.clock import get_local_date
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.schemas import build_photo_url
from fairlead.profiles.models import Profile
from fairlead.profiles.schemas import CurrentUser, EarlierVessel, OnboardingRequest, OwnProfile
from fairlead.profiles.search_columns import refresh_search_columns


async def load_location_summary(uow: UnitOfWork, location_id: int) -> LocationSummary:
    return LocationSummary.model_validate(await uow.session.get_one(Location, location_id))


async def build_own_profile(uow: UnitOfWork, profile: Profile) -> OwnProfile:
    current_location_id = profile.current_location_id
    return OwnProfile(
        name=profile.name,
        headline=profile.headline,
        bio=profile.bio,
        photo_url=build_photo_url(profile.photo_id),
        roles=profile.roles,
        license_tags=profile.license_tags,
        experience_years=profile.experience_years,
        earlier_vessels=[EarlierVessel(**vessel) for vessel in profile.earlier_vessels],
        missing_fields=profile.missing_fields,
        home_port=await load_location_summary(uow, profile.home_location_id),
        current_port=await load_location_summary(uow, current_location_id) if current_location_id else None,
        verified=profile.verified,
        online=profile.online,
        hidden=profile.hidden,
        xp=profile.xp,
        level=profile.level,
        streak_days=profile.count_streak_days(get_local_date(uow.now, profile.time_zone)),
        rating_avg=profile.rating_avg,
        rating_count=profile.rating_count,
        time_zone=profile.time_zone,
    )


async def get_current_user(uow: UnitOfWork, user_id: UUID) -> CurrentUser:
    user = await uow.session.get_one(User, user_id)
    profile = await uow.session.get(Profile, user_id)
    return CurrentUser(
        id=user.id,
        email=user.email,
        phone=user.phone,
        mode=user.mode,
        referral_code=user.referral_code,
        is_staff=user.is_staff,
        staff_name=user.staff_name,
        profile=await build_own_profile(uow, profile) if profile else None,
    )


async def complete_onboarding(uow: UnitOfWork, *, user_id: UUID, request: OnboardingRequest) -> CurrentUser:
    """Create the profile of `user_id`. A repeated request returns the existing one."""
    user = await uow.session.get_one(User, user_id, with_for_update=True)
    if user.terms_accepted_at is None:
        await auth_service.register_user(
            uow, user, name=request.name, mode=request.mode, referral_code=request.referral_code
        )
        home_location = await resolve_location(uow, request.home_port)
        profile = Profile(
            user_id=user_id,
            name=request.name,
            roles=[request.role],
            time_zone=request.time_zone,
            home_location_id=home_location.id,
            search_text="",
        )
        uow.session.add(profile)
        await refresh_search_columns(uow, profile)
    return await get_current_user(uow, user_id)


async def switch_mode(uow: UnitOfWork, *, user_id: UUID, mode: Mode) -> CurrentUser:
    await auth_service.set_mode(uow, user_id=user_id, mode=mode)
    return await get_current_user(uow, user_id)
