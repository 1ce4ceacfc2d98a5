from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.credentials import service
from fairlead.credentials.schemas import CredentialInput, OwnCredential
from fairlead.files.responses import build_file_response
from fairlead.files.schemas import MAX_UPLOAD_BODY_BYTES

router = APIRouter(tags=["credentials"])


class CredentialUpload(CredentialInput):
    file: UploadFile


@router.get("/credentials")
async def list_own_credentials(uow: UnitOfWorkDep, viewer: ViewerDep) -> Page[OwnCredential]:
    return await service.list_own_credentials(uow, viewer.id)


@router.post("/credentials", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_credential(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    form: Annotated[CredentialUpload, Form(media_type="multipart/form-data")],
) -> OwnCredential:
    return await service.upload_credential(
        uow, user_id=viewer.id, details=form, content=await form.file.read()
    )


@router.get("/credentials/{credential_id}/file", response_class=FileResponse)
async def download_own_credential(uow: UnitOfWorkDep, viewer: ViewerDep, credential_id: UUID) -> FileResponse:
    stored_file = await service.get_own_file(uow, user_id=viewer.id, credential_id=credential_id)
    return await build_file_response(uow, stored_file, cacheable=False)


@router.delete("/credentials/{credential_id}", status_code=204)
async def delete_credential(uow: UnitOfWorkDep, viewer: ViewerDep, credential_id: UUID) -> None:
    await service.delete_credential(uow, user_id=viewer.id, credential_id=credential_id)


@router.put("/credentials/{credential_id}/pin", status_code=204)
async def pin_credential(uow: UnitOfWorkDep, viewer: ViewerDep, credential_id: UUID) -> None:
    await service.pin_credential(uow, user_id=viewer.id, credential_id=credential_id)


@router.delete("/credentials/{credential_id}/pin", status_code=204)
async def unpin_credential(uow: UnitOfWorkDep, viewer: ViewerDep, credential_id: UUID) -> None:
    await service.unpin_credential(uow, user_id=viewer.id, credential_id=credential_id)
