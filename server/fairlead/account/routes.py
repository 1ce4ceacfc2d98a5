from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from fairlead.account import deletion, export, service
from fairlead.account.schemas import AccountSettings, DeletionStatus, SignedInDevice, SignInAddressInput
from fairlead.auth import sessions
from fairlead.auth.dependencies import AccountDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/settings")
async def get_account_settings(uow: UnitOfWorkDep, viewer: AccountDep) -> AccountSettings:
    return await service.get_settings(uow, user_id=viewer.id)


@router.put("/settings")
async def update_account_settings(
    uow: UnitOfWorkDep, viewer: AccountDep, body: AccountSettings
) -> AccountSettings:
    return await service.update_settings(uow, user_id=viewer.id, settings=body)


@router.put("/sign-in-address", status_code=204)
async def set_sign_in_address(uow: UnitOfWorkDep, viewer: AccountDep, body: SignInAddressInput) -> None:
    await service.set_sign_in_address(uow, user_id=viewer.id, address=body)


@router.get("/devices")
async def list_devices(uow: UnitOfWorkDep, viewer: AccountDep, page: PageRequestDep) -> Page[SignedInDevice]:
    return await service.list_devices(uow, viewer=viewer, page=page)


@router.delete("/devices/{session_id}", status_code=204)
async def sign_out_device(uow: UnitOfWorkDep, viewer: AccountDep, session_id: UUID) -> None:
    await sessions.revoke_sessions(uow, user_id=viewer.id, session_id=session_id)


@router.get("/export", response_class=StreamingResponse, responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}})
async def export_account(uow: UnitOfWorkDep, viewer: AccountDep) -> StreamingResponse:
    chunks = await export.export_account(uow, user_id=viewer.id)
    return StreamingResponse(chunks, media_type=ZIP_MEDIA_TYPE, headers={"Cache-Control": "no-store"})


@router.get("/deletion-status")
async def get_deletion_status(uow: UnitOfWorkDep, viewer: AccountDep) -> DeletionStatus:
    return await deletion.get_deletion_status(uow, user_id=viewer.id)


@router.delete("", status_code=204)
async def delete_account(uow: UnitOfWorkDep, viewer: AccountDep) -> None:
    await deletion.delete_account(uow, user_id=viewer.id)
