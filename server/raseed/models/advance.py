from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlmodel import Field

from raseed.models.base import Table, create_enum_column


class AdvanceStatus(StrEnum):
    PENDING_ACCEPTANCE = "pending_acceptance"
    ACTIVE = "active"
    SETTLED = "settled"


class Advance(Table, table=True):
    """Approved and pending amounts are not stored: `raseed.advances.balances` sums them."""

    __tablename__ = "advance"
    __table_args__ = (
        CheckConstraint("budget_minor > 0", name="budget_positive"),
        CheckConstraint("refund_due_minor BETWEEN 0 AND budget_minor", name="refund_within_budget"),
        Index("uq_advance_lower_reference", text("lower(reference)"), unique=True),
        # `updated_at` is in no index, so that the update by each submit stays heap-only.
        Index(None, "employee_id", "assigned_at", "id"),
        Index(None, "status", "assigned_at", "id"),
        Index(None, "assigned_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    employee_id: UUID = Field(foreign_key="employee.id")
    reference: str
    project_name: str
    budget_minor: int = Field(sa_type=BigInteger)
    currency: str = Field(max_length=3)
    # Stored, so that a revision of ISO 4217 cannot change the value of existing amounts.
    currency_exponent: int
    status: AdvanceStatus = Field(
        default=AdvanceStatus.PENDING_ACCEPTANCE, sa_column=create_enum_column(AdvanceStatus)
    )
    terms_text: str
    terms_version: int = 1
    refund_due_minor: int | None = Field(default=None, sa_type=BigInteger)
    assigned_at: datetime
    accepted_at: datetime | None = None
    settled_at: datetime | None = None
    updated_at: datetime
