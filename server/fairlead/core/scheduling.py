from collections.abc import Awaitable, Callable
from typing import Any

import structlog
from sqlalchemy import Select

from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work

logger = structlog.get_logger()

Task = Callable[[Runtime], Awaitable[None]]


async def process_due_rows(
    runtime: Runtime, due_rows: Select[Any], process_row: Callable[[UnitOfWork, Any], Awaitable[object]]
) -> None:
    """Call `process_row` for each entity that `due_rows` selects, locked and in its own transaction.

    The lock re-evaluates the conditions of `due_rows` and skips a row that another process holds,
    so each row is processed once. A row that fails is logged and stays due for the next run.
    """
    model = due_rows.column_descriptions[0]["entity"]
    async with begin_unit_of_work(runtime) as uow:
        row_ids = (await uow.session.scalars(due_rows.with_only_columns(model.id))).all()

    for row_id in row_ids:
        try:
            async with begin_unit_of_work(runtime) as uow:
                row = await uow.session.scalar(
                    due_rows.where(model.id == row_id).with_for_update(of=model, skip_locked=True)
                )
                if row is not None:
                    await process_row(uow, row)
        except Exception:
            logger.exception("scheduled row failed", model=model.__name__, row_id=str(row_id))
