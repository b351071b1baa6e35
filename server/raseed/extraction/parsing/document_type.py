"""Tells invoices from credit notes and from other documents."""

from datetime import date
from decimal import Decimal

from raseed.extraction.parsing.amounts import PrintedAmounts
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import find_amounts
from raseed.extraction.parsing.roles import PAYMENT_ROLES, SUBTOTAL_ROLES, TAX_ROLES, TOTAL_ROLES
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, sum_weights
from raseed.extraction.parsing.text import has_arabic_letters
from raseed.extraction.parsing.vocabulary.phrases import PhraseSet, load_phrases

WEIGHTS = {
    "invoice_title": 2.0,
    "tax_no_label": 1.0,
    "date": 1.0,
    "price": 0.5,
    "total": 1.5,
    "confident_total": 1.0,
    "subtotal": 1.0,
    "tax": 1.0,
    "payment": 1.0,
    "other_title": -6.0,
    "other_wording": -4.0,
}
MIN_INVOICE_SCORE = 2.5
INVOICE_TITLES = load_phrases("document", "invoice_title")
CREDIT_NOTE_TITLES = load_phrases("document", "credit_note_title")
OTHER_TITLES = load_phrases("document", "other_title")
DOCUMENT_TITLES = load_phrases("document", "invoice_title", "credit_note_title", "other_title")
OTHER_WORDING = load_phrases("document", "other_wording")
TITLE_QUALIFIERS = load_phrases("document", "title_qualifier", "invoice_title")
INVOICE_NO_LABELS = load_phrases("identifiers", "invoice_no")
TAX_NO_LABELS = load_phrases("identifiers", "tax_no")
TITLE_ROW_COUNT = 15


def is_invoice(
    layout: Layout,
    amounts: PrintedAmounts,
    total: FieldValue[Decimal] | None,
    invoice_date: FieldValue[date] | None,
) -> bool:
    has_other_title = _has_title(layout, OTHER_TITLES)
    has_title = any(
        is_invoice_title(cell.key) or INVOICE_NO_LABELS.is_prefix_of(cell.key)
        for cell in layout.cells
    )
    roles = {amount.role for amount in amounts.items if amount.has_decimals}
    evidence = collect_evidence(
        invoice_title=has_title,
        tax_no_label=TAX_NO_LABELS.occurs_in(layout.key),
        date=invoice_date is not None,
        price=bool(roles),
        total=not roles.isdisjoint(TOTAL_ROLES) or bool(total and total.is_verified),
        confident_total=bool(total and total.is_confident),
        subtotal=not roles.isdisjoint(SUBTOTAL_ROLES),
        tax=not roles.isdisjoint(TAX_ROLES),
        payment=bool(amounts.filter_by_role(*PAYMENT_ROLES)),
        other_title=has_other_title and not has_title,
        other_wording=not has_title and OTHER_WORDING.occurs_in(layout.key),
    )
    return sum_weights(evidence, WEIGHTS) >= MIN_INVOICE_SCORE


def is_credit_note(
    layout: Layout, amounts: PrintedAmounts, total: FieldValue[Decimal] | None
) -> bool:
    """A refund has a negative total and negative parts; a lone negative amount is a payment."""
    negative_values = [item.value for item in amounts.items if item.is_negative and item.is_price]
    positive_values = {item.value for item in amounts.items if not item.is_negative}
    has_negative_total = total is not None and total.value in set(negative_values) - positive_values
    is_refund = has_negative_total and len(negative_values) > 1
    return is_refund or _has_title(layout, CREDIT_NOTE_TITLES)


def is_invoice_title(key: str) -> bool:
    return _is_title(key, INVOICE_TITLES)


def _has_title(layout: Layout, titles: PhraseSet) -> bool:
    """A row with a price is no title: "Refund 4.00" may be the change."""
    rows = (row for row in layout.rows[:TITLE_ROW_COUNT] if not any(map(_has_price, row)))
    return any(_is_title(cell.key, titles) for row in rows for cell in row)


def _has_price(cell: Cell) -> bool:
    return any(match.has_decimals for match in find_amounts(cell.text))


def _is_title(key: str, titles: PhraseSet) -> bool:
    """Whether the Arabic or the Latin words of `key` are a title, and not a sentence with one."""
    if not titles.occurs_in(key):
        return False
    parts = (
        " ".join(word for word in key.split() if has_arabic_letters(word) == is_arabic)
        for is_arabic in (True, False)
    )
    return any(
        titles.occurs_in(part) and not TITLE_QUALIFIERS.remove_from(titles.remove_from(part))
        for part in parts
    )
