"""Chooses the seller's tax registration number."""

import re
from collections import defaultdict

from rapidfuzz.distance import Levenshtein

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.parties import LABELS_BY_PARTY, Party, find_block_party
from raseed.extraction.parsing.region import SAUDI_TAX_NO_PATTERN
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.text import count_digits
from raseed.extraction.parsing.vocabulary.phrases import find_list_name

WEIGHTS = {
    "label": 2.3,
    "saudi_format": 2.3,
    "first": 1.0,
    "repeated": 1.0,
    "seller": 2.0,
    "buyer": -4.0,
    "misread_saudi_format": -3.0,
    "unreliable_text": -1.5,
}
LABEL_LISTS = ("invoice_no", "tax_no", "other_no")
COUNTRY_PREFIXES = (
    "AE|ATU|BE|CHE|CZ|DE|DK|EL|ES[A-Z]?|EU|FI|FR|GB|HR|HU|IE|IT|LU|NL|OM|PL|PT|RO|SE|SK"
)
TAX_NO_PATTERN = re.compile(
    rf"(?:\b(?:{COUNTRY_PREFIXES})[ -]?)?"
    r"(?:[0-9]{2,4}(?:[ ./-][0-9]{2,7})+|[0-9][0-9A-Z]+)\b"
)
# Valid Emirati and Bahraini numbers have 15 digits, start with 1 and 2, and may end in 0003.
MISREAD_SAUDI_PATTERN = re.compile(r"3[0-9]{9,16}|(?![12][0-9]{14}$)[0-9]{7,13}0003")
DIGIT_COUNTS = range(7, 18)
MAX_MISREAD_DIGIT_COUNT = 2


def find_vendor_tax_no(layout: Layout, company_tax_no: str | None) -> FieldValue[str] | None:
    evidence_by_number: dict[str, set[str]] = defaultdict(set)
    for cell in layout.cells:
        for match in TAX_NO_PATTERN.finditer(cell.text):
            number = normalize_tax_no(match[0])
            if count_digits(number) not in DIGIT_COUNTS or _is_company(
                number, company_tax_no, cell
            ):
                continue
            if evidence := _collect_evidence(layout, cell, match):
                evidence |= collect_evidence(
                    first=not evidence_by_number, repeated=number in evidence_by_number
                )
                evidence_by_number[number] |= evidence
    return select_candidate(evidence_by_number, WEIGHTS)


def normalize_tax_no(text: str) -> str:
    return "".join(filter(str.isalnum, text)).upper()


def _is_company(number: str, company_tax_no: str | None, cell: Cell) -> bool:
    max_distance = MAX_MISREAD_DIGIT_COUNT if cell.line.confidence < 1 else 0
    return Levenshtein.distance(number, normalize_tax_no(company_tax_no or "")) <= max_distance


def _collect_evidence(layout: Layout, cell: Cell, match: re.Match[str]) -> set[str]:
    number = normalize_tax_no(match[0])
    inline_label = TAX_NO_PATTERN.split(cell.text[: match.start()])[-1] or cell.text[match.end() :]
    labels = layout.find_labels(cell, inline_label)
    has_label = find_list_name(labels, "identifiers", LABEL_LISTS) == "tax_no"
    is_saudi = SAUDI_TAX_NO_PATTERN.fullmatch(number) is not None
    if not has_label and not is_saudi:
        return set()
    has_buyer_label = any(map(LABELS_BY_PARTY[Party.BUYER].occurs_in, labels[:1]))
    party = Party.BUYER if has_buyer_label else find_block_party(layout, cell)
    return collect_evidence(
        label=has_label,
        saudi_format=is_saudi,
        seller=party is Party.SELLER,
        buyer=party is Party.BUYER,
        misread_saudi_format=not is_saudi and MISREAD_SAUDI_PATTERN.fullmatch(number) is not None,
        unreliable_text=not cell.is_reliable,
    )
