"""Reads a UBL 2.1 invoice or credit note, such as the XML embedded in a Saudi e-invoice PDF."""

from datetime import date
from decimal import Decimal
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring

from raseed.extraction.einvoice.model import EInvoice
from raseed.extraction.parsing.numbers import parse_amount

NAMESPACE_PREFIX = "urn:oasis:names:specification:ubl:schema:xsd:"
NAMESPACES = {
    "cac": f"{NAMESPACE_PREFIX}CommonAggregateComponents-2",
    "cbc": f"{NAMESPACE_PREFIX}CommonBasicComponents-2",
}
INVOICE_TAG = f"{{{NAMESPACE_PREFIX}Invoice-2}}Invoice"
CREDIT_NOTE_TAG = f"{{{NAMESPACE_PREFIX}CreditNote-2}}CreditNote"
CREDIT_NOTE_TYPE_CODE = "381"
SUPPLIER_PATH = "cac:AccountingSupplierParty/cac:Party"


def parse_ubl(content: bytes) -> EInvoice | None:
    """Return None if `content` is not UBL, is malformed, or declares XML entities."""
    try:
        root = fromstring(content)
    except (ParseError, ValueError, LookupError):  # LookupError: an unknown encoding
        return None
    if root.tag not in (INVOICE_TAG, CREDIT_NOTE_TAG):
        return None

    currency = _find_text(root, "cbc:DocumentCurrencyCode")
    return EInvoice(
        source="xml",
        vendor_name=_find_text(root, f"{SUPPLIER_PATH}/cac:PartyLegalEntity/cbc:RegistrationName")
        or _find_text(root, f"{SUPPLIER_PATH}/cac:PartyName/cbc:Name"),
        vendor_tax_no=_find_text(root, f"{SUPPLIER_PATH}/cac:PartyTaxScheme/cbc:CompanyID"),
        invoice_no=_find_text(root, "cbc:ID"),
        invoice_date=_find_issue_date(root),
        tax=_find_tax(root, currency),
        total=_find_total(root),
        currency=currency,
        is_credit_note=root.tag == CREDIT_NOTE_TAG
        or _find_text(root, "cbc:InvoiceTypeCode") == CREDIT_NOTE_TYPE_CODE,
    )


def _find_text(root: Element, path: str) -> str | None:
    return root.findtext(path, "", NAMESPACES).strip() or None


def _find_issue_date(root: Element) -> date | None:
    text = _find_text(root, "cbc:IssueDate") or ""
    try:
        return date.fromisoformat(text[: len("YYYY-MM-DD")])  # xsd:date may end with a time zone
    except ValueError:
        return None


def _find_tax(root: Element, currency: str | None) -> Decimal | None:
    """An invoice in a foreign currency states its tax twice; return the amount in `currency`."""
    for element in root.iterfind("cac:TaxTotal/cbc:TaxAmount", NAMESPACES):
        if currency is None or element.get("currencyID", currency) == currency:
            return parse_amount(element.text or "")
    return None


def _find_total(root: Element) -> Decimal | None:
    """Return the rounded total. PayableAmount is only a fallback: it excludes prepayments."""
    total, rounding, payable = (
        parse_amount(_find_text(root, f"cac:LegalMonetaryTotal/cbc:{name}") or "")
        for name in ("TaxInclusiveAmount", "PayableRoundingAmount", "PayableAmount")
    )
    return payable if total is None else total + (rounding or 0)
