"""Ownership of an extraction job: claiming it, renewing the lease and storing the outcome."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, or_, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.changes import commit_change, lock_employee
from raseed.events.publisher import ChangePublisher
from raseed.extraction.result import ExtractionResult
from raseed.models import Expense, ExtractionErrorCode, ExtractionJob

LEASE_DURATION = timedelta(seconds=15)

IS_UNLEASED = or_(
    col(ExtractionJob.lease_expires_at).is_(None),
    col(ExtractionJob.lease_expires_at) <= func.clock_timestamp(),
)


async def claim_job(session: AsyncSession, job_id: UUID) -> ExtractionJob | None:
    """Lease the job and count an attempt. Return None if the job is finished or leased."""
    job: ExtractionJob | None = await session.scalar(
        update(ExtractionJob)
        .where(col(ExtractionJob.id) == job_id, IS_UNLEASED)
        .values(
            attempt_count=ExtractionJob.attempt_count + 1,
            lease_expires_at=func.clock_timestamp() + LEASE_DURATION,
        )
        .returning(ExtractionJob)
    )
    await session.commit()
    return job


async def renew_lease(session: AsyncSession, job: ExtractionJob) -> bool:
    """Return whether this attempt still owns the job, whose row then stays locked until commit."""
    result = await session.exec(
        update(ExtractionJob)
        .where(_match_attempt(job))
        .values(lease_expires_at=func.clock_timestamp() + LEASE_DURATION)
    )
    return result.rowcount == 1


async def release_lease(session: AsyncSession, job: ExtractionJob) -> None:
    await session.exec(
        update(ExtractionJob).where(_match_attempt(job)).values(lease_expires_at=None)
    )
    await session.commit()


async def finish_job(
    session: AsyncSession,
    publisher: ChangePublisher,
    job: ExtractionJob,
    outcome: ExtractionResult | ExtractionErrorCode,
) -> None:
    """Store `outcome`, unless the expense was deleted or a later attempt claimed the job."""
    changed_at = await lock_employee(session, job.employee_id)
    result = await session.exec(delete(ExtractionJob).where(_match_attempt(job)))
    if result.rowcount == 0:
        return
    expense = await session.get_one(Expense, job.expense_id)
    if isinstance(outcome, ExtractionErrorCode):
        expense.extraction_error = outcome
    else:
        expense.extraction = outcome.model_dump(mode="json")
    expense.updated_at = changed_at
    await commit_change(session, publisher, job.employee_id)


async def get_oldest_queued_job_age(session: AsyncSession) -> timedelta | None:
    age: timedelta | None = await session.scalar(
        select(func.clock_timestamp() - func.min(ExtractionJob.created_at)).where(IS_UNLEASED)
    )
    return age


def _match_attempt(job: ExtractionJob) -> ColumnElement[bool]:
    """Use the attempt number as a fencing token against a worker that outlived its lease."""
    return and_(
        col(ExtractionJob.id) == job.id, col(ExtractionJob.attempt_count) == job.attempt_count
    )
