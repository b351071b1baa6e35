from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from raseed.models.base import Table


class ExtractionJob(Table, table=True):
    """An unfinished extraction. The transaction that stores its outcome deletes the row."""

    __tablename__ = "extraction_job"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    expense_id: UUID = Field(foreign_key="expense.id", unique=True)
    employee_id: UUID = Field(foreign_key="employee.id")
    attempt_count: int = 0
    # Both timestamps come from PostgreSQL's clock, which all machines share.
    created_at: datetime
    lease_expires_at: datetime | None = None
