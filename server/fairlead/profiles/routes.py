from uuid import UUID

from fastapi import APIRouter, UploadFile

from fairlead.auth.dependencies import AccountDep, ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.files.schemas import MAX_UPLOAD_BODY_BYTES
from fairlead.profiles import availability, editing, public, service
from fairlead.profiles.schemas import (
    Availability,
    AvailabilityUpdate,
    CurrentUser,
    ModeUpdate,
    OnboardingRequest,
    ProfileUpdate,
    PublicProfile,
)

router = APIRouter(tags=["profiles"])


@router.get("/me")
async def get_current_user(uow: UnitOfWorkDep, viewer: AccountDep) -> CurrentUser:
    return await service.get_current_user(uow, viewer.id)


@router.patch("/me")
async def switch_mode(uow: UnitOfWorkDep, viewer: ViewerDep, body: ModeUpdate) -> CurrentUser:
    return await service.switch_mode(uow, user_id=viewer.id, mode=body.mode)


@router.post("/me/profile")
async def complete_onboarding(uow: UnitOfWorkDep, viewer: AccountDep, body: OnboardingRequest) -> CurrentUser:
    return await service.complete_onboarding(uow, user_id=viewer.id, request=body)


@router.patch("/me/profile")
async def update_profile(uow: UnitOfWorkDep, viewer: ViewerDep, body: ProfileUpdate) -> CurrentUser:
    return await editing.update_profile(uow, user_id=viewer.id, update=body)


@router.put("/me/photo", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_profile_photo(uow: UnitOfWorkDep, viewer: ViewerDep, file: UploadFile) -> CurrentUser:
    return await editing.upload_photo(uow, user_id=viewer.id, content=await file.read())


@router.delete("/me/photo")
async def delete_profile_photo(uow: UnitOfWorkDep, viewer: ViewerDep) -> CurrentUser:
    return await editing.replace_photo(uow, user_id=viewer.id, photo_id=None)


@router.get("/me/availability")
async def get_availability(uow: UnitOfWorkDep, viewer: ViewerDep) -> Availability:
    return await availability.get_availability(uow, viewer.id)


@router.put("/me/availability")
async def set_availability(uow: UnitOfWorkDep, viewer: ViewerDep, body: AvailabilityUpdate) -> Availability:
    return await availability.set_availability(uow, user_id=viewer.id, ranges=body.ranges)


@router.get("/profiles/{user_id}")
async def get_public_profile(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> PublicProfile:
    return await public.get_public_profile(uow, viewer_id=viewer.id, user_id=user_id)
