from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.reviews import prompts, reputation, service
from fairlead.reviews.schemas import (
    CompletedJob,
    ContractReviews,
    RatingBreakdown,
    ReviewInput,
    ReviewPrompt,
    ReviewSummary,
)

router = APIRouter(tags=["reviews"])


@router.get("/contracts/{contract_id}/reviews")
async def get_contract_reviews(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> ContractReviews:
    return await service.get_contract_reviews(uow, user_id=viewer.id, contract_id=contract_id)


@router.post("/contracts/{contract_id}/reviews", status_code=201)
async def create_review(
    uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID, body: ReviewInput
) -> ContractReviews:
    return await service.create_review(uow, author_id=viewer.id, contract_id=contract_id, details=body)


@router.get("/me/review-prompt")
async def get_review_prompt(uow: UnitOfWorkDep, viewer: ViewerDep) -> ReviewPrompt:
    return await prompts.get_review_prompt(uow, viewer.id)


@router.delete("/contracts/{contract_id}/review-prompt", status_code=204)
async def mark_review_prompt_shown(uow: UnitOfWorkDep, viewer: ViewerDep, contract_id: UUID) -> None:
    await prompts.mark_review_prompt_shown(uow, user_id=viewer.id, contract_id=contract_id)


@router.get("/users/{user_id}/reviews")
async def list_reviews(
    uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID, page: PageRequestDep
) -> Page[ReviewSummary]:
    return await reputation.list_reviews(uow, viewer_id=viewer.id, user_id=user_id, page=page)


@router.get("/users/{user_id}/rating")
async def get_rating_breakdown(uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID) -> RatingBreakdown:
    return await reputation.get_rating_breakdown(uow, viewer_id=viewer.id, user_id=user_id)


@router.get("/users/{user_id}/job-history")
async def list_completed_jobs(
    uow: UnitOfWorkDep, viewer: ViewerDep, user_id: UUID, page: PageRequestDep
) -> Page[CompletedJob]:
    return await reputation.list_completed_jobs(uow, viewer_id=viewer.id, user_id=user_id, page=page)
