"""Discards what a misconfigured till writes into its QR code or XML."""

from dataclasses import replace

from raseed.extraction.einvoice.model import EInvoice
from raseed.extraction.parsing.currency import EXPONENT_BY_CODE
from raseed.extraction.parsing.text import count_digits, count_letters
from raseed.extraction.parsing.vendor_name import is_company_name
from raseed.extraction.parsing.vendor_tax_no import DIGIT_COUNTS, normalize_tax_no

MIN_NAME_LETTER_COUNT = 2


def remove_invalid_values(
    einvoice: EInvoice, company_tax_no: str | None, company_name: str | None
) -> EInvoice:
    """Remove placeholders and the buyer's details. A negative total marks a credit note."""
    name = einvoice.vendor_name or ""
    is_name_valid = count_letters(name) >= MIN_NAME_LETTER_COUNT
    tax_no = normalize_tax_no(einvoice.vendor_tax_no or "")
    is_tax_no_valid = count_digits(tax_no) in DIGIT_COUNTS
    is_company_tax_no = tax_no == normalize_tax_no(company_tax_no or "")
    return replace(
        einvoice,
        vendor_name=name if is_name_valid and not is_company_name(name, company_name) else None,
        vendor_tax_no=tax_no if is_tax_no_valid and not is_company_tax_no else None,
        total=abs(einvoice.total) if einvoice.total else None,
        tax=abs(einvoice.tax) if einvoice.total and einvoice.tax is not None else None,
        currency=einvoice.currency if einvoice.currency in EXPONENT_BY_CODE else None,
        is_credit_note=einvoice.is_credit_note or (einvoice.total or 0) < 0,
    )
