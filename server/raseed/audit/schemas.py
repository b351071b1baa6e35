from enum import StrEnum
from uuid import UUID

from pydantic import Field, JsonValue

from raseed.schemas import Schema, Timestamp


class ActorType(StrEnum):
    EMPLOYEE = "employee"
    FINANCE_KEY = "finance_key"


class AuditAction(StrEnum):
    ADVANCE_ASSIGNED = "advance_assigned"
    ADVANCE_UPDATED = "advance_updated"
    ADVANCE_ACCEPTED = "advance_accepted"
    ADVANCE_SETTLED = "advance_settled"
    ADVANCE_WITHDRAWN = "advance_withdrawn"
    EXPENSE_SUBMITTED = "expense_submitted"
    EXPENSE_APPROVED = "expense_approved"
    EXPENSE_REJECTED = "expense_rejected"
    EXPENSE_DELETED = "expense_deleted"


class AuditEvent(Schema):
    id: int
    advance_id: UUID
    expense_id: UUID | None
    actor_type: ActorType
    actor: str = Field(description="The employee's number, or the finance key's name.")
    action: AuditAction
    before: dict[str, JsonValue] | None
    after: dict[str, JsonValue] | None
    created_at: Timestamp
