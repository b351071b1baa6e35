"""Conversion of every exception, the framework's included, to an `ErrorResponse`."""

import logging
from collections.abc import Iterable

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from raseed.database import DATABASE_OUTAGE_ERRORS
from raseed.errors import (
    ApiError,
    ErrorCode,
    FieldErrorCode,
    NotFoundError,
    StorageError,
    ValidationFailedError,
)

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        error.body.model_dump(mode="json", exclude_none=True), error.status_code, error.headers
    )


def get_field_errors(details: Iterable[ErrorDetails]) -> dict[str, FieldErrorCode]:
    return {_get_field_name(detail): _get_field_error_code(detail) for detail in details}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(_handle_database_outage)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    return create_error_response(ValidationFailedError(get_field_errors(error.errors())))


async def _handle_http_exception(_request: Request, exception: HTTPException) -> JSONResponse:
    error = _convert_http_exception(exception)
    error.headers.update(exception.headers or {})
    return create_error_response(error)


async def _handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("PostgreSQL is unavailable: %s", error)
    return create_error_response(
        ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable. Retry later.")
    )


def _convert_http_exception(exception: HTTPException) -> ApiError:
    match exception.status_code:
        case 400 if isinstance(exception.__cause__, OSError):
            # FastAPI reports a full disk under the upload's temporary file as a parsing error.
            logger.error("Cannot buffer the request body: %s", exception.__cause__)
            return StorageError()
        case 400:
            return ValidationFailedError({"body": FieldErrorCode.INVALID})
        case 404:
            return NotFoundError("Route")
        case 405:
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, "The route does not accept this method.")
        case 413:
            return ApiError(ErrorCode.REQUEST_TOO_LARGE, "The request body exceeds the size limit.")
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, exception.detail)


def _get_field_name(detail: ErrorDetails) -> str:
    """Return `totalMinor` for the location ("body", "totalMinor"), and `body` for ("body", 17)."""
    return [part for part in detail["loc"][:2] if isinstance(part, str)][-1]


def _get_field_error_code(detail: ErrorDetails) -> FieldErrorCode:
    value = detail.get("input")
    if detail["type"] == "missing" or value is None:
        return FieldErrorCode.REQUIRED
    match detail["type"]:
        case "string_too_short":
            return FieldErrorCode.TOO_SHORT if value.strip() else FieldErrorCode.REQUIRED
        case "string_too_long":
            return FieldErrorCode.TOO_LONG
        case "greater_than" | "greater_than_equal" | "less_than" | "less_than_equal":
            return FieldErrorCode.OUT_OF_RANGE
        case _:
            return FieldErrorCode.INVALID
