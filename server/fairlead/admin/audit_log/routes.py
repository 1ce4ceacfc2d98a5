from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairlead.admin.audit_log import service
from fairlead.admin.audit_log.schemas import AuditEntrySummary
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText

router = APIRouter(prefix="/audit-entries")


@router.get("")
async def list_audit_entries(
    uow: UnitOfWorkDep,
    page: PageRequestDep,
    action_prefix: Annotated[ShortText, Query(alias="actionPrefix")] = "",
    subject_id: Annotated[UUID | None, Query(alias="subjectId")] = None,
) -> Page[AuditEntrySummary]:
    return await service.list_audit_entries(
        uow, action_prefix=action_prefix, subject_id=subject_id, page=page
    )
