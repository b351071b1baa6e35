"""Chooses the date of issue among the printed dates."""

from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, date, datetime, timedelta

from raseed.extraction.parsing.dates import DateMatch, find_dates
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import TIME_PATTERN
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.vocabulary.phrases import find_list_name

WEIGHTS = {
    "einvoice": 3.0,
    "printed": 1.0,
    "reliable_text": 1.2,
    "label": 1.5,
    "issue_label": 1.5,
    "beside_time": 1.5,
    "first": 1.0,
    "repeated": 1.0,
    "gregorian": 0.5,
    "conflicting_hijri": -2.0,
    "in_future": -5.0,
    "part_of_code": -3.0,
}
MAX_POSTDATING = timedelta(days=31)
LABEL_LISTS = ("invoice_date", "other_date", "date")


def find_invoice_date(
    layout: Layout, stated_dates: Collection[date], is_from_united_states: bool
) -> FieldValue[date] | None:
    """`stated_dates`, from a QR code or XML, count as evidence for the same printed date."""
    matches = [(cell, match) for cell in layout.cells for match in find_dates(cell.text)]
    is_month_first = _is_month_first(
        [match for _, match in matches], stated_dates, is_from_united_states
    )
    has_gregorian_date = any(not match.is_hijri for _, match in matches)
    evidence_by_date: dict[date, set[str]] = defaultdict(set)
    for cell, match in sorted(matches, key=lambda item: item[1].is_hijri):
        labels = layout.find_labels(cell, match.text_before)
        label = find_list_name(labels, "identifiers", LABEL_LISTS)
        if label == "other_date" or match.is_in_range:
            continue
        value = match.month_first if is_month_first else match.day_first
        evidence = collect_evidence(
            einvoice=value in stated_dates,
            printed=True,
            reliable_text=cell.is_reliable,
            label=label is not None,
            issue_label=label == "invoice_date",
            beside_time=_is_beside_time(layout, cell),
            first=not evidence_by_date,
            repeated=value in evidence_by_date,
            gregorian=not match.is_hijri,
            conflicting_hijri=match.is_hijri
            and has_gregorian_date
            and value not in evidence_by_date,
            in_future=value > datetime.now(UTC).date() + MAX_POSTDATING,
            part_of_code=label is None and match.text_before[-1:].isalpha(),
        )
        evidence_by_date[value] |= evidence
    return select_candidate(evidence_by_date, WEIGHTS)


def _is_beside_time(layout: Layout, cell: Cell) -> bool:
    return any(TIME_PATTERN.search(other.text) for other in layout.rows[cell.row_index])


def _is_month_first(
    matches: list[DateMatch], stated_dates: Collection[date], is_from_united_states: bool
) -> bool:
    """Day first, unless another date, the QR code or the country shows otherwise."""
    ambiguous_matches = [match for match in matches if match.day_first != match.month_first]
    if not ambiguous_matches or any(match.proves_day_first for match in matches):
        return False
    if stated_dates:
        return any(match.month_first in stated_dates for match in ambiguous_matches)
    return any(match.proves_month_first for match in matches) or is_from_united_states
