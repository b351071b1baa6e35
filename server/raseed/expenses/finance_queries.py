"""Expenses as the finance office sees them: each one's latest submission."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import RowMapping, and_, func, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.database import execute_statement, match_natural_key
from raseed.errors import NotFoundError
from raseed.expenses.finance_schemas import MAX_DUPLICATE_COUNT, ExpenseListQuery, FinanceExpense
from raseed.expenses.rows import DOCUMENT_COLUMNS, build_expense_fields
from raseed.models import Advance, Document, Employee, Expense, ExpenseStatus, Submission
from raseed.pagination import Keyset, Page
from raseed.schemas import CursorTimestamp

_Other = aliased(Submission)
_DUPLICATE_EXPENSE_IDS = func.array(
    select(col(_Other.expense_id))
    .where(
        col(_Other.expense_id) != Submission.expense_id,
        col(_Other.status) != ExpenseStatus.REJECTED,
        or_(
            col(_Other.file_sha256) == Submission.file_sha256,
            and_(
                col(_Other.vendor_tax_no_key) == Submission.vendor_tax_no_key,
                col(_Other.invoice_no_key) == Submission.invoice_no_key,
            ),
            and_(
                col(_Other.vendor_key) == Submission.vendor_key,
                col(_Other.invoice_date) == Submission.invoice_date,
                col(_Other.total_minor) == Submission.total_minor,
            ),
        ),
    )
    .limit(MAX_DUPLICATE_COUNT)
    .scalar_subquery()
).label("duplicate_expense_ids")

_SELECT_EXPENSES = (
    select(
        Submission,
        _DUPLICATE_EXPENSE_IDS,
        col(Expense.extraction),
        col(Expense.extraction_error),
        col(Expense.created_at),
        *DOCUMENT_COLUMNS,
        col(Employee.employee_no),
        col(Employee.full_name).label("employee_name"),
        col(Advance.reference).label("advance_reference"),
        col(Advance.project_name),
        col(Advance.currency),
        col(Advance.currency_exponent),
    )
    .join_from(Submission, Expense, col(Expense.id) == Submission.expense_id)
    .join(Document, col(Document.expense_id) == Submission.expense_id)
    .join(Employee, col(Employee.id) == Submission.employee_id)
    .join(Advance, col(Advance.id) == Submission.advance_id)
    .where(col(Submission.is_latest))
)
_KEYSET = Keyset[FinanceExpense](
    columns=[col(Submission.submitted_at), col(Submission.expense_id)],
    key_adapter=TypeAdapter(tuple[CursorTimestamp, UUID]),
    get_key=lambda expense: (expense.submitted_at, expense.id),
)


async def list_expenses(session: AsyncSession, query: ExpenseListQuery) -> Page[FinanceExpense]:
    statement = _SELECT_EXPENSES
    if query.status:
        statement = statement.where(col(Submission.status) == query.status)
    if query.advance_id:
        statement = statement.where(col(Submission.advance_id) == query.advance_id)
    if query.employee_no:
        statement = statement.where(match_natural_key(col(Employee.employee_no), query.employee_no))
    result = await execute_statement(session, _KEYSET.limit_statement(statement, query))
    return _KEYSET.build_page([_build_expense(row) for row in result.mappings()], query)


async def get_expense(session: AsyncSession, expense_id: UUID) -> FinanceExpense:
    result = await execute_statement(
        session, _SELECT_EXPENSES.where(col(Submission.expense_id) == expense_id)
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError("Expense")
    return _build_expense(row)


def _build_expense(row: RowMapping) -> FinanceExpense:
    return FinanceExpense(
        **build_expense_fields(row, row["expense_id"]),
        updated_at=row["decided_at"] or row["submitted_at"],
        deleted_at=None,
    )
