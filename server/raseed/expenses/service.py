"""Listing, saving and deleting an employee's own expenses."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.advances.schemas import Advance
from raseed.advances.service import get_active_advance
from raseed.audit.schemas import AuditAction
from raseed.audit.service import Actor, record_audit_event
from raseed.auth.sessions import AuthenticatedEmployee
from raseed.changes import INITIAL_CURSOR, commit_change, lock_employee
from raseed.documents.storage import delete_files
from raseed.errors import ApiError, ErrorCode, NotFoundError
from raseed.expenses import schemas
from raseed.expenses.prefill import get_edited_fields, get_prefilled_fields
from raseed.models import Document, Expense, ExpenseStatus, ExtractionJob, Submission
from raseed.resources import Resources

EXPENSE_PAGE_SIZE = 500

_SELECT_OWN_EXPENSES = (
    select(Expense, Document)
    .join(Document)
    .where(col(Expense.employee_id) == bindparam("employee_id"))
)
_SELECT_OWN_EXPENSE = _SELECT_OWN_EXPENSES.where(col(Expense.id) == bindparam("expense_id"))
_SELECT_CHANGED_EXPENSES = (
    _SELECT_OWN_EXPENSES.where(col(Expense.updated_at) > bindparam("since"))
    .order_by(col(Expense.updated_at))
    .limit(EXPENSE_PAGE_SIZE)
)


async def list_expenses(
    session: AsyncSession, employee_id: UUID, since: datetime | None
) -> list[schemas.Expense]:
    rows = await session.exec(
        _SELECT_CHANGED_EXPENSES,
        params={"employee_id": employee_id, "since": since or INITIAL_CURSOR},
    )
    return [schemas.build_expense(expense, document) for expense, document in rows]


async def get_own_expense(
    session: AsyncSession, employee_id: UUID, expense_id: UUID
) -> tuple[Expense, Document]:
    """Return the expense, even a deleted one, and its document."""
    result = await session.exec(
        _SELECT_OWN_EXPENSE, params={"employee_id": employee_id, "expense_id": expense_id}
    )
    row = result.first()
    if row is None:
        raise NotFoundError("Expense")
    return row


def check_not_deleted(expense: Expense) -> None:
    if expense.deleted_at is not None:
        raise ApiError(ErrorCode.EXPENSE_DELETED, "The expense was deleted.")


def check_not_locked(expense: Expense) -> None:
    if expense.status in (ExpenseStatus.SUBMITTED, ExpenseStatus.APPROVED):
        raise ApiError(ErrorCode.EXPENSE_LOCKED, f"The expense is already {expense.status}.")


def find_edited_fields(
    expense: Expense, advance: Advance, request: schemas.ExpenseSaveRequest
) -> list[str]:
    prefilled_fields = get_prefilled_fields(
        schemas.build_extraction(expense),
        currency=advance.currency,
        currency_exponent=advance.currency_exponent,
    )
    return get_edited_fields(request.model_dump(), prefilled_fields)


async def save_expense(
    session: AsyncSession,
    resources: Resources,
    employee_id: UUID,
    expense_id: UUID,
    request: schemas.ExpenseSaveRequest,
) -> schemas.Expense:
    changed_at = await lock_employee(session, employee_id)
    expense, document = await get_own_expense(session, employee_id, expense_id)
    check_not_deleted(expense)
    check_not_locked(expense)
    advance = await get_active_advance(session, employee_id, request.advance_id)

    # In a draft, a null field still shows its prefilled value, so it is not an edit.
    set_fields = request.model_dump(exclude_none=True)
    expense.edited_fields = [
        name for name in find_edited_fields(expense, advance, request) if name in set_fields
    ]
    expense.sqlmodel_update(request.model_dump(by_alias=False))
    expense.updated_at = changed_at
    await commit_change(session, resources.publisher, employee_id)
    return schemas.build_expense(expense, document)


async def delete_expense(
    session: AsyncSession, resources: Resources, employee: AuthenticatedEmployee, expense_id: UUID
) -> None:
    """Keep the row as a tombstone, which other phones pull and no replay overwrites."""
    changed_at = await lock_employee(session, employee.id)
    expense, document = await get_own_expense(session, employee.id, expense_id)
    check_not_locked(expense)

    if expense.deleted_at is None:
        expense.deleted_at = resources.clock()
        expense.updated_at = changed_at
        await session.exec(delete(ExtractionJob).where(col(ExtractionJob.expense_id) == expense.id))
        if expense.submission_id is not None:
            submission = await session.get_one(Submission, (expense.id, expense.submission_id))
            record_audit_event(
                session,
                advance_id=submission.advance_id,
                expense_id=expense.id,
                actor=Actor.from_employee(employee),
                action=AuditAction.EXPENSE_DELETED,
                occurred_at=expense.deleted_at,
                before={"status": submission.status, "totalMinor": submission.total_minor},
            )
    await commit_change(session, resources.publisher, employee.id)

    # Finance keeps access to the file of anything that was submitted.
    if expense.submission_id is None:
        await delete_files(resources.settings, document.storage_key)
