from typing import Annotated
from uuid import UUID

from pydantic import Field

from raseed.expenses.schemas import Expense
from raseed.models import ExpenseStatus
from raseed.pagination import PageQuery
from raseed.schemas import MultilineText, NaturalKey, Schema, Timestamp

MAX_DUPLICATE_COUNT = 100


class FinanceExpense(Expense):
    """An expense as it was last submitted. A later save, move or delete does not change it."""

    submission_id: UUID
    submitted_at: Timestamp
    vendor_name: str
    total_minor: int
    employee_no: str
    employee_name: str
    advance_reference: str
    project_name: str
    currency: str
    currency_exponent: int
    duplicate_expense_ids: list[UUID] = Field(
        description=(
            "Submitted or approved expenses of any employee with the same file, the same vendor "
            "tax number and invoice number, or the same vendor, date and total."
        ),
        max_length=MAX_DUPLICATE_COUNT,
    )


class ExpenseListQuery(PageQuery):
    status: ExpenseStatus | None = None
    advance_id: UUID | None = None
    employee_no: NaturalKey | None = None


class ApproveRequest(Schema):
    submission_id: UUID = Field(description="The submission that was reviewed.")


class RejectRequest(ApproveRequest):
    reason: Annotated[MultilineText, Field(min_length=1, max_length=1000)]
