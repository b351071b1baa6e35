"""Chooses the date of issue among the printed dates."""

from collections import defaultdict
from datetime import date

from raseed.extraction.parsing.dates import DateMatch, find_dates
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import TIME_PATTERN
from raseed.extraction.parsing.region import is_from_united_states
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.vocabulary import find_list_name

WEIGHTS = {
    "printed": 2.8,
    "invoice_date": 3.0,
    "date": 1.5,
    "other_date": 0.0,
    "beside_time": 1.0,
    "first": 0.7,
    "repeated": 1.0,
}
LABEL_LISTS = ("invoice_date", "other_date", "date")


def find_invoice_date(layout: Layout) -> FieldValue[date] | None:
    matches = [(cell, match) for cell in layout.cells for match in find_dates(cell.text)]
    is_month_first = _is_month_first(layout, [match for _, match in matches])
    evidence_by_date: dict[date, set[str]] = defaultdict(set)
    for cell, match in matches:
        value = match.month_first if is_month_first else match.day_first
        label = _find_label(layout, cell, match)
        if label == "other_date":
            continue
        evidence = collect_evidence(
            printed=True,
            invoice_date=label == "invoice_date",
            date=label == "date",
            beside_time=any(TIME_PATTERN.search(item.text) for item in layout.rows[cell.row_index]),
            first=not evidence_by_date,
            repeated=value in evidence_by_date,
        )
        evidence_by_date[value] |= evidence
    return select_candidate(evidence_by_date, WEIGHTS)


def _find_label(layout: Layout, cell: Cell, match: DateMatch) -> str | None:
    return find_list_name(layout.find_labels(cell, match.text_before), "identifiers", LABEL_LISTS)


def _is_month_first(layout: Layout, matches: list[DateMatch]) -> bool:
    if any(match.proves_day_first for match in matches):
        return False
    return any(match.proves_month_first for match in matches) or is_from_united_states(layout)
