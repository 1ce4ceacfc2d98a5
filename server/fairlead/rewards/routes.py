from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.rewards import service, streaks, summaries
from fairlead.rewards.schemas import Celebrations, PublicRewards, Rewards, StreakDayInput, XpEventSummary

router = APIRouter(tags=["rewards"])


@router.get("/me/rewards")
async def get_rewards(uow: UnitOfWorkDep, viewer: ViewerDep) -> Rewards:
    return await summaries.get_rewards(uow, viewer.id)


@router.get("/me/xp-events")
async def list_xp_events(uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep) -> Page[XpEventSummary]:
    return await summaries.list_xp_events(uow, user_id=viewer.id, page=page)


@router.post("/me/streak-days", status_code=204)
async def record_streak_day(uow: UnitOfWorkDep, viewer: ViewerDep, body: StreakDayInput) -> None:
    await streaks.record_streak_day(uow, user_id=viewer.id, time_zone=body.time_zone)


@router.post("/me/celebrations/claim")
async def claim_celebrations(uow: UnitOfWorkDep, viewer: ViewerDep) -> Celebrations:
    return await service.claim_celebrations(uow, viewer.id)


@router.get("/users/{user_id}/rewards")
async def get_public_rewards(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> PublicRewards:
    return await summaries.get_public_rewards(uow, viewer_id=viewer.id, user_id=user_id)
