"""Chooses the seller's name."""

from rapidfuzz import fuzz

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.letterhead import (
    ADDRESS_WORDS,
    count_header_rows,
    count_name_rows,
    count_top_rows,
    find_domain_names,
    is_address,
)
from raseed.extraction.parsing.names import (
    GENERIC_WORDS,
    LEGAL_FORMS,
    PREFIX_PATTERN,
    Name,
    find_names,
    has_legal_form,
    is_generic_name,
)
from raseed.extraction.parsing.parties import Party, find_labelled_party, is_buyer_text
from raseed.extraction.parsing.scoring import (
    FieldValue,
    collect_evidence,
    score_candidate,
    sum_weights,
)
from raseed.extraction.parsing.text import count_digits, has_arabic_letters
from raseed.extraction.parsing.vocabulary.phrases import build_key, load_phrases

WEIGHTS = {
    "seller_label": 4.0,
    "legal_form": 2.3,
    "legal_form_in_header": 2.4,
    "legal_form_in_footer": 0.9,
    "arabic_legal_name": 1.5,
    "business_type": 1.0,
    "in_header": 1.0,
    "at_top": 0.8,
    "first": 0.8,
    "largest": 1.0,
    "above_address": 1.4,
    "above_number": 0.5,
    "introduced": 1.5,
    "in_domain_name": 2.0,
    "repeated": 0.8,
    "buyer": -7.0,
    "address": -4.0,
    "after_contact_details": -1.0,
    "below_address": -1.5,
    "before_number": -1.2,
    "generic": -5.0,
    "lowercase": -1.5,
    "unreliable_text": -2.0,
    "unconfirmed_spelling": -2.2,
    "competitor_in_domain_name": -1.5,
    "competing_legal_name": -3.0,
}
SPELLING_EVIDENCE = frozenset({"legal_form", "business_type", "repeated", "in_domain_name"})
SELLER_EVIDENCE = frozenset({"seller_label", "at_top", "largest", "in_domain_name"})
BUSINESS_TYPES = load_phrases("vendors", "business_type")
SALESPERSON_LABELS = load_phrases("document", "salesperson")
FOOTER_ROW_COUNT = 6
MIN_NUMBER_DIGIT_COUNT = 5
MIN_COMPETITOR_SCORE = 2.4
MAX_COMPETITOR_SIMILARITY = 70
MIN_SAME_NAME_SIMILARITY = 87
MIN_COMPARABLE_LENGTH = 3
MIN_SPELLING_CONFIDENCE = 0.95


def find_vendor_name(
    layout: Layout, company_tax_no: str | None, company_name: str | None
) -> FieldValue[str] | None:
    names = [name for name in find_names(layout) if not is_company_name(name.text, company_name)]
    if not names:
        return None
    evidence_by_name = {
        name: _collect_text_evidence(layout, name, company_tax_no) for name in names
    }
    _add_header_evidence(layout, evidence_by_name)
    _add_repetition_evidence(layout, evidence_by_name)

    scores = {name: sum_weights(evidence, WEIGHTS) for name, evidence in evidence_by_name.items()}
    best_name = max(names, key=scores.__getitem__)
    competitors = [
        name
        for name in names
        if scores[name] >= MIN_COMPETITOR_SCORE and _is_competitor(name, best_name)
    ]
    competitor_evidence = {item for name in competitors for item in evidence_by_name[name]}
    evidence_by_name[best_name] |= _collect_counterevidence(
        best_name, evidence_by_name[best_name], competitor_evidence
    )
    evidence_by_text = {name.text: evidence_by_name[name] for name in (*competitors, best_name)}
    return score_candidate(best_name.text, evidence_by_text, WEIGHTS)


def is_company_name(text: str, company_name: str | None) -> bool:
    """The names must match both with and without words such as "Trading"."""
    key, company_key = build_key(text), build_key(company_name or "")
    return bool(company_key) and all(
        fuzz.ratio(words.remove_from(key), words.remove_from(company_key))
        >= MIN_SAME_NAME_SIMILARITY
        for words in (LEGAL_FORMS, GENERIC_WORDS)
    )


def _collect_text_evidence(layout: Layout, name: Name, company_tax_no: str | None) -> set[str]:
    cell = name.cells[0]
    words = name.text.split()
    is_at_top = name.row_index < count_top_rows(layout)
    is_in_footer = name.row_index >= max(len(layout.rows) - FOOTER_ROW_COUNT, FOOTER_ROW_COUNT)
    return collect_evidence(
        seller_label=_has_seller_label(layout, name),
        legal_form=has_legal_form(name.text),
        legal_form_in_footer=is_in_footer and has_legal_form(name.text),
        arabic_legal_name=is_at_top and has_legal_form(name.text) and has_arabic_letters(name.text),
        business_type=BUSINESS_TYPES.occurs_in(name.key),
        introduced=PREFIX_PATTERN.match(cell.text) is not None,
        buyer=is_buyer_text(layout, cell, company_tax_no),
        address=is_address(name.text) or (ADDRESS_WORDS.is_prefix_of(name.key) and cell.has_value),
        before_number=_is_before_number(layout, name),
        generic=is_generic_name(name),
        lowercase=sum(word.islower() for word in words) > len(words) / 2,
        unreliable_text=not all(item.is_reliable for item in name.cells),
    )


