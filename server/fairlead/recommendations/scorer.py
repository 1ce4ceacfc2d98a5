"""The logistic model of a hire. It serves both directions: jobs for crew, and crew for a job."""

from datetime import datetime
from math import fsum
from operator import mul

from sqlalchemy import select

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.recommendations.features import Features
from fairlead.recommendations.models import ModelFit

INITIAL_WEIGHTS = Features(
    role_fit=6.0,
    licenses_held=1.0,
    licenses_missing=-3.0,
    experience=0.4,
    experience_shortfall=-2.5,
    availability=1.5,
    date_conflict=-5.0,
    proximity=0.5,
    travel_burden=-4.0,
    text_similarity=1.5,
    pay_premium=0.3,
    pay_shortfall=-1.8,
    crew_rating=1.0,
    employer_rating=0.7,
    worked_together=1.2,
)


def calculate_contributions(features: Features, weights: Features) -> Features:
    return Features._make(map(mul, features, weights))


def calculate_score(features: Features, weights: Features) -> float:
    """Return the log-odds of a hire, without the intercept, which cannot change an order."""
    return fsum(map(mul, features, weights))


async def load_weights(uow: UnitOfWork, *, as_of: datetime) -> Features:
    """Return the weights that were in use at `as_of`."""
    weights = await uow.session.scalar(
        select(ModelFit.weights)
        .where(ModelFit.adopted_at <= as_of)
        .order_by(ModelFit.fit_date.desc())
        .limit(1)
    )
    # A feature that is newer than the fit keeps its initial weight.
    return INITIAL_WEIGHTS._replace(**weights or {})
