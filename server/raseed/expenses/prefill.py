"""The values that an extraction prefills, and which of them the employee changed.

The app applies the same rules offline; rules/expense-cases.json keeps the two equal.
"""

from collections.abc import Mapping
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from raseed.extraction.result import MIN_PREFILL_CONFIDENCE, ExtractionResult
from raseed.schemas import MAX_AMOUNT_MINOR

# Keyed by the reviewed fields' JSON names, in form order. A field that opens empty has no key.
PrefilledFields = dict[str, str | date | int]


def get_prefilled_fields(
    extraction: ExtractionResult | None, *, currency: str, currency_exponent: int
) -> PrefilledFields:
    if extraction is None:
        return {}

    def is_confident(name: str) -> bool:
        confidence = extraction.field_confidence.get(name, extraction.confidence)
        return confidence >= MIN_PREFILL_CONFIDENCE

    details: dict[str, str | date | None] = {
        "vendorName": (extraction.vendor_name or "").strip(),
        "vendorTaxNo": (extraction.vendor_tax_no or "").strip(),
        "invoiceNo": (extraction.invoice_no or "").strip(),
        "invoiceDate": extraction.invoice_date,
    }
    prefilled_fields: PrefilledFields = {
        name: value for name, value in details.items() if value and is_confident(name)
    }
    if extraction.currency not in (None, currency) or "credit_note" in extraction.warnings:
        return prefilled_fields

    amounts = {"subtotal": extraction.subtotal, "tax": extraction.tax, "total": extraction.total}
    for name, amount in amounts.items():
        if amount is None or not is_confident(name):
            continue
        amount_minor = Decimal(amount).scaleb(currency_exponent).to_integral_value(ROUND_HALF_UP)
        if 0 <= amount_minor <= MAX_AMOUNT_MINOR:
            prefilled_fields[f"{name}Minor"] = int(amount_minor)
    return prefilled_fields


def get_edited_fields(fields: Mapping[str, object], prefilled_fields: PrefilledFields) -> list[str]:
    """Return the names of the changed prefilled values. Filling an empty field is not an edit."""
    return [name for name, value in prefilled_fields.items() if fields[name] != value]
