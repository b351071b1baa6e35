from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from raseed.models.base import Table


class AuditEvent(Table, table=True):
    """Append-only: a trigger refuses UPDATE and DELETE."""

    __tablename__ = "audit_event"
    __table_args__ = (Index(None, "advance_id", "id"),)

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    advance_id: UUID = Field(foreign_key="advance.id")
    expense_id: UUID | None = Field(default=None, foreign_key="expense.id")
    actor_type: str
    # The employee's number or the finance key's name.
    actor: str
    action: str
    before: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    after: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    created_at: datetime
