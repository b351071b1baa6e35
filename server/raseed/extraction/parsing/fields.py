"""Reads every field of one document."""

from collections.abc import Sequence
from typing import Literal

from raseed.extraction.einvoice.model import EInvoice
from raseed.extraction.lines import TextLine
from raseed.extraction.parsing.amounts import PrintedAmounts
from raseed.extraction.parsing.arithmetic import Arithmetic
from raseed.extraction.parsing.currency import find_currency
from raseed.extraction.parsing.document_type import is_credit_note, is_invoice
from raseed.extraction.parsing.invoice_date import find_invoice_date
from raseed.extraction.parsing.invoice_no import find_invoice_no
from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.merging import merge_value
from raseed.extraction.parsing.output import InvoiceFields, build_result
from raseed.extraction.parsing.tax import find_tax
from raseed.extraction.parsing.total import find_total
from raseed.extraction.parsing.vendor_name import find_vendor_name
from raseed.extraction.parsing.vendor_tax_no import find_vendor_tax_no
from raseed.extraction.result import ExtractionResult, ExtractionWarning, NoInvoiceError


def parse_fields(
    lines: Sequence[TextLine],
    einvoice: EInvoice | None,
    source: Literal["text", "ocr"],
    company_tax_no: str | None = None,
    company_name: str | None = None,
) -> ExtractionResult:
    """Combine `lines`, which came from `source`, with `einvoice`.

    `company_tax_no` and `company_name` identify the buyer, who is never returned as the vendor.
    Raises NoInvoiceError for any other kind of document.
    """
    layout = Layout(lines)
    amounts = PrintedAmounts(layout)
    if einvoice is None and not is_invoice(layout, amounts):
        raise NoInvoiceError("the text has neither an invoice title nor a labelled total")

    stated = einvoice or EInvoice(source="qr")
    arithmetic = Arithmetic(amounts)
    total = merge_value(stated.total, find_total(arithmetic))
    fields = InvoiceFields(
        vendor_name=merge_value(stated.vendor_name, find_vendor_name(layout, company_name)),
        vendor_tax_no=merge_value(stated.vendor_tax_no, find_vendor_tax_no(layout, company_tax_no)),
        invoice_no=merge_value(stated.invoice_no, find_invoice_no(layout)),
        invoice_date=merge_value(stated.invoice_date, find_invoice_date(layout)),
        total=total,
        tax=merge_value(stated.tax, find_tax(arithmetic, total.value) if total else None),
        currency=merge_value(stated.currency, find_currency(layout)),
    )
    warnings: list[ExtractionWarning] = []
    if stated.is_credit_note or is_credit_note(layout):
        warnings.append("credit_note")
    return build_result(fields, einvoice.source if einvoice else source, warnings)
