"""The training data: each application's features when it was made, and whether a hire followed."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.applications.models import Application
from fairlead.contracts.models import Contract, ContractAction, ContractEvent
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.recommendations.features import Features, extract_features
from fairlead.recommendations.models import FeatureSnapshot
from fairlead.recommendations.pairs import load_pairs

# An application is a hire if an offer is accepted within this time. A younger one has no label yet.
OUTCOME_PERIOD = timedelta(days=21)
MAX_EXAMPLE_COUNT = 50_000
BATCH_SIZE = 500


class Example(NamedTuple):
    job_id: UUID
    features: Features
    hired: bool


async def record_application_features(uow: UnitOfWork, application: Application, job: Job) -> None:
    """Store the features of a first application, unless an offer preceded it and may have shaped them."""
    has_offer = exists().where(Contract.job_id == job.id, Contract.crew_id == application.crew_id)
    if await uow.session.scalar(select(has_offer)):
        return
    [pair] = await load_pairs(
        uow, viewer_id=job.employer_id, crew_ids=[application.crew_id], job_ids=[job.id], today=uow.now.date()
    )
    await uow.session.execute(
        insert(FeatureSnapshot)
        .values(application_id=application.id, features=extract_features(pair)._asdict(), created_at=uow.now)
        .on_conflict_do_nothing()
    )


async def load_examples(uow: UnitOfWork) -> list[Example]:
    """Return the latest labelled examples, oldest first."""
    is_hired = exists().where(
        Contract.job_id == Application.job_id,
        Contract.crew_id == Application.crew_id,
        ContractEvent.contract_id == Contract.id,
        ContractEvent.action == ContractAction.ACCEPT,
        ContractEvent.created_at <= FeatureSnapshot.created_at + OUTCOME_PERIOD,
    )
    # Reading in batches lets the event loop serve requests in between.
    rows = await uow.session.stream(
        select(Application.job_id, FeatureSnapshot.features, is_hired)
        .join_from(FeatureSnapshot, Application)
        .where(FeatureSnapshot.created_at <= uow.now - OUTCOME_PERIOD)
        .order_by(FeatureSnapshot.created_at.desc(), Application.id.desc())
        .limit(MAX_EXAMPLE_COUNT)
        .execution_options(yield_per=BATCH_SIZE)
    )
    examples = [Example(job_id, Features(**features), hired) async for job_id, features, hired in rows]
    return examples[::-1]
