from uuid import UUID

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# The `max_body_size` of an upload route: the file plus the other parts of the form.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024


def build_photo_url(file_id: UUID | None) -> str | None:
    """Return the relative URL of a photo that is not private."""
    return f"/api/files/{file_id}" if file_id else None
