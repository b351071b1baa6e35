"""Chooses the seller's name."""

import re
from statistics import median

from rapidfuzz import fuzz

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.names import (
    GENERIC_WORDS,
    LEGAL_FORMS,
    PREFIX_PATTERN,
    Name,
    find_names,
    has_legal_form,
    is_generic_name,
)
from raseed.extraction.parsing.parties import Party, find_block_party, find_labelled_party
from raseed.extraction.parsing.region import US_ADDRESS_PATTERN
from raseed.extraction.parsing.scoring import (
    FieldValue,
    collect_evidence,
    select_candidate,
    sum_weights,
)
from raseed.extraction.parsing.text import count_digits, has_arabic_letters
from raseed.extraction.parsing.vocabulary import build_key, load_phrases

WEIGHTS = {
    "seller_label": 4.0,
    "legal_form": 4.2,
    "business_type": 1.0,
    "in_header": 1.0,
    "first": 1.5,
    "largest": 1.0,
    "above_contact_details": 1.2,
    "introduced": 1.0,
    "in_domain_name": 2.0,
    "repeated": 0.8,
    "buyer": -6.0,
    "address": -4.0,
    "generic": -4.0,
    "lowercase": -1.5,
    "unreliable_text": -2.0,
}
BUSINESS_TYPES = load_phrases("vendors", "business_type")
ADDRESS_WORDS = load_phrases("vendors", "address")
DOMAIN_PATTERN = re.compile(r"(?:@|www\.)([a-z0-9-]{3,})|\b([a-z0-9-]{3,})\.com\b")
POSTAL_ADDRESS_PATTERN = re.compile(r"^[0-9]{3,5},? |^[0-9]+[A-Z]?,| [0-9]{5}$")
PRICE_PATTERN = re.compile(r"(?<![0-9.])[0-9]+[.,][0-9]{2}(?![0-9.,/-])")
MAX_HEADER_ROW_COUNT = 14
MAX_FOOTER_ROW_COUNT = 30
MIN_CONTACT_DIGIT_COUNT = 5
MIN_LARGE_TEXT_RATIO = 1.25
MIN_SAME_NAME_SIMILARITY = 85
MIN_COMPARABLE_LENGTH = 3


def find_vendor_name(layout: Layout, company_name: str | None) -> FieldValue[str] | None:
    outer_rows = (
        layout.rows[:MAX_FOOTER_ROW_COUNT]
        + layout.rows[MAX_FOOTER_ROW_COUNT:][-MAX_FOOTER_ROW_COUNT:]
    )
    names = find_names(layout, (cell for row in outer_rows for cell in row))
    names = [name for name in names if not is_company_name(name.text, company_name)]
    if not names:
        return None

    evidence_by_name = {name: _collect_text_evidence(layout, name) for name in names}
    _add_position_evidence(layout, evidence_by_name)
    _add_repetition_evidence(layout, evidence_by_name)
    scores = {name: sum_weights(evidence, WEIGHTS) for name, evidence in evidence_by_name.items()}
    best_name = max(names, key=scores.__getitem__)
    rivals = [name for name in names if scores[name] > 1 and _is_rival(name, best_name)]
    return select_candidate(
        {name.text: evidence_by_name[name] for name in (*rivals, best_name)}, WEIGHTS
    )


def is_company_name(text: str, company_name: str | None) -> bool:
    first, second = (
        LEGAL_FORMS.remove_from(build_key(item)) for item in (text, company_name or "")
    )
    return bool(second) and fuzz.ratio(first, second) >= MIN_SAME_NAME_SIMILARITY


def _collect_text_evidence(layout: Layout, name: Name) -> set[str]:
    cell = name.cells[0]
    is_legal_name = has_legal_form(name.text)
    has_business_type = BUSINESS_TYPES.occurs_in(name.key)
    is_business = is_legal_name or (has_business_type and not count_digits(name.text))
    return collect_evidence(
        seller_label=find_labelled_party(layout, cell) is Party.SELLER,
        legal_form=is_legal_name,
        business_type=has_business_type,
        introduced=PREFIX_PATTERN.match(cell.text) is not None,
        buyer=find_block_party(layout, cell) is Party.BUYER,
        address=not is_business and _is_address(cell),
        generic=is_generic_name(name),
        lowercase=name.text.islower(),
        unreliable_text=not all(item.is_reliable for item in name.cells),
    )


def _add_position_evidence(layout: Layout, evidence_by_name: dict[Name, set[str]]) -> None:
    header_row_count = _count_header_rows(layout)
    header_names = [name for name in evidence_by_name if name.cells[0].row_index < header_row_count]
    for name in header_names:
        evidence_by_name[name] |= collect_evidence(
            in_header=True, above_contact_details=_is_above_contact_details(layout, name)
        )

    clean_names = [
        name for name in header_names if all(WEIGHTS[item] > 0 for item in evidence_by_name[name])
    ]
    if not clean_names:
        return
    evidence_by_name[min(clean_names, key=lambda name: name.cells[0].row_index)].add("first")
    largest_name = max(clean_names, key=lambda name: name.cells[0].line.height)
    median_height = median(cell.line.height for cell in layout.cells)
    if largest_name.cells[0].line.height >= MIN_LARGE_TEXT_RATIO * median_height:
        evidence_by_name[largest_name].add("largest")


def _add_repetition_evidence(layout: Layout, evidence_by_name: dict[Name, set[str]]) -> None:
    matches = DOMAIN_PATTERN.findall(layout.text.lower())
    domains = {"".join(groups).replace("-", "") for groups in matches}
    document_key = layout.key.replace(" ", "")
    for name, evidence in evidence_by_name.items():
        stem = _get_distinctive_part(name)
        full_name = name.key.replace(" ", "")
        if len(stem) >= MIN_COMPARABLE_LENGTH:
            evidence |= collect_evidence(
                in_domain_name=any(
                    domain.startswith(stem) or full_name.startswith(domain) for domain in domains
                ),
                repeated=document_key.count(full_name) > 1,
            )


def _count_header_rows(layout: Layout) -> int:
    """The header ends at the first price."""
    row_indexes = (cell.row_index for cell in layout.cells if PRICE_PATTERN.search(cell.text))
    return min(
        next((index for index in row_indexes if index > 1), MAX_HEADER_ROW_COUNT),
        MAX_HEADER_ROW_COUNT,
    )


def _is_address(cell: Cell) -> bool:
    return ADDRESS_WORDS.occurs_in(cell.key) or any(
        pattern.search(cell.text) for pattern in (POSTAL_ADDRESS_PATTERN, US_ADDRESS_PATTERN)
    )


def _is_above_contact_details(layout: Layout, name: Name) -> bool:
    below = layout.find_cell_below(name.cells[-1])
    if below is None or has_legal_form(below.text):
        return False
    return _is_address(below) or count_digits(below.text) >= MIN_CONTACT_DIGIT_COUNT


def _get_distinctive_part(name: Name) -> str:
    return GENERIC_WORDS.remove_from(name.key).replace(" ", "")


def _is_rival(name: Name, best_name: Name) -> bool:
    """A shorter or longer form of the name is no rival, nor is its translation."""
    if has_arabic_letters(name.text) != has_arabic_letters(best_name.text):
        return False
    similarity = fuzz.partial_ratio(_get_distinctive_part(name), _get_distinctive_part(best_name))
    return similarity < MIN_SAME_NAME_SIMILARITY
