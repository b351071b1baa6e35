"""Formats the chosen values as an `ExtractionResult` that fits the API's limits."""

import json
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from pydantic.alias_generators import to_camel

from raseed.extraction.parsing.currency import get_exponent
from raseed.extraction.parsing.merging import MISMATCH_EVIDENCE
from raseed.extraction.parsing.scoring import FieldValue
from raseed.extraction.parsing.text import normalize_text
from raseed.extraction.result import (
    MAX_IDENTIFIER_LENGTH,
    MAX_VENDOR_NAME_LENGTH,
    ExtractionResult,
    ExtractionSource,
    ExtractionWarning,
)

CORE_FIELD_NAMES = ("vendorName", "invoiceDate", "tax", "total")


@dataclass(frozen=True, kw_only=True)
class InvoiceFields:
    vendor_name: FieldValue[str] | None
    vendor_tax_no: FieldValue[str] | None
    invoice_no: FieldValue[str] | None
    invoice_date: FieldValue[date] | None
    tax: FieldValue[Decimal] | None
    total: FieldValue[Decimal] | None
    currency: FieldValue[str] | None


def build_result(
    fields: InvoiceFields, *, source: ExtractionSource, is_credit_note: bool
) -> ExtractionResult:
    unit = _get_minor_unit(fields)
    total = _round_amount(fields.total, unit)
    tax = _round_amount(fields.tax, unit)
    field_by_name = {to_camel(name): field for name, field in vars(fields).items() if field}
    confidences = {name: round(field.confidence, 2) for name, field in field_by_name.items()}
    subtotal = None
    if total is not None and tax is not None:
        subtotal = total - tax
        confidences["subtotal"] = min(confidences["total"], confidences["tax"])

    evidence_by_name = {name: field.evidence for name, field in field_by_name.items()}
    warnings: list[ExtractionWarning] = ["credit_note"] if is_credit_note else []
    if any(MISMATCH_EVIDENCE in evidence for evidence in evidence_by_name.values()):
        warnings.append("qr_mismatch")
    return ExtractionResult(
        vendor_name=_format_text(fields.vendor_name, MAX_VENDOR_NAME_LENGTH),
        vendor_tax_no=_format_text(fields.vendor_tax_no, MAX_IDENTIFIER_LENGTH),
        invoice_no=_format_text(fields.invoice_no, MAX_IDENTIFIER_LENGTH),
        invoice_date=fields.invoice_date.value if fields.invoice_date else None,
        subtotal=_format_amount(subtotal),
        tax=_format_amount(tax),
        total=_format_amount(total),
        currency=fields.currency.value if fields.currency else None,
        confidence=min(confidences.get(name, 0) for name in CORE_FIELD_NAMES),
        field_confidence=confidences,
        source=source,
        warnings=warnings,
        raw_json=json.dumps(evidence_by_name, separators=(",", ":")),
    )


def _get_minor_unit(fields: InvoiceFields) -> Decimal:
    """Return the currency's smallest unit. Without a currency, a third decimal is kept."""
    unit = Decimal(10) ** -get_exponent(fields.currency)
    has_third_decimal = any(field.value % unit for field in (fields.total, fields.tax) if field)
    return unit / 10 if has_third_decimal and fields.currency is None else unit


def _round_amount(field: FieldValue[Decimal] | None, unit: Decimal) -> Decimal | None:
    return field.value.quantize(unit, ROUND_HALF_UP) if field else None


def _format_amount(amount: Decimal | None) -> str | None:
    return None if amount is None else f"{amount:f}"


def _format_text(field: FieldValue[str] | None, max_length: int) -> str | None:
    return normalize_text(field.value)[:max_length].strip() if field else None
