"""Arranges text lines in rows, and finds the text that labels a value."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from raseed.extraction.lines import TextLine
from raseed.extraction.parsing.numbers import PERCENTAGE_PATTERN
from raseed.extraction.parsing.text import count_digits, normalize_text
from raseed.extraction.parsing.vocabulary import build_key

# Distances are in line heights.
MAX_ROW_OFFSET = 0.55
MAX_VERTICAL_GAP = 2.5
MAX_ROW_DISTANCE = 4
MAX_LABEL_DIGIT_COUNT = 2


@dataclass(frozen=True, eq=False)
class Cell:
    line: TextLine
    text: str
    key: str
    """`text` as `build_key` returns it, for matching against the vocabulary."""
    row_index: int


class Layout:
    """The cells of all pages. Rows run from top to bottom and their cells from left to right."""

    def __init__(self, lines: Iterable[TextLine]) -> None:
        self.rows = [
            [_build_cell(line, row_index) for line in sorted(row, key=lambda line: line.left)]
            for row_index, row in enumerate(_group_rows(lines))
        ]
        self.cells = [cell for row in self.rows for cell in row]
        self.text = "\n".join(" ".join(cell.text for cell in row) for row in self.rows)

    def get_row_key(self, row_index: int) -> str:
        return _join_keys(cell.key for cell in self.rows[row_index])

    def find_row_labels(self, cell: Cell, inline_label: str) -> list[str]:
        """Return the keys that may label a value in `cell`, the most likely first.

        `inline_label` is the text beside the value in `cell` itself. A label in another cell is
        to the left in English and to the right in Arabic; bilingual invoices print both.
        """
        row = self.rows[cell.row_index]
        index = row.index(cell)
        left_keys = list(_take_label_keys(reversed(row[:index])))
        right_keys = list(_take_label_keys(row[index + 1 :]))
        inline_key = build_key(inline_label)
        preceding_keys = (
            [key for key in left_keys if key.isascii()],
            [key for key in right_keys if not key.isascii()],
        )
        labels = [_join_keys([*reversed(keys), inline_key]) for keys in preceding_keys]
        return list(dict.fromkeys(filter(None, [inline_key, *labels, *left_keys, *right_keys])))

    def find_cell_above(self, cell: Cell) -> Cell | None:
        start = max(cell.row_index - MAX_ROW_DISTANCE, 0)
        return _find_aligned_cell(cell, reversed(self.rows[start : cell.row_index]))

    def find_cell_below(self, cell: Cell) -> Cell | None:
        start = cell.row_index + 1
        return _find_aligned_cell(cell, self.rows[start : start + MAX_ROW_DISTANCE])

    def find_labels(self, cell: Cell, inline_label: str) -> list[str]:
        """Return `find_row_labels`, followed by the column heading if `cell` has one."""
        above = self.find_cell_above(cell)
        headings = _take_label_keys([above] if above else [])
        return [*self.find_row_labels(cell, inline_label), *headings]


def _build_cell(line: TextLine, row_index: int) -> Cell:
    text = normalize_text(line.text)
    return Cell(line, text, build_key(text), row_index)


def _group_rows(lines: Iterable[TextLine]) -> list[list[TextLine]]:
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: (line.page_index, line.center_y)):
        if not line.text.strip() or line.height <= 0:
            continue
        if rows and _belongs_to_row(line, rows[-1]):
            rows[-1].append(line)
        else:
            rows.append([line])
    return rows


def _belongs_to_row(line: TextLine, row: list[TextLine]) -> bool:
    neighbor = min(row, key=lambda other: abs(other.center_x - line.center_x))
    max_offset = MAX_ROW_OFFSET * min(line.height, neighbor.height)
    return line.page_index == neighbor.page_index and line.center_y - neighbor.center_y < max_offset


def _take_label_keys(cells: Iterable[Cell]) -> Iterator[str]:
    """Yield the keys of `cells` up to the first cell that holds a value of its own."""
    for cell in cells:
        if count_digits(PERCENTAGE_PATTERN.sub("", cell.text)) > MAX_LABEL_DIGIT_COUNT:
            return
        if cell.key:
            yield cell.key


def _find_aligned_cell(cell: Cell, rows: Iterable[list[Cell]]) -> Cell | None:
    line = cell.line
    for row in rows:
        other = max(row, key=lambda other: _measure_horizontal_overlap(line, other.line))
        if _measure_horizontal_overlap(line, other.line) > 0:
            gap = max(line.top, other.line.top) - min(line.bottom, other.line.bottom)
            is_near = gap < MAX_VERTICAL_GAP * line.height
            return other if is_near and other.line.page_index == line.page_index else None
    return None


def _measure_horizontal_overlap(first: TextLine, second: TextLine) -> float:
    return min(first.right, second.right) - max(first.left, second.left)


def _join_keys(keys: Iterable[str]) -> str:
    return " ".join(filter(None, keys))
