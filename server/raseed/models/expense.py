from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, JSON, BigInteger, Column, Index, String
from sqlmodel import Field

from raseed.models.base import Table, create_enum_column


class ExpenseStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


class Category(StrEnum):
    FUEL = "fuel"
    MATERIALS = "materials"
    MEALS = "meals"
    TRANSPORT = "transport"
    OTHER = "other"


class ExtractionErrorCode(StrEnum):
    NO_INVOICE = "no_invoice"
    UNREADABLE_FILE = "unreadable_file"
    EXTRACTION_FAILED = "extraction_failed"


class Expense(Table, table=True):
    """The employee's view of an expense. Finance reads `Submission` instead."""

    __tablename__ = "expense"
    __table_args__ = (
        Index(None, "employee_id", "updated_at"),
        Index(None, "employee_id", "created_at"),
        Index(None, "advance_id", "status"),
    )

    id: UUID = Field(primary_key=True)
    employee_id: UUID = Field(foreign_key="employee.id")
    advance_id: UUID = Field(foreign_key="advance.id")
    status: ExpenseStatus = Field(
        default=ExpenseStatus.DRAFT, sa_column=create_enum_column(ExpenseStatus)
    )

    vendor_name: str | None = None
    vendor_tax_no: str | None = None
    invoice_no: str | None = None
    invoice_date: date | None = None
    subtotal_minor: int | None = Field(default=None, sa_type=BigInteger)
    tax_minor: int | None = Field(default=None, sa_type=BigInteger)
    total_minor: int | None = Field(default=None, sa_type=BigInteger)
    category: Category | None = Field(
        default=None, sa_column=create_enum_column(Category, nullable=True)
    )
    correction_note: str | None = None
    edited_fields: list[str] = Field(default=[], sa_column=Column(ARRAY(String), nullable=False))

    # An `ExtractionResult` with camelCase keys. JSON, because JSONB refuses U+0000.
    extraction: dict[str, Any] | None = Field(
        default=None, sa_column=Column(JSON(none_as_null=True))
    )
    extraction_error: ExtractionErrorCode | None = Field(
        default=None, sa_column=create_enum_column(ExtractionErrorCode, nullable=True)
    )

    # Copies from the latest submission.
    submission_id: UUID | None = None
    submitted_at: datetime | None = None
    decided_at: datetime | None = None
    rejection_reason: str | None = None

    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None = None
