from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.models import User
from fairlead.contracts.access import get_contract
from fairlead.contracts.models import Contract
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.models import Profile
from fairlead.profiles.standing import lock_profile, set_rating
from fairlead.profiles.summaries import load_user_summaries
from fairlead.reviews.errors import AlreadyReviewedError, ContractNotCompletedError, ReviewWindowClosedError
from fairlead.reviews.models import Review
from fairlead.reviews.reputation import build_review_summary, select_reviews
from fairlead.reviews.schemas import MAX_STARS, ContractReviews, ReviewInput, ReviewState
from fairlead.rewards.models import XpReason
from fairlead.rewards.service import award_xp

REVIEW_WINDOW = timedelta(days=14)


class ReviewWindow(NamedTuple):
    state: ReviewState
    closes_at: datetime | None


def calculate_rating_tenths(star_sum: int, review_count: int) -> int:
    """Return the average multiplied by 10 and rounded half up, or 0 without reviews."""
    return (20 * star_sum + review_count) // (2 * review_count) if review_count else 0


async def load_review_window(uow: UnitOfWork, contract: Contract, subject_id: UUID) -> ReviewWindow:
    """The window closes REVIEW_WINDOW after the completion, or when the subject's account is deleted."""
    if contract.completed_at is None:
        return ReviewWindow(ReviewState.NOT_COMPLETED, closes_at=None)
    deadline = contract.completed_at + REVIEW_WINDOW
    if deleted_at := (await uow.session.get_one(User, subject_id)).deleted_at:
        return ReviewWindow(ReviewState.CLOSED, closes_at=min(deadline, deleted_at))
    return ReviewWindow(ReviewState.OPEN if uow.now <= deadline else ReviewState.CLOSED, closes_at=deadline)


async def recalculate_rating(uow: UnitOfWork, user_id: UUID) -> None:
    # The lock comes first, so that the sum includes a review that a concurrent request commits.
    profile = await lock_profile(uow, user_id)
    totals = await uow.session.execute(
        select(func.coalesce(func.sum(Review.stars), 0), func.count()).where(
            Review.subject_id == user_id, Review.removed_at.is_(None)
        )
    )
    star_sum, review_count = totals.one()
    set_rating(
        profile, rating_tenths=calculate_rating_tenths(star_sum, review_count), rating_count=review_count
    )


async def get_contract_reviews(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> ContractReviews:
    contract = await get_contract(uow, user_id=user_id, contract_id=contract_id)
    subject_id = contract.get_other_party_id(user_id)
    users = await load_user_summaries(uow, contract.party_ids)
    rows = await uow.session.execute(select_reviews().where(Review.contract_id == contract_id))
    reviews_by_author = {
        row.Review.author_id: None if row.Review.removed_at else build_review_summary(row, users)
        for row in rows
    }
    window = await load_review_window(uow, contract, subject_id)
    return ContractReviews(
        state=ReviewState.REVIEWED if user_id in reviews_by_author else window.state,
        closes_at=window.closes_at,
        title=contract.title,
        start_date=contract.start_date,
        end_date=contract.end_date,
        subject=users[subject_id],
        subject_is_crew=subject_id == contract.crew_id,
        own_review=reviews_by_author.get(user_id),
        received_review=reviews_by_author.get(subject_id),
    )


async def create_review(
    uow: UnitOfWork, *, author_id: UUID, contract_id: UUID, details: ReviewInput
) -> ContractReviews:
    contract = await get_contract(uow, user_id=author_id, contract_id=contract_id)
    subject_id = contract.get_other_party_id(author_id)
    window = await load_review_window(uow, contract, subject_id)
    if window.state is ReviewState.NOT_COMPLETED:
        raise ContractNotCompletedError(f"contract_id={contract_id} has state={contract.state}")
    if window.state is ReviewState.CLOSED:
        raise ReviewWindowClosedError(f"reviews of contract_id={contract_id} closed at {window.closes_at}")

    review_id = await uow.session.scalar(
        insert(Review)
        .values(
            contract_id=contract_id,
            author_id=author_id,
            subject_id=subject_id,
            stars=details.stars,
            text=details.text,
            created_at=uow.now,
        )
        .on_conflict_do_nothing()
        .returning(Review.id)
    )
    if review_id is None:
        raise AlreadyReviewedError(f"author_id={author_id} has reviewed contract_id={contract_id}")

    await recalculate_rating(uow, subject_id)
    if details.stars == MAX_STARS:
        await award_xp(uow, user_id=subject_id, reason=XpReason.REVIEW_5, source=review_id)
    author = await uow.session.get_one(Profile, author_id)
    await notify_user(
        uow,
        user_id=subject_id,
        subject=NotificationSubject.REVIEWS,
        subject_id=subject_id,
        actor_id=author_id,
        title=f"{author.name} left you a review",
        body=f"{details.stars} out of {MAX_STARS} stars for {contract.title}.",
    )
    return await get_contract_reviews(uow, user_id=author_id, contract_id=contract_id)


async def remove_review(uow: UnitOfWork, review_id: UUID) -> None:
    """Exclude the review from every list and from its subject's rating. Repeating it does nothing."""
    subject_id = await uow.session.scalar(
        update(Review)
        .where(Review.id == review_id, Review.removed_at.is_(None))
        .values(removed_at=uow.now)
        .returning(Review.subject_id)
    )
    if subject_id is not None:
        await recalculate_rating(uow, subject_id)
