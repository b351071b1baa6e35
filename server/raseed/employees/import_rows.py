"""Validates the rows of an employee list."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from pydantic import ValidationError

from raseed.employees.identifiers import normalize_email, normalize_phone
from raseed.employees.import_columns import (
    ACTIVE_VALUES,
    MISSING_VALUES,
    REQUIRED_COLUMNS,
    TOTAL_ROW_FIRST_WORDS,
    Column,
    fold_text,
)
from raseed.employees.import_table import Row, Table, read_table
from raseed.employees.schemas import EmployeeRecord
from raseed.errors import ImportRowProblem, InvalidImportError
from raseed.text import normalize_characters

MAX_QUOTED_VALUE_LENGTH = 80
MAX_SUMMARIZED_PROBLEM_COUNT = 20

FIELD_NAMES = {
    Column.EMPLOYEE_NO: "employeeNo",
    Column.FULL_NAME: "fullName",
    Column.EMAIL: "email",
    Column.PHONE: "phone",
    Column.ACTIVE: "isActive",
}
COLUMNS_BY_FIELD_NAME = {field_name: column for column, field_name in FIELD_NAMES.items()}

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|#+)")
# Exporters write ="0042" or '0042 to keep leading zeros, and 42.0 for a column of floats.
EXPORTED_NUMBER_PATTERN = re.compile(r'="([^"]*)"|\'([+\d][\d ]*)|(\d+)\.00?')
GROUPED_NUMBER_PATTERN = re.compile(r"\d{1,3}(,\d{3})+")
# The text of a date cell. Excel converts an employee number such as 2024/01 to one.
DATE_CELL_PATTERN = re.compile(r"\d{4}-\d\d-\d\d 00:00:00")


@dataclass(frozen=True)
class EmployeeList:
    records_by_row_number: dict[int, EmployeeRecord]
    has_phone_column: bool


def parse_employee_list(content: bytes, phone_region: str) -> EmployeeList:
    """Return every employee in the file `content`, or raise an error that lists every bad row."""
    table = read_table(content)
    records: dict[int, EmployeeRecord] = {}
    problems: list[ImportRowProblem] = []
    for row in table.rows:
        if _is_annotation_row(row, table):
            continue
        result = _parse_row(row, table, phone_region)
        if isinstance(result, EmployeeRecord):
            records[row.number] = result
        else:
            problems.extend(result)
    problems.extend(_find_repeated_values(records))

    if problems:
        raise create_import_error(problems)
    if not records:
        raise InvalidImportError(
            f"There is no employee below the header in row {table.header.number}."
        )
    return EmployeeList(records, has_phone_column=Column.PHONE in table.column_indexes)


def create_import_error(problems: list[ImportRowProblem]) -> InvalidImportError:
    sorted_problems = sorted(problems, key=lambda problem: problem.row)
    sentences = [
        f"Row {problem.row}: {problem.message}"
        for problem in sorted_problems[:MAX_SUMMARIZED_PROBLEM_COUNT]
    ]
    if len(problems) > MAX_SUMMARIZED_PROBLEM_COUNT:
        sentences.append(f"`rows` lists all {len(problems)} problems.")
    return InvalidImportError(" ".join(["Nothing was imported.", *sentences]), sorted_problems)


def _is_annotation_row(row: Row, table: Table) -> bool:
    """Recognize a totals row, and a caption such as "Prepared by HR" outside the name column."""
    values = [cell for cell in row.cells if cell.strip()]
    if any("@" in value for value in values):
        return False
    words = values[0].split()
    has_name = bool(_get_cell_text(row, table.column_indexes[Column.FULL_NAME]))
    is_caption = len(values) == 1 and len(words) > 1 and not has_name
    return is_caption or fold_text(words[0]) in TOTAL_ROW_FIRST_WORDS


def _find_quoting_fault(row: Row, table: Table) -> str | None:
    delimiter = table.csv_delimiter
    if delimiter is None:
        return None
    if "".join(row.cells[len(table.header.cells) :]).strip():
        return f"It has more values than the header. Quote each value that contains {delimiter!r}."
    continuation_lines = (line for cell in row.cells for line in cell.splitlines()[1:])
    if any("@" in line and line.count(delimiter) > 1 for line in continuation_lines):
        return "A quotation mark is not closed, so one value includes the rows below."
    return None


def _parse_row(
    row: Row, table: Table, phone_region: str
) -> EmployeeRecord | list[ImportRowProblem]:
    if message := _find_quoting_fault(row, table):
        return [ImportRowProblem(row=row.number, field="row", code="invalid", message=message)]

    texts = {column: _get_cell_text(row, table.column_indexes.get(column)) for column in Column}
    values: dict[Column, object] = {
        **texts,
        Column.EMAIL: normalize_email(texts[Column.EMAIL]),
        Column.PHONE: normalize_phone(texts[Column.PHONE], phone_region),
        Column.ACTIVE: ACTIVE_VALUES.get(fold_text(texts[Column.ACTIVE])),
    }
    problems = [
        _create_problem(row.number, column, text, *fault)
        for column, text in texts.items()
        if (fault := _find_cell_fault(column, text, is_parsed=values[column] is not None))
    ]
    if problems:
        return problems
    try:
        return EmployeeRecord.model_validate(
            {FIELD_NAMES[column]: value for column, value in values.items()}
        )
    except ValidationError as error:
        return list(_convert_validation_error(error, row.number, texts))


def _get_cell_text(row: Row, column_index: int | None) -> str:
    if column_index is None or column_index >= len(row.cells):
        return ""
    text = " ".join(row.cells[column_index].split())
    if match := EXPORTED_NUMBER_PATTERN.fullmatch(text):
        return "".join(match.groups(default=""))
    if GROUPED_NUMBER_PATTERN.fullmatch(text):
        return text.replace(",", "")
    return text


def _find_cell_fault(column: Column, text: str, *, is_parsed: bool) -> tuple[str, str] | None:
    """Return the error code and the explanation for a bad cell, or None for a good one."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return "invalid", "lost digits in Excel. Format the column as Text, or upload the XLSX file"
    if DATE_CELL_PATTERN.fullmatch(text):
        return "invalid", "is a date. Format the column as Text and type the value again"
    if column in REQUIRED_COLUMNS and FORMULA_ERROR_PATTERN.fullmatch(text):
        return "invalid", "is a spreadsheet error, not a value"
    if _is_missing_value(text):
        return ("required", "has no value") if column in REQUIRED_COLUMNS else None
    if is_parsed:
        return None
    explanations = {
        Column.EMAIL: "is not one email address",
        Column.PHONE: "is not one phone number. Write a foreign number with + and its country code",
        Column.ACTIVE: "is neither yes nor no",
    }
    return "invalid", explanations[column]


