"""Submitting an expense for approval."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.advances.balances import get_excess_minor
from raseed.advances.service import get_active_advance, get_own_advance, update_advance_columns
from raseed.audit.schemas import AuditAction
from raseed.audit.service import Actor, record_audit_event
from raseed.auth.sessions import AuthenticatedEmployee
from raseed.changes import commit_change, lock_employee
from raseed.errors import ExceedsAvailableError
from raseed.expenses.schemas import ExpenseSubmitRequest, SubmitResult, build_expense
from raseed.expenses.service import (
    check_not_deleted,
    check_not_locked,
    find_edited_fields,
    get_own_expense,
)
from raseed.expenses.validation import validate_submission
from raseed.models import Document, Expense, Submission
from raseed.resources import Resources
from raseed.text import get_name_key, get_number_key


async def submit_expense(
    session: AsyncSession,
    resources: Resources,
    employee: AuthenticatedEmployee,
    expense_id: UUID,
    request: ExpenseSubmitRequest,
) -> SubmitResult:
    changed_at = await lock_employee(session, employee.id)
    expense, document = await get_own_expense(session, employee.id, expense_id)
    check_not_deleted(expense)
    was_submitted = expense.submission_id is not None
    if was_submitted and await _is_known_submission(session, expense.id, request.submission_id):
        advance = await get_own_advance(session, employee.id, expense.advance_id)
        return SubmitResult(expense=build_expense(expense, document), advance=advance)

    check_not_locked(expense)
    advance = await get_active_advance(session, employee.id, request.advance_id)
    now = resources.clock()
    today = now.astimezone(resources.settings.company_time_zone).date()
    edited_fields = find_edited_fields(expense, advance, request)
    validate_submission(request, edited_fields, today)
    submission = _build_submission(expense, document, request, edited_fields, now)
    if excess_minor := get_excess_minor(
        budget_minor=advance.budget_minor,
        approved_minor=advance.approved_minor,
        pending_minor=advance.pending_minor,
        total_minor=submission.total_minor,
    ):
        raise ExceedsAvailableError(excess_minor)

    if was_submitted:
        await session.exec(
            update(Submission)
            .where(col(Submission.expense_id) == expense.id, col(Submission.is_latest))
            .values(is_latest=False)
        )
    session.add(submission)
    record_audit_event(
        session,
        advance_id=advance.id,
        expense_id=expense.id,
        actor=Actor.from_employee(employee),
        action=AuditAction.EXPENSE_SUBMITTED,
        occurred_at=now,
        before={"status": expense.status},
        after={
            "status": submission.status,
            **request.model_dump(mode="json"),
            "editedFields": edited_fields,
        },
    )
    # Copies the columns that both tables have, which also clears an earlier decision.
    expense.sqlmodel_update(submission.model_dump(), update={"updated_at": changed_at})
    advance = await update_advance_columns(session, advance, updated_at=changed_at)
    advance.pending_minor += submission.total_minor
    await commit_change(session, resources.publisher, employee.id)
    return SubmitResult(expense=build_expense(expense, document), advance=advance)


async def _is_known_submission(
    session: AsyncSession, expense_id: UUID, submission_id: UUID
) -> bool:
    return await session.get(Submission, (expense_id, submission_id)) is not None


def _build_submission(
    expense: Expense,
    document: Document,
    request: ExpenseSubmitRequest,
    edited_fields: list[str],
    submitted_at: datetime,
) -> Submission:
    fields: dict[str, Any] = {name: None if value == "" else value for name, value in request}
    return Submission(
        **fields,
        expense_id=expense.id,
        employee_id=expense.employee_id,
        edited_fields=edited_fields,
        file_sha256=document.sha256,
        vendor_key=get_name_key(request.vendor_name or ""),
        vendor_tax_no_key=get_number_key(request.vendor_tax_no),
        invoice_no_key=get_number_key(request.invoice_no),
        submitted_at=submitted_at,
    )
