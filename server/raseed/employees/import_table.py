"""Reads the employee table out of a CSV or XLSX file."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass, replace
from itertools import islice
from typing import Any

import openpyxl
from openpyxl.utils.escape import unescape

from raseed.employees.import_columns import REQUIRED_COLUMNS, Column, match_columns
from raseed.errors import InvalidImportError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
MAX_TITLE_ROW_COUNT = 50
MAX_WORKSHEET_ROW_NUMBER = 1_048_576
MAX_UNCOMPRESSED_BYTES = 64 * 1024 * 1024

CSV_DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 workbooks and password-protected XLSX files are OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"

SAVE_AS_ADVICE = 'In Excel, choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".'


@dataclass(frozen=True)
class Row:
    """A non-empty row. `number` counts from 1, as a spreadsheet displays it."""

    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: Row
    column_indexes: dict[Column, int]
    rows: list[Row]
    sheet_name: str = ""
    csv_delimiter: str | None = None

    @property
    def missing_columns(self) -> list[Column]:
        return [column for column in REQUIRED_COLUMNS if column not in self.column_indexes]


EMPTY_TABLE = Table(header=Row(0, []), column_indexes={}, rows=[])


def read_table(content: bytes) -> Table:
    """Return the employee table in `content`, or raise `InvalidImportError`."""
    if content.startswith(OLE_SIGNATURE):
        raise InvalidImportError(
            f"The file is an .xls workbook or has a password. {SAVE_AS_ADVICE}"
        )
    candidates = _read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else _read_csv(content)
    table = min(candidates, key=lambda table: len(table.missing_columns), default=EMPTY_TABLE)
    if table.missing_columns:
        raise InvalidImportError(
            f"The file has no column {' or '.join(table.missing_columns)}. One header row must "
            f"name {', '.join(REQUIRED_COLUMNS)} (الرقم الوظيفي، الاسم الكامل، البريد الإلكتروني)."
        )
    sheet_names = [table.sheet_name for table in candidates if not table.missing_columns]
    if len(sheet_names) > 1:
        raise InvalidImportError(
            f"Several sheets list employees: {', '.join(sheet_names)}. Hide or delete all but one."
        )
    return table


def _read_csv(content: bytes) -> list[Table]:
    """Return one candidate table per delimiter."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidImportError(f"The file is not UTF-8 text. {SAVE_AS_ADVICE}") from error
    candidates = []
    for delimiter in CSV_DELIMITERS:
        lines = io.StringIO(text, newline="")
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        try:
            table = _find_table(cells[:MAX_COLUMN_COUNT] for cells in reader)
        except csv.Error as error:
            raise InvalidImportError(f"Line {reader.line_num} is not CSV: {error}.") from error
        candidates.append(replace(table, csv_delimiter=delimiter))
    return candidates


def _read_xlsx(content: bytes) -> list[Table]:
    """Return one candidate table per visible sheet."""
    try:
        _check_uncompressed_size(content)
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        with closing(workbook):
            return [
                replace(_find_table(_iterate_worksheet_rows(worksheet)), sheet_name=worksheet.title)
                for worksheet in workbook.worksheets
                if worksheet.sheet_state == "visible"
            ]
    except InvalidImportError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged part raises whatever its parser raises.
        raise InvalidImportError(
            f"The file is not a readable XLSX workbook. {SAVE_AS_ADVICE}"
        ) from error


def _check_uncompressed_size(content: bytes) -> None:
    # zipfile never yields more than a member's declared size, so the directory can be trusted.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise InvalidImportError(
                f"The workbook expands to more than {MAX_UNCOMPRESSED_BYTES // 2**20} MiB. "
                'Remove the other sheets and columns, or save the list as "CSV UTF-8".'
            )


def _iterate_worksheet_rows(worksheet: Any) -> Iterator[list[str]]:  # noqa: ANN401
    # Some exporters declare wrong dimensions, which would truncate the table.
    worksheet.reset_dimensions()
    for cells in worksheet.iter_rows(max_row=MAX_WORKSHEET_ROW_NUMBER):
        yield [
            "" if cell.value is None else _format_cell(cell.value, cell.number_format)
            for cell in cells[:MAX_COLUMN_COUNT]
        ]


def _format_cell(value: object, number_format: str) -> str:
    """Return a cell's text. An integer keeps the leading zeros that its format displays."""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if isinstance(value, int) and re.fullmatch("0+", number_format):
        return str(value).zfill(len(number_format))
    # XLSX stores a carriage return as _x000D_.
    return unescape(str(value))


def _find_table(cell_rows: Iterable[list[str]]) -> Table:
    """Return the table under the first complete header, else the closest header with no rows."""
    rows = (
        Row(number, cells)
        for number, cells in enumerate(cell_rows, start=1)
        if "".join(cells).strip()
    )
    closest_table = EMPTY_TABLE
    for header in islice(rows, MAX_TITLE_ROW_COUNT):
        matches = match_columns(header.cells)
        table = Table(header, {column: indexes[0] for column, indexes in matches.items()}, rows=[])
        if not table.missing_columns:
            _check_columns_are_unique(header, matches)
            return replace(table, rows=_collect_data_rows(header, rows))
        if len(table.missing_columns) < len(closest_table.missing_columns):
            closest_table = table
    return closest_table


def _check_columns_are_unique(header: Row, matches: dict[Column, list[int]]) -> None:
    for column, indexes in matches.items():
        if len(indexes) > 1:
            raise InvalidImportError(
                f'Row {header.number} has {len(indexes)} "{column}" columns. Keep one.'
            )


def _collect_data_rows(header: Row, rows: Iterable[Row]) -> list[Row]:
    # Paginated reports repeat their header.
    data_rows = list(islice((row for row in rows if row.cells != header.cells), MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise InvalidImportError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it.")
    return data_rows
