"""Chooses the seller's name."""

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.parties import is_in_buyer_block
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.text import count_digits, count_letters
from raseed.extraction.parsing.vocabulary import load_phrases

WEIGHTS = {"legal_form": 3.5, "business_type": 1.5, "first": 2.0}
LEGAL_FORMS = load_phrases("vendors", "legal_form")
BUSINESS_TYPES = load_phrases("vendors", "business_type")
NOT_NAMES = load_phrases("vendors", "not_a_name", "address")
HEADER_CELL_COUNT = 10
MIN_LETTER_COUNT = 3


def find_vendor_name(layout: Layout, company_name: str | None) -> FieldValue[str] | None:
    evidence_by_name: dict[str, set[str]] = {}
    for cell in layout.cells[:HEADER_CELL_COUNT]:
        if count_letters(cell.text) < MIN_LETTER_COUNT + count_digits(cell.text):
            continue
        if (
            NOT_NAMES.occurs_in(cell.key)
            or is_in_buyer_block(layout, cell)
            or cell.text == company_name
        ):
            continue
        evidence_by_name[cell.text] = collect_evidence(
            legal_form=LEGAL_FORMS.occurs_in(cell.key),
            business_type=BUSINESS_TYPES.occurs_in(cell.key),
            first=not evidence_by_name,
        )
    return select_candidate(evidence_by_name, WEIGHTS)
