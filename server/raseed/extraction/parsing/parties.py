"""Finds the blocks of an invoice that describe the seller and the buyer."""

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.vocabulary import PhraseSet, build_key, load_phrases

BUYER_LABELS = load_phrases("document", "buyer")
SELLER_LABELS = load_phrases("document", "seller")
PARTY_QUALIFIERS = load_phrases("document", "party_qualifier")
MAX_BLOCK_LINE_COUNT = 6


def is_party_heading(key: str, labels: PhraseSet) -> bool:
    """Whether `key` is one of `labels` alone: "customer name" is, "customer copy" is not."""
    return labels.occurs_in(key) and not PARTY_QUALIFIERS.remove_from(labels.remove_from(key))


def has_party_label(layout: Layout, cell: Cell, labels: PhraseSet) -> bool:
    inline_label, colon, _ = cell.text.partition(":")
    keys = layout.find_labels(cell, inline_label if colon else "")
    return any(is_party_heading(key, labels) for key in keys)


def is_in_buyer_block(layout: Layout, cell: Cell) -> bool:
    current: Cell | None = cell
    for _ in range(MAX_BLOCK_LINE_COUNT):
        if current is None:
            break
        key = build_key(current.text.partition(":")[0])
        if is_party_heading(key, SELLER_LABELS):
            break
        if is_party_heading(key, BUYER_LABELS):
            return True
        current = layout.find_cell_above(current)
    return False
