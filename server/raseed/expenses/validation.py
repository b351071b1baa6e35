"""The rules that a submit adds to the types and maximums of the request schema.

The app applies the same rules offline; rules/expense-cases.json keeps the two equal.
"""

from datetime import date, timedelta

from raseed.errors import FieldErrorCode, ValidationFailedError
from raseed.expenses.schemas import ExpenseSubmitRequest

MIN_VENDOR_NAME_LENGTH = 2
MIN_CORRECTION_NOTE_LENGTH = 5
MAX_INVOICE_AGE = timedelta(days=365)
SUM_TOLERANCE_MINOR = 1


def validate_submission(
    request: ExpenseSubmitRequest, edited_fields: list[str], today: date
) -> None:
    """Raise one `ValidationFailedError` that names every invalid field."""
    min_note_length = MIN_CORRECTION_NOTE_LENGTH if edited_fields else 0
    results = {
        "vendorName": _validate_text(request.vendor_name, MIN_VENDOR_NAME_LENGTH),
        "invoiceDate": _validate_date(request.invoice_date, today),
        **_validate_amounts(request.subtotal_minor, request.tax_minor, request.total_minor),
        "category": None if request.category else FieldErrorCode.REQUIRED,
        "correctionNote": _validate_text(request.correction_note, min_note_length),
    }
    if errors := {name: code for name, code in results.items() if code}:
        raise ValidationFailedError(errors)


def _validate_text(text: str | None, min_length: int) -> FieldErrorCode | None:
    if len(text or "") >= min_length:
        return None
    return FieldErrorCode.TOO_SHORT if text else FieldErrorCode.REQUIRED


def _validate_date(invoice_date: date | None, today: date) -> FieldErrorCode | None:
    if invoice_date is None:
        return FieldErrorCode.REQUIRED
    return None if today - MAX_INVOICE_AGE <= invoice_date <= today else FieldErrorCode.OUT_OF_RANGE


def _validate_amount(amount_minor: int | None, minimum: int) -> FieldErrorCode | None:
    if amount_minor is None:
        return FieldErrorCode.REQUIRED
    return None if amount_minor >= minimum else FieldErrorCode.OUT_OF_RANGE


def _validate_amounts(
    subtotal_minor: int | None, tax_minor: int | None, total_minor: int | None
) -> dict[str, FieldErrorCode | None]:
    """Compare amounts with each other only if each is valid alone: one mistake, one error."""
    errors = {
        "subtotalMinor": _validate_amount(subtotal_minor, minimum=0),
        "taxMinor": _validate_amount(tax_minor, minimum=0),
        "totalMinor": _validate_amount(total_minor, minimum=1),
    }
    if tax_minor is None or total_minor is None or errors["taxMinor"] or errors["totalMinor"]:
        return errors
    if tax_minor > total_minor:
        return {**errors, "taxMinor": FieldErrorCode.OUT_OF_RANGE}
    if subtotal_minor is None or errors["subtotalMinor"]:
        return errors
    if abs(subtotal_minor + tax_minor - total_minor) > SUM_TOLERANCE_MINOR:
        return {"subtotalMinor": FieldErrorCode.SUM_MISMATCH}
    return {}
