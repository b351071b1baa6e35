from typing import Annotated

from pydantic import AfterValidator, Field

from raseed.advances.currencies import CURRENCY_EXPONENTS
from raseed.advances.schemas import Advance
from raseed.models import AdvanceStatus
from raseed.pagination import PageQuery
from raseed.schemas import MultilineText, NaturalKey, PositiveAmountMinor, Schema, SingleLineText

MAX_TERMS_LENGTH = 50_000


def _validate_currency(code: str) -> str:
    if code.upper() not in CURRENCY_EXPONENTS:
        raise ValueError("expected an ISO 4217 currency code")
    return code.upper()


CurrencyCode = Annotated[
    SingleLineText, Field(examples=["SAR"]), AfterValidator(_validate_currency)
]
ProjectName = Annotated[SingleLineText, Field(min_length=1, max_length=200)]
TermsText = Annotated[MultilineText, Field(min_length=1, max_length=MAX_TERMS_LENGTH)]


class FinanceAdvance(Advance):
    employee_no: str
    employee_name: str
    draft_count: int = Field(description="Uploaded receipts that were never submitted.")


class AdvanceAssignRequest(Schema):
    reference: NaturalKey
    employee_no: NaturalKey
    project_name: ProjectName
    budget_minor: PositiveAmountMinor
    currency: CurrencyCode
    terms_text: TermsText


class AdvanceUpdateRequest(Schema):
    """An omitted or null field keeps its value."""

    project_name: ProjectName | None = None
    budget_minor: PositiveAmountMinor | None = None
    terms_text: TermsText | None = None


class AdvanceListQuery(PageQuery):
    status: AdvanceStatus | None = None
    employee_no: NaturalKey | None = None
    reference: NaturalKey | None = None
