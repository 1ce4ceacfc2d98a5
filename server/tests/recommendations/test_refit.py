import asyncio
import sys
from unittest.mock import Mock

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.recommendations.scorer import INITIAL_WEIGHTS, load_weights
from fairlead.recommendations.tasks import refit_recommendations
from fairlead.recommendations.training import fit_and_compare
from tests.recommendations.history import create_applications


async def create_history(employer, *, later_deciding_feature="experience"):
    """Experience decides the earlier hires, although the initial weights favor the rating."""
    await create_applications(employer, count=320, age_days=60, deciding_feature="experience")
    await create_applications(employer, count=80, age_days=30, deciding_feature=later_deciding_feature)


async def load_current_weights(runtime):
    async with begin_unit_of_work(runtime) as uow:
        return await load_weights(uow, as_of=uow.now)


async def test_weights_that_rank_later_period_better_are_adopted(runtime, employer):
    await create_history(employer)

    await refit_recommendations(runtime)

    weights = await load_current_weights(runtime)
    assert weights.experience > weights.crew_rating


async def test_weights_that_rank_later_period_worse_are_rejected(runtime, employer):
    await create_history(employer, later_deciding_feature="crew_rating")

    await refit_recommendations(runtime)

    assert await load_current_weights(runtime) == INITIAL_WEIGHTS


async def test_feature_that_all_applicants_share_keeps_its_weight(runtime, employer):
    await create_history(employer)

    await refit_recommendations(runtime)

    assert (await load_current_weights(runtime)).role_fit > 3


async def test_concurrent_processes_fit_once(runtime, employer, monkeypatch):
    fit_spy = Mock(wraps=fit_and_compare)
    monkeypatch.setattr("fairlead.recommendations.refit.fit_and_compare", fit_spy)
    await create_history(employer)

    await asyncio.gather(refit_recommendations(runtime), refit_recommendations(runtime))

    assert fit_spy.call_count == 1


async def test_too_little_data_keeps_weights_without_importing_sklearn(runtime, employer, monkeypatch):
    # A None entry makes the import fail.
    monkeypatch.setitem(sys.modules, "sklearn.linear_model", None)
    await create_applications(employer, count=80, age_days=60, deciding_feature="experience")
    await create_applications(employer, count=20, age_days=30, deciding_feature="experience")

    await refit_recommendations(runtime)

    assert await load_current_weights(runtime) == INITIAL_WEIGHTS
