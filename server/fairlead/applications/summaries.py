from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select

from fairlead.applications.conditions import build_current_contract_id, is_hired
from fairlead.applications.models import Application, ApplicationState
from fairlead.applications.schemas import ApplicantCounts, ApplicationSummary
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to


@cache
def select_application_summaries() -> Select[*tuple[Any, ...]]:
    """Select the fields of ApplicationSummary, with `job_id` and `crew_id`."""
    return select(
        *Application.__table__.columns,
        build_current_contract_id().label("contract_id"),
        is_hired().label("hired"),
    )


def is_shown_to_employer(employer_id: UUID) -> ColumnElement[bool]:
    return and_(
        Application.state != ApplicationState.WITHDRAWN, is_visible_to(Application.crew_id, employer_id)
    )


async def get_application_summary(uow: UnitOfWork, application_id: UUID) -> ApplicationSummary:
    result = await uow.session.execute(select_application_summaries().where(Application.id == application_id))
    return ApplicationSummary.model_validate(result.one())


async def find_application_summary(
    uow: UnitOfWork, *, job_id: UUID, crew_id: UUID
) -> ApplicationSummary | None:
    result = await uow.session.execute(
        select_application_summaries().where(Application.job_id == job_id, Application.crew_id == crew_id)
    )
    row = result.one_or_none()
    return ApplicationSummary.model_validate(row) if row else None


async def count_applicants(
    uow: UnitOfWork, *, employer_id: UUID, job_ids: Sequence[UUID]
) -> dict[UUID, ApplicantCounts]:
    rows = await uow.session.execute(
        select(Application.job_id, func.count(), func.count().filter(Application.viewed_at.is_(None)))
        .where(Application.job_id.in_(job_ids), is_shown_to_employer(employer_id))
        .group_by(Application.job_id)
    )
    counts = {job_id: ApplicantCounts(total=total, unviewed=unviewed) for job_id, total, unviewed in rows}
    return dict.fromkeys(job_ids, ApplicantCounts(total=0, unviewed=0)) | counts
