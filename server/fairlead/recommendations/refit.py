import asyncio

import structlog
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.recommendations.examples import load_examples
from fairlead.recommendations.models import ModelFit
from fairlead.recommendations.scorer import load_weights
from fairlead.recommendations.training import fit_and_compare, has_enough_data, split_examples

logger = structlog.get_logger()

MIN_AUC_GAIN = 0.005


async def refit_weights(uow: UnitOfWork) -> None:
    """Refit at most once a day, and adopt the result if it ranks the held-out period better."""
    # The primary key admits one process. If that process fails, its rollback admits the next.
    model_fit = await uow.session.scalar(
        insert(ModelFit).values(fit_date=uow.now.date()).on_conflict_do_nothing().returning(ModelFit)
    )
    if model_fit is None:
        return
    split = split_examples(await load_examples(uow))
    if not has_enough_data(split):
        return

    result = await asyncio.to_thread(fit_and_compare, split, await load_weights(uow, as_of=uow.now))
    model_fit.weights = result.weights._asdict()
    model_fit.fitted_auc = result.fitted_auc
    model_fit.current_auc = result.current_auc
    is_better = result.fitted_auc >= result.current_auc + MIN_AUC_GAIN
    if is_better:
        model_fit.adopted_at = uow.runtime.clock.now()
    logger.info(
        "weights refitted", fitted_auc=result.fitted_auc, current_auc=result.current_auc, adopted=is_better
    )
