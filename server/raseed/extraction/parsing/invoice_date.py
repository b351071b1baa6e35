"""Chooses the date of issue among the printed dates."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from raseed.extraction.parsing.dates import DateMatch, find_dates
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import TIME_PATTERN
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.vocabulary.phrases import find_list_name

WEIGHTS = {
    "einvoice": 3.0,
    "printed": 1.7,
    "label": 2.0,
    "issue_label": 1.5,
    "beside_time": 1.5,
    "first": 1.2,
    "repeated": 1.0,
    "gregorian": 0.5,
    "conflicting_hijri": -2.0,
    "part_of_code": -3.0,
    "unreliable_text": -4.7,
    "in_future": -6.0,
}
LABEL_LISTS = ("invoice_date", "other_date", "date")
MAX_POSTDATING = timedelta(days=31)


@dataclass(frozen=True)
class _Occurrence:
    cell: Cell
    match: DateMatch
    label: str | None


def find_invoice_date(
    layout: Layout, stated_dates: Collection[date], is_american: bool
) -> FieldValue[date] | None:
    """`stated_dates`, from a QR code, count as evidence for the same printed date."""
    occurrences = [
        _Occurrence(cell, match, _find_label(layout, cell, match))
        for cell in layout.cells
        for match in find_dates(cell.text)
    ]
    matches = [item.match for item in occurrences]
    certain_dates = {match.day_first for match in matches if match.day_first == match.month_first}
    is_month_first = _is_month_first(matches, {*stated_dates, *certain_dates}, is_american)
    occurrences_by_date: dict[date, list[_Occurrence]] = defaultdict(list)
    for item in occurrences:
        if item.label != "other_date" and not item.match.is_in_range:
            value = item.match.month_first if is_month_first else item.match.day_first
            occurrences_by_date[value].append(item)

    has_gregorian_date = not all(match.is_hijri for match in matches)
    evidence_by_date: dict[date, set[str]] = {}
    for value, items in occurrences_by_date.items():
        evidence = _collect_evidence(layout, items)
        evidence_by_date[value] = evidence | collect_evidence(
            einvoice=value in stated_dates,
            first=not evidence_by_date,
            conflicting_hijri=has_gregorian_date and "gregorian" not in evidence,
            in_future=is_in_future(value),
        )
    return select_candidate(evidence_by_date, WEIGHTS)


def is_in_future(value: date) -> bool:
    return value > datetime.now(UTC).date() + MAX_POSTDATING


def _find_label(layout: Layout, cell: Cell, match: DateMatch) -> str | None:
    return find_list_name(layout.find_labels(cell, match.text_before), "identifiers", LABEL_LISTS)


def _collect_evidence(layout: Layout, occurrences: list[_Occurrence]) -> set[str]:
    row_cells = (cell for item in occurrences for cell in layout.rows[item.cell.row_index])
    has_label = any(item.label for item in occurrences)
    follows_letter = all(item.match.text_before[-1:].isalpha() for item in occurrences)
    return collect_evidence(
        printed=True,
        label=has_label,
        issue_label=any(item.label == "invoice_date" for item in occurrences),
        beside_time=any(TIME_PATTERN.search(cell.text) for cell in row_cells),
        repeated=len(occurrences) > 1,
        gregorian=not all(item.match.is_hijri for item in occurrences),
        part_of_code=follows_letter and not has_label,
        unreliable_text=len(occurrences) == 1 and not occurrences[0].cell.is_reliable,
    )


def _is_month_first(
    matches: list[DateMatch], certain_dates: Collection[date], is_american: bool
) -> bool:
    """Day first, unless another date, the QR code or the country shows otherwise."""
    ambiguous_matches = [match for match in matches if match.day_first != match.month_first]
    if not ambiguous_matches or any(match.proves_day_first for match in matches):
        return False
    if any(match.day_first in certain_dates for match in ambiguous_matches):
        return False
    if any(match.month_first in certain_dates for match in ambiguous_matches):
        return True
    return any(match.proves_month_first for match in matches) or is_american
