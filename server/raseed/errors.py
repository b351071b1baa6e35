"""The API's error codes, their exceptions and their OpenAPI declarations."""

import math
from datetime import timedelta
from enum import StrEnum
from typing import Any

from pydantic import Field

from raseed.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    NOT_EMPLOYEE = "not_employee"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ADVANCE_NOT_ACTIVE = "advance_not_active"
    ALREADY_DECIDED = "already_decided"
    BUDGET_BELOW_SPEND = "budget_below_spend"
    DOCUMENT_CONFLICT = "document_conflict"
    DUPLICATE_IDENTIFIER = "duplicate_identifier"
    DUPLICATE_REFERENCE = "duplicate_reference"
    EXCEEDS_AVAILABLE = "exceeds_available"
    EXPENSE_LOCKED = "expense_locked"
    PENDING_EXPENSES = "pending_expenses"
    STALE_SUBMISSION = "stale_submission"
    STALE_TERMS = "stale_terms"
    TERMS_ACCEPTED = "terms_accepted"
    EXPENSE_DELETED = "expense_deleted"
    REQUEST_TOO_LARGE = "request_too_large"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    ENCRYPTED_PDF = "encrypted_pdf"
    EXTRACTION_FAILED = "extraction_failed"
    IMAGE_TOO_LARGE = "image_too_large"
    INVALID_IMPORT = "invalid_import"
    NO_INVOICE = "no_invoice"
    TOO_MANY_PAGES = "too_many_pages"
    UNREADABLE_FILE = "unreadable_file"
    VALIDATION_FAILED = "validation_failed"
    LOCKED = "locked"
    RATE_LIMITED = "rate_limited"
    RESEND_TOO_SOON = "resend_too_soon"
    INTERNAL_ERROR = "internal_error"
    DELIVERY_FAILED = "delivery_failed"
    SERVICE_UNAVAILABLE = "service_unavailable"


_CODES_BY_STATUS = {
    400: [ErrorCode.INVALID_CODE],
    401: [ErrorCode.UNAUTHORIZED],
    403: [ErrorCode.NOT_EMPLOYEE],
    404: [ErrorCode.NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [
        ErrorCode.ADVANCE_NOT_ACTIVE,
        ErrorCode.ALREADY_DECIDED,
        ErrorCode.BUDGET_BELOW_SPEND,
        ErrorCode.DOCUMENT_CONFLICT,
        ErrorCode.DUPLICATE_IDENTIFIER,
        ErrorCode.DUPLICATE_REFERENCE,
        ErrorCode.EXCEEDS_AVAILABLE,
        ErrorCode.EXPENSE_LOCKED,
        ErrorCode.PENDING_EXPENSES,
        ErrorCode.STALE_SUBMISSION,
        ErrorCode.STALE_TERMS,
        ErrorCode.TERMS_ACCEPTED,
    ],
    410: [ErrorCode.EXPENSE_DELETED],
    413: [ErrorCode.REQUEST_TOO_LARGE],
    415: [ErrorCode.UNSUPPORTED_FILE_TYPE],
    422: [
        ErrorCode.ENCRYPTED_PDF,
        ErrorCode.EXTRACTION_FAILED,
        ErrorCode.IMAGE_TOO_LARGE,
        ErrorCode.INVALID_IMPORT,
        ErrorCode.NO_INVOICE,
        ErrorCode.TOO_MANY_PAGES,
        ErrorCode.UNREADABLE_FILE,
        ErrorCode.VALIDATION_FAILED,
    ],
    429: [ErrorCode.LOCKED, ErrorCode.RATE_LIMITED, ErrorCode.RESEND_TOO_SOON],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.DELIVERY_FAILED, ErrorCode.SERVICE_UNAVAILABLE],
}
_STATUS_BY_CODE = {code: status for status, codes in _CODES_BY_STATUS.items() for code in codes}


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    SUM_MISMATCH = "sum_mismatch"


class ImportRowProblem(Schema):
    row: int = Field(description="The row's number in the file, from 1.")
    field: str
    code: str
    message: str


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] | None = Field(
        default=None, description="With `validation_failed`."
    )
    retry_after_seconds: int | None = Field(default=None, description="With status 429.")
    excess_minor: int | None = Field(default=None, description="With `exceeds_available`.")
    rows: list[ImportRowProblem] | None = Field(default=None, description="With `invalid_import`.")


class ApiError(Exception):
    """An error response. `code` determines the HTTP status; subclasses add the code's details."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status_code = _STATUS_BY_CODE[code]
        self.body = ErrorResponse(code=code, message=message)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid, expired or revoked."
        )
        self.headers["WWW-Authenticate"] = "Bearer"


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} not found.")


class StorageError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.SERVICE_UNAVAILABLE, "The server cannot store the file. Retry later."
        )


class ValidationFailedError(ApiError):
    def __init__(self, fields: dict[str, FieldErrorCode]) -> None:
        summary = ", ".join(f"{name} ({code})" for name, code in fields.items())
        super().__init__(ErrorCode.VALIDATION_FAILED, f"Invalid fields: {summary}.")
        self.body.fields = fields


class TooManyRequestsError(ApiError):
    def __init__(self, code: ErrorCode, message: str, retry_after: timedelta) -> None:
        super().__init__(code, message)
        self.body.retry_after_seconds = math.ceil(retry_after.total_seconds())
        self.headers["Retry-After"] = str(self.body.retry_after_seconds)


class ExceedsAvailableError(ApiError):
    def __init__(self, excess_minor: int) -> None:
        super().__init__(
            ErrorCode.EXCEEDS_AVAILABLE,
            f"totalMinor exceeds the available balance by {excess_minor} minor units.",
        )
        self.body.excess_minor = excess_minor


class InvalidImportError(ApiError):
    def __init__(self, message: str, rows: list[ImportRowProblem] | None = None) -> None:
        super().__init__(ErrorCode.INVALID_IMPORT, message)
        self.body.rows = rows or []


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` from `codes` and the errors that any route can return."""
    declared_codes = {
        *codes,
        ErrorCode.REQUEST_TOO_LARGE,
        ErrorCode.VALIDATION_FAILED,
        ErrorCode.SERVICE_UNAVAILABLE,
    }
    responses: dict[int | str, dict[str, Any]] = {}
    for status, status_codes in _CODES_BY_STATUS.items():
        if names := [f"`{code}`" for code in status_codes if code in declared_codes]:
            responses[status] = {"model": ErrorResponse, "description": ", ".join(names)}
    if 429 in responses:
        responses[429]["headers"] = {"Retry-After": {"schema": {"type": "integer"}}}
    return responses
