"""Inserts a hiring history directly, since hundreds of hires through the API would be slow."""

from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from evaluation.contracts import build_contract
from fairlead.applications.models import Application
from fairlead.auth.models import User
from fairlead.contracts.models import ContractEvent
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.recommendations.models import FeatureSnapshot
from tests.jobs.factories import create_job


def build_hire(employer_id, *, job_id, crew_id, created_at):
    day = created_at.date()
    contract = build_contract(employer_id, crew_id, state="accepted", dates=(day, day), day_rate_eur=200)
    contract.job_id = job_id
    acceptance = ContractEvent(
        contract_id=contract.id,
        action="accept",
        actor="crew",
        state="accepted",
        version=1,
        created_at=created_at,
    )
    return contract, acceptance


async def create_applications(employer, *, count, age_days, deciding_feature):
    """Add `count` applications to a new job. Those with a high `deciding_feature` are hired."""
    job_id = UUID((await create_job(employer))["id"])
    random = Random(age_days)
    features_by_crew_id = {
        uuid4(): {"role_fit": 1, "experience": random.random(), "crew_rating": random.random()}
        for _ in range(count)
    }
    async with begin_unit_of_work(employer.runtime) as uow:
        created_at = uow.now - timedelta(days=age_days)
        users, parents, children = [], [], []
        for crew_id, features in features_by_crew_id.items():
            columns = {"job_id": job_id, "crew_id": crew_id, "created_at": created_at}
            application = Application(id=uuid4(), note="", state="applied", **columns)
            users.append(User(id=crew_id, created_at=created_at))
            parents.append(application)
            children.append(
                FeatureSnapshot(application_id=application.id, features=features, created_at=created_at)
            )
            if features[deciding_feature] > 0.5:
                contract, acceptance = build_hire(employer.id, **columns)
                parents.append(contract)
                children.append(acceptance)
        for rows in (users, parents, children):
            uow.session.add_all(rows)
            await uow.session.flush()
