import asyncio
import os
from functools import partial
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete

from fairlead.core.errors import InvalidInputError, NotFoundError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.content import encode_document, encode_image
from fairlead.files.models import StoredFile
from fairlead.files.schemas import MAX_UPLOAD_BYTES

MAX_PHOTO_EDGE_PIXELS = 1600
MAX_DOCUMENT_EDGE_PIXELS = 2400
UPLOAD_RATE_LIMIT = RateLimit("uploads per user", max_count=120, window_minutes=60)


class FileTooLargeError(InvalidInputError):
    status_code = 413
    code = "file_too_large"


def get_file_path(uow: UnitOfWork, file_id: UUID) -> Path:
    return uow.runtime.settings.upload_directory / file_id.hex


def write_file(path: Path, content: bytes) -> None:
    """Write through to the disk, so that a committed row never refers to a lost file."""
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


async def remove_file(path: Path) -> None:
    await asyncio.to_thread(path.unlink, missing_ok=True)


async def enforce_upload_limits(uow: UnitOfWork, owner_id: UUID, content: bytes) -> None:
    if len(content) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError(
            f"file exceeds {MAX_UPLOAD_BYTES} bytes", field="file", limit=MAX_UPLOAD_BYTES
        )
    await uow.enforce_rate_limit(UPLOAD_RATE_LIMIT, owner_id)


async def save_file(
    uow: UnitOfWork, *, owner_id: UUID, content: bytes, content_type: str, is_private: bool
) -> StoredFile:
    stored_file = StoredFile(
        id=uuid4(),
        owner_id=owner_id,
        is_private=is_private,
        content_type=content_type,
        size_bytes=len(content),
        created_at=uow.now,
    )
    path = get_file_path(uow, stored_file.id)
    uow.run_after_rollback(partial(remove_file, path))
    await asyncio.to_thread(write_file, path, content)
    uow.session.add(stored_file)
    await uow.session.flush()
    return stored_file


async def store_photo(
    uow: UnitOfWork,
    *,
    owner_id: UUID,
    content: bytes,
    is_private: bool,
    max_edge_pixels: int = MAX_PHOTO_EDGE_PIXELS,
) -> StoredFile:
    """Store a JPG or PNG. Unless `is_private`, every signed-in user can read it."""
    await enforce_upload_limits(uow, owner_id, content)
    jpeg = await uow.runtime.upload_executor.run_function(
        partial(encode_image, content, max_edge_pixels=max_edge_pixels)
    )
    return await save_file(
        uow, owner_id=owner_id, content=jpeg, content_type="image/jpeg", is_private=is_private
    )


async def store_document(uow: UnitOfWork, *, owner_id: UUID, content: bytes) -> StoredFile:
    """Store a PDF, JPG or PNG as a private file."""
    await enforce_upload_limits(uow, owner_id, content)
    document, content_type = await uow.runtime.upload_executor.run_function(
        partial(encode_document, content, max_edge_pixels=MAX_DOCUMENT_EDGE_PIXELS)
    )
    return await save_file(
        uow, owner_id=owner_id, content=document, content_type=content_type, is_private=True
    )


async def get_shared_file(uow: UnitOfWork, file_id: UUID) -> StoredFile:
    stored_file = await uow.session.get(StoredFile, file_id)
    if stored_file is None or stored_file.is_private:
        raise NotFoundError(f"file_id={file_id} does not exist")
    return stored_file


async def delete_file(uow: UnitOfWork, file_id: UUID) -> None:
    """Delete the row, to which nothing may refer any longer, and the bytes after the commit."""
    await uow.session.execute(delete(StoredFile).where(StoredFile.id == file_id))
    uow.run_after_commit(partial(remove_file, get_file_path(uow, file_id)))
