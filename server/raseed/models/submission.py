from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Column, Index, String, text
from sqlmodel import Field

from raseed.models.base import Table, create_enum_column
from raseed.models.expense import Category, ExpenseStatus

_IS_LATEST = text("is_latest")


class Submission(Table, table=True):
    """The values of one submit, and later their decision."""

    __tablename__ = "submission"
    __table_args__ = (
        CheckConstraint("total_minor > 0", name="total_positive"),
        CheckConstraint("subtotal_minor >= 0", name="subtotal_not_negative"),
        CheckConstraint("tax_minor BETWEEN 0 AND total_minor", name="tax_within_total"),
        CheckConstraint("abs(subtotal_minor + tax_minor - total_minor) <= 1", name="sum_matches"),
        # Together these two count an expense in a balance at most once.
        CheckConstraint("is_latest OR status = 'rejected'", name="superseded_is_rejected"),
        Index(None, "expense_id", unique=True, postgresql_where=_IS_LATEST),
        # Balances.
        Index(None, "advance_id", "status", postgresql_include=["total_minor"]),
        # Keyset paging of the finance lists.
        Index(None, "submitted_at", "expense_id", postgresql_where=_IS_LATEST),
        Index(None, "status", "submitted_at", "expense_id", postgresql_where=_IS_LATEST),
        Index(None, "employee_id", "submitted_at", "expense_id", postgresql_where=_IS_LATEST),
        # The input-tax report.
        Index(None, "decided_at", postgresql_where=text("decided_at IS NOT NULL")),
        # Duplicate flags.
        Index(None, "file_sha256"),
        Index(None, "vendor_tax_no_key", "invoice_no_key"),
        Index(None, "vendor_key", "invoice_date", "total_minor"),
    )

    expense_id: UUID = Field(primary_key=True, foreign_key="expense.id")
    submission_id: UUID = Field(primary_key=True)
    employee_id: UUID = Field(foreign_key="employee.id")
    advance_id: UUID = Field(foreign_key="advance.id")
    is_latest: bool = True
    status: ExpenseStatus = Field(
        default=ExpenseStatus.SUBMITTED, sa_column=create_enum_column(ExpenseStatus)
    )

    vendor_name: str
    vendor_tax_no: str | None
    invoice_no: str | None
    invoice_date: date
    subtotal_minor: int = Field(sa_type=BigInteger)
    tax_minor: int = Field(sa_type=BigInteger)
    total_minor: int = Field(sa_type=BigInteger)
    category: Category = Field(sa_column=create_enum_column(Category))
    correction_note: str | None
    edited_fields: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))

    # Normalized values that the duplicate rules compare. An empty number is NULL: it never matches.
    file_sha256: str
    vendor_key: str
    vendor_tax_no_key: str | None
    invoice_no_key: str | None

    submitted_at: datetime
    decided_at: datetime | None = None
    rejection_reason: str | None = None
