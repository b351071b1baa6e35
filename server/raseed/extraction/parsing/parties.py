"""Tells whether a cell describes the seller or the buyer."""

from enum import Enum, auto

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.vocabulary.phrases import build_key, load_phrases


class Party(Enum):
    SELLER = auto()
    BUYER = auto()


LABELS_BY_PARTY = {
    Party.BUYER: load_phrases("document", "buyer"),
    Party.SELLER: load_phrases("document", "seller"),
}
PARTY_QUALIFIERS = load_phrases("document", "party_qualifier")
BUYER_NAME_LABELS = load_phrases("document", "buyer_name")
MAX_BLOCK_LINE_COUNT = 6


def parse_party_label(key: str) -> Party | None:
    """Return the party if `key` is only its label: "customer name" is, "customer copy" is not."""
    for party, labels in LABELS_BY_PARTY.items():
        if labels.occurs_in(key) and not PARTY_QUALIFIERS.remove_from(labels.remove_from(key)):
            return party
    return None


def find_labelled_party(layout: Layout, cell: Cell) -> Party | None:
    """Return the party whose label is in `cell`, beside it or directly above it."""
    inline_label, colon, _ = cell.text.partition(":")
    keys = [
        build_key(inline_label) if colon else "",
        layout.find_heading(cell),
        *layout.find_preceding_labels(cell)[:1],
    ]
    return next(filter(None, map(parse_party_label, keys)), None)


def find_block_party(layout: Layout, cell: Cell) -> Party | None:
    """Return the party of the nearest labelled cell in the column that ends with `cell`."""
    for _ in range(MAX_BLOCK_LINE_COUNT):
        party = find_labelled_party(layout, cell)
        above = layout.find_cell_above(cell)
        if party or above is None:
            return party
        cell = above
    return None


def is_buyer_text(layout: Layout, cell: Cell, company_tax_no: str | None) -> bool:
    """Whether `cell` follows a buyer label, or is beside or above `company_tax_no`."""
    party = find_block_party(layout, cell)
    if party:
        return party is Party.BUYER
    neighbors = filter(None, [*layout.rows[cell.row_index], layout.find_cell_below(cell)])
    is_near_company = any(company_tax_no in other.text for other in neighbors if company_tax_no)
    return is_near_company or BUYER_NAME_LABELS.is_prefix_of(cell.key)