def _add_header_evidence(layout: Layout, evidence_by_name: dict[Name, set[str]]) -> None:
    header_row_count = count_header_rows(layout)
    names = [name for name in evidence_by_name if name.row_index < header_row_count]
    for name in names:
        evidence_by_name[name] |= _collect_position_evidence(layout, name)

    # Only a name with nothing against it can be the first or the largest.
    names = [name for name in names if all(WEIGHTS[item] > 0 for item in evidence_by_name[name])]
    if names:
        first_name = min(names, key=lambda name: name.row_index)
        evidence_by_name[first_name] |= collect_evidence(
            first=True, above_address=_is_above_tagline_and_address(layout, first_name)
        )
        largest_name = max(names, key=lambda name: name.cells[0].line.height)
        if layout.is_large(largest_name.cells[0]):
            evidence_by_name[largest_name].add("largest")


def _collect_position_evidence(layout: Layout, name: Name) -> set[str]:
    above = layout.find_cell_above(name.cells[0])
    below = layout.find_cell_below(name.cells[-1])
    text_above = above.text if above and not has_legal_form(above.text) else ""
    text_below = below.text if below and not has_legal_form(below.text) else ""
    is_after_details = name.row_index >= count_name_rows(layout)
    return collect_evidence(
        in_header=True,
        at_top=name.row_index < count_top_rows(layout),
        legal_form_in_header=has_legal_form(name.text) and not is_after_details,
        after_contact_details=is_after_details,
        above_address=is_address(text_below),
        above_number=count_digits(text_below) >= MIN_NUMBER_DIGIT_COUNT,
        below_address=is_address(text_above) and not GENERIC_WORDS.occurs_in(name.key),
    )


def _add_repetition_evidence(layout: Layout, evidence_by_name: dict[Name, set[str]]) -> None:
    domains = find_domain_names(layout)
    document_words = "".join(f" {cell.key} " for cell in layout.cells)
    for name, evidence in evidence_by_name.items():
        distinctive_part = _get_distinctive_part(name)
        full_name = name.key.replace(" ", "")
        if len(distinctive_part) >= MIN_COMPARABLE_LENGTH:
            evidence |= collect_evidence(
                in_domain_name=any(
                    domain.startswith(distinctive_part) or full_name.startswith(domain)
                    for domain in domains
                ),
                repeated=document_words.count(f" {name.key} ") > 1,
            )


def _collect_counterevidence(
    name: Name, evidence: set[str], competitor_evidence: set[str]
) -> set[str]:
    """Return evidence that lowers the confidence of the chosen `name` without replacing it."""
    is_uncertain = any(cell.line.confidence < MIN_SPELLING_CONFIDENCE for cell in name.cells)
    return collect_evidence(
        unconfirmed_spelling=is_uncertain and evidence.isdisjoint(SPELLING_EVIDENCE),
        competitor_in_domain_name="in_domain_name" in competitor_evidence - evidence,
        competing_legal_name=(
            "legal_form" in competitor_evidence and evidence.isdisjoint(SELLER_EVIDENCE)
        ),
    )


def _is_above_tagline_and_address(layout: Layout, name: Name) -> bool:
    tagline = layout.find_cell_below(name.cells[-1])
    if tagline is None or has_legal_form(tagline.text):
        return False
    below = layout.find_cell_below(tagline)
    return below is not None and is_address(below.text)


def _has_seller_label(layout: Layout, name: Name) -> bool:
    may_be_employee = SALESPERSON_LABELS.occurs_in(layout.row_keys[name.row_index])
    if may_be_employee and not GENERIC_WORDS.occurs_in(name.key):
        return False
    return find_labelled_party(layout, name.cells[0]) is Party.SELLER


def _is_before_number(layout: Layout, name: Name) -> bool:
    """Such text is usually the label of that number."""
    row = layout.rows[name.row_index]
    next_cells = row[row.index(name.cells[0]) + 1 :][:1]
    return any(cell.has_value and not cell.key for cell in next_cells)


def _get_distinctive_part(name: Name) -> str:
    return GENERIC_WORDS.remove_from(name.key).replace(" ", "")


def _is_competitor(name: Name, best_name: Name) -> bool:
    """A shorter or longer form of the name is no competitor, nor is its translation."""
    if has_arabic_letters(name.text) != has_arabic_letters(best_name.text):
        return False
    first, second = _get_distinctive_part(name), _get_distinctive_part(best_name)
    return (
        fuzz.ratio(first, second) <= MAX_COMPETITOR_SIMILARITY
        and fuzz.partial_ratio(first, second) < MIN_SAME_NAME_SIMILARITY
    )
