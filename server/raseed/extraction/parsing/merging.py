"""Combines a value stated in the QR code or the XML with the printed one.

The stated value wins, because OCR is the likelier source of a difference. Only print that is too
well supported to be a misreading contradicts it; the employee then enters the value.
"""

from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from rapidfuzz.distance import Hamming

from raseed.extraction.einvoice.model import EInvoice
from raseed.extraction.parsing.scoring import FieldValue, Value

STATED_CONFIDENCE = 0.97
CONFIRMED_CONFIDENCE = 0.99
MISMATCH_CONFIDENCE = 0.5
MAX_MISREAD_DATE_DIGIT_COUNT = 1
MISMATCH_EVIDENCE = "contradicts_qr_code"


def merge_value(
    stated: Value | None, printed: FieldValue[Value] | None
) -> FieldValue[Value] | None:
    if stated is None:
        return printed
    if printed and printed.value == stated:
        return _confirm_value(stated)
    return FieldValue(stated, STATED_CONFIDENCE, ("einvoice",))


def merge_amount(
    stated: Decimal | None, printed: FieldValue[Decimal] | None, is_text_exact: bool
) -> FieldValue[Decimal] | None:
    if stated is None or printed is None or printed.value == stated:
        return merge_value(stated, printed)
    if _is_shortened(stated, printed):
        return _confirm_value(printed.value)
    if (
        printed.is_confident
        and "label" in printed.evidence
        and (is_text_exact or printed.is_verified)
    ):
        return _mark_mismatch(printed)
    return merge_value(stated, printed)


def merge_date(
    einvoice: EInvoice, printed: FieldValue[date] | None, is_text_exact: bool
) -> FieldValue[date] | None:
    stated = einvoice.invoice_date
    if stated is None or printed is None or not printed.is_confident:
        return merge_value(stated, printed)
    if printed.value in einvoice.possible_dates:
        return _confirm_value(printed.value)
    distance = Hamming.distance(str(stated), str(printed.value))
    may_be_misread = not is_text_exact and distance <= MAX_MISREAD_DATE_DIGIT_COUNT
    # OCR may lose the word that made a plain "date" a delivery date.
    required_evidence = {"gregorian", "label" if is_text_exact else "issue_label"}
    if required_evidence.issubset(printed.evidence) and not may_be_misread:
        return _mark_mismatch(printed)
    return merge_value(stated, printed)


def _is_shortened(stated: Decimal, printed: FieldValue[Decimal]) -> bool:
    """Whether the QR code states the printed amount with fewer decimals."""
    is_supported = printed.is_confident or "known_rate" in printed.evidence
    return is_supported and printed.value.quantize(stated, ROUND_HALF_UP) == stated


def _confirm_value(value: Value) -> FieldValue[Value]:
    return FieldValue(value, CONFIRMED_CONFIDENCE, ("einvoice", "printed"))


def _mark_mismatch(printed: FieldValue[Value]) -> FieldValue[Value]:
    return FieldValue(printed.value, MISMATCH_CONFIDENCE, (*printed.evidence, MISMATCH_EVIDENCE))
