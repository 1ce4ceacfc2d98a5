import asyncio

from fastapi.responses import FileResponse

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.models import StoredFile
from fairlead.files.service import get_file_path


async def build_file_response(uow: UnitOfWork, stored_file: StoredFile, *, cacheable: bool) -> FileResponse:
    """Serve `stored_file`. The caller has authorized the viewer."""
    path = get_file_path(uow, stored_file.id)
    return FileResponse(
        path,
        stat_result=await asyncio.to_thread(path.stat),
        media_type=stored_file.content_type,
        headers={"Cache-Control": "private, max-age=31536000, immutable" if cacheable else "no-store"},
    )
