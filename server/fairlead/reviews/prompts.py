"""The review form opens by itself once per party and completed contract."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.auth.models import User
from fairlead.contracts.access import get_contract, has_party
from fairlead.contracts.models import Contract
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.reviews.models import Review, ShownReviewPrompt
from fairlead.reviews.schemas import ReviewPrompt
from fairlead.reviews.service import REVIEW_WINDOW


async def get_review_prompt(uow: UnitOfWork, user_id: UUID) -> ReviewPrompt:
    """Return the latest contract that `user_id` can review and has not been prompted for."""
    contract_id = await uow.session.scalar(
        select(Contract.id)
        .where(
            has_party(user_id),
            ~exists().where(
                User.id.in_([Contract.crew_id, Contract.employer_id]), User.deleted_at.is_not(None)
            ),
            Contract.completed_at >= uow.now - REVIEW_WINDOW,
            ~exists().where(Review.contract_id == Contract.id, Review.author_id == user_id),
            ~exists().where(
                ShownReviewPrompt.contract_id == Contract.id, ShownReviewPrompt.user_id == user_id
            ),
        )
        .order_by(Contract.completed_at.desc())
        .limit(1)
    )
    return ReviewPrompt(contract_id=contract_id)


async def mark_review_prompt_shown(uow: UnitOfWork, *, user_id: UUID, contract_id: UUID) -> None:
    contract = await get_contract(uow, user_id=user_id, contract_id=contract_id)
    if contract.completed_at is not None:
        await uow.session.execute(
            insert(ShownReviewPrompt)
            .values(contract_id=contract_id, user_id=user_id)
            .on_conflict_do_nothing()
        )
