"""The output of an extraction, and the errors that replace it."""

from datetime import date
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_VENDOR_NAME_LENGTH = 120
MAX_IDENTIFIER_LENGTH = 64
MIN_PREFILL_CONFIDENCE = 0.6

ExtractionSource = Literal["xml", "qr", "text", "ocr"]
ExtractionWarning = Literal["credit_note", "qr_mismatch"]

Confidence = Annotated[float, Field(ge=0, le=1)]
DecimalString = Annotated[str, Field(pattern=r"^[0-9]+(\.[0-9]+)?$")]
Identifier = Annotated[str, Field(max_length=MAX_IDENTIFIER_LENGTH)]


class NoInvoiceError(Exception):
    """The file was read, and it is not an invoice or a receipt."""


class UnreadableFileError(Exception):
    """The file is corrupt, encrypted, over a limit, or not a JPEG, PNG or PDF."""


class ExtractionResult(BaseModel):
    """The fields read from one document. A field that was not found is null."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )

    vendor_name: Annotated[str, Field(max_length=MAX_VENDOR_NAME_LENGTH)] | None = None
    vendor_tax_no: Identifier | None = None
    invoice_no: Identifier | None = None
    invoice_date: date | None = None
    subtotal: DecimalString | None = None
    tax: DecimalString | None = None
    total: DecimalString | None = None
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")] | None = None
    confidence: Confidence = Field(description="The lowest of vendor, date, tax and total.")
    field_confidence: dict[str, Confidence] = Field(
        default_factory=dict, description="Confidence by camelCase field name."
    )
    source: ExtractionSource
    warnings: list[ExtractionWarning] = Field(default_factory=list)
    raw_json: str = Field(default="{}", description="The evidence for each field, as JSON.")
