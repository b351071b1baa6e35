"""The API's side of an extraction: create the job, publish it and wait for its outcome."""

import time
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.changes import commit_change, lock_employee
from raseed.errors import ApiError, ErrorCode
from raseed.events.publisher import ChangePublisher
from raseed.expenses.schemas import Extraction
from raseed.expenses.service import check_not_deleted, get_own_expense, update_expense_columns
from raseed.jobs.leases import IS_UNLEASED
from raseed.jobs.waiting import wait_for_event
from raseed.models import ExtractionErrorCode, ExtractionJob
from raseed.resources import Resources

MAX_WAIT_SECONDS = 20
# A change event normally ends the wait. Polling detects a lost event and an expired lease.
POLL_INTERVAL_SECONDS = 2

_ERROR_MESSAGES = {
    ExtractionErrorCode.NO_INVOICE: "No invoice found in the document.",
    ExtractionErrorCode.UNREADABLE_FILE: "The document cannot be decoded.",
    ExtractionErrorCode.EXTRACTION_FAILED: "Every attempt failed. A later call starts a new job.",
}


async def request_extraction(
    resources: Resources, employee_id: UUID, expense_id: UUID
) -> Extraction | None:
    """Return the extraction as soon as it exists, or None after `MAX_WAIT_SECONDS`."""
    deadline = time.monotonic() + MAX_WAIT_SECONDS
    async with resources.session_factory() as session:
        await _ensure_job(session, resources.publisher, employee_id, expense_id)

    published_attempt_count = None
    with resources.subscriber.watch_employee(employee_id) as change_event:
        while True:
            change_event.clear()
            async with resources.session_factory() as session:
                if extraction := await _get_outcome(session, employee_id, expense_id):
                    return extraction
                job = await _find_unleased_job(session, expense_id)
            if job and job.attempt_count != published_attempt_count:
                await resources.job_queue.publish_job(job.id)
                published_attempt_count = job.attempt_count

            remaining_seconds = deadline - time.monotonic()
            if remaining_seconds <= 0:
                return None
            await wait_for_event(change_event, min(remaining_seconds, POLL_INTERVAL_SECONDS))


async def _ensure_job(
    session: AsyncSession, publisher: ChangePublisher, employee_id: UUID, expense_id: UUID
) -> None:
    """Create the job, unless it exists or the expense has an outcome that would only repeat."""
    changed_at = await lock_employee(session, employee_id)
    expense = await get_own_expense(session, employee_id, expense_id)
    check_not_deleted(expense)
    has_failed = expense.extraction_error == ExtractionErrorCode.EXTRACTION_FAILED
    if expense.extraction or (expense.extraction_error and not has_failed):
        return

    await session.exec(
        insert(ExtractionJob)
        .values(expense_id=expense_id, employee_id=employee_id, created_at=changed_at)
        .on_conflict_do_nothing()
    )
    if has_failed:
        await update_expense_columns(session, expense, extraction_error=None, updated_at=changed_at)
        await commit_change(session, publisher, employee_id)
    else:
        await session.commit()


async def _get_outcome(
    session: AsyncSession, employee_id: UUID, expense_id: UUID
) -> Extraction | None:
    expense = await get_own_expense(session, employee_id, expense_id)
    check_not_deleted(expense)
    if error_code := expense.extraction_error:
        raise ApiError(ErrorCode(error_code), _ERROR_MESSAGES[error_code])
    return expense.extraction


async def _find_unleased_job(session: AsyncSession, expense_id: UUID) -> ExtractionJob | None:
    result = await session.exec(
        select(ExtractionJob).where(ExtractionJob.expense_id == expense_id, IS_UNLEASED)
    )
    return result.first()
