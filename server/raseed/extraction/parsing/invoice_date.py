"""Chooses the date of issue among the printed dates."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from raseed.extraction.parsing.date_order import DateOrder, has_ambiguous_year, is_in_future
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
    "ambiguous_year": -7.5,
}
LABEL_LISTS = ("invoice_date", "other_date", "date")


@dataclass(frozen=True)
class _Occurrence:
    cell: Cell
    match: DateMatch
    label: str | None
    readings: list[date]


def find_invoice_date(
    layout: Layout,
    stated_dates: Collection[date] = (),
    invoice_no: str | None = None,
    is_american: bool = False,
) -> FieldValue[date] | None:
    """`stated_dates`, from a QR code, count as evidence for the same printed date."""
    cell_matches = [(cell, match) for cell in layout.cells for match in find_dates(cell.text)]
    matches = [match for _, match in cell_matches]
    order = DateOrder(matches, stated_dates, invoice_no or "", is_american)
    occurrences_by_date: dict[date, list[_Occurrence]] = defaultdict(list)
    for cell, match in cell_matches:
        label = _find_label(layout, cell, match)
        if label != "other_date" and not match.is_in_range:
            readings = order.list_readings(match, layout.row_texts[cell.row_index])
            occurrences_by_date[readings[0]].append(_Occurrence(cell, match, label, readings))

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
        ambiguous_year=all(has_ambiguous_year(item.readings) for item in occurrences),
        part_of_code=follows_letter and not has_label,
        unreliable_text=len(occurrences) == 1 and not occurrences[0].cell.is_reliable,
    )
