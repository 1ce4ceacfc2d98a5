from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from fairlead.contracts.models import Contract
from fairlead.core.errors import NotFoundError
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


def calculate_rating_tenths(star_sum: int, review_count: int) -> int:
    """Return the average multiplied by 10 and rounded half up, or 0 without reviews."""
    return (20 * star_sum + review_count) // (2 * review_count) if review_count else 0


def get_review_deadline(contract: Contract) -> datetime | None:
    return contract.completed_at + REVIEW_WINDOW if contract.completed_at else None


def get_window_state(contract: Contract, now: datetime) -> ReviewState:
    deadline = get_review_deadline(contract)
    if deadline is None:
        return ReviewState.NOT_COMPLETED
    return ReviewState.OPEN if now <= deadline else ReviewState.CLOSED


async def get_party_contract(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> Contract:
    contract = await uow.session.get(Contract, contract_id)
    if contract is None or user_id not in contract.party_ids:
        raise NotFoundError(f"contract_id={contract_id} does not exist")
    return contract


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
    contract = await get_party_contract(uow, user_id=user_id, contract_id=contract_id)
    subject_id = contract.get_other_party_id(user_id)
    users = await load_user_summaries(uow, contract.party_ids)
    rows = await uow.session.execute(select_reviews().where(Review.contract_id == contract_id))
    reviews_by_author = {
        row.Review.author_id: None if row.Review.removed_at else build_review_summary(row, users)
        for row in rows
    }
    return ContractReviews(
        state=ReviewState.REVIEWED if user_id in reviews_by_author else get_window_state(contract, uow.now),
        closes_at=get_review_deadline(contract),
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
    contract = await get_party_contract(uow, user_id=author_id, contract_id=contract_id)
    window_state = get_window_state(contract, uow.now)
    if window_state is ReviewState.NOT_COMPLETED:
        raise ContractNotCompletedError(f"contract_id={contract_id} has state={contract.state}")
    if window_state is ReviewState.CLOSED:
        raise ReviewWindowClosedError(
            f"contract_id={contract_id} completed over {REVIEW_WINDOW.days} days ago"
        )

    subject_id = contract.get_other_party_id(author_id)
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
