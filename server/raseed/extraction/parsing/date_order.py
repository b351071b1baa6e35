"""Decides the order of day, month and year in a numeric date."""

import re
from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime, timedelta

from raseed.extraction.parsing.dates import DateMatch
from raseed.extraction.parsing.text import fold_text, split_words
from raseed.extraction.parsing.vocabulary.files import load_vocabulary

MAX_POSTDATING = timedelta(days=31)
MAX_RECENT_AGE = timedelta(days=366)
WEEKDAY_BY_NAME = {
    fold_text(name): weekday
    for weekday, names in enumerate(load_vocabulary("weekdays").values())
    for name in names
}


class DateOrder:
    """One document's evidence: its dates, the QR code's `stated_dates` and its `invoice_no`."""

    def __init__(
        self,
        matches: Sequence[DateMatch],
        stated_dates: Collection[date],
        invoice_no: str,
        is_american: bool,
    ) -> None:
        self._stated_dates = stated_dates
        self._invoice_no = invoice_no
        self._is_month_first = _is_month_first(matches, stated_dates, is_american)
        printed_dates = [match.day_first for match in matches if match.year_first is None]
        self._certain_years = {value.year for value in (*stated_dates, *printed_dates)}

    def list_readings(self, match: DateMatch, row_text: str) -> list[date]:
        """Return the readings of `match` that the evidence allows, the likeliest first."""
        readings = [match.day_first, match.month_first]
        if self._is_month_first:
            readings.reverse()
        if match.year_first and self._is_plausible(match.year_first, readings[0]):
            readings.append(match.year_first)
        weekdays = {WEEKDAY_BY_NAME.get(word) for word in split_words(row_text)}
        readings = [value for value in readings if value in self._stated_dates] or readings
        readings = [value for value in readings if value.weekday() in weekdays] or readings
        return [value for value in readings if self._is_year_confirmed(value)] or readings

    def _is_plausible(self, year_first: date, year_last: date) -> bool:
        """Only the QR code can turn 14/03/26 into a date of 2014."""
        is_more_recent = year_first > year_last or is_in_future(year_last)
        return year_first in self._stated_dates or (is_more_recent and not is_in_future(year_first))

    def _is_year_confirmed(self, value: date) -> bool:
        year_pattern = rf"(?<![0-9]){value:%Y}(?:{value:%m}|(?![0-9]))"
        return value.year in self._certain_years or bool(re.search(year_pattern, self._invoice_no))


def has_ambiguous_year(readings: Sequence[date]) -> bool:
    """Whether another of `readings` than the first is a recent date of a different year."""
    today = datetime.now(UTC).date()
    return any(
        value.year != readings[0].year and today - value <= MAX_RECENT_AGE for value in readings
    )


def is_in_future(value: date) -> bool:
    return value > datetime.now(UTC).date() + MAX_POSTDATING


def _is_month_first(
    matches: Sequence[DateMatch], stated_dates: Collection[date], is_american: bool
) -> bool:
    """Day first, unless another date, the QR code or the country shows otherwise."""
    ambiguous_matches = [match for match in matches if match.day_first != match.month_first]
    if not ambiguous_matches or any(match.proves_day_first for match in matches):
        return False
    certain_dates = {match.day_first for match in matches if match.day_first == match.month_first}
    certain_dates.update(stated_dates)
    if any(match.day_first in certain_dates for match in ambiguous_matches):
        return False
    if any(match.month_first in certain_dates for match in ambiguous_matches):
        return True
    return any(match.proves_month_first for match in matches) or is_american