def _is_missing_value(text: str) -> bool:
    return normalize_characters(text).casefold().strip("-\u2013\u2014") in MISSING_VALUES


def _convert_validation_error(
    error: ValidationError, row_number: int, texts: dict[Column, str]
) -> Iterator[ImportRowProblem]:
    for detail in error.errors():
        column = COLUMNS_BY_FIELD_NAME[str(detail["loc"][0])]
        if detail["type"] == "string_too_long":
            fault = "too_long", f"has more than {detail['ctx']['max_length']} characters"
        else:
            fault = "invalid", "contains a control character"
        yield _create_problem(row_number, column, texts[column], *fault)


def _find_repeated_values(records: dict[int, EmployeeRecord]) -> Iterator[ImportRowProblem]:
    first_row_numbers: dict[tuple[Column, str], int] = {}
    for row_number, record in records.items():
        for column, value in (
            (Column.EMPLOYEE_NO, record.employee_no),
            (Column.EMAIL, record.email),
            (Column.PHONE, record.phone),
        ):
            if value is None:
                continue
            first_row_number = first_row_numbers.setdefault((column, value.lower()), row_number)
            if first_row_number != row_number:
                explanation = f"is also in row {first_row_number}"
                yield _create_problem(row_number, column, value, "duplicate", explanation)


def _create_problem(
    row_number: int, column: Column, text: str, code: str, explanation: str
) -> ImportRowProblem:
    subject = f"{column} {text[:MAX_QUOTED_VALUE_LENGTH]!r}" if text else column
    return ImportRowProblem(
        row=row_number, field=FIELD_NAMES[column], code=code, message=f"{subject} {explanation}."
    )
