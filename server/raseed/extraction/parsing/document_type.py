"""Tells invoices from credit notes and from other documents."""

from raseed.extraction.parsing.amounts import TOTAL_ROLES, PrintedAmounts, Role
from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.vocabulary import PhraseSet, load_phrases

INVOICE_TITLES = load_phrases("document", "invoice_title")
CREDIT_NOTE_TITLES = load_phrases("document", "credit_note_title")
OTHER_TITLES = load_phrases("document", "other_title")
TITLE_QUALIFIERS = load_phrases("document", "title_qualifier", "invoice_title")


def is_invoice(layout: Layout, amounts: PrintedAmounts) -> bool:
    if _has_title(layout, INVOICE_TITLES):
        return True
    if _has_title(layout, OTHER_TITLES):
        return False
    return bool(amounts.get_values(*TOTAL_ROLES, Role.SUBTOTAL, Role.CASH))


def is_credit_note(layout: Layout) -> bool:
    return _has_title(layout, CREDIT_NOTE_TITLES)


def _has_title(layout: Layout, titles: PhraseSet) -> bool:
    return any(
        titles.occurs_in(cell.key)
        and not TITLE_QUALIFIERS.remove_from(titles.remove_from(cell.key))
        for cell in layout.cells
    )
