"""Finds the rows whose numbers look like totals or tax rates and are not."""

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.numbers import find_percentages
from raseed.extraction.parsing.vocabulary.phrases import load_phrases

TAX_SUMMARY_HEADINGS = load_phrases("document", "tax_summary")
TIP_WORDS = load_phrases("document", "tip")
TAX_OR_DISCOUNT_LABELS = load_phrases("amounts", "tax", "discount")
TAX_LABELS = load_phrases("amounts", "tax")
SURCHARGE_OR_DISCOUNT_LABELS = load_phrases("amounts", "surcharge", "discount")
TAX_SUMMARY_ROW_COUNT = 6
MIN_TIP_PERCENTAGE = 10


def find_tax_summary_rows(layout: Layout) -> set[int]:
    return {
        row_index + offset
        for row_index, key in enumerate(layout.row_keys)
        if TAX_SUMMARY_HEADINGS.is_prefix_of(key)
        for offset in range(TAX_SUMMARY_ROW_COUNT + 1)
    }


def find_surcharge_and_discount_rows(layout: Layout) -> set[int]:
    return {
        row_index
        for row_index, key in enumerate(layout.row_keys)
        if SURCHARGE_OR_DISCOUNT_LABELS.occurs_in(key) and not TAX_LABELS.occurs_in(key)
    }


def find_suggested_tip_rows(layout: Layout) -> set[int]:
    """A charged tip has one percentage; suggestions have several."""
    if not TIP_WORDS.occurs_in(layout.key):
        return set()
    row_indexes = [
        cell.row_index
        for cell in layout.cells
        for percentage in find_percentages(cell.text)
        if percentage >= MIN_TIP_PERCENTAGE
        and not TAX_OR_DISCOUNT_LABELS.occurs_in(layout.row_keys[cell.row_index])
    ]
    return set(row_indexes) if len(row_indexes) > 1 else set()
