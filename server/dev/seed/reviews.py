import tomllib
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from dev.seed.context import SeedContext
from fairlead.contracts.models import Contract, ContractState
from fairlead.reviews.prompts import mark_review_prompt_shown
from fairlead.reviews.schemas import ReviewInput
from fairlead.reviews.service import create_review

REVIEWS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
REVIEW_DELAY = timedelta(hours=3)


async def seed_reviews(context: SeedContext) -> None:
    reviews_by_contract = {
        contract_id: REVIEWS.get(key, {}) for key, contract_id in context.contracts.items()
    }
    async with context.begin_unit_of_work() as uow:
        result = await uow.session.scalars(
            select(Contract).filter_by(state=ContractState.COMPLETED).order_by(Contract.completed_at)
        )
        contracts = result.all()

    for contract in contracts:
        context.set_time(contract.state_changed_at + REVIEW_DELAY)
        async with context.begin_unit_of_work() as uow:
            for author_id in contract.party_ids:
                await mark_review_prompt_shown(uow, user_id=author_id, contract_id=contract.id)
                if review := reviews_by_contract.get(contract.id, {}).get(contract.get_actor(author_id)):
                    await create_review(
                        uow, author_id=author_id, contract_id=contract.id, details=ReviewInput(**review)
                    )
