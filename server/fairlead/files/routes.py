from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from fairlead.auth.dependencies import AccountDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.files import service
from fairlead.files.responses import build_file_response

router = APIRouter(tags=["files"])


@router.get("/files/{file_id}", response_class=FileResponse)
async def download_photo(uow: UnitOfWorkDep, viewer: AccountDep, file_id: UUID) -> FileResponse:
    return await build_file_response(uow, await service.get_shared_file(uow, file_id), cacheable=True)
