from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from raseed.advances.schemas import Advance
from raseed.documents.schemas import Document
from raseed.extraction.result import MAX_IDENTIFIER_LENGTH, MAX_VENDOR_NAME_LENGTH, ExtractionResult
from raseed.models import Category, ExpenseStatus, ExtractionErrorCode
from raseed.schemas import (
    CalendarDate,
    MultilineText,
    Schema,
    SignedAmountMinor,
    SingleLineText,
    Timestamp,
)
from raseed.text import normalize_digits

MAX_CORRECTION_NOTE_LENGTH = 500

VendorName = Annotated[SingleLineText, Field(max_length=MAX_VENDOR_NAME_LENGTH)]
DocumentNumber = Annotated[
    SingleLineText, Field(max_length=MAX_IDENTIFIER_LENGTH), AfterValidator(normalize_digits)
]
CorrectionNote = Annotated[MultilineText, Field(max_length=MAX_CORRECTION_NOTE_LENGTH)]


class Extraction(ExtractionResult):
    expense_id: UUID


class Expense(Schema):
    id: UUID
    advance_id: UUID
    status: ExpenseStatus
    document_id: UUID
    document: Document
    vendor_name: str | None
    vendor_tax_no: str | None
    invoice_no: str | None
    invoice_date: date | None
    subtotal_minor: int | None
    tax_minor: int | None
    total_minor: int | None
    category: Category | None
    correction_note: str | None
    edited_fields: list[str]
    extraction: Extraction | None
    extraction_error: ExtractionErrorCode | None
    submission_id: UUID | None
    rejection_reason: str | None
    submitted_at: Timestamp | None
    decided_at: Timestamp | None
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None


class ExpenseSaveRequest(Schema):
    """Null means that the employee has not set a field; empty text, that they cleared it."""

    advance_id: UUID
    vendor_name: VendorName | None = None
    vendor_tax_no: DocumentNumber | None = None
    invoice_no: DocumentNumber | None = None
    invoice_date: CalendarDate | None = None
    subtotal_minor: SignedAmountMinor | None = None
    tax_minor: SignedAmountMinor | None = None
    total_minor: SignedAmountMinor | None = None
    category: Category | None = None
    correction_note: CorrectionNote | None = None


class ExpenseSubmitRequest(ExpenseSaveRequest):
    """Every field needs a value except `vendorTaxNo`, `invoiceNo` and `correctionNote`.

    The note is required too once a prefilled value was changed.
    """

    submission_id: UUID = Field(description="New for each submit, and the same for its retries.")


class SubmitResult(Schema):
    expense: Expense
    advance: Advance
