"""Named refusals. `code` is stable and mapped to user text by the clients; `message` is technical."""

from typing import ClassVar

from fairlead.core.schemas import ErrorResponse, FieldError


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, *, field: str | None = None, limit: int | None = None) -> None:
        """`field` is the camelCase name of the input that caused the refusal."""
        super().__init__(message)
        self.fields = {field: FieldError(code=self.code, limit=limit)} if field else {}

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), fields=self.fields)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "invalid_token"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """Also raised for a row that the viewer may not read, so that its existence is not disclosed."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"

    def __init__(self, max_bytes: int) -> None:
        super().__init__(f"body exceeds max_bytes={max_bytes}", field="body", limit=max_bytes)


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_failed"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
