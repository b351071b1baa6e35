from uuid import UUID

from pydantic import Field, StrictInt

from raseed.models import AdvanceStatus
from raseed.schemas import Schema, Timestamp


class Advance(Schema):
    id: UUID
    reference: str
    project_name: str
    budget_minor: int
    currency: str
    currency_exponent: int = Field(description="The currency's decimal places in ISO 4217.")
    status: AdvanceStatus
    terms_text: str
    terms_version: int
    approved_minor: int
    pending_minor: int
    refund_due_minor: int | None = Field(description="The remainder at settlement.")
    assigned_at: Timestamp
    accepted_at: Timestamp | None
    settled_at: Timestamp | None
    updated_at: Timestamp


class AcceptTermsRequest(Schema):
    terms_version: StrictInt
