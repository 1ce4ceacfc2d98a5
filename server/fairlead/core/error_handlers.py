"""Converts every exception to an ApiError, for HTTP responses and socket acknowledgements."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

from fairlead.core.errors import (
    ApiError,
    BodyTooLargeError,
    InternalError,
    InvalidInputError,
    ServiceUnavailableError,
)
from fairlead.core.faults import is_retryable_failure
from fairlead.core.schemas import ErrorResponse, FieldError

logger = structlog.get_logger()

RETRY_AFTER_SECONDS = 2
# Starlette runs the handler of Exception outside the middleware, and raises the exception again.
HANDLED_EXCEPTIONS = (ApiError, HTTPException, RequestValidationError, OSError, RedisError, SQLAlchemyError)
LIMIT_KEYS = ("max_length", "min_length", "le", "lt", "ge", "gt")


def convert_validation_errors(errors: Sequence[Any], *, skipped_part_count: int) -> InvalidInputError:
    """Name each invalid field and its limit, without echoing the input."""
    fields = {}
    descriptions = []
    for error in errors:
        field = ".".join(str(part) for part in error["loc"][skipped_part_count:]) or "request"
        context = error.get("ctx", {})
        limit = next((context[key] for key in LIMIT_KEYS if key in context), None)
        fields[field] = FieldError(code=error["type"], limit=limit)
        descriptions.append(f"{field}: {error['msg']}")
    api_error = InvalidInputError("; ".join(descriptions))
    api_error.fields = fields
    return api_error


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        # The first part of a request error's location is "body", "query" or "path".
        return convert_validation_errors(error.errors(), skipped_part_count=1)
    if is_retryable_failure(error):
        logger.error("dependency unavailable", exc_info=error)
        return ServiceUnavailableError("a dependency of the server is unavailable; retry the request")
    logger.error("unhandled exception", exc_info=error)
    return InternalError("the server failed to process the request")


async def render_exception(request: Request, error: Exception) -> JSONResponse:
    # FastAPI reports a failure to buffer an upload on the disk as the client's error.
    if isinstance(error, HTTPException) and isinstance(error.__cause__, OSError):
        error = error.__cause__
    if isinstance(error, HTTPException) and error.status_code == BodyTooLargeError.status_code:
        error = BodyTooLargeError(request.scope[MAX_BODY_SIZE_SCOPE_KEY])
    if isinstance(error, HTTPException):
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail, fields={})
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)
    api_error = convert_exception(error)
    response = JSONResponse(api_error.build_response().model_dump(mode="json"), api_error.status_code)
    if isinstance(api_error, ServiceUnavailableError):
        response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (*HANDLED_EXCEPTIONS, Exception):
        app.add_exception_handler(exception_class, render_exception)
