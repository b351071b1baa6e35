"""Chooses the invoice or receipt number."""

import re
from collections import defaultdict
from collections.abc import Iterator

from raseed.extraction.parsing.dates import find_dates
from raseed.extraction.parsing.document_type import is_invoice_title
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.region import SAUDI_TAX_NO_PATTERN
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.text import count_digits
from raseed.extraction.parsing.vocabulary.phrases import build_key, find_list_name, load_phrases

WEIGHTS = {
    "invoice_no": 4.0,
    "title": 3.0,
    "transaction_no": 2.6,
    "number": 1.6,
    "invoice_prefix": 2.6,
    "first": 0.5,
    "near_date_or_title": 0.8,
    "short": -1.0,
    "unreliable_text": -2.0,
}
LABEL_LISTS = ("referenced_invoice_no", "invoice_no", "other_no", "transaction_no")
NUMBER_LABELS = load_phrases("identifiers", "number")
NON_PREFIX_WORDS = load_phrases("identifiers", "number", "other_no", "tax_no")
# Letters before the first digit are uppercase, which separates "No12" and "Invoice12" from "A12".
TOKEN_PATTERN = re.compile(
    r"(?:\b(?i:inv)[-/]|\b(?!NO\.?[0-9])[A-Z][A-Z/_-]{0,11}\.?)?[0-9](?:[-/_.,:]?[A-Za-z0-9])*%?"
)
AMOUNT_OR_TIME_PATTERN = re.compile(r"[0-9,.]+[.,][0-9]{1,2}|.*[:%].*")
INVOICE_PREFIX_PATTERN = re.compile(r"S?INV")
SPACED_PREFIX_PATTERN = re.compile(r"\b[A-Z]{1,3} $")
MIN_USUAL_LENGTH = 3
MAX_DATE_LENGTH = len("31-Dec-2000")
NEARBY_ROW_COUNT = 1


def find_invoice_no(layout: Layout) -> FieldValue[str] | None:
    evidence_by_number: dict[str, set[str]] = defaultdict(set)
    for cell in layout.cells:
        for number, labels in _iterate_labelled_tokens(layout, cell):
            evidence = collect_evidence(invoice_prefix=bool(INVOICE_PREFIX_PATTERN.match(number)))
            label = next(filter(None, map(_classify_label, labels)), None)
            if label in WEIGHTS and (label != "number" or cell.text.endswith(number)):
                evidence.add(label)
            if evidence:
                evidence |= collect_evidence(
                    first=not any(label in other for other in evidence_by_number.values()),
                    near_date_or_title=_is_near_date_or_title(layout, cell),
                    short=len(number) < MIN_USUAL_LENGTH,
                    unreliable_text=not cell.is_reliable,
                )
                evidence_by_number[number] |= evidence
    return select_candidate(evidence_by_number, WEIGHTS)


def _iterate_labelled_tokens(layout: Layout, cell: Cell) -> Iterator[tuple[str, list[str]]]:
    """Yield each identifier in `cell` with its label keys."""
    gaps = TOKEN_PATTERN.split(cell.text)
    for index, token in enumerate(TOKEN_PATTERN.findall(cell.text)):
        if not _is_identifier(token):
            continue
        if prefixed_token := _join_prefix(layout, cell, token):
            yield prefixed_token
        elif inline_key := build_key(gaps[index]) or build_key(gaps[index + 1]):
            outer_labels = layout.find_labels(cell, "")[:1] if inline_key == "#" else []
            yield token, [*outer_labels, inline_key]
        elif count_digits(token) == count_digits(cell.text):
            has_row_label = bool(layout.find_preceding_labels(cell))
            offset_labels = [] if has_row_label else layout.find_offset_labels(cell)
            yield token, [*layout.find_labels(cell, ""), *offset_labels]


def _join_prefix(layout: Layout, cell: Cell, token: str) -> tuple[str, list[str]] | None:
    """Return a number such as "A 12345" with its label key, if that labels an invoice number."""
    text_before = cell.text.partition(token)[0]
    prefix = SPACED_PREFIX_PATTERN.search(text_before)
    if not prefix or count_digits(text_before) or NON_PREFIX_WORDS.occurs_in(build_key(prefix[0])):
        return None
    labels = layout.find_labels(cell, text_before[: prefix.start()])[:1]
    return (prefix[0] + token, labels) if "invoice_no" in map(_classify_label, labels) else None


def _is_identifier(token: str) -> bool:
    is_date = len(token) <= MAX_DATE_LENGTH and token[0].isdigit() and bool(find_dates(token))
    return not (
        is_date or AMOUNT_OR_TIME_PATTERN.fullmatch(token) or SAUDI_TAX_NO_PATTERN.fullmatch(token)
    )


def _classify_label(key: str) -> str | None:
    if name := find_list_name([key], "identifiers", LABEL_LISTS):
        return name
    if is_invoice_title(key):
        return "title"
    return None if NUMBER_LABELS.remove_from(key) else "number"


def _is_near_date_or_title(layout: Layout, cell: Cell) -> bool:
    start = max(cell.row_index - NEARBY_ROW_COUNT, 0)
    rows = layout.rows[start : cell.row_index + NEARBY_ROW_COUNT + 1]
    return any(is_invoice_title(item.key) or find_dates(item.text) for row in rows for item in row)
