from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from fairlead.admin.credentials import service
from fairlead.admin.credentials.schemas import CredentialQueueItem
from fairlead.auth.dependencies import StaffDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.core.schemas import ShortText
from fairlead.credentials import decisions
from fairlead.credentials.models import CredentialState
from fairlead.credentials.schemas import CredentialApproval, CredentialRejection
from fairlead.files.responses import build_file_response

router = APIRouter(prefix="/credentials")


@router.get("")
async def list_credential_queue(
    uow: UnitOfWorkDep,
    page: PageRequestDep,
    state: CredentialState = CredentialState.PENDING,
    group: ShortText = "",
    query: ShortText = "",
    order: Literal["oldest", "newest"] = "oldest",
) -> Page[CredentialQueueItem]:
    return await service.list_credential_queue(
        uow, state=state, group=group, query=query, newest_first=order == "newest", page=page
    )


@router.get("/{credential_id}/file", response_class=FileResponse)
async def download_file_for_review(uow: UnitOfWorkDep, staff: StaffDep, credential_id: UUID) -> FileResponse:
    stored_file = await decisions.get_file_for_review(uow, staff_id=staff.id, credential_id=credential_id)
    return await build_file_response(uow, stored_file, cacheable=False)


@router.post("/{credential_id}/approval", status_code=204)
async def approve_credential(
    uow: UnitOfWorkDep, staff: StaffDep, credential_id: UUID, body: CredentialApproval
) -> None:
    await decisions.approve_credential(uow, staff_id=staff.id, credential_id=credential_id, approval=body)


@router.post("/{credential_id}/rejection", status_code=204)
async def reject_credential(
    uow: UnitOfWorkDep, staff: StaffDep, credential_id: UUID, body: CredentialRejection
) -> None:
    await decisions.reject_credential(uow, staff_id=staff.id, credential_id=credential_id, rejection=body)
