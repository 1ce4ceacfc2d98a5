"""What a profile shows about past work: reviews, the rating and completed jobs, never amounts."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

from fairlead.contracts.models import Contract, ContractState
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to, require_visible_user
from fairlead.organizations.models import Organization
from fairlead.organizations.service import load_organization_summaries
from fairlead.profiles.schemas import UserSummary
from fairlead.profiles.summaries import load_user_summaries
from fairlead.reviews.models import Review
from fairlead.reviews.schemas import MAX_STARS, CompletedJob, RatingBreakdown, ReviewSummary, StarCount


def select_reviews() -> Select[Review, str, str]:
    return (
        select(Review, Contract.title, Organization.name.label("organization_name"))
        .join_from(Review, Contract)
        .outerjoin(Organization, Organization.id == Contract.organization_id)
    )


def build_review_summary(row: Row[*tuple[Any, ...]], users: Mapping[UUID, UserSummary]) -> ReviewSummary:
    """`row` comes from `select_reviews`."""
    review: Review = row.Review
    return ReviewSummary(
        id=review.id,
        author=users[review.author_id],
        stars=review.stars,
        text=review.text,
        contract_title=row.title,
        organization_name=row.organization_name,
        created_at=review.created_at,
    )


async def list_reviews(
    uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[ReviewSummary]:
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    statement = select_reviews().where(
        Review.subject_id == user_id, Review.removed_at.is_(None), is_visible_to(Review.author_id, viewer_id)
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Review.created_at, Review.id]
    )
    authors = await load_user_summaries(uow, (row.Review.author_id for row in rows))
    return Page(items=[build_review_summary(row, authors) for row in rows], next_cursor=next_cursor)


async def get_rating_breakdown(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> RatingBreakdown:
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    rows = await uow.session.execute(
        select(Review.stars, func.count().label("review_count"))
        .where(Review.subject_id == user_id, Review.removed_at.is_(None))
        .group_by(Review.stars)
    )
    counts = {row.stars: row.review_count for row in rows}
    users = await load_user_summaries(uow, [user_id])
    star_counts = [
        StarCount(stars=stars, review_count=counts.get(stars, 0)) for stars in range(MAX_STARS, 0, -1)
    ]
    return RatingBreakdown(user=users[user_id], star_counts=star_counts)


async def list_completed_jobs(
    uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[CompletedJob]:
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    statement = select(Contract).where(Contract.crew_id == user_id, Contract.state == ContractState.COMPLETED)
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Contract.start_date, Contract.id]
    )
    contracts: list[Contract] = [row.Contract for row in rows]
    organizations = await load_organization_summaries(
        uow, (contract.organization_id for contract in contracts)
    )
    jobs = [
        CompletedJob(
            id=contract.id,
            title=contract.title,
            start_date=contract.start_date,
            end_date=contract.end_date,
            organization=organizations.get(contract.organization_id),
        )
        for contract in contracts
    ]
    return Page(items=jobs, next_cursor=next_cursor)
