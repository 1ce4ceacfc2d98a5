from fastapi import APIRouter

from fairlead.auth.dependencies import AccountDep, ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.profiles import service
from fairlead.profiles.schemas import CurrentUser, ModeUpdate, OnboardingRequest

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
