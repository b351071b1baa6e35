"""Changes to an employee's advances and expenses: their lock, their commit and their cursor."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Executable, RowMapping, bindparam, func, text, update
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.database import execute_statement
from raseed.events.publisher import ChangePublisher
from raseed.models import Employee

# Earlier than every `updated_at`.
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

_LOCK_EMPLOYEE = (
    update(Employee)
    .where(col(Employee.id) == bindparam("employee_id"))
    .values(
        last_change_at=func.greatest(
            text("date_trunc('milliseconds', clock_timestamp())"),
            text("last_change_at + interval '1 ms'"),
        )
    )
    .returning(col(Employee.last_change_at))
)


async def lock_employee(session: AsyncSession, employee_id: UUID) -> datetime:
    """Serialize the employee's transactions, and return the `updated_at` for this one's rows.

    The value increases in commit order, so a `since` cursor misses no change. Load every other
    row after this call: a row loaded before it may be stale.
    """
    result = await execute_statement(session, _LOCK_EMPLOYEE, employee_id=employee_id)
    changed_at: datetime = result.one().last_change_at
    return changed_at


async def commit_change(
    session: AsyncSession, publisher: ChangePublisher, employee_id: UUID
) -> None:
    """Commit, which releases the lock and the connection, then notify the employee's sockets."""
    await session.commit()
    await publisher.publish_change(employee_id)


async def fetch_changed_rows(
    engine: AsyncEngine, statement: Executable, employee_id: UUID, since: datetime | None
) -> Sequence[RowMapping]:
    """Run a pull's `statement`, whose bound parameters are `employee_id` and `since`."""
    async with engine.connect() as connection:
        result = await connection.execute(
            statement, {"employee_id": employee_id, "since": since or INITIAL_CURSOR}
        )
    return result.mappings().all()
